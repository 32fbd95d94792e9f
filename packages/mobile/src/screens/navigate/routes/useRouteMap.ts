import { decodePolyline, type Place } from '@shoreline/shared';
import { useMemo } from 'react';
import type { MapContent } from '../../../components/MapBackdrop';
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
    const routeLines = routes.map(({ id, polyline }, index) => ({
      id,
      points: decodePolyline(polyline),
      isSelected: index === selectedIndex,
    }));
    const focusPoints = [
      destination,
      ...routeLines.flatMap(line => line.points),
    ];
    return { routeLines, focusPoints };
  }, [destination, routes, selectedIndex]);

  return { ...geometry, ...userMarker, destination };
}
