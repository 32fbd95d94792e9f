import { useIsFocused, useRoute } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect } from 'react';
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

/** Shows the message of `showSnackbar` on the focused screen. It takes its own space in the layout, so it covers nothing. */
export function Snackbar({ bottomOffset }: { bottomOffset: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText } = useAccessibility();
  const { setSnackbar } = useRequiredContext(OverlayContext, 'OverlayProvider');
  const snackbar = useContext(SnackbarContext);
  const isFocused = useIsFocused();
  const { key: routeKey } = useRoute();
  const undo = snackbar?.undo;
  const isFromOtherScreen = isFocused && undo && snackbar.routeKey !== routeKey;

  useEffect(() => {
    if (isFromOtherScreen) setSnackbar(null);
  }, [isFromOtherScreen, setSnackbar]);

  if (!snackbar || !isFocused || isFromOtherScreen) return null;

  function undoChange() {
    setSnackbar(null);
    undo?.onPress();
  }

  return (
    <View
      style={[
        styles.snackbar,
        !(isLargeText && undo) && styles.row,
        {
          marginBottom: bottomOffset,
          backgroundColor: colors.hero,
          boxShadow: `0 4px 16px ${colors.shadow}`,
        },
      ]}
    >
      <AppText color="onHero" style={styles.message}>
        {snackbar.message}
      </AppText>
      <View style={styles.row}>
        {undo && (
          <Touchable
            role="button"
            aria-label={undo.spokenLabel}
            onPress={undoChange}
            style={[styles.undo, { backgroundColor: colors.heroFill }]}
          >
            <AppText variant="headline" color="onHero">
              {undo.label}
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
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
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
    flexShrink: 1,
    minHeight: targets.minimum,
    justifyContent: 'center',
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
