// The static GTFS feed.

import { stringify } from 'csv-stringify/sync';
import { strToU8, zipSync } from 'fflate';
import { Duration } from 'luxon';
import type { Point } from '../geometry/points';
import { convertToCoordinates } from '../geometry/projection';
import { FERRIES, LINES } from '../town/lines';
import {
  LEVEL_ROWS,
  PATHWAY_NODE_ROWS,
  PATHWAY_ROWS,
  type Row,
} from './pathways';
import { STATIONS, STOPS, TRIPS, type Trip } from './timetable';

const AGENCY_ID = 'sedgemouth';
const SERVICE_ID = 'daily';
const FIRST_STOP_CODE = 1001;
const ROUTE_TYPE_BY_MODE = { subway: 1, bus: 3, ferry: 4 };
const LOCATION_TYPE = { stop: 0, station: 1, entrance: 2 };

const AGENCY_ROW: Row = {
  agency_id: AGENCY_ID,
  agency_name: 'Sedgemouth Transit (fictional)',
  agency_url: 'https://transit.example',
  agency_timezone: 'Etc/UTC',
};

const CALENDAR_ROW: Row = {
  service_id: SERVICE_ID,
  monday: 1,
  tuesday: 1,
  wednesday: 1,
  thursday: 1,
  friday: 1,
  saturday: 1,
  sunday: 1,
  start_date: '20200101',
  end_date: '20691231',
};

function formatTime(seconds: number): string {
  return Duration.fromObject({ seconds }).toFormat('hh:mm:ss');
}

function createStopRow(
  { id, name, point }: { id: string; name: string; point: Point },
  locationType: number,
  parentStationId = '',
  platformCode = ''
): Row {
  const { lat, lon } = convertToCoordinates(point);
  return {
    stop_id: id,
    stop_name: name,
    stop_lat: lat,
    stop_lon: lon,
    location_type: locationType,
    parent_station: parentStationId,
    platform_code: platformCode,
  };
}

function createStopRows(): Row[] {
  const stationRows = STATIONS.flatMap(station => {
    const entrance = {
      id: `${station.id}-entrance`,
      name: `${station.name} main entrance`,
      point: station.entrancePoint,
    };
    return [
      createStopRow(station, LOCATION_TYPE.station),
      createStopRow(entrance, LOCATION_TYPE.entrance, station.id),
    ];
  });
  const stopRows = STOPS.map((stop, index) => ({
    ...createStopRow(
      stop,
      LOCATION_TYPE.stop,
      stop.station?.id,
      stop.platformCode
    ),
    stop_code: FIRST_STOP_CODE + index,
  }));
  return [...stationRows, ...stopRows, ...PATHWAY_NODE_ROWS];
}

function createStopTimeRows({ id, stopTimes }: Trip): Row[] {
  return stopTimes.map(({ stop, stopSequence, arrivalSec, departureSec }) => ({
    trip_id: id,
    arrival_time: formatTime(arrivalSec),
    departure_time: formatTime(departureSec),
    stop_id: stop.id,
    stop_sequence: stopSequence,
  }));
}

function createShapeRows({ id, shape }: Trip): Row[] {
  return shape.map(convertToCoordinates).map(({ lat, lon }, index) => ({
    shape_id: id,
    shape_pt_lat: lat,
    shape_pt_lon: lon,
    shape_pt_sequence: index,
  }));
}

function createRowsByFileName(): Record<string, Row[]> {
  return {
    'agency.txt': [AGENCY_ROW],
    'calendar.txt': [CALENDAR_ROW],
    'stops.txt': createStopRows(),
    'levels.txt': LEVEL_ROWS,
    'pathways.txt': PATHWAY_ROWS,
    'routes.txt': [...LINES, ...FERRIES].map(({ name, mode, color }) => ({
      route_id: name,
      agency_id: AGENCY_ID,
      route_short_name: name,
      route_type: ROUTE_TYPE_BY_MODE[mode],
      route_color: color,
      route_text_color: 'FFFFFF',
    })),
    'trips.txt': TRIPS.map(({ id, line, headsign, directionId }) => ({
      route_id: line.name,
      service_id: SERVICE_ID,
      trip_id: id,
      trip_headsign: headsign,
      direction_id: directionId,
      shape_id: id,
    })),
    'frequencies.txt': TRIPS.map(({ id, line }) => ({
      trip_id: id,
      start_time: '00:00:00',
      end_time: '24:00:00',
      headway_secs: line.headwayMin * 60,
      exact_times: 1,
    })),
    'stop_times.txt': TRIPS.flatMap(createStopTimeRows),
    'shapes.txt': TRIPS.flatMap(createShapeRows),
  };
}

function formatCsv(rows: Row[]): string {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return stringify(rows, { header: true, columns });
}

export function createGtfsZip(): Uint8Array {
  const entries = Object.entries(createRowsByFileName()).map(
    ([fileName, rows]) => [fileName, strToU8(formatCsv(rows))]
  );
  return zipSync(Object.fromEntries(entries));
}
