// Feeds a walk to the state machine, one fix and one tick a second, and records its effects.

import {
  getBearingDeg,
  type FormatContext,
  type WalkingRoute,
} from '@shoreline/shared';
import { createAppTranslator } from '../../../i18n';
import type { LocationFix } from '../../location/types';
import { createGuidanceState, reduceGuidance } from '../guidanceMachine';
import type { GuidanceEffect, GuidanceInput, GuidanceState } from '../types';
import { getCoordinates, type Position } from './routeFixtures';

const { t } = createAppTranslator();

interface ReplayOptions extends Partial<Omit<FormatContext, 't'>> {
  position?: Position;
  headingDeg?: number;
  isFinalLeg?: boolean;
}

export class Replay {
  state: GuidanceState;
  nowMs = 0;
  position: Position;
  /** Null stops the fixes. */
  accuracyM: number | null = 5;
  isSpeechBusy = false;
  private effects: GuidanceEffect[] = [];
  private walkedM = 0;
  private courseDeg: number | null = null;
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
      courseDeg: this.courseDeg,
      speedMps: this.courseDeg === null ? 0 : 1,
      timestampMs: this.nowMs,
      ...fields,
    };
  }

  sendInput(input: GuidanceInput): this {
    const {
      units = 'metric',
      verbosity = 'normal',
      headingDeg = null,
    } = this.options;
    const { state, effects } = reduceGuidance(this.state, {
      ...input,
      nowMs: this.nowMs,
      headingDeg,
      isSpeechBusy: this.isSpeechBusy,
      format: { t, units, verbosity },
    });
    this.state = state;
    this.effects.push(...effects);
    for (const effect of effects) {
      if (effect.type === 'speak') {
        this.timeline.push(`${this.walkedM} m: ${effect.request.text}`);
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
    for (const [toEastM, toNorthM] of targets) {
      const [eastM, northM] = this.position;
      const durationSec = Math.round(
        Math.hypot(toEastM - eastM, toNorthM - northM)
      );
      this.courseDeg = getBearingDeg(
        getCoordinates(this.position),
        getCoordinates([toEastM, toNorthM])
      );
      for (let elapsedSec = 1; elapsedSec <= durationSec; elapsedSec++) {
        const fraction = elapsedSec / durationSec;
        this.walkedM += 1;
        this.standAt(
          [
            eastM + fraction * (toEastM - eastM),
            northM + fraction * (toNorthM - northM),
          ],
          1
        );
      }
    }
    this.courseDeg = null;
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

  /** Returns the transcript with the distance walked at each line. */
  getTimeline(): string[] {
    return this.timeline;
  }
}
