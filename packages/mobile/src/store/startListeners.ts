import { startBackgroundListeners } from './background/listeners';
import { startCaneListeners } from './cane/listeners';
import { startDeviceListeners } from './device/listeners';
import { startExploreListeners } from './explore/listeners';
import { startGuidanceListeners } from './guidance/listeners';
import { startJourneyListeners } from './journey/listeners';
import { startPermissionListeners } from './permissions/listeners';
import { startRideListeners } from './ride/listeners';
import { startSavedPlacesListeners } from './savedPlaces/listeners';
import { startSpeechListeners } from './speech/listeners';
import { startSubscriptionListeners } from './subscription/listeners';
import { startSyncListeners } from './sync/listeners';
import type { ListenerContext } from './types';
import { startVoiceListeners } from './voice/listeners';

export function startListeners(context: ListenerContext): void {
  // First, because the others read the device state when they start.
  startDeviceListeners(context);
  startPermissionListeners(context);
  startSpeechListeners(context);
  startBackgroundListeners(context);
  startCaneListeners(context);
  startGuidanceListeners(context);
  startRideListeners(context);
  startJourneyListeners(context);
  startExploreListeners(context);
  startSavedPlacesListeners(context);
  startSubscriptionListeners(context);
  startSyncListeners(context);
  startVoiceListeners(context);
}
