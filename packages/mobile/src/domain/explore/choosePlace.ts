import { getTurnAngleDeg, GROUP_BY_CATEGORY } from '@shoreline/shared';
import type { NearbyPlace } from './nearbyPlaces';

/** A larger angle from the direction of travel rounds to 4 through 8 o'clock. */
const MAX_AHEAD_ANGLE_DEG = 105;
/** A place directly beside the walker ranks as one that is this much farther straight ahead. */
const SIDE_PENALTY_M = 12;
/** A dense street has more places than can be spoken, so the category shifts a place's rank by this distance. */
const CATEGORY_PENALTY_M = 20;

function getCategoryPenaltyM({ category }: NearbyPlace): number {
  if (GROUP_BY_CATEGORY[category] === 'transit') return -CATEGORY_PENALTY_M;
  return category === 'office' || category === 'service'
    ? CATEGORY_PENALTY_M
    : 0;
}

function getAngleDeg(
  { bearingDeg }: NearbyPlace,
  directionDeg: number | null
): number {
  return directionDeg === null
    ? 0
    : Math.abs(getTurnAngleDeg(directionDeg, bearingDeg));
}

/** Returns the place to announce next: near and ahead, and never one that a walker on `courseDeg` has passed. */
export function choosePlace(
  places: NearbyPlace[],
  courseDeg: number | null,
  headingDeg: number | null
): NearbyPlace | null {
  const getCostM = (place: NearbyPlace) =>
    place.distanceM +
    getCategoryPenaltyM(place) +
    (SIDE_PENALTY_M * getAngleDeg(place, headingDeg ?? courseDeg)) / 90;
  const [place = null] = places
    .filter(
      candidate => getAngleDeg(candidate, courseDeg) < MAX_AHEAD_ANGLE_DEG
    )
    .sort((first, second) => getCostM(first) - getCostM(second));
  return place;
}
