import type { Coordinates } from '@shoreline/shared';
import Flag from 'lucide-react-native/icons/flag';
import type { MapMarker } from '../platform/map/types';

export function createDestinationMarker(point: Coordinates): MapMarker {
  return { type: 'icon', point, icon: Flag, tone: 'accent', size: 'medium' };
}
