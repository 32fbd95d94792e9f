import { parseVoiceCommand } from '@shoreline/shared';
import { expect, it } from 'vitest';
import { listSpokenTimes } from '../listSpokenTimes';

/** August 15, 2025 is a Friday. */
function getLocalTimeMs([day, hour, minute = 0]: number[]): number {
  return new Date(2025, 7, day, hour, minute).getTime();
}

it.each<[string, number[][]]>([
  ['at 5 pm', [[15, 17]]],
  ['at 5', [[15, 17]]],
  ['at 9 am', [[16, 9]]],
  ['at 9 am today', []],
  [
    'tomorrow at 9',
    [
      [16, 9],
      [16, 21],
    ],
  ],
  ['tomorrow at 9 in the morning', [[16, 9]]],
  ['at 1 tonight', [[16, 1]]],
  ['this afternoon', [[15, 14]]],
  ['on Monday evening', [[18, 18]]],
  ['in 20 minutes', [[15, 14, 20]]],
])('resolves "%s" on Friday at 14:00', (phrase, expectedTimes) => {
  const { slots } = parseVoiceCommand(`next bus ${phrase}`);

  expect(listSpokenTimes(slots, getLocalTimeMs([15, 14]))).toEqual(
    expectedTimes.map(getLocalTimeMs)
  );
});
