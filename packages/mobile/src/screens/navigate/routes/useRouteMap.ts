import {
  decodePolyline,
  listRidePoints,
  type Place,
  type Route,
} from '@shoreline/shared';
import { useMemo } from 'react';
import { TRANSIT_MODE_ICONS } from '../../../components/icons/routeIcons';
import type { MapContent } from '../../../components/MapBackdrop';
import {
  createDestinationMarker,
  listFeatureMarkers,
} from '../../../components/mapMarkers';
import { listRideLegs } from '../../../domain/routes/rideTiming';
import { useAppSelector } from '../../../hooks/store';
import type { MapLine, MapMarker } from '../../../platform/map/types';
import {
  selectRouteOptions,
  selectRoutes,
  selectSelectedRoute,
} from '../../../store/features/routeOptions/slice';
import { useUserMarker } from '../useUserMarker';

function listSelectedLines({ legs, polyline }: Route): MapLine[] {
  if (!legs) return [{ points: decodePolyline(polyline) }];
  return legs.map(leg =>
    leg.type === 'walk'
      ? { points: decodePolyline(leg.route.polyline), isDotted: true }
      : { points: listRidePoints(leg) }
  );
}

function listRouteMarkers(route: Route): MapMarker[] {
  const boardingMarkers = listRideLegs(route).map((leg): MapMarker => ({
    type: 'icon',
    point: listRidePoints(leg)[0],
    icon: TRANSIT_MODE_ICONS[leg.trip.mode],
    tone: 'neutral',
    size: 'medium',
  }));
  return [...listFeatureMarkers(route), ...boardingMarkers];
}

/** Returns a map that fits every route, or the destination while there is none. */
export function useRouteMap(destination: Place): MapContent {
  const routes = useAppSelector(selectRoutes);
  const selectedRoute = useAppSelector(selectSelectedRoute);
  const { origin } = useAppSelector(selectRouteOptions);
  const userMarker = useUserMarker();

  const geometry = useMemo(() => {
    const lines = routes.flatMap(route =>
      route === selectedRoute
        ? listSelectedLines(route)
        : {
            points: decodePolyline(route.polyline),
            isDotted: true,
            isMuted: true,
          }
    );
    return {
      lines,
      markers: [
        ...(selectedRoute ? listRouteMarkers(selectedRoute) : []),
        ...(origin
          ? [{ type: 'ring', point: selectedRoute?.origin ?? origin } as const]
          : []),
        createDestinationMarker(selectedRoute?.arrival ?? destination),
      ],
      focusPoints: [destination, ...lines.flatMap(line => line.points)],
    };
  }, [destination, origin, routes, selectedRoute]);

  return { ...geometry, ...userMarker };
}
