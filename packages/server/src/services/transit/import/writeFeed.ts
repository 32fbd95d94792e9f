import type {
  FeedRecords,
  RealtimeConfig,
} from '../../../db/tables/feedRecords';
import {
  RegionImportError,
  type CopyRow,
  type ImportContext,
} from '../../regions/types';

type ColumnGetters<Value> = Record<
  string,
  (value: Value, index: number) => CopyRow[number]
>;

async function insertFeedRow(
  context: ImportContext,
  name: string,
  feed: FeedRecords,
  realtimeConfig: RealtimeConfig
): Promise<number> {
  const conflictingRow = await context.db
    .selectFrom('transit_feeds')
    .select('id')
    .where('name', '=', name)
    .where('region_id', '!=', context.regionId)
    .executeTakeFirst();
  if (conflictingRow) {
    throw new RegionImportError(`another region has a feed named "${name}"`);
  }
  const row = await context.db
    .insertInto('transit_feeds')
    .values({
      region_id: context.regionId,
      name,
      time_zone: feed.timeZone,
      first_service_day: feed.firstServiceDay,
      last_service_day: feed.lastServiceDay,
      agencies: JSON.stringify(feed.agencies),
      realtime_config: JSON.stringify(realtimeConfig),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return row.id;
}

export async function writeFeed(
  context: ImportContext,
  name: string,
  feed: FeedRecords,
  realtimeConfig: RealtimeConfig
): Promise<void> {
  const feedId = await insertFeedRow(context, name, feed, realtimeConfig);

  function copyRecords<Value>(
    tableName: string,
    records: Value[],
    getterByColumn: ColumnGetters<Value>
  ): Promise<void> {
    const getters = Object.values(getterByColumn);
    function* generateRows(): Generator<CopyRow> {
      for (const [index, record] of records.entries()) {
        yield [feedId, ...getters.map(getValue => getValue(record, index))];
      }
    }
    const columnNames = ['feed_id', ...Object.keys(getterByColumn)];
    return context.copyRows(tableName, columnNames, generateRows());
  }

  await copyRecords('transit_stops', feed.stops, {
    id: stop => stop.id,
    kind: stop => stop.kind,
    name: stop => stop.name,
    spoken_name: stop => stop.spokenName,
    lat: stop => stop.lat,
    lon: stop => stop.lon,
    parent_id: stop => stop.parentId,
    platform_code: stop => stop.platformCode,
    is_step_free: stop => stop.isStepFree,
    pathway_access: stop =>
      stop.pathwayAccess && JSON.stringify(stop.pathwayAccess),
    transfer_rules: stop => JSON.stringify(stop.transferRules),
    facts: stop => JSON.stringify(stop.facts),
  });
  await copyRecords('transit_pathways', feed.pathways, {
    index: (_pathway, index) => index,
    from_id: pathway => pathway.fromId,
    to_id: pathway => pathway.toId,
    traversal_sec: pathway => pathway.traversalSec,
    step: pathway => JSON.stringify(pathway.step),
  });
  await copyRecords('transit_routes', feed.routes, {
    id: route => route.id,
    agency_id: route => route.agencyId,
    short_name: route => route.shortName,
    long_name: route => route.longName,
    route_type: route => route.routeType,
    color: route => route.color,
  });
  await copyRecords('transit_calendars', feed.calendars, {
    id: calendar => calendar.id,
    weekday_mask: calendar => calendar.weekdayMask,
    start_day: calendar => calendar.startDay,
    end_day: calendar => calendar.endDay,
    added_days: calendar => JSON.stringify(calendar.addedDays),
    removed_days: calendar => JSON.stringify(calendar.removedDays),
  });
  await copyRecords('transit_patterns', feed.patterns, {
    index: (_pattern, index) => index,
    route_id: pattern => pattern.routeId,
    direction_id: pattern => pattern.directionId,
    headsign: pattern => pattern.headsign,
    calls: pattern => JSON.stringify(pattern.calls),
    shape: pattern => pattern.shape && JSON.stringify(pattern.shape),
    timings: pattern => JSON.stringify(pattern.timings),
  });
}
