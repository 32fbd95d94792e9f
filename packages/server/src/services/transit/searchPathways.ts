// Finds the best path between two doors or platforms along a feed's pathways.

import {
  isStairway,
  WALKING_SPEED_MPS,
  type RoutePreferences,
  type StationStep,
} from '@shoreline/shared';
import { minIndex } from 'd3-array';
import type { PathwayRecord } from '../../db/tables/feedRecords';
import type { Feed } from './network/types';
import type { Outages } from './realtime/closures';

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

/** For a step that may be out of service. It exceeds a ride to the next station and back. */
const OUTAGE_PENALTY_SEC = 30 * 60;

export interface PathwayOptions extends Pick<Outages, 'headerByStepType'> {
  preferences: RoutePreferences;
}

/** The last pathway of the best path to a node. */
export interface PathwayLabel {
  durationSec: number;
  outagePenaltySec: number;
  pathway: PathwayRecord;
  previous: PathwayLabel | null;
}

type LabelByNodeId = Map<string, PathwayLabel>;

/** Keyed by the pathways that leave the source node, and then by the options of the search. */
const resultsBySource = new WeakMap<
  PathwayRecord[],
  Map<string, LabelByNodeId>
>();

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
  { preferences, headerByStepType }: PathwayOptions
): LabelByNodeId {
  const labelByNodeId: LabelByNodeId = new Map();
  // A FlatQueue of objects would deoptimize the typed one of the street search, which shares its code.
  const queue: PathwayLabel[] = [];

  function expandNode(nodeId: string, previous: PathwayLabel | null): void {
    for (const pathway of feed.pathwaysByFromId.get(nodeId) ?? []) {
      if (preferences.avoidStairs && isStairway(pathway.step)) continue;
      const durationSec =
        (previous?.durationSec ?? 0) + getPathwaySec(pathway, preferences);
      const outagePenaltySec = headerByStepType[pathway.step.type]
        ? OUTAGE_PENALTY_SEC
        : (previous?.outagePenaltySec ?? 0);
      queue.push({ durationSec, outagePenaltySec, pathway, previous });
    }
  }

  expandNode(sourceId, null);
  while (queue.length > 0) {
    const index = minIndex(
      queue,
      item => item.durationSec + item.outagePenaltySec
    );
    const [label] = queue.splice(index, 1);
    const { toId } = label.pathway;
    if (toId === sourceId || labelByNodeId.has(toId)) continue;
    labelByNodeId.set(toId, label);
    if (feed.stopById.get(toId)?.kind !== 'entrance') expandNode(toId, label);
  }
  return labelByNodeId;
}

/** Returns undefined when no pathways that `options` allow connect the two. Searches are memoized. */
export function searchPathways(
  feed: Feed,
  fromId: string,
  toId: string,
  options: PathwayOptions
): PathwayLabel | undefined {
  const source = feed.pathwaysByFromId.get(fromId);
  if (!source) return undefined;
  const { walkingPace, avoidStairs } = options.preferences;
  let key: string = walkingPace;
  if (avoidStairs) key += ' avoidStairs';
  for (const type in options.headerByStepType) key += ` ${type}`;
  let resultByKey = resultsBySource.get(source);
  if (!resultByKey) resultsBySource.set(source, (resultByKey = new Map()));
  if (!resultByKey.has(key))
    resultByKey.set(key, searchFrom(feed, fromId, options));
  return resultByKey.get(key)?.get(toId);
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
