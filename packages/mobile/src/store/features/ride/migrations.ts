import type { Coordinates, Trip } from '@shoreline/shared';
import type { MigrationManifest, PersistedState } from 'redux-persist';
import { finishAtCall } from '../../../domain/ride/alighting';
import { observeCall } from '../../../domain/ride/position/observations';
import type { PositionSource } from '../../../domain/ride/position/types';
import {
  createRideState,
  enterOnboard,
} from '../../../domain/ride/transitions';
import type { RideState } from '../../../domain/ride/types';

/** The fields of version 1 that version 2 needs. */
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

function convertRide(stored: RideVersion1): RideState {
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
      ...finishAtCall(waitingRide, stored.destinationIndex, false, readyAtMs),
      log,
      revisableUntilMs: stored.resumableUntilMs || null,
    };

  const { calls } = waitingRide.trip;
  const progress = userMeasurement?.progress ?? stored.boardingIndex;
  const fromM = calls[Math.floor(progress)].offsetM;
  const offsetM =
    fromM + (progress % 1) * (calls[Math.ceil(progress)].offsetM - fromM);
  const ride = enterOnboard(
    waitingRide,
    {
      introduction: null,
      observation:
        userMeasurement &&
        observeCall({ offsetM }, userMeasurement.source, userMeasurement.atMs),
      tripMatch: stored.isTripIdentified ? 'likely' : 'none',
      lookupReason: null,
    },
    time
  );
  if (announcedStopCount === null) return ride;
  return {
    ...ride,
    stage: stored.remainingStops,
    log: {
      ...ride.log,
      progress: { stage: announcedStopCount, isCertain: true },
    },
  };
}

function migrateToVersion2(
  stored?: PersistedState & { session?: RideVersion1 | null }
) {
  return stored?.session
    ? { ...stored, session: convertRide(stored.session) }
    : stored;
}

export const rideMigrations: MigrationManifest = { 2: migrateToVersion2 };
