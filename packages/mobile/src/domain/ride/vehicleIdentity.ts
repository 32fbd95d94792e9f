// Decides which of the trips that left the boarding stop the user is on, or asks.

import { getSpokenHeadsign, getTripShape } from '@shoreline/shared';
import type { EventTime } from '../transition';
import { getObservedDelayMs, LINE_TOLERANCE_M } from './position/observations';
import { getShapePoint, matchToShape } from './position/shapeMatching';
import type { Motion, Observation, RideTrip } from './position/types';
import { detachTrip, toLiveTrip } from './rideTrip';
import {
  findCallIndex,
  findNearestCall,
  getBoardingCall,
  isSameStop,
  listAlightingCalls,
} from './selectors';
import { listCountedCalls } from './stages';
import type { OnboardRide, VehicleCandidate } from './types';

/** A trip that passes the user's position within this time of the user is a close fit. */
const MAX_CLOSE_LAG_MS = 90_000;
/** A trip without realtime data can be this late. */
export const MAX_UNREPORTED_DELAY_MS = 10 * 60_000;

interface Fit {
  candidate: VehicleCandidate;
  trip: RideTrip;
  /** How long after the trip's vehicle the user passed the same point. */
  lagMs: number;
  departureMs: number;
  isLive: boolean;
  isClose: boolean;
  /** True when the trip has the ride's stops up to its destination. */
  hasSameStops: boolean;
}

function getLagMs(
  trip: RideTrip,
  observation: Observation,
  time: EventTime
): number {
  const { vehicle } = trip;
  const delayMs = getObservedDelayMs(trip, observation, time);
  if (!vehicle) return delayMs;
  // A vehicle waits at its first stop, so the age of its position is no lag.
  const isWaiting =
    Math.max(vehicle.offsetM, observation.offsetM) <=
    trip.calls[0].offsetM + observation.errorM;
  return isWaiting ? 0 : delayMs - getObservedDelayMs(trip, vehicle, time);
}

/** Returns the ride's observation as an offset along `trip`, or null when it is off that line. */
function transferObservation(
  ride: OnboardRide,
  trip: RideTrip,
  boardingIndex: number
): Observation | null {
  const { observation } = ride;
  if (!observation) return null;
  const traveledM = observation.offsetM - getBoardingCall(ride).offsetM;
  const match = matchToShape(
    trip.shape,
    getShapePoint(ride.trip.shape, observation.offsetM),
    {
      toleranceM: LINE_TOLERANCE_M,
      expectedOffsetM: trip.calls[boardingIndex].offsetM + traveledM,
    }
  );
  return match && { ...observation, offsetM: match.offsetM };
}

function fitCandidate(
  ride: OnboardRide,
  candidate: VehicleCandidate,
  time: EventTime
): Fit {
  const trip = toLiveTrip(candidate.trip, time);
  const boardingIndex = findCallIndex(trip, candidate.fromStopSequence);
  const observation = transferObservation(ride, trip, boardingIndex);
  const lagMs = observation ? getLagMs(trip, observation, time) : Infinity;
  const calls = trip.calls.slice(boardingIndex);
  return {
    candidate,
    trip,
    lagMs,
    departureMs: calls[0].departureMs,
    isLive: trip.vehicle !== null || trip.predictedAtMs !== null,
    isClose: Math.abs(lagMs) <= MAX_CLOSE_LAG_MS,
    hasSameStops: ride.trip.calls
      .slice(ride.boardingIndex, ride.destinationIndex + 1)
      .every((call, index) => calls[index] && isSameStop(call, calls[index])),
  };
}

/** A trip without realtime data can be late. It is ruled out only when GPS places the user at a live trip. */
function listPlausibleFits({ observation }: OnboardRide, fits: Fit[]): Fit[] {
  const hasLiveFit =
    observation?.source === 'gps' &&
    fits.some(fit => fit.isLive && fit.isClose);
  return fits.filter(
    ({ isLive, isClose, lagMs }) =>
      isClose ||
      (!hasLiveFit && !isLive && lagMs > 0 && lagMs <= MAX_UNREPORTED_DELAY_MS)
  );
}

/** At a first stop, every trip that has yet to leave has no lag. */
function compareFits(first: Fit, second: Fit): number {
  return (
    Math.abs(first.lagMs) - Math.abs(second.lagMs) ||
    first.departureMs - second.departureMs
  );
}

/** Keeps the first fit of each spoken name, so that no two choices sound the same. */
function listServices(fits: Fit[]): Fit[] {
  const names = fits.map(({ trip }) =>
    `${trip.fullLineName ?? trip.line} ${getSpokenHeadsign(trip)}`.toLowerCase()
  );
  return fits.filter((_fit, index) => names.indexOf(names[index]) === index);
}

/** Continues the ride on the trip of `fit`, to its call nearest to the planned stop. */
function adoptTrip(
  ride: OnboardRide,
  fit: Fit,
  tripMatch: OnboardRide['tripMatch']
): OnboardRide {
  const { stop } = ride.plan;
  const trip = tripMatch === 'none' ? detachTrip(fit.trip) : fit.trip;
  const boardingIndex = findCallIndex(trip, fit.candidate.fromStopSequence);
  const observation = transferObservation(ride, trip, boardingIndex);
  const calls = listAlightingCalls(trip, trip.calls[boardingIndex].offsetM);
  const destination = fit.hasSameStops
    ? trip.calls[boardingIndex + ride.destinationIndex - ride.boardingIndex]
    : (findNearestCall(calls, stop) ?? trip.calls[trip.calls.length - 1]);
  const adoptedRide: OnboardRide = {
    ...ride,
    trip,
    tripMatch,
    boardingIndex,
    destinationIndex: trip.calls.indexOf(destination),
    observation,
    question: null,
  };
  if (fit.hasSameStops) return adoptedRide;
  return {
    ...adoptedRide,
    stage: listCountedCalls(adoptedRide).length,
    diversion: isSameStop(destination, stop)
      ? null
      : { type: 'skipped', stop, alternative: destination },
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

/** Returns the trips with other stops that are plausible, or that fit better than `bestFit`. */
function listCompetingFits(
  ride: OnboardRide,
  fits: Fit[],
  bestFit: Fit
): Fit[] {
  const { lookupReason } = ride;
  if (lookupReason === 'other') return fits;
  if (lookupReason === 'later') return [];
  // When the user has named the line and a trip of it fits, only an equally close trip competes.
  const needsCloseFit = lookupReason === 'reported' && bestFit.isClose;
  const plausibleFits = needsCloseFit
    ? fits.filter(fit => fit.isClose)
    : listPlausibleFits(ride, fits);
  return fits.filter(
    fit =>
      !fit.hasSameStops &&
      (plausibleFits.includes(fit) ||
        Math.abs(fit.lagMs) < Math.abs(bestFit.lagMs))
  );
}

/** Applies the result of the lookup. `candidates` is empty when the lookup failed. */
export function identifyVehicle(
  pendingRide: OnboardRide,
  candidates: VehicleCandidate[],
  time: EventTime
): OnboardRide {
  const ride: OnboardRide = {
    ...pendingRide,
    lookupReason: null,
    log: { ...pendingRide.log, silentUntilMs: 0 },
  };
  const fits = candidates
    .map(candidate => fitCandidate(ride, candidate, time))
    .sort(compareFits);
  const sameFits = listPlausibleFits(ride, fits).filter(
    fit => fit.hasSameStops
  );
  const { lookupReason } = pendingRide;
  const isMatch = ({ isClose, trip }: Fit) =>
    isClose &&
    (lookupReason === 'other'
      ? trip.tripId !== ride.trip.tripId
      : trip.line === ride.trip.line);
  const bestFit =
    sameFits.find(isMatch) ?? fitCandidate(ride, toOwnCandidate(ride), time);

  const competingFits = listCompetingFits(pendingRide, fits, bestFit);
  const isUnexplained =
    (lookupReason === 'detected' || lookupReason === 'other') &&
    sameFits.length === 0 &&
    !isMatch(bestFit);
  const needsQuestion =
    listServices([bestFit, ...competingFits]).length > 1 || isUnexplained;
  const choices = listServices([
    bestFit,
    ...fits.filter(
      fit => competingFits.includes(fit) || sameFits.includes(fit)
    ),
  ]);
  // Without GPS, an earlier trip that the feed omits can be the user's at any delay.
  const isFeedComplete =
    ride.observation?.source === 'gps' ||
    fits.every(fit => fit.isLive || fit.lagMs < 0);
  const isUnique =
    isFeedComplete &&
    sameFits.length === 1 &&
    competingFits.length === 0 &&
    bestFit.trip.vehicle;
  const closeMatch = isUnique ? 'confirmed' : 'likely';
  return {
    ...adoptTrip(ride, bestFit, isMatch(bestFit) ? closeMatch : 'none'),
    question: needsQuestion
      ? { type: 'vehicle', candidates: choices.map(fit => fit.candidate) }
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
  const candidate =
    ride.question?.type === 'vehicle' &&
    ride.question.candidates.find(({ trip }) => trip.tripId === tripId);
  if (!candidate) return ride;
  const fit = fitCandidate(ride, candidate, time);
  return {
    ...(tripId === ride.trip.tripId
      ? { ...ride, question: null }
      : adoptTrip(ride, fit, fit.isClose ? 'likely' : 'none')),
    log: {
      ...ride.log,
      pendingIntroduction,
      progress: undefined,
    },
  };
}

/** Answers the question about the vehicle when the user rides along the line of exactly one choice. */
export function eliminateCandidates(
  ride: OnboardRide,
  { fix, errorM }: Motion,
  time: EventTime
): OnboardRide {
  if (ride.question?.type !== 'vehicle') return ride;
  const { candidates } = ride.question;
  const remainingCandidates = candidates.filter(({ trip }) =>
    matchToShape(getTripShape(trip), fix, {
      toleranceM: 2 * LINE_TOLERANCE_M + errorM,
      expectedOffsetM: 0,
    })
  );
  return candidates.length > 1 && remainingCandidates.length === 1
    ? chooseVehicle(
        ride,
        remainingCandidates[0].trip.tripId,
        'vehicleInferred',
        time
      )
    : ride;
}
