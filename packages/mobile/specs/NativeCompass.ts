import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type CompassReading = {
  /** Clockwise from true north. */
  headingDeg: number;
  /** False while the sensor is uncalibrated or the magnetic declination is unknown. */
  isReliable: boolean;
};

export interface Spec extends TurboModule {
  start(minIntervalMs: number): void;
  stop(): void;
  readonly onReading: CodegenTypes.EventEmitter<CompassReading>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Compass');
