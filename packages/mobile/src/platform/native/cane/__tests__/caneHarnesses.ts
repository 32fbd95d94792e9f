// Gives the contract tests the same controls over each CaneLink implementation.

import { createFakeCaneLink, FAKE_CANE } from '@shoreline/dev/fakes/caneLink';
import type { StorePlatform } from '@shoreline/shared';
import { Platform } from 'react-native';
import type {
  CaneButtonGesture,
  DiscoveredCane,
  ObstacleEvent,
} from '../../../../domain/cane/types';
import type { CaneLink } from '../../../caneLink';
import type { Clock } from '../../../clock';
import { createBleCaneLink } from '../bleCaneLink';
import { CHARACTERISTICS } from '../gattProfile';
import {
  GESTURES,
  SENSITIVITIES,
  VIBRATION_PATTERNS,
  ZONES,
} from './protocolCodes';
import { installSimulatedPeripheral, PERIPHERAL } from './simulatedPeripheral';

interface CaneControls {
  emitButton(gesture: CaneButtonGesture): void;
  emitObstacle(zone: ObstacleEvent['zone'], distanceCm: number): void;
  getSettings(): object | null;
  onVibration(listener: (vibration: object) => void): void;
  setBatteryPct(batteryPct: number): void;
  setBluetoothPoweredOn(isPoweredOn: boolean): void;
  setInRange(isInRange: boolean): void;
}

export interface CaneHarness {
  link: CaneLink;
  cane: DiscoveredCane;
  controls: CaneControls;
}

export function createFakeHarness(clock: Clock): CaneHarness {
  const link = createFakeCaneLink({ os: Platform.OS as StorePlatform, clock });
  return { link, cane: FAKE_CANE, controls: link };
}

export function createBleHarness(clock: Clock): CaneHarness {
  const { notifyBytes, onWrite, setInRange, setState } =
    installSimulatedPeripheral();
  let settings: object | null = null;
  onWrite(CHARACTERISTICS.settings, ([vibrationLevel, sensitivityCode]) => {
    settings = {
      vibrationLevel,
      sensitivity: SENSITIVITIES[sensitivityCode - 1],
    };
  });

  const controls: CaneControls = {
    emitButton: gesture =>
      notifyBytes(CHARACTERISTICS.button, [GESTURES.indexOf(gesture) + 1]),
    emitObstacle: (zone, distanceCm) =>
      notifyBytes(CHARACTERISTICS.obstacle, [
        ZONES.indexOf(zone) + 1,
        distanceCm & 0xff,
        distanceCm >> 8,
      ]),
    getSettings: () => settings,
    onVibration: listener =>
      onWrite(CHARACTERISTICS.vibration, ([patternCode, level]) =>
        listener({ level, pattern: VIBRATION_PATTERNS[patternCode - 1] })
      ),
    setBatteryPct: batteryPct =>
      notifyBytes(CHARACTERISTICS.batteryLevel, [batteryPct]),
    setBluetoothPoweredOn: isPoweredOn =>
      setState(isPoweredOn ? 'PoweredOn' : 'PoweredOff'),
    setInRange,
  };
  return { link: createBleCaneLink(clock), cane: PERIPHERAL, controls };
}
