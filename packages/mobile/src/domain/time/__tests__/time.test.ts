import type { TimeZone } from '@shoreline/shared';
import { expect, it } from 'vitest';
import { createAppTranslator } from '../../../i18n';
import { formatSpokenTime, formatTimeRange } from '../formatTime';
import { toEpochMs, toLocalTime } from '../localTime';

/** No test machine is in this zone. Its clocks go forward at 2:45 AM on Sunday, 29 September. */
const CHATHAM: TimeZone = {
  name: 'Pacific/Chatham',
  utcOffsetMinutes: 765,
  nextChange: { at: '2030-09-28T14:00:00Z', utcOffsetMinutes: 825 },
};
const SATURDAY_EVENING_MS = Date.parse('2030-09-28T20:00+12:45');
const context = {
  t: createAppTranslator().t,
  units: 'metric',
  verbosity: 'normal',
  timeZone: CHATHAM,
} as const;

it('converts a time of day after a clock change', () => {
  const tomorrow = toLocalTime(SATURDAY_EVENING_MS, CHATHAM).day + 1;

  expect(toEpochMs({ day: tomorrow, minuteOfDay: 9 * 60 }, CHATHAM)).toBe(
    Date.parse('2030-09-29T09:00+13:45')
  );
});

it.each([
  ['2030-09-28T23:05+12:45', 'at 11:05 PM Chatham time'],
  ['2030-09-29T00:10+12:45', 'tomorrow at 12:10 AM Chatham time'],
  ['2030-09-30T12:00+13:45', 'Monday at 12:00 PM Chatham time'],
])('speaks %s as "%s"', (timestamp, expectedText) => {
  expect(
    formatSpokenTime(Date.parse(timestamp), SATURDAY_EVENING_MS, context)
  ).toBe(expectedText);
});

it.each([
  [1, '8:00 to 9:00 PM'],
  [5, '8:00 PM to 1:00 AM'],
])('formats a range of %i hours as "%s"', (hourCount, expectedText) => {
  const endMs = SATURDAY_EVENING_MS + hourCount * 3_600_000;

  expect(formatTimeRange(SATURDAY_EVENING_MS, endMs, context)).toBe(
    expectedText
  );
});
