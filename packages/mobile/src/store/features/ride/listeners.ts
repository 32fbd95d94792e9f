import {
  getBoardingCall,
  getDestinationCall,
} from '../../../domain/ride/calls';
import { RIDE_KEY_PREFIX } from '../../../domain/ride/effects';
import { getExpectedDepartureMs } from '../../../domain/ride/progress';
import type { RideState } from '../../../domain/ride/types';
import { fixReceived, tickReceived } from '../../core/device/slice';
import { watchState } from '../../core/observeState';
import { utteranceEnded } from '../../core/speech/slice';
import type { AppThunk, ListenerContext, RootState } from '../../types';
import { selectIsJourneyActive } from '../journey/slice';
import { loadTrip } from '../transit/thunks';
import { sendRideEvent } from './sendRideEvent';
import { selectActiveRide } from './slice';
import { loadNextDeparture, repeatRideStatus } from './thunks';

const POLL_INTERVAL_MS = 10_000;
const SLOW_POLL_INTERVAL_MS = 30_000;
const SLOW_POLL_MIN_WAIT_MS = 15 * 60_000;
const RESTATE_DELAY_MS = 3000;

function getPollIntervalMs(ride: RideState, nowMs: number): number {
  return ride.disruption ||
    getExpectedDepartureMs(ride) - nowMs > SLOW_POLL_MIN_WAIT_MS
    ? SLOW_POLL_INTERVAL_MS
    : POLL_INTERVAL_MS;
}

/** Identifies what is polled. Null when nothing is. */
function selectPollKey(state: RootState): string | null {
  const ride = selectActiveRide(state);
  if (!ride || !selectIsJourneyActive(state)) return null;
  return ride.isTripIdentified || ride.disruption
    ? `${ride.trip.tripId} ${ride.disruption}`
    : null;
}

function pollTrip(ride: RideState): AppThunk<Promise<void>> {
  return async dispatch => {
    const { data: trip } = await dispatch(
      loadTrip(ride.trip.tripId, {
        fromStopSequence: getBoardingCall(ride).stopSequence,
        toStopSequence: getDestinationCall(ride).stopSequence,
      })
    );
    dispatch(sendRideEvent({ type: 'tripPolled', trip }));
  };
}

/** Polls the trip or, after a disruption, the next departure. */
function startPolling(context: ListenerContext): void {
  const { dispatch, getState, platform, startListening } = context;
  let lastPoll = { atMs: 0, intervalMs: 0 };

  function pollRide(): void {
    const ride = selectActiveRide(getState());
    if (!ride || selectPollKey(getState()) === null) return;
    const nowMs = platform.clock.getNowMs();
    lastPoll = { atMs: nowMs, intervalMs: getPollIntervalMs(ride, nowMs) };
    void dispatch(ride.disruption ? loadNextDeparture() : pollTrip(ride));
  }

  watchState(context, selectPollKey, pollRide);
  startListening({
    actionCreator: tickReceived,
    effect: ({ payload: { nowMs } }) => {
      if (nowMs - lastPoll.atMs >= lastPoll.intervalMs) pollRide();
    },
  });
}

export function startRideListeners(context: ListenerContext): void {
  const { dispatch, getState, scheduler, startListening } = context;
  startListening({
    actionCreator: fixReceived,
    effect: ({ payload: fix }) =>
      dispatch(sendRideEvent({ type: 'fixReceived', fix })),
  });
  startListening({
    actionCreator: tickReceived,
    effect: () => dispatch(sendRideEvent({ type: 'tick' })),
  });
  startListening({
    actionCreator: utteranceEnded,
    effect: async ({ payload: { utterance, outcome } }) => {
      if (
        outcome !== 'interrupted' ||
        !utterance.key?.startsWith(RIDE_KEY_PREFIX)
      )
        return;
      await scheduler.waitForDelay(RESTATE_DELAY_MS);
      if (selectActiveRide(getState())) dispatch(repeatRideStatus());
    },
  });
  startPolling(context);
}
