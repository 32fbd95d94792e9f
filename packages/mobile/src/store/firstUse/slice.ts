import { createSlice } from '@reduxjs/toolkit';
import type { Persistence } from '../persistence';
import type { RootState } from '../types';

const initialState = { isComplete: false };

export const firstUsePersistence: Persistence<typeof initialState> = {
  version: 1,
  fields: ['isComplete'],
};

export const firstUseSlice = createSlice({
  name: 'firstUse',
  initialState,
  reducers: {
    firstUseCompleted(state) {
      state.isComplete = true;
    },
  },
});

export const { firstUseCompleted } = firstUseSlice.actions;

export const selectIsFirstUseComplete = (state: RootState) =>
  state.firstUse.isComplete;
