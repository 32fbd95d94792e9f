import { describe, expect, it } from 'vitest';
import { RideReplay, STATIONARY_USER, type RideScenario } from './RideReplay';
import {
  createLateTrip,
  createStraightRun,
  createTrip,
  editCall,
  toCoordinates,
  toTimestamp,
} from './tripFixtures';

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

  it('asks when a live vehicle of another line is minutes behind by its timetable, and 100 m by its position', () => {
    const run = createStraightRun({ intervalSec: 900 });
    const slackTrip = {
      ...editCall(
        createTrip(run, { tripId: 'other', delaySec: -1500 }),
        'Dock',
        { stopId: 'Pier', name: 'Pier' }
      ),
      line: '6',
      vehicle: {
        ...toCoordinates([500, 0]),
        measuredAt: toTimestamp(190),
        stopSequence: 20,
        isAtStop: false,
      },
    };
    const replay = new RideReplay({ otherTrips: [slackTrip] }).advanceTo(210);

    replay.sendEvent({ type: 'boardingReported' });

    expect(replay.state).toMatchObject({ question: { type: 'vehicle' } });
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

  it('infers a line of which two trips fit the boarding', () => {
    const replay = new RideReplay({
      run: createStraightRun({ delaySec: 200 }),
      otherTrips: [
        { ...otherTrip, calls: otherTrip.calls.slice(0, 3) },
        { ...createLateTrip(60), tripId: 'later' },
      ],
    });

    expect(replay.advanceTo(720).listSpeech(/^You seem to be on/)).toEqual([
      'You seem to be on Bus 14 to Central.',
    ]);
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

  it('keeps a destination that the chosen bus serves further away than another stop', () => {
    const replay = new RideReplay({
      run: createStraightRun({ delaySec: 200 }),
      otherTrips: [editCall(otherTrip, 'Elm', { name: 'Dock' })],
    });

    replay.advanceTo(460).answerQuestion('Bus 6 to Central');

    expect(replay.state).toMatchObject({
      destinationIndex: 5,
      diversion: null,
    });
  });

  it('reports no missed departure while sparse fixes leave the stop with the vehicle', () => {
    const replay = new RideReplay({
      hasVehiclePosition: () => true,
      hasGps: timeSec => timeSec <= 215 || timeSec === 238,
    });

    expect(replay.advanceTo(245).listSpeech(/has left Alder/)).toEqual([]);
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

  it('selects the later of two vehicles that are at the stop', () => {
    const followingTrip = {
      ...createTrip(createStraightRun({ intervalSec: 105 }), {
        tripId: 'second',
      }),
      vehicle: {
        ...toCoordinates([600, 0]),
        measuredAt: toTimestamp(215),
        stopSequence: 20,
        isAtStop: true,
      },
    };
    const replay = new RideReplay({
      hasVehiclePosition: () => true,
      otherTrips: [followingTrip],
    });

    replay.advanceTo(215).sendEvent({ type: 'boardingReported' });

    expect(replay.state).toMatchObject({
      trip: { tripId: 'second' },
      tripMatch: 'likely',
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
      const run = createStraightRun({ spacingM: 130, intervalSec: 40 });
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

  it('is retracted when it was assumed and GPS returns at the stop, even 50 m from the destination', () => {
    const replay = new RideReplay({
      ...STATIONARY_USER,
      run: createStraightRun({ spacingM: 50 }),
      destinationIndex: 2,
      hasGps: timeSec => timeSec > 260,
    });

    expect(replay.advanceTo(250).state.status).toBe('onboard');
    expect(replay.advanceTo(280).state.status).toBe('waiting');
  });
});
