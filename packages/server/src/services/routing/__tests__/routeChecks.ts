// Checks of a route against its own polyline, which use none of the routing code.

import {
  decodePolyline,
  getTurnAngleDeg,
  type Step,
  type WalkingRoute,
} from '@shoreline/shared';
import CheapRuler from 'cheap-ruler';

const MAX_WINDOW_M = 20;

/** Returns the polyline's turn at `offsetM`, between chords from `startOffsetM` and to `endOffsetM`. */
function measureTurnDeg(
  route: WalkingRoute,
  startOffsetM: number,
  offsetM: number,
  endOffsetM: number
): number {
  const ruler = new CheapRuler(route.origin.lat, 'meters');
  const line = decodePolyline(route.polyline).map(
    ({ lat, lon }): [number, number] => [lon, lat]
  );
  const [start, vertex, end] = [startOffsetM, offsetM, endOffsetM].map(
    distanceM => ruler.along(line, distanceM)
  );
  return getTurnAngleDeg(
    ruler.bearing(start, vertex),
    ruler.bearing(vertex, end)
  );
}

/** Returns the left and right steps at which the polyline does not turn that way. */
export function findContradictedTurns(route: WalkingRoute): Step[] {
  const steps = route.steps.filter(
    step => step.index === 0 || step.maneuver !== 'straight'
  );
  return steps.filter(({ maneuver, offsetM }, index) => {
    if (!/left|right/.test(maneuver)) return false;
    const angleDeg = measureTurnDeg(
      route,
      Math.max(steps[index - 1].offsetM, offsetM - MAX_WINDOW_M),
      offsetM,
      Math.min(steps[index + 1].offsetM, offsetM + MAX_WINDOW_M)
    );
    return maneuver.endsWith('right') ? angleDeg <= 0 : angleDeg >= 0;
  });
}
