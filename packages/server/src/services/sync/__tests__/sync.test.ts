import { randomUUID } from 'node:crypto';
import {
  MAX_MERGED_PLACE_COUNT,
  MAX_SYNC_BATCH_SIZE,
  MAX_TOMBSTONE_COUNT,
  SYNC_BATCH_SIZE,
  type Operation,
} from '@shoreline/shared';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { expectApiError } from '../../../../test/authFlows';
import { createTestApi, type TestClient } from '../../../../test/testApi';
import { MAX_RETAINED_CHANGE_COUNT } from '../appliedChanges';
import {
  createChange,
  createDeletion,
  createEdit,
  createPlace,
  createSave,
  fetchSavedPlaces,
  fetchSnapshot,
  sendChanges,
  sendOperations,
} from './syncFixtures';

const api = await createTestApi();
afterAll(() => api.close());

const cafeSave = createSave('Cafe');
let client: TestClient;
let userId: string;
beforeEach(async () => {
  const account = await api.signUp();
  client = account.client;
  userId = account.user.id;
});

function createRecent(name: string): Operation {
  return { type: 'addRecent', place: createPlace(name) };
}

function createSaves(saveCount: number) {
  return Array.from({ length: saveCount }, () => createSave(randomUUID()));
}

async function countRows(
  tableName: 'applied_changes' | 'recent_destinations' | 'saved_places'
) {
  const rows = await api.database.db
    .selectFrom(tableName)
    .select('user_id')
    .where('user_id', '=', userId)
    .execute();
  return rows.length;
}

describe('saved places', () => {
  it('lists a saved place with the time of the server', async () => {
    const timestamp = new Date(api.clock.getNowMs()).toISOString();

    await sendOperations(client, cafeSave);

    expect(await fetchSavedPlaces(client)).toEqual([
      {
        ...cafeSave.savedPlace,
        userId,
        placeId: 'Cafe',
        createdAt: timestamp,
        updatedAt: timestamp,
        deleted: false,
      },
    ]);
  });

  it('keeps a rename and a note from concurrent requests', async () => {
    await sendOperations(client, cafeSave);

    await Promise.all([
      sendOperations(client, createEdit('Cafe', { label: 'Lunch' })),
      sendOperations(client, createEdit('Cafe', { note: 'Side door' })),
    ]);

    expect(await fetchSavedPlaces(client)).toMatchObject([
      { label: 'Lunch', note: 'Side door' },
    ]);
  });

  it('merges a place that two phones saved, with the edits of both', async () => {
    await sendOperations(
      client,
      cafeSave,
      createEdit('Cafe', { label: 'Lunch' })
    );

    await sendOperations(
      client,
      createSave('Cafe'),
      createEdit('Cafe', { note: 'Side door' })
    );

    expect(await fetchSavedPlaces(client)).toMatchObject([
      { label: 'Lunch', note: 'Side door' },
    ]);
  });

  it('adds a suffix to a label that another place has', async () => {
    await sendOperations(client, cafeSave);
    api.clock.advanceMs(1);

    await sendOperations(
      client,
      createSave('Bank'),
      createEdit('Bank', { label: ' cafe ' })
    );

    expect(await fetchSavedPlaces(client)).toMatchObject([
      { label: 'Cafe' },
      { label: 'cafe (2)' },
    ]);
  });

  it('rejects a blank label', async () => {
    const response = await client
      .post('/sync')
      .send({ changes: [createChange(createSave('Cafe', '  '))] });

    expectApiError(response, 'invalid_input');
  });
});

describe('a deletion among changes without a base', () => {
  it('survives a repeated save and a later edit', async () => {
    const saveChange = createChange(cafeSave);
    await sendChanges(client, [saveChange]);
    await sendOperations(client, createDeletion(cafeSave));

    await sendChanges(client, [saveChange]);
    await sendOperations(client, createEdit('Cafe', { label: 'Lunch' }));

    expect(await fetchSavedPlaces(client)).toEqual([]);
  });

  it('is undone by a new save of the record, which keeps edits made meanwhile', async () => {
    await sendOperations(client, cafeSave, createDeletion(cafeSave));
    await sendOperations(client, createEdit('Cafe', { note: 'Side door' }));

    await sendOperations(client, cafeSave);

    expect(await fetchSavedPlaces(client)).toMatchObject([
      { id: cafeSave.savedPlace.id, note: 'Side door' },
    ]);
  });

  it('does not affect a later save of the same place', async () => {
    await sendOperations(client, cafeSave, createDeletion(cafeSave));
    await sendOperations(client, createSave('Cafe', 'Lunch'));

    await sendOperations(client, createDeletion(cafeSave));

    expect(await fetchSavedPlaces(client)).toMatchObject([{ label: 'Lunch' }]);
  });
});

it('keeps the last 20 destinations, newest first and each once', async () => {
  const names = Array.from({ length: 22 }, (_value, index) => `Shop ${index}`);

  await sendOperations(client, ...[...names, 'Shop 20'].map(createRecent));

  const { recentDestinations } = await fetchSnapshot(client);
  expect(recentDestinations.map(({ placeId }) => placeId)).toEqual([
    'Shop 20',
    'Shop 21',
    ...names.slice(2, 20).reverse(),
  ]);
});

it('merges settings value by value', async () => {
  await sendOperations(client, {
    type: 'changeSettings',
    patch: {
      speechRate: 1.5,
      routePreferences: { walkingPace: 'slow' },
      exploreCategories: { food: false },
    },
  });

  await sendOperations(client, {
    type: 'changeSettings',
    patch: {
      verbosity: 'brief',
      routePreferences: { avoidStairs: true },
      exploreCategories: { shops: false },
    },
  });

  expect((await fetchSnapshot(client)).settings).toEqual({
    speechRate: 1.5,
    verbosity: 'brief',
    units: 'metric',
    routePreferences: {
      walkingPace: 'slow',
      avoidStairs: true,
      preferSignals: true,
    },
    exploreCategories: ['health', 'money', 'transit', 'leisure', 'services'],
  });
});

describe('limits', () => {
  it('accepts a full batch of the largest changes', async () => {
    // JSON escapes U+0001 as 6 bytes, the most for one character.
    const createText = (length: number) => '\u0001'.repeat(length);
    const place = {
      ...createPlace(createText(200)),
      name: createText(300),
      address: createText(300),
    };
    const savedPlace = {
      id: randomUUID(),
      place,
      label: createText(60),
      note: createText(200),
    };
    const { label, note } = savedPlace;
    const changes = Array.from({ length: SYNC_BATCH_SIZE }, () =>
      createChange(createEdit(place.id, { label, note }, savedPlace))
    );

    const { savedPlaces } = await sendChanges(client, changes);

    expect(savedPlaces).toMatchObject([savedPlace]);
  });

  it('rejects a batch above MAX_SYNC_BATCH_SIZE', async () => {
    const changes = createSaves(MAX_SYNC_BATCH_SIZE + 1).map(createChange);

    expectApiError(
      await client.post('/sync').send({ changes }),
      'invalid_input'
    );
  });

  it('reports only the save beyond MAX_MERGED_PLACE_COUNT as rejected, also when the request repeats', async () => {
    const saves = createSaves(MAX_MERGED_PLACE_COUNT);
    for (let index = 0; index < saves.length; index += MAX_SYNC_BATCH_SIZE) {
      await sendOperations(
        client,
        ...saves.slice(index, index + MAX_SYNC_BATCH_SIZE)
      );
    }
    const changes = [
      cafeSave,
      createDeletion(saves[0]),
      createSave('Bank'),
    ].map(createChange);
    await sendChanges(client, changes);

    const { rejectedChangeIds, savedPlaces } = await sendChanges(
      client,
      changes
    );

    expect(rejectedChangeIds).toEqual([changes[0].id]);
    expect(savedPlaces.map(({ label }) => label)).toContain('Bank');
  });

  it('retains MAX_TOMBSTONE_COUNT deleted records', async () => {
    const saves = createSaves(MAX_TOMBSTONE_COUNT + 1);
    await sendOperations(client, ...saves);

    await sendOperations(client, ...saves.map(save => createDeletion(save)));

    expect(await countRows('saved_places')).toBe(MAX_TOMBSTONE_COUNT);
  });

  it('retains MAX_RETAINED_CHANGE_COUNT change ids', async () => {
    const rows = Array.from({ length: MAX_RETAINED_CHANGE_COUNT }, () => ({
      user_id: userId,
      change_id: randomUUID(),
    }));
    await api.database.db.insertInto('applied_changes').values(rows).execute();

    await sendOperations(client, cafeSave);

    expect(await countRows('applied_changes')).toBe(MAX_RETAINED_CHANGE_COUNT);
  });
});

describe('ownership', () => {
  const changes = [
    cafeSave,
    createRecent('Bank'),
    { type: 'changeSettings', patch: { speechRate: 2 } } as const,
  ].map(createChange);
  beforeEach(async () => {
    await sendChanges(client, changes);
  });

  it('requires a token', async () => {
    expectApiError(
      await api.anonymousClient.get('/saved-places'),
      'unauthorized'
    );
    expectApiError(
      await api.anonymousClient.post('/sync').send({ changes }),
      'unauthorized'
    );
  });

  it("returns no record to another user's token", async () => {
    const { client: otherClient } = await api.signUp();

    expect(await fetchSavedPlaces(otherClient)).toEqual([]);
    expect(await fetchSnapshot(otherClient)).toMatchObject({
      savedPlaces: [],
      recentDestinations: [],
      settings: { speechRate: 1 },
    });
  });

  it("changes no record for another user's token that sends the same ids", async () => {
    const expectedSnapshot = await fetchSnapshot(client);
    const { client: otherClient } = await api.signUp();

    await sendOperations(otherClient, createDeletion(cafeSave));
    await sendChanges(otherClient, changes);
    await sendOperations(
      otherClient,
      createEdit('Cafe', { label: 'Lunch' }),
      createRecent('Park'),
      { type: 'changeSettings', patch: { speechRate: 0.5 } }
    );

    expect(await fetchSnapshot(client)).toEqual(expectedSnapshot);
    expect(await fetchSavedPlaces(otherClient)).toMatchObject([
      { label: 'Lunch' },
    ]);
  });

  it('removes every row with the account', async () => {
    await client.delete('/account').expect(204);

    expect(await countRows('saved_places')).toBe(0);
    expect(await countRows('recent_destinations')).toBe(0);
    expect(await countRows('applied_changes')).toBe(0);
  });
});
