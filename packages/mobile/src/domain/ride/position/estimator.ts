// Says where on the trip the user is, within which bounds, and from which source.

import { clampValue } from '@shoreline/shared';
import type { EventTime } from '../../transition';
import { getReachableOffsetM, isObservationCurrent } from './observations';
import { getExpectedOffsetM, getObservedDelayMs } from './timeline';
import type {
  Motion,
  Observation,
  PositionEstimate,
  RideTrip,
  TripMatch,
} from './types';

interface Evidence {
  trip: RideTrip;
  tripMatch: TripMatch;
  boardingIndex: number;
  destinationIndex: number;
  observation: Observation;
}

/** `motion` is null without usable GPS. */
export function estimatePosition(
  { trip, tripMatch, boardingIndex, destinationIndex, observation }: Evidence,
  motion: Motion | null,
  time: EventTime
): PositionEstimate {
  const { calls, vehicle, predictedAtMs } = trip;
  const isAssumed = observation.source === 'schedule';
  const isGps = observation.source === 'gps';
  const usesVehicle =
    vehicle && !motion && (isAssumed || vehicle.atMs > observation.atMs);
  const anchor = usesVehicle ? vehicle : observation;
  const isCurrent = isObservationCurrent(anchor, time.nowMs);
  // Predictions replace the delay of an observation that was outdated when they arrived.
  const delayMs = isObservationCurrent(anchor, predictedAtMs ?? 0)
    ? getObservedDelayMs(trip, anchor, time)
    : 0;
  const source = isCurrent ? anchor.source : 'schedule';

  const fromM = Math.max(calls[boardingIndex].offsetM, anchor.offsetM);
  // The timetable never shows that the destination has been passed.
  const limitM = source === 'schedule' ? calls[destinationIndex].offsetM : 0;
  return {
    anchor,
    source,
    delayMs,
    offsetM: clampValue(
      getExpectedOffsetM(trip, time.wallTimeMs - delayMs),
      fromM,
      Math.max(fromM, limitM)
    ),
    minOffsetM: anchor.minOffsetM,
    maxOffsetM: getReachableOffsetM(trip, anchor, time.nowMs),
    // A user who relies on GPS can have alighted during its outage, without a report.
    isReliable: usesVehicle
      ? tripMatch === 'confirmed' && !isGps
      : !isAssumed && !(isGps && (motion?.followsOutage ?? true)),
  };
}
