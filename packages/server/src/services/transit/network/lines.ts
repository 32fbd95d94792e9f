import {
  normalizeSearchText,
  type TransitLine,
  type TransitMode,
} from '@shoreline/shared';
import type { RouteRecord } from '../feedRecords';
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

const GENERIC_LINE_WORDS = new Set(
  'the line route number bus tram train subway ferry'.split(' ')
);

function getMode(routeType: number): TransitMode {
  const groupType =
    routeType < EXTENDED_GROUP_SIZE
      ? routeType
      : routeType - (routeType % EXTENDED_GROUP_SIZE);
  return MODE_BY_ROUTE_TYPE[groupType] ?? 'other';
}

export function toTransitLine(route: RouteRecord): TransitLine {
  return {
    line: route.shortName || route.longName || route.id,
    mode: getMode(route.routeType),
    color: route.color,
  };
}

function listSpecificWords(lineName: string): string[] {
  return normalizeSearchText(lineName)
    .split(' ')
    .filter(word => word && !GENERIC_LINE_WORDS.has(word));
}

/**
 * Returns the routes that `lineQuery` names: "bus 14" is line 14. Without an exact
 * match, the start of a long name counts: "green line" is "Green Line B".
 */
export function filterRoutesByLine(
  routes: TransitRoute[],
  lineQuery: string
): TransitRoute[] {
  const queryWords = listSpecificWords(lineQuery);
  const exactMatches = routes.filter(
    ({ line }) => listSpecificWords(line.line).join('') === queryWords.join('')
  );
  if (exactMatches.length > 0) return exactMatches;
  return routes.filter(route => {
    const nameWords = listSpecificWords(route.longName);
    return queryWords.every((word, index) => word === nameWords[index]);
  });
}
