import type { VoiceIntent } from '@shoreline/shared';
import type { IntentHandler } from '../turn';
import { caneHandlers } from './cane';
import { departureHandlers } from './departures';
import { dialogueHandlers } from './dialogue';
import { exploreHandlers } from './explore';
import { journeyHandlers } from './journey';
import { placeDetailHandlers } from './placeDetails';
import { placeHandlers } from './places';
import { rideHandlers } from './rides';
import { routeHandlers } from './routes';
import { savedPlaceEditHandlers } from './savedPlaceEdits';
import { savedPlaceHandlers } from './savedPlaces';
import { screenHandlers } from './screens';
import { settingHandlers } from './settings';
import { stationHandlers } from './stations';

export const HANDLER_BY_INTENT: Record<VoiceIntent, IntentHandler> = {
  ...caneHandlers,
  ...departureHandlers,
  ...dialogueHandlers,
  ...exploreHandlers,
  ...journeyHandlers,
  ...placeDetailHandlers,
  ...placeHandlers,
  ...rideHandlers,
  ...routeHandlers,
  ...savedPlaceEditHandlers,
  ...savedPlaceHandlers,
  ...screenHandlers,
  ...settingHandlers,
  ...stationHandlers,
};
