import { SAMPLE_START } from '@shoreline/dev/sample-region/landmarks';
import {
  savedPlacesResponseSchema,
  type Place,
  type SavedPlace,
} from '@shoreline/shared';
import { randomUUID } from 'node:crypto';
import { fetchPlaceMatches } from '../src/services/places';
import {
  selectSavedPlaceByPlaceId,
  selectSavedPlaces,
} from '../src/store/features/savedPlaces/slice';
import {
  savePlace,
  setSavedPlaceNote,
} from '../src/store/features/savedPlaces/thunks';
import type { TestApp } from './testApp';

export async function fetchSamplePlace(
  app: TestApp,
  name = 'Juniper Café'
): Promise<Place> {
  const { places } = await fetchPlaceMatches(
    app.runtime.http,
    name,
    SAMPLE_START
  );
  return places[0];
}

export async function addSavedPlace(
  app: TestApp,
  place: Place,
  label?: string
): Promise<SavedPlace> {
  await app.runAction(() => app.dispatch(savePlace(place, label)));
  const savedPlace = selectSavedPlaceByPlaceId(app.getState(), place.id);
  if (!savedPlace) throw new Error(`place.id=${place.id} was not saved`);
  return savedPlace;
}

export function getSavedLabels(app: TestApp): string[] {
  return selectSavedPlaces(app.getState()).map(({ label }) => label);
}

export async function fetchServerRecords(app: TestApp): Promise<SavedPlace[]> {
  const { data } = await app.runtime.http.get('/saved-places');
  return savedPlacesResponseSchema.parse(data).savedPlaces;
}

/** Saves Juniper Café, then writes a note after one that the phone has not received. */
export async function createNoteConflict(app: TestApp): Promise<void> {
  const base = await addSavedPlace(app, await fetchSamplePlace(app));
  const operation = {
    type: 'editPlace',
    placeId: base.placeId,
    details: { note: 'Ramp closed' },
    base,
  };
  await app.runtime.http.post('/sync', {
    changes: [{ id: randomUUID(), operation }],
  });
  await app.runAction(() =>
    app.dispatch(setSavedPlaceNote(base.id, 'Ring twice'))
  );
}
