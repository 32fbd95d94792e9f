import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  EMPTY_CONTEXT,
  getCurrentContext,
  updateContext,
} from '../../../domain/voice/dialogue';
import { INITIAL_SESSION } from '../../../domain/voice/sessionMachine';
import type {
  DialogueContext,
  SessionState,
} from '../../../domain/voice/types';
import type { RootState } from '../../types';

interface VoiceState {
  session: SessionState;
  dialogue: DialogueContext;
  /** The last thing that the app said, or null when that was the assistant's answer. */
  lastAnnouncement: string | null;
}

const initialState: VoiceState = {
  session: INITIAL_SESSION,
  dialogue: EMPTY_CONTEXT,
  lastAnnouncement: null,
};

export const voiceSlice = createSlice({
  name: 'voice',
  initialState,
  reducers: {
    voiceSessionChanged(state, { payload }: PayloadAction<SessionState>) {
      state.session = payload;
    },
    dialogueUpdated(
      state,
      {
        payload,
      }: PayloadAction<Partial<DialogueContext> & { updatedAtMs: number }>
    ) {
      state.dialogue = updateContext(
        getCurrentContext(state.dialogue, payload.updatedAtMs),
        payload
      );
      if (!payload.answer) return;
      state.lastAnnouncement = null;
      state.dialogue.isAnswerStale = false;
    },
    announcementStarted(state, { payload: text }: PayloadAction<string>) {
      state.lastAnnouncement = text;
      if (['closed', 'idle'].includes(state.session.status))
        state.dialogue.isAnswerStale = true;
    },
  },
});

export const { announcementStarted, dialogueUpdated, voiceSessionChanged } =
  voiceSlice.actions;

export const selectVoiceSession = (state: RootState) => state.voice.session;
export const selectIsVoiceOpen = (state: RootState) =>
  state.voice.session.status !== 'closed';
export const selectLastAnnouncement = (state: RootState) =>
  state.voice.lastAnnouncement;
export const selectDialogue = (state: RootState, nowMs: number) =>
  getCurrentContext(state.voice.dialogue, nowMs);
