import type {
  FormatContext,
  RideLeg,
  Route,
  StopCall,
} from '@shoreline/shared';
import { createAppTranslator } from '../../../i18n';
import {
  getCoordinates,
  ONE_TURN_ROUTE,
  STRAIGHT_ROUTE,
} from '../../guidance/__tests__/routeFixtures';

export const context: FormatContext = {
  t: createAppTranslator().t,
  units: 'metric',
  verbosity: 'normal',
};

/** 8:10 in the local time zone. */
const DEPARTURE_AT_MS = new Date(2027, 2, 2, 8, 10).getTime();
const ACCESS_DURATION_SEC = 300;
const STOP_INTERVAL_MS = 120_000;
export const LEAVE_AT_MS = DEPARTURE_AT_MS - ACCESS_DURATION_SEC * 1000;

function createCall(name: string, stopSequence: number): StopCall {
  const timestamp = new Date(
    DEPARTURE_AT_MS + (stopSequence - 1) * STOP_INTERVAL_MS
  ).toISOString();
  return {
    ...getCoordinates([0, 0]),
    stopId: name,
    stopSequence,
    name,
    platform: null,
    scheduledArrivalAt: timestamp,
    expectedArrivalAt: timestamp,
    expectedDepartureAt: timestamp,
    realtime: true,
    isSkipped: false,
    allowsDropOff: true,
  };
}

/** A ride of 3 stops, from Mill Lane to Quay Road. `callOverrides` is keyed by stop name. */
export function createRideLeg(
  line = '14',
  callOverrides: Record<string, Partial<StopCall>> = {}
): RideLeg {
  const stopNames = [
    'Depot',
    'Mill Lane',
    'Market',
    'Bridge',
    'Quay Road',
    'Central',
  ];
  return {
    type: 'ride',
    fromStopSequence: 1,
    toStopSequence: 4,
    accessDurationSec: ACCESS_DURATION_SEC,
    trip: {
      tripId: `trip-${line}`,
      line,
      mode: 'bus',
      color: null,
      headsign: 'Central',
      isCancelled: false,
      vehicle: null,
      alerts: [],
      calls: stopNames.map((name, index) => ({
        ...createCall(name, index),
        ...callOverrides[name],
      })),
    },
  };
}

export function createTransitRoute(rides = [createRideLeg()]): Route {
  return {
    ...ONE_TURN_ROUTE,
    hasTransit: true,
    labels: ['least_walking'],
    legs: [
      { type: 'walk', route: ONE_TURN_ROUTE },
      ...rides,
      { type: 'walk', route: STRAIGHT_ROUTE },
    ],
  };
}

export const WALKING_ROUTE: Route = {
  ...STRAIGHT_ROUTE,
  labels: ['easiest_crossings'],
  viaName: 'Alder Street',
  crossingCount: 3,
  crossingCountByControl: {
    ...STRAIGHT_ROUTE.crossingCountByControl,
    audible_signal: 2,
    marked: 1,
  },
};
