import type { BlockEnd, PlanePoint, StreetMap } from '@shoreline/shared';
import type { Circles, RegionStreetMap } from './buildStreetMap';

/** Returns the `items` whose circle comes within `distanceM` of `center`. */
function selectNearbyItems<Item>(
  items: Item[],
  { eastM, northM, radiusM }: Circles,
  center: PlanePoint,
  distanceM: number
): Item[] {
  const nearbyItems: Item[] = [];
  for (let index = 0; index < items.length; index++) {
    const squaredDistanceM2 =
      (eastM[index] - center.eastM) ** 2 + (northM[index] - center.northM) ** 2;
    if (squaredDistanceM2 <= (distanceM + radiusM[index]) ** 2)
      nearbyItems.push(items[index]);
  }
  return nearbyItems;
}

/** Returns the crossings within `radiusM` of `center`, and every block that can reach there, whole and with the intersections at its ends. */
export function clipStreetMap(
  region: RegionStreetMap,
  center: PlanePoint,
  radiusM: number
): StreetMap {
  const indexByRegionIndex = new Map<number, number>();
  function reindexEnd(end: BlockEnd): BlockEnd {
    if (!end) return null;
    const [regionIndex, armIndex] = end;
    const index =
      indexByRegionIndex.get(regionIndex) ?? indexByRegionIndex.size;
    indexByRegionIndex.set(regionIndex, index);
    return [index, armIndex];
  }

  const blocks = selectNearbyItems(
    region.blocks,
    region.blockCircles,
    center,
    radiusM
  ).map(block => ({
    ...block,
    start: reindexEnd(block.start),
    end: reindexEnd(block.end),
  }));
  return {
    blocks,
    crossings: selectNearbyItems(
      region.crossings,
      region.crossingCircles,
      center,
      radiusM
    ),
    intersections: [...indexByRegionIndex.keys()].map(
      index => region.intersections[index]
    ),
  };
}
