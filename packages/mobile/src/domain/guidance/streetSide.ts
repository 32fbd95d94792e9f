// GPS cannot tell the side of a street, so the route's assumption is spoken and can be corrected.

import {
  normalizeBearingDeg,
  type FormatContext,
  type StreetSide,
} from '@shoreline/shared';
import { getRouteBearingDeg } from './formatOrientation';
import { getWalkedStep } from './stepAdvance';
import type { GuidanceState } from './types';

/** Returns the side that the route assumes at `progressM`, or null when it is not beside a named street. */
export function getAssumedSide(state: GuidanceState): StreetSide | null {
  const { name, nameRelation, roadSide } = getWalkedStep(state);
  if (name === null || nameRelation !== 'along' || roadSide === null)
    return null;
  const angleToRoadDeg = roadSide === 'right' ? 90 : -90;
  return {
    streetName: name,
    bearingToRoadDeg: normalizeBearingDeg(
      getRouteBearingDeg(state) + angleToRoadDeg
    ),
  };
}

export function getOppositeSide(side: StreetSide): StreetSide {
  return {
    ...side,
    bearingToRoadDeg: normalizeBearingDeg(side.bearingToRoadDeg + 180),
  };
}

export function formatAssumedSide(
  state: GuidanceState,
  { t, verbosity }: FormatContext
): string | null {
  const { roadSide } = getWalkedStep(state);
  if (!roadSide || !getAssumedSide(state)) return null;
  const assumption = t(`guidance.speech.assumedSide.${roadSide}`);
  const offersCorrection = state.lastReroute === null && verbosity !== 'brief';
  return offersCorrection
    ? `${assumption} ${t('guidance.speech.otherSideOffer')}`
    : assumption;
}
