import type { MigrationManifest, PersistedState } from 'redux-persist';
import { createOffsetBins } from '../../../domain/guidance/position/offsetFilter';
import type { GuidanceState } from '../../../domain/guidance/types';

type StoredSlice = PersistedState & { session?: GuidanceState | null };

/** Version 1 has no `rejectedPoint` or `skippedIndexes`, and its bins have six speed modes. */
function migrateToVersion2(stored?: StoredSlice): StoredSlice | undefined {
  if (!stored?.session) return stored;
  const { track, prompts } = stored.session;
  const bins = track.point ? createOffsetBins(track.offsetM) : [];
  return {
    ...stored,
    session: {
      ...stored.session,
      track: { ...track, bins, rejectedPoint: null },
      prompts: { ...prompts, skippedIndexes: [] },
    },
  };
}

export const guidanceMigrations: MigrationManifest = { 2: migrateToVersion2 };
