import type { WayAttributes } from './streetData';

/** A longer edge from a crossed node continues past the curb. */
export const MAX_HALF_CROSSING_LENGTH_M = 15;
/** Two sidewalks, or the whole of a bridge for a path or a track. */
const DECK_MARGINS_M = 8;

export function isMajorRoad({ road }: WayAttributes): boolean {
  return road?.roadClass === 'arterial' || road?.roadClass === 'collector';
}

export function isServiceRoad({ kind }: WayAttributes): boolean {
  return kind === 'service_road' || kind === 'parking_aisle';
}

export function isRailway({ kind }: WayAttributes): boolean {
  return kind === 'rail' || kind === 'tram';
}

export function isDrivable(way: WayAttributes): boolean {
  return way.kind === 'road' || isServiceRoad(way);
}

export function isTrafficWay(way: WayAttributes): boolean {
  return isDrivable(way) || isRailway(way);
}

export function isPartOfCrossing({ kind }: WayAttributes): boolean {
  return kind === 'crossing' || kind === 'island';
}

export function isStreet({ kind }: WayAttributes): boolean {
  return kind === 'road' || kind === 'pedestrian_street';
}

export function isCycleway({ cycling }: WayAttributes): boolean {
  return cycling === 'designated' || cycling === 'segregated';
}

/** Of a bridge that carries `way`. */
export function estimateDeckWidthM({ road }: WayAttributes): number {
  return (road?.widthM ?? 0) + DECK_MARGINS_M;
}
