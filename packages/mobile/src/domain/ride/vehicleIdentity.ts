// Decides which of the trips that left the boarding stop the user is on, or asks.

import { clampValue, getSpokenHeadsign, getTripShape } from '@shoreline/shared';
import type { EventTime } from '../transition';
import {
  isAheadOf,
  LINE_TOLERANCE_M,
  observeOffset,
} from './position/observations';
import { getShapePoint, matchToShape } from './position/shapeMatching';
import { findCurrentCallIndex, getStopRadiusM } from './position/stopZones';
import { DWELL_MS, getObservedDelayMs } from './position/timeline';
import type { Motion, Observation, RideCall, RideTrip } from './position/types';
import { detachTrip, toLiveTrip } from './rideTrip';
import {
  findCallIndex,
  findNearestCall,
  getBoardingCall,
  getDestinationCall,
  isSameStop,
  listAlightingCalls,
} from './selectors';
import { listCountedCalls } from './stages';
import type { OnboardRide, VehicleCandidate } from './types';

/** A trip that passes the user's position within this time of the user is a close fit. */
const MAX_CLOSE_LAG_MS = 90_000;
/** A trip without realtime data can be this late. */
export const MAX_UNREPORTED_DELAY_MS = 10 * 60_000;
const WHOLE_LINE = { offsetM: 0, minOffsetM: 0, maxOffsetM: Infinity };

type Fit = ReturnType<typeof fitCandidate>;

/** Returns how long after the vehicle of `trip` the user passed the same point. */
function getLagMs(trip: RideTrip, observation: Observation, time: EventTime) {
  const { vehicle } = trip;
  const delayMs = getObservedDelayMs(trip, observation, time);
  // A vehicle waits at its first stop, where it can be boarded long before it leaves.
  const offsetM = Math.max(vehicle?.offsetM ?? 0, observation.offsetM);
  if (findCurrentCallIndex(trip, offsetM) === 0 && (vehicle || delayMs === 0)) {
    const boardedAtMs = time.wallTimeMs - (time.nowMs - observation.atMs);
    return -clampValue(
      trip.calls[0].departureMs - boardedAtMs,
      0,
      MAX_CLOSE_LAG_MS
    );
  }
  if (!vehicle) return delayMs;
  // A user reports a stop about halfway through its dwell.
  const reportDelayMs = observation.source === 'user' ? DWELL_MS / 2 : 0;
  return delayMs - reportDelayMs - getObservedDelayMs(trip, vehicle, time);
}

/** Returns the ride's observation as an offset along `trip`, or null when it is off that line. */
function transferObservation(ride: OnboardRide, trip: RideTrip, fromM: number) {
  const { offsetM, minOffsetM, maxOffsetM } = ride.observation;
  const traveledM = offsetM - getBoardingCall(ride).offsetM;
  const errorM = Math.max(offsetM - minOffsetM, maxOffsetM - offsetM);
  const match = matchToShape(
    trip.shape,
    getShapePoint(ride.trip.shape, offsetM),
    { ...WHOLE_LINE, offsetM: fromM + traveledM, minOffsetM: fromM - errorM },
    { errorM, toleranceM: LINE_TOLERANCE_M }
  );
  return match && { ...ride.observation, ...match };
}

/**
 * A timetable with slack gives a large lag between two positions of one vehicle, so only their
 * bounds exclude it. At its first stop, the lag does.
 */
function canCarryUser(trip: RideTrip, observation: Observation): boolean {
  const { vehicle } = trip;
  // A late report has no upper bound, and is taken to be at its stop.
  const { source, offsetM, atMs } = observation;
  const user =
    source === 'user' ? observeOffset(offsetM, source, atMs) : observation;
  return (
    vehicle !== null &&
    findCurrentCallIndex(trip, vehicle.offsetM) !== 0 &&
    !isAheadOf(trip, vehicle, user) &&
    !isAheadOf(trip, user, vehicle)
  );
}

function getSpacingM(calls: RideCall[], index: number): number {
  return calls[index].offsetM - calls[Math.max(0, index - 1)].offsetM;
}

function fitCandidate(
  ride: OnboardRide,
  candidate: VehicleCandidate,
  time: EventTime
) {
  const trip = toLiveTrip(candidate.trip, time);
  const boardingIndex = findCallIndex(trip, candidate.fromStopSequence);
  const calls = trip.calls.slice(boardingIndex);
  const ownCalls = ride.trip.calls.slice(
    ride.boardingIndex,
    ride.destinationIndex + 1
  );
  const observation = transferObservation(ride, trip, calls[0].offsetM);
  const lagMs = observation ? getLagMs(trip, observation, time) : Infinity;
  return {
    candidate,
    trip,
    boardingIndex,
    lagMs,
    observation:
      observation ??
      observeOffset(calls[0].offsetM, 'user', ride.observation.atMs),
    /** Of two vehicles at a stop, the later one is boarding. At a first stop, the earlier one is. */
    rank:
      (boardingIndex > 0 ? -1 : 1) * Date.parse(calls[0].scheduledArrivalAt),
    isLive: trip.vehicle !== null || trip.predictedAtMs !== null,
    isSameLine: trip.line === ride.trip.line,
    isClose: Math.abs(lagMs) <= MAX_CLOSE_LAG_MS,
    isWithinBounds: observation !== null && canCarryUser(trip, observation),
    /** True when the trip has the ride's stops up to its destination. Two stops of one name can be a block apart, so the spacing is compared too. */
    hasSameStops: ownCalls.every(
      (call, index) =>
        calls[index] &&
        isSameStop(call, calls[index]) &&
        Math.abs(getSpacingM(ownCalls, index) - getSpacingM(calls, index)) <=
          getStopRadiusM(trip) / 2
    ),
  };
}

/** An overdue trip of the user's own line is replaced by the next, but can still come. */
function isPlausible(fit: Fit): boolean {
  const { isClose, isWithinBounds, isLive, isSameLine, lagMs } = fit;
  const canBeLate = isSameLine || lagMs <= MAX_UNREPORTED_DELAY_MS;
  return isClose || isWithinBounds || (!isLive && lagMs > 0 && canBeLate);
}

function compareFits(first: Fit, second: Fit): number {
  return (
    Math.abs(first.lagMs) - Math.abs(second.lagMs) || first.rank - second.rank
  );
}

/** The user cannot distinguish two trips of one spoken name. */
function getServiceKey({ trip }: Fit | VehicleCandidate): string {
  return `${trip.fullLineName ?? trip.line} ${getSpokenHeadsign(trip)}`.toLowerCase();
}

/** Returns true when each of `fits` that is named like `service` has the ride's stops. */
function hasUniqueStops(fits: Fit[], service: Fit): boolean {
  return fits.every(
    fit => fit.hasSameStops || getServiceKey(fit) !== getServiceKey(service)
  );
}

/** Continues the ride on the trip of `fit`, to its call nearest to the planned stop. */
function adoptTrip(
  previousRide: OnboardRide,
  { trip: liveTrip, boardingIndex, observation, hasSameStops }: Fit,
  tripMatch: OnboardRide['tripMatch']
): OnboardRide {
  const trip = tripMatch === 'none' ? detachTrip(liveTrip) : liveTrip;
  const ride = { ...previousRide, trip, tripMatch, boardingIndex, observation };
  ride.destinationIndex += boardingIndex - previousRide.boardingIndex;
  if (hasSameStops) return ride;

  const { stop } = ride.plan;
  const calls = listAlightingCalls(trip, trip.calls[boardingIndex].offsetM);
  const sameCalls = calls.filter(call => isSameStop(call, stop));
  const alternative =
    findNearestCall(sameCalls.length > 0 ? sameCalls : calls, stop) ??
    trip.calls[trip.calls.length - 1];
  ride.destinationIndex = trip.calls.indexOf(alternative);
  // The position was matched to the other line, so it has no lower bound on this one.
  const minOffsetM = trip.calls[boardingIndex].offsetM;
  const maxOffsetM = observation.maxOffsetM + 2 * LINE_TOLERANCE_M;
  return {
    ...ride,
    observation: { ...observation, minOffsetM, maxOffsetM },
    stage: listCountedCalls(ride).length,
    diversion: isSameStop(alternative, stop)
      ? null
      : { type: 'skipped', stop, alternative },
  };
}

/** The tracked trip as a candidate without realtime data, for when the lookup did not return it. */
function toOwnCandidate(ride: OnboardRide): VehicleCandidate {
  const calls = ride.trip.calls.map(call => ({ ...call, realtime: false }));
  return {
    trip: { ...ride.trip, calls, vehicle: null },
    fromStopSequence: getBoardingCall(ride).stopSequence,
  };
}

/** Applies the result of the lookup. `candidates` is empty when the lookup failed. */
export function identifyVehicle(
  ride: OnboardRide,
  candidates: VehicleCandidate[],
  time: EventTime
): OnboardRide {
  const reason = ride.lookupReason;
  const fits = candidates
    .map(candidate => fitCandidate(ride, candidate, time))
    .sort(compareFits);
  const sameFits = fits.filter(fit => fit.hasSameStops && isPlausible(fit));
  const match = sameFits.find(
    ({ isClose, isSameLine, trip }) =>
      isClose &&
      (reason === 'other' ? trip.tripId !== ride.trip.tripId : isSameLine)
  );
  // An earlier trip that the feed omits can be the user's at any delay.
  const isUnique = fits.every(
    fit => fit === match || (!isPlausible(fit) && (fit.isLive || fit.lagMs < 0))
  );
  const isLocated =
    ride.observation.maxOffsetM < getDestinationCall(ride).offsetM;
  const closeMatch =
    isUnique && isLocated && match?.trip.vehicle ? 'confirmed' : 'likely';
  const bestFit =
    match ??
    fits.find(
      fit => fit.hasSameStops && fit.trip.tripId === ride.trip.tripId
    ) ??
    fitCandidate(ride, toOwnCandidate(ride), time);

  const isUnexplained =
    reason !== 'reported' && sameFits.length === 0 && !bestFit.isClose;
  const choices = fits.filter(
    fit =>
      reason === 'other' || isPlausible(fit) || compareFits(fit, bestFit) < 0
  );
  const competitors = choices.filter(
    fit => reason === 'other' || !fit.hasSameStops
  );
  const needsQuestion =
    reason !== 'later' &&
    (isUnexplained ||
      competitors.some(fit => getServiceKey(fit) !== getServiceKey(bestFit)));
  const services = [...new Set([bestFit, ...choices])];
  return {
    ...adoptTrip(ride, bestFit, match ? closeMatch : 'none'),
    lookupReason: null,
    isLineIdentified:
      !needsQuestion &&
      hasUniqueStops(services, bestFit) &&
      (candidates.length > 0 || reason === 'reported' || reason === 'later'),
    log: { ...ride.log, silentUntilMs: 0 },
    question: needsQuestion
      ? { type: 'vehicle', candidates: services.map(fit => fit.candidate) }
      : null,
  };
}

/** Answers the question about the vehicle. */
export function chooseVehicle(
  ride: OnboardRide,
  tripId: string,
  pendingIntroduction: 'vehicleChosen' | 'vehicleInferred',
  time: EventTime
): OnboardRide {
  const candidates =
    ride.question?.type === 'vehicle' ? ride.question.candidates : [];
  const candidate = candidates.find(({ trip }) => trip.tripId === tripId);
  if (!candidate) return ride;
  const fit = fitCandidate(ride, candidate, time);
  const chosenRide =
    tripId === ride.trip.tripId && ride.tripMatch !== 'none'
      ? ride
      : adoptTrip(ride, fit, fit.isClose ? 'likely' : 'none');
  const fits = candidates.map(other => fitCandidate(chosenRide, other, time));
  return {
    ...chosenRide,
    question: null,
    // The choices can omit the user's line, so an inference among them is an estimate.
    isLineIdentified:
      pendingIntroduction === 'vehicleChosen' && hasUniqueStops(fits, fit),
    log: { ...ride.log, pendingIntroduction, progress: undefined },
  };
}

/** Answers the question about the vehicle when the user rides along the line of exactly one choice, which can have several trips. */
export function eliminateCandidates(
  ride: OnboardRide,
  { fix, errorM, mode }: Motion,
  time: EventTime
): OnboardRide {
  if (ride.question?.type !== 'vehicle' || mode !== 'riding') return ride;
  const { candidates } = ride.question;
  const toleranceM = 2 * LINE_TOLERANCE_M + errorM;
  const matches = candidates.filter(({ trip }) =>
    matchToShape(getTripShape(trip), fix, WHOLE_LINE, { errorM, toleranceM })
  );
  const serviceCount = new Set(matches.map(getServiceKey)).size;
  return matches.length < candidates.length && serviceCount === 1
    ? chooseVehicle(ride, matches[0].trip.tripId, 'vehicleInferred', time)
    : ride;
}
