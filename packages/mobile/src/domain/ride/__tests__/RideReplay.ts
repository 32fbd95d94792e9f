// Feeds a ride to the state machine, with a fix or a tick each second and a poll every 10 s.

import type { TransitMode, Trip, Verbosity } from '@shoreline/shared';
import { createAppTranslator } from '../../../i18n';
import { getRideQuestion } from '../questions';
import { reduceRide } from '../rideMachine';
import { isOnBoard } from '../selectors';
import { createRideState } from '../transitions';
import type { RideEffect, RideInput, RideState } from '../types';
import {
  createStraightRun,
  createTrip,
  getVehicleState,
  START_MS,
  toCoordinates,
  toStopSequence,
  toTimestamp,
  type Point,
  type RunCall,
} from './tripFixtures';

const POLL_INTERVAL_SEC = 10;
const BOARDING_INDEX = 1;
const { t } = createAppTranslator();

const DEFAULT_SCENARIO = {
  /** The true run of the tracked trip. */
  run: createStraightRun(),
  mode: 'bus' as TransitMode,
  verbosity: 'normal' as Verbosity,
  startSec: 0,
  destinationIndex: 4,
  hasWalkAfter: true,
  hasGps: (_timeSec: number): boolean => true,
  hasVehiclePosition: (_timeSec: number): boolean => false,
  /** Returns null for a failed request. */
  editTrip: (trip: Trip, _timeSec: number): Trip | null => trip,
  otherTrips: [] as Trip[],
};

export type RideScenario = Partial<typeof DEFAULT_SCENARIO> & {
  /** The run that the user takes. It defaults to `run`. */
  userRun?: RunCall[];
  /** It defaults to `destinationIndex`. */
  exitIndex?: number;
  /** The user's velocity after alighting, in meters per second. */
  walkVelocity?: Point;
};

/** The user stays at the boarding stop. */
export const STATIONARY_USER = { exitIndex: BOARDING_INDEX };

export class RideReplay {
  state: RideState;
  timeSec: number;
  readonly effects: (RideEffect & { timeSec: number })[] = [];
  private readonly scenario;
  private readonly format;

  constructor(overrides: RideScenario = {}) {
    this.scenario = { ...DEFAULT_SCENARIO, ...overrides };
    const { run, mode, destinationIndex, hasWalkAfter, verbosity } =
      this.scenario;
    this.timeSec = this.scenario.startSec;
    this.format = { t, units: 'metric', verbosity } as const;
    this.state = createRideState(
      {
        leg: {
          type: 'ride',
          trip: createTrip(run, { mode }),
          fromStopSequence: toStopSequence(BOARDING_INDEX),
          toStopSequence: toStopSequence(destinationIndex),
        },
        walkOrigin: hasWalkAfter
          ? toCoordinates(run[destinationIndex].point)
          : null,
      },
      this.getTime()
    );
  }

  sendEvent(input: RideInput): this {
    const event = { ...input, ...this.getTime(), format: this.format };
    const { state, effects } = reduceRide(this.state, event);
    this.state = state;
    this.effects.push(
      ...effects.map(effect => ({ ...effect, timeSec: this.timeSec }))
    );
    if (!isOnBoard(state) || !state.lookupReason) return this;

    const trip = this.fetchTrip();
    const fromStopSequence = toStopSequence(BOARDING_INDEX);
    return this.sendEvent({
      type: 'vehiclesFound',
      candidates: (trip ? [trip, ...this.scenario.otherTrips] : []).map(
        candidateTrip => ({ trip: candidateTrip, fromStopSequence })
      ),
    });
  }

  advanceTo(endSec: number): this {
    while (this.timeSec < endSec) {
      this.timeSec += 1;
      const fix = {
        ...toCoordinates(this.getUserPoint()),
        accuracyM: 5,
        courseDeg: null,
        speedMps: 0,
        timestampMs: this.getTime().nowMs,
      };
      this.sendEvent(
        this.scenario.hasGps(this.timeSec)
          ? { type: 'fixReceived', fix }
          : { type: 'tick' }
      );
      const trip = this.timeSec % POLL_INTERVAL_SEC === 1 && this.fetchTrip();
      if (trip) this.sendEvent({ type: 'tripPolled', trip });
    }
    return this;
  }

  answerQuestion(spokenLabel: string): this {
    const choice = getRideQuestion(this.state, this.format)?.choices.find(
      candidate => candidate.spokenLabel === spokenLabel
    );
    if (!choice) throw new Error(`No choice has spokenLabel "${spokenLabel}"`);
    return this.sendEvent(choice.answer);
  }

  listSpeech(pattern = /./, fromSec = 0): string[] {
    return this.listUtterances(pattern)
      .filter(({ timeSec }) => timeSec >= fromSec)
      .map(({ request }) => request.text);
  }

  getSpeechTimeSec(pattern: RegExp): number {
    return this.listUtterances(pattern)[0].timeSec;
  }

  countEffects(type: RideEffect['type']): number {
    return this.effects.filter(effect => effect.type === type).length;
  }

  private listUtterances(pattern: RegExp) {
    return this.effects
      .filter(effect => effect.type === 'speak')
      .filter(({ request }) => pattern.test(request.text));
  }

  /** The two clocks differ, so that a rule that reads the wrong one fails. */
  private getTime() {
    const wallTimeMs = START_MS + this.timeSec * 1000;
    return { wallTimeMs, nowMs: wallTimeMs - 3_600_000 };
  }

  private getUserPoint(): Point {
    const {
      run,
      userRun = run,
      destinationIndex,
      exitIndex = destinationIndex,
      walkVelocity: [eastMps, northMps] = [0, 0],
    } = this.scenario;
    const exitSec = userRun[exitIndex].arrivalSec;
    const rideSec = Math.max(userRun[BOARDING_INDEX].arrivalSec, this.timeSec);
    const [eastM, northM] = getVehicleState(
      userRun,
      Math.min(exitSec, rideSec)
    ).point;
    const walkSec = Math.max(0, this.timeSec - exitSec - 10);
    return [eastM + eastMps * walkSec, northM + northMps * walkSec];
  }

  private fetchTrip(): Trip | null {
    const { run, mode, hasVehiclePosition, editTrip } = this.scenario;
    const { index, point, isAtStop } = getVehicleState(run, this.timeSec);
    const vehicle = hasVehiclePosition(this.timeSec)
      ? {
          ...toCoordinates(point),
          measuredAt: toTimestamp(this.timeSec),
          stopSequence: toStopSequence(index),
          isAtStop,
        }
      : null;
    return editTrip({ ...createTrip(run, { mode }), vehicle }, this.timeSec);
  }
}
