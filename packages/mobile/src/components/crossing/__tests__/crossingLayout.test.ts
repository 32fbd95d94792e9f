import type { CrossingFeature } from '@shoreline/shared';
import { listStrips } from '../crossingLayout';

const UNTAGGED_CROSSING: CrossingFeature = {
  type: 'crossing',
  lat: 45,
  lon: 10,
  offsetM: 0,
  note: '',
  crossedWayType: 'road',
  streetNames: [],
  control: 'unknown',
  lengthM: 14,
  hasTactilePaving: null,
  hasIsland: null,
  stageNumber: 1,
  stageCount: 1,
};

describe('listStrips', () => {
  it('has no lanes or tactile paving for an untagged crossing', () => {
    expect(listStrips(UNTAGGED_CROSSING)).toEqual([
      { type: 'sidewalk', hasTactilePaving: false },
      { type: 'road', laneCount: 1 },
      { type: 'sidewalk', hasTactilePaving: false },
    ]);
  });

  it('has tactile paving only at the curb where it is mapped', () => {
    expect(
      listStrips({ ...UNTAGGED_CROSSING, nearCurb: { hasTactilePaving: true } })
    ).toMatchObject([
      { hasTactilePaving: false },
      {},
      { hasTactilePaving: true },
    ]);
  });

  it.each<[Partial<CrossingFeature>, string]>([
    [{ stageCount: 2, hasIsland: true }, 'island road sidewalk'],
    [{ stageCount: 2, stageNumber: 2 }, 'sidewalk road island'],
    [{ hasIsland: true }, 'sidewalk road island road sidewalk'],
    [{ cyclewayPosition: 'near' }, 'sidewalk road cycleway sidewalk'],
    [{ crossedWayType: 'rail' }, 'sidewalk tracks sidewalk'],
  ])('lays out %j as "%s"', (fields, expectedTypes) => {
    const strips = listStrips({ ...UNTAGGED_CROSSING, ...fields });

    expect(strips.map(({ type }) => type).join(' ')).toBe(expectedTypes);
  });
});
