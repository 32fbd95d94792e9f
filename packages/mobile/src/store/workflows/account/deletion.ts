import {
  fetchIsAccountDeleted,
  sendAccountDeletion,
} from '../../../services/account';
import { RequestError } from '../../../services/RequestError';
import { selectIsOnline } from '../../core/device/slice';
import { userDataCleared } from '../../core/persistence';
import {
  deletionConfirmed,
  deletionFailed,
  deletionOutcomeLost,
  lastSessionDiscarded,
  selectIsDeletionUnconfirmed,
  selectOwnerId,
  selectSessionEndReason,
} from '../../core/session/slice';
import type { AppThunk } from '../../types';
import { closeSession, endOpenJourney, selectHasOpenJourney } from './thunks';

/** After a deletion elsewhere, and during a journey, the cane stays paired, since it may be in use. */
function eraseDeletedAccount(
  wasRequestedHere: boolean
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage, tokenStore }) => {
    dispatch(closeSession('accountDeleted'));
    dispatch(
      wasRequestedHere && !selectHasOpenJourney(getState())
        ? userDataCleared()
        : lastSessionDiscarded()
    );
    dispatch(deletionConfirmed());
    await Promise.all([tokenStore.clearToken(), flushStorage()]);
  };
}

/** Neither a 401 nor a timeout shows whether the account exists, so this asks the server. */
export function checkAccountStatus(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const ownerId = selectOwnerId(getState());
    if (!ownerId) return;
    const isDeleted = await fetchIsAccountDeleted(http, ownerId).catch(
      () => null
    );
    if (isDeleted === null || selectOwnerId(getState()) !== ownerId) return;

    const wasRequestedHere = selectIsDeletionUnconfirmed(getState());
    if (isDeleted) await dispatch(eraseDeletedAccount(wasRequestedHere));
    else if (wasRequestedHere) dispatch(deletionFailed());
  };
}

/** Rejects with a RequestError unless the server confirms the deletion. */
export function deleteAccount({ onlyIfUnused = false } = {}): AppThunk<
  Promise<void>
> {
  return async (dispatch, getState, { http }) => {
    if (!selectIsOnline(getState())) throw new RequestError('offline');
    try {
      await sendAccountDeletion(http, onlyIfUnused);
    } catch (error) {
      dispatch(deletionOutcomeLost());
      await dispatch(checkAccountStatus());
      if (selectSessionEndReason(getState()) !== 'accountDeleted') throw error;
    }
    dispatch(endOpenJourney());
    await dispatch(eraseDeletedAccount(true));
  };
}
