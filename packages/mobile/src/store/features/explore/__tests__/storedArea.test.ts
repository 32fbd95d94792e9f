import { legacy_createStore as createStore } from '@reduxjs/toolkit';
import { createMemoryStorage } from '@shoreline/dev/fakes/storage';
import { persistStore, type Persistor } from 'redux-persist';
import {
  createCrossing,
  createPlace,
  createStreetMap,
  ORIGIN,
} from '../../../../domain/explore/__tests__/fixtures';
import type { PlaceArea } from '../../../../domain/explore/nearbyPlaces';
import type { KeyValueStorage } from '../../../../platform/system';
import { createPersistedReducer } from '../../../core/persistence';
import { placeAreaPersistence, placeAreaSlice } from '../slice';

const AREA: PlaceArea = {
  query: ORIGIN,
  fetchedAtMs: 1000,
  data: {
    streets: {
      ...createStreetMap(),
      crossings: [createCrossing('Alder Street', [-6, 45])],
    },
    places: [
      createPlace('Deli', [6, 10]),
      {
        ...createPlace('Café', [5, 20]),
        schedule: {
          from: '2025-08-15T11:30:00.000Z',
          periods: [{ state: 'open', until: '2025-08-16T02:00:00.000Z' }],
          dependsOnHolidays: true,
        },
      },
    ],
  },
};

async function openStore(storage: KeyValueStorage) {
  const store = createStore(
    createPersistedReducer(storage, placeAreaSlice, placeAreaPersistence)
  );
  const persistor = await new Promise<Persistor>(resolve => {
    const instance = persistStore(store, null, () => resolve(instance));
  });
  await persistor.flush();
  return { store, persistor };
}

it('restores every field of a stored area', async () => {
  const storage = createMemoryStorage();
  const { store, persistor } = await openStore(storage);
  store.dispatch(
    placeAreaSlice.actions.requestSucceeded({ requestId: null, result: AREA })
  );
  await persistor.flush();

  const reopened = await openStore(storage);

  expect(reopened.store.getState().result).toEqual(AREA);
});

it('migrates an area of version 2', async () => {
  const storage = createMemoryStorage();
  await storage.setItem(
    'persist:placeArea',
    JSON.stringify({
      result: JSON.stringify(AREA),
      _persist: JSON.stringify({ version: 2, rehydrated: true }),
    })
  );

  const { store } = await openStore(storage);

  expect(store.getState().result).toEqual(AREA);
});
