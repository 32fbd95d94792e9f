import { NEARBY_RADIUS_M, type NearbyPlace } from './nearbyPlaces';

/** An offset from the center of the dial, in points. */
interface DialOffset {
  right: number;
  down: number;
}

export interface DialMarker extends DialOffset {
  place: NearbyPlace;
}

/** The square-root scale allocates more of the radius to near places. */
export function scaleToDial(distanceM: number, dialRadius: number): number {
  return dialRadius * Math.sqrt(distanceM / NEARBY_RADIUS_M);
}

/** Positions `places` with `upBearingDeg` at the top. It omits a marker that would cover an earlier one. */
export function layOutDialMarkers(
  places: NearbyPlace[],
  upBearingDeg: number,
  { radius, markerSize }: { radius: number; markerSize: number }
): DialMarker[] {
  const markers: DialMarker[] = [];
  for (const place of places) {
    const angleRad = ((place.bearingDeg - upBearingDeg) * Math.PI) / 180;
    // The user's own marker occupies the center.
    const length = Math.max(markerSize, scaleToDial(place.distanceM, radius));
    const right = length * Math.sin(angleRad);
    const down = -length * Math.cos(angleRad);
    if (
      markers.every(
        marker =>
          Math.hypot(marker.right - right, marker.down - down) >= markerSize
      )
    )
      markers.push({ place, right, down });
  }
  return markers;
}
