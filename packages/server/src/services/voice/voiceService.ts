import {
  getNameKey,
  MAX_WORD_COUNT,
  parseVoiceCommand,
  type Coordinates,
  type VoiceCommand,
} from '@shoreline/shared';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/database';
import { visitPagedRows } from '../../db/visitPagedRows';
import { mapInSlices } from '../../timeSlices';
import { selectPlaceRows } from '../places/placeQueries';
import { getDistanceToBoundsM } from '../regions/boundingBox';
import type { RegionService } from '../regions/regionService';
import type { Region } from '../regions/types';

const MAX_CACHED_REGION_COUNT = 100;
const MAX_NAME_WORD_COUNT = 16;

interface RegionNames {
  importVersion: string;
  nameKeys: Set<string>;
}

async function loadNameKeys(
  db: Database,
  regionId: number
): Promise<Set<string>> {
  const stops = await db
    .selectFrom('transit_stops')
    .innerJoin('transit_feeds', 'transit_feeds.id', 'feed_id')
    .select('transit_stops.name')
    .distinct()
    .where('region_id', '=', regionId)
    .execute();
  const nameKeys = new Set(
    await mapInSlices(stops, ({ name }) => getNameKey(name))
  );
  await visitPagedRows(
    selectPlaceRows(db, regionId).select(['id', 'name']),
    'id',
    ({ name }) => nameKeys.add(getNameKey(name))
  );
  return nameKeys;
}

/** Returns each run of consecutive words in `transcript` whose name key is in `nameKeys`. */
function findKnownNames(transcript: string, nameKeys: Set<string>): string[] {
  const words = transcript.trim().split(/\s+/, MAX_WORD_COUNT);
  return words.flatMap((_word, start) => {
    const spans = words
      .slice(start, start + MAX_NAME_WORD_COUNT)
      .map((_lastWord, offset) =>
        words.slice(start, start + offset + 1).join(' ')
      );
    const keys = spans.map(getNameKey);
    // A key omits words such as "and", which must not extend the name before them.
    return spans.filter(
      (_span, index) =>
        keys[index] !== keys[index - 1] && nameKeys.has(keys[index])
    );
  });
}

export function createVoiceService({
  db,
  regions,
}: {
  db: Database;
  regions: RegionService;
}) {
  // A request can use every region. The region cache would count that as use.
  const namesByRegionId = new LRUCache<number, RegionNames, string>({
    max: MAX_CACHED_REGION_COUNT,
    fetchMethod: async (regionId, _staleNames, { context: importVersion }) => ({
      importVersion,
      nameKeys: await loadNameKeys(db, regionId),
    }),
    allowStale: true,
    noDeleteOnFetchRejection: true,
  });

  /** Returns the previous version while a new import loads. */
  async function getNameKeys({ id, importVersion }: Region) {
    const { nameKeys } = await namesByRegionId.forceFetch(id, {
      context: importVersion,
      forceRefresh: namesByRegionId.peek(id)?.importVersion !== importVersion,
    });
    return nameKeys;
  }

  const queryKnownNames = regions.defineQuery(
    async (region, transcript: string) =>
      findKnownNames(transcript, await getNameKeys(region))
  );

  /** Returns the regions that contain `position` or else the nearest. Without a `position`, returns all. */
  async function listNameRegions(position?: Coordinates) {
    const allRegions = await regions.listRegions();
    const distancesM = allRegions.map(({ bounds }) =>
      position ? getDistanceToBoundsM(bounds, position) : 0
    );
    const minDistanceM = Math.min(...distancesM);
    return allRegions.filter(
      (_region, index) => distancesM[index] === minDistanceM
    );
  }

  /** The names of the imported places and stops are not split into qualifiers. */
  async function resolveTranscript(
    transcript: string,
    position?: Coordinates
  ): Promise<VoiceCommand> {
    const nameRegions = await listNameRegions(position);
    const nameLists = await Promise.all(
      nameRegions.map(region => queryKnownNames(region, transcript))
    );
    return parseVoiceCommand(transcript, nameLists.flat());
  }

  return { resolveTranscript };
}
