import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { INITIAL_SPEECH_QUEUE } from '../../../domain/speech/speechQueue';
import type {
  SpeechOutcome,
  SpeechQueueState,
  Utterance,
} from '../../../domain/speech/types';
import type { RootState } from '../../types';
import { sessionDataCleared } from '../persistence';

interface SpeechState {
  queue: SpeechQueueState;
  /** What the Android live region shows. */
  liveRegionUtterance: Utterance | null;
}

const initialState: SpeechState = {
  queue: INITIAL_SPEECH_QUEUE,
  liveRegionUtterance: null,
};

export const speechSlice = createSlice({
  name: 'speech',
  initialState,
  reducers: {
    speechQueueChanged(state, { payload }: PayloadAction<SpeechQueueState>) {
      state.queue = payload;
    },
    liveRegionChanged(state, { payload }: PayloadAction<Utterance>) {
      state.liveRegionUtterance = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionDataCleared, state => {
      state.liveRegionUtterance = null;
    }),
});

export const { liveRegionChanged, speechQueueChanged } = speechSlice.actions;

export const utteranceStarted = createAction<Utterance>(
  'speech/utteranceStarted'
);

/** Dispatched exactly once for each request. */
export const utteranceEnded = createAction<{
  utterance: Utterance;
  outcome: SpeechOutcome;
}>('speech/utteranceEnded');

export const selectSpeechQueue = (state: RootState) => state.speech.queue;
export const selectIsSpeaking = (state: RootState) =>
  state.speech.queue.current !== null;
export const selectIsQuiet = (state: RootState) =>
  state.speech.queue.quietUntilMs !== null;
export const selectLiveRegionUtterance = (state: RootState) =>
  state.speech.liveRegionUtterance;
