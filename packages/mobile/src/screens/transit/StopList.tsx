import { useNavigation } from '@react-navigation/native';
import {
  formatDirection,
  formatWrittenDistance,
  getBearingDeg,
  getDistanceM,
  type Coordinates,
  type NearbyStop,
} from '@shoreline/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { Icon } from '../../components/Icon';
import { TRANSIT_MODE_ICONS } from '../../components/icons/routeIcons';
import { LineBadge } from '../../components/LineBadge';
import { RowContent } from '../../components/RowContent';
import { joinSpokenParts } from '../../components/SpokenGroup';
import { Touchable } from '../../components/Touchable';
import { useAccessibility } from '../../context/AccessibilityContext';
import {
  getDepartureKey,
  getDepartureStatus,
  getDepartureTimeMs,
} from '../../domain/transit/departures';
import {
  formatSpokenDeparture,
  formatWrittenWait,
} from '../../domain/transit/formatDepartures';
import {
  formatSpokenStop,
  formatStopDirection,
} from '../../domain/transit/formatStops';
import { listMainLines } from '../../domain/transit/stops';
import { useAppSelector, useFormatContext } from '../../hooks/store';
import { useIsShown, useTime } from '../../hooks/store/useDeviceState';
import { useStableList } from '../../hooks/store/useStableList';
import { selectHeadingDeg } from '../../store/core/device/slice';
import { spacing } from '../../theme/metrics';
import { STATUS_STYLES, type DepartureRowProps } from './DepartureRow';
import { StatusLine } from './StatusLine';

const COUNTDOWN_INTERVAL_MS = 10_000;

function DepartureLine({ departure, status, wallTimeMs }: DepartureRowProps) {
  const format = useFormatContext();
  const { isLargeText } = useAccessibility();
  const badge = (
    <LineBadge line={departure.line} color={departure.color} size="small" />
  );
  const wait = (
    <StatusLine
      icon={STATUS_STYLES[status].icon}
      variant="bodyStrong"
      color={status === 'live' ? 'success' : 'text'}
    >
      {formatWrittenWait(getDepartureTimeMs(departure), wallTimeMs, format)}
    </StatusLine>
  );
  return isLargeText ? (
    <View>
      <View style={[styles.departure, styles.topLine]}>
        {badge}
        {wait}
      </View>
      <AppText>{departure.headsign}</AppText>
    </View>
  ) : (
    <View style={styles.departure}>
      <View style={styles.limitedWidth}>{badge}</View>
      <AppText style={styles.fill}>{departure.headsign}</AppText>
      <View style={styles.limitedWidth}>{wait}</View>
    </View>
  );
}

/** The direction and lines of a stop that has no departure to show. */
function StopService({ stop }: { stop: NearbyStop }) {
  const format = useFormatContext();
  const mainLines = listMainLines(stop);
  const unlistedLineCount = stop.lines.length - mainLines.length;
  return (
    <>
      <AppText>{formatStopDirection(stop, format)}</AppText>
      <ChipRow>
        {mainLines.map(({ line, mode, color }) => (
          <LineBadge
            key={`${mode} ${line}`}
            line={line}
            color={color}
            size="small"
          />
        ))}
        {unlistedLineCount > 0 && (
          <AppText variant="secondary">
            {format.t('transit.stops.moreLines', { count: unlistedLineCount })}
          </AppText>
        )}
      </ChipRow>
    </>
  );
}

interface StopCardProps {
  stop: NearbyStop;
  bearingDeg: number;
  wallTimeMs: number;
  ageMs: number;
}

function StopCard({ stop, bearingDeg, wallTimeMs, ageMs }: StopCardProps) {
  const navigation = useNavigation();
  const format = useFormatContext();
  const { t } = format;
  const { isLargeText } = useAccessibility();
  const isShown = useIsShown();
  const direction = useAppSelector(
    state => formatDirection(bearingDeg, selectHeadingDeg(state), t),
    (previous, next) => !isShown || previous === next
  );
  const details = [
    direction,
    stop.facts?.hasShelter ? t('transit.stops.shelter') : null,
  ];
  const isClosed = stop.departures?.at(0)?.isCancelled ?? false;
  const rows = (stop.departures ?? [])
    .filter(({ isCancelled }) => !isCancelled)
    .map(departure => ({
      departure,
      wallTimeMs,
      status: getDepartureStatus(departure, wallTimeMs, ageMs),
    }))
    .filter(({ status }) => status !== 'expired');
  const spokenLabel = [
    joinSpokenParts([
      formatSpokenStop(stop, format),
      isClosed ? t('transit.stops.closed') : null,
      ...details,
    ]),
    ...rows.map(({ departure, status }) =>
      formatSpokenDeparture(departure, wallTimeMs, format, status)
    ),
  ].join('. ');

  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        aria-label={spokenLabel}
        accessibilityHint={t('transit.stops.hint')}
        onPress={() => navigation.navigate('Departures', { stop })}
      >
        <RowContent
          icon={TRANSIT_MODE_ICONS[stop.mode]}
          title={stop.name}
          subtitle={[formatWrittenDistance(stop.distanceM, format), ...details]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            !isLargeText && <Icon icon={ChevronRight} color="textSecondary" />
          }
        />
        <View style={styles.service}>
          {rows.map(row => (
            <DepartureLine key={getDepartureKey(row.departure)} {...row} />
          ))}
          {isClosed && (
            <StatusLine {...STATUS_STYLES.cancelled}>
              {t('transit.stops.closed')}
            </StatusLine>
          )}
          {rows.length === 0 && <StopService stop={stop} />}
        </View>
      </Touchable>
    </Card>
  );
}

interface StopListProps {
  stops: NearbyStop[];
  origin: Coordinates;
  fetchedAtMs: number;
}

export function StopList({ stops, origin, fetchedAtMs }: StopListProps) {
  const { nowMs, wallTimeMs } = useTime(COUNTDOWN_INTERVAL_MS);
  return useStableList(stops, stop => stop.gtfsId).map(stop => (
    <StopCard
      key={stop.gtfsId}
      stop={{ ...stop, distanceM: Math.round(getDistanceM(origin, stop)) }}
      bearingDeg={getBearingDeg(origin, stop)}
      wallTimeMs={wallTimeMs}
      ageMs={nowMs - fetchedAtMs}
    />
  ));
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  service: {
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  departure: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  topLine: { flexWrap: 'wrap', justifyContent: 'space-between' },
  limitedWidth: { maxWidth: '38%' },
  fill: { flex: 1 },
});
