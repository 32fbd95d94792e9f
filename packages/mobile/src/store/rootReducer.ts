import { combineReducers } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../platform/system';
import { addressSlice } from './address/slice';
import { canePersistence, caneSlice } from './cane/slice';
import { deviceSlice } from './device/slice';
import {
  explorePersistence,
  exploreSlice,
  placeAreaSlice,
} from './explore/slice';
import { firstUsePersistence, firstUseSlice } from './firstUse/slice';
import { guidancePersistence, guidanceSlice } from './guidance/slice';
import { journeyPersistence, journeySlice } from './journey/slice';
import { permissionsSlice } from './permissions/slice';
import { createClearableReducer, createPersistedReducer } from './persistence';
import { recentsPersistence, recentsSlice } from './recents/slice';
import { remoteResultPersistence } from './remoteResult';
import { ridePersistence, rideSlice } from './ride/slice';
import { routeOptionsSlice } from './routeOptions/slice';
import { savedPlacesPersistence, savedPlacesSlice } from './savedPlaces/slice';
import { searchSlice } from './search/slice';
import { sessionPersistence, sessionSlice } from './session/slice';
import { settingsPersistence, settingsSlice } from './settings/slice';
import { speechSlice } from './speech/slice';
import {
  subscriptionPersistence,
  subscriptionSlice,
} from './subscription/slice';
import { syncPersistence, syncSlice } from './sync/slice';
import { departuresSlice, nearbyStopsSlice } from './transit/slice';
import { voiceSlice } from './voice/slice';

export function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    device: deviceSlice.reducer,
    permissions: permissionsSlice.reducer,
    speech: speechSlice.reducer,

    address: createClearableReducer(addressSlice),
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
    journey: createPersistedReducer(storage, journeySlice, journeyPersistence),
    nearbyStops: createPersistedReducer(
      storage,
      nearbyStopsSlice,
      remoteResultPersistence
    ),
    placeArea: createPersistedReducer(
      storage,
      placeAreaSlice,
      remoteResultPersistence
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
    subscription: createPersistedReducer(
      storage,
      subscriptionSlice,
      subscriptionPersistence
    ),
    sync: createPersistedReducer(storage, syncSlice, syncPersistence),
  });
}
