import { createAction, createSlice } from '@reduxjs/toolkit';
import type { Persistence } from '../persistence';

export const ridePersistence: Persistence<object> = { version: 1, fields: [] };

export const rideSlice = createSlice({
  name: 'ride',
  initialState: {},
  reducers: {},
});

export const rideCompleted = createAction('ride/completed');
