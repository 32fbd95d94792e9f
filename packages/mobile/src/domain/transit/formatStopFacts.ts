// What helps to find a stop and to wait there. A fact that is not mapped is omitted.

import {
  formatCompassDirection,
  getOppositeSide,
  type FormatContext,
  type StopFacts,
} from '@shoreline/shared';
import { joinSentences } from '../speech/speechText';
import { formatStopCode } from './formatNames';

const EQUIPMENT_FACT_NAMES = [
  'hasShelter',
  'hasPole',
  'hasBench',
  'hasTactilePaving',
] as const;

export function listStopEquipment(facts: StopFacts, { t }: FormatContext) {
  return EQUIPMENT_FACT_NAMES.flatMap(name => {
    const isPresent = facts[name];
    if (isPresent === undefined) return [];
    return {
      name,
      isPresent,
      text: t(`transit.facts.${name}.${isPresent ? 'yes' : 'no'}`),
    };
  });
}

/** Returns sentences on the side of the street and on where buses come from. */
export function listStopOrientation(
  { travelBearingDeg, curbSide }: StopFacts,
  { t }: FormatContext
): string[] {
  if (travelBearingDeg === undefined) return [];
  const formatRotation = (angleDeg: number) =>
    formatCompassDirection(travelBearingDeg + angleDeg, t);
  if (!curbSide)
    return [
      t('transit.facts.approachDirection', { direction: formatRotation(180) }),
    ];
  return [
    t('transit.facts.streetSide', {
      direction: formatRotation(curbSide === 'right' ? 90 : -90),
    }),
    t(`transit.facts.approachSide.${getOppositeSide(curbSide)}`),
  ];
}

/** Returns an empty string when nothing is mapped. */
export function formatSpokenStopFacts(
  facts: StopFacts,
  format: FormatContext
): string {
  return joinSentences([
    ...listStopEquipment(facts, format).map(({ text }) => text),
    ...listStopOrientation(facts, format),
    facts.code &&
      format.t('transit.facts.code', {
        code: formatStopCode(facts.code, format),
      }),
  ]);
}
