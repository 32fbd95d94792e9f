import {
  applyChanges,
  applySettingsPatch,
  createSettingsPatch,
  createSyncRequest,
  operationSchema,
  type AccountSnapshot,
  type Operation,
} from '@shoreline/shared';
import { v4 as createUuid } from 'uuid';
import { getErrorCode } from '../../../services/RequestError';
import { sendSyncRequest } from '../../../services/sync';
import { selectOwnerId, selectUserId } from '../../core/session/slice';
import {
  accountSettingsReceived,
  selectAccountSettings,
} from '../../core/settings/slice';
import type { AppThunk } from '../../types';
import {
  changeQueued,
  rejectedChangesCleared,
  selectOutbox,
  selectRejectedChanges,
  syncFailed,
  syncSucceeded,
} from './slice';

/** Throws a ZodError for an `operation` that the server would reject, since it would block the outbox. */
export function queueChange(operation: Operation): AppThunk {
  return (dispatch, getState, { flushStorage, platform }) => {
    const userId = selectOwnerId(getState());
    if (!userId) return;
    dispatch(
      changeQueued({
        id: createUuid(),
        operation: operationSchema.parse(operation),
        userId,
        changedAt: new Date(platform.clock.getWallTimeMs()).toISOString(),
      })
    );
    void flushStorage();
  };
}

export function retryRejectedChanges(): AppThunk {
  return (dispatch, getState) => {
    for (const { operation } of selectRejectedChanges(getState()))
      dispatch(queueChange(operation));
    dispatch(rejectedChangesCleared());
  };
}

function receiveSettings(snapshot: AccountSnapshot): AppThunk {
  return (dispatch, getState) => {
    const currentSettings = selectAccountSettings(getState());
    const { settings } = applyChanges(snapshot, selectOutbox(getState()));
    // Through a patch, unchanged values keep their identity and trigger no listener.
    const patch = createSettingsPatch(currentSettings, settings);
    if (patch)
      dispatch(
        accountSettingsReceived(applySettingsPatch(currentSettings, patch))
      );
  };
}

/** Sends the oldest batch of the outbox and stores the snapshot that the server returns. */
export function syncNextBatch(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const userId = selectUserId(getState());
    const request = createSyncRequest(selectOutbox(getState()));
    const result = await sendSyncRequest(http, request).catch(getErrorCode);
    if (selectUserId(getState()) !== userId) return;

    if (typeof result === 'string') {
      dispatch(syncFailed(result));
    } else {
      dispatch(syncSucceeded({ request, snapshot: result }));
      dispatch(receiveSettings(result));
    }
  };
}
