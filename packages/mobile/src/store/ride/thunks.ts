import type { RideLeg } from '@shoreline/shared';
import type { AppThunk } from '../types';

export function startRide(_leg: RideLeg): AppThunk {
  return () => {};
}
/** Silent; does nothing when no ride is running. */
export function stopRide(): AppThunk {
  return () => {};
}
/** Continues a stored ride after an app restart. */
export function restoreRide(): AppThunk {
  return () => {};
}
export function repeatRideStatus(): AppThunk {
  return () => {};
}
