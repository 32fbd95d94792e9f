import { getWayAtOffset, type Step } from '@shoreline/shared';
import type { RouteState } from '../types';

export const STEP_ADVANCE_DISTANCE_M = 8;

export type StepPosition = Pick<RouteState, 'route' | 'progressM'>;

/** Returns the last step whose point is at or before `progressM`, with the name and side that apply there. */
export function getWalkedStep({ route, progressM }: StepPosition): Step {
  const walkedSteps = route.steps.filter(
    step => step.offsetM <= progressM && step.maneuver !== 'arrive'
  );
  const step = walkedSteps[walkedSteps.length - 1] ?? route.steps[0];
  return { ...step, ...getWayAtOffset(step, progressM), offsetM: step.offsetM };
}

export function isStepReached(step: Step, progressM: number): boolean {
  return step.offsetM - progressM <= STEP_ADVANCE_DISTANCE_M;
}
