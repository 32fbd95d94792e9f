import {
  CARDINAL_DIRECTIONS,
  getTurnAngleDeg,
  getTurnSide,
  GROUP_BY_CATEGORY,
  type Verbosity,
} from '@shoreline/shared';
import { MIN_DIRECTION_DISTANCE_M } from './formatNearbyPlace';
import type { NearbyPlace } from './nearbyPlaces';

/** A place directly beside the walker ranks as one that is this much farther straight ahead. */
const SIDE_PENALTY_M = 12;
/** A dense street has more places than can be spoken, so the category shifts a place's rank by this distance. */
const CATEGORY_PENALTY_M = 20;
/** With fewer places waiting, there is time to give each its category, distance and clock direction. */
const MIN_GROUP_SIZE = 3;
const MAX_GROUP_SIZE: Record<Verbosity, number> = {
  brief: 3,
  normal: 6,
  detailed: 8,
};
/** GPS error makes the side arbitrary for a place that is nearer to the line of travel. */
const MIN_SIDE_OFFSET_M = 4;

export function getSide(
  { bearingDeg, distanceM }: NearbyPlace,
  headingDeg: number | null
) {
  if (distanceM < MIN_DIRECTION_DISTANCE_M) return 'here';
  if (headingDeg === null)
    return CARDINAL_DIRECTIONS[Math.round(bearingDeg / 90) % 4];
  const angleDeg = getTurnAngleDeg(headingDeg, bearingDeg);
  const offsetM = distanceM * Math.sin((angleDeg * Math.PI) / 180);
  if (Math.abs(offsetM) >= MIN_SIDE_OFFSET_M && Math.abs(angleDeg) <= 135)
    return getTurnSide(angleDeg);
  return Math.abs(angleDeg) <= 90 ? 'ahead' : 'behind';
}

function getCategoryPenaltyM({ category }: NearbyPlace): number {
  if (GROUP_BY_CATEGORY[category] === 'transit') return -CATEGORY_PENALTY_M;
  return category === 'office' || category === 'service'
    ? CATEGORY_PENALTY_M
    : 0;
}

/** Returns the places of the next announcement, grouped by side. It prefers those that are near and ahead. */
export function choosePlaces(
  places: NearbyPlace[],
  headingDeg: number | null,
  verbosity: Verbosity
): NearbyPlace[] {
  const getAngleDeg = ({ bearingDeg }: NearbyPlace) =>
    Math.abs(getTurnAngleDeg(headingDeg ?? bearingDeg, bearingDeg));
  const getCostM = (place: NearbyPlace) =>
    place.distanceM +
    getCategoryPenaltyM(place) +
    (SIDE_PENALTY_M * getAngleDeg(place)) / 90;
  const chosenPlaces = [...places]
    .sort((first, second) => getCostM(first) - getCostM(second))
    .slice(0, places.length < MIN_GROUP_SIZE ? 1 : MAX_GROUP_SIZE[verbosity]);
  const sides = new Set(chosenPlaces.map(place => getSide(place, headingDeg)));
  return [...sides].flatMap(side =>
    chosenPlaces.filter(place => getSide(place, headingDeg) === side)
  );
}
