import type { StationStep } from '../schemas/stations';
import type { ServiceAlert } from '../schemas/transit';

const ESCALATOR_PATTERN = /\bescalator/i;
const ELEVATOR_PATTERN = /\b(elevator|lift)/i;

/** Only the text tells an escalator from an elevator. In another language, it is taken to be an elevator. */
export function listOutageStepTypes({
  effect,
  header,
}: ServiceAlert): StationStep['type'][] {
  if (effect !== 'accessibility_issue') return [];
  if (!ESCALATOR_PATTERN.test(header)) return ['elevator'];
  return ELEVATOR_PATTERN.test(header)
    ? ['escalator', 'elevator']
    : ['escalator'];
}
