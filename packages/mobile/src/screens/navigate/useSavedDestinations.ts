import type { Place } from '@shoreline/shared';
import { useMemo } from 'react';
import { toDestination } from '../../domain/savedPlaces/destinations';
import { useAppSelector } from '../../hooks/store';
import { selectSavedPlaces } from '../../store/features/savedPlaces/slice';

/** Returns the saved places, each named by its label. */
export function useSavedDestinations(): Place[] {
  const savedPlaces = useAppSelector(selectSavedPlaces);
  return useMemo(() => savedPlaces.map(toDestination), [savedPlaces]);
}
