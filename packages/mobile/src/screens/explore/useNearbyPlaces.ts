import type { Coordinates } from '@shoreline/shared';
import { useEffect, useMemo } from 'react';
import {
  filterPlacesByGroups,
  isCoveredByArea,
  listNearbyPlaces,
} from '../../domain/explore/nearbyPlaces';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useIsShown } from '../../hooks/store/useDeviceState';
import { selectIsOnline } from '../../store/core/device/slice';
import { selectExploreCategories } from '../../store/features/explore/selectors';
import { selectPlaceArea } from '../../store/features/explore/slice';
import { refreshPlaceArea } from '../../store/features/explore/thunks';
import { selectKnownPlaces } from '../../store/workflows/explore/selectors';

/** Returns the places and streets around `origin`, and keeps their area loaded while the screen is shown. */
export function useNearbyPlaces(origin: Coordinates) {
  const dispatch = useAppDispatch();
  const isShown = useIsShown();
  const isOnline = useAppSelector(selectIsOnline);
  const groups = useAppSelector(selectExploreCategories);
  const { result: area, errorCode } = useAppSelector(selectPlaceArea);
  const knownPlaces = useAppSelector(selectKnownPlaces);
  const allPlaces = useMemo(
    () => listNearbyPlaces(knownPlaces, origin),
    [knownPlaces, origin]
  );
  const places = useMemo(
    () => filterPlacesByGroups(allPlaces, groups),
    [allPlaces, groups]
  );

  useEffect(() => {
    if (isShown) dispatch(refreshPlaceArea(origin));
  }, [dispatch, isOnline, isShown, origin]);

  const hasResults =
    area !== null && (allPlaces.length > 0 || isCoveredByArea(area, origin));
  return {
    places,
    streets: hasResults ? area.data.streets : undefined,
    groups,
    hasResults,
    isFiltered: places.length < allPlaces.length,
    errorCode: isOnline ? errorCode : 'offline',
    fetchedAtMs: hasResults ? area.fetchedAtMs : undefined,
  };
}
