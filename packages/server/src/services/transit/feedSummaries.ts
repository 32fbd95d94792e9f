import { groups } from 'd3-array';
import type { Database } from '../../db/database';
import { formatIsoDate, getServiceDay } from './serviceDays';

/** Dates are `YYYY-MM-DD` in the feed's time zone. */
interface FeedSummary {
  regionId: number;
  feedName: string;
  lastServiceDate: string;
  /** 0 on `lastServiceDate`, and negative after it. */
  remainingDayCount: number;
  /** The date on which a stored future version starts. */
  nextVersionDate: string | null;
}

export async function listFeedSummaries(
  db: Database,
  nowMs: number
): Promise<FeedSummary[]> {
  const rows = await db
    .selectFrom('transit_feeds')
    .select([
      'region_id',
      'name',
      'time_zone',
      'first_service_day',
      'last_service_day',
    ])
    .orderBy('name')
    .orderBy('first_service_day')
    .execute();
  return groups(rows, row => row.name).map(([feedName, versions]) => {
    const latest = versions[versions.length - 1];
    const today = getServiceDay(nowMs / 1000, latest.time_zone);
    const next = versions.find(version => version.first_service_day > today);
    return {
      regionId: latest.region_id,
      feedName,
      lastServiceDate: formatIsoDate(latest.last_service_day),
      remainingDayCount: latest.last_service_day - today,
      nextVersionDate: next ? formatIsoDate(next.first_service_day) : null,
    };
  });
}
