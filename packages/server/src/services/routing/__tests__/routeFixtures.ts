// Routes on small maps without a database. Offsets are [eastM, northM].

import {
  routePreferencesSchema,
  type Coordinates,
  type CrossingFeature,
  type Feature,
  type WalkingRoute,
} from '@shoreline/shared';
import {
  createOsmMap,
  getMapCoordinates,
  withTemporaryFile,
  type Offset,
  type OsmMap,
} from '../../../../test/osmFixtures';
import { ApiError } from '../../../ApiError';
import { readOsmFile } from '../../osm/readOsmFile';
import type { OsmTags } from '../../osm/types';
import { findRoutes } from '../findRoutes';
import { createStreetGraph, type StreetGraph } from '../graph/streetGraph';
import { createStreetCollector } from '../import/streetCollector';
import { assignLabels } from '../routeLabels';
import type { RouteDestination, WalkingRouteQuery } from '../types';
import { createWalkingNetwork, type WalkingNetwork } from '../walkingNetwork';

export const FOOTWAY = { highway: 'footway' };
export const SIDEWALK = { highway: 'footway', footway: 'sidewalk' };
export const CROSSING = { highway: 'footway', footway: 'crossing' };
export const ALDER_STREET = { highway: 'residential', name: 'Alder Street' };
export const MILL_LANE = { highway: 'residential', name: 'Mill Lane' };

type QueryOverrides = Partial<Omit<WalkingRouteQuery, 'destination'>> & {
  destination?: Partial<RouteDestination>;
};

/** Parses "0,0 100,0" into offsets. */
function parseOffsets(text: string): Offset[] {
  return text.split(' ').map(pair => {
    const [eastM, northM] = pair.split(',').map(Number);
    return [eastM, northM];
  });
}

/** Each key is a list of offsets in the syntax of `parseOffsets`. A single offset is a node. */
export function createMap(tagsByOffsets: Record<string, OsmTags>): OsmMap {
  const map = createOsmMap();
  for (const [text, tags] of Object.entries(tagsByOffsets)) {
    const offsets = parseOffsets(text);
    if (offsets.length === 1) map.addNode(offsets[0], tags);
    else map.addWay(offsets, tags);
  }
  return map;
}

/** Alder Street runs north and Mill Lane runs east, as bare centerlines. */
export const CENTERLINE_CROSSROADS = {
  '0,-100 0,0 0,100': ALDER_STREET,
  '-100,0 0,0 100,0': MILL_LANE,
};

/** The same streets with sidewalks 8 m from each centerline and four crossings. */
export const SIDEWALK_CROSSROADS = {
  '0,-100 0,-8 0,0 0,8 0,100': ALDER_STREET,
  '-100,0 -8,0 0,0 8,0 100,0': MILL_LANE,
  '-8,-100 -8,-8 -100,-8': SIDEWALK,
  '8,-100 8,-8 100,-8': SIDEWALK,
  '-8,100 -8,8 -100,8': SIDEWALK,
  '8,100 8,8 100,8': SIDEWALK,
  '-8,-8 -8,0 -8,8': CROSSING,
  '8,-8 8,0 8,8': CROSSING,
  '-8,-8 0,-8 8,-8': CROSSING,
  '-8,8 0,8 8,8': CROSSING,
};

export async function readStreetGraph(osmPath: string): Promise<StreetGraph> {
  const collector = createStreetCollector();
  const geometry = await readOsmFile(osmPath, { collectors: [collector] });
  return createStreetGraph(collector.buildStreets(geometry).data);
}

export function buildStreetGraph(map: OsmMap): Promise<StreetGraph> {
  return withTemporaryFile(map.toXml(), readStreetGraph);
}

export function createQuery(
  origin: WalkingRouteQuery['origin'],
  destination: WalkingRouteQuery['origin'],
  overrides: QueryOverrides = {}
) {
  return {
    departAtMs: Date.parse('2030-05-01T12:00:00Z'),
    origin,
    preferences: routePreferencesSchema.parse({}),
    ...overrides,
    destination: {
      ...destination,
      placeId: null,
      name: null,
      entrances: [],
      ...overrides.destination,
    },
  };
}

export function findRoutesOrNone(
  network: WalkingNetwork,
  [origin, destination]: Coordinates[]
): WalkingRoute[] {
  try {
    return findRoutes(network, createQuery(origin, destination));
  } catch (error) {
    if (error instanceof ApiError) return [];
    throw error;
  }
}

/** `endpoints` is the origin and the destination, in the syntax of `parseOffsets`. */
export async function findMapRoutes(
  map: OsmMap,
  endpoints: string,
  overrides?: QueryOverrides
): Promise<WalkingRoute[]> {
  const network = createWalkingNetwork(await buildStreetGraph(map));
  const [origin, destination] = parseOffsets(endpoints).map(getMapCoordinates);
  return assignLabels(
    findRoutes(network, createQuery(origin, destination, overrides))
  );
}

export function listInstructions(route: WalkingRoute): string[] {
  return route.steps.slice(0, -1).map(step => step.instruction);
}

function listFeatures(route: WalkingRoute): Feature[] {
  return route.steps.flatMap(step => step.features);
}

export function listNotes(route: WalkingRoute): string[] {
  return listFeatures(route).map(feature => feature.note);
}

export function listCrossings(route: WalkingRoute): CrossingFeature[] {
  return listFeatures(route).filter(feature => feature.type === 'crossing');
}
