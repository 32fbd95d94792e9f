import { expect, it } from 'vitest';
import { getOpeningState } from '../openingHours';

/** On Friday 15 August 2025, the sun sets here at 19:45 local time. */
const BOSTON = { lat: 42.36, lon: -71.06 };

it.each([
  ['Mo-Fr 09:00-17:00', '16:50', 'open'],
  ['Mo-Fr 09:00-17:00', '08:50', 'closed'],
  ['sunrise-sunset', '19:35', 'open'],
  ['sunrise-sunset', '19:55', 'closed'],
  ['Mo-Fr 09:00-17:00; PH off', '12:00', 'open'],
  ['Mo-Fr 09:00-17:00; Sa,Su,PH off', '12:00', 'open'],
  ['Mo-Su 09:00-17:00; Fr,PH off', '12:00', 'closed'],
  ['Mo-Fr 09:00-17:00, PH off', '12:00', 'open'],
  ['PH,Mo-Su 09:00-17:00', '12:00', 'open'],
  ['"by appointment"', '12:00', 'unknown'],
  ['term time', '12:00', 'unknown'],
])('evaluates %s at %s local time as %s', (value, localTime, expectedState) => {
  const timeMs = Date.parse(`2025-08-15T${localTime}-04:00`);

  expect(getOpeningState(value, BOSTON, timeMs)).toBe(expectedState);
});
