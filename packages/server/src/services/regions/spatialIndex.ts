import { getDistanceM, type Coordinates } from '@shoreline/shared';
import CheapRuler from 'cheap-ruler';
import { least, merge, range } from 'd3-array';
import Flatbush from 'flatbush';
import { mapInSlices } from '../../timeSlices';
import { getBoundsAround } from './boundingBox';
import type { BoundingBox } from './types';

/** A tree is built synchronously, in about a microsecond for each item. */
const ITEMS_PER_SLICED_TREE = 5000;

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

function getPointBounds({ lat, lon }: Coordinates): BoundingBox {
  return { minLat: lat, minLon: lon, maxLat: lat, maxLon: lon };
}

function toRadiusSearch<Item extends Coordinates>(
  searchBounds: (bounds: BoundingBox) => Item[]
): RadiusSearch<Item> {
  return (center, radiusM) =>
    selectWithinRadius(
      searchBounds(getBoundsAround([center], radiusM)),
      center,
      radiusM
    );
}

export function createRadiusSearch<Item extends Coordinates>(
  items: Item[]
): RadiusSearch<Item> {
  return toRadiusSearch(createBoundsSearch(items, getPointBounds));
}

/** Like createRadiusSearch, but builds several trees and lets requests run between them. */
export async function createRadiusSearchInSlices<Item extends Coordinates>(
  items: Item[]
): Promise<RadiusSearch<Item>> {
  const searches = await mapInSlices(
    range(0, items.length, ITEMS_PER_SLICED_TREE),
    start =>
      createBoundsSearch(
        items.slice(start, start + ITEMS_PER_SLICED_TREE),
        getPointBounds
      )
  );
  return toRadiusSearch(bounds =>
    merge<Item>(searches.map(searchBounds => searchBounds(bounds)))
  );
}
