import { INTRODUCTION_TIMEOUT_MS } from './rideState';
import type { Measurement, Motion, Update } from './types';

function clampMeasurement(
  measurement: Measurement | null,
  nowMs: number
): Measurement | null {
  return measurement && measurement.atMs > nowMs
    ? { ...measurement, atMs: nowMs }
    : measurement;
}

function clampMotion(motion: Motion | null, nowMs: number): Motion | null {
  if (!motion) return null;
  const { fix, referenceFix, sinceMs } = motion;
  if (Math.max(fix.timestampMs, referenceFix.timestampMs, sinceMs) <= nowMs)
    return motion;
  const clampedFix = { ...fix, timestampMs: Math.min(fix.timestampMs, nowMs) };
  return {
    ...motion,
    fix: clampedFix,
    referenceFix: clampedFix,
    sinceMs: Math.min(sinceMs, clampedFix.timestampMs),
  };
}

/** After the clock is set back, a future timestamp would keep an old position current and suspend the alerts. */
export function clampTimestamps({ state, nowMs }: Update): void {
  state.motion = clampMotion(state.motion, nowMs);
  state.userMeasurement = clampMeasurement(state.userMeasurement, nowMs);
  state.vehicleMeasurement = clampMeasurement(state.vehicleMeasurement, nowMs);
  state.lastAlertAtMs = Math.min(state.lastAlertAtMs, nowMs);
  if (state.predictedAtMs !== null)
    state.predictedAtMs = Math.min(state.predictedAtMs, nowMs);
  if (state.introductionDueAtMs !== null)
    state.introductionDueAtMs = Math.min(
      state.introductionDueAtMs,
      nowMs + INTRODUCTION_TIMEOUT_MS
    );
}
