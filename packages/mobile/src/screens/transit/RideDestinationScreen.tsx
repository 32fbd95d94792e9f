import { useNavigation } from '@react-navigation/native';
import {
  getSpokenStopName,
  type Departure,
  type RideLeg,
  type Trip,
} from '@shoreline/shared';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RequestNotice } from '../../components/connected/RequestNotice';
import { TimeZoneNotice } from '../../components/connected/TimeZoneNotice';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { joinSpokenParts } from '../../components/SpokenGroup';
import { useAccessibility } from '../../context/AccessibilityContext';
import { listRiddenCalls } from '../../domain/routes/rideTiming';
import { formatTimeOfDay } from '../../domain/time/formatTime';
import { formatServiceName } from '../../domain/transit/formatDepartures';
import {
  createRideLeg,
  listDestinationCalls,
} from '../../domain/transit/tripCalls';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../hooks/store';
import { useTime } from '../../hooks/store/useDeviceState';
import { useJourneyStart } from '../../hooks/store/useJourneyDialogs';
import type { ScreenProps } from '../../navigation/types';
import { selectIsOnline } from '../../store/core/device/slice';
import type { RequestOutcome } from '../../store/core/remoteResult';
import { loadTrip } from '../../store/features/transit/thunks';
import { startRideJourney } from '../../store/workflows/journey/thunks';
import { spacing } from '../../theme/metrics';
import { StopConnector } from './StopConnector';

const RETRY_INTERVAL_MS = 10_000;

/** Repeats a failed request when the network returns, and every RETRY_INTERVAL_MS. */
function useTrip({ tripId, stopSequence }: Departure) {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<RequestOutcome<Trip> | null>(null);
  const reloadTrip = useCallback(() => {
    void dispatch(loadTrip(tripId, { fromStopSequence: stopSequence })).then(
      setOutcome
    );
  }, [dispatch, stopSequence, tripId]);
  const isOnline = useAppSelector(selectIsOnline);
  const retriedAtMs = useTime(RETRY_INTERVAL_MS).nowMs;
  const isLoaded = Boolean(outcome?.data);
  useEffect(() => {
    if (!isLoaded) reloadTrip();
  }, [isLoaded, isOnline, reloadTrip, retriedAtMs]);
  return {
    trip: outcome?.data,
    errorCode: outcome?.errorCode ?? null,
    reloadTrip,
  };
}

function DestinationRow({ leg }: { leg: RideLeg }) {
  const startJourney = useJourneyStart();
  const format = useFormatContext();
  const { t } = format;
  const calls = listRiddenCalls(leg);
  const count = calls.length - 1;
  const { name, expectedArrivalAt, dropOffType = 'regular' } = calls[count];
  const dropOffText =
    dropOffType === 'regular' ? null : t(`ride.screen.dropOff.${dropOffType}`);
  const stopCount = t('transit.destination.stopCount', { count });
  const time = formatTimeOfDay(Date.parse(expectedArrivalAt), format);

  return (
    <ListRow
      title={name}
      subtitle={dropOffText ? `${stopCount} · ${dropOffText}` : stopCount}
      value={time}
      hasChevron
      spokenLabel={joinSpokenParts([
        getSpokenStopName(calls[count]),
        stopCount,
        dropOffText,
        t('transit.destination.arrival', { time }),
      ])}
      hint={t('transit.destination.hint')}
      onPress={() => startJourney(startRideJourney(leg))}
    />
  );
}

function DestinationList({
  trip,
  fromStopSequence,
}: {
  trip: Trip;
  fromStopSequence: number;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useAccessibility();
  const legs = listDestinationCalls(trip, fromStopSequence).map(call =>
    createRideLeg(trip, fromStopSequence, call)
  );

  if (legs.length === 0) {
    const cause = trip.isCancelled ? 'cancelled' : 'unavailable';
    return (
      <EmptyState
        icon={CircleX}
        tone="warning"
        title={t(`transit.destination.${cause}.title`)}
        message={t(`transit.destination.${cause}.message`)}
      >
        <Button
          label={t('transit.destination.otherDepartures')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <TimeZoneNotice />
      <SectionHeading>
        {t('transit.destination.heading', {
          name: listRiddenCalls(legs[0])[0].name,
        })}
      </SectionHeading>
      <ListGroup>
        {legs.map(leg => (
          <View key={leg.toStopSequence} style={styles.row}>
            {!isLargeText && (
              <View style={styles.connector}>
                <StopConnector
                  marker="dot"
                  isFirst={false}
                  isLast={leg === legs.at(-1)}
                />
              </View>
            )}
            <View style={styles.fill}>
              <DestinationRow leg={leg} />
            </View>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

export function RideDestinationScreen({
  route,
}: ScreenProps<'RideDestination'>) {
  const { departure } = route.params;
  const format = useFormatContext();
  const { trip, errorCode, reloadTrip } = useTrip(departure);

  return (
    <Screen
      title={format.t('transit.destination.title')}
      subtitle={formatServiceName(departure, { ...format, isWritten: true })}
      spokenSubtitle={formatServiceName(departure, format)}
    >
      {trip ? (
        <DestinationList
          trip={trip}
          fromStopSequence={departure.stopSequence}
        />
      ) : (
        <RequestNotice
          resultKind="stops"
          errorCode={errorCode}
          onRetry={reloadTrip}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The negative top margin continues the line across the row's divider.
  connector: {
    flexDirection: 'row',
    marginTop: -1,
    marginLeft: spacing.md,
    marginRight: -spacing.sm,
  },
  fill: { flex: 1 },
});
