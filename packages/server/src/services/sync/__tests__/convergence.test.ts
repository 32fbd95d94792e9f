// Two simulated phones edit one account through the real API over an unreliable network.

import {
  applyChangeToSavedPlaces,
  createSyncRequest,
  excludeTombstones,
  listTextVersions,
  normalizeLabel,
  removeAcknowledgedChanges,
  type AttributedChange,
  type Operation,
  type SavedPlace,
  type SavedPlaceDetails,
  type SyncRequest,
} from '@shoreline/shared';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { createTestApi, type TestClient } from '../../../../test/testApi';
import {
  createChange,
  createDeletion,
  createEdit,
  createSave,
  fetchSavedPlaces,
  sendChanges,
} from './syncFixtures';

/** Shrinking through the API would exceed the test timeout and hide the counterexample. */
const RUN_PARAMETERS = { seed: 20_270_302, numRuns: 25, endOnFailure: true };
const PLACE_IDS = ['Bank', 'Cafe', 'Park', 'Pool'];
const SKEWED_TIMESTAMPS = ['2001-01-01T00:00:00Z', '2099-01-01T00:00:00Z'];

const api = await createTestApi();
afterAll(() => api.close());

interface Phone {
  timestamp: string;
  syncedRecords: SavedPlace[];
  outbox: AttributedChange[];
  deletedRecordsByPlaceId: Map<string, SavedPlace>;
  sentRequests: SyncRequest[];
}

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    'save',
    'save',
    'rename',
    'note',
    'delete',
    'undo',
    'dismiss'
  ),
  placeId: fc.constantFrom(...PLACE_IDS),
  text: fc.constantFrom('Home', 'home', 'Work', 'Gym'),
  network: fc.constantFrom(
    'offline',
    'deliver',
    'dropRequest',
    'dropResponse',
    'replay'
  ),
  replayIndex: fc.nat(),
});
type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const stepsArbitrary = fc.array(stepArbitrary, {
  minLength: 15,
  maxLength: 60,
  size: 'max',
});

function createPhone(timestamp: string): Phone {
  return {
    timestamp,
    syncedRecords: [],
    outbox: [],
    deletedRecordsByPlaceId: new Map(),
    sentRequests: [],
  };
}

function getVisiblePlaces({ outbox, syncedRecords }: Phone): SavedPlace[] {
  return excludeTombstones(
    outbox.reduce(applyChangeToSavedPlaces, syncedRecords)
  );
}

/** Returns undefined when the phone's screens would not offer the action. */
function performAction(
  phone: Phone,
  { action, placeId, text }: Step
): Operation | undefined {
  const savedPlace = getVisiblePlaces(phone).find(
    record => record.placeId === placeId
  );
  const deletedRecord = phone.deletedRecordsByPlaceId.get(placeId);
  if (!savedPlace) {
    if (action === 'undo' && deletedRecord)
      return { type: 'savePlace', savedPlace: deletedRecord };
    return action === 'save' ? createSave(placeId) : undefined;
  }
  if (action === 'rename')
    return createEdit(placeId, { label: text }, savedPlace);
  if (action === 'note') return createEdit(placeId, { note: text }, savedPlace);
  const conflict = savedPlace.conflicts?.[0];
  if (action === 'dismiss' && conflict)
    return { type: 'dismissConflict', placeId, conflict };
  if (action !== 'delete') return undefined;
  phone.deletedRecordsByPlaceId.set(placeId, savedPlace);
  return createDeletion({ savedPlace }, savedPlace);
}

async function syncPhone(client: TestClient, phone: Phone): Promise<void> {
  do {
    const request = createSyncRequest(phone.outbox);
    phone.syncedRecords = (
      await sendChanges(client, request.changes)
    ).savedPlaces;
    phone.outbox = removeAcknowledgedChanges(phone.outbox, request);
  } while (phone.outbox.length > 0);
}

/** `replay` delivers any earlier request, which repeats it or, if it was dropped, reorders it. */
async function simulateNetwork(
  client: TestClient,
  phone: Phone,
  { network, replayIndex }: Step
): Promise<void> {
  if (network === 'offline') return;
  const request = createSyncRequest(phone.outbox);
  const requestCount = phone.sentRequests.push(request);
  if (network === 'deliver') await syncPhone(client, phone);
  if (network === 'dropResponse') await sendChanges(client, request.changes);
  if (network === 'replay')
    await sendChanges(
      client,
      phone.sentRequests[replayIndex % requestCount].changes
    );
}

/** Runs `steps`, then syncs both phones over a reliable network. */
async function runSteps(steps: Step[]) {
  const { client, user } = await api.signUp();
  const phones = SKEWED_TIMESTAMPS.map(createPhone);
  const performedSteps: Step[] = [];
  const operations: Operation[] = [];
  for (const step of steps) {
    const phone = phones[step.phoneIndex];
    const operation = performAction(phone, step);
    if (operation) {
      phone.outbox.push({
        ...createChange(operation),
        userId: user.id,
        changedAt: phone.timestamp,
      });
      performedSteps.push(step);
      operations.push(operation);
    }
    await simulateNetwork(client, phone, step);
  }
  for (const phone of [...phones, ...phones]) await syncPhone(client, phone);
  return {
    phones,
    performedSteps,
    operations,
    savedPlaces: await fetchSavedPlaces(client),
  };
}

/** Returns the last of the steps with one of `actions`, unless both phones performed such steps. */
function findLastUnconflictedStep(
  steps: Step[],
  actions: Step['action'][]
): Step | undefined {
  const matchingSteps = steps.filter(({ action }) => actions.includes(action));
  const phoneIndexes = new Set(
    matchingSteps.map(({ phoneIndex }) => phoneIndex)
  );
  return phoneIndexes.size === 1 ? matchingSteps.at(-1) : undefined;
}

/** Asserts what the `steps` on one place imply for its final `record` in any order of delivery. */
function expectNoLostEdit(steps: Step[], record: SavedPlace | undefined): void {
  if (steps.some(({ action }) => action === 'delete')) {
    const lastStep = findLastUnconflictedStep(steps, [
      'save',
      'rename',
      'note',
      'delete',
      'undo',
    ]);
    if (lastStep)
      expect(record === undefined).toBe(lastStep.action === 'delete');
    return;
  }
  expect(record !== undefined).toBe(steps.length > 0);
  const renameStep = findLastUnconflictedStep(steps, ['rename']);
  if (renameStep) expect(record?.label).toContain(renameStep.text);
  const noteStep = findLastUnconflictedStep(steps, ['note']);
  if (noteStep) expect(record?.note).toBe(noteStep.text);
}

it('converges and loses no saved place with dropped, repeated and reordered requests', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const { phones, performedSteps, savedPlaces } = await runSteps(steps);

    expect(phones.map(getVisiblePlaces)).toEqual([savedPlaces, savedPlaces]);
    expect(
      new Set(savedPlaces.map(({ label }) => normalizeLabel(label))).size
    ).toBe(savedPlaces.length);
    for (const placeId of PLACE_IDS) {
      expectNoLostEdit(
        performedSteps.filter(step => step.placeId === placeId),
        savedPlaces.find(record => record.placeId === placeId)
      );
    }
  });

  await fc.assert(property, RUN_PARAMETERS);
});

function listTexts(record: SavedPlaceDetails): string[] {
  return [
    ...listTextVersions(record, 'label'),
    ...listTextVersions(record, 'note'),
  ];
}

/** Returns the texts that the user saw on the phone and removed with `operation`. */
function listRemovedTexts(operation: Operation): string[] {
  if (operation.type === 'dismissConflict') return [operation.conflict.text];
  if (!('base' in operation) || !operation.base) return [];
  if (operation.type === 'deletePlace') return listTexts(operation.base);
  return [operation.details.label ? operation.base.label : operation.base.note];
}

it('keeps each text that a user wrote unless a user who had seen it removed it', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    // Each text is unique, and two places make conflicts frequent.
    const { operations, savedPlaces } = await runSteps(
      steps.map((step, index) => ({
        ...step,
        placeId: PLACE_IDS[index % 2],
        text: `Text ${index}`,
      }))
    );

    const removedTexts = operations.flatMap(listRemovedTexts);
    const expectedTexts = operations
      .flatMap(operation =>
        operation.type === 'editPlace' ? Object.values(operation.details) : []
      )
      .filter(text => !removedTexts.includes(text));
    expect(savedPlaces.flatMap(listTexts)).toEqual(
      expect.arrayContaining(expectedTexts)
    );
  });

  await fc.assert(property, RUN_PARAMETERS);
});
