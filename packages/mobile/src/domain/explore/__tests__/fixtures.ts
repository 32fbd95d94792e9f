import type { PlaceCategory, PlaceResult } from '@shoreline/shared';
import {
  getCoordinates,
  type Position,
} from '../../guidance/__tests__/routeFixtures';

export const ORIGIN = getCoordinates([0, 0]);

export function createPlace(
  name: string,
  position: Position,
  category: PlaceCategory = 'cafe'
): PlaceResult {
  const id = `node:${name}:${position.join()}`;
  return {
    ...getCoordinates(position),
    id,
    providerPlaceId: id,
    name,
    category,
    address: '',
    distanceM: Math.round(Math.hypot(...position)),
  };
}
