import type { FormatContext } from '@shoreline/shared';
import {
  getBoardingCall,
  getDepartureTime,
  getDestinationCall,
} from '../ride/selectors';
import { formatDisruption } from '../ride/waitingStatements';
import { joinSentences } from '../speech/speechText';
import { formatTimeOfDay } from '../time/formatTime';
import { formatServiceName } from '../transit/formatDepartures';
import {
  findLaterDisruption,
  getConnectionStatus,
  type Connection,
} from './connection';

/** Returns the time at which the route ends, or the first later ride that leaves too early. */
function formatRouteEnd(connection: Connection, format: FormatContext): string {
  const { t } = format;
  let endMs = connection.wallTimeMs;
  for (const leg of connection.legs) {
    if (leg.type === 'walk') {
      endMs += leg.route.durationSec * 1000;
      continue;
    }
    const { ride, accessPath, exitPath } = leg;
    const departureMs = getDepartureTime(ride, connection).timeMs;
    if (departureMs < endMs + (accessPath?.durationSec ?? 0) * 1000)
      return t('journey.connection.laterRideAtRisk', {
        service: formatServiceName(ride.trip, format),
      });
    const rideMs =
      Date.parse(getDestinationCall(ride).expectedArrivalAt) -
      Date.parse(getBoardingCall(ride).expectedDepartureAt);
    endMs = departureMs + rideMs + (exitPath?.durationSec ?? 0) * 1000;
  }
  return t('journey.connection.end', { time: formatTimeOfDay(endMs, format) });
}

/** States the departure and its source. */
function formatNextRide(connection: Connection, format: FormatContext): string {
  const { t } = format;
  const { ride } = connection.legs[0];
  const { type, departureMs } = getConnectionStatus(connection);
  if (type !== 'reachable' && type !== 'atRisk')
    return joinSentences([
      formatDisruption(ride, type, format),
      t('journey.connection.nextDeparture'),
    ]);
  const { kind } = getDepartureTime(ride, connection);
  return t(`journey.connection.${type}`, {
    service: formatServiceName(ride.trip, format),
    departure: t(`journey.connection.departure.${kind}`, {
      time: formatTimeOfDay(departureMs, format),
    }),
  });
}

/** The end of the route follows only when every ride can be caught. */
export function formatConnection(
  connection: Connection,
  format: FormatContext
): string {
  const later = findLaterDisruption(connection);
  const isReachable = getConnectionStatus(connection).type === 'reachable';
  return joinSentences([
    formatNextRide(connection, format),
    later
      ? format.t('journey.connection.laterDisruption', {
          statement: formatDisruption(later.ride, later.disruption, format),
        })
      : isReachable && formatRouteEnd(connection, format),
  ]);
}
