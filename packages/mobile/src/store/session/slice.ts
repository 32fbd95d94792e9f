import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@shoreline/shared';
import type { Persistence } from '../persistence';
import type { RootState } from '../types';

interface SessionState {
  /** The owner of the data on this phone. It outlives the session, so that unsynced edits do too. */
  user: User | null;
  isSignedIn: boolean;
  isNewPasswordRequired: boolean;
}

const initialState: SessionState = {
  user: null,
  isSignedIn: false,
  isNewPasswordRequired: false,
};

export const sessionPersistence: Persistence<SessionState> = {
  version: 1,
  fields: ['user', 'isNewPasswordRequired'],
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(
      _state,
      { payload }: PayloadAction<{ user: User; isNewPasswordRequired: boolean }>
    ) {
      return { ...payload, isSignedIn: true };
    },
    sessionRestored(state) {
      state.isSignedIn = true;
    },
    sessionEnded(state) {
      state.isSignedIn = false;
    },
  },
});

export const { sessionEnded, sessionRestored, sessionStarted } =
  sessionSlice.actions;

export const selectUser = (state: RootState) => state.session.user;
export const selectIsSignedIn = (state: RootState) => state.session.isSignedIn;
export const selectIsNewPasswordRequired = (state: RootState) =>
  state.session.isNewPasswordRequired;
