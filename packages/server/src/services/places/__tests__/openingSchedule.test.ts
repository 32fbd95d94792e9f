import { DateTime } from 'luxon';
import { expect, it } from 'vitest';
import { getScheduleSummary } from '../openingSchedule';

const zone = 'America/New_York';
const FRIDAY_NOON = '2025-08-15T12:00';

function getSummary(openingHours: string, localTime = FRIDAY_NOON) {
  return getScheduleSummary(
    { lat: 42.36, lon: -71.06, openingHours },
    {
      epochMs: DateTime.fromISO(localTime, { zone }).toMillis(),
      zoneName: zone,
    }
  );
}

function formatNextPeriods(openingHours: string, localTime?: string) {
  return getSummary(openingHours, localTime)
    ?.periods.slice(0, 2)
    .map(
      ({ state, until }) =>
        `${state} ${DateTime.fromISO(until, { zone }).toFormat('dd HH:mm')}`
    )
    .join(', ');
}

it.each([
  ['Mo-Fr 09:00-17:00', 'open 15 17:00, closed 18 09:00'],
  ['24/7', 'open 23 00:00'],
  ['Mo-Fr 11:30-02:00; Sa 17:00-01:00', 'open 16 02:00, closed 16 17:00'],
  ['Fr 11:00-26:00; Sa off', 'open 16 02:00, closed 22 11:00'],
  ['Mo-Su 11:00-14:00,17:00-02:00', 'open 15 14:00, closed 15 17:00'],
  ['Mo-Su 11:00-02:00; Fr 11:00-15:00', 'open 15 15:00, closed 16 11:00'],
  ['Fr 09:00-17:00 open "members"', 'unknown 15 17:00, closed 22 09:00'],
  ['Nov-Mar 10:00-16:00', 'closed 23 00:00'],
])('expands %s on Friday noon to %s', (value, expectedPeriods) => {
  expect(formatNextPeriods(value)).toBe(expectedPeriods);
});

it('keeps the closing time across a clock change', () => {
  expect(formatNextPeriods('Sa 20:00-04:00', '2025-11-02T00:30')).toBe(
    'open 02 04:00, closed 08 20:00'
  );
});

it('marks hours that depend on holidays', () => {
  expect(getSummary('Mo-Fr 09:00-17:00; PH off')?.dependsOnHolidays).toBe(true);
});

it.each(['term time', 'Mo-Fr 9:00-5:00', 'Mo-Fr 9-5', 'PH off'])(
  'returns no schedule for %s',
  value => {
    expect(getSummary(value)).toBeUndefined();
  }
);
