import type { RideLeg, Trip } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { createAppTranslator } from '../../../i18n';
import { formatOfferAnnouncement } from '../waitingStatements';
import { RideReplay, type RideScenario } from './RideReplay';
import {
  createStraightRun,
  createTrip,
  editCall,
  START_MS,
  toCoordinates,
  toTimestamp,
} from './tripFixtures';

/** The user stays at the boarding stop. */
const STATIONARY_USER = { exitIndex: 1 };

function createLateTrip(delaySec: number): Trip {
  return createTrip(createStraightRun(), { delaySec });
}

/** It leaves at 620 s. */
function createNextLeg(line = '14'): RideLeg {
  const trip = { ...createLateTrip(400), tripId: 'second', line };
  return { type: 'ride', trip, fromStopSequence: 20, toStopSequence: 50 };
}

describe('the departure', () => {
  it('is introduced, and announced again as the vehicle approaches', () => {
    const replay = new RideReplay({ hasVehiclePosition: () => true });

    expect(replay.advanceTo(210).listSpeech()).toEqual([
      'Bus 14 to Central is expected in 4 minutes. Board at Alder. Ride 3 stops to Dock.',
      'Bus 14 to Central is expected in 2 minutes.',
      'Bus 14 to Central is arriving.',
    ]);
  });

  it('takes the time and platform of a call that moves to another stopId', () => {
    const movedTrip = editCall(createLateTrip(600), 'Alder', {
      stopId: 'Alder-5',
      platform: '5',
    });
    const replay = new RideReplay({
      ...STATIONARY_USER,
      editTrip: (trip, timeSec) => (timeSec > 20 ? movedTrip : trip),
    });

    expect(replay.advanceTo(600).listSpeech(/./, 20)).toEqual([
      'New platform: Board at Alder, platform 5. New time: Bus 14 to Central is expected in 14 minutes.',
    ]);
  });

  it('keeps its delay as the last known time after the feed fails', () => {
    const replay = new RideReplay({
      editTrip: (trip, timeSec) => (timeSec < 20 ? createLateTrip(360) : trip),
    });

    replay.advanceTo(40).sendEvent({ type: 'repeatRequested' });

    expect(replay.listSpeech().at(-1)).toMatch(
      /^No live time now\. .* last known to be due in 9 minutes/
    );
  });

  it('names request stops and the booking in the introduction', () => {
    const booking = { phone: '555 0100', noticeMinutes: 60, message: null };
    const replay = new RideReplay({
      editTrip: trip =>
        editCall(editCall(trip, 'Alder', { pickupType: 'request' }), 'Dock', {
          dropOffType: 'phone',
          booking,
        }),
    });

    expect(replay.advanceTo(5).listSpeech()[0]).toContain(
      'Signal the driver to board. Ride 3 stops to Dock. Booking needed to get off. Call 555 0100 at least 1 hour ahead.'
    );
  });
});

describe('a disruption', () => {
  it('ends when a cancelled trip is reinstated', () => {
    const replay = new RideReplay({
      editTrip: (trip, timeSec) => ({ ...trip, isCancelled: timeSec < 50 }),
    });

    expect(replay.advanceTo(40).state.status).toBe('cancelled');
    expect(replay.advanceTo(60).state.status).toBe('waiting');
    expect(replay.listSpeech().at(-1)).toMatch(/^Your ride is running again/);
  });

  it('is the first statement of a ride that starts after its departure time', () => {
    const replay = new RideReplay({ ...STATIONARY_USER, startSec: 300 });

    expect(replay.advanceTo(310).listSpeech()).toEqual([
      expect.stringMatching(/^Bus 14 was due at /),
    ]);
  });

  it('names a skipped stop instead of a cancellation', () => {
    const replay = new RideReplay({
      editTrip: trip => editCall(trip, 'Dock', { isSkipped: true }),
    });

    expect(replay.advanceTo(5).listSpeech()).toEqual([
      expect.stringMatching(/Bus 14 will not stop at Dock\.$/),
    ]);
  });

  it('follows the offered departure after the vehicle has left', () => {
    const replay = new RideReplay({
      ...STATIONARY_USER,
      hasVehiclePosition: () => true,
    });

    replay
      .advanceTo(270)
      .sendEvent({ type: 'nextDepartureFound', result: createNextLeg('6') });

    expect(replay.state).toMatchObject({ disruption: 'missed' });
    expect(replay.advanceTo(500).state.trip.tripId).toBe('second');
  });

  it('directs a user at a station entrance to the platform of the offer', () => {
    const { t } = createAppTranslator();

    const text = formatOfferAnnouncement(createNextLeg(), {
      format: { t, units: 'metric', verbosity: 'normal' },
      nowMs: START_MS,
      wallTimeMs: START_MS,
      hasAccessPath: true,
    });

    expect(text).toContain('To take it, wait on its platform.');
  });

  it('does not replace an overdue trip with another line', () => {
    const replay = new RideReplay(STATIONARY_USER);

    replay
      .advanceTo(350)
      .sendEvent({ type: 'nextDepartureFound', result: createNextLeg('6') });

    expect(replay.advanceTo(600).state).toMatchObject({
      disruption: 'overdue',
      trip: { line: '14' },
    });
  });

  it('requests one new plan when a cancelled trip has no later departure', () => {
    const replay = new RideReplay({
      editTrip: trip => ({ ...trip, isCancelled: true }),
    });

    replay
      .advanceTo(5)
      .sendEvent({ type: 'nextDepartureFound', result: 'none' });

    expect(replay.advanceTo(60).countEffects('requestReplan')).toBe(1);
  });
});

describe('boarding', () => {
  const otherTrip = {
    ...editCall(createLateTrip(300), 'Dock', {
      stopId: 'Pier',
      name: 'Pier',
    }),
    tripId: 'other',
    line: '6',
  };

  it('asks which bus when a late departure fits two lines', () => {
    const replay = new RideReplay({
      run: createStraightRun({ delaySec: 200 }),
      otherTrips: [otherTrip],
    });

    expect(replay.advanceTo(460).listSpeech(/./, 420)).toEqual([
      'Ride started.',
      expect.stringMatching(
        /^Are you on Bus 14 to Central, or Bus 6 to Central\?/
      ),
      'If this is Bus 14: 3 stops to go. Next is Birch.',
    ]);
  });

  it('asks after a reported boarding when an unreported delay fits another line', () => {
    const earlierTrip = editCall(
      {
        ...createTrip(createStraightRun({ intervalSec: 40 })),
        tripId: 'other',
        line: '6',
      },
      'Dock',
      { stopId: 'Pier', name: 'Pier' }
    );
    const replay = new RideReplay({ otherTrips: [earlierTrip] });

    replay.advanceTo(210).sendEvent({ type: 'boardingReported' });

    expect(replay.state).toMatchObject({ question: { type: 'vehicle' } });
  });

  it('asks when a line without realtime data can be beside the live vehicle', () => {
    const replay = new RideReplay({
      run: createStraightRun({ delaySec: 200 }),
      hasVehiclePosition: () => true,
      otherTrips: [
        {
          ...editCall(createTrip(createStraightRun()), 'Dock', {
            stopId: 'Pier',
            name: 'Pier',
          }),
          tripId: 'other',
          line: '6',
        },
      ],
    });

    expect(replay.advanceTo(460).state).toMatchObject({
      question: { type: 'vehicle' },
    });
  });

  it('gives only estimates on a line that GPS has inferred', () => {
    const replay = new RideReplay({
      run: createStraightRun({ delaySec: 200 }),
      otherTrips: [{ ...otherTrip, calls: otherTrip.calls.slice(0, 3) }],
    });

    expect(
      replay.advanceTo(720).listSpeech(/^(?!Estimate|If this is)/, 460)
    ).toEqual(['You seem to be on Bus 14 to Central.']);
  });

  it('moves the destination when the chosen bus does not serve it', () => {
    const replay = new RideReplay({
      run: createStraightRun({ delaySec: 200 }),
      otherTrips: [otherTrip],
    });

    replay.advanceTo(460).answerQuestion('Bus 6 to Central');

    expect(replay.listSpeech(/./, 460)).toEqual([
      'Following Bus 6 to Central.',
      'Bus 6 will not stop at Dock. Your stop is now Pier, the nearest one.',
      'Estimate: 3 stops to go. Next is Birch.',
    ]);
  });

  it('does not state a passed stop while the line is in question', () => {
    const replay = new RideReplay({
      run: createStraightRun({ delaySec: 200 }),
      otherTrips: [otherTrip],
      exitIndex: 5,
    });

    expect(replay.advanceTo(770).listSpeech(/passed/)).toEqual([
      expect.stringMatching(/you seem to have passed Dock/),
    ]);
  });

  it('asks for confirmation of the line when a late departure cannot be looked up', () => {
    const replay = new RideReplay({
      run: createStraightRun({ delaySec: 200 }),
      editTrip: () => null,
    });

    expect(
      replay.advanceTo(460).listSpeech(/^Are you on Bus 14 to Central\?/)
    ).toHaveLength(1);
  });

  it('lists each line once after "I’m on another one"', () => {
    const replay = new RideReplay({ otherTrips: [otherTrip] }).advanceTo(210);

    replay.sendEvent({ type: 'otherVehicleReported' });

    expect(
      replay.listSpeech(/^Are you on Bus 14 to Central, or Bus 6 to Central\?/)
    ).toHaveLength(1);
  });

  it('stops using the tracked vehicle after "I’m on another one"', () => {
    const replay = new RideReplay({ hasVehiclePosition: () => true });

    replay.advanceTo(210).sendEvent({ type: 'otherVehicleReported' });

    expect(replay.state).toMatchObject({ tripMatch: 'none' });
  });

  describe('with two vehicles at the stop', () => {
    /** The second vehicle stays at the stop, where the feed last measures it at `measuredSec`. */
    function createFollowingTrip(measuredSec: number): Trip {
      return {
        ...createTrip(createStraightRun({ intervalSec: 105 }), {
          tripId: 'second',
        }),
        vehicle: {
          ...toCoordinates([600, 0]),
          measuredAt: toTimestamp(measuredSec),
          stopSequence: 20,
          isAtStop: true,
        },
      };
    }

    function reportBoarding(otherTrips: Trip[]): RideReplay {
      return new RideReplay({
        hasGps: () => false,
        hasVehiclePosition: () => true,
        otherTrips,
      })
        .advanceTo(215)
        .sendEvent({ type: 'boardingReported' });
    }

    it('selects the later one', () => {
      const replay = reportBoarding([createFollowingTrip(215)]);

      expect(replay.state.trip.tripId).toBe('second');
    });

    it('changes to the one that has left since the report', () => {
      const otherTrips = [createFollowingTrip(215)];
      const replay = reportBoarding(otherTrips);

      otherTrips[0] = createFollowingTrip(300);

      expect(replay.advanceTo(310).state.trip.tripId).toBe('first');
    });
  });

  it.each<[string, RideScenario]>([
    ['GPS ends as the bus pulls away', { hasGps: timeSec => timeSec <= 104 }],
    [
      'the last vehicle position is at the stop',
      { hasGps: () => false, hasVehiclePosition: timeSec => timeSec <= 100 },
    ],
  ])(
    'is assumed in time for the alert of a one-stop ride when %s',
    (_name, sources) => {
      const run = createStraightRun({ spacingM: 150, intervalSec: 40 });
      const replay = new RideReplay({ ...sources, run, destinationIndex: 2 });

      replay.advanceTo(run[2].arrivalSec);

      expect(
        replay.listSpeech(/^Estimate: Approaching Birch/, run[1].departureSec)
      ).toHaveLength(1);
    }
  );

  it('gives estimates when an overdue trip of the same name has other stops', () => {
    const variant = {
      ...otherTrip,
      line: '14',
      calls: createLateTrip(-800)
        .calls.slice(0, 4)
        .map(call => ({ ...call, realtime: false })),
    };

    const replay = new RideReplay({ otherTrips: [variant] }).advanceTo(520);

    expect(replay.listSpeech(/^(?!Estimate)/, 221)).toEqual(['Ride started.']);
  });

  it('is detected when a gap in the fixes begins before the end of the stop zone', () => {
    const replay = new RideReplay({ hasGps: timeSec => timeSec <= 235 });

    expect(replay.advanceTo(250).listSpeech()).toContain('Ride started.');
  });

  it('is detected from sparse fixes after a dwell at the stop', () => {
    const replay = new RideReplay({
      run: createStraightRun({ spacingM: 540 }),
      hasGps: timeSec => timeSec <= 220 || [245, 250].includes(timeSec),
    });

    expect(replay.advanceTo(250).listSpeech()).toContain('Ride started.');
  });

  it('names the start of the count when it is reported after a missed departure', () => {
    const replay = new RideReplay({
      userRun: createStraightRun({ delaySec: 600 }),
      hasVehiclePosition: () => true,
    }).advanceTo(300);

    replay.sendEvent({ type: 'boardingReported' });

    expect(replay.listSpeech(/./, 300)[0]).toMatch(
      /^Counting stops from Alder, starting now/
    );
  });

  it('identifies a late trip whose feed has dropped the boarding call', () => {
    const [, scheduledCall] = createTrip(createStraightRun()).calls;
    const lateTrip = editCall(createLateTrip(900), 'Depot', {
      realtime: false,
    });
    const replay = new RideReplay({
      run: createStraightRun({ delaySec: 900 }),
      editTrip: (_trip, timeSec) =>
        timeSec > 1120 ? editCall(lateTrip, 'Alder', scheduledCall) : lateTrip,
    });

    expect(replay.advanceTo(1160).state).toMatchObject({
      tripMatch: 'likely',
      question: null,
    });
  });

  it('is inferred when GPS returns past the destination after an overdue departure', () => {
    const replay = new RideReplay({
      run: createStraightRun({ delaySec: 200 }),
      exitIndex: 5,
      hasGps: timeSec => timeSec < 400 || timeSec > 805,
    });

    expect(
      replay.advanceTo(820).listSpeech(/you seem to have passed Dock/)
    ).toHaveLength(1);
  });

  it('is undone by "I’m not on board"', () => {
    const replay = new RideReplay()
      .advanceTo(30)
      .sendEvent({ type: 'boardingReported' });

    replay.sendEvent({ type: 'notOnBoardReported' });

    expect(replay.advanceTo(200).state.status).toBe('waiting');
  });

  it('is retracted when it was assumed and GPS returns at the stop', () => {
    const replay = new RideReplay({
      ...STATIONARY_USER,
      hasGps: timeSec => timeSec > 260,
    });

    expect(replay.advanceTo(250).state.status).toBe('onboard');
    expect(replay.advanceTo(280).state.status).toBe('waiting');
  });
});
