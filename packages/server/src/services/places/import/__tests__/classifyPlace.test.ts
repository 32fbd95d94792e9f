import { describe, expect, it } from 'vitest';
import { classifyPlace } from '../classifyPlace';

describe('classifyPlace', () => {
  it.each([
    [{ amenity: 'pharmacy', shop: 'convenience' }, 'pharmacy'],
    [{ amenity: 'cafe;bar' }, 'cafe'],
    [{ shop: 'kites' }, 'shop'],
    [{ railway: 'station' }, 'train_station'],
    [{ railway: 'station', station: 'subway' }, 'subway_station'],
    [{ tourism: 'museum', building: 'yes' }, 'museum'],
    [{ amenity: 'townhall', tourism: 'attraction' }, 'attraction'],
    [{ amenity: 'parking', building: 'yes' }, 'building'],
    [{ place: 'suburb' }, 'neighborhood'],
    [{ shop: 'vacant' }, null],
    [{ amenity: 'bicycle_rental' }, null],
    [{ amenity: 'pub', disused: 'yes' }, null],
  ])('classifies %j as %s', (tags, expectedCategory) => {
    expect(classifyPlace(tags)).toBe(expectedCategory);
  });
});
