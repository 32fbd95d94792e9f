import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Emits `onChange` with the current state, and again after each change. */
  start(): void;
  /** True between the activity's `onStart` and `onStop`. `AppState` follows `onResume` and `onPause`. */
  readonly onChange: CodegenTypes.EventEmitter<boolean>;
}

// Null on iOS: codegen omits a module whose name ends in "Android".
export default TurboModuleRegistry.get<Spec>('ActivityVisibilityAndroid');
