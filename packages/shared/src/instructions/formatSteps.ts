import type { TFunction } from 'i18next';
import { getTurnSide } from '../geo/planeGeometry';
import {
  formatCompassDirection,
  formatSpokenDistance,
} from '../i18n/formatQuantities';
import { formatPhrase, getPhrases } from '../i18n/phrases';
import type { FormatContext } from '../i18n/translator';
import type { Landmark, Step } from '../schemas/routes';
import { capitalizeText, formatSentence } from './sentences';

const MIN_SHARP_TURN_DEG = 130;
/** A higher count is not spoken, because one unmapped path would falsify it. */
const BRANCH_ORDINALS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
] as const;
/** A branch within this distance of a location fix can be ahead of the walker or behind. */
const BRANCH_UNCERTAINTY_M = 10;

const DEFAULT_LANDMARK_BY_WAY_TYPE: Record<Step['wayType'], Landmark> = {
  sidewalk: 'corner',
  road: 'corner',
  path: 'junction',
  crossing: 'crossing',
  stairs: 'stairs',
};

function isDeparture(step: Step): boolean {
  return step.index === 0 && step.maneuver === 'straight';
}

/** Example: "turn left". A U-turn names its side, or it would mean going back along the same path. */
export function formatTurnClause(step: Step, t: TFunction): string {
  const maneuver = step.crossingSide ?? step.maneuver;
  return maneuver === 'u_turn' && step.turnAngleDeg
    ? getPhrases(t).uTurn[getTurnSide(step.turnAngleDeg)]
    : getPhrases(t).maneuver[maneuver];
}

function formatActionClause(step: Step, t: TFunction): string {
  const { maneuver, turnAngleDeg = 0 } = step;
  const phrases = getPhrases(t);
  if (isDeparture(step)) {
    const direction = formatCompassDirection(step.bearingDeg, t);
    return formatPhrase(phrases.departure, { direction });
  }
  if (step.crossingSide) {
    const name = step.name ?? phrases.sideChange.unnamedRoad;
    return formatPhrase(phrases.sideChange[step.crossingSide], { name });
  }
  const isSharp = Math.abs(turnAngleDeg) >= MIN_SHARP_TURN_DEG;
  return isSharp && (maneuver === 'left' || maneuver === 'right')
    ? phrases.sharpManeuver[maneuver]
    : formatTurnClause(step, t);
}

function getStepTemplateName(step: Step) {
  if (step.nameRelation === 'along') {
    const staysOnWay =
      step.maneuver === 'straight' ||
      step.landmark === 'bend' ||
      step.crossedStreetName !== undefined;
    return staysOnWay ? 'along' : 'onto';
  }
  if (step.nameRelation === 'toward') {
    if (step.wayType === 'path') return 'pathToward';
    if (step.wayType === 'crossing') return 'crossingToward';
    if (step.wayType === 'stairs') return 'stairsToward';
  }
  return step.nameRelation;
}

function formatStepClause(step: Step, t: TFunction): string {
  const { name, maneuver, crossedStreetName } = step;
  const phrases = getPhrases(t);
  let action = formatActionClause(step, t);
  if (maneuver === 'arrive') return action;
  if (step.crossingSide) {
    const direction = maneuver === 'u_turn' ? 'back' : 'onward';
    return formatPhrase(phrases.sideChange[direction], { action });
  }
  if (crossedStreetName !== undefined) {
    action = formatPhrase(phrases.crossAndContinue, {
      action,
      name: crossedStreetName,
    });
  }
  return name === null
    ? formatPhrase(phrases.unnamedStep[step.wayType], { action })
    : formatPhrase(phrases.step[getStepTemplateName(step)], { action, name });
}

/** Example: "the second path on your left". */
function formatBranch(
  { turnAngleDeg = 0 }: Step,
  passedBranchCount: number,
  t: TFunction
): string | null {
  const ordinal = BRANCH_ORDINALS.at(passedBranchCount);
  if (!ordinal) return null;
  const phrases = getPhrases(t).branch;
  return formatPhrase(phrases[getTurnSide(turnAngleDeg)], {
    position: phrases.ordinal[ordinal],
  });
}

/** Counts from `distanceM` before the step. Returns null when no branch precedes the turn or the count is uncertain. */
function formatBranchClause(
  step: Step,
  distanceM: number,
  t: TFunction
): string | null {
  const distancesAheadM = (step.passedBranchOffsetsM ?? [])
    .map(offsetM => offsetM - (step.offsetM - distanceM))
    .filter(aheadM => aheadM > -BRANCH_UNCERTAINTY_M);
  const isCertain =
    distancesAheadM.length > 0 && distancesAheadM[0] >= BRANCH_UNCERTAINTY_M;
  const branch = isCertain && formatBranch(step, distancesAheadM.length, t);
  return branch ? t('instructions.branch.action', { branch }) : null;
}

/** Example: "It is the second path on your left." It counts from the previous step, so it is false further on. */
export function formatBranchSentence(
  step: Step,
  { t }: FormatContext
): string | null {
  const offsetsM = step.passedBranchOffsetsM;
  const branch = offsetsM && formatBranch(step, offsetsM.length, t);
  return branch
    ? formatPhrase(getPhrases(t).branch.sentence, { branch })
    : null;
}

/** Example: "Turn left onto 5th Avenue". */
export function formatStepInstruction(
  step: Step,
  { t }: FormatContext
): string {
  return capitalizeText(formatStepClause(step, t));
}

/** Example: "Turn left". */
export function formatManeuver(step: Step, { t }: FormatContext): string {
  return capitalizeText(formatActionClause(step, t));
}

/** Examples: "In 30 meters, turn left onto 5th Avenue.", "In 80 meters, take the second path on your left." */
export function formatStepPreview(
  step: Step,
  distanceM: number,
  context: FormatContext
): string {
  return context.t('instructions.preview', {
    distance: formatSpokenDistance(distanceM, context),
    clause:
      formatBranchClause(step, distanceM, context.t) ??
      formatStepClause(step, context.t),
  });
}

/**
 * Example: "At the corner of Mill Lane, turn left." A location fix can be 10 m
 * out, so the cue always names a landmark instead of a moment.
 */
export function formatTurnCue(step: Step, { t }: FormatContext): string {
  const isStraightOn = step.maneuver === 'straight' && !step.crossingSide;
  if (step.maneuver === 'arrive' || isStraightOn) {
    return formatSentence(formatStepClause(step, t), t);
  }
  const { cornerStreetName: name } = step;
  const landmarkType =
    step.landmark ?? DEFAULT_LANDMARK_BY_WAY_TYPE[step.wayType];
  const landmark =
    name === null
      ? getPhrases(t).landmark[landmarkType]
      : t('instructions.namedCorner', { name });
  const isNameRepeated =
    name !== null && name === step.name && getStepTemplateName(step) === 'onto';
  const clause = isNameRepeated
    ? formatActionClause(step, t)
    : formatStepClause(step, t);
  return capitalizeText(t('instructions.turnCue', { landmark, clause }));
}

/** Example: "The road will be on your right." Returns null when `roadSide` is null. */
export function formatRoadSide(
  { roadSide }: Pick<Step, 'roadSide'>,
  { t }: FormatContext
): string | null {
  return roadSide && getPhrases(t).roadSide[roadSide];
}
