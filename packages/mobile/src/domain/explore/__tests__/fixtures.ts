import {
  encodePolyline,
  type FormatContext,
  type Intersection,
  type PlaceCategory,
  type PlaceResult,
  type StreetMap,
} from '@shoreline/shared';
import { createAppTranslator } from '../../../i18n';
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

export const FORMAT: FormatContext = {
  t: createAppTranslator().t,
  units: 'metric',
  verbosity: 'normal',
};

export function createCrossing(name: string, position: Position): Intersection {
  return {
    ...getCoordinates(position),
    radiusM: 4,
    arms: [{ name, bearingDeg: 0 }],
    isRoundabout: false,
    hasTrafficLights: false,
  };
}

/** Alder Street runs north, 6 m west of ORIGIN. Mill Lane crosses it after 100 m, and Quay Road after 200 m. */
export function createStreetMap(): StreetMap {
  const intersections = ['Mill Lane', 'Quay Road'].map((name, index) => ({
    ...getCoordinates([-6, 100 * (index + 1)]),
    radiusM: 4,
    arms: [0, 90, 180, 270].map(bearingDeg => ({
      name: bearingDeg % 180 === 0 ? 'Alder Street' : name,
      bearingDeg,
    })),
    isRoundabout: false,
    hasTrafficLights: index === 0,
  }));
  const blocks: StreetMap['blocks'] = intersections.map((end, index) => ({
    name: 'Alder Street',
    polyline: encodePolyline([getCoordinates([-6, 100 * index]), end]),
    widthM: 8,
    start: index === 0 ? null : [0, 0],
    end: [index, 2],
  }));
  return { intersections, blocks };
}
