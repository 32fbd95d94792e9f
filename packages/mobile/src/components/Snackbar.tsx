import { useIsFocused, useRoute } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { OverlayContext, SnackbarContext } from '../context/OverlayContext';
import { useTheme } from '../context/ThemeContext';
import { useRequiredContext } from '../context/useRequiredContext';
import { radii, spacing, targets } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** Of the window. A longer message scrolls. */
const MAX_HEIGHT_FRACTION = 0.45;

/** Shows the message of `showSnackbar` on the focused screen. It takes its own space in the layout, so it covers nothing. */
export function Snackbar({ bottomOffset }: { bottomOffset: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText } = useAccessibility();
  const { height } = useWindowDimensions();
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
          maxHeight: MAX_HEIGHT_FRACTION * height,
          marginBottom: bottomOffset,
          backgroundColor: colors.hero,
          boxShadow: `0 4px 16px ${colors.shadow}`,
        },
      ]}
    >
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={styles.messageViewport}
        contentContainerStyle={styles.message}
      >
        <AppText variant={isLargeText ? 'secondary' : 'body'} color="onHero">
          {snackbar.message}
        </AppText>
      </ScrollView>
      <View style={styles.row}>
        {undo && (
          <Touchable
            role="button"
            aria-label={undo.spokenLabel}
            onPress={undoChange}
            style={[styles.undo, { backgroundColor: colors.heroFill }]}
          >
            <AppText variant="label" color="onHero">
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
    gap: spacing.sm,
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
  messageViewport: { alignSelf: 'stretch' },
  message: { flexGrow: 1, justifyContent: 'center' },
  undo: {
    flexShrink: 1,
    minHeight: targets.minimum,
    justifyContent: 'center',
    marginRight: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
