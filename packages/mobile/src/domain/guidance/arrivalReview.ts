// Follows the fixes after an arrival that they decided, and revokes it when they turn out to have been wrong.

import { getPlaneDistanceM } from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import { FINAL_APPROACH_DISTANCE_M, isNearRouteEnd } from './arrival';
import {
  estimatePosition,
  getDistanceToRouteM,
  ON_ROUTE_DISTANCE_M,
  startTrack,
} from './position/estimate';
import {
  createGpsHealth,
  isUsableFix,
  WEAK_ACCURACY_M,
} from './position/gpsHealth';
import { classifyFix } from './position/outliers';
import { joinRoute } from './routeEntry';
import { getRouteGeometry } from './routeGeometry';
import type { Update } from './types';
import { findUpcomingCrossing, getWalkTotals } from './upcoming';

/** Call it before the status changes, because the effect holds the totals that the arrival reported. */
export function revokeArrival({ state, effects, nowMs }: Update): void {
  effects.push({ type: 'revokeArrival', totals: getWalkTotals(state) });
  state.arrivalReview = null;
  state.deviationStartedAtMs = null;
  state.gps = createGpsHealth(nowMs);
}

/** True when `fix` is on the route, and likely before its final approach or its last far curb. */
function contradictsArrival(
  { state, nowMs }: Update,
  fix: LocationFix
): boolean {
  const { maxProgressM } = estimatePosition(
    state,
    startTrack(state, fix),
    nowMs
  );
  const position = { ...state, progressM: maxProgressM };
  return (
    getDistanceToRouteM(state, fix) <= ON_ROUTE_DISTANCE_M &&
    (!isNearRouteEnd(position) || findUpcomingCrossing(position) !== undefined)
  );
}

/** Only a jump that nobody could have walked is evidence. A walker may go anywhere after arriving, also back along the route. */
function reviewFix(update: Update, fix: LocationFix): void {
  const { state, effects, format } = update;
  const { arrivalReview: review, route, track } = state;
  if (!review || !track) return;
  const { timestampMs } = fix;
  const point = getRouteGeometry(route).toPlanePoint(fix);
  const fixClass = classifyFix(review, point, timestampMs);
  if (fixClass === 'outlier') {
    state.arrivalReview = { ...review, outlierPoint: point };
  } else if (fixClass === 'relocation' && contradictsArrival(update, fix)) {
    revokeArrival(update);
    state.arrivalSource = null;
    state.lastFix = fix;
    effects.push({ type: 'vibrate', pattern: 'warning' });
    const name = state.destinationName;
    joinRoute(
      update,
      fix,
      format.t('guidance.speech.arrivalRevoked', { name })
    );
  } else {
    const hasLeft =
      getPlaneDistanceM(track.point, point) > FINAL_APPROACH_DISTANCE_M;
    state.arrivalReview = hasLeft
      ? null
      : { ...review, point, timestampMs, outlierPoint: null };
  }
}

export function reviewArrival(update: Update, fix: LocationFix | null): void {
  const { state, nowMs } = update;
  // A weak fix suggests that the walker is indoors, where fixes often jump onto the street.
  const isWeak = fix !== null && fix.accuracyM > WEAK_ACCURACY_M;
  if (isWeak || nowMs >= (state.arrivalReview?.endAtMs ?? nowMs)) {
    state.arrivalReview = null;
  } else if (fix && isUsableFix(fix, nowMs)) {
    reviewFix(update, fix);
  }
}
