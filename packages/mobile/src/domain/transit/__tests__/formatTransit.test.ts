import type {
  Departure,
  FormatContext,
  StopFacts,
  TransitLine,
  TransitStop,
} from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { createAppTranslator } from '../../../i18n';
import {
  createStraightRun,
  createTrip,
  START_MS,
  toTimestamp,
} from '../../ride/__tests__/tripFixtures';
import { getDepartureStatus, getMinutesLeft } from '../departures';
import { formatLineName, formatSpokenDeparture } from '../formatDepartures';
import { formatSpokenStopFacts } from '../formatStopFacts';
import { formatSpokenStop } from '../formatStops';
import { findRideLeg, listDestinationCalls } from '../tripCalls';

const format: FormatContext = {
  t: createAppTranslator().t,
  units: 'metric',
  verbosity: 'normal',
};
const BUS: TransitLine = { line: '14', mode: 'bus', color: null };

function createDeparture(
  expectedSec: number,
  overrides: Partial<Departure> = {}
): Departure {
  const expectedAt = toTimestamp(expectedSec);
  return {
    ...BUS,
    stopId: 'stop',
    tripId: 'trip',
    stopSequence: 1,
    headsign: 'Central',
    platform: null,
    scheduledAt: expectedAt,
    expectedAt,
    realtime: true,
    isCancelled: false,
    ...overrides,
  };
}

describe('departures', () => {
  it.each([
    [-30, 0],
    [0, 0],
    [1, 1],
    [60, 1],
    [61, 2],
  ])('rounds %i s up to %i minutes', (remainingSec, expectedMinutes) => {
    expect(getMinutesLeft(remainingSec * 1000, 0)).toBe(expectedMinutes);
  });

  it.each([
    ['Bus 14 to Central, now, live', createDeparture(-10)],
    [
      'Bus 14 to Central, in 4 minutes, scheduled',
      createDeparture(200, { realtime: false }),
    ],
    [
      'Bus 14 to Central, in 4 minutes, live, 2 minutes late, platform B',
      createDeparture(200, { scheduledAt: toTimestamp(60), platform: 'B' }),
    ],
    [
      'Bus 14 to Central, in 1 minute, live, 1 minute early',
      createDeparture(60, { scheduledAt: toTimestamp(130) }),
    ],
    [
      'Cancelled, Bus 14 to Central, 8:05 AM',
      createDeparture(300, { isCancelled: true }),
    ],
    [
      'Not stopping here, Bus 14 to Central, 8:05 AM',
      createDeparture(300, { isCancelled: true, isSkipped: true }),
    ],
    [
      'Bus 14 to Central, in 4 minutes, last known time, 6 minutes late',
      createDeparture(-120, { realtime: false, lastKnownAt: toTimestamp(240) }),
    ],
    [
      'Green Line E to Heath Street, now, live',
      createDeparture(0, {
        line: 'E',
        fullLineName: 'Green Line E',
        headsign: 'Heath St',
      }),
    ],
    [
      'Bus 14 to Central, now, live. Request stop. Signal the driver to board.',
      createDeparture(0, { pickupType: 'request' }),
    ],
    [
      'Bus 14 to Central, now, live. Booking needed. Call the operator.',
      createDeparture(0, { pickupType: 'phone' }),
    ],
    [
      'Bus 14 to Central, now, live. Booking needed. Call 555-0100 at least 30 minutes ahead.',
      createDeparture(0, {
        pickupType: 'phone',
        booking: { phone: '555-0100', noticeMinutes: 30, message: null },
      }),
    ],
    ['No longer due, Bus 14 to Central, 7:58 AM', createDeparture(-120)],
    ['Bus 14 to Central, at 10:00 AM, live', createDeparture(2 * 3600)],
    [
      'Bus 14 to Central, tomorrow at 5:00 AM, live',
      createDeparture(21 * 3600),
    ],
    ['Bus 14 to Central, Friday at 8:00 AM, live', createDeparture(72 * 3600)],
  ])('speaks "%s"', (expectedText, departure) => {
    expect(
      formatSpokenDeparture(departure, START_MS, format).replace(/\s/g, ' ')
    ).toBe(expectedText);
  });

  it('returns status lastKnown for a prediction older than MAX_LIVE_AGE_MS', () => {
    expect(getDepartureStatus(createDeparture(200), START_MS, 91_000)).toBe(
      'lastKnown'
    );
  });

  it.each([
    ['Red Line', 'subway', 'Red Line train'],
    ['E', 'tram', 'Line E tram'],
    ['7', 'tram', 'Tram 7'],
    ['Mattapan Line', 'tram', 'Mattapan Line tram'],
    ['Mattapan Trolley', 'tram', 'Mattapan Trolley'],
    ['Hingham Ferry', 'ferry', 'Hingham Ferry'],
    ['Busway', 'bus', 'Bus Busway'],
  ] as const)(
    'names the line "%s" of mode %s "%s"',
    (line, mode, expectedName) => {
      expect(formatLineName({ line, mode, color: null }, format)).toBe(
        expectedName
      );
    }
  );
});

describe('stops', () => {
  const stop: TransitStop = {
    gtfsId: 'stop',
    name: 'Alder St @ 5th Av',
    lat: 0,
    lon: 0,
    distanceM: 62,
    mode: 'bus',
    lines: [BUS],
    headsigns: ['Central'],
  };

  it('speaks the distance, the direction and the lines', () => {
    expect(formatSpokenStop(stop, format)).toBe(
      'Alder Street at 5th Avenue, 60 meters, Toward Central, bus stop for 14'
    );
  });

  it('marks a stop with no departures', () => {
    expect(formatSpokenStop({ ...stop, headsigns: [] }, format)).toContain(
      'Drop-off only'
    );
  });

  it('truncates the lines of a hub and keeps every mode', () => {
    const lines = [...'12345678'].map(line => ({ ...BUS, line }));
    lines.push({ ...BUS, line: 'Red', mode: 'subway' });

    expect(formatSpokenStop({ ...stop, lines }, format)).toContain(
      '1, 2, 3, Red and 5 more'
    );
  });
});

describe('destinations', () => {
  const trip = createTrip(createStraightRun());
  trip.calls[3].isSkipped = true;
  trip.calls[4].allowsDropOff = false;

  it('lists the later calls that allow alighting', () => {
    expect(listDestinationCalls(trip, 20).map(({ name }) => name)).toEqual([
      'Birch',
      'Elm',
      'Central',
    ]);
  });

  it('lists none for a cancelled trip', () => {
    expect(listDestinationCalls({ ...trip, isCancelled: true }, 20)).toEqual(
      []
    );
  });

  it('finds another platform of the destination station', () => {
    expect(
      findRideLeg(trip, 20, { ...trip.calls[5], stopId: 'Elm 2' })
        ?.toStopSequence
    ).toBe(60);
  });

  it('finds no ride to an earlier call', () => {
    expect(findRideLeg(trip, 20, trip.calls[0])).toBeNull();
  });
});

describe('formatSpokenStopFacts', () => {
  it.each<[StopFacts, string]>([
    [{}, ''],
    [
      { hasShelter: true, hasBench: false, code: '120' },
      'Shelter. No bench. Stop code 1 2 0.',
    ],
    [{ travelBearingDeg: 90 }, 'Buses come from the west.'],
    [
      { travelBearingDeg: 90, curbSide: 'right' },
      'On the south side of the street. As you face the road, buses come from your left.',
    ],
    [
      { travelBearingDeg: 90, curbSide: 'left' },
      'On the north side of the street. As you face the road, buses come from your right.',
    ],
  ])('formats %j as "%s"', (facts, expectedText) => {
    expect(formatSpokenStopFacts(facts, format)).toBe(expectedText);
  });
});
