import type {
  Intersection,
  Place,
  StreetMap,
  Verbosity,
} from '@shoreline/shared';
import type { GpsHealth } from '../guidance/position/gpsHealth';
import type { CourseTrack } from './course';
import type { LocationFix } from '../location/types';
import type { Transition } from '../transition';
import type { Approach } from './intersections';
import type { Movement } from './movement';
import type { NearbyPlace } from './nearbyPlaces';

export interface PlacesAnnouncement {
  type: 'places';
  places: NearbyPlace[];
  headingDeg: number | null;
  /** The places that were passed without an announcement. Only their count is spoken. */
  omittedPlaces: NearbyPlace[];
}

export type Announcement =
  | PlacesAnnouncement
  | ({ type: 'approach' | 'crossing' } & Approach)
  /** An intersection that the walker is moving toward before the course is known. */
  | { type: 'corner'; intersection: Intersection }
  | { type: 'gps'; quality: GpsHealth['quality'] };

export type SwitchOffCause =
  | 'inactivity'
  | 'noSignal'
  | 'restart'
  | 'signOut'
  | 'subscription'
  | 'location';

export interface ExploreState {
  isEnabled: boolean;
  /** The stored copy of `isEnabled`, which shows after a launch that the previous process ended with Explore on. */
  wasEnabled: boolean;
  enabledAtMs: number;
  switchOffCause: SwitchOffCause | null;
  movement: Movement;
  track: CourseTrack;
  gps: GpsHealth;
  hasWarnedOfGps: boolean;
  /** The announcement that is being spoken. */
  announcement: Announcement | null;
  lastSpeechEndedAtMs: number | null;
  spokenAtMsByPlaceId: Record<string, number>;
  /** The places that have come within the announcement radius and are neither named nor counted yet. */
  pendingPlaceIds: string[];
  /** The announced intersections that the walker is still close to. */
  spokenIntersections: Intersection[];
}

export interface AnnouncementContext {
  fix: LocationFix;
  /** From the receiver or the compass. */
  headingDeg: number | null;
  /** The prefetched places in the selected categories. */
  places: Place[];
  /** Absent when the area has none, and while guidance announces the crossings. */
  streets?: StreetMap;
  /** True while other speech, guidance or a ride has precedence. */
  isMuted: boolean;
  verbosity: Verbosity;
}

export type ExploreEvent = { nowMs: number } & (
  | { type: 'launched' }
  | { type: 'enabled' }
  /** `cause` is absent when the user turns Explore off. */
  | { type: 'disabled'; cause?: SwitchOffCause }
  | ({ type: 'fixReceived' } & AnnouncementContext)
  | { type: 'announcementEnded'; wasSpoken: boolean }
  | { type: 'otherSpeechEnded' }
  /** `canReportGps` is false during other speech, and while a journey reports the signal itself. */
  | { type: 'tick'; canReportGps: boolean }
);

export type ExploreEffect =
  | { type: 'announce'; announcement: Announcement }
  | { type: 'cancelAnnouncement' }
  | { type: 'announceSwitchOff'; cause: SwitchOffCause };

/** The transition under construction. `state` is a shallow copy. */
export interface Update extends Transition<ExploreState, ExploreEffect> {
  nowMs: number;
}
