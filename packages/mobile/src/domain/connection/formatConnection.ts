import type { FormatContext } from '@shoreline/shared';
import { isConnectionMissed } from '../ride/onwardJourney';
import {
  getBoardingCall,
  getDepartureTime,
  getDestinationCall,
} from '../ride/selectors';
import { formatDisruption } from '../ride/waitingStatements';
import { listRiddenCalls } from '../routes/rideTiming';
import { joinSentences } from '../speech/speechText';
import { formatTimeOfDay } from '../time/formatTime';
import { formatServiceName } from '../transit/formatDepartures';
import { getConnectionStatus, type Connection } from './connection';

/** Returns null when the ride arrives too late for the one after it. */
function getEndMs(connection: Connection, departureMs: number): number | null {
  const { leg, ride, legsAfterRide } = connection;
  const rideMs =
    Date.parse(getDestinationCall(ride).expectedArrivalAt) -
    Date.parse(getBoardingCall(ride).expectedDepartureAt);
  let endMs = departureMs + rideMs + (leg.exitPath?.durationSec ?? 0) * 1000;
  if (isConnectionMissed(legsAfterRide, endMs)) return null;
  for (const laterLeg of legsAfterRide) {
    if (laterLeg.type === 'walk') {
      endMs += laterLeg.route.durationSec * 1000;
    } else {
      const calls = listRiddenCalls(laterLeg);
      endMs =
        Date.parse(calls[calls.length - 1].expectedArrivalAt) +
        (laterLeg.exitPath?.durationSec ?? 0) * 1000;
    }
  }
  return endMs;
}

/** States the departure and its source. The end of the route follows only when the ride can be caught. */
export function formatConnection(
  connection: Connection,
  format: FormatContext
): string {
  const { t } = format;
  const { ride } = connection;
  const { type, departureMs } = getConnectionStatus(connection);
  if (type !== 'reachable' && type !== 'atRisk')
    return joinSentences([
      formatDisruption(ride, type, format),
      t('journey.connection.nextDeparture'),
    ]);
  const { kind } = getDepartureTime(ride, connection);
  const statement = t(`journey.connection.${type}`, {
    service: formatServiceName(ride.trip, format),
    departure: t(`journey.connection.departure.${kind}`, {
      time: formatTimeOfDay(departureMs, format),
    }),
  });
  if (type === 'atRisk') return statement;
  const endMs = getEndMs(connection, departureMs);
  return joinSentences([
    statement,
    endMs === null
      ? t('journey.connection.laterRideAtRisk')
      : t('journey.connection.end', { time: formatTimeOfDay(endMs, format) }),
  ]);
}
