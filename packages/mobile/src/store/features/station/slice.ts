import {
  createAction,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { isFinished } from '../../../domain/station/stationMachine';
import type { StationState } from '../../../domain/station/types';
import type { Persistence } from '../../core/persistence';
import type { RootState } from '../../types';
import {
  journeyClosed,
  journeyResumed,
  journeyStarted,
} from '../journey/slice';

interface StationSliceState {
  session: StationState | null;
}

const initialState: StationSliceState = { session: null };

export const stationPersistence: Persistence<StationSliceState> = {
  version: 1,
  fields: ['session'],
};

export const stationSlice = createSlice({
  name: 'station',
  initialState,
  reducers: {
    stationChanged(state, { payload }: PayloadAction<StationState | null>) {
      state.session = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(journeyResumed, ({ session }) => {
        if (session) session.isAnnounced = false;
      })
      .addMatcher(isAnyOf(journeyStarted, journeyClosed), () => initialState),
});

export const { stationChanged } = stationSlice.actions;

export const stationPathCompleted = createAction('station/pathCompleted');

/** The latest path of the current leg, finished or not. */
export function selectStation({
  journey,
  station,
}: RootState): StationState | null {
  return station.session?.legIndex === journey.legIndex
    ? station.session
    : null;
}

export function selectHasAccessPath(state: RootState): boolean {
  const station = selectStation(state);
  return station !== null && station.path.type !== 'leave';
}

/** True when the user has reported a step toward the platform, and has not reported the last. */
export function selectIsWalkingToPlatform(state: RootState): boolean {
  const station = selectStation(state);
  return (
    station !== null &&
    station.path.type !== 'leave' &&
    station.changedAtMs !== null &&
    !isFinished(station)
  );
}
