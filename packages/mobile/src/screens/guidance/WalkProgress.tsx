import {
  formatWrittenDistance,
  formatWrittenDuration,
} from '@shoreline/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { SpokenGroup } from '../../components/SpokenGroup';
import { getWalkTotals } from '../../domain/guidance/arrival';
import { formatRemainingWalk } from '../../domain/guidance/prompts/statements';
import type { GuidanceState } from '../../domain/guidance/types';
import { getRemainingWalk } from '../../domain/guidance/upcoming';
import { useFormatContext } from '../../hooks/store';
import { spacing } from '../../theme/metrics';

export function WalkProgress({ guidance }: { guidance: GuidanceState }) {
  const format = useFormatContext();
  const { t } = format;
  const { distanceM, durationSec } = getRemainingWalk(guidance);
  const { walkedDistanceM } = getWalkTotals(guidance);

  return (
    <View style={styles.progress}>
      <SpokenGroup
        label={formatRemainingWalk(guidance, format)}
        style={styles.summary}
      >
        <AppText variant="title">
          {formatWrittenDuration(durationSec, t)}
        </AppText>
        <AppText variant="secondary">
          {t('guidance.screen.remaining', {
            distance: formatWrittenDistance(distanceM, format),
            name: guidance.destinationName,
          })}
        </AppText>
      </SpokenGroup>
      <ProgressBar
        label={t('guidance.screen.progress')}
        fraction={
          distanceM > 0 ? walkedDistanceM / (walkedDistanceM + distanceM) : 1
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, marginBottom: spacing.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
});
