import type { FormatContext, Leg, RideLeg } from '@shoreline/shared';
import { formatTimeOfDay } from '../time/formatTime';
import { formatServiceName } from '../transit/formatDepartures';
import { listRiddenCalls } from './rideTiming';

/** A walk in progress and the ride that follows it. */
export interface Connection {
  /** The estimated wall time at which the walk ends. */
  walkEndMs: number;
  ride: RideLeg;
  legsAfterRide: Leg[];
}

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

function getPlannedDepartureMs(ride: RideLeg): number {
  return Date.parse(listRiddenCalls(ride)[0].expectedDepartureAt);
}

export function isConnectionAtRisk({ walkEndMs, ride }: Connection): boolean {
  const accessPathMs = (ride.accessPath?.durationSec ?? 0) * 1000;
  return walkEndMs + accessPathMs > getPlannedDepartureMs(ride);
}

/** States the planned times. For a connection at risk, a warning replaces the end time. */
export function formatConnection(
  connection: Connection,
  context: FormatContext
): string {
  const { ride, legsAfterRide } = connection;
  const key = isConnectionAtRisk(connection) ? 'atRisk' : 'planned';
  return context.t(`journey.connection.${key}`, {
    service: formatServiceName(ride.trip, context),
    departureTime: formatTimeOfDay(getPlannedDepartureMs(ride), context),
    endTime: formatTimeOfDay(
      getPlannedEndMs([ride, ...legsAfterRide]),
      context
    ),
  });
}
