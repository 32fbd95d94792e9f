// Reduces the street graph to what a pedestrian perceives: intersections, and the blocks between them.

import {
  encodePolyline,
  getPlaneBearingDeg,
  getPlaneDistanceM,
  getPointAtOffset,
  getTurnAngleDeg,
  projectCoordinates,
  SIGNAL_CONTROLS,
  unprojectPoint,
  type BlockEnd,
  type Intersection,
  type IntersectionArm,
  type PlanePoint,
  type PlaneProjection,
  type StreetBlock,
} from '@shoreline/shared';
import { group as groupBy, mean } from 'd3-array';
import { getArmWay, getOppositeArm } from '../graph/edges';
import { simplifyPoints } from '../graph/simplifyPoints';
import {
  getNodePoint,
  listStreetNames,
  type StreetGraph,
} from '../graph/streetGraph';
import { listCrossings } from './listCrossings';
import {
  getStreetWidthM,
  traceStreets,
  type StreetTrace,
} from './traceStreets';

/** Two junctions that are this close have no sidewalk between their crossings. */
const MAX_STAGGER_M = 15;
/** The limit for junctions of the same streets, such as those of two carriageways. */
const MAX_MEDIAN_WIDTH_M = 30;
/** A crossing that is farther from a junction node is not part of its junction. */
const MAX_CROSSING_SETBACK_M = 20;
const ARM_BEARING_SPAN_M = 20;
const MAX_CARRIAGEWAY_ANGLE_DEG = 40;
const SIMPLIFICATION_TOLERANCE_M = 1.5;

export interface RegionStreetMap {
  intersections: Intersection[];
  crossings: Intersection[];
  blocks: StreetBlock[];
  projection: PlaneProjection;
  blockCircles: Circles;
  crossingCircles: Circles;
}

/** The bounding circle of each item, in parallel arrays, so that a scan reads contiguous memory. */
export type Circles = Record<'eastM' | 'northM' | 'radiusM', Float64Array>;

function createCircles(centers: PlanePoint[], radiiM: number[]): Circles {
  return {
    eastM: Float64Array.from(centers, point => point.eastM),
    northM: Float64Array.from(centers, point => point.northM),
    radiusM: Float64Array.from(radiiM),
  };
}

const getFirstWay = (graph: StreetGraph, { arms }: StreetTrace) =>
  getArmWay(graph, arms[0]);

const getWidthM = (graph: StreetGraph, trace: StreetTrace) =>
  getStreetWidthM(getFirstWay(graph, trace));

function isWithinIntersection(graph: StreetGraph, trace: StreetTrace): boolean {
  const { lengthM } = trace.path;
  if (getFirstWay(graph, trace).road?.isRoundabout) return true;
  if (lengthM > MAX_MEDIAN_WIDTH_M) return false;
  const endNames = listStreetNames(graph, trace.endNode);
  const commonNames = listStreetNames(graph, trace.startNode).filter(name =>
    endNames.includes(name)
  );
  return lengthM <= MAX_STAGGER_M || commonNames.length >= 2;
}

/** The traces that start at the nodes of one intersection. `exits` are those that leave it. */
interface TraceGroup {
  traces: StreetTrace[];
  exits: StreetTrace[];
}

function groupTraces(graph: StreetGraph): TraceGroup[] {
  const tracesByNode = traceStreets(graph);
  const groupedNodes = new Set<number>();
  return [...tracesByNode.keys()].flatMap(firstNode => {
    if (groupedNodes.has(firstNode)) return [];
    const group: TraceGroup = { traces: [], exits: [] };
    const nodes = new Set([firstNode]);
    for (const node of nodes) {
      groupedNodes.add(node);
      for (const trace of tracesByNode.get(node) ?? []) {
        group.traces.push(trace);
        if (
          !tracesByNode.has(trace.endNode) ||
          !isWithinIntersection(graph, trace)
        )
          group.exits.push(trace);
        else if (!groupedNodes.has(trace.endNode)) nodes.add(trace.endNode);
      }
    }
    return group;
  });
}

/** Adds the arm of `trace` to `arms`, unless it is another carriageway or a slip lane of one. Returns its index. */
function addArm(
  graph: StreetGraph,
  arms: IntersectionArm[],
  trace: StreetTrace
): number {
  const { name } = getFirstWay(graph, trace);
  const { path } = trace;
  const bearingDeg = getPlaneBearingDeg(
    path.points[0],
    getPointAtOffset(path, Math.min(path.lengthM, ARM_BEARING_SPAN_M))
  );
  const index = arms.findIndex(
    arm =>
      (arm.name === name || arm.name === null || name === null) &&
      Math.abs(getTurnAngleDeg(arm.bearingDeg, bearingDeg)) <=
        MAX_CARRIAGEWAY_ANGLE_DEG
  );
  if (index === -1)
    return arms.push({ name, bearingDeg: Math.floor(bearingDeg) }) - 1;
  arms[index].name ??= name;
  return index;
}

function startsWithSignalCrossing(
  graph: StreetGraph,
  { arms, path }: StreetTrace
): boolean {
  return arms.some(arm => {
    const node = graph.nodeByArm[arm];
    const crossing = graph.attributesByNode.get(node)?.crossing;
    return (
      crossing &&
      SIGNAL_CONTROLS.includes(crossing.control) &&
      getPlaneDistanceM(path.points[0], getNodePoint(graph, node)) <=
        MAX_CROSSING_SETBACK_M
    );
  });
}

/** Lights are mapped either on the junction, or on a crossing of each of its streets. */
function hasTrafficLights(graph: StreetGraph, traces: StreetTrace[]): boolean {
  const tracesByName = groupBy(traces, trace => getFirstWay(graph, trace).name);
  return (
    traces.some(
      ({ startNode }) =>
        graph.attributesByNode.get(startNode)?.isAtSignalJunction
    ) ||
    [...tracesByName.values()].every(streetTraces =>
      streetTraces.some(trace => startsWithSignalCrossing(graph, trace))
    )
  );
}

function createIntersection(
  graph: StreetGraph,
  traces: StreetTrace[],
  arms: IntersectionArm[]
): Intersection {
  const center = {
    eastM: mean(traces, ({ path }) => path.points[0].eastM) ?? 0,
    northM: mean(traces, ({ path }) => path.points[0].northM) ?? 0,
  };
  const curbDistancesM = traces.map(
    trace =>
      getPlaneDistanceM(center, trace.path.points[0]) +
      getWidthM(graph, trace) / 2
  );
  return {
    ...unprojectPoint(graph.projection, center),
    radiusM: Math.round(Math.max(...curbDistancesM)),
    arms,
    isRoundabout: traces.some(
      trace => getFirstWay(graph, trace).road?.isRoundabout
    ),
    hasTrafficLights: hasTrafficLights(graph, traces),
  };
}

function describeBlock(graph: StreetGraph, trace: StreetTrace) {
  const { name } = getFirstWay(graph, trace);
  const points = simplifyPoints(trace.path.points, SIMPLIFICATION_TOLERANCE_M);
  return {
    name: trace.arms.every(arm => getArmWay(graph, arm).name === name)
      ? name
      : null,
    polyline: encodePolyline(
      points.map(point => unprojectPoint(graph.projection, point))
    ),
    widthM: Math.round(getWidthM(graph, trace)),
  };
}

export function buildStreetMap(graph: StreetGraph): RegionStreetMap {
  const groups = groupTraces(graph);
  const endByArm = new Map<number, BlockEnd>();
  const intersections = groups.map(({ traces, exits }, intersectionIndex) => {
    const arms: IntersectionArm[] = [];
    for (const exit of exits) {
      const armIndex = addArm(graph, arms, exit);
      endByArm.set(exit.arms[0], [intersectionIndex, armIndex]);
    }
    return createIntersection(graph, traces, arms);
  });

  const blocks: StreetBlock[] = [];
  const midpoints: PlanePoint[] = [];
  const radiiM: number[] = [];
  // Each block is traced from both ends, and only the first trace is kept.
  const endArms = new Set<number>();
  for (const trace of groups.flatMap(({ exits }) => exits)) {
    const { arms, path } = trace;
    if (endArms.has(arms[0])) continue;
    const endArm = getOppositeArm(arms[arms.length - 1]);
    endArms.add(endArm);
    blocks.push({
      ...describeBlock(graph, trace),
      start: endByArm.get(arms[0]) ?? null,
      end: endByArm.get(endArm) ?? null,
    });
    midpoints.push(getPointAtOffset(path, path.lengthM / 2));
    radiiM.push(path.lengthM / 2);
  }
  const { projection } = graph;
  const crossings = listCrossings(graph);
  return {
    intersections,
    crossings,
    blocks,
    projection,
    blockCircles: createCircles(midpoints, radiiM),
    crossingCircles: createCircles(
      crossings.map(crossing => projectCoordinates(projection, crossing)),
      crossings.map(() => 0)
    ),
  };
}
