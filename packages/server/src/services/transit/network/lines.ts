import {
  normalizeSearchText,
  type TransitLine,
  type TransitMode,
} from '@shoreline/shared';
import type { RouteRecord } from '../../../db/tables/feedRecords';
import type { TransitRoute } from './types';

/** Basic route types, and the first type of each group of 100 extended types. */
const MODE_BY_ROUTE_TYPE: Partial<Record<number, TransitMode>> = {
  0: 'tram',
  1: 'subway',
  2: 'train',
  3: 'bus',
  4: 'ferry',
  5: 'tram',
  11: 'bus',
  12: 'train',
  100: 'train',
  200: 'bus',
  300: 'train',
  400: 'subway',
  500: 'subway',
  600: 'subway',
  700: 'bus',
  800: 'bus',
  900: 'tram',
  1000: 'ferry',
  1200: 'ferry',
};
const EXTENDED_GROUP_SIZE = 100;
const MAX_LINE_NAME_WORD_COUNT = 4;

const GENERIC_LINE_WORDS = new Set(
  'the line route number bus tram train subway ferry'.split(' ')
);

/** Passengers call every rail vehicle a train. */
const RAIL_MODES: TransitMode[] = ['train', 'subway', 'tram'];

function getMode(routeType: number): TransitMode {
  const groupType =
    routeType < EXTENDED_GROUP_SIZE
      ? routeType
      : routeType - (routeType % EXTENDED_GROUP_SIZE);
  return MODE_BY_ROUTE_TYPE[groupType] ?? 'other';
}

/** A long name usually lists places. It names the line when it has the word "line" and the short name. */
function findFullLineName({ shortName, longName }: RouteRecord) {
  const words = listWords(longName);
  const isLineName =
    words.length <= MAX_LINE_NAME_WORD_COUNT &&
    words.includes('line') &&
    words.includes(normalizeSearchText(shortName));
  return isLineName ? longName : undefined;
}

export function toTransitLine(route: RouteRecord): TransitLine {
  return {
    line: route.shortName || route.longName || route.id,
    fullLineName: findFullLineName(route),
    mode: getMode(route.routeType),
    color: route.color,
  };
}

function listWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

function listSpecificWords(lineName: string): string[] {
  return listWords(lineName).filter(word => !GENERIC_LINE_WORDS.has(word));
}

function filterRoutesByMode(routes: TransitRoute[], words: string[]) {
  return routes.filter(
    ({ line: { mode } }) =>
      words.includes(mode) ||
      (words.includes('train') && RAIL_MODES.includes(mode))
  );
}

/**
 * Returns the routes that `lineQuery` names: "bus 14" is line 14. Without an exact
 * match, the start of a long name counts: "green line" is "Green Line B".
 * A mode alone, such as "bus", names all of its routes.
 */
export function filterRoutesByLine(
  routes: TransitRoute[],
  lineQuery: string
): TransitRoute[] {
  const queryWords = listSpecificWords(lineQuery);
  if (queryWords.length === 0) {
    return filterRoutesByMode(routes, listWords(lineQuery));
  }
  const exactMatches = routes.filter(
    ({ line }) => listSpecificWords(line.line).join('') === queryWords.join('')
  );
  if (exactMatches.length > 0) return exactMatches;
  return routes.filter(route => {
    const nameWords = listSpecificWords(route.longName);
    return queryWords.every((word, index) => word === nameWords[index]);
  });
}
