// Parks, squares and campuses, which give their names and opening hours to the paths inside them.

import { projectCoordinates, unprojectPoint } from '@shoreline/shared';
import pointInPolygon from 'point-in-polygon-hao';
import type { OsmGeometry, OsmTags } from '../../osm/types';
import { getAreaDeg2, getBoundsAround } from '../../regions/boundingBox';
import { getLongestSegment, getSegmentMidpoint } from '../graph/edges';
import { findSegmentsInBox } from '../graph/spatialQueries';
import { NO_INDEX, type AccessSchedule, type Area } from '../graph/streetData';
import { getSegmentWay, type StreetGraph } from '../graph/streetGraph';
import { isPartOfCrossing } from '../graph/wayKinds';
import { parseAreaSchedule } from './accessTags';
import { isOneOf, parseName } from './commonTags';

const MIN_RING_NODE_COUNT = 3;

interface AreaAttributes extends Omit<Area, 'ring'> {
  schedule: AccessSchedule | undefined;
}

export interface SourceArea extends AreaAttributes {
  nodeIds: number[];
}

export function parseAreaTags(tags: OsmTags): AreaAttributes | null {
  const name = parseName(tags);
  const isPark = isOneOf(tags.leisure, ['park', 'nature_reserve', 'common']);
  const isNamedGround =
    name !== null &&
    (tags.leisure === 'garden' ||
      tags.place === 'square' ||
      tags.shop === 'mall' ||
      isOneOf(tags.landuse, ['cemetery', 'recreation_ground']) ||
      isOneOf(tags.amenity, ['university', 'college', 'hospital']));
  return isPark || isNamedGround
    ? { name, isPark, schedule: parseAreaSchedule(tags) }
    : null;
}

/** Returns closed rings, largest first. A ring that the extract cuts is closed along the cut. */
export function locateAreas(
  sourceAreas: SourceArea[],
  geometry: OsmGeometry
): Area[] {
  return sourceAreas
    .flatMap(({ nodeIds, name, isPark }) => {
      const corners = nodeIds
        .slice(1)
        .flatMap(nodeId => geometry.getNodeCoordinates(nodeId) ?? []);
      if (corners.length < MIN_RING_NODE_COUNT) return [];
      const area = { name, isPark, ring: [...corners, corners[0]] };
      return { area, areaDeg2: getAreaDeg2(getBoundsAround(corners, 0)) };
    })
    .sort((first, second) => second.areaDeg2 - first.areaDeg2)
    .map(({ area }) => area);
}

function findSegmentsInArea(graph: StreetGraph, { ring }: Area): number[] {
  const { projection } = graph;
  const { minLat, minLon, maxLat, maxLon } = getBoundsAround(ring, 0);
  const polygon = [ring.map(({ lat, lon }) => [lon, lat])];
  return findSegmentsInBox(
    graph,
    projectCoordinates(projection, { lat: minLat, lon: minLon }),
    projectCoordinates(projection, { lat: maxLat, lon: maxLon })
  ).filter(segment => {
    const midpoint = getSegmentMidpoint(graph, segment);
    const { lat, lon } = unprojectPoint(projection, midpoint);
    return pointInPolygon([lon, lat], polygon) !== false;
  });
}

/** Later areas are smaller, so the innermost one names a segment. */
export function assignAreas(graph: StreetGraph): void {
  graph.areas.forEach((area, areaIndex) => {
    if (area.name === null) return;
    for (const segment of findSegmentsInArea(graph, area)) {
      graph.areaBySegment[segment] = areaIndex;
    }
  });
}

/** A street through a park, and a bridge or tunnel across it, stay open. A way's own schedule takes precedence. */
function inheritsSchedule(graph: StreetGraph, segment: number): boolean {
  const way = getSegmentWay(graph, segment);
  const isPartOfStreet =
    way.kind === 'road' ||
    way.kind === 'sidewalk' ||
    isPartOfCrossing(way) ||
    graph.roadEdgeBySegment[segment] !== NO_INDEX;
  return way.level === 'ground' && !isPartOfStreet && !way.schedule;
}

/** Replaces the way of each path edge in an area with a copy that has the area's schedule. */
export function assignAreaSchedules(
  graph: StreetGraph,
  sourceAreas: SourceArea[],
  geometry: OsmGeometry
): void {
  for (const sourceArea of sourceAreas) {
    const { schedule } = sourceArea;
    if (!schedule) continue;
    const segments = locateAreas([sourceArea], geometry).flatMap(area =>
      findSegmentsInArea(graph, area)
    );
    for (const segment of segments) {
      const edge = graph.edgeByPoint[segment];
      if (segment !== getLongestSegment(graph, edge)) continue;
      if (!inheritsSchedule(graph, segment)) continue;
      graph.ways.push({ ...getSegmentWay(graph, segment), schedule });
      graph.wayByEdge[edge] = graph.ways.length - 1;
    }
  }
}
