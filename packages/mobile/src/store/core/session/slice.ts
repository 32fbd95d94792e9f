import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@shoreline/shared';
import type { RootState } from '../../types';
import type { Persistence } from '../persistence';

/** A step that follows sign-in until the user submits or skips it. */
export type SessionPrompt =
  'accountCreated' | 'emailConfirmation' | 'newPassword';

export type SessionEndReason =
  'signedOut' | 'expired' | 'accountDeleted' | 'deletionFailed';

interface SessionState {
  user: User | null;
  isSignedIn: boolean;
  prompt: SessionPrompt | null;
  endReason: SessionEndReason | null;
  /** Identifies the owner of the data that outlives a session. `endedAtMs` is a wall time. */
  lastSession: { userId: string; endedAtMs: number } | null;
  /** True after a deletion request whose outcome is unknown. */
  isDeletionUnconfirmed: boolean;
}

const initialState: SessionState = {
  user: null,
  isSignedIn: false,
  prompt: null,
  endReason: null,
  lastSession: null,
  isDeletionUnconfirmed: false,
};

export const sessionPersistence: Persistence<SessionState> = {
  version: 1,
  fields: [
    'user',
    'prompt',
    'endReason',
    'lastSession',
    'isDeletionUnconfirmed',
  ],
  outlivesSession: true,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(
      _state,
      { payload }: PayloadAction<{ user: User; prompt: SessionPrompt | null }>
    ) {
      return { ...initialState, ...payload, isSignedIn: true };
    },
    sessionRestored(state) {
      state.isSignedIn = true;
    },
    sessionEnded(
      { isDeletionUnconfirmed },
      {
        payload,
      }: PayloadAction<Pick<SessionState, 'endReason' | 'lastSession'>>
    ) {
      return { ...initialState, ...payload, isDeletionUnconfirmed };
    },
    /** Also discards that session's unsent edits. */
    lastSessionDiscarded(state) {
      state.lastSession = null;
      state.isDeletionUnconfirmed = false;
    },
    deletionOutcomeLost(state) {
      state.isDeletionUnconfirmed = true;
    },
    deletionConfirmed(state) {
      state.endReason = 'accountDeleted';
    },
    deletionFailed(state) {
      state.isDeletionUnconfirmed = false;
      if (!state.user) state.endReason = 'deletionFailed';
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
  deletionConfirmed,
  deletionFailed,
  deletionOutcomeLost,
  lastSessionDiscarded,
  sessionEnded,
  sessionPromptClosed,
  sessionRestored,
  sessionStarted,
  userReceived,
} = sessionSlice.actions;

export const selectUser = (state: RootState) => state.session.user;
export const selectUserId = (state: RootState) => state.session.user?.id;
export const selectLastSession = (state: RootState) =>
  state.session.lastSession;
/** The id of the user whose data is on this phone, also after the session has ended. */
export const selectOwnerId = ({ session }: RootState) =>
  session.user?.id ?? session.lastSession?.userId;
export const selectIsDeletionUnconfirmed = (state: RootState) =>
  state.session.isDeletionUnconfirmed;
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
