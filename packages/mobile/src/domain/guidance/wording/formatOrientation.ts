// Sentences that point the walker along the route or toward it.

import {
  formatDirection,
  formatStepInstruction,
  getPlaneBearingDeg,
  getPlaneDistanceM,
  getPointAtOffset,
  type Step,
} from '@shoreline/shared';
import { getWalkedStep } from '../position/stepAdvance';
import {
  BEARING_SPAN_M,
  getBearingAtOffsetDeg,
  getRouteGeometry,
} from '../routeGeometry';
import type { EventContext, GuidanceState } from '../types';
import { formatPromptDistance } from './formatWaypoints';

/** Within this distance of the start, the bearing of the first step applies. */
const DEPARTURE_RANGE_M = 5;

export type DirectionContext = Pick<EventContext, 'headingDeg' | 'format'>;

/** Returns the route's direction at `progressM`, without looking past the next turn. */
export function getRouteBearingDeg(state: GuidanceState): number {
  const step = getWalkedStep(state);
  if (step.index === 0 && state.progressM < DEPARTURE_RANGE_M) {
    return step.bearingDeg;
  }
  const lastOffsetM =
    step.offsetM + Math.max(0, step.distanceM - BEARING_SPAN_M);
  return getBearingAtOffsetDeg(
    getRouteGeometry(state.route),
    Math.min(state.progressM, lastOffsetM)
  );
}

/** Examples: "at 2 o'clock", or "to the northeast" when `headingDeg` is null. */
export function formatRelativeDirection(
  bearingDeg: number,
  { headingDeg, format: { t } }: DirectionContext
): string {
  const direction = formatDirection(bearingDeg, headingDeg, t);
  return t(`guidance.direction.${headingDeg === null ? 'compass' : 'clock'}`, {
    direction,
  });
}

/** Example: "Head north along Alder Street, at 2 o'clock". */
export function formatOrientation(
  state: GuidanceState,
  context: DirectionContext
): string {
  const { headingDeg, format } = context;
  const bearingDeg = getRouteBearingDeg(state);
  // A crossing at the start of the step is announced separately while it is still ahead.
  const { crossedStreetName, crossingSide, ...step } = getWalkedStep(state);
  const departureStep: Step = {
    ...step,
    index: 0,
    maneuver: 'straight',
    bearingDeg,
  };
  const instruction = formatStepInstruction(departureStep, format);
  return headingDeg === null
    ? instruction
    : format.t('guidance.speech.orientation', {
        instruction,
        direction: formatRelativeDirection(bearingDeg, context),
      });
}

/** Example: "The route continues at 6 o'clock." */
export function formatRouteDirection(
  state: GuidanceState,
  context: DirectionContext
): string {
  const direction = formatRelativeDirection(getRouteBearingDeg(state), context);
  return context.format.t('guidance.speech.routeContinues', { direction });
}

/** Returns the straight line from the last fix to the route, or null without a fix. */
export function getVectorToRoute({
  route,
  lastFix,
  nearestOffsetM,
}: GuidanceState) {
  if (!lastFix) return null;
  const geometry = getRouteGeometry(route);
  const point = geometry.toPlanePoint(lastFix);
  const routePoint = getPointAtOffset(geometry, nearestOffsetM);
  return {
    distanceM: getPlaneDistanceM(point, routePoint),
    bearingDeg: getPlaneBearingDeg(point, routePoint),
  };
}

/** Example: "The route is about 40 meters away, at 8 o'clock." */
export function formatVectorToRoute(
  state: GuidanceState,
  context: DirectionContext
): string {
  const { format } = context;
  const vector = getVectorToRoute(state);
  if (!vector) return format.t('guidance.speech.waitingForLocation');
  return format.t(
    `guidance.speech.${state.status === 'joining' ? 'routeStart' : 'routePosition'}`,
    {
      distance: formatPromptDistance(vector.distanceM, format),
      direction: formatRelativeDirection(vector.bearingDeg, context),
    }
  );
}
