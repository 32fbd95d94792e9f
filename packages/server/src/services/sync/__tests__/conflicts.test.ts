import {
  applyChanges,
  excludeTombstones,
  getDefaultAccountSettings,
  MAX_CONFLICT_COUNT,
  type Operation,
  type SavedPlaceDetails,
} from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import {
  createChange,
  createDeletion,
  createEdit,
  createSave,
} from './syncFixtures';

const base = { ...createSave('Cafe').savedPlace, note: 'Ramp' };
const save = { type: 'savePlace', savedPlace: base } as const;
const deletion = createDeletion(save, base);
const DELETION_CONFLICT = { type: 'deletion', text: '' };

function editCafe(
  details: Partial<SavedPlaceDetails>,
  seenDetails?: Partial<SavedPlaceDetails>
): Operation {
  return createEdit('Cafe', details, { ...base, ...seenDetails });
}

function applyOperations(...operations: Operation[]) {
  return applyChanges(
    {
      savedPlaces: [],
      recentDestinations: [],
      settings: getDefaultAccountSettings('en'),
    },
    operations.map(operation => ({
      ...createChange(operation),
      userId: 'user',
      changedAt: '2027-03-02T08:00:00Z',
    }))
  );
}

function getCafeAfter(...operations: Operation[]) {
  const { savedPlaces } = applyOperations(save, ...operations);
  return excludeTombstones(savedPlaces).find(
    ({ placeId }) => placeId === 'Cafe'
  );
}

describe('concurrent edits', () => {
  it.each(['label', 'note'] as const)(
    'keep both versions of the %s',
    fieldName => {
      expect(
        getCafeAfter(
          editCafe({ [fieldName]: 'First' }),
          editCafe({ [fieldName]: 'Second' })
        )
      ).toMatchObject({
        [fieldName]: 'First',
        conflicts: [{ type: fieldName, text: 'Second' }],
      });
    }
  );

  it('keep only the last of consecutive edits by one phone', () => {
    expect(
      getCafeAfter(
        editCafe({ note: 'First' }),
        editCafe({ note: 'Draft' }),
        editCafe({ note: 'Second' }, { note: 'Draft' })
      )
    ).toMatchObject({ note: 'First', conflicts: [{ text: 'Second' }] });
  });

  it.each([
    ['Door', 'Door'],
    ['Door', ''],
    ['', 'Door'],
  ])(
    'of the note to "%s" and "%s" are no conflict',
    (firstNote, secondNote) => {
      expect(
        getCafeAfter(
          editCafe({ note: firstNote }),
          editCafe({ note: secondNote })
        )
      ).toMatchObject({
        note: 'Door',
        conflicts: undefined,
      });
    }
  );

  it('are not inferred from a suffix that the server added', () => {
    expect(
      getCafeAfter(
        createSave('Bank', 'Work'),
        editCafe({ label: 'Work' }),
        editCafe({ label: 'Lunch' }, { label: 'Work' })
      )
    ).toMatchObject({ label: 'Lunch', conflicts: undefined });
  });

  it('are rejected beyond MAX_CONFLICT_COUNT', () => {
    const edits = Array.from(
      { length: MAX_CONFLICT_COUNT + 2 },
      (_value, index) => editCafe({ note: `Note ${index}` })
    );

    expect(applyOperations(save, ...edits).rejectedChangeIds).toHaveLength(1);
  });
});

describe('a deletion', () => {
  const edit = editCafe({ note: 'Door' });

  it.each([
    ['before', [deletion, edit]],
    ['after', [edit, deletion]],
  ])(
    'is overruled when it arrives %s a concurrent edit',
    (_order, operations) => {
      expect(getCafeAfter(...operations)).toMatchObject({
        note: 'Door',
        conflicts: [DELETION_CONFLICT],
      });
    }
  );

  it('is overruled after its tombstone was pruned', () => {
    expect(applyOperations(edit).savedPlaces).toMatchObject([
      { id: base.id, note: 'Door' },
    ]);
  });

  it('applies when its base has the edit', () => {
    expect(
      getCafeAfter(edit, createDeletion(save, { ...base, note: 'Door' }))
    ).toBeUndefined();
  });

  it('is undone with its note after another phone saved the place again', () => {
    expect(getCafeAfter(deletion, createSave('Cafe'), save)).toMatchObject({
      note: 'Ramp',
    });
  });
});

describe('updatePlace', () => {
  const update: Operation = {
    type: 'updatePlace',
    place: { ...base.place, name: '1 Quay Road' },
  };
  const rename = editCafe({ label: 'Lunch' });

  it('replaces a default label', () => {
    expect(getCafeAfter(update)?.label).toBe('1 Quay Road');
  });

  it.each([
    ['before', [update, rename]],
    ['after', [rename, update]],
  ])('keeps the label of a rename that it arrives %s', (_order, operations) => {
    expect(getCafeAfter(...operations)).toMatchObject({
      label: 'Lunch',
      conflicts: undefined,
    });
  });
});
