import { describe, expect, it } from 'vitest';
import {
  LIVE_VEHICLE,
  NO_GPS,
  RideReplay,
  skipStop,
  type RideScenario,
} from './RideReplay';
import { createStraightRun, getVehicleState } from './tripFixtures';

function rideUntil(
  alightingSec: number,
  run = createStraightRun()
): RideScenario {
  return {
    run,
    getUserPoint: timeSec =>
      getVehicleState(
        run,
        Math.min(Math.max(timeSec, run[1].departureSec), alightingSec)
      ).point,
  };
}

function skipDestinationAt(skipSec: number): RideScenario {
  return {
    ...LIVE_VEHICLE,
    editTrip: (trip, timeSec) =>
      timeSec >= skipSec ? skipStop(trip, 'Dock') : trip,
  };
}

describe('warnings', () => {
  it('counts down to the next stop after the destination is passed', () => {
    expect(
      new RideReplay(rideUntil(600)).advanceTo(700).listSpeech(520)
    ).toEqual([
      'You have passed Dock. Get off at the next stop, Elm.',
      'Approaching Elm. Signal the driver and get ready to get off.',
      'This is your stop: Elm.',
      'Ride finished at Elm.',
    ]);
  });

  it('warns once when the vehicle continues beyond its final call', () => {
    const run = createStraightRun();
    const replay = new RideReplay({
      ...rideUntil(600, run),
      run: run.slice(0, 5),
    });

    expect(replay.advanceTo(700).listSpeech(520)).toEqual([
      'You have passed Dock. No later stop is listed. If you are on board, ask the driver for help.',
    ]);
  });

  it('replaces a skipped destination at once', () => {
    const replay = new RideReplay(skipDestinationAt(450)).advanceTo(450);

    expect(replay.listSpeech(450)).toEqual([
      'Bus 14 will not stop at Dock. Your stop is now Elm, the nearest one.',
      '1 stop to go. Your stop is next: Elm.',
    ]);
  });

  it('replaces a skipped destination with an earlier stop that is nearer', () => {
    const run = createStraightRun();
    run[3].point = [2100, 0];

    expect(
      new RideReplay({ run, ...skipDestinationAt(260) }).advanceTo(260).state
        .destinationIndex
    ).toBe(3);
  });

  it('keeps counting when the trip is cancelled with the user on board', () => {
    const replay = new RideReplay({
      editTrip: (trip, timeSec) => ({ ...trip, isCancelled: timeSec >= 260 }),
    });

    expect(replay.advanceTo(310).listSpeech(260)).toEqual([
      'This trip is now listed as cancelled. Ask the driver if it still goes to Dock.',
      '2 stops to go. First Cedar, then your stop, Dock.',
    ]);
  });

  it('warns instead of counting down on a vehicle that goes elsewhere', () => {
    const replay = new RideReplay({
      getUserPoint: timeSec => [600, 8 * Math.max(0, timeSec - 220)],
    });

    expect(replay.advanceTo(700).listSpeech(260)).toEqual([
      'You seem to be off the route of Bus 14. Ask the driver if it goes to Dock.',
    ]);
  });

  it('stops following a vehicle that the user has left', () => {
    const replay = new RideReplay({ ...LIVE_VEHICLE, ...rideUntil(300) });

    expect(replay.advanceTo(700).listSpeech(300)).toEqual([
      'Bus 14 seems to have gone on without you. Stops are now counted by GPS. If you are off, choose “I got off”.',
    ]);
  });
});

describe('completion', () => {
  const longDwellRun = [
    ...createStraightRun().slice(0, 5),
    ...createStraightRun({ delaySec: 70 }).slice(5),
  ];
  longDwellRun[4].departureSec += 70;

  it('never follows from the timetable alone', () => {
    expect(new RideReplay(NO_GPS).advanceTo(2000).state.status).toBe(
      'approaching'
    );
  });

  it('waits while the vehicle is still at the stop', () => {
    const replay = new RideReplay({ ...LIVE_VEHICLE, run: longDwellRun });

    expect(replay.advanceTo(590).state.status).toBe('approaching');
  });

  it('takes walking on along the line as alighting, not as passing', () => {
    const { getUserPoint } = rideUntil(500);
    const replay = new RideReplay({
      getUserPoint: timeSec =>
        timeSec < 505 && getUserPoint
          ? getUserPoint(timeSec)
          : [2400 + 1.5 * (timeSec - 505), 0],
    });

    expect(replay.advanceTo(800).listSpeech(500)).toEqual([
      'Ride finished at Dock.',
    ]);
  });

  it('waits for GPS before a walk, when only the vehicle is known to have left', () => {
    const replay = new RideReplay({
      ...LIVE_VEHICLE,
      mode: 'subway',
      hasWalkAfter: true,
      hasGps: timeSec => timeSec >= 680,
    });

    expect(replay.advanceTo(679).listSpeech(520)).toEqual([
      'Red train has left Dock. If you are still on board, get off at Elm.',
    ]);
    expect(replay.advanceTo(690).listSpeech(680)).toEqual([
      'Ride finished at Dock.',
    ]);
  });

  it('follows from the vehicle position alone when no walk is next', () => {
    expect(
      new RideReplay({ ...LIVE_VEHICLE, ...NO_GPS }).advanceTo(560).state.status
    ).toBe('arrived');
  });

  it('follows 10 s after GPS returns at a subway station', () => {
    const replay = new RideReplay({
      mode: 'subway',
      hasWalkAfter: true,
      hasGps: timeSec => timeSec >= 620,
    });

    expect(replay.advanceTo(630).state.status).toBe('arrived');
  });

  it('is undone when the user turns out to be still on board', () => {
    const replay = new RideReplay({
      ...rideUntil(670, longDwellRun),
      hasWalkAfter: true,
    }).advanceTo(620);

    expect(replay.listSpeech(500)).toEqual([
      'Ride finished at Dock.',
      'You have passed Dock. Get off at the next stop, Elm.',
    ]);
    expect(replay.countEffects('reportResumption')).toBe(1);
  });
});
