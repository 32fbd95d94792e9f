import {
  decodePolyline,
  type Place,
  type WalkingRoute,
} from '@shoreline/shared';
import { useMemo } from 'react';
import type { MapContent } from '../../components/MapBackdrop';
import {
  createDestinationMarker,
  listFeatureMarkers,
} from '../../components/mapMarkers';
import type { GuidanceState } from '../../domain/guidance/types';
import { getUpcomingStep } from '../../domain/guidance/upcoming';
import { useAppSelector } from '../../hooks/store';
import { selectHeadingDeg, selectLastFix } from '../../store/core/device/slice';
import { selectFinalLegGuidance } from '../../store/features/guidance/slice';

const FOCUSED_STEP_COUNT = 2;

function createRouteContent(
  route: WalkingRoute
): Pick<MapContent, 'lines' | 'markers'> {
  const points = decodePolyline(route.polyline);
  return {
    lines: [{ points }],
    markers: [
      { type: 'ring', point: points[0] },
      ...listFeatureMarkers(route),
      createDestinationMarker(route.arrival),
    ],
  };
}

/** Frames the walker and the next two step points. */
export function useGuidanceMap(guidance: GuidanceState): MapContent {
  const { route } = guidance;
  const userLocation = useAppSelector(selectLastFix);
  const headingDeg = useAppSelector(selectHeadingDeg);
  const routeContent = useMemo(() => createRouteContent(route), [route]);
  const { index } = getUpcomingStep(guidance);

  return {
    focusPoints: [
      userLocation ?? route.origin,
      ...route.steps.slice(index, index + FOCUSED_STEP_COUNT),
    ],
    userLocation,
    headingDeg,
    ...routeContent,
  };
}

/** Frames the last route of the journey, or only `destination` when the journey ended with a ride. */
export function useArrivalMap(destination: Place): MapContent {
  const route = useAppSelector(state => selectFinalLegGuidance(state)?.route);
  return useMemo(() => {
    const { lines, markers } = route
      ? createRouteContent(route)
      : { lines: [], markers: [createDestinationMarker(destination)] };
    const focusPoints = [destination, ...lines.flatMap(line => line.points)];
    return {
      focusPoints,
      lines,
      markers,
      userLocation: null,
      headingDeg: null,
    };
  }, [destination, route]);
}
