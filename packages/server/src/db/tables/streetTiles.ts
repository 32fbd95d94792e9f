// A raster of a region's walkable ways. It tells which of several overlapping
// regions has streets at a point, without loading their street graphs.

import {
  unprojectPoint,
  type Coordinates,
  type PlaneProjection,
} from '@shoreline/shared';
import { sql, type Kysely } from 'kysely';

/** About 55 m of latitude. */
const CELL_SIZE_DEG = 0.0005;
const CELLS_PER_TILE_SIDE = 16;
const TILES_PER_ROW = 360 / CELL_SIZE_DEG / CELLS_PER_TILE_SIDE;
const SAMPLE_SPACING_M = 15;

export interface Cell {
  row: number;
  column: number;
}

export interface StreetTile {
  tile_id: number;
  /** One byte for each cell that a way passes through: the cell's index in the tile. */
  cell_indexes: Buffer;
}

/** The fields that every format version of `StreetData` has. */
interface StreetGeometry {
  projection: PlaneProjection;
  ways: { isWalkable: boolean }[];
  wayByEdge: Uint32Array;
  firstPointByEdge: Uint32Array;
  xByPoint: Float64Array;
  yByPoint: Float64Array;
}

export function getCell({ lat, lon }: Coordinates): Cell {
  return {
    row: Math.floor((lat + 90) / CELL_SIZE_DEG),
    column: Math.floor((lon + 180) / CELL_SIZE_DEG),
  };
}

function getTileId({ row, column }: Cell): number {
  return (
    Math.floor(row / CELLS_PER_TILE_SIDE) * TILES_PER_ROW +
    Math.floor(column / CELLS_PER_TILE_SIDE)
  );
}

function getCellIndex({ row, column }: Cell): number {
  return (
    (row % CELLS_PER_TILE_SIDE) * CELLS_PER_TILE_SIDE +
    (column % CELLS_PER_TILE_SIDE)
  );
}

/** Returns the ids of the tile of `cell` and of the 8 tiles around it. */
export function listNearbyTileIds(cell: Cell): number[] {
  return [-TILES_PER_ROW, 0, TILES_PER_ROW].flatMap(rowOffset =>
    [-1, 0, 1].map(columnOffset => getTileId(cell) + rowOffset + columnOffset)
  );
}

export function listTileCells(tile: StreetTile): Cell[] {
  const firstRow =
    Math.floor(tile.tile_id / TILES_PER_ROW) * CELLS_PER_TILE_SIDE;
  const firstColumn = (tile.tile_id % TILES_PER_ROW) * CELLS_PER_TILE_SIDE;
  return Array.from(tile.cell_indexes, index => ({
    row: firstRow + Math.floor(index / CELLS_PER_TILE_SIDE),
    column: firstColumn + (index % CELLS_PER_TILE_SIDE),
  }));
}

function* sampleEdge(streets: StreetGeometry, edge: number) {
  const { projection, firstPointByEdge, xByPoint, yByPoint } = streets;
  const lastPoint = firstPointByEdge[edge + 1] - 1;
  for (let point = firstPointByEdge[edge]; point < lastPoint; point++) {
    const deltaEastM = xByPoint[point + 1] - xByPoint[point];
    const deltaNorthM = yByPoint[point + 1] - yByPoint[point];
    const lengthM = Math.sqrt(deltaEastM ** 2 + deltaNorthM ** 2);
    const stepCount = Math.floor(lengthM / SAMPLE_SPACING_M) + 1;
    for (let step = 0; step <= stepCount; step++) {
      yield unprojectPoint(projection, {
        eastM: xByPoint[point] + (deltaEastM * step) / stepCount,
        northM: yByPoint[point] + (deltaNorthM * step) / stepCount,
      });
    }
  }
}

function rasterizeStreets(streets: StreetGeometry): Map<number, Set<number>> {
  const cellIndexesByTileId = new Map<number, Set<number>>();
  streets.wayByEdge.forEach((way, edge) => {
    if (!streets.ways[way].isWalkable) return;
    for (const point of sampleEdge(streets, edge)) {
      const cell = getCell(point);
      const tileId = getTileId(cell);
      const cellIndexes = cellIndexesByTileId.get(tileId) ?? new Set();
      cellIndexesByTileId.set(tileId, cellIndexes.add(getCellIndex(cell)));
    }
  });
  return cellIndexesByTileId;
}

export async function replaceStreetTiles<Tables>(
  db: Kysely<Tables>,
  regionId: number,
  streets: StreetGeometry
): Promise<void> {
  const raster = rasterizeStreets(streets);
  const cellIndexLists = [...raster.values()].map(cellIndexes =>
    Buffer.from([...cellIndexes])
  );
  await sql`DELETE FROM street_tiles WHERE region_id = ${regionId}`.execute(db);
  await sql`
    INSERT INTO street_tiles (region_id, tile_id, cell_indexes)
    SELECT ${regionId}, * FROM unnest(${[...raster.keys()]}::integer[], ${cellIndexLists}::bytea[])
  `.execute(db);
}
