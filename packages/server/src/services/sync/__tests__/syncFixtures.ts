import { randomUUID } from 'node:crypto';
import {
  savedPlacesResponseSchema,
  syncResponseSchema,
  type Change,
  type Operation,
  type Place,
  type RecordVersion,
  type SavedPlaceDetails,
} from '@shoreline/shared';
import type { TestClient } from '../../../../test/testApi';

/** The place's id is its `name`. */
export function createPlace(name: string): Place {
  return {
    id: name,
    providerPlaceId: name,
    name,
    category: 'cafe',
    address: '',
    lat: 41,
    lon: -45,
  };
}

export function createSave(name: string, label = name) {
  return {
    type: 'savePlace',
    savedPlace: { id: randomUUID(), place: createPlace(name), label, note: '' },
  } satisfies Operation;
}

export function createEdit(
  placeId: string,
  details: Partial<SavedPlaceDetails>,
  base?: RecordVersion
): Operation {
  return { type: 'editPlace', placeId, details, base };
}

export function createDeletion(
  {
    savedPlace,
  }: {
    savedPlace: { id: string };
  },
  base?: SavedPlaceDetails
): Operation {
  return { type: 'deletePlace', savedPlaceId: savedPlace.id, base };
}

export function createChange(operation: Operation): Change {
  return { id: randomUUID(), operation };
}

export async function sendChanges(client: TestClient, changes: Change[]) {
  const { body } = await client.post('/sync').send({ changes }).expect(200);
  return syncResponseSchema.parse(body);
}

export function sendOperations(client: TestClient, ...operations: Operation[]) {
  return sendChanges(client, operations.map(createChange));
}

export function fetchSnapshot(client: TestClient) {
  return sendChanges(client, []);
}

export async function fetchSavedPlaces(client: TestClient) {
  const { body } = await client.get('/saved-places').expect(200);
  return savedPlacesResponseSchema.parse(body).savedPlaces;
}
