// Says where on the trip the user is, within which bounds, and from which source.

import { clampValue } from '@shoreline/shared';
import type { EventTime } from '../../transition';
import {
  getObservedDelayMs,
  getOffsetBounds,
  isObservationCurrent,
} from './observations';
import {
  findCurrentCallIndex,
  findReachedCallIndex,
  getStopZone,
} from './stopZones';
import { getExpectedOffsetM } from './timeline';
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
  observation: Observation | null;
  motion: Motion | null;
}

/** Prefers the user's own current observation, and otherwise takes the most recent one. */
function selectAnchor(
  { trip: { vehicle }, tripMatch, observation }: Evidence,
  nowMs: number
): Observation | null {
  if (!vehicle || tripMatch === 'none') return observation;
  return observation &&
    (isObservationCurrent(observation, nowMs) ||
      observation.atMs > vehicle.atMs)
    ? observation
    : vehicle;
}

/** The vehicle bounds the user only when they are known to be on it, and were not last seen stationary at a later stop. */
function selectBoundingObservation(
  { trip, tripMatch, boardingIndex, observation, motion }: Evidence,
  anchor: Observation | null
): Observation | null {
  if (!observation || observation.source === 'schedule') return null;
  const mayHaveAlighted =
    observation.source === 'gps' &&
    motion?.mode === 'slow' &&
    observation.offsetM > getStopZone(trip, boardingIndex).endM;
  return tripMatch === 'confirmed' && !mayHaveAlighted ? anchor : observation;
}

/** A current observation is not projected out of a stop, whose doors may be open, or into the next. */
function getProjectionLimitM(trip: RideTrip, { offsetM }: Observation): number {
  const nextIndex = findReachedCallIndex(trip, offsetM) + 1;
  return findCurrentCallIndex(trip, offsetM) === null && trip.calls[nextIndex]
    ? getStopZone(trip, nextIndex).startM
    : offsetM;
}

export function estimatePosition(
  evidence: Evidence,
  time: EventTime
): PositionEstimate {
  const { trip, tripMatch, boardingIndex, destinationIndex } = evidence;
  const { calls } = trip;
  const anchor = selectAnchor(evidence, time.nowMs);
  const isCurrent = anchor !== null && isObservationCurrent(anchor, time.nowMs);
  const hasNewerPredictions =
    tripMatch !== 'none' && (trip.predictedAtMs ?? 0) > (anchor?.atMs ?? 0);
  const delayMs =
    anchor && (isCurrent || !hasNewerPredictions)
      ? getObservedDelayMs(trip, anchor, time)
      : 0;

  const fromM = Math.max(calls[boardingIndex].offsetM, anchor?.offsetM ?? 0);
  // The timetable alone never shows that the destination has been passed.
  const limitM = isCurrent
    ? getProjectionLimitM(trip, anchor)
    : calls[destinationIndex].offsetM;
  const bounding = selectBoundingObservation(evidence, anchor);
  const offsetM = clampValue(
    getExpectedOffsetM(calls, time.wallTimeMs - delayMs),
    fromM,
    Math.max(fromM, limitM)
  );
  return {
    offsetM,
    reachableOffsetM:
      anchor &&
      findReachedCallIndex(trip, anchor.offsetM) ===
        findReachedCallIndex(trip, offsetM)
        ? getOffsetBounds(anchor, trip.mode, time.nowMs).maxOffsetM -
          anchor.errorM
        : offsetM,
    errorM: anchor?.errorM ?? 0,
    ...(bounding
      ? getOffsetBounds(bounding, trip.mode, time.nowMs)
      : { minOffsetM: 0, maxOffsetM: calls[calls.length - 1].offsetM }),
    source: isCurrent ? anchor.source : 'schedule',
    delayMs,
  };
}
