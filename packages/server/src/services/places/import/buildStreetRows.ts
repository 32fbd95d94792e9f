// Joins the ways of each named street or square into one searchable place.

import {
  encodePolyline,
  getDistanceM,
  normalizeSearchText,
  type Coordinates,
} from '@shoreline/shared';
import { group } from 'd3-array';
import type { PlaceRow } from '../../../db/tables/places';
import type { OsmGeometry } from '../../osm/types';
import { getBoundsAround } from '../../regions/boundingBox';
import type { BoundingBox } from '../../regions/types';
import { createBoundsSearch } from '../../regions/spatialIndex';
import { getObjectId, type MappedObject } from './mappedObject';
import type { PlaceLookups } from './placeLookups';
import { getMappedName, listAlternativeNames, listNames } from './placeNames';

const MAX_POINT_SPACING_M = 20;
/** Ways of one name that are farther apart than this are different streets. */
const MAX_GAP_M = 400;

interface Segment {
  object: MappedObject;
  name: string;
  points: Coordinates[];
  bounds: BoundingBox;
}

/** Returns each node, and points between consecutive nodes. It adds none across a missing node. */
function samplePoints(nodeIds: number[], geometry: OsmGeometry): Coordinates[] {
  const nodes = nodeIds.map(geometry.getNodeCoordinates);
  const points: Coordinates[] = [];
  nodes.forEach((from, index) => {
    if (!from) return;
    const to = nodes[index + 1] ?? from;
    const pointCount =
      Math.ceil(getDistanceM(from, to) / MAX_POINT_SPACING_M) || 1;
    for (let pointIndex = 0; pointIndex < pointCount; pointIndex += 1) {
      const fraction = pointIndex / pointCount;
      points.push({
        lat: from.lat + (to.lat - from.lat) * fraction,
        lon: from.lon + (to.lon - from.lon) * fraction,
      });
    }
  });
  return points;
}

function toSegment(object: MappedObject, geometry: OsmGeometry): Segment {
  const points = samplePoints(object.nodeIds, geometry);
  const bounds = getBoundsAround(points, MAX_GAP_M / 2);
  return { object, name: getMappedName(object.tags) ?? '', points, bounds };
}

/** Returns the connected components of `segments`, where segments with intersecting bounds are connected. */
function clusterSegments(segments: Segment[]): Segment[][] {
  const searchSegments = createBoundsSearch(segments, ({ bounds }) => bounds);
  const unvisitedSegments = new Set(segments);
  const clusters: Segment[][] = [];
  for (const firstSegment of unvisitedSegments) {
    unvisitedSegments.delete(firstSegment);
    const cluster = [firstSegment];
    for (const { bounds } of cluster) {
      cluster.push(
        ...searchSegments(bounds).filter(neighbor =>
          unvisitedSegments.delete(neighbor)
        )
      );
    }
    clusters.push(cluster);
  }
  return clusters;
}

/** Ignores empty values, and returns '' when there is no other. */
function findMostCommonValue(values: string[]): string {
  const groups = [...group(values.filter(Boolean), value => value).values()];
  groups.sort((first, second) => second.length - first.length);
  return groups.at(0)?.[0] ?? '';
}

function toStreetRow(segments: Segment[], lookups: PlaceLookups): PlaceRow {
  const [{ object, name }] = segments;
  const locality = findMostCommonValue(
    segments.map(segment => lookups.findLocality(segment.object))
  );
  return {
    id: `street:${getObjectId(object)}`,
    name,
    category: 'street',
    lat: object.lat,
    lon: object.lon,
    address: locality,
    street: '',
    locality,
    alternative_names: listAlternativeNames(
      name,
      segments.flatMap(segment => listNames(segment.object.tags))
    ),
    keywords: [],
    is_named: true,
    is_notable: false,
    entrances: [],
    street_polyline: encodePolyline(segments.flatMap(({ points }) => points)),
    site_type: 'street',
    outline_polylines: [],
    opening_hours: '',
    phone: '',
    website: '',
  };
}

/** Yields the rows one at a time, because their points take much memory. */
export function* buildStreetRows(
  objects: MappedObject[],
  lookups: PlaceLookups,
  geometry: OsmGeometry
): Iterable<PlaceRow> {
  const objectsByName = group(objects, ({ tags }) =>
    normalizeSearchText(getMappedName(tags) ?? '')
  );
  for (const sameNameObjects of objectsByName.values()) {
    const segments = sameNameObjects.map(object => toSegment(object, geometry));
    for (const cluster of clusterSegments(segments))
      yield toStreetRow(cluster, lookups);
  }
}
