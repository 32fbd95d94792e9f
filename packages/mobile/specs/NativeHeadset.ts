import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type HeadsetPress = {
  /** 1 for play or pause, 2 for the next track, 3 for the previous track. */
  pressCount: number;
};

export interface Spec extends TurboModule {
  start(): void;
  stop(): void;
  /**
   * Makes this app the last one that played audio, to which the system sends the buttons. It has no effect before `start`.
   * Resolves to true when it has activated a non-mixable iOS audio session, which speech must not reconfigure.
   */
  claimButtons(): Promise<boolean>;
  readonly onPress: CodegenTypes.EventEmitter<HeadsetPress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Headset');
