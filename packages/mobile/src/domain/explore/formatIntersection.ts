import {
  formatDirection,
  formatList,
  formatSpokenDistance,
  getTurnAngleDeg,
  getTurnSide,
  normalizeBearingDeg,
  type FormatContext,
  type Intersection,
  type IntersectionArm,
} from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { joinSentences } from '../speech/speechText';
import { isMidBlock, type Approach } from './intersections';

const MAX_STRAIGHT_ANGLE_DEG = 35;
const MIN_T_ANGLE_DEG = 60;
/** A shorter distance is within the GPS error. */
const MIN_STATED_DISTANCE_M = 10;

type Layout = Pick<Approach, 'intersection' | 'entryArm'>;

/** Returns the arms other than `entryArm` with the turn onto each, straightest first. */
function listExits(arms: IntersectionArm[], entryArm: IntersectionArm) {
  return arms
    .filter(arm => arm !== entryArm)
    .map(({ name, bearingDeg }) => ({
      name,
      turnDeg: getTurnAngleDeg(entryArm.bearingDeg + 180, bearingDeg),
    }))
    .sort(
      (first, second) => Math.abs(first.turnDeg) - Math.abs(second.turnDeg)
    );
}

function getThreeWayShape(arms: IntersectionArm[], entryArm: IntersectionArm) {
  const [straighter, sharper] = listExits(arms, entryArm);
  const isOnBothSides = straighter.turnDeg * sharper.turnDeg < 0;
  if (Math.abs(sharper.turnDeg) <= MAX_STRAIGHT_ANGLE_DEG) return 'fork';
  if (Math.abs(straighter.turnDeg) <= MAX_STRAIGHT_ANGLE_DEG) {
    // A side is stated for every named cross street, so none of them may lie straight ahead.
    return straighter.name === entryArm.name
      ? (`${getTurnSide(sharper.turnDeg)}Branch` as const)
      : 'threeWay';
  }
  if (!isOnBothSides) return 'threeWay';
  return Math.abs(sharper.turnDeg) >= MIN_T_ANGLE_DEG ? 'tJunction' : 'fork';
}

function getShape({ intersection: { arms, isRoundabout }, entryArm }: Layout) {
  if (isRoundabout) return 'roundabout';
  if (arms.length > 4) return 'multiWay';
  if (arms.length < 3) return 'junction';
  if (arms.length === 3)
    return entryArm ? getThreeWayShape(arms, entryArm) : 'threeWay';
  if (!entryArm) return 'fourWay';
  const [, second, third] = listExits(arms, entryArm);
  return second.turnDeg * third.turnDeg < 0 ? 'fourWay' : 'junction';
}

/** Names every street but the one that the walker is on. */
export function formatCrossStreets(
  { intersection, entryArm }: Layout,
  t: TFunction
): string {
  const names = intersection.arms.flatMap(({ name }) =>
    name === null || name === entryArm?.name ? [] : [name]
  );
  // A block has no name also when it has several.
  const fallback = isMidBlock(intersection) ? 'road' : 'unnamed';
  return formatList([...new Set(names)], t) || t(`explore.streets.${fallback}`);
}

function formatLights({ hasTrafficLights }: Intersection, t: TFunction) {
  return t(`explore.streets.${hasTrafficLights ? 'lights' : 'noLights'}`);
}

/** Example: ["Four-way", "traffic lights"]. It is empty for a street between intersections. */
export function listLayoutDetails(layout: Layout, t: TFunction): string[] {
  const armCount = layout.intersection.arms.length;
  if (isMidBlock(layout.intersection)) return [];
  return [
    t(`explore.streets.shapes.${getShape(layout)}`, { armCount }),
    formatLights(layout.intersection, t),
  ];
}

/** States no distance that the error of the fix could halve. */
function formatPointAhead(
  names: string,
  { distanceM, accuracyM = 0, mayHaveTurned }: Approach,
  context: FormatContext,
  formatDistance = formatSpokenDistance
): string {
  const text =
    distanceM < Math.max(MIN_STATED_DISTANCE_M, 2 * accuracyM)
      ? context.t('explore.streets.justAhead', { names })
      : context.t('explore.streets.inDistance', {
          names,
          distance: formatDistance(distanceM, context),
        });
  return mayHaveTurned
    ? context.t('explore.streets.unlessTurned', { text })
    : text;
}

/** Example: "5th Avenue in 40 meters". */
export function formatApproachTitle(
  approach: Approach,
  context: FormatContext,
  formatDistance = formatSpokenDistance
): string {
  const names = formatCrossStreets(approach, context.t);
  return formatPointAhead(names, approach, context, formatDistance);
}

/** Example: "5th Avenue in 30 meters. Four-way with Alder Street, traffic lights." */
export function formatApproach(
  approach: Approach,
  context: FormatContext
): string {
  const { t, verbosity } = context;
  const { intersection, entryArm } = approach;
  const [shape, lights] = listLayoutDetails(approach, t);
  const details = [
    shape && entryArm?.name
      ? t(`explore.streets.shapesOnStreet.${getShape(approach)}`, {
          armCount: intersection.arms.length,
          name: entryArm.name,
        })
      : shape,
    (intersection.hasTrafficLights || verbosity !== 'brief') && lights,
  ];
  return joinSentences([
    formatApproachTitle(approach, context),
    details.filter(Boolean).join(', '),
  ]);
}

/** Example: "Alder Street crossing in 20 meters, traffic lights." */
export function formatCrossing(
  approach: Approach,
  context: FormatContext
): string {
  const { t } = context;
  const { intersection } = approach;
  const [{ name }] = intersection.arms;
  const title = name
    ? t('explore.streets.namedCrossing', { name })
    : t('explore.streets.crossing');
  return `${formatPointAhead(title, approach, context)}, ${formatLights(intersection, t)}.`;
}

/** Example: "Near Alder Street and 5th Avenue. Four-way, traffic lights." */
export function formatCurrentIntersection(
  intersection: Intersection,
  t: TFunction
): string {
  const layout = { intersection, entryArm: null };
  return joinSentences([
    t('explore.streets.current', { names: formatCrossStreets(layout, t) }),
    listLayoutDetails(layout, t).join(', '),
  ]);
}

/** Returns each arm's name and its direction from the center, clockwise from straight ahead. */
export function listArmDirections(
  { arms }: Intersection,
  headingDeg: number | null,
  t: TFunction
): { name: string; direction: string }[] {
  const getOrder = ({ bearingDeg }: IntersectionArm) =>
    Math.round(normalizeBearingDeg(bearingDeg - (headingDeg ?? 0)) / 30) % 12;
  return [...arms]
    .sort((first, second) => getOrder(first) - getOrder(second))
    .map(({ name, bearingDeg }) => ({
      name: name ?? t('explore.streets.unnamed'),
      direction: formatDirection(bearingDeg, headingDeg, t),
    }));
}
