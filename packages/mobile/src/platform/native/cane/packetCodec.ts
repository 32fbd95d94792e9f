// Converts between domain values and the packets of docs/cane-protocol.md, as the base64 strings
// that react-native-ble-plx uses. A decoder returns null for a malformed packet and ignores trailing bytes.

import { fromByteArray, toByteArray } from 'base64-js';
import type {
  CaneButtonGesture,
  CaneSettings,
  ObstacleEvent,
  ObstacleSensitivity,
  VibrationLevel,
  VibrationPattern,
} from '../../../domain/cane/types';

const OBSTACLE_PACKET_BYTE_COUNT = 3;
const MAX_OBSTACLE_DISTANCE_CM = 1000;
const MAX_BATTERY_PCT = 100;
const MAX_FIRMWARE_BYTE_COUNT = 20;

const ZONES_BY_CODE: Partial<Record<number, ObstacleEvent['zone']>> = {
  1: 'ground',
  2: 'head',
};
const GESTURES_BY_CODE: Partial<Record<number, CaneButtonGesture>> = {
  1: 'press',
  2: 'hold',
};
const SENSITIVITY_CODES: Record<ObstacleSensitivity, number> = {
  near: 1,
  medium: 2,
  far: 3,
};
const PATTERN_CODES: Record<VibrationPattern, number> = {
  obstacle: 1,
  left: 2,
  right: 3,
  arrival: 4,
  rideAlert: 5,
  warning: 6,
  listeningStart: 7,
  listeningEnd: 8,
};

export function decodeObstacle(
  packet: string,
  atMs: number
): ObstacleEvent | null {
  const bytes = toByteArray(packet);
  const zone = ZONES_BY_CODE[bytes[0]];
  if (!zone || bytes.length < OBSTACLE_PACKET_BYTE_COUNT) return null;
  const distanceCm = bytes[1] | (bytes[2] << 8);
  return distanceCm <= MAX_OBSTACLE_DISTANCE_CM
    ? { atMs, zone, distanceCm }
    : null;
}

export function decodeButtonGesture(packet: string): CaneButtonGesture | null {
  return GESTURES_BY_CODE[toByteArray(packet)[0]] ?? null;
}

export function decodeBatteryPct(packet: string): number | null {
  const bytes = toByteArray(packet);
  return bytes.length > 0 && bytes[0] <= MAX_BATTERY_PCT ? bytes[0] : null;
}

/** Omits every byte that is not printable ASCII, such as a NUL terminator. */
export function decodeFirmwareRevision(packet: string): string {
  const bytes = toByteArray(packet).subarray(0, MAX_FIRMWARE_BYTE_COUNT);
  return String.fromCharCode(...bytes)
    .replace(/[^ -~]/g, '')
    .trim();
}

export function encodeVibration(
  level: VibrationLevel,
  pattern: VibrationPattern
): string {
  return fromByteArray(Uint8Array.of(PATTERN_CODES[pattern], level));
}

export function encodeSettings({
  vibrationLevel,
  sensitivity,
}: CaneSettings): string {
  return fromByteArray(
    Uint8Array.of(vibrationLevel, SENSITIVITY_CODES[sensitivity])
  );
}
