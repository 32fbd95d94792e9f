import { describeOnPlatform, flushPromises } from '../../__tests__/mockHelpers';
import {
  createBleHarness,
  createFakeHarness,
  type CaneHarness,
} from './caneHarnesses';
import {
  GESTURES,
  SENSITIVITIES,
  VIBRATION_PATTERNS,
  ZONES,
} from './protocolCodes';

jest.mock('react-native-ble-plx', () => jest.requireActual('./bleLibraryMock'));

const NOW_MS = 1_000_000;

describe.each([
  ['the BLE adapter', createBleHarness],
  ['the fake', createFakeHarness],
])('CaneLink contract of %s', (_name, createHarness) => {
  const listener = jest.fn();
  let link: CaneHarness['link'];
  let cane: CaneHarness['cane'];
  let controls: CaneHarness['controls'];

  beforeEach(() => {
    listener.mockClear();
    ({ link, cane, controls } = createHarness({ getNowMs: () => NOW_MS }));
  });

  describe('before pairing', () => {
    it('reports the current Bluetooth state and each change', async () => {
      link.onBluetoothChange(listener);
      await flushPromises();

      controls.setBluetoothPoweredOn(false);

      expect(listener.mock.calls).toEqual([[true], [false]]);
    });

    it('discovers a cane in range once', async () => {
      link.scan(listener);
      await flushPromises();

      expect(listener.mock.calls).toEqual([[cane]]);
    });

    it('resolves pair with the firmware revision', async () => {
      expect(await link.pair(cane.deviceId)).toEqual({
        firmware: expect.stringMatching(/^\d+\.\d+\.\d+$/),
      });
    });

    it('rejects pair for an unknown device id', async () => {
      await expect(link.pair('unknown')).rejects.toThrow();
    });

    it('rejects a vibration', async () => {
      await expect(link.vibrate(3, 'left')).rejects.toThrow();
    });
  });

  describeOnPlatform('ios', () => {
    it('completes reconnect when the cane returns to range', async () => {
      controls.setInRange(false);
      const result = link.reconnect(cane.deviceId);
      await flushPromises();

      controls.setInRange(true);

      expect(await result).toHaveProperty('firmware');
    });
  });

  describeOnPlatform('android', () => {
    it('rejects reconnect for a cane out of range', async () => {
      controls.setInRange(false);

      await expect(link.reconnect(cane.deviceId)).rejects.toThrow();
    });
  });

  describe('while paired', () => {
    beforeEach(() => link.pair(cane.deviceId));

    it('reads the battery level', async () => {
      controls.setBatteryPct(41);

      expect(await link.battery()).toBe(41);
    });

    it.each([14, 0])('reports a battery change to %i percent', batteryPct => {
      link.onBatteryChange(listener);

      controls.setBatteryPct(batteryPct);

      expect(listener.mock.calls).toEqual([[batteryPct]]);
    });

    it.each(ZONES)('reports a %s obstacle with its time of receipt', zone => {
      link.onObstacle(listener);

      controls.emitObstacle(zone, 300);

      expect(listener.mock.calls).toEqual([
        [{ zone, distanceCm: 300, atMs: NOW_MS }],
      ]);
    });

    it.each(GESTURES)('reports a button %s', gesture => {
      link.onButton(listener);

      controls.emitButton(gesture);

      expect(listener.mock.calls).toEqual([[gesture]]);
    });

    it('does not call a listener after unsubscribe', () => {
      const unsubscribe = link.onButton(listener);

      unsubscribe();
      controls.emitButton('press');

      expect(listener).not.toHaveBeenCalled();
    });

    it.each(VIBRATION_PATTERNS)(
      'delivers the %s vibration with its level',
      async pattern => {
        controls.onVibration(listener);

        await link.vibrate(4, pattern);

        expect(listener.mock.calls).toEqual([[{ level: 4, pattern }]]);
      }
    );

    it.each(SENSITIVITIES)(
      'writes settings with sensitivity %s',
      async sensitivity => {
        await link.writeSettings({ vibrationLevel: 5, sensitivity });

        expect(controls.getSettings()).toEqual({
          vibrationLevel: 5,
          sensitivity,
        });
      }
    );

    it('reports no link loss for disconnect', async () => {
      link.onLinkLoss(listener);

      await link.disconnect();

      expect(listener).not.toHaveBeenCalled();
    });

    it('reports no obstacle after disconnect', async () => {
      link.onObstacle(listener);

      await link.disconnect();
      controls.emitObstacle('head', 80);

      expect(listener).not.toHaveBeenCalled();
    });

    it('reports each event once after a second pair', async () => {
      link.onButton(listener);

      await link.pair(cane.deviceId);
      controls.emitButton('press');

      expect(listener).toHaveBeenCalledTimes(1);
    });
  });

  describe.each(['setInRange', 'setBluetoothPoweredOn'] as const)(
    'after %s(false)',
    controlName => {
      const onLinkLoss = jest.fn();

      beforeEach(async () => {
        link.onLinkLoss(onLinkLoss.mockClear());
        await link.pair(cane.deviceId);
        controls[controlName](false);
        await flushPromises();
      });

      it('reports one link loss', () => {
        expect(onLinkLoss).toHaveBeenCalledTimes(1);
      });

      it('rejects a vibration', async () => {
        await expect(link.vibrate(5, 'obstacle')).rejects.toThrow();
      });

      it('discovers no cane', async () => {
        link.scan(listener);
        await flushPromises();

        expect(listener).not.toHaveBeenCalled();
      });

      it('rejects pair without another link loss', async () => {
        await expect(link.pair(cane.deviceId)).rejects.toThrow();

        expect(onLinkLoss).toHaveBeenCalledTimes(1);
      });

      it('reports obstacles to an existing listener after reconnection', async () => {
        link.onObstacle(listener);
        controls[controlName](true);

        await link.pair(cane.deviceId);
        controls.emitObstacle('head', 80);

        expect(listener).toHaveBeenCalledTimes(1);
      });
    }
  );
});
