// Serves the imported streets to the browser preview, which has no map tiles.

import type { Database } from '@shoreline/server/src/db/database';
import type { Services } from '@shoreline/server/src/services/createServices';
import { getBoundsAround } from '@shoreline/server/src/services/regions/boundingBox';
import { createBoundsSearch } from '@shoreline/server/src/services/regions/spatialIndex';
import type {
  BoundingBox,
  Region,
} from '@shoreline/server/src/services/regions/types';
import {
  getEdgeWay,
  getStartArm,
  listArmPoints,
} from '@shoreline/server/src/services/routing/graph/edges';
import { findSegmentsInBox } from '@shoreline/server/src/services/routing/graph/spatialQueries';
import type { WayAttributes } from '@shoreline/server/src/services/routing/graph/streetData';
import type { StreetGraph } from '@shoreline/server/src/services/routing/graph/streetGraph';
import { isMajorRoad } from '@shoreline/server/src/services/routing/graph/wayKinds';
import {
  createQueryNumberSchema,
  projectCoordinates,
  unprojectPoint,
  type Coordinates,
} from '@shoreline/shared';
import express from 'express';
import { z } from 'zod';
import { loadMapAreas, type MapAreas } from './mapAreas';

const degreesSchema = createQueryNumberSchema(z.number());
const boundsSchema = z.object({
  minLat: degreesSchema,
  minLon: degreesSchema,
  maxLat: degreesSchema,
  maxLon: degreesSchema,
});

interface MapLine {
  type: 'major' | 'minor' | 'path';
  name: string | null;
  points: Coordinates[];
}

export interface MapResponse extends MapAreas {
  lines: MapLine[];
  parks: Coordinates[][];
}

function areOverlapping(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first.minLat <= second.maxLat &&
    second.minLat <= first.maxLat &&
    first.minLon <= second.maxLon &&
    second.minLon <= first.maxLon
  );
}

function getLineType(way: WayAttributes): MapLine['type'] | null {
  if (way.level === 'tunnel' || way.level === 'indoor') return null;
  if (isMajorRoad(way)) return 'major';
  if (way.road || way.kind === 'pedestrian_street') return 'minor';
  return way.isWalkable ? 'path' : null;
}

function listLines(graph: StreetGraph, bounds: BoundingBox): MapLine[] {
  const { projection } = graph;
  const segments = findSegmentsInBox(
    graph,
    projectCoordinates(projection, { lat: bounds.minLat, lon: bounds.minLon }),
    projectCoordinates(projection, { lat: bounds.maxLat, lon: bounds.maxLon })
  );
  const edges = new Set(segments.map(segment => graph.edgeByPoint[segment]));
  return [...edges].flatMap(edge => {
    const way = getEdgeWay(graph, edge);
    const type = getLineType(way);
    if (!type) return [];
    const points = listArmPoints(graph, getStartArm(edge));
    return {
      type,
      name: way.name,
      points: points.map(point => unprojectPoint(projection, point)),
    };
  });
}

function listParks(graph: StreetGraph, bounds: BoundingBox): Coordinates[][] {
  return graph.areas
    .filter(
      ({ isPark, ring }) =>
        isPark && areOverlapping(getBoundsAround(ring, 0), bounds)
    )
    .map(({ ring }) => ring);
}

async function loadAreaSearches(db: Database, region: Region) {
  const { buildings, water } = await loadMapAreas(db, region);
  const getRingBounds = (ring: Coordinates[]) => getBoundsAround(ring, 0);
  return {
    findBuildings: createBoundsSearch(buildings, getRingBounds),
    findWater: createBoundsSearch(water, getRingBounds),
  };
}

export function createMapRouter(
  db: Database,
  { regions, routing }: Pick<Services, 'regions' | 'routing'>
): express.Router {
  const searchesByVersion = new Map<
    string,
    ReturnType<typeof loadAreaSearches>
  >();
  function getAreaSearches(region: Region) {
    const searches =
      searchesByVersion.get(region.streetsVersion) ??
      loadAreaSearches(db, region);
    searchesByVersion.set(region.streetsVersion, searches);
    return searches;
  }

  return express.Router().get('/dev/map', async (request, response) => {
    const { data: bounds, error } = boundsSchema.safeParse(request.query);
    if (error) {
      response.status(400).json({
        error: { code: 'invalid_input', message: z.prettifyError(error) },
      });
      return;
    }
    const visibleRegions = (await regions.listRegions()).filter(
      region => region.hasStreets && areOverlapping(region.bounds, bounds)
    );
    const networks = await Promise.all(visibleRegions.map(routing.loadRegion));
    const searches = await Promise.all(visibleRegions.map(getAreaSearches));
    response.json({
      buildings: searches.flatMap(({ findBuildings }) => findBuildings(bounds)),
      water: searches.flatMap(({ findWater }) => findWater(bounds)),
      lines: networks.flatMap(({ graph }) => listLines(graph, bounds)),
      parks: networks.flatMap(({ graph }) => listParks(graph, bounds)),
    } satisfies MapResponse);
  });
}
