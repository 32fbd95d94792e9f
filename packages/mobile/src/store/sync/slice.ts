import { createSlice } from '@reduxjs/toolkit';
import type { Persistence } from '../persistence';

export const syncPersistence: Persistence<object> = { version: 1, fields: [] };

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {},
  reducers: {},
});
