import type { Coordinates } from '@shoreline/shared';
import { sum } from 'd3-array';
import type { Database } from '../../db/database';
import {
  getCell,
  listNearbyTileIds,
  listTileCells,
  type Cell,
} from '../../db/tables/streetTiles';
import type { Region } from './types';

/** In cells. The tiles around a point contain every cell within this distance. */
const SEARCH_RADIUS = 16;
/** Extracts of one area from different dates differ by less than the remainder. */
const MIN_EQUIVALENT_CELL_FRACTION = 0.9;

function measureCoverage(streetCells: Cell[], pointCells: Cell[]) {
  const distanceLists = pointCells.map(({ row, column }) =>
    streetCells
      .map(cell =>
        Math.sqrt((cell.row - row) ** 2 + (cell.column - column) ** 2)
      )
      .filter(distance => distance < SEARCH_RADIUS)
  );
  return {
    distanceToStreets: sum(distanceLists, distances =>
      Math.min(SEARCH_RADIUS, ...distances)
    ),
    nearbyCellCount: sum(distanceLists, distances => distances.length),
  };
}

/**
 * Returns the one of `regions` whose streets are nearest to `points`. A street that
 * crosses a border is in both extracts, so the number of streets around the points
 * breaks a tie, and then the order of `regions`.
 */
export async function selectByStreets(
  db: Database,
  regions: Region[],
  points: Coordinates[]
): Promise<Region | undefined> {
  const pointCells = points.map(getCell);
  const tiles = await db
    .selectFrom('street_tiles')
    .selectAll()
    .where('tile_id', 'in', pointCells.flatMap(listNearbyTileIds))
    .execute();
  const coverages = regions.map(region => {
    const streetCells = tiles
      .filter(tile => tile.region_id === region.id)
      .flatMap(listTileCells);
    return { region, ...measureCoverage(streetCells, pointCells) };
  });
  const minDistance = Math.min(
    ...coverages.map(({ distanceToStreets }) => distanceToStreets)
  );
  const nearest = coverages.filter(
    ({ distanceToStreets }) => distanceToStreets === minDistance
  );
  const minCellCount =
    Math.max(...nearest.map(({ nearbyCellCount }) => nearbyCellCount)) *
    MIN_EQUIVALENT_CELL_FRACTION;
  return nearest.find(({ nearbyCellCount }) => nearbyCellCount >= minCellCount)
    ?.region;
}
