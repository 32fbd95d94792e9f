import {
  getDistanceM,
  getNameKey,
  listStems,
  type PlaceCategory,
} from '@shoreline/shared';
import { createRadiusSearch } from '../regions/spatialIndex';
import { isRoadsideStop } from './placeEntries';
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

const SAME_POSITION_RADIUS_M = 100;
const SAME_NAME_RADIUS_M = 300;

/** "Central" and "Central Station" are similar, as are inflected forms such as "Kallio" and "Kallion". */
function haveSimilarNames(first: PlaceEntry, second: PlaceEntry): boolean {
  const [shorterStems, longerStems] = [first.name, second.name]
    .sort((firstName, secondName) => firstName.length - secondName.length)
    .map(listStems);
  return shorterStems.every(stem =>
    longerStems.some(other => other.startsWith(stem))
  );
}

/** A feed's train station can include its subway platforms, but a subway station does not include a train station. */
function isSameStationOfOtherKind(
  osmEntry: PlaceEntry,
  stop: PlaceEntry
): boolean {
  return (
    osmEntry.category !== 'train_station' &&
    getNameKey(osmEntry.name) === getNameKey(stop.name)
  );
}

function findSameStop(
  osmEntry: PlaceEntry,
  nearbyStops: PlaceEntry[]
): PlaceEntry | undefined {
  const sameCategoryStops = nearbyStops.filter(
    ({ category }) => category === osmEntry.category
  );
  const isStationAtSamePosition = (stop: PlaceEntry) =>
    !isRoadsideStop(stop) &&
    getDistanceM(osmEntry, stop) <= SAME_POSITION_RADIUS_M;
  return (
    sameCategoryStops.find(stop => haveSimilarNames(osmEntry, stop)) ??
    sameCategoryStops.find(isStationAtSamePosition) ??
    nearbyStops.find(stop => isSameStationOfOtherKind(osmEntry, stop))
  );
}

/**
 * Returns a function that adds an OSM entry's names and entrances to the same
 * stop among the GTFS `stops`. It returns true when the entry is then redundant.
 */
export function createStopMerger(
  stops: PlaceEntry[]
): (osmEntry: PlaceEntry) => boolean {
  const findStops = createRadiusSearch(stops);
  return osmEntry => {
    const mode = MODE_BY_CATEGORY[osmEntry.category];
    if (!mode) return false;
    const nearbyStops = findStops(osmEntry, SAME_NAME_RADIUS_M).filter(
      ({ category }) => MODE_BY_CATEGORY[category] === mode
    );
    const stop = findSameStop(osmEntry, nearbyStops);
    // Where a feed has stops, a roadside stop that it lacks is renamed or has no service.
    if (!stop) {
      return isRoadsideStop(osmEntry) && nearbyStops.some(isRoadsideStop);
    }
    stop.names = [...new Set([...stop.names, ...osmEntry.names])];
    stop.kinds = [...new Set([...stop.kinds, ...osmEntry.kinds])];
    stop.entrances = [...stop.entrances, ...osmEntry.entrances];
    return true;
  };
}
