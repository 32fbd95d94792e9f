// Assembles the town's OSM nodes and ways. Ids follow declaration order, so they are deterministic.

import type { OsmNode, OsmWay } from '@shoreline/server/src/services/osm/types';
import { getPointKey, type Point } from '../geometry/points';
import { convertToCoordinates } from '../geometry/projection';
import { JUNCTION_SIGNAL } from '../town/crossings';
import { HAZARD_DETAILS, HAZARD_WAYS } from '../town/hazards';
import {
  NEIGHBORHOODS,
  OPEN_SPACES,
  RIVER,
  WATER_AREAS,
} from '../town/landscape';
import { ELEVATORS, PATHS } from '../town/paths';
import { RAILWAYS, TRAM_STOPS } from '../town/railways';
import type { PlanElement, PlanWay, Tags } from '../town/types';
import { createNetwork } from './network';
import { createAddressNodes, createPlaceElements } from './placeElements';
import { createStopElements } from './stopElements';

export interface TownMap {
  nodes: OsmNode[];
  ways: OsmWay[];
}

function isPath(element: PlanElement): element is PlanWay {
  return 'points' in element && 'highway' in element.tags;
}

function listElements(): PlanElement[] {
  const areas = [...WATER_AREAS, ...OPEN_SPACES];
  const siteElements = [...createPlaceElements(), ...createStopElements()];
  return [
    ...siteElements.filter(element => !isPath(element)),
    ...createNetwork([
      ...PATHS,
      ...HAZARD_WAYS,
      ...siteElements.filter(isPath),
    ]),
    ...createAddressNodes([...RAILWAYS, ...PATHS, ...HAZARD_WAYS], areas),
    ...ELEVATORS,
    ...TRAM_STOPS,
    ...NEIGHBORHOODS,
    ...areas,
    RIVER,
    JUNCTION_SIGNAL,
    ...HAZARD_DETAILS,
  ];
}

export function createTownMap(): TownMap {
  const nodeByKey = new Map<string, OsmNode>();
  const ways: OsmWay[] = [];

  function upsertNode(point: Point, tags: Tags = {}): number {
    const key = getPointKey(point);
    const node = nodeByKey.get(key) ?? {
      id: nodeByKey.size + 1,
      ...convertToCoordinates(point),
      tags,
    };
    nodeByKey.set(key, { ...node, tags: { ...node.tags, ...tags } });
    return node.id;
  }

  for (const element of listElements()) {
    if ('point' in element) {
      upsertNode(element.point, element.tags);
    } else {
      const nodeIds = element.points.map(point => upsertNode(point));
      ways.push({ id: ways.length + 1, nodeIds, tags: element.tags });
    }
  }
  return { nodes: [...nodeByKey.values()], ways };
}
