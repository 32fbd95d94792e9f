import {
  getPlaneDistanceM,
  type BlockEnd,
  type PlanePoint,
  type StreetMap,
} from '@shoreline/shared';
import type { RegionStreetMap } from './buildStreetMap';

/** Returns every block that can reach within `radiusM` of `center`, whole and with the intersections at its ends. */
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

  const blocks = region.blocks
    .filter(
      ({ midpoint, reachM }) =>
        getPlaneDistanceM(center, midpoint) <= radiusM + reachM
    )
    .map(({ block }) => ({
      ...block,
      start: reindexEnd(block.start),
      end: reindexEnd(block.end),
    }));
  return {
    blocks,
    intersections: [...indexByRegionIndex.keys()].map(
      index => region.intersections[index]
    ),
  };
}
