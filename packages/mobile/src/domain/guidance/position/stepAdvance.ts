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

type StepPosition = Pick<RouteState, 'route' | 'progressM'>;

/** Returns the last step whose point is at or before `progressM`, with the name and side that apply there. */
export function getWalkedStep({ route, progressM }: StepPosition): Step {
  const walkedSteps = route.steps.filter(
    step => step.offsetM <= progressM && step.maneuver !== 'arrive'
  );
  const step = walkedSteps[walkedSteps.length - 1] ?? route.steps[0];
  return { ...step, ...getWayAtOffset(step, progressM), offsetM: step.offsetM };
}

/** Advances `stepIndex` over each step point that is within 8 m of `position` or behind `progressM`. */
export function advanceStepIndex(
  { route, progressM }: StepPosition,
  stepIndex: number,
  position: Coordinates
): number {
  const isReached = (step: Step) =>
    step.offsetM <= progressM ||
    (step.offsetM - progressM <= MAX_STEP_LOOKAHEAD_M &&
      getDistanceM(position, step) <= STEP_ADVANCE_DISTANCE_M);

  let index = stepIndex;
  while (index + 1 < route.steps.length && isReached(route.steps[index + 1])) {
    index += 1;
  }
  return index;
}
