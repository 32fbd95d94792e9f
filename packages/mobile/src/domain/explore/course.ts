// The direction of travel. It outlasts a stop, and does not need a receiver that reports a velocity.

import {
  getBearingDeg,
  getDistanceM,
  type Coordinates,
} from '@shoreline/shared';
import { getHeadingDeg } from '../location/heading';
import type { LocationFix } from '../location/types';

/** A shorter displacement has the direction of the GPS error. */
const MIN_BASELINE_M = 10;
/** A slower displacement over MIN_BASELINE_M is drift. */
const MAX_BASELINE_DURATION_MS = 20_000;
/** After a longer stop, the user can face any way. */
const COURSE_HOLD_MS = 5 * 60_000;
/** A slow walker covers the error radii of two urban fixes within this time. */
const MAX_DISPLACEMENT_AGE_MS = 60_000;
/** Shorter than the baseline of the course, so that it shows a turn or a stop first. */
const CLOSING_INTERVAL_MS = 3000;
/** A slow walker's displacement in CLOSING_INTERVAL_MS. */
const MIN_CLOSING_BASELINE_M = 2;
/** The decrease in distance per meter of displacement, at 50 degrees from the bearing of a target. */
const MIN_CLOSING_RATIO = 0.64;

export interface CourseTrack {
  /** The fixes of the last MAX_BASELINE_DURATION_MS, newest first. */
  recentFixes: LocationFix[];
  course: { bearingDeg: number; measuredAtMs: number } | null;
  /** Replaced by the first fix whose error circle does not overlap its own. */
  referenceFix: LocationFix | null;
  /** The time of the last such replacement. */
  displacedAtMs: number | null;
}

export const INITIAL_COURSE_TRACK: CourseTrack = {
  recentFixes: [],
  course: null,
  referenceFix: null,
  displacedAtMs: null,
};

function measureCourseDeg(
  earlierFixes: LocationFix[],
  fix: LocationFix
): number | null {
  if (fix.speedMps !== null && fix.courseDeg !== null)
    return getHeadingDeg(fix, null, fix.timestampMs);
  if (fix.speedMps === 0) return null;
  const start = earlierFixes.find(
    earlierFix => getDistanceM(earlierFix, fix) >= MIN_BASELINE_M
  );
  return start ? getBearingDeg(start, fix) : null;
}

export function updateCourseTrack(
  track: CourseTrack,
  fix: LocationFix
): CourseTrack {
  const measuredAtMs = fix.timestampMs;
  const earlierFixes = track.recentFixes.filter(
    ({ timestampMs }) => measuredAtMs - timestampMs <= MAX_BASELINE_DURATION_MS
  );
  const referenceFix = track.referenceFix ?? fix;
  const isDisplaced =
    getDistanceM(referenceFix, fix) > referenceFix.accuracyM + fix.accuracyM;
  const displacedAtMs = isDisplaced ? measuredAtMs : track.displacedAtMs;
  // Positions that have stayed within their error give the course of the drift.
  const hasMoved =
    measuredAtMs - (displacedAtMs ?? -Infinity) <= MAX_DISPLACEMENT_AGE_MS;
  const bearingDeg = measureCourseDeg(hasMoved ? earlierFixes : [], fix);
  return {
    recentFixes: [fix, ...earlierFixes],
    course: bearingDeg === null ? track.course : { bearingDeg, measuredAtMs },
    referenceFix: isDisplaced ? fix : referenceFix,
    displacedAtMs,
  };
}

/** Returns the last course, unless it is older than `maxAgeMs`. */
export function getCourseDeg(
  { course }: CourseTrack,
  nowMs: number,
  maxAgeMs = COURSE_HOLD_MS
): number | null {
  return course && nowMs - course.measuredAtMs <= maxAgeMs
    ? course.bearingDeg
    : null;
}

/** Returns true when the displacement in the CLOSING_INTERVAL_MS before `fix` leads toward `target` at walking speed. */
export function isMovingToward(
  { recentFixes }: CourseTrack,
  fix: LocationFix,
  target: Coordinates
): boolean {
  const start = recentFixes.find(
    ({ timestampMs }) => fix.timestampMs - timestampMs >= CLOSING_INTERVAL_MS
  );
  return (
    start !== undefined &&
    getDistanceM(start, target) - getDistanceM(fix, target) >
      MIN_CLOSING_RATIO *
        Math.max(MIN_CLOSING_BASELINE_M, getDistanceM(start, fix))
  );
}
