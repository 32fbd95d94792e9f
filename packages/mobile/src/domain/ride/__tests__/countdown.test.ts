import { describe, expect, it } from 'vitest';
import { LIVE_VEHICLE, NO_GPS, RideReplay, skipStop } from './RideReplay';
import { createStraightRun, createTrip } from './tripFixtures';

const REPEAT = { type: 'repeatRequested' } as const;

describe('with a measured position', () => {
  it('speaks a whole ride', () => {
    expect(new RideReplay(LIVE_VEHICLE).advanceTo(600).listSpeech()).toEqual([
      'Bus 14 to Central is expected in 4 minutes. Board at Alder. Ride 3 stops to Dock.',
      'Bus 14 to Central is expected in 2 minutes.',
      'Bus 14 to Central is arriving.',
      'Ride started.',
      '3 stops to go. Next is Birch.',
      '2 stops to go. First Cedar, then your stop, Dock.',
      'Stay on at Cedar. Your stop is next: Dock.',
      'Approaching Dock. Signal the driver and get ready to get off.',
      'This is your stop: Dock.',
      'Ride finished at Dock.',
    ]);
  });

  it.each([
    [100, 'waiting', 3],
    [260, 'onboard', 3],
    [310, 'onboard', 2],
    [450, 'onboard', 1],
    [470, 'approaching', 0],
    [600, 'arrived', 0],
  ])(
    'at %i s is %s with remainingStops %i',
    (timeSec, status, remainingStops) => {
      expect(new RideReplay().advanceTo(timeSec).state).toMatchObject({
        status,
        remainingStops,
      });
    }
  );

  it('alerts by speech, vibration and a notification', () => {
    const { effects } = new RideReplay().advanceTo(310);

    expect(effects.slice(-3)).toMatchObject([
      { type: 'speak', request: { priority: 'alert' } },
      { type: 'vibrate', pattern: 'rideAlert' },
      { type: 'notify', title: 'Ride to Dock' },
    ]);
  });

  it('gives no estimate on a subway that has GPS throughout', () => {
    const replay = new RideReplay({ mode: 'subway' }).advanceTo(600);

    expect(replay.listSpeech().join()).not.toContain('Estimate');
  });

  it('omits the stops before the alerts at brief verbosity', () => {
    const replay = new RideReplay({
      destinationIndex: 6,
      verbosity: 'brief',
    }).advanceTo(510);

    expect(replay.listSpeech(260)).toEqual([
      '2 stops to go. First Elm, then your stop, Central.',
    ]);
  });

  it('does not approach while at a previous stop that is within 300 m', () => {
    const replay = new RideReplay({
      run: createStraightRun({ spacingM: 200 }),
    });

    expect(replay.advanceTo(420).state.remainingStops).toBe(1);
    expect(replay.advanceTo(465).state.remainingStops).toBe(0);
  });

  it('does not count a skipped stop', () => {
    const replay = new RideReplay({
      ...LIVE_VEHICLE,
      editTrip: trip => skipStop(trip, 'Cedar'),
    }).advanceTo(440);

    expect(replay.listSpeech(260)).toEqual([
      'Stay on at Birch. Your stop is next: Dock.',
    ]);
  });

  it('keeps the calls that an added trip drops', () => {
    const replay = new RideReplay({
      ...LIVE_VEHICLE,
      ...NO_GPS,
      editTrip: (trip, timeSec) => ({
        ...trip,
        calls: trip.calls.slice(Math.floor(timeSec / 100)),
      }),
    });

    expect(replay.advanceTo(310).state.remainingStops).toBe(2);
  });

  it('repeats no alert after the state is serialized', () => {
    const replay = new RideReplay().advanceTo(310);

    replay.state = JSON.parse(JSON.stringify(replay.state));
    replay.sendEvent({ type: 'restored' }).advanceTo(600);

    expect(replay.listAlerts()).toEqual(
      new RideReplay().advanceTo(600).listAlerts()
    );
  });

  it('speaks an old vehicle position as an estimate', () => {
    const replay = new RideReplay({
      ...NO_GPS,
      getVehicleTimeSec: timeSec => Math.min(timeSec, 400),
    });

    expect(replay.advanceTo(430).sendEvent(REPEAT).listSpeech(430)).toEqual([
      'Estimate: Your stop is next: Dock, the one after Cedar. Check the stop name first.',
    ]);
  });

  it('falls back from the vehicle to GPS and then to the timetable', () => {
    const replay = new RideReplay({
      getVehicleTimeSec: timeSec => (timeSec <= 260 ? timeSec : null),
      hasGps: timeSec => timeSec <= 380,
    });

    expect(
      [260, 370, 430].map(timeSec => replay.advanceTo(timeSec).state.source)
    ).toEqual(['vehicle', 'gps', 'schedule']);
  });
});

describe('with only the timetable', () => {
  it('speaks every alert as an estimate', () => {
    const replay = new RideReplay({
      ...NO_GPS,
      mode: 'subway',
      exitName: 'Dock Street',
    }).advanceTo(900);

    expect(replay.listSpeech(200)).toEqual([
      'Red train should have left by now. If you are not on it, choose “I took a later one” when you board.',
      'Estimate: 3 stops to go. Next is Birch.',
      'Estimate: 2 stops to go. First Cedar, then your stop, Dock.',
      'Estimate: Your stop is next: Dock, the one after Cedar. Check the stop name first.',
      'Estimate: Dock is about a minute away or less. Listen for its name.',
      'Estimate: Approaching Dock. Get ready to get off. Check the stop name first.',
      'Estimate: You should be at Dock about now. Check the stop name first. Leave by Dock Street. Once you are off, choose “I got off”.',
    ]);
  });

  it('keeps the last delay when the realtime feed fails', () => {
    const run = createStraightRun();
    const replay = new RideReplay({
      ...NO_GPS,
      editTrip: (trip, timeSec) =>
        timeSec < 100 ? createTrip(run, { delaySec: 150 }) : trip,
    });

    expect(replay.advanceTo(449).state.remainingStops).toBe(3);
    expect(replay.advanceTo(450).state.remainingStops).toBe(2);
  });

  it('corrects an early estimate and alerts again', () => {
    const replay = new RideReplay({
      run: createStraightRun({ delaySec: 150 }),
      hasGps: timeSec => timeSec >= 480,
    }).advanceTo(650);

    expect(replay.listSpeech(480)).toEqual([
      'Correction: not there yet. 2 stops to go. First Cedar, then your stop, Dock.',
      'Stay on at Cedar. Your stop is next: Dock.',
      'Approaching Dock. Signal the driver and get ready to get off.',
      'This is your stop: Dock.',
    ]);
  });

  it('keeps counting when a phone underground repeats the boarding station', () => {
    const replay = new RideReplay({
      mode: 'subway',
      getUserPoint: () => [600, 0],
    });

    replay
      .advanceTo(215)
      .sendEvent({ type: 'boardingReported' })
      .advanceTo(410);

    expect(replay.state).toMatchObject({
      remainingStops: 1,
      source: 'schedule',
    });
  });
});
