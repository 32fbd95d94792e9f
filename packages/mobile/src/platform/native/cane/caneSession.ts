import type { Emitter } from 'mitt';
import type { BleManager } from 'react-native-ble-plx';
import type {
  CaneButtonGesture,
  CaneSettings,
  ObstacleEvent,
  VibrationLevel,
  VibrationPattern,
} from '../../../domain/cane/types';
import type { Clock } from '../../clock';
import { createCoalescingWriter } from './coalescingWriter';
import { createGattConnection } from './gattConnection';
import { CHARACTERISTICS } from './gattProfile';
import {
  decodeBatteryPct,
  decodeButtonGesture,
  decodeFirmwareRevision,
  decodeObstacle,
  encodeSettings,
  encodeVibration,
} from './packetCodec';

export type CaneEvents = {
  obstacle: ObstacleEvent;
  button: CaneButtonGesture;
  battery: number;
  linkLoss: undefined;
};

interface CaneSessionOptions {
  manager: BleManager;
  deviceId: string;
  events: Emitter<CaneEvents>;
  clock: Clock;
}

/** The cane protocol over one GATT connection. */
export function createCaneSession({
  manager,
  deviceId,
  events,
  clock,
}: CaneSessionOptions) {
  let hasStarted = false;
  const connection = createGattConnection(manager, deviceId, () => {
    // An earlier link loss rejects `start` instead.
    if (hasStarted) events.emit('linkLoss');
  });

  // Each kind of write has its own queue, so a cue or settings write never delays an obstacle write.
  const writeObstacleLevel = createCoalescingWriter<VibrationLevel>(
    level =>
      connection.writePacket(
        CHARACTERISTICS.vibration,
        encodeVibration(level, 'obstacle')
      ),
    // A ground obstacle must not replace the level 5 of a waiting head-zone obstacle.
    (waitingLevel, newLevel) =>
      newLevel > waitingLevel ? newLevel : waitingLevel
  );
  const writeCuePacket = createCoalescingWriter<string>(packet =>
    connection.writePacket(CHARACTERISTICS.vibration, packet)
  );
  const writeSettings = createCoalescingWriter<CaneSettings>(settings =>
    connection.writePacket(CHARACTERISTICS.settings, encodeSettings(settings))
  );

  function subscribeToNotifications(): void {
    connection.monitorPackets(CHARACTERISTICS.obstacle, packet => {
      const obstacle = decodeObstacle(packet, clock.getNowMs());
      if (obstacle !== null) events.emit('obstacle', obstacle);
    });
    connection.monitorPackets(CHARACTERISTICS.button, packet => {
      const gesture = decodeButtonGesture(packet);
      if (gesture !== null) events.emit('button', gesture);
    });
    connection.monitorPackets(CHARACTERISTICS.batteryLevel, packet => {
      const batteryPct = decodeBatteryPct(packet);
      if (batteryPct !== null) events.emit('battery', batteryPct);
    });
  }

  return {
    open: connection.open,
    async start(): Promise<{ firmware: string }> {
      await connection.discoverServices();
      subscribeToNotifications();
      const packet = await connection.readPacket(
        CHARACTERISTICS.firmwareRevision
      );
      hasStarted = true;
      return { firmware: decodeFirmwareRevision(packet) };
    },
    async readBatteryPct(): Promise<number> {
      const packet = await connection.readPacket(CHARACTERISTICS.batteryLevel);
      const batteryPct = decodeBatteryPct(packet);
      if (batteryPct === null)
        throw new Error(`Malformed Battery Level packet "${packet}"`);
      return batteryPct;
    },
    writeVibration: (level: VibrationLevel, pattern: VibrationPattern) =>
      pattern === 'obstacle'
        ? writeObstacleLevel(level)
        : writeCuePacket(encodeVibration(level, pattern)),
    writeSettings,
    close: connection.close,
  };
}

export type CaneSession = ReturnType<typeof createCaneSession>;
