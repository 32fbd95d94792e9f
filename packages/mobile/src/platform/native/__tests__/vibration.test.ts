import { Vibration } from 'react-native';
import NativeAlarmVibration from '../../../../specs/NativeAlarmVibration';
import type { VibrationPattern } from '../../../domain/cane/types';
import { createVibration } from '../vibration';
import { VIBRATION_PATTERNS } from '../cane/__tests__/protocolCodes';
import { describeOnPlatform } from './mockHelpers';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('../../../../specs/NativeAlarmVibration', () =>
  jest.requireActual('react-native').Platform.OS === 'android'
    ? { vibrate: jest.fn() }
    : null
);
jest.useFakeTimers();

/** Returns the off and on durations of the alarm vibration on Android, and the start time of each vibration on iOS. */
function recordTimingsMs(...patterns: VibrationPattern[]): number[] {
  const timingsMs: number[] = [];
  const startedAtMs = Date.now();
  if (NativeAlarmVibration)
    jest
      .mocked(NativeAlarmVibration.vibrate)
      .mockImplementation(durationsMs => timingsMs.push(...durationsMs));
  else
    jest
      .mocked(Vibration.vibrate)
      .mockImplementation(() => timingsMs.push(Date.now() - startedAtMs));
  const vibration = createVibration();
  patterns.forEach(pattern => vibration.vibrate(pattern));
  jest.runAllTimers();
  return timingsMs;
}

it('gives each pattern distinct timings', () => {
  const distinctTimings = new Set(
    VIBRATION_PATTERNS.map(pattern => recordTimingsMs(pattern).join())
  );

  expect(distinctTimings.size).toBe(VIBRATION_PATTERNS.length);
});

describeOnPlatform('android', () => {
  it.each<[VibrationPattern, number[]]>([
    ['left', [0, 600]],
    ['right', [0, 120, 180, 120, 180, 120]],
  ])('plays %s as durations %j', (pattern, expectedDurationsMs) => {
    expect(recordTimingsMs(pattern)).toEqual(expectedDurationsMs);
  });
});

describeOnPlatform('ios', () => {
  it('plays left as two vibrations with no gap', () => {
    expect(recordTimingsMs('left')).toEqual([0, 400]);
  });

  it('plays right as three separate vibrations', () => {
    expect(recordTimingsMs('right')).toEqual([0, 800, 1600]);
  });

  it('replaces a pattern that is still playing', () => {
    expect(recordTimingsMs('rideAlert', 'left')).toEqual([0, 400]);
  });
});
