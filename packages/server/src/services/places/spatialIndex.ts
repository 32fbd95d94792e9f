import { getDistanceM, type Coordinates } from '@shoreline/shared';
import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import { getBoundsAround } from '../regions/boundingBox';
import type { BoundingBox } from '../regions/types';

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

export function findNearestPoint(
  points: Coordinates[],
  origin: Coordinates
): Coordinates | undefined {
  const ruler = new CheapRuler(origin.lat, 'meters');
  let nearestPoint: Coordinates | undefined;
  let minDistanceM = Infinity;
  for (const point of points) {
    const distanceM = ruler.distance(
      [origin.lon, origin.lat],
      [point.lon, point.lat]
    );
    if (distanceM < minDistanceM) {
      minDistanceM = distanceM;
      nearestPoint = point;
    }
  }
  return nearestPoint;
}

/** Returns the items within `radiusM` of `center`, nearest first. */
export type RadiusSearch<Item> = (
  center: Coordinates,
  radiusM: number
) => Item[];

export function createRadiusSearch<Item extends Coordinates>(
  items: Item[]
): RadiusSearch<Item> {
  const searchBounds = createBoundsSearch(items, item =>
    getBoundsAround([item], 0)
  );
  return (center, radiusM) =>
    selectWithinRadius(
      searchBounds(getBoundsAround([center], radiusM)),
      center,
      radiusM
    );
}
