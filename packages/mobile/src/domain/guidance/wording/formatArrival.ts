// Words the arrival with no more certainty than the last measured position gives.

import {
  formatArrivalSentence,
  formatList,
  type CrossingFeature,
  type FormatContext,
} from '@shoreline/shared';
import { joinSentences } from '../../speech/joinSentences';
import { getRouteGeometry } from '../routeGeometry';
import type { GuidanceState, RouteState } from '../types';
import { getRouteCrossings } from '../waypoints';
import { lowercaseFirstLetter } from './formatWaypoints';

/** A fix that lags behind a walker at the end of the route can be this far from it. */
const MAX_DISTANCE_FROM_END_M = 11;
const CURB_SIGMA_COUNT = 3;

function isAtEnd({ route, track }: RouteState): boolean {
  return (
    getRouteGeometry(route).lengthM - track.offsetM <= MAX_DISTANCE_FROM_END_M
  );
}

/** Returns the last crossing when GPS error leaves it open whether the walker is past its near curb. */
function findUnconfirmedCrossing({
  route,
  track,
}: RouteState): CrossingFeature | undefined {
  const minOffsetM = track.offsetM - CURB_SIGMA_COUNT * track.error.sigmaM;
  return getRouteCrossings(route)
    .filter(({ offsetM }) => offsetM >= minOffsetM)
    .pop();
}

/** `state` is null for a journey that ends with a ride. */
export function isArrivalCertain(state: RouteState | null): boolean {
  return !state || (isAtEnd(state) && !findUnconfirmedCrossing(state));
}

/** Examples: "You have arrived", "You are near". */
export function formatArrivalHeading(
  state: RouteState | null,
  { t }: FormatContext
): string {
  return t(
    `guidance.arrival.${isArrivalCertain(state) ? 'heading' : 'nearHeading'}`
  );
}

/** Examples: "You have arrived at Riverside Chemist.", "You are near Riverside Chemist." */
export function formatArrivalStatus(
  state: RouteState | null,
  name: string,
  { t }: FormatContext
): string {
  return t(
    `guidance.speech.${isArrivalCertain(state) ? 'arrived' : 'arrivedNearby'}`,
    { name }
  );
}

/** Returns what may remain of the route, or null when the arrival is certain. */
export function formatArrivalWarning(
  state: RouteState,
  { t }: FormatContext
): string | null {
  const crossing = findUnconfirmedCrossing(state);
  if (!crossing) return isAtEnd(state) ? null : t('guidance.arrival.fartherOn');
  const name =
    crossing.streetNames.length > 0
      ? formatList(crossing.streetNames, t)
      : t(`guidance.arrival.crossedWay.${crossing.crossedWayType}`);
  return t('guidance.arrival.crossingAhead', { name });
}

/** The distance to the entrance is given only from the end of the route. */
function formatDestinationPosition(
  state: GuidanceState,
  format: FormatContext
): string | null {
  const { arrival } = state.route;
  if (!isAtEnd(state)) {
    return (
      arrival.side && format.t(`guidance.speech.expectedSide.${arrival.side}`)
    );
  }
  return state.isFinalLeg ? formatArrivalSentence(arrival, format) : null;
}

export function formatArrival(
  state: GuidanceState,
  format: FormatContext
): string {
  const position = formatDestinationPosition(state, format);
  return joinSentences([
    formatArrivalStatus(state, state.destinationName, format),
    formatArrivalWarning(state, format),
    position && findUnconfirmedCrossing(state)
      ? format.t('guidance.speech.otherwise', {
          sentence: lowercaseFirstLetter(position),
        })
      : position,
  ]);
}
