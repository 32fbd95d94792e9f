import type { AppRuntime } from '@shoreline/mobile/src/runtime/createAppRuntime';
import { Alert, DevSettings, Share } from 'react-native';
import { startWalkRecorder } from './walkRecorder';

/** Resolves about 1 cm of latitude. Android limits the size of shared text, so no more digits are kept. */
const DECIMAL_COUNT = 7;

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number'
    ? Number(value.toFixed(DECIMAL_COUNT))
    : value;
}

/** Adds an item to React Native's Dev Menu that shares the last walk as JSON. */
export function addRecorderMenuItem(runtime: AppRuntime): void {
  const getWalk = startWalkRecorder(runtime);
  DevSettings.addMenuItem('Walk: share the recording', () => {
    const walk = getWalk();
    if (walk) void Share.share({ message: JSON.stringify(walk, roundNumber) });
    else Alert.alert('No walk has been started since the app was launched.');
  });
}
