import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  removeAcknowledgedChanges,
  type AttributedChange,
  type SyncRequest,
  type SyncResponse,
} from '@shoreline/shared';
import type { RequestErrorCode } from '../../../services/RequestError';
import { selectIsOnline } from '../../core/device/slice';
import type { Persistence } from '../../core/persistence';
import { lastSessionDiscarded, sessionEnded } from '../../core/session/slice';
import type { RootState } from '../../types';

interface SyncState {
  outbox: AttributedChange[];
  /** Changes beyond a limit of the server. They stay until the user retries or discards them. */
  rejectedChanges: AttributedChange[];
  /** False until this phone has received the account's records. */
  hasSnapshot: boolean;
  /** Consecutive failed requests. */
  failureCount: number;
  lastErrorCode: RequestErrorCode | null;
}

const initialState: SyncState = {
  outbox: [],
  rejectedChanges: [],
  hasSnapshot: false,
  failureCount: 0,
  lastErrorCode: null,
};

export const syncPersistence: Persistence<SyncState> = {
  version: 1,
  fields: ['outbox', 'rejectedChanges', 'hasSnapshot'],
  outlivesSession: true,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    changeQueued(state, { payload }: PayloadAction<AttributedChange>) {
      state.outbox.push(payload);
    },
    /** Requests an immediate sync, which resets the backoff. */
    syncRequested(state) {
      state.failureCount = 0;
    },
    syncSucceeded(
      state,
      {
        payload,
      }: PayloadAction<{ request: SyncRequest; snapshot: SyncResponse }>
    ) {
      const { rejectedChangeIds } = payload.snapshot;
      state.rejectedChanges.push(
        ...state.outbox.filter(({ id }) => rejectedChangeIds.includes(id))
      );
      state.outbox = removeAcknowledgedChanges(state.outbox, payload.request);
      state.hasSnapshot = true;
      state.failureCount = 0;
    },
    syncFailed(state, { payload }: PayloadAction<RequestErrorCode>) {
      state.lastErrorCode = payload;
      state.failureCount += 1;
    },
    rejectedChangesCleared(state) {
      state.rejectedChanges = [];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, state => {
        state.hasSnapshot = false;
      })
      .addCase(lastSessionDiscarded, () => initialState),
});

export const {
  changeQueued,
  rejectedChangesCleared,
  syncFailed,
  syncRequested,
  syncSucceeded,
} = syncSlice.actions;

export const selectOutbox = (state: RootState) => state.sync.outbox;
export const selectRejectedChanges = (state: RootState) =>
  state.sync.rejectedChanges;
export const selectHasUnsyncedChanges = (state: RootState) =>
  state.sync.outbox.length > 0;
export const selectHasSnapshot = (state: RootState) => state.sync.hasSnapshot;
export const selectSyncFailureCount = (state: RootState) =>
  state.sync.failureCount;

/** Returns null while sync is available. */
export function selectSyncErrorCode(state: RootState): RequestErrorCode | null {
  if (!selectIsOnline(state)) return 'offline';
  return selectSyncFailureCount(state) > 0 ? state.sync.lastErrorCode : null;
}
