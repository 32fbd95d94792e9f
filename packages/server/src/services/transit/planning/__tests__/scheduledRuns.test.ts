import { expect, it } from 'vitest';
import { createTripFiles, toTimestamp } from '../../../../../test/gtfsFixtures';
import { registerJourneyScenarios } from './journeyScenarios';

const { planScenario, planLegs } = registerJourneyScenarios();

it.each([
  [{ departTime: '00:05' }, 'today'],
  [{ departTime: '00:25' }, 'yesterday'],
  [{ arriveTime: '00:50' }, 'today'],
  [{ arriveTime: '01:00' }, 'yesterday'],
])(
  'orders the trips of two service days: %o takes %s',
  async (time, tripId) => {
    const files = createTripFiles({
      today: 'A 00:20, D 00:35',
      yesterday: 'A 24:40, D 24:55',
    });

    expect(await planLegs({ files, ...time })).toContain(`${tripId} A-D`);
  }
);

it.each([{ departTime: '08:12' }, { arriveTime: '08:40' }])(
  'takes the 08:20 start of a frequency-based trip for %o',
  async time => {
    const files = {
      ...createTripFiles({ shuttle: 'A 08:00, D 08:15' }),
      'frequencies.txt':
        'trip_id,start_time,end_time,headway_secs\nshuttle,08:00:00,09:00:00,600',
    };

    const route = await planScenario({ files, ...time });

    expect(route?.departAt).toBe(toTimestamp('08:16:33'));
  }
);

it.each([{ departTime: '07:50' }, { arriveTime: '08:40' }])(
  'takes a trip that overtakes another of its line for %o',
  async time => {
    const files = createTripFiles({
      slow: 'A 08:00, D 08:30',
      fast: 'A 08:10, D 08:20',
    });

    expect(await planLegs({ files, ...time })).toContain('fast A-D');
  }
);
