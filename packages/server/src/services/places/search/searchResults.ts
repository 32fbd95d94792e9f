import {
  getDistanceM,
  type Coordinates,
  type PlaceResult,
  type PlaceSearchResponse,
} from '@shoreline/shared';
import type { Database } from '../../../db/database';
import { getScheduleSummary, type LocalTime } from '../openingSchedule';
import { getPosition, toPlaceResult } from '../placeEntries';
import type { PlaceEntry, PlaceIndex } from '../types';
import { MatchTier } from './matchDocument';

export const MAX_RESULT_COUNT = 10;
const DUPLICATE_RADIUS_M = 100;

export interface SearchContext {
  db: Database;
  index: PlaceIndex;
  origin: Coordinates;
  /** In the time zone of `origin`. */
  now: LocalTime;
  omitsClosed: boolean;
}

/** The results of one interpretation of a query. */
export interface SearchOutcome extends PlaceSearchResponse {
  tier: number;
}

export const NO_RESULTS: SearchOutcome = {
  tier: MatchTier.none,
  places: [],
  unmatchedHouseNumber: null,
};

export function getBestTier(matches: { tier: number }[]): number {
  return matches.reduce<number>(
    (bestTier, { tier }) => Math.min(bestTier, tier),
    MatchTier.none
  );
}

/** Among outcomes of equal tier, returns the first. */
export function selectBestOutcome(outcomes: SearchOutcome[]): SearchOutcome {
  const bestTier = getBestTier(outcomes);
  return outcomes.find(({ tier }) => tier === bestTier) ?? NO_RESULTS;
}

/** When some of `entries` are in one of `localities`, removes those known to be elsewhere. */
export function preferLocalities(
  entries: PlaceEntry[],
  localities: string[]
): PlaceEntry[] {
  const isInLocality = ({ locality }: PlaceEntry) =>
    localities.includes(locality);
  if (!entries.some(isInLocality)) return entries;
  return entries.filter(entry => !entry.locality || isInLocality(entry));
}

function compareByDistance(
  first: { distanceM: number },
  second: { distanceM: number }
): number {
  return first.distanceM - second.distanceM;
}

/** Such results are indistinguishable in the list. */
function isDuplicate(first: PlaceResult, second: PlaceResult): boolean {
  return (
    first.name === second.name &&
    first.category === second.category &&
    first.address === second.address &&
    getDistanceM(first, second) <= DUPLICATE_RADIUS_M
  );
}

/** Takes the nearest entries of each of `entryGroups` in turn, up to MAX_RESULT_COUNT, and orders them by distance. */
export function createOutcome(
  tier: number,
  entryGroups: PlaceEntry[][],
  { now, omitsClosed, origin }: SearchContext
): SearchOutcome {
  const candidates = entryGroups.flatMap(entries =>
    entries
      .map(entry => ({
        entry,
        distanceM: Math.round(getDistanceM(origin, getPosition(entry, origin))),
      }))
      .sort(compareByDistance)
  );
  const places: PlaceResult[] = [];
  let hasClosedMatches = false;
  for (const { entry } of candidates) {
    if (places.length === MAX_RESULT_COUNT) break;
    const place = toPlaceResult(entry, origin);
    if (places.some(other => isDuplicate(other, place))) continue;
    const schedule = getScheduleSummary(entry, now);
    if (omitsClosed && schedule?.periods[0].state === 'closed')
      hasClosedMatches = true;
    else places.push({ schedule, ...place });
  }
  // Closed matches keep their tier, so that a worse match does not replace them.
  if (candidates.length === 0) return NO_RESULTS;
  return {
    tier,
    places: places.sort(compareByDistance),
    unmatchedHouseNumber: null,
    ...(hasClosedMatches && { hasClosedMatches }),
  };
}
