import {
  getPlaneDistanceM,
  projectCoordinates,
  type BlockEnd,
  type PlanePoint,
  type StreetMap,
} from '@shoreline/shared';
import type { RegionStreetMap } from './buildStreetMap';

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

  const { circles } = region;
  const blocks = region.blocks
    .filter(
      (_block, index) =>
        getPlaneDistanceM(center, {
          eastM: circles.eastM[index],
          northM: circles.northM[index],
        }) <=
        radiusM + circles.radiusM[index]
    )
    .map(block => ({
      ...block,
      start: reindexEnd(block.start),
      end: reindexEnd(block.end),
    }));
  return {
    blocks,
    crossings: region.crossings.filter(
      crossing =>
        getPlaneDistanceM(
          center,
          projectCoordinates(region.projection, crossing)
        ) <= radiusM
    ),
    intersections: [...indexByRegionIndex.keys()].map(
      index => region.intersections[index]
    ),
  };
}
