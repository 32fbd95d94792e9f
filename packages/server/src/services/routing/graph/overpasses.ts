// A way under a bridge usually has no tag that says so, because only the bridge is tagged.

import { interpolatePoint, type PlanePoint } from '@shoreline/shared';
import { appendValue } from '../../../multimap';
import {
  getEdgeWay,
  getPoint,
  getSegmentLengthM,
  listEdgeNodes,
  listEdgeSegments,
} from './edges';
import { castRay } from './spatialQueries';
import type { StreetGraph } from './streetGraph';
import { estimateDeckWidthM, isTrafficWay } from './wayKinds';

/** The point at which the centerline of a road or railway bridge passes over a segment. */
interface Overpass {
  point: PlanePoint;
  widthM: number;
}

export interface Overpasses {
  overpassesBySegment: Map<number, Overpass[]>;
  /** 1 for each key of `overpassesBySegment`. */
  hasOverpassBySegment: Uint8Array;
}

function passesUnder(graph: StreetGraph, edge: number, bridgeEdge: number) {
  const { isWalkable, level } = getEdgeWay(graph, edge);
  const bridgeNodes = listEdgeNodes(graph, bridgeEdge);
  return (
    isWalkable &&
    level === 'ground' &&
    !listEdgeNodes(graph, edge).some(node => bridgeNodes.includes(node))
  );
}

export function findOverpasses(graph: StreetGraph): Overpasses {
  const overpassesBySegment = new Map<number, Overpass[]>();
  const hasOverpassBySegment = new Uint8Array(graph.xByPoint.length);
  for (let edge = 0; edge < graph.edgeCount; edge += 1) {
    const way = getEdgeWay(graph, edge);
    if (way.level !== 'bridge' || !isTrafficWay(way)) continue;
    for (const bridgeSegment of listEdgeSegments(graph, edge)) {
      const start = getPoint(graph, bridgeSegment);
      const end = getPoint(graph, bridgeSegment + 1);
      for (const { segment, distanceM } of castRay(graph, start, end)) {
        if (!passesUnder(graph, graph.edgeByPoint[segment], edge)) continue;
        const fraction = distanceM / getSegmentLengthM(graph, bridgeSegment);
        appendValue(overpassesBySegment, segment, {
          point: interpolatePoint(start, end, fraction),
          widthM: estimateDeckWidthM(way),
        });
        hasOverpassBySegment[segment] = 1;
      }
    }
  }
  return { overpassesBySegment, hasOverpassBySegment };
}
