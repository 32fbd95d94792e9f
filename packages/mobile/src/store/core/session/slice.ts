import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@shoreline/shared';
import type { RootState } from '../../types';
import type { Persistence } from '../persistence';

/** A form that follows sign-in until the user submits or skips it. */
export type SessionPrompt = 'emailConfirmation' | 'newPassword';

export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

interface SessionState {
  /** The owner of the data on this phone. It outlives the session, so that unsynced edits do too. */
  user: User | null;
  isSignedIn: boolean;
  prompt: SessionPrompt | null;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = {
  user: null,
  isSignedIn: false,
  prompt: null,
  endReason: null,
};

export const sessionPersistence: Persistence<SessionState> = {
  version: 1,
  fields: ['user', 'prompt', 'endReason'],
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(
      _state,
      { payload }: PayloadAction<{ user: User; prompt: SessionPrompt | null }>
    ) {
      return { ...payload, isSignedIn: true, endReason: null };
    },
    sessionRestored(state) {
      state.isSignedIn = true;
    },
    sessionEnded(state, { payload }: PayloadAction<SessionEndReason | null>) {
      state.isSignedIn = false;
      state.endReason = payload;
    },
    /** Ignores a late response for a previous user. */
    userReceived(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
    sessionPromptClosed(state) {
      state.prompt = null;
    },
  },
});

export const {
  sessionEnded,
  sessionPromptClosed,
  sessionRestored,
  sessionStarted,
  userReceived,
} = sessionSlice.actions;

export const selectUser = (state: RootState) => state.session.user;
export const selectEmail = (state: RootState) =>
  state.session.user?.email ?? '';
export const selectHasPassword = (state: RootState) =>
  state.session.user?.hasPassword ?? false;
export const selectIsEmailConfirmed = (state: RootState) =>
  state.session.user?.isEmailConfirmed ?? false;
export const selectIsSignedIn = (state: RootState) => state.session.isSignedIn;
export const selectSessionPrompt = (state: RootState) => state.session.prompt;
export const selectSessionEndReason = (state: RootState) =>
  state.session.endReason;
export const selectIsNewPasswordRequired = (state: RootState) =>
  state.session.prompt === 'newPassword';
