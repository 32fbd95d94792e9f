// Feeds a walk to the state machine, one fix and one tick a second, and records its effects.

import { type FormatContext, type WalkingRoute } from '@shoreline/shared';
import { createAppTranslator } from '../../../i18n';
import type { LocationFix } from '../../location/types';
import { createGuidanceState, reduceGuidance } from '../guidanceMachine';
import type { GuidanceEffect, GuidanceInput, GuidanceState } from '../types';
import { getCoordinates, STRAIGHT_ROUTE, type Position } from './routeFixtures';

const { t } = createAppTranslator();

interface ReplayOptions extends Partial<Omit<FormatContext, 't'>> {
  position?: Position;
  headingDeg?: number;
  isFinalLeg?: boolean;
  speechRate?: number;
}

export class Replay {
  state: GuidanceState;
  nowMs = 0;
  position: Position;
  /** Null stops the fixes. */
  accuracyM: number | null = 5;
  isSpeechBusy = false;
  isAnswering = false;
  isQuiet = false;
  hasLocationPermission = true;
  private effects: GuidanceEffect[] = [];

  private timeline: string[] = [];

  constructor(
    route: WalkingRoute,
    private readonly options: ReplayOptions = {}
  ) {
    const { position = [0, 0], isFinalLeg = true } = options;
    this.position = position;
    this.state = createGuidanceState(
      { route, destinationName: 'Riverside Chemist', isFinalLeg },
      this.nowMs
    );
    this.sendInput({ type: 'started', fix: this.createFix() });
  }

  createFix(fields: Partial<LocationFix> = {}): LocationFix {
    return {
      ...getCoordinates(this.position),
      accuracyM: 5,
      courseDeg: null,
      speedMps: null,
      timestampMs: this.nowMs,
      ...fields,
    };
  }

  sendInput(input: GuidanceInput): this {
    const {
      units = 'metric',
      verbosity = 'normal',
      headingDeg = null,
      speechRate: rate = 1,
    } = this.options;
    const { state, effects } = reduceGuidance(this.state, {
      ...input,
      nowMs: this.nowMs,
      headingDeg,
      hasLocationPermission: this.hasLocationPermission,
      speech: {
        isBusy: this.isSpeechBusy,
        isIdle: !this.isSpeechBusy && !this.isAnswering,
        isQuiet: this.isQuiet,
        rate,
      },
      format: { t, units, verbosity },
    });
    this.state = state;
    this.effects.push(...effects);
    for (const effect of effects) {
      if (effect.type === 'speak') {
        this.timeline.push(`${this.nowMs / 1000} s: ${effect.request.text}`);
      }
    }
    return this;
  }

  /** Reports `position` for `durationSec`, without walking there. */
  standAt(position: Position, durationSec: number): this {
    this.position = position;
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
      this.nowMs += 1000;
      const { accuracyM } = this;
      if (accuracyM !== null) {
        this.sendInput({
          type: 'fixReceived',
          fix: this.createFix({ accuracyM }),
        });
      }
      this.sendInput({ type: 'tick' });
    }
    return this;
  }

  waitSeconds(durationSec: number): this {
    return this.standAt(this.position, durationSec);
  }

  /** Walks through `targets` at 1 m/s. */
  walkTo(...targets: Position[]): this {
    for (const target of targets) {
      const distanceM = Math.hypot(
        target[0] - this.position[0],
        target[1] - this.position[1]
      );
      this.moveTo(target, Math.round(distanceM));
    }
    return this;
  }

  /** Answers the pending re-route request with a route or an error code. */
  answerReroute(result: WalkingRoute | string): this {
    const requestedAtMs = this.state.lastReroute?.requestedAtMs ?? NaN;
    return this.sendInput(
      typeof result === 'string'
        ? { type: 'rerouteFailed', requestedAtMs, errorCode: result }
        : {
            type: 'rerouteSucceeded',
            requestedAtMs,
            route: { ...result, origin: getCoordinates(this.position) },
          }
    );
  }

  /** Moves the fixes to `target` at a constant speed, over `durationSec`. */
  moveTo([toEastM, toNorthM]: Position, durationSec: number): this {
    const [eastM, northM] = this.position;
    for (let elapsedSec = 1; elapsedSec <= durationSec; elapsedSec++) {
      const fraction = elapsedSec / durationSec;
      this.standAt(
        [
          eastM + fraction * (toEastM - eastM),
          northM + fraction * (toNorthM - northM),
        ],
        1
      );
    }
    return this;
  }

  clearEffects(): this {
    this.effects = [];
    this.timeline = [];
    return this;
  }

  getEffects<Type extends GuidanceEffect['type']>(type: Type) {
    return this.effects.filter(
      (effect): effect is Extract<GuidanceEffect, { type: Type }> =>
        effect.type === type
    );
  }

  getTranscript(): string[] {
    return this.getEffects('speak').map(({ request }) => request.text);
  }

  /** Returns the transcript with the time of each line. */
  getTimeline(): string[] {
    return this.timeline;
  }
}

/** Follows Alder Street, whose road is to the east, for 50 m and then walks through `targets`. */
export function leaveRoute(...targets: Position[]): Replay {
  return new Replay(STRAIGHT_ROUTE)
    .walkTo([0, 50])
    .clearEffects()
    .walkTo(...targets);
}
