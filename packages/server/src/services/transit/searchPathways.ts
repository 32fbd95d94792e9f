// Finds the fastest path between two doors or platforms along a feed's pathways.

import {
  isStairway,
  WALKING_SPEED_MPS,
  type RoutePreferences,
  type StationStep,
} from '@shoreline/shared';
import { minIndex } from 'd3-array';
import type { PathwayRecord } from '../../db/tables/feedRecords';
import type { Feed } from './network/types';

/** The time to find the start of a pathway. It also favors paths with fewer steps. */
const ORIENTATION_SEC = 5;
const SEC_PER_STAIR = 1;
/** Applies to a pathway without a length, a stair count or a traversal time. */
const DEFAULT_SEC_BY_TYPE: Record<StationStep['type'], number> = {
  walkway: 20,
  ramp: 20,
  stairs: 25,
  moving_walkway: 40,
  escalator: 40,
  elevator: 75,
  fare_gate: 15,
  exit_gate: 5,
};

/** The last pathway of the fastest path to a node. */
export interface PathwayLabel {
  durationSec: number;
  pathway: PathwayRecord;
  previous: PathwayLabel | null;
}

type LabelByNodeId = Map<string, PathwayLabel>;

interface SearchResult extends Pick<
  RoutePreferences,
  'walkingPace' | 'avoidStairs'
> {
  labelByNodeId: LabelByNodeId;
}

/** Keyed by the pathways that leave the source node. */
const resultsBySource = new WeakMap<PathwayRecord[], SearchResult[]>();

function getPathwaySec(
  { step, traversalSec }: PathwayRecord,
  { walkingPace }: RoutePreferences
): number {
  const { type, distanceM = 0, stairCount = 0 } = step;
  const knownSec = Math.max(
    traversalSec ?? 0,
    type === 'elevator' ? 0 : distanceM / WALKING_SPEED_MPS[walkingPace],
    stairCount * SEC_PER_STAIR
  );
  return ORIENTATION_SEC + (knownSec || DEFAULT_SEC_BY_TYPE[type]);
}

/** Dijkstra's algorithm. It does not continue through a door, since pathways do not describe the crossings outside. */
function searchFrom(
  feed: Feed,
  sourceId: string,
  preferences: RoutePreferences
): LabelByNodeId {
  const labelByNodeId: LabelByNodeId = new Map();
  // A FlatQueue of objects would deoptimize the typed one of the street search, which shares its code.
  const queue: PathwayLabel[] = [];

  function expandNode(nodeId: string, previous: PathwayLabel | null): void {
    for (const pathway of feed.pathwaysByFromId.get(nodeId) ?? []) {
      if (preferences.avoidStairs && isStairway(pathway.step)) continue;
      const durationSec =
        (previous?.durationSec ?? 0) + getPathwaySec(pathway, preferences);
      queue.push({ durationSec, pathway, previous });
    }
  }

  expandNode(sourceId, null);
  while (queue.length > 0) {
    const index = minIndex(queue, ({ durationSec }) => durationSec);
    const [label] = queue.splice(index, 1);
    const { toId } = label.pathway;
    if (toId === sourceId || labelByNodeId.has(toId)) continue;
    labelByNodeId.set(toId, label);
    if (feed.stopById.get(toId)?.kind !== 'entrance') expandNode(toId, label);
  }
  return labelByNodeId;
}

/** Returns undefined when no pathways that `preferences` allow connect the two. Searches are memoized. */
export function searchPathways(
  feed: Feed,
  fromId: string,
  toId: string,
  preferences: RoutePreferences
): PathwayLabel | undefined {
  const source = feed.pathwaysByFromId.get(fromId);
  if (!source) return undefined;
  const { walkingPace, avoidStairs } = preferences;
  const results = resultsBySource.get(source) ?? [];
  let result = results.find(
    other =>
      other.walkingPace === walkingPace && other.avoidStairs === avoidStairs
  );
  if (!result) {
    const labelByNodeId = searchFrom(feed, fromId, preferences);
    result = { walkingPace, avoidStairs, labelByNodeId };
    resultsBySource.set(source, [...results, result]);
  }
  return result.labelByNodeId.get(toId);
}

/** Joins consecutive walkways, because a cane finds nothing where one ends and the next begins. */
export function listPathwaySteps({
  pathway: { step },
  previous,
}: PathwayLabel): StationStep[] {
  const steps = previous ? listPathwaySteps(previous) : [];
  const lastStep = steps.at(-1);
  const continuesWalkway =
    step.type === 'walkway' &&
    lastStep?.type === 'walkway' &&
    !lastStep.endsOnPlatform;
  if (!continuesWalkway) return [...steps, step];
  return steps.with(-1, {
    ...step,
    distanceM:
      step.distanceM &&
      lastStep.distanceM &&
      step.distanceM + lastStep.distanceM,
    sign: step.sign ?? lastStep.sign,
  });
}
