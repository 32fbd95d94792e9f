// Words the final approach and the arrival with no more certainty than the estimate has.

import {
  capitalizeText,
  endsAtSite,
  formatArrivalPosition,
  formatArrivalSentence,
  formatList,
  type FormatContext,
} from '@shoreline/shared';
import { joinSentences } from '../../speech/speechText';
import {
  getVectorToEntrance,
  isArrivalCertain,
  isAtRouteEnd,
  listUnconfirmedHazards,
} from '../arrival';
import type { Approach, GuidanceState } from '../types';
import { formatCrossedWay } from './formatCues';
import {
  formatRelativeDirection,
  type DirectionContext,
} from './formatOrientation';
import { formatPromptDistance } from './formatStep';

function getEntranceValues(state: GuidanceState, context: DirectionContext) {
  const { distanceM, bearingDeg } = getVectorToEntrance(state);
  return {
    name: state.destinationName,
    distance: formatPromptDistance(distanceM, context.format),
    direction: formatRelativeDirection(bearingDeg, context),
  };
}

/** Example: "Entrance: about 30 meters, at 1 o'clock." */
export function formatEntrancePosition(
  state: GuidanceState,
  context: DirectionContext
): string {
  const { isEntranceMapped, obstacle } = state.route.arrival;
  const goalKey = isEntranceMapped ? 'entrance' : 'destination';
  const key = obstacle ? 'routeEnd' : goalKey;
  return context.format.t(
    `guidance.speech.approach.${key}`,
    getEntranceValues(state, context)
  );
}

/** Examples: "20 meters, at 1 o'clock.", and "20 meters." while approaching in the direction of `previous`. */
export function formatEntranceUpdate(
  state: GuidanceState,
  previous: Approach,
  context: DirectionContext
): string {
  const values = getEntranceValues(state, context);
  const isOnCourse =
    values.direction === previous.direction &&
    getVectorToEntrance(state).distanceM < previous.distanceM;
  return isOnCourse
    ? joinSentences([values.distance])
    : context.format.t('guidance.speech.approach.update', values);
}

/** Examples: "You have arrived", "You are near". */
export function formatArrivalHeading(
  state: GuidanceState | null,
  { t }: FormatContext
): string {
  return t(
    `guidance.arrival.${isArrivalCertain(state) ? 'heading' : 'nearHeading'}`
  );
}

/** Examples: "You have arrived at Riverside Chemist.", "You are near Riverside Chemist." */
export function formatArrivalStatus(
  state: GuidanceState | null,
  name: string,
  { t }: FormatContext
): string {
  return t(
    `guidance.speech.${isArrivalCertain(state) ? 'arrived' : 'arrivedNearby'}`,
    { name }
  );
}

/** Returns an empty string when every hazard is behind the walker. */
function formatHazardWarning(
  state: GuidanceState,
  format: FormatContext
): string {
  const { t } = format;
  const hazards = listUnconfirmedHazards(state);
  const names = hazards
    .filter(hazard => hazard.type === 'crossing')
    .map(crossing => formatCrossedWay(crossing, format));
  return joinSentences([
    names.length > 0 &&
      t('guidance.arrival.crossingAhead', {
        names: formatList([...new Set(names)], t),
      }),
    hazards.some(({ type }) => type === 'stairs') &&
      t('guidance.arrival.stairsAhead'),
  ]);
}

/** Returns the sentences that offer "I'm here". */
export function formatArrivalOffer(
  state: GuidanceState,
  format: FormatContext
): string[] {
  return [
    formatHazardWarning(state, format),
    format.t('guidance.speech.arrivalOffer', { name: state.destinationName }),
  ];
}

/** Returns what may remain of the route, or null when the arrival is certain. */
export function formatArrivalWarning(
  state: GuidanceState,
  format: FormatContext
): string | null {
  if (state.arrivalSource === 'router') {
    return format.t('guidance.arrival.otherWay');
  }
  const hazardWarning = formatHazardWarning(state, format);
  if (hazardWarning) return hazardWarning;
  if (state.arrivalSource === 'user' || isAtRouteEnd(state)) return null;
  const key = endsAtSite(state.route.arrival) ? 'notExact' : 'fartherOn';
  return format.t(`guidance.arrival.${key}`);
}

/** The side of the entrance applies only on the route, and its distance only at the end of the route. */
function formatDestinationPosition(
  state: GuidanceState,
  format: FormatContext
): string | null {
  const { arrival } = state.route;
  const isOnRoute = state.arrivalSource === 'estimate';
  if (endsAtSite(arrival) && state.isFinalLeg) {
    const side = isOnRoute ? arrival.side : null;
    return formatArrivalSentence({ ...arrival, side }, format);
  }
  if (!isOnRoute) return null;
  if (!isAtRouteEnd(state)) {
    return (
      arrival.side &&
      format.t(`instructions.arrival.expectedSide.${arrival.side}`)
    );
  }
  if (!state.isFinalLeg) return null;
  const position = formatArrivalPosition(arrival, format);
  if (format.verbosity === 'brief')
    return joinSentences([capitalizeText(position)]);
  return arrival.isEntranceMapped || arrival.site
    ? formatArrivalSentence(arrival, format)
    : format.t('guidance.speech.unmappedDoor', { position });
}

export function listArrivalSentences(
  state: GuidanceState,
  format: FormatContext
): (string | null)[] {
  return [
    formatArrivalStatus(state, state.destinationName, format),
    formatArrivalWarning(state, format),
    formatDestinationPosition(state, format),
  ];
}

export function formatArrival(
  state: GuidanceState,
  format: FormatContext
): string {
  return joinSentences(listArrivalSentences(state, format));
}
