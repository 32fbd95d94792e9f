import {
  formatWrittenDistance,
  formatWrittenDuration,
} from '@shoreline/shared';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { SpokenGroup } from '../../components/SpokenGroup';
import { formatRemainingWalk } from '../../domain/guidance/prompts/statements';
import type { GuidanceState } from '../../domain/guidance/types';
import {
  getRemainingWalk,
  getWalkTotals,
} from '../../domain/guidance/upcoming';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../hooks/store';
import { selectIsQuiet } from '../../store/core/speech/slice';
import {
  endQuietPeriod,
  startQuietPeriod,
} from '../../store/features/guidance/thunks';
import { spacing } from '../../theme/metrics';

function QuietButton() {
  const { t } = useFormatContext();
  const dispatch = useAppDispatch();
  const isQuiet = useAppSelector(selectIsQuiet);
  return (
    <IconButton
      variant={isQuiet ? 'solid' : 'tint'}
      icon={isQuiet ? Volume2 : VolumeX}
      label={t(`guidance.screen.${isQuiet ? 'endQuiet' : 'quiet'}`)}
      hint={isQuiet ? undefined : t('guidance.screen.quietHint')}
      onPress={() => dispatch(isQuiet ? endQuietPeriod() : startQuietPeriod())}
    />
  );
}

export function WalkProgress({ guidance }: { guidance: GuidanceState }) {
  const format = useFormatContext();
  const { t } = format;
  const { distanceM, durationSec } = getRemainingWalk(guidance);
  const { walkedDistanceM } = getWalkTotals(guidance);

  return (
    <View style={styles.progress}>
      <View style={styles.row}>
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
        <QuietButton />
      </View>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
});
