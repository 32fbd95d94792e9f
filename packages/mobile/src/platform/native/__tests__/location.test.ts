import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { AppState } from 'react-native';
import type { LocationFix } from '../../../domain/location/types';
import { createClock } from '../../clock';
import type { LocationMode } from '../../location';
import { createLocationProvider } from '../location';
import { describeOnPlatform, getLastArguments } from './mockHelpers';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const { clearWatch, watchPosition } = jest.mocked(Geolocation);
const WALKING_COORDINATES = {
  latitude: 42.35,
  longitude: -71.06,
  accuracy: 5,
  heading: 90,
  speed: 1.2,
  altitude: 0,
  altitudeAccuracy: 0,
};

function applyModes(modes: LocationMode[], clock = createClock(() => 6000)) {
  const location = createLocationProvider(clock);
  modes.forEach(mode => location.setMode(mode));
  return location;
}

function convertPosition(
  overrides: Partial<GeolocationResponse['coords']>
): LocationFix | undefined {
  const fixes: LocationFix[] = [];
  applyModes(['navigation']).onFix(fix => fixes.push(fix));
  const [emitPosition] = getLastArguments(Geolocation.watchPosition);
  emitPosition({
    coords: { ...WALKING_COORDINATES, ...overrides },
    timestamp: 5000,
  });
  return fixes[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

it('requests an unfiltered high-accuracy fix each second for navigation', () => {
  applyModes(['navigation']);

  expect(watchPosition.mock.lastCall?.[2]).toEqual({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
    maximumAge: 0,
  });
});

it('does not restart the watch for an unchanged mode', () => {
  applyModes(['navigation', 'navigation']);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

it('restarts a watch that began in the background once the app is visible', () => {
  AppState.currentState = 'background';
  const location = applyModes(['navigation', 'navigation']);

  AppState.currentState = 'active';
  location.setMode('navigation');
  location.setMode('navigation');

  expect(watchPosition).toHaveBeenCalledTimes(2);
});

it('clears the watch in mode off', () => {
  applyModes(['navigation', 'off']);

  expect(clearWatch).toHaveBeenCalledWith(1000);
});

it('converts a position to a fix', () => {
  expect(convertPosition({})).toEqual({
    lat: 42.35,
    lon: -71.06,
    accuracyM: 5,
    courseDeg: 90,
    speedMps: 1.2,
    timestampMs: 5000,
  });
});

it('reports no course while the phone is stationary', () => {
  expect(convertPosition({ speed: 0 })).toMatchObject({
    courseDeg: null,
    speedMps: 0,
  });
});

it.each([-1, 0])('drops a position with accuracy %i', accuracy => {
  expect(convertPosition({ accuracy })).toBeUndefined();
});

it('treats a negative heading and speed as unknown', () => {
  expect(convertPosition({ heading: -1, speed: -1 })).toMatchObject({
    courseDeg: null,
    speedMps: null,
  });
});

it('treats heading 0 as north', () => {
  expect(convertPosition({ heading: 0 })).toMatchObject({ courseDeg: 0 });
});

describeOnPlatform('ios', () => {
  it('keeps a watch active throughout a change of mode', () => {
    applyModes(['navigation', 'standby']);

    expect(clearWatch.mock.invocationCallOrder[0]).toBeGreaterThan(
      watchPosition.mock.invocationCallOrder[1]
    );
  });
});

describeOnPlatform('android', () => {
  it('clears the standby watch before it starts the navigation watch', () => {
    applyModes(['standby', 'navigation']);

    expect(clearWatch.mock.invocationCallOrder[0]).toBeLessThan(
      watchPosition.mock.invocationCallOrder[1]
    );
  });
});

it.each([
  { timestamp: 4000, expectedTimestampMs: 98_000 },
  { timestamp: 9000, expectedTimestampMs: 100_000 },
])(
  'converts the wall timestamp $timestamp to the monotonic timestamp $expectedTimestampMs',
  ({ timestamp, expectedTimestampMs }) => {
    const clock = { getNowMs: () => 100_000, getWallTimeMs: () => 6000 };
    const fixes: LocationFix[] = [];
    applyModes(['navigation'], clock).onFix(fix => fixes.push(fix));
    const [emitPosition] = getLastArguments(Geolocation.watchPosition);

    emitPosition({ coords: WALKING_COORDINATES, timestamp });

    expect(fixes[0].timestampMs).toBe(expectedTimestampMs);
  }
);
