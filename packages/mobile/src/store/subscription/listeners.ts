import { fetchSubscription } from '../../services/subscription';
import { sessionStarted } from '../session/slice';
import type { ListenerContext } from '../types';
import { subscriptionReceived } from './slice';

export function startSubscriptionListeners({
  dispatch,
  http,
  startListening,
}: ListenerContext): void {
  startListening({
    actionCreator: sessionStarted,
    effect: async () => {
      dispatch(subscriptionReceived(await fetchSubscription(http)));
    },
  });
}
