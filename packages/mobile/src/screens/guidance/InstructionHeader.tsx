import { roundDistance } from '@shoreline/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { FEATURE_ICONS } from '../../components/icons/routeIcons';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useTheme } from '../../context/ThemeContext';
import { useFormatContext } from '../../hooks/store';
import { radii, spacing } from '../../theme/metrics';
import type {
  Instruction,
  ManeuverInstruction,
  SubjectInstruction,
} from './useInstruction';

/** At large text the icon is smaller, to leave room for the distance. */
const ICON_SIZES = { regular: 76, largeText: 44 };
const TILE_SIZE = 64;
/** A longer name wraps at display size. */
const MAX_DISPLAY_NAME_LENGTH = 13;

function ManeuverHeader({ icon, distanceM, phase }: ManeuverInstruction) {
  const { t, units } = useFormatContext();
  const { isLargeText } = useAccessibility();
  const distance = distanceM === null ? null : roundDistance(distanceM, units);

  return (
    <View aria-hidden style={[styles.header, styles.wrapping]}>
      <Icon
        icon={icon}
        size={isLargeText ? ICON_SIZES.largeText : ICON_SIZES.regular}
        color={phase === 'notice' ? 'accent' : 'onHero'}
        strokeWidth={phase === 'notice' ? 2 : 2.5}
      />
      {distance && (
        <View style={styles.distance}>
          <AppText variant="distance" color="onHero">
            {distance.count}
          </AppText>
          <AppText variant="title" color="onHero">
            {t(`quantities.symbol.${distance.unit}`)}
          </AppText>
        </View>
      )}
      {phase === 'atTurn' && (
        <AppText variant={isLargeText ? 'label' : 'display'} color="onHero">
          {t('guidance.screen.nearby')}
        </AppText>
      )}
      {phase === 'unlocated' && (
        <AppText
          variant={isLargeText ? 'label' : 'title'}
          color="onHeroSecondary"
          style={styles.subject}
        >
          {t('guidance.screen.unknownDistance')}
        </AppText>
      )}
    </View>
  );
}

function SubjectHeader({ phase, caption, title }: SubjectInstruction) {
  const { colors } = useTheme();
  const { isLargeText } = useAccessibility();
  const variant = title.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display';
  return (
    <View aria-hidden style={styles.header}>
      {phase === 'crossing' && !isLargeText && (
        <View style={[styles.tile, { backgroundColor: colors.accent }]}>
          <Icon icon={FEATURE_ICONS.crossing} size={36} color="onAccent" />
        </View>
      )}
      <View style={styles.subject}>
        <AppText color="onHeroSecondary">{caption}</AppText>
        <AppText variant={isLargeText ? 'headline' : variant} color="onHero">
          {title}
        </AppText>
      </View>
    </View>
  );
}

/** The top row of the panel. A screen reader gets its content from the heading below. */
export function InstructionHeader({
  instruction,
}: {
  instruction: Instruction;
}) {
  return 'caption' in instruction ? (
    <SubjectHeader {...instruction} />
  ) : (
    <ManeuverHeader {...instruction} />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.lg },
  wrapping: { flexWrap: 'wrap' },
  distance: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  subject: { flex: 1 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
