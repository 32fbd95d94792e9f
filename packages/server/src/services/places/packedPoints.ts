import type { Coordinates } from '@shoreline/shared';

/** Alternating latitudes and longitudes. An object for each point would lengthen garbage collections. */
export type PackedPoints = Float64Array;

export function packPoints(points: Coordinates[]): PackedPoints | undefined {
  if (points.length === 0) return undefined;
  return Float64Array.from(points.flatMap(({ lat, lon }) => [lat, lon]));
}

export function unpackPoints(values: PackedPoints | undefined): Coordinates[] {
  const points: Coordinates[] = [];
  for (let index = 0; values && index < values.length; index += 2)
    points.push({ lat: values[index], lon: values[index + 1] });
  return points;
}
