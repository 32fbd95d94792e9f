import {
  STOP_CATEGORY_BY_MODE,
  toCoordinates,
  type Place,
  type TransitStop,
} from '@shoreline/shared';

export const NEARBY_STOP_RADIUS_M = 500;

/** Returns `stop` as the destination of a walk. */
export function toStopDestination(
  stop: Pick<TransitStop, 'gtfsId' | 'name' | 'mode' | 'lat' | 'lon'>
): Place {
  return {
    ...toCoordinates(stop),
    id: `stop:${stop.gtfsId}`,
    providerPlaceId: stop.gtfsId,
    name: stop.name,
    category: STOP_CATEGORY_BY_MODE[stop.mode],
    address: '',
  };
}
