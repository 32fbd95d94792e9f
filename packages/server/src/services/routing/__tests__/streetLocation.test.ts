import { describe, expect, it } from 'vitest';
import { getMapCoordinates, type Offset } from '../../../../test/osmFixtures';
import { describeStreetLocation } from '../streetLocation';
import {
  buildStreetGraph,
  createMap,
  FOOTWAY,
  SIDEWALK_CROSSROADS,
} from './routeFixtures';

async function describeOffset(offset: Offset) {
  const graph = await buildStreetGraph(
    createMap({
      ...SIDEWALK_CROSSROADS,
      '0,100 -90,140': { highway: 'tertiary', name: 'Quay Road' },
      '500,0 500,100': FOOTWAY,
      '450,-9 550,-9 550,120 450,120 450,-9': {
        leisure: 'park',
        name: 'Heron Park',
      },
    })
  );
  return describeStreetLocation(graph, getMapCoordinates(offset));
}

describe('describeStreetLocation', () => {
  it('gives the street and the next cross street each way, nearest first', async () => {
    expect(await describeOffset([9, 70])).toEqual({
      streetName: 'Alder Street',
      crossStreets: [
        { name: 'Quay Road', distanceM: 30 },
        { name: 'Mill Lane', distanceM: 70 },
      ],
    });
  });

  it('names the park of an unnamed path', async () => {
    expect(await describeOffset([505, 50])).toEqual({
      streetName: 'Heron Park',
      crossStreets: [],
    });
  });

  it('gives no name far from every street', async () => {
    expect(await describeOffset([0, 900])).toEqual({
      streetName: null,
      crossStreets: [],
    });
  });
});
