// Computes departures from a feed's raw files by exhaustive search. It shares no code with the importer.

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { DateTime } from 'luxon';

export type Row = Record<string, string>;

export interface ReferenceDeparture {
  /** `YYYYMMDD:TRIP_ID#STOP_SEQUENCE`. */
  key: string;
  /** The two are equal for a timed call. For a blank time, they are those of the timed calls around it. */
  earliestMs: number;
  latestMs: number;
}

export function parseTimeMs(time: string): number {
  const [hours, minutes, seconds] = time.split(':').map(Number);
  return ((hours * 60 + minutes) * 60 + seconds) * 1000;
}

function groupRows(rows: Row[], column: string): Record<string, Row[]> {
  const rowsByValue: Record<string, Row[]> = {};
  for (const row of rows) (rowsByValue[row[column]] ??= []).push(row);
  return rowsByValue;
}

/** Returns the range of the departure time at `index`, relative to the trip's first departure. */
function getOffsetRangeMs(calls: Row[], index: number): number[] {
  const times = calls.map(call => call.departure_time);
  const dayMs = parseTimeMs('24:00:00');
  return [
    times.slice(0, index + 1).findLast(Boolean),
    times.slice(index).find(Boolean),
  ].map(
    (time = '') => (parseTimeMs(time) - parseTimeMs(times[0]) + dayMs) % dayMs
  );
}

function listStartsMs(calls: Row[], frequencies: Row[] | undefined): number[] {
  if (!frequencies) return [parseTimeMs(calls[0].departure_time)];
  const startsMs = [];
  for (const row of frequencies) {
    const headwayMs = Number(row.headway_secs) * 1000;
    const endMs = parseTimeMs(row.end_time);
    let startMs = parseTimeMs(row.start_time);
    for (; startMs < endMs; startMs += headwayMs) startsMs.push(startMs);
  }
  return startsMs;
}

export function getNoon(date: string, zone: string): DateTime {
  return DateTime.fromISO(`${date}T12:00`, { zone });
}

export function listServiceIds(
  calendars: Row[],
  exceptions: Row[],
  noon: DateTime
): Set<string> {
  const date = noon.toFormat('yyyyMMdd');
  const weekday = noon.toFormat('cccc', { locale: 'en' }).toLowerCase();
  const serviceIds = new Set(
    calendars
      .filter(
        row =>
          row[weekday] === '1' && row.start_date <= date && date <= row.end_date
      )
      .map(row => row.service_id)
  );
  for (const row of exceptions.filter(exception => exception.date === date)) {
    if (row.exception_type === '1') serviceIds.add(row.service_id);
    else serviceIds.delete(row.service_id);
  }
  return serviceIds;
}

export async function readReferenceTimetable(zipPath: string) {
  const zipBytes = await readFile(zipPath);

  function readTable(fileName: string): Row[] {
    const files = unzipSync(zipBytes, {
      filter: ({ name }) => path.basename(name) === fileName,
    });
    return Object.values(files).flatMap(bytes =>
      parse<Row>(Buffer.from(bytes), { columns: true, bom: true, trim: true })
    );
  }

  const timeZone = readTable('agency.txt')[0].agency_timezone;
  const stops = readTable('stops.txt');
  const calendars = readTable('calendar.txt');
  const exceptions = readTable('calendar_dates.txt');
  const tripsById = groupRows(readTable('trips.txt'), 'trip_id');
  const frequenciesByTripId = groupRows(
    readTable('frequencies.txt'),
    'trip_id'
  );
  const stopTimes = readTable('stop_times.txt').sort(
    (first, second) =>
      Number(first.stop_sequence) - Number(second.stop_sequence)
  );
  const callsByTripId = groupRows(stopTimes, 'trip_id');
  const callsByStopId = groupRows(stopTimes, 'stop_id');

  function listDayDepartures(boardingCalls: Row[], noon: DateTime) {
    const serviceIds = listServiceIds(calendars, exceptions, noon);
    const date = noon.toFormat('yyyyMMdd');
    const dayStartMs = noon.toMillis() - parseTimeMs('12:00:00');
    return boardingCalls
      .filter(call => serviceIds.has(tripsById[call.trip_id][0].service_id))
      .flatMap(call => {
        const calls = callsByTripId[call.trip_id];
        const [minMs, maxMs] = getOffsetRangeMs(calls, calls.indexOf(call));
        return listStartsMs(calls, frequenciesByTripId[call.trip_id]).map(
          startMs => ({
            key: `${date}:${call.trip_id}#${Number(call.stop_sequence)}`,
            earliestMs: dayStartMs + startMs + minMs,
            latestMs: dayStartMs + startMs + maxMs,
          })
        );
      });
  }

  /** Returns the departures from a stop or station on the day before `date` and the 8 days from it. */
  function listDepartures(stopId: string, date: string): ReferenceDeparture[] {
    const boardingCalls = stops
      .filter(stop => [stop.stop_id, stop.parent_station].includes(stopId))
      .flatMap(stop => callsByStopId[stop.stop_id] ?? [])
      .filter(
        call =>
          call.pickup_type !== '1' &&
          call !== callsByTripId[call.trip_id].at(-1)
      );
    const noon = getNoon(date, timeZone);
    return [-1, 0, 1, 2, 3, 4, 5, 6, 7].flatMap(days =>
      listDayDepartures(boardingCalls, noon.plus({ days }))
    );
  }

  const servedStationIds = new Set(
    stops
      .filter(stop => callsByStopId[stop.stop_id])
      .map(stop => stop.parent_station || stop.stop_id)
  );
  return { timeZone, stationIds: [...servedStationIds], listDepartures };
}
