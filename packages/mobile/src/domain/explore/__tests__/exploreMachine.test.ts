import type { Place } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { getCoordinates } from '../../guidance/__tests__/routeFixtures';
import type { LocationFix } from '../../location/types';
import type { WithoutTimestamp } from '../../transition';
import {
  INITIAL_EXPLORE_STATE,
  reduceExplore,
  type ExploreEffect,
  type ExploreEvent,
} from '../exploreMachine';
import { createPlace } from './fixtures';

const SPEECH_DURATION_SEC = 3;
const CAFE = createPlace('Café', [5, 20]);

interface Conditions extends Partial<LocationFix> {
  isMuted?: boolean;
  wasSpoken?: boolean;
}

/** Simulates a user on a north-south street with Explore on. */
function createWalk(places: Place[]) {
  let state = INITIAL_EXPLORE_STATE;
  let nowSec = 0;
  let northM = 0;
  const effects: (ExploreEffect & { atSec: number })[] = [];
  const getAnnouncements = () =>
    effects.filter(effect => effect.type === 'announcePlace');

  function sendEvent(event: WithoutTimestamp<ExploreEvent>): void {
    const transition = reduceExplore(state, { ...event, nowMs: nowSec * 1000 });
    state = transition.state;
    effects.push(
      ...transition.effects.map(effect => ({ ...effect, atSec: nowSec }))
    );
  }

  function advanceSeconds(
    durationSec: number,
    velocityMps: number,
    { isMuted = false, wasSpoken = true, ...fixFields }: Conditions = {}
  ): void {
    const directionDeg = velocityMps > 0 ? 0 : 180;
    const courseDeg = velocityMps === 0 ? null : directionDeg;
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
      nowSec += 1;
      northM += velocityMps;
      if (
        getAnnouncements().some(
          ({ atSec }) => atSec + SPEECH_DURATION_SEC === nowSec
        )
      )
        sendEvent({ type: 'announcementEnded', wasSpoken });
      const fix = {
        ...getCoordinates([0, northM]),
        accuracyM: 5,
        courseDeg,
        speedMps: Math.abs(velocityMps),
        timestampMs: nowSec * 1000,
        ...fixFields,
      };
      sendEvent({ type: 'tick' });
      sendEvent({
        type: 'fixReceived',
        fix,
        headingDeg: courseDeg,
        places,
        isMuted,
        verbosity: 'normal',
      });
    }
  }

  sendEvent({ type: 'enabled' });
  return {
    sendEvent,
    getAnnouncements,
    getNames: () => getAnnouncements().map(({ place }) => place.name),
    getSwitchOffs: () =>
      effects.filter(({ type }) => type === 'announceSwitchOff'),
    setClockBack(durationSec: number): void {
      nowSec -= durationSec;
    },
    walkNorth: (distanceM: number, conditions?: Conditions) =>
      advanceSeconds(distanceM, 1, conditions),
    walkSouth: (distanceM: number) => advanceSeconds(distanceM, -1),
    waitSeconds: (durationSec: number, conditions?: Conditions) =>
      advanceSeconds(durationSec, 0, conditions),
  };
}

describe('announcements', () => {
  it('announces a place once, when it comes within 30 m', () => {
    const walk = createWalk([
      createPlace('Near', [0, 50.5]),
      createPlace('Far', [31, 50]),
    ]);

    walk.walkNorth(100);

    expect(walk.getAnnouncements()).toMatchObject([
      { place: { name: 'Near' }, atSec: 21 },
    ]);
  });

  it('waits 5 s between two announcements', () => {
    const walk = createWalk([
      CAFE,
      createPlace('Second', [5, 22]),
      createPlace('Third', [5, 24]),
    ]);

    walk.walkNorth(30);

    expect(walk.getAnnouncements().map(({ atSec }) => atSec)).toEqual([
      1, 9, 17,
    ]);
  });

  it('waits 5 s after other speech', () => {
    const walk = createWalk([CAFE]);

    walk.sendEvent({ type: 'otherSpeechEnded' });
    walk.walkNorth(10);

    expect(walk.getAnnouncements()).toMatchObject([{ atSec: 5 }]);
  });

  it('prefers a place ahead to a nearer one at the side, and drops the one that is then passed', () => {
    const walk = createWalk([
      createPlace('Beside', [12, 2]),
      createPlace('Ahead', [2, 18]),
    ]);

    walk.walkNorth(40);

    expect(walk.getNames()).toEqual(['Ahead']);
  });

  it('ranks a stop before a nearer café, and an office after it', () => {
    const walk = createWalk([
      createPlace('Office', [5, 18], 'office'),
      CAFE,
      createPlace('Stop', [5, 25], 'bus_stop'),
    ]);

    walk.walkNorth(30);

    expect(walk.getNames()).toEqual(['Stop', 'Café', 'Office']);
  });

  it('does not announce a passed place when the walker stops', () => {
    const walk = createWalk([CAFE]);
    walk.walkNorth(30, { isMuted: true });

    walk.waitSeconds(60);

    expect(walk.getNames()).toEqual([]);
  });

  it('does not announce a passed place when a displacement is confirmed after the stop', () => {
    const walk = createWalk([CAFE]);
    walk.walkNorth(40, { isMuted: true });

    walk.waitSeconds(60);

    expect(walk.getNames()).toEqual([]);
  });

  it('announces at most two places while the user stands still', () => {
    const walk = createWalk(
      [10, 12, 14, 16].map(northM => createPlace(`Shop ${northM}`, [5, northM]))
    );

    walk.waitSeconds(120);

    expect(walk.getNames()).toEqual(['Shop 10', 'Shop 12']);
  });

  it('does not repeat a place while the user is stationary', () => {
    const walk = createWalk([CAFE]);

    walk.waitSeconds(1800);

    expect(walk.getNames()).toEqual(['Café']);
  });

  it.each<Conditions>([
    { isMuted: true },
    { accuracyM: 60 },
    { speedMps: 9 },
    { timestampMs: -10_000 },
  ])('announces nothing with %j', conditions => {
    const walk = createWalk([CAFE]);

    walk.walkNorth(40, conditions);

    expect(walk.getNames()).toEqual([]);
  });
});

describe('suppression', () => {
  it.each([
    [599, 1],
    [600, 2],
  ])(
    '%i s after the speech ended, has announced the place %i times',
    (elapsedSec, expectedCount) => {
      const walk = createWalk([CAFE]);
      walk.walkNorth(1 + SPEECH_DURATION_SEC);
      walk.waitSeconds(elapsedSec - 1);

      walk.walkNorth(1);

      expect(walk.getNames()).toHaveLength(expectedCount);
    }
  );

  it('does not start for an interrupted announcement', () => {
    const walk = createWalk([CAFE]);
    walk.walkNorth(5, { wasSpoken: false });

    walk.walkNorth(30);

    expect(walk.getNames()).toEqual(['Café', 'Café']);
  });

  it('does not start for a place that was passed without an announcement', () => {
    const walk = createWalk([CAFE]);
    walk.walkNorth(60, { isMuted: true });

    walk.walkSouth(60);

    expect(walk.getNames()).toEqual(['Café']);
  });

  it('persists when Explore is disabled and enabled', () => {
    const walk = createWalk([CAFE]);
    walk.walkNorth(5);

    walk.sendEvent({ type: 'disabled' });
    walk.sendEvent({ type: 'enabled' });
    walk.walkNorth(20);

    expect(walk.getNames()).toEqual(['Café']);
  });
});

describe('automatic switch-off', () => {
  it('treats jitter and brief jumps as no movement', () => {
    const walk = createWalk([]);

    for (let minute = 0; minute < 61; minute += 1) {
      walk.waitSeconds(25, {
        ...getCoordinates([12, 0]),
        speedMps: 0.8,
        courseDeg: 90,
      });
      walk.waitSeconds(25, getCoordinates([-12, 0]));
      walk.waitSeconds(10, getCoordinates([0, 150]));
    }

    expect(walk.getSwitchOffs()).toMatchObject([
      { cause: 'inactivity', atSec: 3600 },
    ]);
  });

  it('treats a lasting offset within the reported accuracy as no movement', () => {
    const walk = createWalk([]);
    walk.waitSeconds(1800);

    walk.waitSeconds(1800, { ...getCoordinates([70, 0]), accuracyM: 65 });

    expect(walk.getSwitchOffs()).toHaveLength(1);
  });

  it.each([5, 2000])(
    'restarts the 60 minutes after a walk from a first fix with accuracyM=%i',
    accuracyM => {
      const walk = createWalk([]);
      walk.waitSeconds(3000, { accuracyM });

      walk.walkNorth(60);
      walk.waitSeconds(3500);

      expect(walk.getSwitchOffs()).toEqual([]);
    }
  );
});
