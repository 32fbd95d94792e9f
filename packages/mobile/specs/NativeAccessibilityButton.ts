import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Reports this app's service only, unlike `AccessibilityInfo.isAccessibilityServiceEnabled`. */
  isServiceEnabled(): Promise<boolean>;
  /** While `isRunning` is true, a press emits `onPress`. Otherwise it opens shoreline://voice. */
  setMicrophoneServiceRunning(isRunning: boolean): void;
  readonly onPress: CodegenTypes.EventEmitter<void>;
}

// Null on iOS: codegen omits a module whose name ends in "Android".
export default TurboModuleRegistry.get<Spec>('AccessibilityButtonAndroid');
