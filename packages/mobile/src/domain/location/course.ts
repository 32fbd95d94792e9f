// The direction of travel. It outlasts a stop, and does not need a receiver that reports a velocity.

import { getBearingDeg, getDistanceM } from '@shoreline/shared';
import { getHeadingDeg } from './heading';
import type { LocationFix } from './types';

/** A shorter displacement has the direction of the GPS error. */
const MIN_BASELINE_M = 10;
/** A slower displacement over MIN_BASELINE_M is drift. */
const MAX_BASELINE_DURATION_MS = 20_000;
/** Exceeds two cycles of a traffic light. After a longer stop, the user can face any way. */
const COURSE_HOLD_MS = 5 * 60_000;

export interface CourseTrack {
  /** The fixes of the last MAX_BASELINE_DURATION_MS, newest first. */
  recentFixes: LocationFix[];
  course: { bearingDeg: number; measuredAtMs: number } | null;
}

export const INITIAL_COURSE_TRACK: CourseTrack = {
  recentFixes: [],
  course: null,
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
  const bearingDeg = measureCourseDeg(earlierFixes, fix);
  return {
    recentFixes: [fix, ...earlierFixes],
    course: bearingDeg === null ? track.course : { bearingDeg, measuredAtMs },
  };
}

/** Returns the last course, for up to COURSE_HOLD_MS after a stop. */
export function getCourseDeg(
  { course }: CourseTrack,
  nowMs: number
): number | null {
  return course && nowMs - course.measuredAtMs <= COURSE_HOLD_MS
    ? course.bearingDeg
    : null;
}
