import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, spacing, targets } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { joinSpokenParts, SpokenGroup } from './SpokenGroup';
import { Touchable } from './Touchable';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  /** Omitted at large text, where the title needs the width. */
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  spokenLabel?: string;
  /** Announces the banner through the screen reader. Leave it off for text that TTS speaks. */
  isAnnounced?: boolean;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = TriangleAlert,
  action,
  spokenLabel = joinSpokenParts([title, message]),
  isAnnounced = false,
}: BannerProps) {
  const { colors } = useTheme();
  const { isLargeText } = useAccessibility();
  const { foreground, background } = TONES[tone];
  useAnnouncement(isAnnounced ? spokenLabel : null);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <SpokenGroup label={spokenLabel} style={styles.inline}>
        {!isLargeText && <Icon icon={icon} color={foreground} isScaled />}
        <View style={styles.text}>
          <AppText
            variant={message ? 'headline' : 'bodyStrong'}
            color={foreground}
          >
            {title}
          </AppText>
          {message ? (
            <AppText variant="secondary" color={foreground}>
              {message}
            </AppText>
          ) : null}
        </View>
      </SpokenGroup>
      {action && (
        <Touchable
          role="button"
          aria-label={action.label}
          onPress={action.onPress}
          style={[styles.action, { borderColor: colors[foreground] }]}
        >
          <AppText variant="bodyStrong" color={foreground} isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: targets.button,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
  action: {
    minHeight: targets.minimum,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.chip,
  },
});
