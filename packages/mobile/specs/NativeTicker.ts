import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  start(intervalMs: number): void;
  stop(): void;
  /** Has no effect on iOS, where background location keeps the process running. */
  setWakeLockHeld(isHeld: boolean): void;
  /** Disables auto-lock while the app is on screen. */
  setScreenKeptOn(isKeptOn: boolean): void;
  readonly onTick: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Ticker');
