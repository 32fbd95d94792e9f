import { expect, it } from 'vitest';
import { toEpochSec } from '../../../../test/gtfsFixtures';
import { describeTimeZone } from '../describeTimeZone';

it('describes the clock change of a time zone', () => {
  expect(
    describeTimeZone('America/New_York', toEpochSec('12:00', '2030-03-01'))
  ).toEqual({
    name: 'America/New_York',
    utcOffsetMinutes: -300,
    nextChange: { at: '2030-03-10T07:00:00.000Z', utcOffsetMinutes: -240 },
  });
});
