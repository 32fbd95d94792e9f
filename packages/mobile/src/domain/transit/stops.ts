import {
  toCoordinates,
  type Place,
  type PlaceCategory,
  type TransitMode,
  type TransitStop,
} from '@shoreline/shared';

export const NEARBY_STOP_RADIUS_M = 500;

const STOP_CATEGORY_BY_MODE: Record<TransitMode, PlaceCategory> = {
  bus: 'bus_stop',
  tram: 'tram_stop',
  subway: 'subway_station',
  train: 'train_station',
  ferry: 'ferry_terminal',
  other: 'bus_stop',
};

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
