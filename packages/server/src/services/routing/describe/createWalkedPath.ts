// Expands a path of arcs into the geometry that is walked, in the direction of travel.

import {
  createMeasuredPoint,
  createPlaneProjection,
  getNearestPoint,
  getPlaneDistanceM,
  unprojectPoint,
  type PlanePoint,
} from '@shoreline/shared';
import {
  getArmSegment,
  getArmWay,
  getOppositeArm,
  getPoint,
  isForwardArm,
} from '../graph/edges';
import { NO_INDEX } from '../graph/streetData';
import { getArcRoadSide } from '../search/arcs';
import type { Path, Terminal } from '../search/pathFinder';
import type { WalkingNetwork } from '../walkingNetwork';
import type { WalkedEdge, WalkedPath } from './walkedPath';

function appendSegment(
  walkedPath: WalkedPath,
  edge: WalkedEdge,
  segment: number,
  end: PlanePoint
): void {
  const { graph, projection, vertices, lengthM: startOffsetM } = walkedPath;
  const previous = vertices[vertices.length - 1];
  const vertex = unprojectPoint(graph.projection, end);
  const eastM = (vertex.lon - previous.lon) * projection.metersPerLonDeg;
  const northM = (vertex.lat - previous.lat) * projection.metersPerLatDeg;
  const endOffsetM = startOffsetM + Math.sqrt(eastM * eastM + northM * northM);
  if (endOffsetM === startOffsetM) return;
  vertices.push(vertex);
  walkedPath.points.push(createMeasuredPoint(end, endOffsetM));
  walkedPath.segments.push({ segment, edge, startOffsetM, endOffsetM });
  walkedPath.lengthM = endOffsetM;
  edge.endOffsetM = endOffsetM;
}

function appendEdge(
  { graph, arcs }: WalkingNetwork,
  { edges, visits, lengthM: offsetM }: WalkedPath,
  previousArc: number,
  arc: number
): WalkedEdge {
  const arm = arcs.armByArc[arc];
  const edge: WalkedEdge = {
    arm,
    way: getArmWay(graph, arm),
    roadSide: getArcRoadSide(arcs, arc),
    startOffsetM: offsetM,
    endOffsetM: offsetM,
  };
  if (previousArc !== NO_INDEX) {
    visits.push({
      node: graph.nodeByArm[arm],
      offsetM,
      incoming: edges[edges.length - 1],
      outgoing: edge,
      crossesRoad:
        arcs.endSectorCostMByArc[previousArc] !==
        arcs.startSectorCostMByArc[arc],
      attributes: graph.attributesByNode.get(graph.nodeByArm[arm]),
    });
  }
  edges.push(edge);
  return edge;
}

/** Walks `edge` from `source`, or else its start, to `target`, or else its end. */
function appendEdgeSegments(
  walkedPath: WalkedPath,
  edge: WalkedEdge,
  source: Terminal | null,
  target: Terminal | null
): void {
  const { graph } = walkedPath;
  const isForward = isForwardArm(edge.arm);
  const direction = isForward ? 1 : -1;
  const endSegment = getArmSegment(graph, getOppositeArm(edge.arm)) + direction;
  let segment = source?.segment ?? getArmSegment(graph, edge.arm);
  while (segment !== (target?.segment ?? endSegment)) {
    const end = getPoint(graph, isForward ? segment + 1 : segment);
    appendSegment(walkedPath, edge, segment, end);
    segment += direction;
  }
  if (target) appendSegment(walkedPath, edge, segment, target.point);
}

function appendOverpassSpans(
  { hasOverpassBySegment, overpassesBySegment }: WalkingNetwork,
  { segments, points, overpassSpans }: WalkedPath
): void {
  segments.forEach(({ segment }, index) => {
    if (!hasOverpassBySegment[segment]) return;
    const start = points[index];
    for (const { point, widthM } of overpassesBySegment.get(segment) ?? []) {
      // The first and last segments are walked only in part.
      const nearest = getNearestPoint(start, points[index + 1], point);
      if (getPlaneDistanceM(nearest, point) > widthM / 2) continue;
      const offsetM = start.offsetM + getPlaneDistanceM(start, nearest);
      overpassSpans.push({
        startOffsetM: offsetM - widthM / 2,
        endOffsetM: offsetM + widthM / 2,
      });
    }
  });
  overpassSpans.sort(
    (first, second) => first.startOffsetM - second.startOffsetM
  );
}

export function createWalkedPath(
  network: WalkingNetwork,
  { arcs, source, target }: Path
): WalkedPath {
  const start = unprojectPoint(network.graph.projection, source.point);
  const walkedPath: WalkedPath = {
    graph: network.graph,
    projection: createPlaneProjection(start),
    vertices: [start],
    points: [createMeasuredPoint(source.point, 0)],
    segments: [],
    edges: [],
    visits: [],
    overpassSpans: [],
    lengthM: 0,
  };
  arcs.forEach((arc, index) => {
    const previousArc = index > 0 ? arcs[index - 1] : NO_INDEX;
    appendEdgeSegments(
      walkedPath,
      appendEdge(network, walkedPath, previousArc, arc),
      index === 0 ? source : null,
      index === arcs.length - 1 ? target : null
    );
  });
  appendOverpassSpans(network, walkedPath);
  return walkedPath;
}
