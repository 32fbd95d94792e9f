import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { OverlayContext, SnackbarContext } from '../context/OverlayContext';
import { useTheme } from '../context/ThemeContext';
import { useRequiredContext } from '../context/useRequiredContext';
import { radii, spacing, targets } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** Shows the message of `showSnackbar` on the focused screen. Each layout places one above its footer. */
export function Snackbar({ bottomOffset }: { bottomOffset: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText } = useAccessibility();
  const { setSnackbar } = useRequiredContext(OverlayContext, 'OverlayProvider');
  const snackbar = useContext(SnackbarContext);
  const isFocused = useIsFocused();
  if (!snackbar || !isFocused) return null;

  function undoChange() {
    setSnackbar(null);
    snackbar?.onUndo?.();
  }

  return (
    <View
      style={[
        styles.snackbar,
        !(isLargeText && snackbar.onUndo) && styles.row,
        {
          bottom: bottomOffset,
          backgroundColor: colors.hero,
          boxShadow: `0 4px 16px ${colors.shadow}`,
        },
      ]}
    >
      <AppText color="onHero" style={styles.message}>
        {snackbar.message}
      </AppText>
      <View style={styles.row}>
        {snackbar.onUndo && (
          <Touchable
            role="button"
            aria-label={t('common.undo')}
            onPress={undoChange}
            style={[styles.undo, { backgroundColor: colors.heroFill }]}
          >
            <AppText variant="headline" color="onHero">
              {t('common.undo')}
            </AppText>
          </Touchable>
        )}
        <IconButton
          variant="hero"
          icon={X}
          label={t('common.dismiss')}
          onPress={() => setSnackbar(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1 },
  undo: {
    minHeight: targets.minimum,
    justifyContent: 'center',
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
