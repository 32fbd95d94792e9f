// The time zone of the agency in the latest response. Times of day are shown and entered in it.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TimeZone } from '@shoreline/shared';
import type { RootState } from '../../types';
import type { Persistence } from '../persistence';

interface TimeZoneState {
  agencyZone?: TimeZone;
}

const initialState: TimeZoneState = {};

export const timeZonePersistence: Persistence<TimeZoneState> = {
  version: 1,
  fields: ['agencyZone'],
};

export const timeZoneSlice = createSlice({
  name: 'timeZone',
  initialState,
  reducers: {
    timeZoneReceived(state, { payload }: PayloadAction<TimeZone | undefined>) {
      // A new object would render every screen that formats text again.
      if (JSON.stringify(payload) !== JSON.stringify(state.agencyZone))
        state.agencyZone = payload;
    },
  },
});

export const { timeZoneReceived } = timeZoneSlice.actions;

export const selectTimeZone = (state: RootState) => state.timeZone.agencyZone;
