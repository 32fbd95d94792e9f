import type {
  FeedRecords,
  RealtimeConfig,
} from '../../../db/tables/feedRecords';
import type { ImportContext } from '../../regions/types';
import { formatIsoDate, getServiceDay } from '../serviceDays';
import { writeFeed } from './writeFeed';

interface FeedVersion {
  name: string;
  records: FeedRecords;
  realtimeConfig: RealtimeConfig;
}

/** Writes `records` as the latest version of `name`, and returns warnings about its period. */
export async function replaceFeedVersions(
  context: ImportContext,
  { name, records, realtimeConfig }: FeedVersion,
  nowSec: number
): Promise<string[]> {
  const { firstServiceDay, lastServiceDay, timeZone } = records;
  const today = getServiceDay(nowSec, timeZone);
  const versions = await context.db
    .selectFrom('transit_feeds')
    .select(['id', 'first_service_day', 'last_service_day'])
    .where('region_id', '=', context.regionId)
    .where('name', '=', name)
    .orderBy('first_service_day')
    .execute();
  const currentIndex = versions.findLastIndex(
    version => version.first_service_day <= today
  );
  // A stored version stays only for the days from today until the new one starts.
  const obsoleteVersions = versions.filter(
    (version, index) =>
      index < currentIndex ||
      version.last_service_day < today ||
      firstServiceDay <= Math.max(today, version.first_service_day)
  );
  for (const { id } of obsoleteVersions) {
    await context.db.deleteFrom('transit_feeds').where('id', '=', id).execute();
  }
  await writeFeed(context, name, records, realtimeConfig);

  if (lastServiceDay < today) {
    return [
      `the feed expired on ${formatIsoDate(lastServiceDay)}; the app will say that the timetable is out of date`,
    ];
  }
  if (firstServiceDay <= today) return [];
  const startDate = formatIsoDate(firstServiceDay);
  return [
    obsoleteVersions.length < versions.length
      ? `the feed starts on ${startDate}; the previous version serves until then`
      : `the feed has no service before ${startDate}`,
  ];
}
