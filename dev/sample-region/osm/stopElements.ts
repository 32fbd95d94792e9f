// Maps the GTFS stops in OSM too, as a real town has them in both sources.

import { PIER_POINTS } from '../town/lines';
import type { PlanElement } from '../town/types';
import type { Station } from '../transit/stops';
import { STATIONS, STOPS } from '../transit/timetable';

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
    tags: { highway: 'bus_stop', public_transport: 'platform', name },
  }));
  return [...busStops, ...STATIONS.flatMap(createStationElements)];
}
