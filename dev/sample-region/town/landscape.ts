import { offsetPolyline } from '../geometry/polylines';
import { createCurve, createRing } from '../geometry/shapes';
import type { PlanNode, PlanWay } from './types';

export const RIVER_WIDTH_M = 70;

export const RIVER: PlanWay = {
  tags: { waterway: 'river', name: 'Sedge River' },
  points: createCurve(
    [540, 1400],
    [640, 950],
    [760, 650],
    [850, 350],
    [860, 50],
    [805, -250],
    [795, -550],
    [900, -850],
    [1100, -1400]
  ),
};

export const WATER_AREAS: PlanWay[] = [
  {
    tags: { natural: 'water', water: 'river' },
    points: createRing(
      ...offsetPolyline(RIVER.points, RIVER_WIDTH_M / 2),
      ...offsetPolyline(RIVER.points, -RIVER_WIDTH_M / 2).reverse()
    ),
  },
  {
    tags: { natural: 'water', water: 'pond', name: 'Willow Pond' },
    points: createCurve(
      ...createRing(
        [-265, -320],
        [-225, -275],
        [-165, -295],
        [-170, -345],
        [-230, -360]
      )
    ),
  },
];

export const OPEN_SPACES: PlanWay[] = [
  {
    tags: { leisure: 'park', name: 'Linden Green' },
    points: createRing([110, 10], [240, 10], [240, 130], [110, 130]),
  },
  {
    tags: { leisure: 'park', name: 'Heron Park' },
    points: createRing([-360, -470], [-70, -470], [-70, -150], [-360, -150]),
  },
  {
    tags: { leisure: 'park', name: 'Eastbank Meadows' },
    points: createRing(
      [905, 15],
      [1075, 42],
      [1075, 330],
      [990, 640],
      [815, 635],
      [895, 360]
    ),
  },
  {
    tags: { amenity: 'marketplace', name: 'Farmers Market' },
    points: createRing([262, 156], [398, 156], [398, 203], [262, 203]),
  },
];

export const NEIGHBORHOODS: PlanNode[] = [
  { point: [490, 215], tags: { place: 'neighbourhood', name: 'Old Town' } },
  { point: [-40, -620], tags: { place: 'neighbourhood', name: 'Saltmarsh' } },
];
