// Words the arrival with no more certainty than the last measured position gives.

import {
  formatArrivalSentence,
  formatList,
  type CrossingFeature,
  type FormatContext,
} from '@shoreline/shared';
import { joinSentences } from '../../speech/speechText';
import {
  isArrivalCertain,
  isAtRouteEnd,
  listUnconfirmedHazards,
} from '../arrivalCertainty';
import type { GuidanceState, RouteState } from '../types';
import { lowercaseFirstLetter } from './formatWaypoints';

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

function formatCrossingWarning(
  crossings: CrossingFeature[],
  { t }: FormatContext
): string | null {
  if (crossings.length === 0) return null;
  const names = crossings.flatMap(({ streetNames, crossedWayType }) =>
    streetNames.length > 0
      ? streetNames
      : t(`guidance.arrival.crossedWay.${crossedWayType}`)
  );
  return t('guidance.arrival.crossingAhead', {
    names: formatList([...new Set(names)], t),
  });
}

/** Returns what may remain of the route, or null when the arrival is certain. */
export function formatArrivalWarning(
  state: GuidanceState,
  format: FormatContext
): string | null {
  if (isArrivalCertain(state)) return null;
  const hazards = listUnconfirmedHazards(state);
  if (hazards.length === 0) {
    return format.t(
      `guidance.arrival.${state.gps.quality === 'lost' ? 'gpsLost' : 'fartherOn'}`
    );
  }
  const crossings = hazards.filter(hazard => hazard.type === 'crossing');
  const hasStairs = hazards.some(({ type }) => type === 'stairs');
  return joinSentences([
    formatCrossingWarning(crossings, format),
    hasStairs ? format.t('guidance.arrival.stairsAhead') : null,
  ]);
}

/** The distance to the entrance is given only from the end of the route. */
function formatDestinationPosition(
  state: GuidanceState,
  format: FormatContext
): string | null {
  const { arrival } = state.route;
  if (!isAtRouteEnd(state)) {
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
    position && listUnconfirmedHazards(state).length > 0
      ? format.t('guidance.speech.otherwise', {
          sentence: lowercaseFirstLetter(position),
        })
      : position,
  ]);
}
