// Converts pathways.txt to directed edges, each with the step that a passenger takes on it.

import type { StationStep } from '@shoreline/shared';
import type { PathwayRecord } from '../../../db/tables/feedRecords';
import type { GtfsArchive } from './GtfsArchive';
import type { GtfsRow } from './GtfsRow';
import type { GtfsFile } from './parseRows';

const PATHWAYS_FILE: GtfsFile = {
  name: 'pathways.txt',
  requiredColumns: ['from_stop_id', 'to_stop_id', 'pathway_mode'],
  presence: 'supplementary',
};
const LEVELS_FILE: GtfsFile = {
  name: 'levels.txt',
  requiredColumns: ['level_id', 'level_index'],
  presence: 'supplementary',
};

/** In the order of `pathway_mode`, which starts at 1. */
const STEP_TYPES = [
  'walkway',
  'stairs',
  'moving_walkway',
  'escalator',
  'elevator',
  'fare_gate',
  'exit_gate',
] as const;
const VERTICAL_STEP_TYPES = ['ramp', 'stairs', 'escalator', 'elevator'];
/** Accessibility standards define a ramp as steeper than 1:20. */
const MAX_WALKWAY_SLOPE = 0.05;
const MAX_MAGNITUDE = 10_000;

/** A row of stops.txt at which a pathway can end. */
export interface PathwayNode {
  /** For a boarding area, the id of its platform. */
  id: string;
  levelId: string;
  isPlatform: boolean;
}

interface Level {
  id: string;
  index: number;
  name: string;
}

/** Feeds write an unknown value as 0 or leave it empty. */
function getNonzeroNumber(row: GtfsRow, column: string, min = -MAX_MAGNITUDE) {
  if (!row.getText(column)) return undefined;
  return row.getNumber(column, min, MAX_MAGNITUDE) || undefined;
}

/** Each of `rises` is positive for up. Returns undefined when they are all 0 or contradict each other. */
function getDirection(rises: number[]): StationStep['direction'] {
  const isUp = rises.some(rise => rise > 0);
  const isDown = rises.some(rise => rise < 0);
  if (isUp === isDown) return undefined;
  return isUp ? 'up' : 'down';
}

function parseStep(
  row: GtfsRow,
  isReversed: boolean,
  fromLevel: Level | undefined,
  toLevel: Level | undefined
): StationStep {
  const mode = row.getInteger('pathway_mode', 1, STEP_TYPES.length);
  const slope = getNonzeroNumber(row, 'max_slope') ?? 0;
  const stairCount = Math.round(getNonzeroNumber(row, 'stair_count') ?? 0);
  const isRamp =
    STEP_TYPES[mode - 1] === 'walkway' && Math.abs(slope) > MAX_WALKWAY_SLOPE;
  const type = isRamp ? 'ramp' : STEP_TYPES[mode - 1];
  const rises = [
    ...[stairCount, slope].map(rise => (isReversed ? -rise : rise)),
    fromLevel && toLevel ? toLevel.index - fromLevel.index : 0,
  ];
  const signColumn = isReversed ? 'reversed_signposted_as' : 'signposted_as';
  return {
    type,
    distanceM: getNonzeroNumber(row, 'length', 0),
    direction: VERTICAL_STEP_TYPES.includes(type)
      ? getDirection(rises)
      : undefined,
    stairCount: (type === 'stairs' && Math.abs(stairCount)) || undefined,
    levelName: (type === 'elevator' && toLevel?.name) || undefined,
    sign: row.getName(signColumn) || undefined,
  };
}

export async function readPathways(
  archive: GtfsArchive,
  nodeByStopId: Map<string, PathwayNode>
): Promise<PathwayRecord[]> {
  const levels = await archive.readRecords<Level>(LEVELS_FILE, row => ({
    id: row.getRequiredText('level_id'),
    index: row.getNumber('level_index', -MAX_MAGNITUDE, MAX_MAGNITUDE),
    name: row.getName('level_name'),
  }));

  function parsePathway(row: GtfsRow, isReversed: boolean): PathwayRecord {
    const nodes = ['from_stop_id', 'to_stop_id'].map(column =>
      row.getReference(column, nodeByStopId)
    );
    const [from, to] = isReversed ? nodes.reverse() : nodes;
    const step = parseStep(
      row,
      isReversed,
      levels.recordById.get(from.levelId),
      levels.recordById.get(to.levelId)
    );
    const traversalSec = getNonzeroNumber(row, 'traversal_time', 0);
    return {
      fromId: from.id,
      toId: to.id,
      traversalSec: traversalSec ? Math.ceil(traversalSec) : null,
      step: { ...step, endsOnPlatform: to.isPlatform || undefined },
    };
  }

  const pathways: PathwayRecord[] = [];
  await archive.readRows(PATHWAYS_FILE, row => {
    const isBidirectional = row.getOptionalInteger('is_bidirectional') === 1;
    pathways.push(parsePathway(row, false));
    if (isBidirectional) pathways.push(parsePathway(row, true));
  });
  return pathways;
}
