import type { MigrationManifest, PersistedState } from 'redux-persist';
import type { GuidancePlan } from '../../../domain/guidance/types';

export type StoredWalk = Required<GuidancePlan>;

type Session = StoredWalk & { status: string };

/** Returns null for a walk that has ended. */
export function toStoredWalk(session: Session | null): StoredWalk | null {
  if (!session || session.status === 'arrived') return null;
  const { route, destinationName, isFinalLeg, previousTotals, progressM } =
    session;
  return { route, destinationName, isFinalLeg, previousTotals, progressM };
}

/** Versions 1 and 2 store the whole session, and differ only in fields that are no longer stored. */
function migrateToVersion3(
  stored?: PersistedState & { session?: Session | null }
) {
  if (!stored) return stored;
  const { session = null, ...otherFields } = stored;
  return { ...otherFields, storedWalk: toStoredWalk(session) };
}

export const guidanceMigrations: MigrationManifest = { 3: migrateToVersion3 };
