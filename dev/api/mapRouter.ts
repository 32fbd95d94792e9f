// Serves the imported streets to the browser preview, which has no map tiles.

import type { Services } from '@shoreline/server/src/services/createServices';
import { getBoundsAround } from '@shoreline/server/src/services/regions/boundingBox';
import type { BoundingBox } from '@shoreline/server/src/services/regions/types';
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

const degreesSchema = createQueryNumberSchema(z.number());
const boundsSchema = z.object({
  minLat: degreesSchema,
  minLon: degreesSchema,
  maxLat: degreesSchema,
  maxLon: degreesSchema,
});

interface MapLine {
  type: 'major' | 'minor' | 'path';
  points: Coordinates[];
}

export interface MapResponse {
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
    const type = getLineType(getEdgeWay(graph, edge));
    if (!type) return [];
    const points = listArmPoints(graph, getStartArm(edge));
    return {
      type,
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

export function createMapRouter({
  regions,
  routing,
}: Pick<Services, 'regions' | 'routing'>): express.Router {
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
    response.json({
      lines: networks.flatMap(({ graph }) => listLines(graph, bounds)),
      parks: networks.flatMap(({ graph }) => listParks(graph, bounds)),
    } satisfies MapResponse);
  });
}
