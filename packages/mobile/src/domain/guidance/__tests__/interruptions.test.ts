import { describe, expect, it } from 'vitest';
import { Replay } from './Replay';
import { createRoute, ONE_TURN_ROUTE, STRAIGHT_ROUTE } from './routeFixtures';

function walkNorth(distanceM: number, route = ONE_TURN_ROUTE): Replay {
  return new Replay(route).walkTo([0, distanceM]).clearEffects();
}

function walkWithAccuracy(
  replay: Replay,
  accuracyM: number | null,
  distanceM: number
): void {
  replay.accuracyM = accuracyM;
  replay.walkTo([0, replay.position[1] + distanceM]);
}

describe('GPS health', () => {
  it('keeps prompting through a short gap without announcing it', () => {
    const replay = walkNorth(84);

    walkWithAccuracy(replay, null, 14);

    expect(replay.getTranscript()).toEqual([
      'Turn left in 10 meters.',
      'At the corner of 5th Avenue, turn left.',
    ]);
  });

  it('announces a loss with the next turn, and then the return', () => {
    const replay = walkNorth(20);

    walkWithAccuracy(replay, null, 30);
    walkWithAccuracy(replay, 5, 2);

    expect(replay.getTranscript()).toEqual([
      'GPS signal lost. Turns and crossings may not be announced. This is from your last known position on the route.',
      'In 65 meters, turn left onto 5th Avenue.',
      'GPS signal is back.',
    ]);
  });

  it('announces weak accuracy once, and then the return', () => {
    const replay = walkNorth(10);

    walkWithAccuracy(replay, 40, 20);
    walkWithAccuracy(replay, 5, 10);

    expect(replay.getTranscript()).toEqual([
      'GPS signal is weak. Distances may be off.',
      'GPS signal is back.',
    ]);
  });

  it('announces a revoked permission once, and not as a lost signal', () => {
    const replay = walkNorth(10);
    replay.hasLocationPermission = false;

    walkWithAccuracy(replay, null, 30);

    expect(replay.getTranscript()).toEqual([
      expect.stringMatching(/^Location permission is off/),
      expect.stringMatching(/^This is from your last known position/),
    ]);
  });

  it('does not announce 3 s of weak accuracy', () => {
    const replay = walkNorth(10);

    walkWithAccuracy(replay, 40, 3);
    walkWithAccuracy(replay, 5, 10);

    expect(replay.getTranscript()).toEqual([]);
  });

  it('does not re-route from a cell-tower position', () => {
    const replay = walkNorth(10);

    replay.accuracyM = 500;
    replay.standAt([300, 0], 30);

    expect(replay.getEffects('requestReroute')).toEqual([]);
  });
});

describe('Repeat', () => {
  it('gives the current distance', () => {
    const replay = walkNorth(53).sendInput({ type: 'repeatRequested' });

    expect(replay.getTranscript()).toEqual([
      'In 45 meters, turn left onto 5th Avenue.',
    ]);
  });

  it('still gives the turn after the 8 m step advance', () => {
    const replay = walkNorth(95).sendInput({ type: 'repeatRequested' });

    expect(replay.getTranscript()).toEqual([
      'At the corner, turn left onto 5th Avenue.',
    ]);
  });

  it('gives the direction to walk during the first 10 m', () => {
    const replay = walkNorth(0).sendInput({ type: 'repeatRequested' });

    expect(replay.getTranscript()).toEqual([
      'Head north along Alder Street. In 100 meters, turn left onto 5th Avenue. The road should be on your right.',
    ]);
  });

  it('gives a crossing before the turn that follows it', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 100,
        features: [{ type: 'crossing', atM: 40 }],
      },
      { name: 'Quay Road', bearingDeg: 90, lengthM: 50 },
    ]);

    const replay = walkNorth(18, route).sendInput({ type: 'repeatRequested' });

    expect(replay.getTranscript()).toEqual([
      'Ahead, cross Mill Lane: audible signal. In 80 meters, turn right onto Quay Road.',
    ]);
  });
});

describe('Pause', () => {
  it('stops prompts and re-routes', () => {
    const replay = walkNorth(50).sendInput({ type: 'paused' });

    replay.walkTo([0, 100], [60, 100]);

    expect(replay.getTranscript()).toEqual(['Guidance paused.']);
  });

  it('resumes from where the walker is now', () => {
    const replay = walkNorth(20, STRAIGHT_ROUTE)
      .sendInput({ type: 'paused' })
      .walkTo([0, 200])
      .clearEffects();

    replay.sendInput({ type: 'resumed' }).waitSeconds(5);

    expect(replay.getTranscript()).toEqual([
      'Guidance resumed.',
      'Head north along Alder Street. In 100 meters, arrive at Riverside Chemist.',
      'The road should be on your right.',
    ]);
  });

  it('warns of a crossing when it resumes just after the turn onto it', () => {
    const route = createRoute([
      { name: 'Mill Lane', bearingDeg: 0, lengthM: 100 },
      {
        name: 'Quay Road',
        crossedStreetName: 'Mill Lane',
        bearingDeg: 90,
        lengthM: 85,
        features: [{ type: 'crossing', atM: 6 }],
      },
    ]);
    const replay = walkNorth(100, route)
      .walkTo([5, 100])
      .sendInput({ type: 'paused' })
      .sendInput({ type: 'resumed' });

    replay.clearEffects().waitSeconds(1);

    expect(replay.getTranscript()).toEqual([
      'Head east along Quay Road. Unless you already have, cross Mill Lane: audible signal.',
    ]);
  });

  it('gives no instruction on resuming until there is a fix', () => {
    const replay = walkNorth(85).sendInput({ type: 'paused' }).clearEffects();

    replay.accuracyM = null;
    replay.sendInput({ type: 'resumed' }).waitSeconds(10);

    expect(replay.getTranscript()).toEqual([
      'Guidance resumed.',
      'Waiting for your location.',
    ]);
  });
});

describe('a prompt that is due during other speech', () => {
  it('is spoken afterward, with the current distance', () => {
    const replay = walkNorth(60);

    replay.isSpeechBusy = true;
    replay.walkTo([0, 77]);
    replay.isSpeechBusy = false;

    expect(replay.walkTo([0, 82]).getTranscript()).toEqual([
      'Left in 20 meters.',
    ]);
  });

  it('is queued when it is a cue', () => {
    const replay = walkNorth(92);

    replay.isSpeechBusy = true;

    expect(replay.walkTo([0, 100]).getTranscript()).toEqual([
      'At the corner of 5th Avenue, turn left.',
    ]);
  });
});

describe('interrupted speech', () => {
  it('is restated with the current distance', () => {
    const replay = walkNorth(75).sendInput({
      type: 'speechLost',
      outcome: 'interrupted',
    });

    expect(replay.walkTo([0, 82]).getTranscript()).toEqual([
      'In 20 meters, turn left onto 5th Avenue.',
    ]);
  });

  it('is not restated after a newer prompt', () => {
    const replay = walkNorth(84).sendInput({
      type: 'speechLost',
      outcome: 'interrupted',
    });

    expect(replay.walkTo([0, 95]).getTranscript()).toEqual([
      'Turn left in 10 meters.',
    ]);
  });
});
