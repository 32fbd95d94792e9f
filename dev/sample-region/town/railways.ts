import { createCurve } from '../geometry/shapes';
import type { PlanNode, PlanWay } from './types';

/** A street or path that crosses one of these on the ground gets a level crossing. */
export const RAILWAYS: PlanWay[] = [
  {
    tags: { railway: 'rail', name: 'Coast Line' },
    points: createCurve(
      [-1080, 720],
      [-370, 760],
      [330, 745],
      [700, 770],
      [1280, 860]
    ),
  },
  {
    tags: { railway: 'tram', usage: 'tourism', name: 'Heritage Tramway' },
    points: createCurve([1030, 70], [1035, 330], [965, 590]),
  },
];

export const TRAM_STOPS: PlanNode[] = [
  { point: [1030, 70], tags: { railway: 'tram_stop', name: 'Meadows South' } },
  { point: [965, 590], tags: { railway: 'tram_stop', name: 'Meadows North' } },
];
