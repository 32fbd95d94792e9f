// The haptics library cannot play alerts, because Core Haptics stops in the background.
// React Native's Vibration serves only iOS, because Android's battery saver discards it.

import { Vibration as NativeVibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import NativeAlarmVibration from '../../../specs/NativeAlarmVibration';
import type { VibrationPattern } from '../../domain/cane/types';
import type { Vibration } from '../system';

type Pulse = 'short' | 'long';

/** The cane plays the same sequences. See docs/cane-protocol.md. */
const PULSES_BY_PATTERN: Record<VibrationPattern, Pulse[]> = {
  obstacle: ['short', 'short', 'short', 'short', 'short'],
  left: ['long'],
  right: ['short', 'short', 'short'],
  arrival: ['short', 'short', 'long'],
  rideAlert: ['long', 'long', 'long'],
  warning: ['long', 'short', 'long'],
  listeningStart: ['short'],
  listeningEnd: ['short', 'short'],
};

const ANDROID_DURATIONS_MS = {
  short: 120,
  long: 600,
  gap: 180,
  obstacleGap: 40,
};

/** iOS has one fixed vibration, so a long pulse is two of them with no gap. */
const IOS_VIBRATION_MS = 400;
const IOS_DURATIONS_MS = {
  short: IOS_VIBRATION_MS,
  long: 2 * IOS_VIBRATION_MS,
  gap: 400,
  obstacleGap: 120,
};

/** Returns alternating off and on durations, beginning with off. */
function getAndroidTimingsMs(pattern: VibrationPattern): number[] {
  const gapMs =
    pattern === 'obstacle'
      ? ANDROID_DURATIONS_MS.obstacleGap
      : ANDROID_DURATIONS_MS.gap;
  return PULSES_BY_PATTERN[pattern].flatMap((pulse, index) => [
    index === 0 ? 0 : gapMs,
    ANDROID_DURATIONS_MS[pulse],
  ]);
}

/** Returns the start time of each fixed vibration. */
function getIosOffsetsMs(pattern: VibrationPattern): number[] {
  const gapMs =
    pattern === 'obstacle'
      ? IOS_DURATIONS_MS.obstacleGap
      : IOS_DURATIONS_MS.gap;
  const offsetsMs: number[] = [];
  let pulseStartMs = 0;
  for (const pulse of PULSES_BY_PATTERN[pattern]) {
    offsetsMs.push(pulseStartMs);
    if (pulse === 'long') offsetsMs.push(pulseStartMs + IOS_VIBRATION_MS);
    pulseStartMs += IOS_DURATIONS_MS[pulse] + gapMs;
  }
  return offsetsMs;
}

export function createVibration(): Vibration {
  let timers: ReturnType<typeof setTimeout>[] = [];

  return {
    vibrate(pattern) {
      if (NativeAlarmVibration) {
        NativeAlarmVibration.vibrate(getAndroidTimingsMs(pattern));
        return;
      }
      // React Native's iOS scheduler ignores a new pattern while one plays, and its cancel() leaves a timer running.
      timers.forEach(timer => clearTimeout(timer));
      timers = getIosOffsetsMs(pattern).map(offsetMs =>
        setTimeout(() => NativeVibration.vibrate(), offsetMs)
      );
    },
    playSelectionHaptic: () => trigger('selection'),
  };
}
