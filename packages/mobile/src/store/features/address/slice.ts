import type { Coordinates, LocationDescription } from '@shoreline/shared';
import { createRemoteResultSlice } from '../../core/remoteResult';
import type { RootState } from '../../types';

export const addressSlice = createRemoteResultSlice<
  Coordinates,
  LocationDescription
>('address');

export const selectAddress = (state: RootState) => state.address;
