import { createSlice } from '@reduxjs/toolkit';
import type { Persistence } from '../persistence';
import type { RootState } from '../types';

export const voicePersistence: Persistence<object> = { version: 1, fields: [] };

export const voiceSlice = createSlice({
  name: 'voice',
  initialState: {},
  reducers: {},
});

export const selectIsVoiceOpen = (_state: RootState): boolean => false;
