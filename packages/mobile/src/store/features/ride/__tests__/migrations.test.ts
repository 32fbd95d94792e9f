// Releases 1.2 and 1.3 wrote the fixtures from a RideReplay. Never edit them: add a migration instead.

import { createMigrate } from 'redux-persist';
import { reduceRide } from '../../../../domain/ride/rideMachine';
import type { RideState } from '../../../../domain/ride/types';
import { createAppTranslator } from '../../../../i18n';
import { rideMigrations } from '../migrations';
import { ridePersistence } from '../slice';
import storedRides from './storedRidesVersion2.json';
import storedRidesVersion3 from './storedRidesVersion3.json';

const { t } = createAppTranslator();

async function migrateSession(
  session: object,
  version = 2
): Promise<RideState> {
  const stored = { session, _persist: { version, rehydrated: true } };
  const migrated = await createMigrate(rideMigrations)(
    stored,
    ridePersistence.version
  );
  return (migrated as unknown as { session: RideState }).session;
}

it('converts the diversion type passedUnobserved of version 2', async () => {
  const [session] = Object.values(storedRides);

  const ride = await migrateSession({
    ...session,
    diversion: { type: 'passedUnobserved' },
  });

  expect(ride).toMatchObject({ diversion: { type: 'mayHavePassed' } });
});

it.each([
  [true, 'certain'],
  [false, 'likely'],
])(
  'converts an exit of version 3 with isCertain %s',
  async (isCertain, certainty) => {
    const { arrived } = storedRidesVersion3;

    const ride = await migrateSession(
      { ...arrived, exit: { ...arrived.exit, isCertain } },
      3
    );

    expect(ride).toMatchObject({ exit: { callIndex: 4, certainty } });
  }
);

it.each([
  ...Object.entries(storedRides).map(
    ([name, session]) => [2, name, session] as const
  ),
  [3, 'observed', storedRidesVersion3.onboard] as const,
])(
  'gives the next alert of a version %i ride whose boarding was %s',
  async (version, _name, session) => {
    const ride = await migrateSession(session, version);
    const wallTimeMs = session.trip.calls[3].departureMs;

    const { effects } = reduceRide(ride, {
      type: 'tick',
      wallTimeMs,
      // The monotonic clock of the version 3 fixture is an hour behind.
      nowMs: wallTimeMs - (version === 3 ? 3_600_000 : 0),
      format: { t, units: 'metric', verbosity: 'normal' },
    });

    expect(effects.filter(effect => effect.type === 'notify')).toMatchObject([
      { body: expect.stringMatching(/^Estimate: Your stop is next: Dock/) },
    ]);
  }
);
