// Gives a saved place a label, without replacing one unasked.

import {
  MAX_LABEL_LENGTH,
  savedPlaceDetailsSchema,
  truncateLabel,
  type SavedPlace,
} from '@shoreline/shared';
import { isSameName } from '../../../../domain/voice/names';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectSavedPlaces } from '../../../features/savedPlaces/slice';
import { renameSavedPlace } from '../../../features/savedPlaces/thunks';
import { askForConfirmation } from '../questions';
import type { Turn } from '../turn';
import { recordEdit } from './undo';

function findLabelOwner(
  label: string,
  placeId: string | undefined,
  { getState }: Turn
): SavedPlace | undefined {
  return selectSavedPlaces(getState()).find(
    record => record.placeId !== placeId && isSameName(record.label, label)
  );
}

function formatFormerLabel(label: string, { t }: Turn): string {
  return truncateLabel(t('voice.saved.formerLabel', { label }));
}

/** Returns the objection to `label` for `request.place`: it is invalid, or another place has it. */
export function checkLabel(
  label: string,
  request: VoiceRequest,
  turn: Turn
): Answer | null {
  const { t } = turn;
  if (!savedPlaceDetailsSchema.shape.label.safeParse(label).success)
    return {
      failure: 'unavailable',
      text: t('voice.saved.invalidLabel', { maxLength: MAX_LABEL_LENGTH }),
    };
  const owner = findLabelOwner(label, request.place?.id, turn);
  if (!owner || request.isConfirmed) return null;
  const values = {
    label: owner.label,
    name: owner.place.name,
    formerLabel: formatFormerLabel(owner.label, turn),
  };
  return askForConfirmation(
    t('voice.saved.confirmLabelTransfer', values),
    request,
    t('voice.saved.labelInUse', values)
  );
}

/** A place that has `label` is renamed first, so that the label means one place. `isNew` makes Undo delete `record`. */
export function assignLabel(
  record: SavedPlace,
  label: string,
  turn: Turn,
  { isNew = false } = {}
): SavedPlace {
  const owner = findLabelOwner(label, record.placeId, turn);
  if (owner)
    turn.dispatch(
      renameSavedPlace(owner.id, formatFormerLabel(owner.label, turn))
    );
  const renamedRecord = turn.dispatch(renameSavedPlace(record.id, label));
  recordEdit(
    [
      { placeId: record.placeId, before: isNew ? null : record },
      ...(owner ? [{ placeId: owner.placeId, before: owner }] : []),
    ],
    turn
  );
  return renamedRecord ?? record;
}
