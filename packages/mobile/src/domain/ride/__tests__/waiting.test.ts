import type { RideLeg, Trip } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import {
  LIVE_VEHICLE,
  NO_GPS,
  RideReplay,
  skipStop,
  type RideScenario,
} from './RideReplay';
import { createStraightRun, createTrip, toStopSequence } from './tripFixtures';

const AT_STOP: RideScenario = { getUserPoint: () => [600, 0] };
const ON_BOARD = { type: 'boardingReported' } as const;

/** Leaves Alder at 700 s. */
const LATER_LEG: RideLeg = {
  type: 'ride',
  trip: createTrip(createStraightRun(), { tripId: 'second', delaySec: 480 }),
  fromStopSequence: toStopSequence(1),
  toStopSequence: toStopSequence(4),
};
const OFFER = { type: 'nextDepartureFound', result: LATER_LEG } as const;

function missDeparture(scenario = AT_STOP): RideReplay {
  return new RideReplay({ ...LIVE_VEHICLE, ...scenario }).advanceTo(280);
}

describe('while waiting', () => {
  it('does not say that a scheduled vehicle is arriving', () => {
    expect(new RideReplay().advanceTo(220).listSpeech(1)).toEqual([
      'Bus 14 to Central is scheduled in 2 minutes.',
      'Bus 14 to Central is scheduled in 1 minute.',
    ]);
  });

  it('announces a new delay', () => {
    const run = createStraightRun();
    const replay = new RideReplay({
      editTrip: (_trip, timeSec) =>
        createTrip(run, { delaySec: timeSec < 40 ? 0 : 300 }),
    });

    expect(replay.advanceTo(100).listSpeech(1)).toEqual([
      'New time: Bus 14 to Central is expected in 8 minutes.',
    ]);
  });

  it('gives the count of a one-stop ride before boarding', () => {
    expect(
      new RideReplay({ destinationIndex: 2 }).advanceTo(150).listAlerts()
    ).toMatchObject([
      { text: 'Short ride: once on board, you have 1 stop to go, Birch.' },
    ]);
  });

  it('speaks a service alert once', () => {
    const alerts = [
      { id: '1', header: 'Detour on Elm Street.', description: '' },
    ];
    const replay = new RideReplay({ editTrip: trip => ({ ...trip, alerts }) });

    expect(replay.advanceTo(90).listSpeech().slice(1)).toEqual([
      'Service alert: Detour on Elm Street.',
    ]);
  });

  it('does not board a user who walks to the stop along the line', () => {
    const replay = new RideReplay({
      getUserPoint: timeSec => [850 - 1.3 * timeSec, 0],
    });

    expect(replay.advanceTo(190).state.status).toBe('waiting');
  });

  it('returns to waiting when GPS contradicts an assumed boarding', () => {
    const replay = new RideReplay({
      ...AT_STOP,
      hasGps: timeSec => timeSec >= 260,
    }).advanceTo(280);

    expect(replay.state.status).toBe('waiting');
    expect(replay.listSpeech()).toContain('You seem to be still at Alder.');
  });
});

describe('a disruption', () => {
  it.each([
    [
      'The 8:03 AM Bus 14 is cancelled.',
      (trip: Trip) => ({ ...trip, isCancelled: true }),
    ],
    [
      'The 8:03 AM Bus 14 will not stop at Alder.',
      (trip: Trip) => skipStop(trip, 'Alder'),
    ],
    [
      'The 8:03 AM Bus 14 will not stop at Dock.',
      (trip: Trip) => skipStop(trip, 'Dock'),
    ],
  ])('cancels the ride with "%s"', (text, editTrip) => {
    const replay = new RideReplay({ ...AT_STOP, editTrip }).advanceTo(600);

    expect(replay.state.status).toBe('cancelled');
    expect(replay.listSpeech()).toEqual([text]);
  });

  it('offers the next departure once instead of counting down', () => {
    const replay = missDeparture()
      .sendEvent(OFFER)
      .sendEvent(OFFER)
      .advanceTo(560);

    expect(replay.listSpeech(200)).toEqual([
      'Bus 14 has left without you.',
      'Bus 14 to Central is next, expected in 7 minutes. To take it, just wait at the stop.',
    ]);
  });

  it('does not claim that a scheduled vehicle has left', () => {
    expect(new RideReplay(AT_STOP).advanceTo(600).listSpeech(200)).toEqual([
      'Bus 14 was due at 8:03 AM. It is late or has left.',
    ]);
  });

  it('does not assume boarding when the last fix was too far from the stop', () => {
    const replay = missDeparture({
      getUserPoint: () => [600, 900],
      hasGps: timeSec => timeSec < 100,
    });

    expect(replay.state.disruption).toBe('missed');
  });

  it('follows the offer for a user who stays at the stop', () => {
    expect(missDeparture().sendEvent(OFFER).advanceTo(590).state).toMatchObject(
      { disruption: null, trip: { tripId: 'second' } }
    );
  });

  it('does not follow the offer for a user who is elsewhere', () => {
    const replay = missDeparture({ getUserPoint: () => [600, 400] });

    expect(replay.sendEvent(OFFER).advanceTo(690).state.trip.tripId).toBe(
      'first'
    );
  });

  it('says once that the next departure cannot be looked up', () => {
    const failure = { ...OFFER, result: 'unavailable' } as const;

    expect(
      missDeparture().sendEvent(failure).sendEvent(failure).listSpeech(280)
    ).toEqual([
      'Can’t look up the next one right now. When you get on, choose “I’m on board”.',
    ]);
  });

  it('asks a user who leaves at another time to check the line', () => {
    const replay = new RideReplay({
      run: createStraightRun({ delaySec: 300 }),
    }).advanceTo(560);

    expect(replay.listSpeech(500)).toEqual([
      'Ride started, but not at the expected time. Check that this is Bus 14 to Central.',
      '3 stops to go. Next is Birch.',
    ]);
  });
});

describe('corrections', () => {
  it('counts from "I\'m on board" when the vehicle came early', () => {
    const replay = new RideReplay(NO_GPS).advanceTo(50).sendEvent(ON_BOARD);

    expect(replay.advanceTo(150).state.remainingStops).toBe(2);
  });

  it('does not restart the count on "I\'m on board" during the ride', () => {
    const replay = new RideReplay(NO_GPS).advanceTo(410).sendEvent(ON_BOARD);

    expect(replay.state).toMatchObject({
      remainingStops: 1,
      isBoardingConfirmed: true,
    });
  });

  it('waits for the departure time after boarding at the first stop', () => {
    const replay = new RideReplay({ ...NO_GPS, boardingIndex: 0 })
      .advanceTo(10)
      .sendEvent(ON_BOARD);

    expect(replay.advanceTo(199).state.remainingStops).toBe(4);
  });

  it('follows the later trip after "I took a later one"', () => {
    const replay = new RideReplay(NO_GPS)
      .advanceTo(710)
      .sendEvent({ type: 'laterVehicleReported', result: LATER_LEG });

    expect(replay.advanceTo(790).listSpeech(710)).toEqual([
      'Now following the 8:11 AM Bus 14 to Central.',
      'Estimate: 3 stops to go. Next is Birch.',
      'Estimate: 2 stops to go. First Cedar, then your stop, Dock.',
    ]);
  });

  it('ignores the first vehicle after "I took a later one" with no trip found', () => {
    const replay = new RideReplay({ ...LIVE_VEHICLE, ...NO_GPS })
      .advanceTo(450)
      .sendEvent({ type: 'laterVehicleReported', result: 'unavailable' });

    expect(replay.advanceTo(600).listSpeech(450)).toEqual([
      'Counting stops from Alder, starting now.',
      'Estimate: 3 stops to go. Next is Birch.',
      'Estimate: 2 stops to go. First Cedar, then your stop, Dock.',
    ]);
  });

  it('stops counting when the user missed the vehicle and the lookup fails', () => {
    const replay = new RideReplay(NO_GPS)
      .advanceTo(260)
      .sendEvent({ type: 'nextDepartureChosen', result: 'unavailable' });

    expect(replay.advanceTo(600).listSpeech(261)).toEqual([]);
  });

  it('completes on "I got off" without claiming the destination', () => {
    const replay = new RideReplay()
      .advanceTo(310)
      .sendEvent({ type: 'alightingReported' })
      .advanceTo(600);

    expect(replay.listSpeech(310)).toEqual(['Ride finished.']);
    expect(replay.countEffects('reportCompletion')).toBe(1);
  });
});
