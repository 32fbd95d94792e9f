import { createSlice } from '@reduxjs/toolkit';
import type { Persistence } from '../persistence';
import type { RootState } from '../types';

export const explorePersistence: Persistence<object> = {
  version: 1,
  fields: [],
};

export const exploreSlice = createSlice({
  name: 'explore',
  initialState: {},
  reducers: {},
});

export const selectIsExploreEnabled = (_state: RootState): boolean => false;
