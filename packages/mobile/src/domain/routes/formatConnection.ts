import type { FormatContext, Leg, RideLeg } from '@shoreline/shared';
import { formatTimeOfDay } from '../time/formatTime';
import { listRiddenCalls } from './rideTiming';

/** Returns the planned end of `legs`, which must include a ride. */
function getPlannedEndMs(legs: Leg[]): number {
  let endMs = 0;
  for (const leg of legs) {
    if (leg.type === 'walk') {
      endMs += leg.route.durationSec * 1000;
    } else {
      const calls = listRiddenCalls(leg);
      endMs =
        Date.parse(calls[calls.length - 1].expectedArrivalAt) +
        (leg.exitPath?.durationSec ?? 0) * 1000;
    }
  }
  return endMs;
}

/**
 * States the planned times for a walk to `ride` that ends at `walkEndMs`. When the walk
 * ends too late for the departure, a warning replaces the arrival time.
 */
export function formatConnection(
  walkEndMs: number,
  ride: RideLeg,
  legsAfterRide: Leg[],
  context: FormatContext
): string {
  const departureMs = Date.parse(listRiddenCalls(ride)[0].expectedDepartureAt);
  const platformArrivalMs =
    walkEndMs + (ride.accessPath?.durationSec ?? 0) * 1000;
  const departureTime = formatTimeOfDay(departureMs, context);
  if (platformArrivalMs > departureMs) {
    return context.t('journey.connectionAtRisk', { departureTime });
  }
  const endMs = getPlannedEndMs([ride, ...legsAfterRide]);
  return context.t('journey.connection', {
    departureTime,
    endTime: formatTimeOfDay(endMs, context),
  });
}
