import type { DialogueContext } from '../../domain/voice/types';
import type { AppThunk } from '../types';
import { dialogueUpdated } from './slice';

export function updateDialogue(changes: Partial<DialogueContext>): AppThunk {
  return (dispatch, _getState, { platform }) => {
    dispatch(
      dialogueUpdated({ ...changes, updatedAtMs: platform.clock.getNowMs() })
    );
  };
}
