import type { FormatContext, ServiceAlert } from '@shoreline/shared';
import { joinSentences } from '../speech/speechText';
import { getBoardingCall, getDestinationCall, isWaiting } from './selectors';
import type { RideState } from './types';

/** The screen lists the others. */
const MAX_SPOKEN_ALERT_COUNT = 2;

/** Returns true when `alert` names the ride's trip, or a stop at which the user has yet to board or alight. */
function affectsRide(ride: RideState, alert: ServiceAlert): boolean {
  const { stopIds = [], tripIds = [] } = alert;
  return (
    tripIds.includes(ride.trip.tripId) ||
    stopIds.includes(getDestinationCall(ride).stopId) ||
    (isWaiting(ride) && stopIds.includes(getBoardingCall(ride).stopId))
  );
}

function changesStops({ effect }: ServiceAlert): boolean {
  return (
    effect === 'no_service' || effect === 'detour' || effect === 'stop_moved'
  );
}

/** Returns `alerts` with those that affect the ride first, and then those that change stops. */
export function sortServiceAlerts(
  ride: RideState,
  alerts: ServiceAlert[]
): ServiceAlert[] {
  const getRank = (alert: ServiceAlert) =>
    2 * Number(affectsRide(ride, alert)) + Number(changesStops(alert));
  return [...alerts].sort((first, second) => getRank(second) - getRank(first));
}

export function formatServiceAlerts(
  ride: RideState,
  alerts: ServiceAlert[],
  { t }: FormatContext
) {
  const sortedAlerts = sortServiceAlerts(ride, alerts);
  const count = alerts.length - MAX_SPOKEN_ALERT_COUNT;
  return {
    isUrgent:
      affectsRide(ride, sortedAlerts[0]) && changesStops(sortedAlerts[0]),
    text: joinSentences([
      ...sortedAlerts
        .slice(0, MAX_SPOKEN_ALERT_COUNT)
        .map(({ header }) => t('ride.speech.serviceAlert', { header })),
      count > 0 && t('ride.speech.moreAlerts', { count }),
    ]),
  };
}
