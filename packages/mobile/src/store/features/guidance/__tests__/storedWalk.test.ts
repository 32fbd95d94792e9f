import { createMigrate } from 'redux-persist';
import storedState from '../../../../../test/runtime/storedStateVersion1.json';
import { guidancePersistence } from '../slice';
import { guidanceMigrations } from '../storedWalk';

const { session } = storedState.slices.guidance;

function migrateSession(version: number, storedSession: object | null) {
  const stored = {
    session: storedSession,
    _persist: { version, rehydrated: true },
  };
  return createMigrate(guidanceMigrations)(stored, guidancePersistence.version);
}

describe.each([1, 2])('version %i of the guidance slice', version => {
  it('keeps the route, the totals and the progress, and drops the session', async () => {
    const { route, destinationName, isFinalLeg, previousTotals, progressM } =
      session;

    expect(await migrateSession(version, session)).toEqual({
      _persist: expect.anything(),
      storedWalk: {
        route,
        destinationName,
        isFinalLeg,
        previousTotals,
        progressM,
      },
    });
  });

  it.each([null, { ...session, status: 'arrived' }])(
    'has no walk when none was in progress (%#)',
    async storedSession => {
      expect(await migrateSession(version, storedSession)).toMatchObject({
        storedWalk: null,
      });
    }
  );
});
