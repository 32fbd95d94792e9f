import { describe, expect, it } from 'vitest';
import { RideReplay } from './RideReplay';
import { createStraightRun, extendDwell, type RunCall } from './tripFixtures';

const PASSED_TEXT =
  'You have passed Dock. Get off at Elm, and I’ll find a new route.';
const MAY_HAVE_PASSED_TEXT =
  'If you are still on board, you seem to have passed Dock. Get off at Elm.';

describe('at the destination', () => {
  it('states the end of the ride when the vehicle leaves without the user', () => {
    const replay = new RideReplay({ hasVehiclePosition: () => true });

    expect(replay.advanceTo(560).listSpeech().at(-1)).toBe(
      'Ride finished at Dock.'
    );
    expect(replay.state.plan.isObsolete).toBe(false);
  });

  it('states the stop, and not the exit, with GPS alone', () => {
    expect(new RideReplay().advanceTo(570).listSpeech().at(-1)).toBe(
      'You have reached Dock. Get off, if you haven’t yet.'
    );
  });

  it('marks the end of the ride as an estimate after a halt far from every stop', () => {
    const userRun = extendDwell(createStraightRun(), 4, 200);
    userRun[4].point = [2400, 500];
    const replay = new RideReplay({
      userRun,
      hasGps: timeSec => timeSec < 400 || timeSec > 520,
    });

    expect(replay.advanceTo(600).listSpeech().at(-1)).toBe(
      'You seem to have gotten off, but not at a stop of this ride.'
    );
  });

  it('keeps the arrival when the user walks back along the line', () => {
    const replay = new RideReplay({
      run: createStraightRun({ spacingM: 100, intervalSec: 40 }),
      walkVelocity: [-1.8, 0],
    });

    expect(replay.advanceTo(300).listSpeech().slice(-2)).toEqual([
      'This is your stop: Dock.',
      'You have reached Dock. Get off, if you haven’t yet.',
    ]);
  });

  it.each([
    [true, 'approaching'],
    [false, 'arrived'],
  ])(
    'without GPS and with hasWalkAfter %s, has status %s after the vehicle has left',
    (hasWalkAfter, status) => {
      const replay = new RideReplay({
        hasWalkAfter,
        hasGps: () => false,
        hasVehiclePosition: () => true,
      });

      expect(replay.advanceTo(590).state.status).toBe(status);
      expect(replay.listSpeech(/^Bus 14 has left Dock/)).toHaveLength(1);
    }
  );
});

describe('a missed stop', () => {
  it('is reported in words that also hold for a walker when GPS returns at the next stop', () => {
    const replay = new RideReplay({
      mode: 'tram',
      exitIndex: 5,
      hasGps: timeSec => timeSec > 605,
    });

    expect(replay.advanceTo(630).listSpeech(/Dock/, 605)).toEqual([
      MAY_HAVE_PASSED_TEXT,
      'You seem to be near Elm, which comes after your stop, Dock.',
    ]);
    expect(replay.state.plan.isObsolete).toBe(true);
  });

  it('is reported as an estimate from an isolated fix, which does not move the destination', () => {
    const replay = new RideReplay({
      exitIndex: 5,
      hasGps: timeSec => timeSec === 605,
    }).advanceTo(630);

    expect(replay.listSpeech(/./, 605)).toEqual([MAY_HAVE_PASSED_TEXT]);
    expect(replay.state.destinationIndex).toBe(4);
  });

  it('names the nearest stop when GPS returns far from the line', () => {
    const replay = new RideReplay({
      exitIndex: 5,
      walkVelocity: [0, 1.2],
      hasGps: timeSec => timeSec < 480 || timeSec > 1100,
    });

    expect(replay.advanceTo(1130).listSpeech().at(-1)).toContain(
      'The nearest stop is Elm, which comes after your stop, Dock. Did you get off?'
    );
  });

  it('is reported after a halt of 125 s, 100 m before the stop', () => {
    const run = extendDwell(createStraightRun(), 3, 145);
    const halt: RunCall = {
      ...run[4],
      point: [2300, 0],
      arrivalSec: 500,
      departureSec: 625,
    };
    const userRun = [...createStraightRun().slice(0, 4), halt, ...run.slice(4)];

    const replay = new RideReplay({ userRun, exitIndex: 6 }).advanceTo(700);

    expect(replay.listSpeech(/Dock/, 500)).toEqual([
      'This is your stop: Dock.',
      PASSED_TEXT,
    ]);
  });

  it('resumes a ride that a long dwell has finished', () => {
    const replay = new RideReplay({
      run: extendDwell(createStraightRun(), 4, 100),
      exitIndex: 5,
    });

    expect(replay.advanceTo(600).state.status).toBe('arrived');
    expect(replay.advanceTo(660).listSpeech(/./, 600).slice(0, 2)).toEqual([
      'Correction: you seem to be still on board.',
      PASSED_TEXT,
    ]);
    expect(replay.countEffects('reportResumption')).toBe(1);
  });

  it('resumes a finished ride when GPS returns at a later stop within walking distance', () => {
    const replay = new RideReplay({
      run: extendDwell(createStraightRun({ spacingM: 280 }), 4, 50),
      exitIndex: 5,
      hasGps: timeSec => timeSec < 568 || timeSec > 655,
    });

    expect(replay.advanceTo(670).countEffects('reportResumption')).toBe(1);
  });

  it('does not resume after a loss of GPS once the user has walked away', () => {
    const replay = new RideReplay({
      run: createStraightRun({ spacingM: 280 }),
      walkVelocity: [1.2, 0],
      hasGps: timeSec => timeSec < 620 || timeSec > 740,
    });

    expect(replay.advanceTo(760).countEffects('reportResumption')).toBe(0);
  });

  it('does not resume a ride that finished over 5 minutes ago', () => {
    const replay = new RideReplay({
      run: extendDwell(createStraightRun(), 4, 400),
      exitIndex: 5,
    });

    expect(replay.advanceTo(990).state.status).toBe('arrived');
  });

  it.each([
    [6, 60, 'Ride finished at Elm, which comes after your stop, Dock.'],
    [2, 40, 'Ride finished at Cedar.'],
  ])(
    'refers to the planned call when call %i has the same name',
    (callIndex, stopSequence, expectedText) => {
      const run = createStraightRun();
      run[callIndex].name = 'Dock';
      const replay = new RideReplay({ run, hasGps: () => false }).advanceTo(
        300
      );

      replay
        .sendEvent({ type: 'alightingReported' })
        .sendEvent({ type: 'stopReported', stopSequence });

      expect(replay.listSpeech().at(-1)).toBe(expectedText);
    }
  );

  it('is reported when the user names a later stop', () => {
    const replay = new RideReplay({ hasGps: () => false }).advanceTo(400);

    replay.sendEvent({ type: 'stopReported', stopSequence: 60 });

    expect(replay.listSpeech()).toContain(PASSED_TEXT);
  });
});

describe('an early exit', () => {
  it('asks once when the user walks away', () => {
    const replay = new RideReplay({ exitIndex: 2, walkVelocity: [0, 1.2] });

    expect(replay.advanceTo(650).listSpeech(/./, 320)).toEqual([
      expect.stringContaining('Did you get off?'),
    ]);
  });

  it('does not state the exit of a user who has walked to the next stop', () => {
    const replay = new RideReplay({
      run: createStraightRun({ spacingM: 150, intervalSec: 40 }),
      exitIndex: 3,
      walkVelocity: [1.5, 0],
    });

    replay.advanceTo(270).sendEvent({ type: 'alightingReported' });

    expect(replay.listSpeech().at(-1)).toBe(
      'You seem to have gotten off at Cedar.'
    );
  });

  it('gives only estimates when travel resumes the ride', () => {
    const replay = new RideReplay({
      run: extendDwell(createStraightRun(), 2, 100),
    }).advanceTo(330);

    replay.sendEvent({ type: 'alightingReported' }).advanceTo(560);

    expect(replay.listSpeech(/^(?!Estimate)/, 331)).toEqual([
      'Correction: you seem to be still on board.',
    ]);
  });

  it('withdraws the question on "Still on board"', () => {
    const replay = new RideReplay({
      exitIndex: 2,
      walkVelocity: [1.2, 0],
    }).advanceTo(420);

    replay.answerQuestion('Still on board');

    expect(replay.advanceTo(440).state).toMatchObject({ question: null });
  });

  it('asks which stop after "I got off" without a position', () => {
    const replay = new RideReplay({ hasGps: () => false }).advanceTo(310);

    replay.sendEvent({ type: 'alightingReported' });
    expect(replay.listSpeech().at(-1)).toMatch(/^Which stop are you at: Birch/);
    expect(replay.countEffects('reportCompletion')).toBe(0);
    replay.answerQuestion('Birch');

    expect(replay.state).toMatchObject({
      exit: { callIndex: 2 },
      plan: { isObsolete: true },
    });
  });

  it('takes the stop from GPS when the question is unanswered', () => {
    const replay = new RideReplay({
      exitIndex: 2,
      hasGps: timeSec => timeSec > 400,
    });

    replay.advanceTo(310).sendEvent({ type: 'alightingReported' });

    expect(replay.advanceTo(410).listSpeech().at(-1)).toBe(
      'You seem to be near Birch.'
    );
  });
});
