import { describe, expect, it } from 'vitest';
import { NO_GPS, RideReplay, type RideScenario } from './RideReplay';

/** Returns a scenario whose clock is correct until `setbackAtSec`, and an hour behind afterwards. */
function setClockBackAt(setbackAtSec: number): RideScenario {
  return { getClockErrorSec: timeSec => (timeSec < setbackAtSec ? 0 : -3600) };
}

describe('after the clock is set back an hour', () => {
  it.each([300, 500, 520])(
    'finishes a ride with a setback at %i s',
    setbackAtSec => {
      const replay = new RideReplay(setClockBackAt(setbackAtSec));

      expect(replay.advanceTo(700).listSpeech().slice(-3)).toEqual([
        'Approaching Dock. Signal the driver and get ready to get off.',
        'This is your stop: Dock.',
        'Ride finished at Dock.',
      ]);
    }
  );

  it('introduces a ride without GPS', () => {
    const replay = new RideReplay({ ...setClockBackAt(2), ...NO_GPS });

    expect(replay.advanceTo(6).listSpeech()).toHaveLength(1);
  });

  it('gives the same alerts when GPS is lost at that moment', () => {
    const hasGps = (timeSec: number) => timeSec < 300;
    const listAlertTexts = (scenario: RideScenario) =>
      new RideReplay(scenario)
        .advanceTo(700)
        .listAlerts()
        .map(({ text }) => text);

    expect(listAlertTexts({ ...setClockBackAt(300), hasGps })).toEqual(
      listAlertTexts({ hasGps })
    );
  });
});
