// Open squares, and the edges beside their paths that a cane can follow.

import {
  findIntersectionFraction,
  getAxisAngleDeg,
  getPlaneBearingDeg,
  offsetPoint,
  projectCoordinates,
  sideSchema,
  type GuideEdge,
  type PlanePoint,
} from '@shoreline/shared';
import { extent, least, pairs } from 'd3-array';
import Flatbush from 'flatbush';
import pointInPolygon from 'point-in-polygon-hao';
import type { OsmGeometry, OsmTags } from '../../osm/types';
import { getSegmentBearingDeg, getSegmentMidpoint } from '../graph/edges';
import { findSegmentsInBox } from '../graph/spatialQueries';
import type { WayKind } from '../graph/streetData';
import { getSegmentWay, type StreetGraph } from '../graph/streetGraph';
import { isOneOf, isTagSet } from './commonTags';

const MAX_EDGE_DISTANCE_M = 3;
const MAX_PARALLEL_ANGLE_DEG = 20;
/** An edge is sought from this far on the other side of the path, because the two can share their nodes. */
const PROBE_OFFSET_M = 0.5;
/** A way whose first node is farther from every square is not examined. */
const MAX_FIRST_NODE_DISTANCE_M = 200;
const SQUARE_PATH_KINDS: WayKind[] = [
  'square',
  'pedestrian_street',
  'footway',
  'trail',
];

const EDGE_TYPE_BY_BARRIER = new Map<string | undefined, GuideEdge['type']>([
  ['wall', 'wall'],
  ['retaining_wall', 'wall'],
  ['city_wall', 'wall'],
  ['fence', 'fence'],
  ['hedge', 'hedge'],
  ['kerb', 'curb'],
]);

export interface SquareSource {
  /** The node ids of each square's outline. */
  rings: number[][];
  /** Parallel arrays, which take a third of the memory of a Map of every building. */
  edgeWayIds: number[];
  edgeTypes: GuideEdge['type'][];
}

/** A line across a path segment, from inside a square toward `side`. */
interface Probe {
  segment: number;
  side: GuideEdge['side'];
  line: [PlanePoint, PlanePoint];
  hits: { type: GuideEdge['type']; fraction: number }[];
}

export function isOpenSquare(tags: OsmTags): boolean {
  return (
    tags.place === 'square' ||
    (tags.highway === 'pedestrian' &&
      tags.area === 'yes' &&
      !tags.public_transport)
  );
}

export function parseGuideEdgeType(
  tags: OsmTags
): GuideEdge['type'] | undefined {
  // A roof or an underground building has no wall at ground level.
  if (tags.building === 'roof' || tags.location === 'underground') {
    return undefined;
  }
  if (isTagSet(tags.building)) return 'building';
  return isOneOf(tags.landuse, ['grass', 'village_green']) && !tags.barrier
    ? 'grass'
    : EDGE_TYPE_BY_BARRIER.get(tags.barrier);
}

function createProbes(graph: StreetGraph, ring: PlanePoint[]): Probe[] {
  const polygon = [ring.map(({ eastM, northM }) => [eastM, northM])];
  const [westM = 0, eastM = 0] = extent(ring, point => point.eastM);
  const [southM = 0, northM = 0] = extent(ring, point => point.northM);
  return findSegmentsInBox(
    graph,
    { eastM: westM, northM: southM },
    { eastM, northM }
  ).flatMap(segment => {
    const { kind, level } = getSegmentWay(graph, segment);
    if (level !== 'ground' || !SQUARE_PATH_KINDS.includes(kind)) return [];
    const midpoint = getSegmentMidpoint(graph, segment);
    return sideSchema.options.flatMap((side): Probe[] => {
      const bearingDeg =
        getSegmentBearingDeg(graph, segment) + (side === 'right' ? 90 : -90);
      const start = offsetPoint(midpoint, -PROBE_OFFSET_M, bearingDeg);
      const end = offsetPoint(midpoint, MAX_EDGE_DISTANCE_M, bearingDeg);
      return pointInPolygon([start.eastM, start.northM], polygon)
        ? [{ segment, side, line: [start, end], hits: [] }]
        : [];
    });
  });
}

function indexProbes(probes: Probe[]): Flatbush {
  const index = new Flatbush(probes.length);
  for (const { line } of probes) index.add(...getLineBox(line));
  index.finish();
  return index;
}

function getLineBox([start, end]: PlanePoint[]) {
  return [
    Math.min(start.eastM, end.eastM),
    Math.min(start.northM, end.northM),
    Math.max(start.eastM, end.eastM),
    Math.max(start.northM, end.northM),
  ] as const;
}

function addHit(probe: Probe, edge: Probe['line'], type: GuideEdge['type']) {
  const fraction = findIntersectionFraction(probe.line, edge);
  const angleDeg = getAxisAngleDeg(
    getPlaneBearingDeg(...probe.line) + 90,
    getPlaneBearingDeg(...edge)
  );
  if (fraction !== null && angleDeg <= MAX_PARALLEL_ANGLE_DEG) {
    probe.hits.push({ type, fraction });
  }
}

/** Fills `graph.guideEdgeBySquareSegment`. */
export function assignSquares(
  graph: StreetGraph,
  { rings, edgeWayIds, edgeTypes }: SquareSource,
  geometry: OsmGeometry
): void {
  /** Returns no points for a way that the extract cuts. */
  function locateNodes(nodeIds: number[]): PlanePoint[] {
    const nodes = nodeIds
      .map(geometry.getNodeCoordinates)
      .filter(node => node !== undefined);
    return nodes.length === nodeIds.length
      ? nodes.map(node => projectCoordinates(graph.projection, node))
      : [];
  }

  const probes = rings
    .map(locateNodes)
    .filter(ring => ring.length > 3)
    .flatMap(ring => createProbes(graph, ring));
  if (probes.length === 0) return;
  const index = indexProbes(probes);
  edgeWayIds.forEach((wayId, wayIndex) => {
    const nodeIds = geometry.getWayNodeIds(wayId);
    const isNearSquare = locateNodes(nodeIds.slice(0, 1)).some(
      ({ eastM, northM }) =>
        index.neighbors(eastM, northM, 1, MAX_FIRST_NODE_DISTANCE_M).length > 0
    );
    if (!isNearSquare) return;
    for (const edge of pairs(locateNodes(nodeIds))) {
      for (const item of index.search(...getLineBox(edge))) {
        addHit(probes[item], edge, edgeTypes[wayIndex]);
      }
    }
  });
  for (const { segment, side, hits } of probes) {
    const hit = least(hits, ({ fraction }) => fraction);
    const knownEdge = graph.guideEdgeBySquareSegment.get(segment);
    graph.guideEdgeBySquareSegment.set(
      segment,
      knownEdge ?? (hit ? { type: hit.type, side } : null)
    );
  }
}
