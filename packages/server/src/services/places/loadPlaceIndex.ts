import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { getNameKey, type Place } from '@shoreline/shared';
import type { Database } from '../../db/database';
import { containsCoordinates } from '../regions/boundingBox';
import type { Region } from '../regions/types';
import { createStopMerger } from './mergeStops';
import { createEntry, createPlaceEntry } from './placeEntries';
import {
  listAddressStreets,
  listLocalities,
  streamPlaceRows,
} from './placeQueries';
import { TextIndex } from './search/TextIndex';
import { createRadiusSearch } from '../regions/spatialIndex';
import type { PlaceEntry, PlaceIndex, StreetName } from './types';

const BATCH_SIZE = 500;

/** Yields to the event loop between batches. */
async function visitInBatches<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void
): Promise<void> {
  let itemCount = 0;
  for (const item of items) {
    visitItem(item);
    if (++itemCount % BATCH_SIZE === 0) await yieldToEventLoop();
  }
}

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
  for await (const row of streamPlaceRows(db, region.id)) {
    const entry = createPlaceEntry(row);
    if (!mergeIntoStop(entry)) entries.push(entry);
  }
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
  await visitInBatches(
    entries.filter(({ category }) => category === 'street'),
    street => getStreetName(street.name).streets.push(street)
  );
  await visitInBatches(addressSpellings, spelling =>
    getStreetName(spelling).addressSpellings.push(spelling)
  );

  const textIndex = new TextIndex<StreetName>();
  await visitInBatches(streetNameByKey.values(), streetName => {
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
  await visitInBatches(entries, entry => places.addItem(entry, entry));
  const remoteEntries = stopPlaces
    .filter(stop => !containsCoordinates(region.bounds, stop))
    .map(createEntry);
  const remoteStops = new TextIndex<PlaceEntry>();
  await visitInBatches(remoteEntries, entry =>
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
    findWithinRadius: createRadiusSearch(entries),
  };
}
