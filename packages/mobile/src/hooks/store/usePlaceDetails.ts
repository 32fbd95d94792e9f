import type { Place } from '@shoreline/shared';
import { useCallback, useEffect, useState } from 'react';
import { createHoursContext } from '../../domain/places/formatHours';
import { findPeriod } from '../../domain/places/openingStatus';
import type { ListedPlace } from '../../domain/places/types';
import type { RequestErrorCode } from '../../services/RequestError';
import { selectIsOnline } from '../../store/core/device/slice';
import { selectPlaceDetails } from '../../store/features/placeDetails/slice';
import { loadPlaceDetails } from '../../store/features/placeDetails/thunks';
import { useAppDispatch, useAppSelector, useFormatContext } from '.';
import { useTime } from './useDeviceState';

const HOURS_INTERVAL_MS = 30_000;

/** Returns the current period of a result's own schedule. */
export function useOpeningPeriod({ schedule }: ListedPlace) {
  return findPeriod(schedule, useTime(HOURS_INTERVAL_MS).wallTimeMs);
}

/** Returns the cached details of `place`, with its current opening period. */
export function usePlaceDetails(place: Place | null) {
  const details = useAppSelector(state => selectPlaceDetails(state, place));
  const { wallTimeMs } = useTime(HOURS_INTERVAL_MS);
  const context = createHoursContext(details, wallTimeMs, useFormatContext());
  return {
    details,
    period: findPeriod(details?.schedule, wallTimeMs),
    context,
  };
}

/** Loads the details on entry and whenever the connection changes. */
export function usePlaceDetailsRequest(placeId: string | undefined) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [errorCode, setErrorCode] = useState<RequestErrorCode | null>(null);
  const reloadDetails = useCallback(() => {
    if (placeId)
      void dispatch(loadPlaceDetails(placeId)).then(outcome =>
        setErrorCode(outcome.errorCode)
      );
  }, [dispatch, placeId]);

  useEffect(reloadDetails, [isOnline, reloadDetails]);
  return { errorCode, reloadDetails };
}
