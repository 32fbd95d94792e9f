// An example of each hazard. Most are in the block between 1st and 2nd Avenue, south of Birch Street.

import type { Point } from '../geometry/points';
import { createLine, createRing } from '../geometry/shapes';
import type { PlanElement, PlanWay, Tags } from './types';

const FOOTWAY: Tags = { highway: 'footway' };
const FLUSH_CURB: Tags = {
  barrier: 'kerb',
  kerb: 'flush',
  tactile_paving: 'yes',
};

const WAY_ROWS: [Tags, Point[]][] = [
  [
    {
      highway: 'cycleway',
      foot: 'designated',
      segregated: 'no',
      name: 'Tannery Greenway',
    },
    createLine([-460, -148], [-460, -346], [-460, -354], [-460, -472]),
  ],
  [
    { ...FOOTWAY, name: 'Tanners Walk' },
    createLine([-512, -200], [-490, -200], [-378, -200]),
  ],
  [
    { highway: 'pedestrian', area: 'yes', name: 'Tannery Square' },
    createRing([-425, -230], [-425, -300], [-385, -300], [-385, -230]),
  ],
  [FOOTWAY, createLine([-425, -200], [-425, -230])],
  [FOOTWAY, createLine([-425, -300], [-425, -320], [-378, -320])],
  [
    { highway: 'busway', name: 'Depot Way', oneway: 'yes', lanes: '2' },
    createLine([-520, -350], [-370, -350]),
  ],
  [
    { ...FOOTWAY, ford: 'stepping_stones' },
    createLine([-512, -410], [-460, -410]),
  ],
  [
    { highway: 'primary_link', oneway: 'yes', lanes: '1' },
    createLine([-370, -440], [-378, -448], [-410, -480]),
  ],

  // At the Coast Line, west of Signal Box Path
  [FOOTWAY, createLine([-150, 648], [-150, 735])],
  [
    { ...FOOTWAY, tunnel: 'yes', layer: '-1' },
    createLine([-150, 735], [-150, 770]),
  ],
  [FOOTWAY, createLine([-150, 770], [-150, 872])],
  [
    { ...FOOTWAY, railway: 'platform' },
    createLine([-150, 735], [-140, 745], [-52, 745]),
  ],
];

export const HAZARD_WAYS: PlanWay[] = WAY_ROWS.map(([tags, points]) => ({
  tags,
  points,
}));

/** Each node is a vertex of one of HAZARD_WAYS. */
export const HAZARD_DETAILS: PlanElement[] = [
  {
    point: [-490, -200],
    tags: { barrier: 'gate', opening_hours: '06:00-22:00' },
  },
  {
    point: [-378, -448],
    tags: { highway: 'crossing', crossing: 'traffic_signals' },
  },
  { point: [-460, -346], tags: FLUSH_CURB },
  { point: [-460, -354], tags: FLUSH_CURB },
  {
    points: createRing([-425, -230], [-425, -300], [-445, -300], [-445, -230]),
    tags: { building: 'yes' },
  },

  // Beside and over the footway north of the underpass
  { points: createLine([-145, 785], [-145, 820]), tags: { barrier: 'fence' } },
  {
    points: createLine([-190, 825], [-110, 830]),
    tags: { railway: 'rail', name: 'Goods Line', bridge: 'yes', layer: '1' },
  },
];
