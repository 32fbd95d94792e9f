// Open squares, and the edges beside their paths that a cane can follow.

import {
  findIntersectionFraction,
  getAxisAngleDeg,
  getPlaneBearingDeg,
  guideEdgeSchema,
  offsetPoint,
  projectCoordinates,
  sideSchema,
  type GuideEdge,
  type PlanePoint,
} from '@shoreline/shared';
import { extent, least, pairs } from 'd3-array';
import pointInPolygon from 'point-in-polygon-hao';
import type { OsmGeometry, OsmTags } from '../../osm/types';
import {
  findBoundaryLines,
  getBoundary,
  indexBoundaries,
  type Boundaries,
  type Boundary,
  type BoundaryType,
} from '../graph/boundaries';
import { getSegmentBearingDeg, getSegmentMidpoint } from '../graph/edges';
import { findSegmentsInBox } from '../graph/spatialQueries';
import type { WayKind } from '../graph/streetData';
import { getSegmentWay, type StreetGraph } from '../graph/streetGraph';

const MAX_EDGE_DISTANCE_M = 3;
const MAX_PARALLEL_ANGLE_DEG = 20;
/** An edge is sought from this far on the other side of the path, because the two can share their nodes. */
const PROBE_OFFSET_M = 0.5;
const SQUARE_PATH_KINDS: WayKind[] = [
  'square',
  'pedestrian_street',
  'footway',
  'trail',
];

/** A line across a path segment, from inside a square toward `side`. */
interface Probe {
  segment: number;
  side: GuideEdge['side'];
  line: [PlanePoint, PlanePoint];
}

export function isOpenSquare(tags: OsmTags): boolean {
  return (
    tags.place === 'square' ||
    (tags.highway === 'pedestrian' &&
      tags.area === 'yes' &&
      !tags.public_transport)
  );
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
        ? [{ segment, side, line: [start, end] }]
        : [];
    });
  });
}

/** Returns the nearest of `boundaries` that `probe` meets and that runs along its segment. */
function findGuideEdge(
  { line, side }: Probe,
  boundaries: Boundary<BoundaryType>[]
): GuideEdge | null {
  const pathBearingDeg = getPlaneBearingDeg(...line) + 90;
  const hits = boundaries.flatMap(boundary => {
    const type = guideEdgeSchema.shape.type.options.find(
      option => option === boundary.type
    );
    if (!type) return [];
    return pairs(boundary.points).flatMap(edge => {
      const fraction = findIntersectionFraction(line, edge);
      if (fraction === null) return [];
      const angleDeg = getAxisAngleDeg(
        pathBearingDeg,
        getPlaneBearingDeg(...edge)
      );
      return angleDeg <= MAX_PARALLEL_ANGLE_DEG ? { type, fraction } : [];
    });
  });
  const hit = least(hits, ({ fraction }) => fraction);
  return hit ? { type: hit.type, side } : null;
}

/** Fills `graph.guideEdgeBySquareSegment`. Each of `rings` is the node ids of a square's outline. */
export function assignSquares(
  graph: StreetGraph,
  rings: number[][],
  surfaceEdges: Boundaries<BoundaryType>,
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
  const { obstacles, guideEdgeBySquareSegment } = graph;
  const boundarySets = [obstacles, indexBoundaries(surfaceEdges)].filter(
    boundaries => boundaries !== undefined
  );
  for (const probe of probes) {
    const guideEdge =
      guideEdgeBySquareSegment.get(probe.segment) ??
      findGuideEdge(
        probe,
        boundarySets.flatMap(boundaries =>
          findBoundaryLines(boundaries, probe.line).map(line =>
            getBoundary(boundaries, line)
          )
        )
      );
    guideEdgeBySquareSegment.set(probe.segment, guideEdge);
  }
}
