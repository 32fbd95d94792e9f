import { getDistanceM, type PlaceCategory } from '@shoreline/shared';
import { listStems } from './search/words';
import { createRadiusSearch } from './spatialIndex';
import type { PlaceEntry } from './types';

/** OSM and an agency often disagree on the kind of a rail station, so those share a mode. */
const MODE_BY_CATEGORY: Partial<Record<PlaceCategory, string>> = {
  train_station: 'rail',
  subway_station: 'rail',
  tram_stop: 'rail',
  bus_station: 'bus_station',
  bus_stop: 'bus_stop',
  ferry_terminal: 'ferry',
};

const SAME_POSITION_RADIUS_M = 30;
const SAME_NAME_RADIUS_M = 300;

/** "Central" and "Central Station" are similar. */
function haveSimilarNames(first: PlaceEntry, second: PlaceEntry): boolean {
  const [shorterStems, longerStems] = [first, second]
    .map(({ name }) => listStems(name))
    .sort((firstStems, secondStems) => firstStems.length - secondStems.length);
  return shorterStems.every(stem => longerStems.includes(stem));
}

function isSameStop(osmEntry: PlaceEntry, stop: PlaceEntry): boolean {
  if (MODE_BY_CATEGORY[osmEntry.category] !== MODE_BY_CATEGORY[stop.category])
    return false;
  const isSamePosition =
    osmEntry.category === stop.category &&
    getDistanceM(osmEntry, stop) <= SAME_POSITION_RADIUS_M;
  return isSamePosition || haveSimilarNames(osmEntry, stop);
}

/**
 * Returns a function that merges an OSM entry into the matching GTFS stop of
 * `stops`, and returns false when there is none.
 */
export function createStopMerger(
  stops: PlaceEntry[]
): (osmEntry: PlaceEntry) => boolean {
  const findStops = createRadiusSearch(stops);
  return osmEntry => {
    if (!MODE_BY_CATEGORY[osmEntry.category]) return false;
    const candidates = findStops(osmEntry, SAME_NAME_RADIUS_M).filter(stop =>
      isSameStop(osmEntry, stop)
    );
    const stop =
      candidates.find(({ category }) => category === osmEntry.category) ??
      candidates.at(0);
    if (!stop) return false;
    stop.names = [...new Set([...stop.names, ...osmEntry.names])];
    stop.kinds = [...new Set([...stop.kinds, ...osmEntry.kinds])];
    stop.entrances = [...stop.entrances, ...osmEntry.entrances];
    return true;
  };
}
