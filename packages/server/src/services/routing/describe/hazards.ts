// Features of the walked way itself, and of its nodes between road crossings.

import {
  getOppositeSide,
  getPlaneDistanceM,
  type CrossingFeature,
  type Feature,
} from '@shoreline/shared';
import { pairs, sort } from 'd3-array';
import { getArmWay, getOppositeArm, isForwardArm } from '../graph/edges';
import {
  countNodeArms,
  findThroughArm,
  getNodePoint,
  listArmsBySide,
  listRoadArms,
  type StreetGraph,
} from '../graph/streetGraph';
import { isCycleway } from '../graph/wayKinds';
import { groupConsecutive } from './crossingFeatures';
import type { Crossing } from './findCrossings';
import {
  getPathPosition,
  getSpanLengthM,
  roundToDecimeter,
  type NodeVisit,
  type Span,
  type WalkedPath,
} from './walkedPath';

/** Cycleways within this distance of a curb, or of one another, are crossed in one movement. */
const MAX_CYCLEWAY_GAP_M = 6;
const MAX_END_NODE_GAP_M = 0.1;

/** A section continues over a gap of up to `maxGapM`, such as a road crossing. */
interface SectionLimits {
  maxGapM: number;
  minLengthM: number;
}
const SHARED_PATH_LIMITS: SectionLimits = { maxGapM: 60, minLengthM: 12 };
const STRUCTURE_LIMITS: SectionLimits = { maxGapM: 30, minLengthM: 3 };
const SQUARE_LIMITS: SectionLimits = { maxGapM: 30, minLengthM: 30 };
const GUIDE_EDGE_LIMITS: SectionLimits = { maxGapM: 5, minLengthM: 20 };

interface Section<Part> extends Span {
  parts: Part[];
}

function findSections<Part extends Span>(
  parts: Part[],
  { maxGapM, minLengthM }: SectionLimits,
  isSameKind?: (previous: Part, part: Part) => boolean
): Section<Part>[] {
  return groupConsecutive(
    parts,
    (previous, part) =>
      part.startOffsetM - previous.endOffsetM <= maxGapM &&
      (!isSameKind || isSameKind(previous, part))
  )
    .map(group => ({
      parts: group,
      startOffsetM: group[0].startOffsetM,
      endOffsetM: group[group.length - 1].endOffsetM,
    }))
    .filter(section => getSpanLengthM(section) >= minLengthM);
}

function locateSection(path: WalkedPath, section: Span) {
  const { lat, lon, offsetM } = getPathPosition(path, section.startOffsetM);
  const lengthM = roundToDecimeter(getSpanLengthM(section));
  return { lat, lon, offsetM, note: '', lengthM };
}

/** Nothing announces the end of a shared path, so one that continues beyond a street is announced again. */
function splitAtFarCurbs(section: Span, crossings: CrossingFeature[]): Span[] {
  const { minLengthM } = SHARED_PATH_LIMITS;
  const isClearOfCrossings = (startOffsetM: number) =>
    crossings.every(
      ({ offsetM, lengthM }) =>
        offsetM + lengthM <= startOffsetM ||
        offsetM >= startOffsetM + minLengthM
    );
  const farCurbOffsetsM = crossings
    .filter(
      ({ crossedWayType, streetNames }) =>
        crossedWayType === 'road' || streetNames.length > 0
    )
    .filter(({ offsetM }) => offsetM >= section.startOffsetM + minLengthM)
    .map(({ offsetM, lengthM }) => offsetM + lengthM)
    .filter(
      offsetM =>
        offsetM <= section.endOffsetM - minLengthM &&
        isClearOfCrossings(offsetM)
    );
  return pairs(
    [section.startOffsetM, ...sort(farCurbOffsetsM), section.endOffsetM],
    (startOffsetM, endOffsetM) => ({ startOffsetM, endOffsetM })
  );
}

/** A footway that merely permits cycling is not announced next to a cycleway, which has the warning. */
function createSharedPathFeatures(
  path: WalkedPath,
  crossings: CrossingFeature[]
): Feature[] {
  const cycleways = findSections(
    path.edges.filter(({ way }) => isCycleway(way)),
    SHARED_PATH_LIMITS
  );
  const footways = findSections(
    path.edges.filter(({ way }) => way.cycling === 'permitted'),
    SHARED_PATH_LIMITS
  ).filter(
    ({ startOffsetM }) =>
      !cycleways.some(
        cycleway =>
          startOffsetM >= cycleway.startOffsetM - SHARED_PATH_LIMITS.maxGapM &&
          startOffsetM <= cycleway.endOffsetM + SHARED_PATH_LIMITS.maxGapM
      )
  );
  return [...cycleways, ...footways].flatMap(section =>
    splitAtFarCurbs(section, crossings).map(span => ({
      type: 'shared_path',
      ...locateSection(path, span),
      isSegregated: section.parts.every(
        ({ way }) => way.cycling === 'segregated'
      ),
    }))
  );
}

function createStructureFeatures(
  path: WalkedPath,
  type: 'bridge' | 'underpass'
): Feature[] {
  const edges = path.edges.filter(({ way }) => way.structure === type);
  return findSections(edges, STRUCTURE_LIMITS).map(section => ({
    type,
    ...locateSection(path, section),
  }));
}

function createUnderBridgeFeatures(path: WalkedPath): Feature[] {
  return findSections(path.overpassSpans, STRUCTURE_LIMITS).map(section => ({
    type: 'underpass',
    ...locateSection(path, section),
    isUnderBridge: true,
  }));
}

/** Returns the segments in open squares, each with its edge as the walker meets it. */
function listSquareParts({ graph, segments }: WalkedPath) {
  return segments
    .filter(({ segment }) => graph.isInSquareBySegment[segment])
    .map(({ segment, edge, startOffsetM, endOffsetM }) => {
      const storedEdge = graph.guideEdgeBySquareSegment.get(segment) ?? null;
      const guideEdge =
        storedEdge && !isForwardArm(edge.arm)
          ? { type: storedEdge.type, side: getOppositeSide(storedEdge.side) }
          : storedEdge;
      return { startOffsetM, endOffsetM, guideEdge };
    });
}

/** Announces each edge to follow, and the start of a square where no edge begins. */
function createSquareFeatures(path: WalkedPath): Feature[] {
  return findSections(listSquareParts(path), SQUARE_LIMITS).flatMap(square => {
    const edgeFeatures = findSections(
      square.parts.filter(part => part.guideEdge),
      GUIDE_EDGE_LIMITS,
      ({ guideEdge: previous }, { guideEdge }) =>
        previous?.type === guideEdge?.type && previous?.side === guideEdge?.side
    ).map((section): Feature => ({
      type: 'open_square',
      ...locateSection(path, section),
      guideEdge: section.parts[0].guideEdge,
    }));
    const unguidedM =
      (edgeFeatures[0]?.offsetM ?? square.endOffsetM) - square.startOffsetM;
    return unguidedM < SQUARE_LIMITS.minLengthM
      ? edgeFeatures
      : [
          {
            type: 'open_square',
            ...locateSection(path, square),
            guideEdge: null,
          },
          ...edgeFeatures,
        ];
  });
}

function crossesCycleway(graph: StreetGraph, visit: NodeVisit): boolean {
  const { node, incoming, outgoing } = visit;
  if (!graph.hasRailOrCyclewayByNode[node] || countNodeArms(graph, node) <= 2) {
    return false;
  }
  const backArm = getOppositeArm(incoming.arm);
  if (!incoming.roadSide || incoming.roadSide !== outgoing.roadSide) {
    return (
      findThroughArm(graph, backArm, outgoing.arm, isCycleway) !== undefined
    );
  }
  // A cycleway that joins a centerline crosses the sidewalk on its own side.
  const sidewalkSide = getOppositeSide(incoming.roadSide);
  return listArmsBySide(graph, backArm, outgoing.arm)[sidewalkSide].some(arm =>
    isCycleway(getArmWay(graph, arm))
  );
}

/** Records a cycleway at a curb in its road crossing. Returns the other cycleway crossings. */
function addCyclewayCrossings(
  path: WalkedPath,
  roadCrossings: CrossingFeature[]
): Feature[] {
  const separateOffsetsM: number[] = [];
  for (const visit of path.visits) {
    if (!crossesCycleway(path.graph, visit)) continue;
    const { offsetM } = visit;
    const crossing = roadCrossings.find(
      ({ offsetM: startOffsetM, lengthM }) =>
        offsetM >= startOffsetM - MAX_CYCLEWAY_GAP_M &&
        offsetM <= startOffsetM + lengthM + MAX_CYCLEWAY_GAP_M
    );
    if (crossing) {
      const position =
        offsetM < crossing.offsetM + crossing.lengthM / 2 ? 'near' : 'far';
      const { cyclewayPosition = position } = crossing;
      crossing.cyclewayPosition =
        cyclewayPosition === position ? position : 'both';
    } else {
      separateOffsetsM.push(offsetM);
    }
  }
  return groupConsecutive(
    separateOffsetsM,
    (previousM, offsetM) => offsetM - previousM <= MAX_CYCLEWAY_GAP_M
  ).map(([offsetM]) => ({
    type: 'cycleway_crossing',
    ...getPathPosition(path, offsetM),
    note: '',
  }));
}

/** A flush curb that leads onto a road which the route joins instead of crossing. */
function isSeparateFlushCurb(
  graph: StreetGraph,
  visit: NodeVisit,
  crossings: Crossing[]
): boolean {
  const { attributes, node, outgoing } = visit;
  if (attributes?.curb?.height !== 'flush') return false;
  const nextNode = graph.nodeByArm[getOppositeArm(outgoing.arm)];
  return (
    listRoadArms(graph, node).length === 0 &&
    listRoadArms(graph, nextNode).length > 0 &&
    !crossings.some(({ nearCurbVisit }) => nearCurbVisit === visit)
  );
}

function createFlushCurbFeatures(
  path: WalkedPath,
  crossings: Crossing[]
): Feature[] {
  return path.visits
    .filter(visit => isSeparateFlushCurb(path.graph, visit, crossings))
    .map(({ offsetM }) => ({
      type: 'flush_curb',
      ...getPathPosition(path, offsetM),
      note: '',
    }));
}

/** Returns the nodes at which the path itself starts or ends. A connector can pass through their barriers. */
function listEndNodes({ graph, edges, points }: WalkedPath) {
  const lastArm = getOppositeArm(edges[edges.length - 1].arm);
  return [
    { node: graph.nodeByArm[edges[0].arm], point: points[0] },
    { node: graph.nodeByArm[lastArm], point: points[points.length - 1] },
  ]
    .filter(
      ({ node, point }) =>
        getPlaneDistanceM(point, getNodePoint(graph, node)) <=
        MAX_END_NODE_GAP_M
    )
    .map(({ node, point }) => ({
      attributes: graph.attributesByNode.get(node),
      offsetM: point.offsetM,
    }));
}

function createBarrierFeatures(path: WalkedPath): Feature[] {
  const features: Feature[] = [];
  for (const { attributes, offsetM } of [
    ...path.visits,
    ...listEndNodes(path),
  ]) {
    const barrierType = attributes?.barrierType;
    if (!barrierType) continue;
    const position = getPathPosition(path, offsetM);
    features.push({ type: 'barrier', ...position, note: '', barrierType });
  }
  return features;
}

/** Also sets `cyclewayPosition` in `crossingFeatures`. */
export function createHazardFeatures(
  path: WalkedPath,
  crossings: Crossing[],
  crossingFeatures: CrossingFeature[]
): Feature[] {
  return [
    ...addCyclewayCrossings(path, crossingFeatures),
    ...createBarrierFeatures(path),
    ...createFlushCurbFeatures(path, crossings),
    ...createStructureFeatures(path, 'underpass'),
    ...createUnderBridgeFeatures(path),
    ...createStructureFeatures(path, 'bridge'),
    ...createSharedPathFeatures(path, crossingFeatures),
    ...createSquareFeatures(path),
  ];
}
