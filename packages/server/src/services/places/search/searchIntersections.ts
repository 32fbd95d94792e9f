import { createIntersectionEntry } from '../intersections';
import { findStreets } from './findStreets';
import {
  createOutcome,
  NO_RESULTS,
  type SearchContext,
  type SearchOutcome,
} from './searchResults';

/** A phrase that matches more streets than this does not identify one. */
const MAX_STREET_COUNT = 12;

const INTERSECTION_PATTERN =
  /^(?:(?:corner|intersection|junction) of )?(.+?) (?:and|at) (.+)$/;

/** Finds "Main Street and Park Road". */
export function searchIntersections(
  { index, origin }: SearchContext,
  text: string
): SearchOutcome {
  const streetTexts = INTERSECTION_PATTERN.exec(text)?.slice(1);
  if (!streetTexts) return NO_RESULTS;
  const [first, second] = streetTexts.map(streetText =>
    findStreets(index, streetText)
  );
  if (Math.max(first.streets.length, second.streets.length) > MAX_STREET_COUNT)
    return NO_RESULTS;
  const intersections = first.streets.flatMap(firstStreet =>
    second.streets.flatMap(
      secondStreet => createIntersectionEntry(firstStreet, secondStreet) ?? []
    )
  );
  return createOutcome(
    Math.max(first.tier, second.tier),
    [intersections],
    origin
  );
}
