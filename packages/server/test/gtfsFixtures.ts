// Builds small GTFS feeds for tests. Positions are offsets on the map of osmFixtures.ts.

import { strToU8, zipSync } from 'fflate';
import path from 'node:path';
import type { DatabaseConnection } from '../src/db/database';
import {
  importRegion,
  type ImportRegionOptions,
} from '../src/services/regionImport/importRegion';
import type { FeedSource } from '../src/services/regions/types';
import { getMapCoordinates, type Offset } from './osmFixtures';
import { withTemporaryDirectory } from './temporaryDirectory';

/** File contents by path. Null omits a file. */
export type FeedFiles = Record<string, string | null>;

type Row = Record<string, string | number>;

/** A Monday. */
const TEST_DATE = '2030-01-07';

/** Returns `HH:MM` or `HH:MM:SS` UTC on `date` in the API's format. */
export function toTimestamp(time: string, date = TEST_DATE): string {
  return new Date(`${date}T${time}Z`).toISOString();
}

export function toEpochSec(time: string, date = TEST_DATE): number {
  return Date.parse(toTimestamp(time, date)) / 1000;
}

export function formatCsv(rows: Row[]): string {
  const columns = [...new Set(rows.flatMap(row => Object.keys(row)))];
  const lines = rows.map(row => columns.map(column => row[column]).join());
  return [columns.join(), ...lines].join('\n');
}

export function createStopRow(id: string, offset: Offset, fields: Row = {}) {
  const { lat, lon } = getMapCoordinates(offset);
  const names = { stop_id: id, stop_name: `Stop ${id}` };
  return { ...names, stop_lat: lat, stop_lon: lon, ...fields };
}

interface TestTrip {
  /** Comma-separated calls, each a stop id and an optional time: "A 08:00, B, C 08:10". */
  calls: string;
  /** Extra columns of trips.txt. */
  fields?: Row;
  /** Extra columns of stop_times.txt, by stop_sequence, which counts from 1. */
  fieldsBySequence?: Record<number, Row>;
}

export function createTripFiles(tripById: Record<string, TestTrip | string>) {
  const trips = Object.entries(tripById).map(([id, trip]) => ({
    id,
    ...(typeof trip === 'string' ? { calls: trip } : trip),
  }));
  const tripRows = trips.map(({ id, fields }) => ({
    route_id: 'bus',
    service_id: 'daily',
    trip_id: id,
    ...fields,
  }));
  const stopTimeRows = trips.flatMap(({ id, calls, fieldsBySequence }) =>
    calls.split(', ').map((call, index) => {
      const [stopId, time] = call.split(' ');
      return {
        trip_id: id,
        arrival_time: time ? `${time}:00` : '',
        departure_time: time ? `${time}:00` : '',
        stop_id: stopId,
        stop_sequence: index + 1,
        ...fieldsBySequence?.[index + 1],
      };
    })
  );
  return {
    'trips.txt': formatCsv(tripRows),
    'stop_times.txt': formatCsv(stopTimeRows),
  };
}

export function createAgencyFile(name: string, timeZone: string) {
  return {
    'agency.txt': `agency_id,agency_name,agency_url,agency_timezone\nagency,${name},https://transit.test,${timeZone}`,
  };
}

export const DEFAULT_STOP_ROWS = ['A', 'B', 'C', 'D'].map((id, index) =>
  createStopRow(id, [index * 1000, 0])
);

/** Bus 14 runs east from A to D, every day of 2030 at 08:00 and 08:30 UTC. */
export const DEFAULT_FEED_FILES = {
  ...createAgencyFile('Test Transit', 'UTC'),
  'stops.txt': formatCsv(DEFAULT_STOP_ROWS),
  'routes.txt': [
    'route_id,route_short_name,route_long_name,route_type,route_color',
    'bus,14,Crosstown,3,00aa55',
    'subway,,Red Line,1,',
  ].join('\n'),
  'calendar.txt': [
    'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
    'daily,1,1,1,1,1,1,1,20300101,20301231',
    'weekdays,1,1,1,1,1,0,0,20300101,20301231',
  ].join('\n'),
  ...createTripFiles({
    first: 'A 08:00, B 08:05, C 08:10, D 08:15',
    second: 'A 08:30, B 08:35, C 08:40, D 08:45',
  }),
};

export function zipFeed(overrides: FeedFiles): Uint8Array {
  const files: FeedFiles = { ...DEFAULT_FEED_FILES, ...overrides };
  const entries = Object.entries(files).flatMap(([fileName, text]) =>
    text === null ? [] : [[fileName, strToU8(text)]]
  );
  return zipSync(Object.fromEntries(entries));
}

type FeedImportOptions = Partial<ImportRegionOptions> & {
  realtimeConfig?: Omit<FeedSource, 'gtfsSource'>;
};

/** Imports feeds, each given as overrides of DEFAULT_FEED_FILES, by default as the region "test". */
export function importFeeds(
  connection: DatabaseConnection,
  feedOverrides: FeedFiles[],
  { realtimeConfig, ...options }: FeedImportOptions = {}
) {
  const zipByFileName = Object.fromEntries(
    feedOverrides.map((overrides, index) => [
      `feed-${index}.zip`,
      zipFeed(overrides),
    ])
  );
  return withTemporaryDirectory(zipByFileName, directory =>
    importRegion(connection, {
      name: 'test',
      feeds: Object.keys(zipByFileName).map(fileName => ({
        gtfsSource: path.join(directory, fileName),
        ...realtimeConfig,
      })),
      nowMs: toEpochSec('00:00') * 1000,
      ...options,
    })
  );
}
