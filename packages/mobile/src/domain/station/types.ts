import type {
  Coordinates,
  FormatContext,
  ServiceAlert,
  StationPath,
} from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import type { SpeechRequest } from '../speech/types';
import type { EventTime } from '../transition';

/** The circle that contains a station's platform and exit. */
export interface StationArea {
  center: Coordinates;
  radiusM: number;
  /** False when the platform has no GPS signal. */
  hasSignal: boolean;
}

export interface StationPlan {
  /** The index of the ride leg that `path` belongs to. */
  legIndex: number;
  path: StationPath;
  platformCode: string | null;
  /** The entrance at which `path` starts, or the exit at which it ends. */
  doorName?: string;
  /** Present for a path of type `leave`. */
  area?: StationArea;
}

export interface StationState extends StationPlan {
  /** Equals the step count once the path is finished. */
  stepIndex: number;
  /** When the user last changed `stepIndex`. Null while they may be ignoring the steps. */
  changedAtMs: number | null;
  isAnnounced: boolean;
}

export type StationCommand =
  'nextRequested' | 'previousRequested' | 'endReported' | 'reopened';

type StationInput =
  | {
      type:
        | StationCommand
        | 'announcementDue'
        | 'repeatRequested'
        | 'platformChanged'
        | 'boardingAssumed';
    }
  | { type: 'alertsReceived'; alerts: ServiceAlert[] }
  | { type: 'fixReceived'; fix: LocationFix };

export type StationEvent = StationInput &
  EventTime & { format: FormatContext; hasCane: boolean };

export type StationEffect =
  { type: 'speak'; request: SpeechRequest } | { type: 'reportCompletion' };
