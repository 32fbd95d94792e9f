// Fills `instruction` and `note` for API clients that do not format the structured fields.

import {
  createTranslator,
  formatArrivalSentence,
  formatBranchSentence,
  formatFeatureSentence,
  formatRoadSide,
  formatStepInstruction,
  type Arrival,
  type FormatContext,
  type Step,
} from '@shoreline/shared';

const context: FormatContext = {
  t: createTranslator().t,
  units: 'metric',
  verbosity: 'detailed',
};

function formatInstruction(step: Step, arrival: Arrival): string {
  if (step.maneuver === 'arrive') {
    return formatArrivalSentence(arrival, context);
  }
  const instruction = `${formatStepInstruction(step, context)}.`;
  const detail =
    formatBranchSentence(step, context) ?? formatRoadSide(step, context);
  return detail ? `${instruction} ${detail}` : instruction;
}

export function writeRouteText(steps: Step[], arrival: Arrival): void {
  for (const step of steps) {
    step.instruction = formatInstruction(step, arrival);
    for (const feature of step.features) {
      feature.note = formatFeatureSentence(feature, null, context);
    }
  }
}
