import { RIDE_KEY_PREFIX } from '../../../domain/ride/announcements';
import { fixReceived, tickReceived } from '../../core/device/slice';
import { watchState } from '../../core/observeState';
import { utteranceEnded } from '../../core/speech/slice';
import type { ListenerContext, RootState } from '../../types';
import { selectIsJourneyActive } from '../journey/slice';
import { getPollIntervalMs, getPollKey } from './pollInterval';
import { sendRideEvent } from './sendRideEvent';
import { selectActiveRide } from './slice';
import { refreshRide, repeatRideStatus } from './thunks';

const RESTATE_DELAY_MS = 3000;

function selectPollKey(state: RootState): string | null {
  const ride = selectActiveRide(state);
  return ride && selectIsJourneyActive(state) ? getPollKey(ride) : null;
}

function startPolling(context: ListenerContext): void {
  const { dispatch, getState, platform, startListening } = context;
  let nextPollAtMs = 0;

  function pollRide(): void {
    const ride = selectActiveRide(getState());
    if (!ride || selectPollKey(getState()) === null) return;
    nextPollAtMs =
      platform.clock.getNowMs() +
      getPollIntervalMs(ride, platform.clock.getWallTimeMs());
    void dispatch(refreshRide(ride));
  }

  watchState(context, selectPollKey, pollRide);
  startListening({
    actionCreator: tickReceived,
    effect: ({ payload: { nowMs } }) => {
      if (nowMs >= nextPollAtMs) pollRide();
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
