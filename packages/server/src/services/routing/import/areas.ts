// Parks, squares and campuses, which name the paths inside them.

import { projectCoordinates, unprojectPoint } from '@shoreline/shared';
import pointInPolygon from 'point-in-polygon-hao';
import type { OsmGeometry, OsmTags } from '../../osm/types';
import { getAreaDeg2, getBoundsAround } from '../../regions/boundingBox';
import { getSegmentMidpoint } from '../graph/edges';
import { findSegmentsInBox } from '../graph/spatialQueries';
import type { Area } from '../graph/streetData';
import type { StreetGraph } from '../graph/streetGraph';
import { isOneOf, parseName } from './commonTags';

const MIN_RING_NODE_COUNT = 3;

type AreaAttributes = Omit<Area, 'ring'>;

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
  return isPark || isNamedGround ? { name, isPark } : null;
}

/** Returns closed rings, largest first. A ring that the extract cuts is closed along the cut. */
export function locateAreas(
  sourceAreas: SourceArea[],
  geometry: OsmGeometry
): Area[] {
  return sourceAreas
    .flatMap(({ nodeIds, ...attributes }) => {
      const corners = nodeIds
        .slice(1)
        .flatMap(nodeId => geometry.getNodeCoordinates(nodeId) ?? []);
      if (corners.length < MIN_RING_NODE_COUNT) return [];
      const area = { ...attributes, ring: [...corners, corners[0]] };
      return { area, areaDeg2: getAreaDeg2(getBoundsAround(corners, 0)) };
    })
    .sort((first, second) => second.areaDeg2 - first.areaDeg2)
    .map(({ area }) => area);
}

/** Later areas are smaller, so the innermost one names a segment. */
export function assignAreas(graph: StreetGraph): void {
  const { projection } = graph;
  graph.areas.forEach(({ name, ring }, areaIndex) => {
    if (name === null) return;
    const { minLat, minLon, maxLat, maxLon } = getBoundsAround(ring, 0);
    const polygon = [ring.map(({ lat, lon }) => [lon, lat])];
    const segments = findSegmentsInBox(
      graph,
      projectCoordinates(projection, { lat: minLat, lon: minLon }),
      projectCoordinates(projection, { lat: maxLat, lon: maxLon })
    );
    for (const segment of segments) {
      const midpoint = getSegmentMidpoint(graph, segment);
      const { lat, lon } = unprojectPoint(projection, midpoint);
      if (pointInPolygon([lon, lat], polygon) !== false) {
        graph.areaBySegment[segment] = areaIndex;
      }
    }
  });
}
