import { startDeviceListeners } from './core/device/listeners';
import { startSpeechListeners } from './core/speech/listeners';
import { startCaneListeners } from './features/cane/listeners';
import { startGuidanceListeners } from './features/guidance/listeners';
import { startRideListeners } from './features/ride/listeners';
import { startSavedPlaceListeners } from './features/savedPlaces/listeners';
import { startSubscriptionListeners } from './features/subscription/listeners';
import { startSyncListeners } from './features/sync/listeners';
import type { ListenerContext } from './types';
import { startAccountListeners } from './workflows/account/listeners';
import { startBackgroundListeners } from './workflows/background/listeners';
import { startExploreListeners } from './workflows/explore/listeners';
import { startDestinationListeners } from './workflows/journey/destinationListeners';
import { startJourneyListeners } from './workflows/journey/listeners';
import { startVoiceListeners } from './workflows/voice/listeners';

export function startListeners(context: ListenerContext): void {
  // First, because the others read the device state when they start.
  startDeviceListeners(context);

  startSpeechListeners(context);
  startBackgroundListeners(context);
  startCaneListeners(context);
  startGuidanceListeners(context);
  startRideListeners(context);
  startJourneyListeners(context);
  startExploreListeners(context);
  startDestinationListeners(context);
  startSubscriptionListeners(context);
  startSavedPlaceListeners(context);
  startSyncListeners(context);
  startVoiceListeners(context);

  // Last, so that features stop at the end of a session before their state is reset.
  startAccountListeners(context);
}
