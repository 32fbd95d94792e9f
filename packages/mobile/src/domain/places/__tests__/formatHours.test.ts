import type { OpeningSchedule } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { context } from '../../routes/__tests__/fixtures';
import {
  formatClosedWarning,
  formatSpokenDayHours,
  formatSpokenHours,
  type HoursContext,
} from '../formatHours';

/** `time` is a day of August 2025 and a local time. The 15th is a Friday. */
const toTimestamp = (time: string) => new Date(`2025-08-${time}`).toISOString();
const toTimeMs = (time: string) => Date.parse(toTimestamp(time));

function createHours(
  periods: [OpeningSchedule['periods'][0]['state'], string][],
  dependsOnHolidays = false
) {
  return {
    name: 'Crust',
    schedule: {
      from: toTimestamp('14T00:00'),
      periods: periods.map(([state, time]) => ({
        state,
        until: toTimestamp(time),
      })),
      dependsOnHolidays,
    },
  };
}

function createContext(time: string): HoursContext {
  return {
    ...context,
    timeZone: undefined,
    wallTimeMs: toTimeMs(time),
  };
}

const SHOP = createHours([
  ['closed', '15T08:00'],
  ['open', '15T21:00'],
  ['closed', '16T17:30'],
  ['open', '17T02:00'],
  ['closed', '23T00:00'],
]);

describe('formatSpokenHours', () => {
  it.each([
    [
      '15T12:00',
      SHOP,
      'The map says Crust is open until 9 PM. Today 8 AM to 9 PM.',
    ],
    [
      '15T21:00',
      SHOP,
      'The map says Crust is closed until 5:30 PM tomorrow. Tomorrow 5:30 PM to 2 AM.',
    ],
    ['24T12:00', SHOP, 'I don’t have opening hours for Crust.'],
    [
      '15T12:00',
      createHours([['open', '23T00:00']]),
      'The map says Crust is open 24 hours.',
    ],
    [
      '15T12:00',
      createHours([['open', '23T00:00']], true),
      'The map says Crust is usually open 24 hours. Hours differ on holidays.',
    ],
    [
      '15T12:00',
      createHours([
        ['closed', '22T09:00'],
        ['open', '22T11:00'],
        ['closed', '23T00:00'],
      ]),
      'The map says Crust is closed until 9 AM next Friday. Friday 9 AM to 11 AM.',
    ],
    [
      '15T12:00',
      createHours([['unknown', '23T00:00']]),
      'The map is not clear on whether Crust is open now.',
    ],
    [
      '15T12:00',
      { name: 'Crust', openingHours: 'term time' },
      'The map’s opening hours for Crust are unclear.',
    ],
  ])('answers case %# at %s', (time, hours, expectedText) => {
    expect(formatSpokenHours(hours, toTimeMs(time), createContext(time))).toBe(
      expectedText
    );
  });
});

it('does not count the end of Saturday night as an opening on Sunday', () => {
  expect(
    formatSpokenDayHours(SHOP, toTimeMs('17T12:00'), createContext('15T12:00'))
  ).toBe('The map’s hours for Crust: Sunday closed.');
});

describe('formatClosedWarning', () => {
  it.each([
    ['15T20:30', null],
    [
      '15T20:50',
      {
        title: 'Closes soon after you arrive',
        message: 'The map says it closes at 9 PM.',
      },
    ],
    [
      '15T21:05',
      {
        title: 'Closed when you arrive',
        message: 'The map says it closes at 9 PM.',
      },
    ],
    [
      '16T17:00',
      {
        title: 'Closed when you arrive',
        message: 'The map says it opens at 5:30 PM tomorrow.',
      },
    ],
    ['24T12:00', null],
  ])('for an arrival at %s returns %j', (arrivalTime, expectedWarning) => {
    expect(
      formatClosedWarning(
        SHOP,
        toTimeMs(arrivalTime),
        createContext('15T20:15')
      )
    ).toEqual(expectedWarning);
  });
});
