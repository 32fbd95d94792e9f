import type { Database } from '../../../db/database';
import type { RadiusSearch } from '../../regions/spatialIndex';
import type { Region } from '../../regions/types';
import { listServedCalls } from './stops';
import type { Stop } from './types';

const MAX_STATION_OFFSET_M = 150;

/** Gives a rail station without entrances in its feed those of the OpenStreetMap station at its position. */
export async function addMappedEntrances(
  db: Database,
  region: Region,
  findNearbyStations: RadiusSearch<Stop>
): Promise<void> {
  const places = await db
    .selectFrom('places')
    .select(['category', 'lat', 'lon', 'entrances'])
    .where('region_id', '=', region.id)
    .where('category', 'in', ['subway_station', 'train_station'])
    .orderBy('id')
    .execute();
  for (const place of places) {
    const mode = place.category === 'subway_station' ? 'subway' : 'train';
    const station = findNearbyStations(place, MAX_STATION_OFFSET_M).find(stop =>
      listServedCalls(stop).some(call => call.pattern.route.line.mode === mode)
    );
    if (!station) continue;
    const entrances = place.entrances.map(({ lat, lon }) => ({
      id: '',
      name: '',
      lat,
      lon,
      isStepFree: false,
    }));
    for (const feed of station.feed.versions) {
      const version = feed.stopById.get(station.id);
      if (version?.entrances.length === 0) version.entrances = entrances;
    }
  }
}
