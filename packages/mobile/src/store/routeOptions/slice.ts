import { createSlice } from '@reduxjs/toolkit';
import type { Persistence } from '../persistence';

export const routeOptionsPersistence: Persistence<object> = {
  version: 1,
  fields: [],
};

export const routeOptionsSlice = createSlice({
  name: 'routeOptions',
  initialState: {},
  reducers: {},
});
