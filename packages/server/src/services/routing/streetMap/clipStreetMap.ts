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
    const intersectionIndex =
      indexByRegionIndex.get(end.intersectionIndex) ?? indexByRegionIndex.size;
    indexByRegionIndex.set(end.intersectionIndex, intersectionIndex);
    return { ...end, intersectionIndex };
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
