import {
  applyChanges,
  excludeTombstones,
  type AccountSnapshot,
  type Change,
  type SavedPlace,
  type SyncResponse,
} from '@shoreline/shared';
import type { Database } from '../../db/database';
import type { AppDependencies } from '../../dependencies';
import {
  findRejectedChangeIds,
  markChangesRejected,
  registerChanges,
} from './appliedChanges';
import {
  readRecentDestinations,
  writeRecentDestinations,
} from './recentDestinationRows';
import { readSavedPlaces, writeSavedPlaces } from './savedPlaceRows';
import { readSettingsForUpdate, writeSettings } from './settingsColumns';

async function readSnapshotForUpdate(
  db: Database,
  userId: string
): Promise<AccountSnapshot> {
  // First, because it takes the lock.
  const settings = await readSettingsForUpdate(db, userId);
  return {
    savedPlaces: await readSavedPlaces(db, userId),
    recentDestinations: await readRecentDestinations(db, userId),
    settings,
  };
}

async function writeSnapshot(
  db: Database,
  userId: string,
  storedSnapshot: AccountSnapshot,
  { savedPlaces, recentDestinations, settings }: AccountSnapshot
): Promise<void> {
  if (savedPlaces !== storedSnapshot.savedPlaces)
    await writeSavedPlaces(db, userId, storedSnapshot.savedPlaces, savedPlaces);
  if (recentDestinations !== storedSnapshot.recentDestinations)
    await writeRecentDestinations(db, userId, recentDestinations);
  if (settings !== storedSnapshot.settings)
    await writeSettings(db, userId, settings);
}

export function createSyncService({
  db,
  clock,
}: Pick<AppDependencies, 'db' | 'clock'>) {
  return {
    async listSavedPlaces(userId: string): Promise<SavedPlace[]> {
      return excludeTombstones(await readSavedPlaces(db, userId));
    },

    syncChanges(userId: string, changes: Change[]): Promise<SyncResponse> {
      return db.transaction().execute(async transaction => {
        const storedSnapshot = await readSnapshotForUpdate(transaction, userId);
        const newChanges = await registerChanges(transaction, userId, changes);
        const changedAt = new Date(clock.getNowMs()).toISOString();
        const { rejectedChangeIds, ...snapshot } = applyChanges(
          storedSnapshot,
          newChanges.map(change => ({ ...change, userId, changedAt }))
        );
        await writeSnapshot(transaction, userId, storedSnapshot, snapshot);
        await markChangesRejected(transaction, userId, rejectedChangeIds);
        return {
          ...snapshot,
          rejectedChangeIds: await findRejectedChangeIds(
            transaction,
            userId,
            changes
          ),
        };
      });
    },
  };
}
