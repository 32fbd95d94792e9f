// Maps the GTFS stops in OSM too, as a real town has them in both sources.

import { PIER_POINTS } from '../town/lines';
import type { PlanElement } from '../town/types';
import type { Station } from '../transit/stops';
import { STATIONS, STOPS } from '../transit/timetable';

const SHELTERED_STOP_NAMES = ['Alder & 5th', 'Market Square', 'Central'];
const SHELTER_TAGS = { shelter: 'yes', bench: 'yes', tactile_paving: 'yes' };
const POLE_TAGS = { shelter: 'no', pole: 'yes' };

function createStationElements({
  name,
  point,
  entrancePoint,
  sidewalkPoint,
}: Station): PlanElement[] {
  return [
    { point, tags: { railway: 'station', station: 'subway', name } },
    { point: entrancePoint, tags: { railway: 'subway_entrance' } },
    { points: [sidewalkPoint, entrancePoint], tags: { highway: 'footway' } },
  ];
}

export function createStopElements(): PlanElement[] {
  const busStops = STOPS.filter(
    ({ name, station }) => !station && !(name in PIER_POINTS)
  ).map(({ name, point }) => ({
    point,
    tags: {
      highway: 'bus_stop',
      public_transport: 'platform',
      name,
      ...(SHELTERED_STOP_NAMES.includes(name) ? SHELTER_TAGS : POLE_TAGS),
    },
  }));
  return [...busStops, ...STATIONS.flatMap(createStationElements)];
}
