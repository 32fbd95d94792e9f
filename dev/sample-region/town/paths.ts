// A path's end snaps to a sidewalk or a centerline-only street within 4 m.

import type { Point } from '../geometry/points';
import { createCurve, createLine, createRing } from '../geometry/shapes';
import type { PlanNode, PlanWay, Tags } from './types';

const FOOTWAY: Tags = { highway: 'footway', surface: 'asphalt' };
const GRAVEL_PATH: Tags = { highway: 'path', surface: 'fine_gravel' };
const FOOTBRIDGE: Tags = { ...FOOTWAY, bridge: 'yes', layer: '1' };
const ELEVATOR: Tags = { highway: 'elevator', level: '0;1' };

/** The stairs ascend in the direction of the way. */
function createStairsTags(stepCount: number, handrail: 'yes' | 'no'): Tags {
  return {
    highway: 'steps',
    incline: 'up',
    step_count: String(stepCount),
    handrail,
  };
}

const PATH_ROWS: [Tags, Point[]][] = [
  // Linden Green
  [FOOTWAY, createCurve([108, 8], [145, 35], [172, 67])],
  [createStairsTags(12, 'yes'), createLine([172, 67], [177, 73])],
  [FOOTWAY, createCurve([177, 73], [205, 105], [242, 132])],

  // Heron Park
  [
    { ...GRAVEL_PATH, name: 'Pond Loop' },
    createCurve(
      ...createRing(
        [-215, -240],
        [-130, -290],
        [-150, -380],
        [-260, -390],
        [-300, -300]
      )
    ),
  ],
  [FOOTWAY, createLine([-207, -148], [-215, -240])],
  [FOOTWAY, createLine([-68, -282], [-130, -290])],
  [GRAVEL_PATH, createCurve([-68, -472], [-120, -435], [-150, -380])],
  [GRAVEL_PATH, createCurve([-362, -472], [-300, -445], [-260, -390])],
  [GRAVEL_PATH, createCurve([-362, -148], [-335, -240], [-300, -300])],

  // Eastbank Meadows
  [{ ...FOOTWAY, name: 'Mill Footbridge' }, createLine([778, 148], [930, 148])],
  [
    { ...GRAVEL_PATH, name: 'River Walk' },
    createCurve([930, 8], [930, 148], [920, 350], [880, 510], [840, 645]),
  ],
  [GRAVEL_PATH, createCurve([920, 350], [1000, 370], [1080, 360])],

  // Orchard Hill
  [FOOTWAY, createLine([-706, 50], [-810, 45])],
  [createStairsTags(36, 'no'), createLine([-810, 45], [-828, 53])],
  [FOOTWAY, createLine([-828, 53], [-940, 110])],

  // Pedestrian level crossing of the Coast Line
  [{ ...FOOTWAY, name: 'Signal Box Path' }, createLine([-52, 648], [-52, 872])],

  // Footbridge at Central Station, with stairs and an elevator at each end
  [FOOTWAY, createLine([258, 648], [258, 700])],
  [createStairsTags(28, 'yes'), createLine([258, 700], [258, 715])],
  [FOOTWAY, createLine([258, 685], [272, 695], [272, 715])],
  [FOOTBRIDGE, createLine([272, 715], [258, 715], [258, 780], [272, 780])],
  [FOOTWAY, createLine([258, 810], [272, 800], [272, 780])],
  [createStairsTags(28, 'yes'), createLine([258, 795], [258, 780])],
  [FOOTWAY, createLine([258, 872], [258, 795])],
];

export const PATHS: PlanWay[] = PATH_ROWS.map(([tags, points]) => ({
  tags,
  points,
}));

export const ELEVATORS: PlanNode[] = [
  { point: [272, 715], tags: ELEVATOR },
  { point: [272, 780], tags: ELEVATOR },
];
