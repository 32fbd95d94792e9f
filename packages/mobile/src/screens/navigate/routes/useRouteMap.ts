import { decodePolyline, type Place } from '@shoreline/shared';
import { useMemo } from 'react';
import type { MapContent } from '../../../components/MapBackdrop';
import { createDestinationMarker } from '../../../components/mapMarkers';
import { useAppSelector } from '../../../hooks/store';
import {
  selectRouteOptions,
  selectRoutes,
} from '../../../store/features/routeOptions/slice';
import { useUserMarker } from '../useUserMarker';

/** Returns a map that fits every route, or the destination while there is none. */
export function useRouteMap(destination: Place): MapContent {
  const routes = useAppSelector(selectRoutes);
  const { selectedIndex } = useAppSelector(selectRouteOptions);
  const userMarker = useUserMarker();

  const geometry = useMemo(() => {
    const lines = routes.map(({ polyline }, index) => ({
      points: decodePolyline(polyline),
      isDotted: index !== selectedIndex,
      isMuted: index !== selectedIndex,
    }));
    return {
      lines,
      markers: [createDestinationMarker(destination)],
      focusPoints: [destination, ...lines.flatMap(line => line.points)],
    };
  }, [destination, routes, selectedIndex]);

  return { ...geometry, ...userMarker };
}
