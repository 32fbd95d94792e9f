import { getDistanceM, type LocationDescription } from '@shoreline/shared';
import { useCallback, useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import {
  useIsShown,
  useThrottledFix,
} from '../../../hooks/store/useDeviceState';
import {
  selectCurrentFix,
  selectIsOnline,
} from '../../../store/core/device/slice';
import { selectAddress } from '../../../store/features/address/slice';
import { loadAddress } from '../../../store/features/address/thunks';
import type { RootState } from '../../../store/types';

const REFRESH_DISTANCE_M = 20;
/** The maximum distance between the current fix and the position of a valid address lookup. */
const MAX_ADDRESS_DISTANCE_M = 2 * REFRESH_DISTANCE_M;

export type AddressStatus =
  | 'current'
  | 'loading'
  | 'no_signal'
  | 'offline'
  | 'outside_coverage'
  | 'failed';

interface CurrentAddress {
  status: AddressStatus;
  /** The last known description, unless `status` is `current`. */
  description: LocationDescription | null;
  reloadAddress: () => void;
}

function selectAddressStatus(state: RootState): AddressStatus {
  const { result, errorCode, requestId } = selectAddress(state);
  const fix = selectCurrentFix(state);
  if (!fix) return 'no_signal';
  if (result && getDistanceM(result.query, fix) <= MAX_ADDRESS_DISTANCE_M)
    return 'current';
  if (errorCode === 'offline' || errorCode === 'outside_coverage')
    return errorCode;
  return errorCode && !requestId ? 'failed' : 'loading';
}

/** Loads the address on entry, on reconnection and after each REFRESH_DISTANCE_M, while the screen is shown. */
export function useCurrentAddress(): CurrentAddress {
  const dispatch = useAppDispatch();
  const isShown = useIsShown();
  const isOnline = useAppSelector(selectIsOnline);
  const fix = useThrottledFix(REFRESH_DISTANCE_M);
  const status = useAppSelector(selectAddressStatus);
  const { result } = useAppSelector(selectAddress);

  const reloadAddress = useCallback(() => {
    if (fix) void dispatch(loadAddress(fix));
  }, [dispatch, fix]);

  useEffect(() => {
    if (isShown) reloadAddress();
  }, [isOnline, isShown, reloadAddress]);

  const isDescriptionUseful =
    status !== 'loading' && status !== 'outside_coverage';
  return {
    status,
    description: result && isDescriptionUseful ? result.data : null,
    reloadAddress,
  };
}
