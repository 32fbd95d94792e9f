import { createSlice } from '@reduxjs/toolkit';
import type { Persistence } from '../persistence';

export const recentsPersistence: Persistence<object> = {
  version: 1,
  fields: [],
};

export const recentsSlice = createSlice({
  name: 'recents',
  initialState: {},
  reducers: {},
});
