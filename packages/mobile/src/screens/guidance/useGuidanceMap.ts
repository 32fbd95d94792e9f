import { decodePolyline } from '@shoreline/shared';
import { useMemo } from 'react';
import type { MapContent } from '../../components/MapBackdrop';
import { createDestinationMarker } from '../../components/mapMarkers';
import type { GuidanceState } from '../../domain/guidance/types';
import { getUpcomingStep } from '../../domain/guidance/upcoming';
import { useAppSelector } from '../../hooks/store';
import { selectHeadingDeg, selectLastFix } from '../../store/core/device/slice';

const FOCUSED_STEP_COUNT = 2;

/** Frames the walker and the next two step points. */
export function useGuidanceMap(guidance: GuidanceState): MapContent {
  const { route } = guidance;
  const userLocation = useAppSelector(selectLastFix);
  const headingDeg = useAppSelector(selectHeadingDeg);
  const lines = useMemo(
    () => [{ points: decodePolyline(route.polyline) }],
    [route]
  );
  const { index } = getUpcomingStep(guidance);

  return {
    focusPoints: [
      userLocation ?? route.origin,
      ...route.steps.slice(index, index + FOCUSED_STEP_COUNT),
    ],
    userLocation,
    headingDeg,
    lines,
    markers: [createDestinationMarker(route.arrival)],
  };
}
