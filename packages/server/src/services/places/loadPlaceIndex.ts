import { getNameKey, type Place } from '@shoreline/shared';
import type { Database } from '../../db/database';
import { visitPagedRows } from '../../db/visitPagedRows';
import { mapInSlices, visitInSlices } from '../../timeSlices';
import { containsCoordinates } from '../regions/boundingBox';
import type { Region } from '../regions/types';
import { createStopMerger } from './mergeStops';
import { createEntry, createIndexEntry } from './placeEntries';
import {
  listAddressStreets,
  listLocalities,
  selectPlaceRows,
} from './placeQueries';
import { TextIndex } from './search/TextIndex';
import { createRadiusSearchInSlices } from '../regions/spatialIndex';
import type { PlaceEntry, PlaceIndex, StreetName } from './types';

async function loadEntries(
  db: Database,
  region: Region,
  stopPlaces: Place[]
): Promise<PlaceEntry[]> {
  const stops = stopPlaces
    .filter(stop => containsCoordinates(region.bounds, stop))
    .map(createEntry);
  const mergeIntoStop = createStopMerger(stops);
  const entries = [...stops];
  await visitPagedRows(
    selectPlaceRows(db, region.id).selectAll(),
    'id',
    row => {
      const entry = createIndexEntry(row);
      if (!mergeIntoStop(entry)) entries.push(entry);
    }
  );
  return entries;
}

async function indexStreetNames(
  entries: PlaceEntry[],
  addressSpellings: string[]
): Promise<TextIndex<StreetName>> {
  const streetNameByKey = new Map<string, StreetName>();
  function getStreetName(name: string): StreetName {
    const key = getNameKey(name);
    const streetName = streetNameByKey.get(key) ?? {
      addressSpellings: [],
      streets: [],
    };
    streetNameByKey.set(key, streetName);
    return streetName;
  }
  await visitInSlices(
    entries.filter(({ category }) => category === 'street'),
    street => getStreetName(street.name).streets.push(street)
  );
  await visitInSlices(addressSpellings, spelling =>
    getStreetName(spelling).addressSpellings.push(spelling)
  );

  const textIndex = new TextIndex<StreetName>();
  await visitInSlices(streetNameByKey.values(), streetName => {
    const names = [
      ...streetName.addressSpellings,
      ...streetName.streets.flatMap(street => street.names),
    ];
    textIndex.addItem(streetName, { names: [...new Set(names)], kinds: [] });
  });
  return textIndex;
}

export async function loadPlaceIndex(
  db: Database,
  region: Region,
  stopPlaces: Place[]
): Promise<PlaceIndex> {
  const entries = await loadEntries(db, region, stopPlaces);
  const places = new TextIndex<PlaceEntry>();
  await visitInSlices(entries, entry => places.addItem(entry, entry));
  const remoteEntries = await mapInSlices(
    stopPlaces.filter(stop => !containsCoordinates(region.bounds, stop)),
    createEntry
  );
  const remoteStops = new TextIndex<PlaceEntry>();
  await visitInSlices(remoteEntries, entry =>
    remoteStops.addItem(entry, entry)
  );
  return {
    regionId: region.id,
    entryCount: entries.length + remoteEntries.length,
    places,
    remoteStops,
    streetNames: await indexStreetNames(
      entries,
      await listAddressStreets(db, region.id)
    ),
    localities: new Set(await listLocalities(db, region.id)),
    findWithinRadius: await createRadiusSearchInSlices(entries),
  };
}
