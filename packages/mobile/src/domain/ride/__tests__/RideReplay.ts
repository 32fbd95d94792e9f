// Feeds a ride to the state machine, with a fix and a tick each second and a poll every 10 s.

import type { TransitMode, Trip, Verbosity } from '@shoreline/shared';
import { createAppTranslator } from '../../../i18n';
import { reduceRide } from '../rideMachine';
import { createRideState } from '../rideState';
import type { RideEffect, RideInput, RideState } from '../types';
import {
  createStraightRun,
  createTrip,
  getLengthM,
  getVehicleState,
  START_MS,
  toCoordinates,
  toStopSequence,
  toTimestamp,
  type Point,
} from './tripFixtures';

const POLL_INTERVAL_SEC = 10;
const { t } = createAppTranslator();

const DEFAULT_SCENARIO = {
  run: createStraightRun(),
  mode: 'bus' as TransitMode,
  verbosity: 'normal' as Verbosity,
  boardingIndex: 1,
  destinationIndex: 4,
  hasWalkAfter: false,
  hasPredictions: false,
  hasReportedSpeed: true,
  hasGps: (_timeSec: number): boolean => true,
  /** Returns when the vehicle position that the API has at `timeSec` was measured, or null for none. */
  getVehicleTimeSec: (_timeSec: number): number | null => null,
  getGpsErrorM: (): Point => [0, 0],

  editTrip: (trip: Trip, _timeSec: number): Trip | null => trip,
};

export type RideScenario = Partial<typeof DEFAULT_SCENARIO> & {
  /** By default the user rides from the boarding call to the destination. */
  getUserPoint?: (timeSec: number) => Point;
  exitName?: string;
};

export class RideReplay {
  readonly scenario;
  readonly effects: (RideEffect & { timeSec: number })[] = [];
  state: RideState;
  timeSec = 0;
  private readonly scheduledTrip: Trip;

  constructor(scenario: RideScenario = {}) {
    this.scenario = { ...DEFAULT_SCENARIO, ...scenario };
    const {
      run,
      mode,
      boardingIndex,
      destinationIndex,
      hasWalkAfter,
      exitName,
    } = this.scenario;
    this.scheduledTrip = createTrip(run, { mode });
    const leg = {
      type: 'ride' as const,
      trip: this.scheduledTrip,
      fromStopSequence: toStopSequence(boardingIndex),
      toStopSequence: toStopSequence(destinationIndex),
      exitName,
    };
    const walkOrigin = hasWalkAfter
      ? toCoordinates(run[destinationIndex].point)
      : null;
    this.state = createRideState({ leg, walkOrigin }, this.getNowMs());
    this.sendInputs();
  }

  sendEvent(input: RideInput): this {
    const { timeSec } = this;
    const format = {
      t,
      units: 'metric',
      verbosity: this.scenario.verbosity,
    } as const;
    const { state, effects } = reduceRide(this.state, {
      ...input,
      nowMs: this.getNowMs(),
      format,
    });
    this.state = state;
    this.effects.push(...effects.map(effect => ({ ...effect, timeSec })));
    return this;
  }

  advanceTo(endSec: number): this {
    while (this.timeSec < endSec) {
      this.timeSec += 1;
      this.sendInputs();
    }
    return this;
  }

  listSpeech(fromSec = 0): string[] {
    // Intl puts a narrow space before AM.
    return this.effects.flatMap(effect =>
      effect.type === 'speak' && effect.timeSec >= fromSec
        ? effect.request.text.replace(/\s/g, ' ')
        : []
    );
  }

  listAlerts(): { text: string; timeSec: number }[] {
    return this.effects.flatMap(effect =>
      effect.type === 'notify'
        ? { text: effect.body, timeSec: effect.timeSec }
        : []
    );
  }

  countEffects(type: RideEffect['type']): number {
    return this.effects.filter(effect => effect.type === type).length;
  }

  private getNowMs(): number {
    return START_MS + this.timeSec * 1000;
  }

  private getUserPoint(timeSec: number): Point {
    const { run, boardingIndex, destinationIndex, getUserPoint } =
      this.scenario;
    const ridingSec = Math.min(
      Math.max(timeSec, run[boardingIndex].departureSec),
      run[destinationIndex].arrivalSec
    );
    return getUserPoint?.(timeSec) ?? getVehicleState(run, ridingSec).point;
  }

  private sendFix(): void {
    const { getGpsErrorM, hasReportedSpeed } = this.scenario;
    const point = this.getUserPoint(this.timeSec);
    const [eastErrorM, northErrorM] = getGpsErrorM();
    const fix = {
      ...toCoordinates([point[0] + eastErrorM, point[1] + northErrorM]),
      accuracyM: 15,
      courseDeg: null,
      speedMps: hasReportedSpeed
        ? getLengthM(this.getUserPoint(this.timeSec - 1), point)
        : null,
      timestampMs: this.getNowMs(),
    };
    this.sendEvent({ type: 'fixReceived', fix });
  }

  private getPolledTrip(): Trip {
    const { run, mode, hasPredictions, getVehicleTimeSec } = this.scenario;
    const measuredSec = getVehicleTimeSec(this.timeSec);
    if (measuredSec === null) return this.scheduledTrip;
    const { index, point, isAtStop } = getVehicleState(run, measuredSec);
    // A feed knows only the delay at the last call that the vehicle left.
    const { departureSec, scheduledDepartureSec } = run[Math.max(0, index - 1)];
    return {
      ...(hasPredictions
        ? createTrip(run, {
            mode,
            delaySec: departureSec - scheduledDepartureSec,
          })
        : this.scheduledTrip),
      vehicle: {
        ...toCoordinates(point),
        measuredAt: toTimestamp(measuredSec),
        stopSequence: toStopSequence(index),
        isAtStop,
      },
    };
  }

  private sendInputs(): void {
    const { timeSec, scenario } = this;
    if (scenario.hasGps(timeSec)) this.sendFix();
    if (timeSec % POLL_INTERVAL_SEC === 0)
      this.sendEvent({
        type: 'tripPolled',
        trip: scenario.editTrip(this.getPolledTrip(), timeSec),
      });
    this.sendEvent({ type: 'tick' });
  }
}

export const LIVE_VEHICLE: RideScenario = {
  hasPredictions: true,
  getVehicleTimeSec: timeSec => timeSec,
};
export const NO_GPS: RideScenario = { hasGps: () => false };

export function skipStop(trip: Trip, name: string): Trip {
  return {
    ...trip,
    calls: trip.calls.map(call => ({ ...call, isSkipped: call.name === name })),
  };
}
