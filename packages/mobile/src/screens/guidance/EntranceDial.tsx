import { roundDistance } from '@shoreline/shared';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { FEATURE_ICONS } from '../../components/icons/routeIcons';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useTheme } from '../../context/ThemeContext';
import { getVectorToEntrance } from '../../domain/guidance/arrival';
import type { GuidanceState } from '../../domain/guidance/types';
import { formatRelativeDirection } from '../../domain/guidance/wording/formatOrientation';
import { roundPromptDistanceM } from '../../domain/guidance/wording/formatStep';
import { useAppSelector } from '../../hooks/store';
import { selectDirectionContext } from '../../store/features/guidance/selectors';
import { radii, spacing } from '../../theme/metrics';

const DIAL_RADIUS = 102;
const HOUR_MARK_RADIUS = 87;
const BADGE_SIZE = 42;
const CENTER = DIAL_RADIUS + BADGE_SIZE / 2;
const HOUR_ANGLES_DEG = Array.from({ length: 12 }, (_, hour) => 30 * hour);
/** Points to 12 o'clock from the origin. */
const ARROW_PATH = 'M0 -64L44 46L0 22L-44 46Z';

function getDialPoint(angleDeg: number, radius: number) {
  const angleRad = (angleDeg * Math.PI) / 180;
  return {
    cx: CENTER + radius * Math.sin(angleRad),
    cy: CENTER - radius * Math.cos(angleRad),
  };
}

/** A clock face that points to the entrance, with north at the top when there is no heading. The screen's heading has the same content. */
export function EntranceDial({ guidance }: { guidance: GuidanceState }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText } = useAccessibility();
  const context = useAppSelector(state => selectDirectionContext(state, t));
  const { distanceM, bearingDeg } = getVectorToEntrance(guidance);
  const angleDeg = bearingDeg - (context.headingDeg ?? 0);
  const distance = roundDistance(
    roundPromptDistanceM(distanceM),
    context.format.units
  );
  const badgeCenter = getDialPoint(angleDeg, DIAL_RADIUS);
  const badgeStyle = {
    left: badgeCenter.cx - BADGE_SIZE / 2,
    top: badgeCenter.cy - BADGE_SIZE / 2,
    backgroundColor: colors.accent,
    borderColor: colors.onAccent,
  };
  const { isEntranceMapped, obstacle } = guidance.route.arrival;

  return (
    <View aria-hidden style={[styles.dial, isLargeText && styles.textFirst]}>
      <View>
        <Svg width={2 * CENTER} height={2 * CENTER}>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={DIAL_RADIUS}
            fill={colors.card}
            stroke={colors.border}
          />
          {HOUR_ANGLES_DEG.map(hourAngleDeg => (
            <Circle
              key={hourAngleDeg}
              {...getDialPoint(hourAngleDeg, HOUR_MARK_RADIUS)}
              r={4}
              fill={colors.outline}
            />
          ))}
          <Path
            d={ARROW_PATH}
            transform={`translate(${CENTER} ${CENTER}) rotate(${angleDeg})`}
            fill={colors.primary}
            stroke={colors.primary}
            strokeWidth={8}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={[styles.badge, badgeStyle]}>
          <Icon
            icon={isEntranceMapped && !obstacle ? FEATURE_ICONS.entrance : Flag}
            color="onAccent"
          />
        </View>
      </View>
      <View style={styles.reading}>
        <View style={styles.distance}>
          <AppText variant="distance">{distance.count}</AppText>
          <AppText variant="title">
            {t(`quantities.symbol.${distance.unit}`)}
          </AppText>
        </View>
        <AppText variant="title" isCentered>
          {formatRelativeDirection(bearingDeg, context)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center' },
  textFirst: { flexDirection: 'column-reverse' },
  badge: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderWidth: 2,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  distance: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
