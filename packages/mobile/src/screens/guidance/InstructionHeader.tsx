import { roundDistance } from '@shoreline/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useFormatContext } from '../../hooks/store';
import { spacing } from '../../theme/metrics';
import type { Instruction } from './useInstruction';

/** At large text the icon yields its space to the distance. */
const ICON_SIZES = { regular: 76, largeText: 44 };

/** The arrow and the distance. A screen reader gets both from the heading below. */
export function InstructionHeader({
  instruction: { icon, distanceM, phase },
}: {
  instruction: Instruction;
}) {
  const { t, units } = useFormatContext();
  const { isLargeText } = useAccessibility();
  const distance = distanceM === null ? null : roundDistance(distanceM, units);

  return (
    <View aria-hidden style={styles.header}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
  },
  distance: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
