// Release 1.2 wrote the fixture from a RideReplay at 350 s. Never edit it: add a migration instead.

import { createMigrate } from 'redux-persist';
import { reduceRide } from '../../../../domain/ride/rideMachine';
import type { RideState } from '../../../../domain/ride/types';
import { createAppTranslator } from '../../../../i18n';
import { rideMigrations } from '../migrations';
import { ridePersistence } from '../slice';
import storedRides from './storedRidesVersion2.json';

const { t } = createAppTranslator();

async function migrateSession(session: object): Promise<RideState> {
  const stored = { session, _persist: { version: 2, rehydrated: true } };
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

it.each(Object.entries(storedRides))(
  'gives the next alert of a version 2 ride whose boarding was %s',
  async (_name, session) => {
    const ride = await migrateSession(session);
    const wallTimeMs = session.trip.calls[3].departureMs;

    const { effects } = reduceRide(ride, {
      type: 'tick',
      wallTimeMs,
      nowMs: wallTimeMs,
      format: { t, units: 'metric', verbosity: 'normal' },
    });

    expect(effects.filter(effect => effect.type === 'notify')).toMatchObject([
      { body: expect.stringMatching(/^Estimate: Your stop is next: Dock/) },
    ]);
  }
);
