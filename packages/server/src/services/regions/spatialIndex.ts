import { getDistanceM, type Coordinates } from '@shoreline/shared';
import CheapRuler from 'cheap-ruler';
import { least } from 'd3-array';
import Flatbush from 'flatbush';
import { getBoundsAround } from './boundingBox';
import type { BoundingBox } from './types';

/** Returns a search for the `items` whose bounds intersect a box. */
export function createBoundsSearch<Item>(
  items: Item[],
  getBounds: (item: Item) => BoundingBox
): (bounds: BoundingBox) => Item[] {
  // Flatbush rejects an item count of 0.
  if (items.length === 0) return () => [];
  const tree = new Flatbush(items.length);
  for (const item of items) {
    const { minLon, minLat, maxLon, maxLat } = getBounds(item);
    tree.add(minLon, minLat, maxLon, maxLat);
  }
  tree.finish();
  return ({ minLon, minLat, maxLon, maxLat }) =>
    tree.search(minLon, minLat, maxLon, maxLat).map(index => items[index]);
}

/** Returns the `items` within `radiusM` of `center`, nearest first. */
export function selectWithinRadius<Item extends Coordinates>(
  items: Item[],
  center: Coordinates,
  radiusM: number
): Item[] {
  return items
    .map(item => ({ item, distanceM: getDistanceM(center, item) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ item }) => item);
}

export function findNearestPoint<Point extends Coordinates>(
  points: Point[],
  origin: Coordinates
): Point | undefined {
  const ruler = new CheapRuler(origin.lat, 'meters');
  return least(points, ({ lon, lat }) =>
    ruler.distance([origin.lon, origin.lat], [lon, lat])
  );
}

/** Returns the items within `radiusM` of `center`, nearest first. */
export type RadiusSearch<Item> = (
  center: Coordinates,
  radiusM: number
) => Item[];

export function createRadiusSearch<Item extends Coordinates>(
  items: Item[]
): RadiusSearch<Item> {
  const searchBounds = createBoundsSearch(items, ({ lat, lon }) => ({
    minLat: lat,
    minLon: lon,
    maxLat: lat,
    maxLon: lon,
  }));
  return (center, radiusM) =>
    selectWithinRadius(
      searchBounds(getBoundsAround([center], radiusM)),
      center,
      radiusM
    );
}
