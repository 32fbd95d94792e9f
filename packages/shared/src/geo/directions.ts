import { normalizeBearingDeg } from './geodesy';

export const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

export function getCompassDirection(bearingDeg: number): CompassDirection {
  return COMPASS_DIRECTIONS[
    Math.round(normalizeBearingDeg(bearingDeg) / 45) % 8
  ];
}

/** Returns the hour, 1 to 12, at which `bearingDeg` lies for a walker who faces `headingDeg`. */
export function getClockHour(bearingDeg: number, headingDeg: number): number {
  return Math.round(normalizeBearingDeg(bearingDeg - headingDeg) / 30) || 12;
}
