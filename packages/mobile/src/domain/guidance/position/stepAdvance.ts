import {
  getDistanceM,
  getWayAtOffset,
  type Coordinates,
  type Step,
} from '@shoreline/shared';
import type { RouteState } from '../types';

export const STEP_ADVANCE_DISTANCE_M = 8;

/** A step point farther ahead along the route is near only because the route doubles back. */
const MAX_STEP_LOOKAHEAD_M = 16;

export type StepPosition = Pick<RouteState, 'route' | 'progressM'>;

/** Returns the last step whose point is at or before `progressM`, with the name and side that apply there. */
export function getWalkedStep({ route, progressM }: StepPosition): Step {
  const walkedSteps = route.steps.filter(
    step => step.offsetM <= progressM && step.maneuver !== 'arrive'
  );
  const step = walkedSteps[walkedSteps.length - 1] ?? route.steps[0];
  return { ...step, ...getWayAtOffset(step, progressM), offsetM: step.offsetM };
}

/** Returns the last step whose point is behind `progressM` or has been within 8 m of a fix. */
export function advanceStepIndex(
  state: StepPosition & Pick<RouteState, 'stepIndex'>,
  fix: Coordinates
): number {
  const { route, progressM, stepIndex } = state;
  const isReached = (step: Step) =>
    step.offsetM - progressM <= MAX_STEP_LOOKAHEAD_M &&
    (step.index <= stepIndex ||
      getDistanceM(fix, step) <= STEP_ADVANCE_DISTANCE_M);

  let { index } = getWalkedStep(state);
  while (index + 1 < route.steps.length && isReached(route.steps[index + 1])) {
    index += 1;
  }
  return index;
}
