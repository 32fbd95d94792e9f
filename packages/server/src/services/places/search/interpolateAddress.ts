// Estimates the position of a house number that is not mapped.

import {
  decodePolyline,
  getDistanceM,
  type Coordinates,
} from '@shoreline/shared';
import CheapRuler from 'cheap-ruler';
import { cross, sort } from 'd3-array';
import type { Database } from '../../../db/database';
import type { AddressRangeRow, AddressRow } from '../../../db/tables/places';
import { createApproximateEntry } from '../approximateAddress';
import { listAddressRanges, listNeighborAddresses } from '../placeQueries';
import type { PlaceEntry } from '../types';

/** Over a longer gap a street can curve, and numbers are not evenly spaced. */
const MAX_NEIGHBOR_GAP_M = 300;
/** Beyond the last mapped number, only the next two houses on its side are estimated. */
const MAX_EXTRAPOLATED_DIFFERENCE = 4;
/** Estimates farther apart than this are on different streets of one name. */
const SAME_STREET_RADIUS_M = 1000;

type NumberLine = Omit<AddressRangeRow, 'number_step' | 'polyline'> & {
  /** From `min_number` to `max_number`. */
  points: Coordinates[];
};

function joinNeighbors(lower: AddressRow, upper: AddressRow): NumberLine {
  return {
    street: lower.street,
    is_number_first: lower.name.endsWith(lower.street),
    min_number: lower.max_number,
    max_number: upper.min_number,
    locality: lower.locality,
    points: [lower, upper],
  };
}

/** Returns the lines between mapped houses on the side of `number`, the narrowest range first. */
function listNeighborLines(
  neighbors: AddressRow[],
  number: number
): NumberLine[] {
  const enclosingLines = cross(
    neighbors.filter(row => row.max_number < number),
    neighbors.filter(row => row.min_number > number)
  )
    .filter(
      ([lower, upper]) => getDistanceM(lower, upper) <= MAX_NEIGHBOR_GAP_M
    )
    .map(([lower, upper]) => joinNeighbors(lower, upper));
  const getDifference = (row: AddressRow) =>
    Math.max(row.min_number - number, number - row.max_number);
  return [
    ...sort(enclosingLines, line => line.max_number - line.min_number),
    ...sort(neighbors, getDifference)
      .filter(row => getDifference(row) <= MAX_EXTRAPOLATED_DIFFERENCE)
      .map(row => joinNeighbors(row, row)),
  ];
}

function createEstimate(line: NumberLine, number: number): PlaceEntry {
  const ruler = new CheapRuler(line.points[0].lat, 'meters');
  const path = line.points.map(({ lat, lon }): [number, number] => [lon, lat]);
  const fraction =
    (number - line.min_number) / (line.max_number - line.min_number || 1);
  const [lon, lat] = ruler.along(path, fraction * ruler.lineDistance(path));
  return createApproximateEntry(
    {
      lat,
      lon,
      number,
      street: line.street,
      isNumberFirst: line.is_number_first,
    },
    line.locality
  );
}

/** Returns at most one estimate for each street. A mapped range takes precedence over the neighbors. */
export async function interpolateAddress(
  db: Database,
  regionId: number,
  spellings: string[],
  number: number
): Promise<PlaceEntry[]> {
  const [ranges, neighbors] = await Promise.all([
    listAddressRanges(db, regionId, spellings, number),
    listNeighborAddresses(db, regionId, spellings, number),
  ]);
  const lines = [
    ...ranges.map(row => ({ ...row, points: decodePolyline(row.polyline) })),
    ...listNeighborLines(neighbors, number),
  ];
  const estimates: PlaceEntry[] = [];
  for (const estimate of lines.map(line => createEstimate(line, number))) {
    const isDuplicate = estimates.some(
      other => getDistanceM(other, estimate) <= SAME_STREET_RADIUS_M
    );
    if (!isDuplicate) estimates.push(estimate);
  }
  return estimates;
}
