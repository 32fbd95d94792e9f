import { formatArrivalSentence, type FormatContext } from '@shoreline/shared';
import { joinSentences } from '../speech/joinSentences';
import { STEP_ADVANCE_DISTANCE_M } from './position/stepAdvance';
import { emitText } from './prompts/speechEffects';
import type { GuidanceState, Update, WalkTotals } from './types';
import { getRemainingWalk } from './upcoming';
import { getRouteCrossings } from './waypoints';

/** The entrance is described from the end of the route, so a moving walker is guided this near to it. */
const ARRIVAL_DISTANCE_M = 3;
/** A walker who stops within this many standard deviations of GPS error from the end may be there. */
const ARRIVAL_SIGMA_COUNT = 3.5;
const MAX_ARRIVAL_DISTANCE_M = 35;
const STOP_DURATION_MS = { withinStepRadius: 5000, withinGpsError: 14_000 };
const MAX_STOP_SPEED_MPS = 0.6;
/** An accepted displacement can still be a GPS jump, so it must last this long before it ends the walk. */
const DISPLACEMENT_CONFIRMATION_MS = 5000;

export function getWalkTotals({
  route,
  progressM,
  previousTotals,
}: GuidanceState): WalkTotals {
  const crossings = getRouteCrossings(route).filter(
    ({ offsetM }) => offsetM < progressM
  );
  return {
    walkedDistanceM: previousTotals.walkedDistanceM + Math.round(progressM),
    crossingCount: previousTotals.crossingCount + crossings.length,
  };
}

function isWithinStepRadius(state: GuidanceState): boolean {
  return (
    state.stepIndex === state.route.steps.length - 1 ||
    getRemainingWalk(state).distanceM <= STEP_ADVANCE_DISTANCE_M
  );
}

/** Returns true when a stop at `progressM` may be a wait at a curb. */
function hasCrossingAhead(
  { route, progressM }: GuidanceState,
  remainingM: number
): boolean {
  return getRouteCrossings(route).some(
    ({ offsetM, lengthM }) =>
      progressM - offsetM <
      Math.min(lengthM, remainingM, STEP_ADVANCE_DISTANCE_M)
  );
}

function hasStoppedAtEnd(state: GuidanceState, remainingM: number): boolean {
  if (hasCrossingAhead(state, remainingM)) return false;
  const { track, direction } = state;
  const stopDurationMs = track.timestampMs - direction.advancedAtMs;
  if (isWithinStepRadius(state)) {
    return stopDurationMs >= STOP_DURATION_MS.withinStepRadius;
  }

  const errorRangeM = Math.min(
    MAX_ARRIVAL_DISTANCE_M,
    ARRIVAL_SIGMA_COUNT * track.error.sigmaM
  );
  const hasStopped =
    stopDurationMs >= STOP_DURATION_MS.withinGpsError &&
    track.speedMps <= MAX_STOP_SPEED_MPS;
  return hasStopped && remainingM <= errorRangeM;
}

export function hasArrived(state: GuidanceState): boolean {
  const { timestampMs, displacedAtMs = -Infinity } = state.track;
  if (Math.abs(timestampMs - displacedAtMs) < DISPLACEMENT_CONFIRMATION_MS)
    return false;

  const { distanceM } = getRemainingWalk(state);
  // Arrival cannot be undone, so dead reckoning alone does not establish it.
  const isMeasured =
    state.progressM - state.track.offsetM <= STEP_ADVANCE_DISTANCE_M;
  return (
    (distanceM <= ARRIVAL_DISTANCE_M && isMeasured) ||
    hasStoppedAtEnd(state, distanceM)
  );
}

/** The distance to the entrance is given only from the end of the route. */
function formatArrival(state: GuidanceState, format: FormatContext): string {
  const { t } = format;
  const {
    route: { arrival },
    destinationName: name,
    isFinalLeg,
  } = state;
  if (!isWithinStepRadius(state)) {
    return joinSentences([
      t('guidance.speech.arrivedNearby', { name }),
      arrival.side && t(`guidance.speech.expectedSide.${arrival.side}`),
    ]);
  }
  return joinSentences([
    t('guidance.speech.arrived', { name }),
    isFinalLeg ? formatArrivalSentence(arrival, format) : null,
  ]);
}

export function completeWalk(update: Update): void {
  const { state, effects, format } = update;
  const { distanceM } = getRemainingWalk(state);
  const text = formatArrival(state, format);
  state.status = 'arrived';
  state.progressM += distanceM;
  state.stepIndex = state.route.steps.length - 1;

  // Without a guidance key, the announcement is not cancelled by the start of the next leg.
  emitText(update, text, { priority: 'alert' });
  effects.push(
    { type: 'vibrate', pattern: 'arrival' },
    { type: 'reportArrival', totals: getWalkTotals(state) }
  );
}
