import {
  hasSignal,
  isUnsignalizedMainRoad,
  type Coordinates,
  type CrossingFeature,
  type Feature,
  type Route,
} from '@shoreline/shared';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconMarker } from '../platform/map/types';
import { CONTROL_ICONS, FEATURE_ICONS } from './icons/routeIcons';

export function createDestinationMarker(point: Coordinates): IconMarker {
  return { type: 'icon', point, icon: Flag, tone: 'accent', size: 'medium' };
}

export function createCrossingMarker(
  crossing: CrossingFeature,
  size: IconMarker['size']
): IconMarker {
  const marker = { type: 'icon', point: crossing, size } as const;
  if (isUnsignalizedMainRoad(crossing))
    return { ...marker, icon: TriangleAlert, tone: 'warning' };
  return {
    ...marker,
    icon: CONTROL_ICONS[crossing.control],
    tone: hasSignal(crossing) ? 'success' : 'neutral',
  };
}

/** Returns 0 for a feature that is not marked. */
function getMarkerPriority(feature: Feature): number {
  if (feature.type === 'stairs') return 3;
  if (feature.type !== 'crossing') return 0;
  if (isUnsignalizedMainRoad(feature)) return 4;
  return feature.crossedWayType === 'service_road' ? 1 : 2;
}

/** Marks the crossings and stairs of a route. Where markers overlap, the greater hazard remains. */
export function listFeatureMarkers({
  steps,
}: Pick<Route, 'steps'>): IconMarker[] {
  return steps
    .flatMap(step => step.features)
    .filter(feature => getMarkerPriority(feature) > 0)
    .sort(
      (first, second) => getMarkerPriority(first) - getMarkerPriority(second)
    )
    .map(feature =>
      feature.type === 'crossing'
        ? createCrossingMarker(feature, 'small')
        : {
            type: 'icon',
            point: feature,
            icon: FEATURE_ICONS[feature.type],
            tone: 'neutral',
            size: 'small',
          }
    );
}
