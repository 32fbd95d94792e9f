// Selects the device and level for an obstacle or a cue. The ranges and timings are those of docs/cane-protocol.md.

import type { Transition } from '../transition';
import {
  MAX_VIBRATION_LEVEL,
  type CaneSettings,
  type LinkState,
  type ObstacleEvent,
  type ObstacleSensitivity,
  type VibrationLevel,
  type VibrationPattern,
} from './types';

export const OBSTACLE_RANGE_CM: Record<ObstacleSensitivity, number> = {
  near: 100,
  medium: 200,
  far: 300,
};

/** The cane notifies every 250 ms, so events that are closer together were delayed in transit. */
const MIN_OBSTACLE_INTERVAL_MS = 100;
/** The obstacle pattern, and the pause that the cane leaves before a cue. */
const OBSTACLE_DURATION_MS = 760 + 400;
const MAX_TURN_CUE_DURATION_MS = 720;
/** The cane discards a cue that it cannot start within this time. */
const CUE_TTL_MS = 3000;
/** Head-zone obstacles that are closer together, such as a row of branches, are spoken once. */
const HEAD_ANNOUNCEMENT_GAP_MS = 10_000;

export interface VibrationState {
  lastObstacle: { atMs: number; level: VibrationLevel } | null;
  lastHeadObstacleAtMs: number | null;
  /** The last turn cue that was sent to the cane. */
  turnCue: {
    pattern: VibrationPattern;
    sentAtMs: number;
    startsAtMs: number;
  } | null;
}

export type VibrationEvent =
  | ({ type: 'obstacleDetected' } & ObstacleEvent)
  | { type: 'cueRequested'; pattern: VibrationPattern; atMs: number };

export type VibrationEffect =
  | { type: 'vibrateCane'; pattern: VibrationPattern; level: VibrationLevel }
  | { type: 'vibratePhone'; pattern: VibrationPattern }
  | { type: 'announceHeadObstacle' };

type VibrationTransition = Transition<VibrationState, VibrationEffect>;
type Link = Pick<LinkState, 'status' | 'settings'>;

export const INITIAL_VIBRATION_STATE: VibrationState = {
  lastObstacle: null,
  lastHeadObstacleAtMs: null,
  turnCue: null,
};

/** Returns null for a ground obstacle beyond the range of `sensitivity`. No setting applies to the head zone. */
function getObstacleLevel(
  { zone, distanceCm }: ObstacleEvent,
  { sensitivity, vibrationLevel }: CaneSettings
): VibrationLevel | null {
  if (zone === 'head') return MAX_VIBRATION_LEVEL;
  return distanceCm <= OBSTACLE_RANGE_CM[sensitivity] ? vibrationLevel : null;
}

/** The cane replays an interrupted cue. Once obstacles delay that beyond CUE_TTL_MS, the phone plays it. */
function preemptTurnCue(
  { state, effects }: VibrationTransition,
  atMs: number
): void {
  const { turnCue } = state;
  state.turnCue = null;
  if (!turnCue || atMs >= turnCue.startsAtMs + MAX_TURN_CUE_DURATION_MS) return;
  const startsAtMs = atMs + OBSTACLE_DURATION_MS;
  if (startsAtMs - turnCue.sentAtMs < CUE_TTL_MS)
    state.turnCue = { ...turnCue, startsAtMs };
  else effects.push({ type: 'vibratePhone', pattern: turnCue.pattern });
}

function recordHeadObstacle(
  { state, effects }: VibrationTransition,
  atMs: number
): void {
  if (
    atMs - (state.lastHeadObstacleAtMs ?? -Infinity) >=
    HEAD_ANNOUNCEMENT_GAP_MS
  )
    effects.push({ type: 'announceHeadObstacle' });
  state.lastHeadObstacleAtMs = atMs;
}

function handleObstacle(
  state: VibrationState,
  obstacle: ObstacleEvent,
  { settings }: Link
): VibrationTransition {
  const { atMs, zone } = obstacle;
  const { lastObstacle } = state;
  const level = getObstacleLevel(obstacle, settings);
  const recentLevel =
    lastObstacle && atMs - lastObstacle.atMs < MIN_OBSTACLE_INTERVAL_MS
      ? lastObstacle.level
      : 0;

  const transition: VibrationTransition = { state: { ...state }, effects: [] };
  if (level !== null && level > recentLevel) {
    transition.state.lastObstacle = { atMs, level };
    transition.effects.push({
      type: 'vibrateCane',
      pattern: 'obstacle',
      level,
    });
    preemptTurnCue(transition, atMs);
  }
  if (zone === 'head') recordHeadObstacle(transition, atMs);
  return transition;
}

/** During an obstacle the phone plays the cue, so that neither waits for the other. */
function handleCue(
  state: VibrationState,
  { pattern, atMs }: Extract<VibrationEvent, { type: 'cueRequested' }>,
  { status, settings }: Link
): VibrationTransition {
  const isObstaclePlaying =
    state.lastObstacle !== null &&
    atMs - state.lastObstacle.atMs < OBSTACLE_DURATION_MS;
  if (status !== 'connected' || isObstaclePlaying) {
    return {
      state: { ...state, turnCue: null },
      effects: [{ type: 'vibratePhone', pattern }],
    };
  }
  const isTurn = pattern === 'left' || pattern === 'right';
  return {
    state: {
      ...state,
      turnCue: isTurn ? { pattern, sentAtMs: atMs, startsAtMs: atMs } : null,
    },
    effects: [{ type: 'vibrateCane', pattern, level: settings.vibrationLevel }],
  };
}

export function reduceVibration(
  state: VibrationState,
  event: VibrationEvent & { link: Link }
): VibrationTransition {
  return event.type === 'obstacleDetected'
    ? handleObstacle(state, event, event.link)
    : handleCue(state, event, event.link);
}
