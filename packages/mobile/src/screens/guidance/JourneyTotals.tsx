import {
  formatSpokenDistance,
  formatSpokenDuration,
  formatWrittenDistance,
  formatWrittenDuration,
} from '@shoreline/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useAppSelector, useFormatContext } from '../../hooks/store';
import { selectJourney } from '../../store/features/journey/slice';

function Total({ value, label }: { value: string; label: string }) {
  const { isLargeText } = useAccessibility();
  return (
    <View style={styles.total}>
      <AppText variant="title" isCentered={!isLargeText}>
        {value}
      </AppText>
      <AppText variant="secondary" isCentered={!isLargeText}>
        {label}
      </AppText>
    </View>
  );
}

export function JourneyTotals() {
  const format = useFormatContext();
  const { t } = format;
  const { isLargeText } = useAccessibility();
  const { walkedDistanceM, crossingCount, startedAtMs, arrivedAtMs } =
    useAppSelector(selectJourney);
  const durationSec = (arrivedAtMs - startedAtMs) / 1000;
  const spokenLabel = t('guidance.arrival.totalsLabel', {
    distance: formatSpokenDistance(walkedDistanceM, format),
    duration: formatSpokenDuration(durationSec, t),
    count: crossingCount,
  });

  return (
    <Card spokenLabel={spokenLabel} style={!isLargeText && styles.row}>
      <Total
        value={formatWrittenDistance(walkedDistanceM, format)}
        label={t('guidance.arrival.walked')}
      />
      <Total
        value={formatWrittenDuration(durationSec, t)}
        label={t('guidance.arrival.time')}
      />
      <Total
        value={String(crossingCount)}
        label={t('guidance.arrival.crossings', { count: crossingCount })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  total: { flexGrow: 1, flexShrink: 1 },
});
