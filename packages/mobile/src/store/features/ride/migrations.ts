import type { Coordinates, Trip } from '@shoreline/shared';
import type { MigrationManifest, PersistedState } from 'redux-persist';
import { finishAtCall } from '../../../domain/ride/alighting';
import { observeOffset } from '../../../domain/ride/position/observations';
import type {
  Observation,
  PositionSource,
} from '../../../domain/ride/position/types';
import { getBoardingCall, isOnBoard } from '../../../domain/ride/selectors';
import {
  createRideState,
  enterOnboard,
} from '../../../domain/ride/transitions';
import type { RideExit, RideState } from '../../../domain/ride/types';

/** The fields of version 1 that the current version needs. */
interface RideVersion1 {
  status: 'waiting' | 'onboard' | 'approaching' | 'arrived' | 'cancelled';
  trip: Omit<Trip, 'vehicle'>;
  boardingIndex: number;
  destinationIndex: number;
  entranceName?: string;
  exitName?: string;
  walkOrigin: Coordinates | null;
  isTripIdentified: boolean;
  readyAtMs: number;
  resumableUntilMs: number;
  /** `progress` is a fractional index into the calls. */
  userMeasurement: {
    source: PositionSource;
    progress: number;
    atMs: number;
  } | null;
  remainingStops: number;
  announcedStopCount: number | null;
  spokenServiceAlertIds: string[];
}

/** Earlier versions store no observation for an assumed boarding. */
function observeAssumedBoarding(ride: RideState): Observation {
  const { offsetM, arrivalMs } = getBoardingCall(ride);
  return observeOffset(offsetM, 'schedule', arrivalMs);
}

function convertVersion1(stored: RideVersion1): RideState {
  const { trip, userMeasurement, announcedStopCount, readyAtMs } = stored;
  const time = { nowMs: readyAtMs, wallTimeMs: readyAtMs };
  const initialRide = createRideState(
    {
      walkOrigin: stored.walkOrigin,
      leg: {
        type: 'ride',
        trip: { ...trip, vehicle: null },
        fromStopSequence: trip.calls[stored.boardingIndex].stopSequence,
        toStopSequence: trip.calls[stored.destinationIndex].stopSequence,
        entranceName: stored.entranceName,
        exitName: stored.exitName,
      },
    },
    time
  );
  const log = {
    ...initialRide.log,
    pendingIntroduction: null,
    alertIds: stored.spokenServiceAlertIds,
  };
  const waitingRide = { ...initialRide, readyAtMs, log };
  if (stored.status === 'waiting' || stored.status === 'cancelled')
    return waitingRide;
  if (stored.status === 'arrived')
    return {
      ...finishAtCall(
        waitingRide,
        stored.destinationIndex,
        'likely',
        readyAtMs
      ),
      log,
      revisableUntilMs: stored.resumableUntilMs || null,
    };

  const { calls } = waitingRide.trip;
  const progress = userMeasurement?.progress ?? stored.boardingIndex;
  const fromM = calls[Math.floor(progress)].offsetM;
  const offsetM =
    fromM + (progress % 1) * (calls[Math.ceil(progress)].offsetM - fromM);
  const observation = userMeasurement
    ? observeOffset(offsetM, userMeasurement.source, userMeasurement.atMs)
    : observeAssumedBoarding(waitingRide);
  const ride = {
    ...enterOnboard(waitingRide, null, observation, null, time),
    isLineIdentified: stored.isTripIdentified,
    ...(stored.isTripIdentified &&
      ({ trip: waitingRide.trip, tripMatch: 'likely' } as const)),
  };
  if (announcedStopCount === null) return ride;
  return {
    ...ride,
    stage: stored.remainingStops,
    log: {
      ...ride.log,
      progress: { stage: announcedStopCount, isConfirmed: true },
    },
  };
}

/** Version 2 stores an error instead of bounds. */
function addBounds({ errorM, ...stored }: Observation & { errorM?: number }) {
  const { offsetM, source, atMs } = stored;
  return { ...observeOffset(offsetM, source, atMs, errorM), ...stored };
}

function convertVersion2(stored: RideState): RideState {
  const { vehicle } = stored.trip;
  const trip = { ...stored.trip, vehicle: vehicle && addBounds(vehicle) };
  const observation = stored.observation && addBounds(stored.observation);
  if (!isOnBoard(stored)) return { ...stored, trip, observation };
  const anchor = observation ?? observeAssumedBoarding(stored);
  const { progress } = stored.log;
  const { diversion } = stored;
  return {
    ...stored,
    trip,
    observation: anchor,
    diversion:
      diversion && (diversion.type as string) === 'passedUnobserved'
        ? { ...diversion, type: 'mayHavePassed' }
        : diversion,
    isLineIdentified: stored.question?.type !== 'vehicle',
    position: { ...stored.position, anchor, isReliable: false },
    log: {
      ...stored.log,
      progress: progress && { stage: progress.stage, isConfirmed: true },
    },
  };
}

/** Before version 4, a null speed has no bound. */
function addSpeedBound(stored: Observation): Observation {
  const speedMps = stored.speedMps ?? 0;
  return { ...stored, speedMps, maxSpeedMps: stored.speedMps === 0 ? 0 : null };
}

function convertVersion3(stored: RideState): RideState {
  const { vehicle } = stored.trip;
  const ride = { ...stored };
  ride.trip = { ...stored.trip, vehicle: vehicle && addSpeedBound(vehicle) };
  ride.observation &&= addSpeedBound(ride.observation);
  if (isOnBoard(ride))
    ride.position = {
      ...ride.position,
      anchor: addSpeedBound(ride.position.anchor),
    };
  if (ride.status !== 'arrived') return ride;
  const { isCertain, ...exit } = ride.exit as RideExit & {
    isCertain?: boolean;
  };
  return {
    ...ride,
    exit: { ...exit, certainty: isCertain ? 'certain' : 'likely' },
  };
}

function migrateRide(stored?: PersistedState & { session?: unknown }) {
  if (!stored?.session) return stored;
  const { version } = stored._persist;
  let session = stored.session as RideState;
  if (version === 1) session = convertVersion1(stored.session as RideVersion1);
  if (version === 2) session = convertVersion2(session);
  return { ...stored, session: convertVersion3(session) };
}

export const rideMigrations: MigrationManifest = { 4: migrateRide };
