import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `timingsMs` alternates off and on durations, beginning with off. It replaces a pattern in progress. */
  vibrate(timingsMs: number[]): void;
}

// Null on iOS: codegen omits a module whose name ends in "Android".
export default TurboModuleRegistry.get<Spec>('AlarmVibrationAndroid');
