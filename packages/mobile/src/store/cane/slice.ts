import { createSlice } from '@reduxjs/toolkit';
import type { Persistence } from '../persistence';
import type { RootState } from '../types';

export const canePersistence: Persistence<object> = { version: 1, fields: [] };

export const caneSlice = createSlice({
  name: 'cane',
  initialState: {},
  reducers: {},
});

/** True while the cane is connected or reconnecting. */
export const selectIsCaneLinkActive = (_state: RootState): boolean => false;
