import {
  formatSpokenDistance,
  formatWrittenDistance,
  getSpokenStopName,
  type FormatContext,
  type Leg,
} from '@shoreline/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { joinSpokenParts, SpokenGroup } from '../../../components/SpokenGroup';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { listCallRows, type CallRow } from '../../../domain/ride/display';
import { getDestinationCall, isSameStop } from '../../../domain/ride/selectors';
import { formatTimeOfDay } from '../../../domain/time/formatTime';
import { formatLineName } from '../../../domain/transit/formatDepartures';
import { useAppSelector, useFormatContext } from '../../../hooks/store';
import { selectNextLeg } from '../../../store/features/journey/slice';
import { spacing } from '../../../theme/metrics';
import { StopConnector } from '../StopConnector';
import type { RideProps } from './types';

interface TimelineRowProps {
  row: CallRow;
  isFirst: boolean;
  isLast: boolean;
  /** The leg that starts at the destination. */
  nextLeg: Leg | null;
}

function formatContinuation(
  { row: { status, omittedCount }, nextLeg }: TimelineRowProps,
  format: FormatContext,
  formatDistance: typeof formatSpokenDistance
): string | null {
  const { t } = format;
  if (omittedCount > 0)
    return t('ride.screen.moreStops', { count: omittedCount });
  if (status !== 'destination') return null;
  if (nextLeg?.type === 'ride')
    return t('ride.screen.thenRide', {
      lineName: formatLineName(nextLeg.trip, format),
    });
  return nextLeg?.type === 'walk'
    ? t('ride.screen.thenWalk', {
        distance: formatDistance(nextLeg.route.distanceM, format),
      })
    : null;
}

function TimelineRow(props: TimelineRowProps) {
  const { call, status, timeMs } = props.row;
  const format = useFormatContext();
  const { isLargeText } = useAccessibility();
  const statusText = format.t(`ride.screen.call.${status}`);
  const continuation = formatContinuation(props, format, formatWrittenDistance);
  const time = timeMs === null ? null : formatTimeOfDay(timeMs, format);

  return (
    <SpokenGroup
      label={joinSpokenParts([
        getSpokenStopName(call),
        statusText,
        time,
        formatContinuation(props, format, formatSpokenDistance),
      ])}
      style={styles.row}
    >
      <StopConnector
        marker={props.isLast ? 'flag' : 'ring'}
        isFirst={props.isFirst}
        isLast={props.isLast}
      />
      <View style={[styles.content, !isLargeText && styles.inline]}>
        <View style={!isLargeText && styles.fill}>
          <AppText variant="headline">{call.name}</AppText>
          <AppText variant="secondary">
            {continuation ? `${statusText} · ${continuation}` : statusText}
          </AppText>
        </View>
        {time && <AppText variant="bodyStrong">{time}</AppText>}
      </View>
    </SpokenGroup>
  );
}

export function RideTimeline({ ride, context }: RideProps) {
  const { isLargeText } = useAccessibility();
  const nextLeg = useAppSelector(selectNextLeg);
  const isAsPlanned =
    !ride.plan.isObsolete &&
    isSameStop(getDestinationCall(ride), ride.plan.stop);
  const rows = listCallRows(ride, context);
  if (rows.length === 0) return null;

  const Container = isLargeText ? Card : View;
  return (
    <Container style={styles.container}>
      {rows.map((row, index) => (
        // Index keys keep a focused row mounted as the stops advance.
        <TimelineRow
          key={rows.length - index}
          row={row}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          nextLeg={isAsPlanned ? nextLeg : null}
        />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  container: { gap: 0 },
  row: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, paddingVertical: spacing.sm },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
