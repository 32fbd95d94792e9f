import {
  formatSpokenDistance,
  formatWrittenDistance,
  getSpokenStopName,
  type FormatContext,
  type Leg,
} from '@shoreline/shared';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { joinSpokenParts, SpokenGroup } from '../../../components/SpokenGroup';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { useTheme } from '../../../context/ThemeContext';
import { listCallRows, type CallRow } from '../../../domain/ride/display';
import { getDestinationCall, isSameStop } from '../../../domain/ride/selectors';
import { formatTimeOfDay } from '../../../domain/time/formatTime';
import { formatLineName } from '../../../domain/transit/formatDepartures';
import { useAppSelector, useFormatContext } from '../../../hooks/store';
import { selectNextLeg } from '../../../store/features/journey/slice';
import { radii, spacing } from '../../../theme/metrics';
import type { RideProps } from './types';

const MARKER_SIZE = 32;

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

/** The vertical line through one row, with the row's marker on it. */
function Connector({ isFirst, isLast }: TimelineRowProps) {
  const { colors } = useTheme();
  const lineColor = { backgroundColor: colors.primary };
  return (
    <View style={styles.connector}>
      <View style={[styles.line, !isFirst && lineColor]} />
      {isLast ? (
        <View style={[styles.marker, { backgroundColor: colors.accent }]}>
          <Icon icon={Flag} color="onAccent" size={18} strokeWidth={2.5} />
        </View>
      ) : (
        <View
          style={[styles.marker, styles.ring, { borderColor: colors.primary }]}
        />
      )}
      <View style={[styles.line, !isLast && lineColor]} />
    </View>
  );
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
      <Connector {...props} />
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
  connector: { width: MARKER_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 6 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: 7 },
  content: { flex: 1, paddingVertical: spacing.sm },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
