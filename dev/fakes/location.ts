// A simulated walker, and the GPS and compass that observe it.

import type { LocationFix } from '@shoreline/mobile/src/domain/location/types';
import type { LocationMode } from '@shoreline/mobile/src/platform/location';
import {
  getBearingDeg,
  getDistanceM,
  offsetCoordinates,
  toCoordinates,
  type Coordinates,
} from '@shoreline/shared';
import { createEmitter, createObservableValue } from './emitter';
import type { FakeForegroundService } from './foregroundService';
import type { FakePhone } from './phone';

const DEFAULT_SPEED_MPS = 1.2;
const DEFAULT_ACCURACY_M = 5;

export function createFakeLocation(
  { os, clock, permissions, isOnScreen }: FakePhone,
  foregroundService: FakeForegroundService,
  start: { position: Coordinates; headingDeg: number }
) {
  const fixes = createEmitter<LocationFix>();
  const heading = createObservableValue<number | null>(start.headingDeg);
  let mode: LocationMode = 'off';
  let position = toCoordinates(start.position);
  let path = { waypoints: [] as Coordinates[], speedMps: 0 };
  let accuracyM: number | null = DEFAULT_ACCURACY_M;
  let hasVelocity = true;

  const isMoving = () => path.waypoints.length > 0;

  function canDeliverFix(): boolean {
    if (mode !== 'navigation' || !permissions.isGranted('location'))
      return false;
    if (isOnScreen()) return true;
    const hasService =
      os === 'ios' || foregroundService.getTypes().includes('location');
    return hasService && permissions.isGranted('backgroundLocation');
  }

  function emitFix(): void {
    if (accuracyM === null || !canDeliverFix()) return;
    const speedMps = isMoving() ? path.speedMps : 0;
    fixes.emit({
      ...position,
      accuracyM,
      courseDeg: hasVelocity && isMoving() ? heading.getValue() : null,
      speedMps: hasVelocity ? speedMps : null,
      timestampMs: clock.getNowMs(),
    });
  }

  function advanceAlongPath(distanceM: number): void {
    let remainingM = distanceM;
    while (isMoving() && remainingM > 0) {
      const [waypoint] = path.waypoints;
      const waypointDistanceM = getDistanceM(position, waypoint);
      const bearingDeg = getBearingDeg(position, waypoint);
      if (waypointDistanceM > 0) heading.setValue(bearingDeg);
      if (waypointDistanceM <= remainingM) {
        position = toCoordinates(waypoint);
        path.waypoints.shift();
      } else {
        position = offsetCoordinates(position, remainingM, bearingDeg);
      }
      remainingM -= waypointDistanceM;
    }
  }

  clock.onTick(() => {
    advanceAlongPath(path.speedMps);
    emitFix();
  });

  const location = {
    setMode(requestedMode: LocationMode): void {
      if (mode !== 'off' || isOnScreen()) mode = requestedMode;
    },
    onFix: fixes.subscribe,

    getMode: () => mode,
    getPosition: () => position,
    isMoving,
    /** Stops the walker at `coordinates`. The fix follows on the next tick. */
    moveTo(coordinates: Coordinates): void {
      position = toCoordinates(coordinates);
      path.waypoints = [];
    },
    /** Moves through `waypoints` as the clock advances. */
    followPath(waypoints: Coordinates[], speedMps = DEFAULT_SPEED_MPS): void {
      path = { waypoints: [...waypoints], speedMps };
    },
    /** False simulates a receiver that reports neither speed nor course. */
    setHasVelocity(value: boolean): void {
      hasVelocity = value;
    },
    /** Null means no signal. */
    setAccuracyM(value: number | null): void {
      accuracyM = value;
    },
  };
  return {
    location,
    compass: { start: heading.subscribe, setHeadingDeg: heading.setValue },
  };
}
