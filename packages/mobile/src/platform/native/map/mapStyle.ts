import type { MapStyleElement } from 'react-native-maps';
import type { Theme } from '../../../theme/themes';

/** Returns a Google Maps style with only streets, buildings, parks and water, which maximizes the route's contrast. */
export function createMapStyle({
  colors,
  mapColors,
}: Theme): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    {
      elementType: 'labels.text.fill',
      stylers: [{ color: colors.textSecondary }],
    },
    { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
    {
      featureType: 'poi',
      elementType: 'labels',
      stylers: [{ visibility: 'off' }],
    },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: mapColors.building }],
    },
    {
      featureType: 'poi.park',
      elementType: 'geometry',
      stylers: [{ color: mapColors.park }],
    },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{ color: mapColors.street }],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: mapColors.water }],
    },
  ];
}
