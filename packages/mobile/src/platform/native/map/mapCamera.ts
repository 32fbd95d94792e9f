import type { Coordinates } from '@shoreline/shared';
import type { Camera, LatLng } from 'react-native-maps';
import type { MapProjection } from '../../map/mapProjection';
import type { MapViewProps } from '../../map/types';

/** The Web Mercator scale at the equator, where the world is 256 points wide. */
const METERS_PER_POINT_AT_ZOOM_0 = 156_543.03;

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Returns the camera with the framing of a projection, for a map whose padding is `insets`. */
export function getMapCamera(
  { pointsPerMeter, unproject, width, height }: MapProjection,
  insets: MapViewProps['insets']
): Camera {
  const center = unproject({
    x: width / 2,
    y: (height + insets.top - insets.bottom) / 2,
  });
  const latitudeScale = Math.cos((center.lat * Math.PI) / 180);
  return {
    center: toLatLng(center),
    zoom: Math.log2(
      METERS_PER_POINT_AT_ZOOM_0 * latitudeScale * pointsPerMeter
    ),
    heading: 0,
    pitch: 0,
  };
}
