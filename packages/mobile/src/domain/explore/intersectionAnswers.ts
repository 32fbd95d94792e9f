// Answers to questions about intersections, from the street map of the prefetched area.

import {
  formatDirection,
  formatSpokenDistance,
  getBearingDeg,
  type FormatContext,
  type StreetMap,
} from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import { joinSentences } from '../speech/speechText';
import { isWeakFix } from './exploreMachine';
import {
  formatApproach,
  formatApproachTitle,
  formatCrossStreets,
  formatCurrentIntersection,
  listArmDirections,
} from './formatIntersection';
import {
  findApproach,
  findCurrentIntersection,
  findNearestIntersection,
  getCurbDistanceM,
  isMidBlock,
} from './intersections';
import { AREA_RADIUS_M } from './nearbyPlaces';

export interface StreetQuery {
  streets: StreetMap;
  fix: LocationFix;
  headingDeg: number | null;
}

/** `corner` is an intersection that the user is at, unless it is that of `approach`. */
function findIntersections({ streets, fix, headingDeg }: StreetQuery) {
  const approach =
    headingDeg === null ? null : findApproach(streets, fix, headingDeg);
  const current = findCurrentIntersection(streets, fix, fix.accuracyM);
  return {
    approach,
    corner: current === approach?.intersection ? null : current,
  };
}

function formatNearestIntersection(
  { streets, fix, headingDeg }: StreetQuery,
  context: FormatContext
): string {
  const { t } = context;
  const intersection = findNearestIntersection(streets, fix, AREA_RADIUS_M);
  if (!intersection) return t('explore.streets.noneNearby');
  return joinSentences([
    t(`explore.streets.${headingDeg === null ? 'noHeading' : 'noneAhead'}`),
    t('explore.streets.nearest', {
      names: formatCrossStreets({ intersection, entryArm: null }, t),
      distance: formatSpokenDistance(
        getCurbDistanceM(intersection, fix),
        context
      ),
      direction: formatDirection(
        getBearingDeg(fix, intersection),
        headingDeg,
        t
      ),
    }),
  ]);
}

/** GPS cannot tell whether a user at a corner has crossed, so that corner comes first. */
export function formatNextIntersection(
  query: StreetQuery,
  context: FormatContext
): string {
  const { t } = context;
  const { approach, corner } = findIntersections(query);
  const approachText = approach && formatApproach(approach, context);
  return joinSentences([
    isWeakFix(query.fix) && t('explore.streets.estimate'),
    corner && formatCurrentIntersection(corner, t),
    corner && approachText
      ? t('explore.streets.beyondCorner', { approach: approachText })
      : approachText,
    !corner &&
      (!approach || isMidBlock(approach.intersection)) &&
      formatNearestIntersection(query, context),
  ]);
}

/** Describes each arm of the intersection that the user is at, or else of the one ahead. */
export function formatIntersectionLayout(
  query: StreetQuery,
  context: FormatContext
): string {
  const { t } = context;
  const { approach, corner } = findIntersections(query);
  const intersection = corner ?? approach?.intersection;
  if (!intersection || isMidBlock(intersection))
    return formatNextIntersection(query, context);
  return joinSentences([
    isWeakFix(query.fix) && t('explore.streets.estimate'),
    corner
      ? formatCurrentIntersection(corner, t)
      : approach && formatApproach(approach, context),
    t('explore.streets.arms', {
      arms: listArmDirections(intersection, query.headingDeg, t)
        .map(({ name, direction }) => `${name}, ${direction}`)
        .join('; '),
    }),
  ]);
}

/** The sentence of "Where am I" about the cross street ahead. Null when it is not known. */
export function formatCrossStreetAhead(
  query: StreetQuery,
  context: FormatContext
): string | null {
  const { t } = context;
  const { approach, corner } = findIntersections(query);
  if (!approach || isMidBlock(approach.intersection) || isWeakFix(query.fix))
    return null;
  const title = formatApproachTitle(approach, context);
  return corner
    ? t('explore.streets.crossStreetAfterCorner', {
        approach: title,
        names: formatCrossStreets({ ...approach, intersection: corner }, t),
      })
    : t('explore.streets.crossStreetAhead', { approach: title });
}
