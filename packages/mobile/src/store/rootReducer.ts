import { combineReducers } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../platform/system';
import { deviceSlice } from './core/device/slice';
import { permissionsSlice } from './core/permissions/slice';
import {
  createClearableReducer,
  createPersistedReducer,
} from './core/persistence';
import { remoteResultPersistence } from './core/remoteResult';
import { sessionPersistence, sessionSlice } from './core/session/slice';
import { settingsPersistence, settingsSlice } from './core/settings/slice';
import {
  timeZonePersistence,
  timeZoneSlice,
} from './core/settings/timeZoneSlice';
import { speechSlice } from './core/speech/slice';
import { addressSlice } from './features/address/slice';
import { canePersistence, caneSlice } from './features/cane/slice';
import {
  explorePersistence,
  exploreSlice,
  placeAreaPersistence,
  placeAreaSlice,
} from './features/explore/slice';
import { firstUsePersistence, firstUseSlice } from './features/firstUse/slice';
import {
  guidancePersistence,
  guidanceProgressPersistence,
  guidanceProgressSlice,
  guidanceSlice,
} from './features/guidance/slice';
import { journeyPersistence, journeySlice } from './features/journey/slice';
import { placeDetailsSlice } from './features/placeDetails/slice';
import { recentsPersistence, recentsSlice } from './features/recents/slice';
import { ridePersistence, rideSlice } from './features/ride/slice';
import { routeOptionsSlice } from './features/routeOptions/slice';
import {
  savedPlacesPersistence,
  savedPlacesSlice,
} from './features/savedPlaces/slice';
import { searchSlice } from './features/search/slice';
import { stationPersistence, stationSlice } from './features/station/slice';
import {
  subscriptionPersistence,
  subscriptionSlice,
} from './features/subscription/slice';
import { syncPersistence, syncSlice } from './features/sync/slice';
import { departuresSlice, nearbyStopsSlice } from './features/transit/slice';
import { voiceSlice } from './workflows/voice/slice';

export function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    device: deviceSlice.reducer,
    permissions: permissionsSlice.reducer,
    speech: speechSlice.reducer,

    address: createClearableReducer(addressSlice),
    placeDetails: createClearableReducer(placeDetailsSlice),
    routeOptions: createClearableReducer(routeOptionsSlice),
    voice: createClearableReducer(voiceSlice),

    cane: createPersistedReducer(storage, caneSlice, canePersistence),
    departures: createPersistedReducer(
      storage,
      departuresSlice,
      remoteResultPersistence
    ),
    explore: createPersistedReducer(storage, exploreSlice, explorePersistence),
    firstUse: createPersistedReducer(
      storage,
      firstUseSlice,
      firstUsePersistence
    ),
    guidance: createPersistedReducer(
      storage,
      guidanceSlice,
      guidancePersistence
    ),
    guidanceProgress: createPersistedReducer(
      storage,
      guidanceProgressSlice,
      guidanceProgressPersistence
    ),
    journey: createPersistedReducer(storage, journeySlice, journeyPersistence),
    nearbyStops: createPersistedReducer(
      storage,
      nearbyStopsSlice,
      remoteResultPersistence
    ),
    placeArea: createPersistedReducer(
      storage,
      placeAreaSlice,
      placeAreaPersistence
    ),
    recents: createPersistedReducer(storage, recentsSlice, recentsPersistence),
    ride: createPersistedReducer(storage, rideSlice, ridePersistence),
    savedPlaces: createPersistedReducer(
      storage,
      savedPlacesSlice,
      savedPlacesPersistence
    ),
    search: createPersistedReducer(
      storage,
      searchSlice,
      remoteResultPersistence
    ),
    session: createPersistedReducer(storage, sessionSlice, sessionPersistence),
    settings: createPersistedReducer(
      storage,
      settingsSlice,
      settingsPersistence
    ),
    station: createPersistedReducer(storage, stationSlice, stationPersistence),
    subscription: createPersistedReducer(
      storage,
      subscriptionSlice,
      subscriptionPersistence
    ),
    sync: createPersistedReducer(storage, syncSlice, syncPersistence),
    timeZone: createPersistedReducer(
      storage,
      timeZoneSlice,
      timeZonePersistence
    ),
  });
}
