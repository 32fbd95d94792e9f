// Chooses the journeys that differ enough to be compared.

import { sort } from 'd3-array';
import { getWalkedM, MAX_EXTRA_COST_SEC } from './journeyRules';
import type { Journey } from './types';

export const MIN_TIME_ADVANTAGE_SEC = 180;
const MIN_WALKING_ADVANTAGE_M = 200;

function hasSameVehicles(first: Journey, second: Journey): boolean {
  return (
    first.rides.length === second.rides.length &&
    first.rides.every(
      ({ runs }, index) => runs[0].trip === second.rides[index].runs[0].trip
    )
  );
}

/** Returns true when `journey` has fewer transfers than `other`, or is noticeably faster or shorter on foot. */
function hasAdvantage(journey: Journey, other: Journey): boolean {
  return (
    journey.rides.length < other.rides.length ||
    other.elapsedSec - journey.elapsedSec >= MIN_TIME_ADVANTAGE_SEC ||
    getWalkedM(other) - getWalkedM(journey) >= MIN_WALKING_ADVANTAGE_M
  );
}

/**
 * `journeys` is in order of cost. Selects its first, then the fastest and then the others, as
 * long as each uses other vehicles than those before it and has an advantage over them.
 */
export function selectJourneys(
  journeys: Journey[],
  maxCount: number
): Journey[] {
  const distinctJourneys = journeys.filter(
    journey =>
      journey.costSec <= journeys[0].costSec + MAX_EXTRA_COST_SEC &&
      journeys.find(other => hasSameVehicles(journey, other)) === journey
  );
  const fastest = sort(distinctJourneys, ({ elapsedSec }) => elapsedSec).slice(
    0,
    1
  );
  const selected = distinctJourneys.slice(0, 1);
  for (const journey of [...fastest, ...distinctJourneys]) {
    if (selected.every(other => hasAdvantage(journey, other))) {
      selected.push(journey);
    }
  }
  return selected.slice(0, maxCount);
}
