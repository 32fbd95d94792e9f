// Polls the remaining rides during the walk to a stop, and says when one can no longer be taken.

import type { RideLeg } from '@shoreline/shared';
import {
  canAnnounceStatus,
  getConnectionStatus,
  hasStatusChanged,
  type Connection,
  type ConnectionStatus,
} from '../../../domain/connection/connection';
import { formatConnection } from '../../../domain/connection/formatConnection';
import { mergeTrip } from '../../../domain/ride/rideTrip';
import { createRideState } from '../../../domain/ride/transitions';
import { joinSentences } from '../../../domain/speech/speechText';
import { selectCurrentFix, tickReceived } from '../../core/device/slice';
import { watchState } from '../../core/observeState';
import { selectFormatContext } from '../../core/settings/slice';
import {
  selectIsQuiet,
  selectIsSpeaking,
  utteranceEnded,
} from '../../core/speech/slice';
import { speakText } from '../../core/speech/thunks';
import { selectGuidance } from '../../features/guidance/slice';
import {
  selectCurrentLeg,
  selectIsJourneyActive,
  selectJourney,
  selectNextLeg,
} from '../../features/journey/slice';
import {
  selectUpcomingRides,
  upcomingRidesChanged,
} from '../../features/ride/slice';
import { loadTrip } from '../../features/transit/thunks';
import type { AppThunk, ListenerContext, RootState } from '../../types';

const POLL_INTERVAL_MS = 30_000;
const SPEECH_KEY = 'journey.connection';

/** Returns null unless the current leg is a walk to a ride. */
function selectConnectingLeg(state: RootState) {
  const leg = selectNextLeg(state);
  const isWalking =
    selectIsJourneyActive(state) && selectCurrentLeg(state)?.type === 'walk';
  return isWalking && leg?.type === 'ride' ? leg : null;
}

export function selectConnection(
  state: RootState,
  wallTimeMs: number
): Connection | null {
  const nextLeg = selectConnectingLeg(state);
  const guidance = selectGuidance(state);
  if (!nextLeg || !guidance) return null;
  const { legs, legIndex } = selectJourney(state);
  const time = { nowMs: state.device.nowMs, wallTimeMs };
  const addRide = (leg: RideLeg) => {
    const start = { leg, legIndex: legs.indexOf(leg), walkOrigin: null };
    const ride = selectUpcomingRides(state).find(
      ({ plan }) => plan.legIndex === start.legIndex
    );
    return { ...leg, ride: ride ?? createRideState(start, time) };
  };
  const laterLegs = legs
    .slice(legIndex + 2)
    .map(leg => (leg.type === 'ride' ? addRide(leg) : leg));
  const fix = selectCurrentFix(state);
  return { ...time, guidance, fix, legs: [addRide(nextLeg), ...laterLegs] };
}

/** A failed request keeps the last known state. */
function refreshConnection({ legs }: Connection): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform: { clock } }) => {
    const nextLeg = selectConnectingLeg(getState());
    const requests = legs
      .filter(leg => leg.type === 'ride')
      .map(async ({ ride, fromStopSequence, toStopSequence }) => {
        const { data } = await dispatch(
          loadTrip(ride.trip.tripId, { fromStopSequence, toStopSequence })
        );
        const time = {
          nowMs: clock.getNowMs(),
          wallTimeMs: clock.getWallTimeMs(),
        };
        return data
          ? { ...ride, trip: mergeTrip(ride.trip, data, time) }
          : ride;
      });
    const rides = await Promise.all(requests);
    if (selectConnectingLeg(getState()) === nextLeg)
      dispatch(upcomingRidesChanged(rides));
  };
}

export function startConnectionListeners(context: ListenerContext): void {
  const { dispatch, getState, startListening, t } = context;
  let nextPollAtMs = 0;
  let announcedStatus: ConnectionStatus | null = null;
  let previousStatus: ConnectionStatus | null = null;

  function announceStatus(connection: Connection): void {
    const state = getState();
    const status = getConnectionStatus(connection);
    const isDue =
      hasStatusChanged(announcedStatus, status) &&
      !selectIsSpeaking(state) &&
      !selectIsQuiet(state) &&
      canAnnounceStatus(connection);
    if (!isDue) return;
    [previousStatus, announcedStatus] = [announcedStatus, status];
    const hasRecovered =
      status.type === 'reachable' &&
      (previousStatus ?? status).type !== 'reachable';
    const text = joinSentences([
      hasRecovered && t('journey.connection.recovered'),
      formatConnection(connection, selectFormatContext(state, t)),
    ]);
    dispatch(
      speakText({
        text,
        priority: 'status',
        key: SPEECH_KEY,
        isReplayable: false,
      })
    );
  }

  watchState(context, selectConnectingLeg, leg => {
    nextPollAtMs = 0;
    announcedStatus = previousStatus = null;
    // At the end of the walk, the ride takes over the last known state.
    if (leg) dispatch(upcomingRidesChanged([]));
  });
  startListening({
    actionCreator: tickReceived,
    effect: ({ payload: { nowMs, wallTimeMs } }) => {
      const connection = selectConnection(getState(), wallTimeMs);
      if (!connection) return;
      // The planned times can be outdated until the first poll has ended.
      if (selectUpcomingRides(getState()).length > 0)
        announceStatus(connection);
      if (nowMs < nextPollAtMs) return;
      nextPollAtMs = nowMs + POLL_INTERVAL_MS;
      void dispatch(refreshConnection(connection));
    },
  });
  startListening({
    actionCreator: utteranceEnded,
    effect: ({ payload: { utterance, outcome } }) => {
      if (utterance.key === SPEECH_KEY && outcome === 'interrupted')
        announcedStatus = previousStatus;
    },
  });
}
