// GPS cannot tell the side of a street, so the route's assumption is spoken and can be corrected.

import {
  normalizeBearingDeg,
  type FormatContext,
  type StreetSide,
} from '@shoreline/shared';
import { getWalkedStep } from './position/stepAdvance';
import type { GuidanceState } from './types';
import { getRouteBearingDeg } from './wording/formatOrientation';
import { getNoticeType } from './wording/notice';

const OTHER_SIDE_OFFER_DISTANCE_M = 50;

/** Returns the side that the route assumes at `progressM`, or null when it is not beside a named street. */
export function getAssumedSide(state: GuidanceState): StreetSide | null {
  const { name, nameRelation, roadSide } = getWalkedStep(state);
  if (name === null || nameRelation !== 'along' || roadSide === null) {
    return null;
  }
  const angleToRoadDeg = roadSide === 'right' ? 90 : -90;
  return {
    streetName: name,
    bearingToRoadDeg: normalizeBearingDeg(
      getRouteBearingDeg(state) + angleToRoadDeg
    ),
  };
}

/** The side is in doubt only where the route begins. After that, the route's own crossings determine it. */
export function isOtherSideOffered(state: GuidanceState): boolean {
  const isNearStart =
    getWalkedStep(state).index === 0 &&
    state.progressM <= OTHER_SIDE_OFFER_DISTANCE_M;
  return (
    isNearStart &&
    getNoticeType(state) === null &&
    getAssumedSide(state) !== null
  );
}

export function getOppositeSide(side: StreetSide): StreetSide {
  return {
    ...side,
    bearingToRoadDeg: normalizeBearingDeg(side.bearingToRoadDeg + 180),
  };
}

/** Returns null once the correction is no longer offered. */
export function formatAssumedSide(
  state: GuidanceState,
  { t }: FormatContext
): string | null {
  const { roadSide } = getWalkedStep(state);
  return roadSide && isOtherSideOffered(state)
    ? t(`guidance.speech.assumedSide.${roadSide}`)
    : null;
}
