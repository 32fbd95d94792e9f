import { describe, expect, it } from 'vitest';
import { INITIAL_LINK_STATE } from '../linkMachine';
import {
  OBSTACLE_SENSITIVITIES,
  type LinkState,
  type ObstacleEvent,
} from '../types';
import {
  INITIAL_VIBRATION_STATE,
  reduceVibration,
  type VibrationEffect,
  type VibrationEvent,
} from '../vibrationMachine';

function createObstacle(
  atMs: number,
  zone: ObstacleEvent['zone'] = 'ground',
  distanceCm = 50
): VibrationEvent {
  return { type: 'obstacleDetected', atMs, zone, distanceCm };
}

/** Returns the cane's notifications for an obstacle that stays in range. */
function createObstacleSeries(
  startMs: number,
  endMs: number,
  zone?: ObstacleEvent['zone']
): VibrationEvent[] {
  return Array.from({ length: (endMs - startMs) / 250 }, (_, index) =>
    createObstacle(startMs + index * 250, zone)
  );
}

function createLeftCue(atMs: number): VibrationEvent {
  return { type: 'cueRequested', pattern: 'left', atMs };
}

function collectEffects(
  type: VibrationEffect['type'],
  events: VibrationEvent[],
  link: Partial<LinkState> = {}
) {
  let state = INITIAL_VIBRATION_STATE;
  return events.flatMap(event => {
    const transition = reduceVibration(state, {
      ...event,
      link: { ...INITIAL_LINK_STATE, status: 'connected', ...link },
    });
    state = transition.state;
    return transition.effects
      .filter(effect => effect.type === type)
      .map(effect => ({ ...effect, atMs: event.atMs }));
  });
}

describe('obstacles', () => {
  it.each(OBSTACLE_SENSITIVITIES)(
    'vibrates at level 5 for the head zone at level 1 and sensitivity %s',
    sensitivity => {
      const effects = collectEffects(
        'vibrateCane',
        [createObstacle(0, 'head', 900)],
        { settings: { vibrationLevel: 1, sensitivity } }
      );

      expect(effects).toMatchObject([{ pattern: 'obstacle', level: 5 }]);
    }
  );

  it.each([
    ['near', 100],
    ['medium', 200],
    ['far', 300],
  ] as const)(
    'at sensitivity %s, vibrates for the ground zone up to %i cm',
    (sensitivity, rangeCm) => {
      const events = [
        createObstacle(0, 'ground', rangeCm + 1),
        createObstacle(250, 'ground', rangeCm),
      ];

      const effects = collectEffects('vibrateCane', events, {
        settings: { vibrationLevel: 2, sensitivity },
      });

      expect(effects).toMatchObject([{ level: 2, atMs: 250 }]);
    }
  );

  it('deduplicates a burst and keeps its head-zone event', () => {
    const events = [
      createObstacle(0),
      createObstacle(1),
      createObstacle(2, 'head'),
      createObstacle(3, 'head'),
      createObstacle(4),
    ];

    expect(collectEffects('vibrateCane', events)).toMatchObject([
      { level: 3 },
      { level: 5 },
    ]);
  });

  it('does not wait for a cue', () => {
    expect(
      collectEffects('vibrateCane', [createLeftCue(0), createObstacle(1)])
    ).toMatchObject([{ pattern: 'left' }, { pattern: 'obstacle', atMs: 1 }]);
  });

  it('announces a head-zone obstacle again only after 10 s without one', () => {
    const events = [
      ...createObstacleSeries(0, 20_000, 'head'),
      createObstacle(25_000),
      createObstacle(30_000, 'head'),
    ];

    expect(collectEffects('announceHeadObstacle', events)).toMatchObject([
      { atMs: 0 },
      { atMs: 30_000 },
    ]);
  });

  it('announces a head-zone obstacle directly after a level 5 ground obstacle', () => {
    const effects = collectEffects(
      'announceHeadObstacle',
      [createObstacle(0), createObstacle(1, 'head')],
      { settings: { vibrationLevel: 5, sensitivity: 'far' } }
    );

    expect(effects).toHaveLength(1);
  });
});

describe('cues', () => {
  it.each(['disconnected', 'reconnecting', 'pairing'] as const)(
    'uses the phone while the link is %s',
    status => {
      expect(
        collectEffects('vibratePhone', [createLeftCue(0)], { status })
      ).toMatchObject([{ pattern: 'left' }]);
    }
  );

  it('uses the phone only while the cane plays an obstacle', () => {
    const events = [createObstacle(0), createLeftCue(500), createLeftCue(2000)];

    expect(collectEffects('vibratePhone', events)).toMatchObject([
      { atMs: 500 },
    ]);
  });

  it('does not vibrate the phone for a briefly interrupted turn cue', () => {
    expect(
      collectEffects('vibratePhone', [
        createLeftCue(0),
        ...createObstacleSeries(250, 1000),
      ])
    ).toEqual([]);
  });

  it('plays a turn cue once on the phone when obstacles make the cane discard it', () => {
    expect(
      collectEffects('vibratePhone', [
        createLeftCue(0),
        ...createObstacleSeries(250, 10_000),
      ])
    ).toMatchObject([{ pattern: 'left', atMs: 2000 }]);
  });

  it('does not repeat a turn cue that ended before the obstacle', () => {
    expect(
      collectEffects('vibratePhone', [
        createLeftCue(0),
        ...createObstacleSeries(1000, 10_000),
      ])
    ).toEqual([]);
  });
});
