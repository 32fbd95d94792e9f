// Step wording that names the end of the walk, which can be a transit stop instead of the journey's destination.

import {
  formatSpokenDistance,
  formatStepInstruction,
  formatStepPreview,
  type FormatContext,
  type Step,
} from '@shoreline/shared';
import type { GuidanceState } from '../types';

/** A finer spoken distance would claim more precision than GPS has. */
export const DISTANCE_INCREMENT_M = 5;

export type WalkFormat = FormatContext & Pick<GuidanceState, 'destinationName'>;

export function getWalkFormat(
  { destinationName }: GuidanceState,
  format: FormatContext
): WalkFormat {
  return { ...format, destinationName };
}

export function roundPromptDistanceM(distanceM: number): number {
  return (
    Math.max(1, Math.round(distanceM / DISTANCE_INCREMENT_M)) *
    DISTANCE_INCREMENT_M
  );
}

export function formatPromptDistance(
  distanceM: number,
  format: FormatContext
): string {
  return formatSpokenDistance(roundPromptDistanceM(distanceM), format);
}

export function formatStepTitle(step: Step, format: WalkFormat): string {
  return step.maneuver === 'arrive'
    ? format.t('guidance.speech.arriveAt', { name: format.destinationName })
    : formatStepInstruction(step, format);
}

export function formatStepAhead(
  step: Step,
  distanceM: number,
  format: WalkFormat
): string {
  if (step.maneuver !== 'arrive')
    return formatStepPreview(step, distanceM, format);
  return format.t('guidance.speech.arriveIn', {
    name: format.destinationName,
    distance: formatSpokenDistance(distanceM, format),
  });
}
