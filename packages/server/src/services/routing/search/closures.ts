// Keeps paths off whatever is closed when the walker reaches it, and off railway platforms.
// Few paths meet either, so each path is checked after its search, which is then repeated.

import type { OpeningState } from '@shoreline/shared';
import { min } from 'd3-array';
import { getArmEdge, getArmWay } from '../graph/edges';
import { NO_INDEX, type AccessSchedule } from '../graph/streetData';
import type { StreetGraph } from '../graph/streetGraph';
import type { WalkingNetwork } from '../walkingNetwork';
import { getArcCostM, listNodeArcs } from './arcs';
import {
  getWalkedLengthM,
  type Path,
  type PathQuery,
  type Terminal,
} from './pathFinder';
import { getScheduleState, getWorstState } from './schedules';

const MAX_RETRY_COUNT = 20;

export interface WalkTiming {
  departAtMs: number;
  speedMps: number;
  /** A way must stay open for this multiple of the walking time to it. */
  delayFactor: number;
}

export type SearchFailure = 'route_closed' | 'unreachable';

export function isFailure(
  result: object | SearchFailure
): result is SearchFailure {
  return typeof result === 'string';
}

/** Arcs and nodes to exclude from a search. Only a `closed` one rules a path out when there is no other. */
export interface Restriction {
  reason: 'closed' | 'unknown' | 'platform';
  arcs: number[];
  nodes: number[];
}

/** Returns the worse of the states at the earliest and the latest time of passing the part. */
function getStateOnArrival(
  graph: StreetGraph,
  { schedule, startOffsetM, endOffsetM }: ScheduledPart,
  { departAtMs, speedMps, delayFactor }: WalkTiming
): OpeningState {
  const states = [startOffsetM, endOffsetM * delayFactor].map(offsetM =>
    getScheduleState(
      schedule,
      graph.projection.center,
      departAtMs + (offsetM / speedMps) * 1000
    )
  );
  return getWorstState(states);
}

/** A gate, or consecutive ways with one schedule. */
interface ScheduledPart {
  schedule: AccessSchedule;
  gateNode: number | null;
  startOffsetM: number;
  endOffsetM: number;
}

function listScheduledParts({ graph, arcs }: WalkingNetwork, path: Path) {
  const parts: ScheduledPart[] = [];
  let wayPart: ScheduledPart | undefined;
  let endOffsetM = 0;
  path.arcs.forEach((arc, index) => {
    const startOffsetM = endOffsetM;
    endOffsetM += getWalkedLengthM(arcs, path, index);
    if (!arcs.isConditionalByArc[arc]) {
      wayPart = undefined;
      return;
    }
    const gateNode = graph.nodeByArm[arcs.armByArc[arc]];
    const gateSchedule = graph.attributesByNode.get(gateNode)?.schedule;
    if (gateSchedule && index > 0) {
      parts.push({
        schedule: gateSchedule,
        gateNode,
        startOffsetM,
        endOffsetM: startOffsetM,
      });
    }
    const { schedule } = getArmWay(graph, arcs.armByArc[arc]);
    if (wayPart && wayPart.schedule.key === schedule?.key) {
      wayPart.endOffsetM = endOffsetM;
    } else {
      wayPart = schedule && {
        schedule,
        gateNode: null,
        startOffsetM,
        endOffsetM,
      };
      if (wayPart) parts.push(wayPart);
    }
  });
  return parts;
}

function findClosures(
  network: WalkingNetwork,
  path: Path,
  timing: WalkTiming
): Restriction[] {
  return listScheduledParts(network, path).flatMap(part => {
    const reason = getStateOnArrival(network.graph, part, timing);
    if (reason === 'open') return [];
    const { schedule, gateNode } = part;
    const { arcs = [], nodes = [] } =
      network.groupByScheduleKey.get(schedule.key) ?? {};
    const { center } = network.graph.projection;
    // When a schedule closes during the walk, a gate nearer to the start can still be open.
    if (getScheduleState(schedule, center, timing.departAtMs) === 'closed') {
      return { reason, arcs, nodes };
    }
    return gateNode === null
      ? { reason, arcs, nodes: [] }
      : { reason, arcs: [], nodes: [gateNode] };
  });
}

function isPlatformArc({ graph, arcs }: WalkingNetwork, arc: number): boolean {
  return (
    arcs.isConditionalByArc[arc] === 1 &&
    getArmWay(graph, arcs.armByArc[arc]).isRailPlatform === true
  );
}

/** A path may start or end on a platform. */
function findPlatformShortcuts(
  network: WalkingNetwork,
  path: Path
): Restriction[] {
  const isOffPlatform = (arc: number) => !isPlatformArc(network, arc);
  const arcs = path.arcs
    .slice(
      path.arcs.findIndex(isOffPlatform),
      path.arcs.findLastIndex(isOffPlatform)
    )
    .filter(arc => isPlatformArc(network, arc));
  return arcs.length > 0 ? [{ reason: 'platform', arcs, nodes: [] }] : [];
}

function findRestrictions(
  network: WalkingNetwork,
  path: Path,
  timing: WalkTiming
): Restriction[] {
  return path.arcs.some(arc => network.arcs.isConditionalByArc[arc])
    ? [
        ...findClosures(network, path, timing),
        ...findPlatformShortcuts(network, path),
      ]
    : [];
}

function isClosure({ reason }: Restriction): boolean {
  return reason === 'closed';
}

function includesRestriction(
  restrictions: Restriction[],
  { reason, arcs, nodes }: Restriction
): boolean {
  return restrictions.some(
    other =>
      other.reason === reason &&
      other.arcs[0] === arcs[0] &&
      other.nodes[0] === nodes[0]
  );
}

/** Omits the terminals on excluded arcs, and those on a platform that is not the nearest way. */
function selectTerminals<End extends Terminal>(
  network: WalkingNetwork,
  terminals: End[],
  excludedArcs: Set<number>
): End[] {
  const minOffPlatformCostM =
    min(terminals, ({ arc, costM }) =>
      isPlatformArc(network, arc) ? undefined : costM
    ) ?? Infinity;
  return terminals.filter(({ arc, costM }) =>
    isPlatformArc(network, arc)
      ? costM < minOffPlatformCostM
      : !excludedArcs.has(arc)
  );
}

/**
 * Returns true when `excluded`, and stairs if the query excludes them, disconnect its targets from its
 * sources and from the rest of the network. The path search would visit the whole region before it failed.
 */
function areTargetsIsolated(
  network: WalkingNetwork,
  { sources, targets, weights }: PathQuery<Terminal>,
  excluded: { arcs: Set<number>; nodes: Set<number> }
): boolean {
  const { graph, arcs } = network;
  const sourceArcs = sources.map(({ arc }) => arc);
  // A path that starts on an excluded arc can follow others.
  if (sourceArcs.some(arc => excluded.arcs.has(arc)))
    return targets.length === 0;
  const componentByEdge =
    weights.stairs === Infinity
      ? network.stairFreeComponentByEdge
      : network.alwaysOpenComponentByEdge;
  const connectedArcs = new Set(targets.map(({ arc }) => arc));
  for (const arc of connectedArcs) {
    if (excluded.arcs.has(arc) || getArcCostM(arcs, weights, arc) === Infinity)
      continue;
    const arm = arcs.armByArc[arc];
    const isInNetwork = componentByEdge[getArmEdge(arm)] !== NO_INDEX;
    if (isInNetwork || sourceArcs.includes(arc)) return false;
    const node = graph.nodeByArm[arm];
    if (excluded.nodes.has(node) || arcs.costMByNode[node] === Infinity)
      continue;
    for (const outgoingArc of listNodeArcs(arcs, node)) {
      connectedArcs.add(arcs.reverseArcByArc[outgoingArc]);
    }
  }
  return true;
}

function findPathExcluding<Target extends Terminal>(
  network: WalkingNetwork,
  query: PathQuery<Target>,
  restrictions: Restriction[]
): Path<Target> | null {
  const excluded = {
    arcs: new Set(restrictions.flatMap(({ arcs }) => arcs)),
    nodes: new Set(restrictions.flatMap(({ nodes }) => nodes)),
  };
  const openSources = selectTerminals(network, query.sources, excluded.arcs);
  // A walker who is already on a closed way is led off it.
  const sources = openSources.length > 0 ? openSources : query.sources;
  const targets = selectTerminals(network, query.targets, excluded.arcs);
  const openQuery = { ...query, sources, targets };
  return areTargetsIsolated(network, openQuery, excluded)
    ? null
    : network.pathFinder.findPath(openQuery, excluded);
}

interface CheckedPath<Target extends Terminal> {
  path: Path<Target>;
  /** The restrictions that its search excluded. */
  excluded: Restriction[];
  /** The other restrictions on the path. */
  remaining: Restriction[];
}

function findPathWithoutClosures<Target extends Terminal>(
  network: WalkingNetwork,
  query: PathQuery<Target>,
  timing: WalkTiming,
  restrictions: Restriction[]
): CheckedPath<Target> | SearchFailure {
  const excluded = [...restrictions];
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT; retryCount += 1) {
    const path = findPathExcluding(network, query, excluded);
    if (!path) return retryCount === 0 ? 'unreachable' : 'route_closed';
    const remaining = findRestrictions(network, path, timing).filter(
      restriction => !includesRestriction(excluded, restriction)
    );
    if (!remaining.some(isClosure)) return { path, excluded, remaining };
    excluded.push(...remaining.filter(isClosure));
  }
  return 'route_closed';
}

/** `knownRestrictions` are excluded from the start, and a search that succeeds appends those that it avoided. */
export function findOpenPath<Target extends Terminal>(
  network: WalkingNetwork,
  query: PathQuery<Target>,
  timing: WalkTiming,
  knownRestrictions: Restriction[]
): Path<Target> | SearchFailure {
  let result = findPathWithoutClosures(
    network,
    query,
    timing,
    knownRestrictions
  );
  if (isFailure(result)) return result;
  // Each restriction is tried alone, so that an unavoidable one does not admit the others.
  const tried: Restriction[] = [];
  while (tried.length < MAX_RETRY_COUNT) {
    const restriction: Restriction | undefined = result.remaining.find(
      candidate => !includesRestriction(tried, candidate)
    );
    if (!restriction) break;
    tried.push(restriction);
    const restrictions: Restriction[] = [...result.excluded, restriction];
    const detour = findPathWithoutClosures(
      network,
      query,
      timing,
      restrictions
    );
    if (!isFailure(detour)) result = detour;
    // Stairs are preferred to a platform, and to a way that may be closed.
    else if (query.weights.stairs === Infinity) return 'route_closed';
  }
  knownRestrictions.push(...result.excluded.slice(knownRestrictions.length));
  return result.path;
}
