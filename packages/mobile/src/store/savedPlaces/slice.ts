import { createSlice } from '@reduxjs/toolkit';
import type { Persistence } from '../persistence';

export const savedPlacesPersistence: Persistence<object> = {
  version: 1,
  fields: [],
};

export const savedPlacesSlice = createSlice({
  name: 'savedPlaces',
  initialState: {},
  reducers: {},
});
