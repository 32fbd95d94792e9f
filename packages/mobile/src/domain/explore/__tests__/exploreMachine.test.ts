import type { Place, StreetMap } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { getCoordinates } from '../../guidance/__tests__/routeFixtures';
import type { LocationFix } from '../../location/types';
import type { WithoutTimestamp } from '../../transition';
import { INITIAL_EXPLORE_STATE, reduceExplore } from '../exploreMachine';
import { formatAnnouncement } from '../formatAnnouncement';
import type { ExploreEffect, ExploreEvent } from '../types';
import {
  createCrossing,
  createPlace,
  createStreetMap,
  FORMAT,
} from './fixtures';

const SPEECH_DURATION_SEC = 3;
const CAFE = createPlace('Café', [5, 20]);

interface Conditions extends Partial<LocationFix> {
  isMuted?: boolean;
  wasSpoken?: boolean;
  hasSignal?: boolean;
  compassDeg?: number;
}

/** Simulates a user on a north-south street with Explore on. */
function createWalk(places: Place[], streets?: StreetMap) {
  let state = INITIAL_EXPLORE_STATE;
  let nowSec = 0;
  let northM = 0;
  const effects: (ExploreEffect & { atSec: number })[] = [];
  const getAnnouncements = () =>
    effects.filter(effect => effect.type === 'announce');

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
    {
      isMuted = false,
      wasSpoken = true,
      hasSignal = true,
      compassDeg,
      ...fixFields
    }: Conditions = {}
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
      sendEvent({ type: 'tick', canReportGps: true });
      if (!hasSignal) continue;
      sendEvent({
        type: 'fixReceived',
        fix,
        headingDeg: compassDeg ?? fix.courseDeg,
        places,
        streets,
        isMuted,
        verbosity: 'normal',
      });
    }
  }

  sendEvent({ type: 'enabled' });
  return {
    sendEvent,
    getAnnouncements,
    getNames: () =>
      getAnnouncements().flatMap(({ announcement }) =>
        announcement.type === 'places'
          ? announcement.places.map(({ name }) => name)
          : []
      ),
    getSpeech: () =>
      getAnnouncements().map(({ announcement }) =>
        formatAnnouncement(announcement, FORMAT)
      ),
    getSwitchOffs: () =>
      effects.filter(({ type }) => type === 'announceSwitchOff'),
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
      { announcement: { places: [{ name: 'Near' }] }, atSec: 21 },
    ]);
  });

  it('waits 3 s between two announcements', () => {
    const walk = createWalk([CAFE, createPlace('Second', [5, 22])]);

    walk.walkNorth(30);

    expect(walk.getAnnouncements().map(({ atSec }) => atSec)).toEqual([1, 7]);
  });

  it('waits 3 s after other speech', () => {
    const walk = createWalk([CAFE]);

    walk.sendEvent({ type: 'otherSpeechEnded' });
    walk.walkNorth(10);

    expect(walk.getAnnouncements()).toMatchObject([{ atSec: 3 }]);
  });

  it('groups three or more places by side', () => {
    const walk = createWalk([
      createPlace('Books', [-15, 15]),
      createPlace('Deli', [6, 10]),
      CAFE,
    ]);

    walk.walkNorth(10);

    expect(walk.getSpeech()).toEqual([
      'On your right: Deli and Café; on your left: Books.',
    ]);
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

  it('counts the places that went out of range unspoken', () => {
    const walk = createWalk([CAFE, createPlace('Deli', [6, 10])]);
    walk.walkNorth(90, { isMuted: true });

    walk.walkNorth(30);

    expect(walk.getSpeech()).toEqual(['Skipped 2 places.']);
  });

  it.each([
    [60, "Café, 10 meters, 5 o'clock."],
    [360, 'Café, 10 meters, southeast.'],
  ])(
    '%i s after a stop with no compass, says "%s" of a passed place',
    (stopSec, expectedText) => {
      const walk = createWalk([CAFE]);
      walk.walkNorth(30, { isMuted: true });
      walk.waitSeconds(stopSec, { isMuted: true });

      walk.waitSeconds(10);

      expect(walk.getSpeech()).toEqual([expectedText]);
    }
  );

  it('names every place in range of a stationary user', () => {
    const places = Array.from({ length: 12 }, (_, index) =>
      createPlace(`Shop ${index}`, [5, 4 * index - 24])
    );
    const walk = createWalk(places);

    walk.waitSeconds(60);

    expect(walk.getNames()).toHaveLength(places.length);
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

describe('intersections', () => {
  const MILL_LANE_TEXT =
    'Mill Lane in 20 meters. Four-way with Alder Street, traffic lights.';

  it.each<Conditions>([{}, { speedMps: null, courseDeg: null }])(
    'announces the one ahead once, with fix fields %j',
    conditions => {
      const walk = createWalk([], createStreetMap());

      walk.walkNorth(150, conditions);

      expect(walk.getSpeech()).toEqual([MILL_LANE_TEXT]);
    }
  );

  it('announces it again on the way back', () => {
    const walk = createWalk([], createStreetMap());
    walk.walkNorth(168);

    walk.walkSouth(60);

    expect(walk.getSpeech()).toEqual([MILL_LANE_TEXT, MILL_LANE_TEXT]);
  });

  it('gives no direction for drift within the accuracy of the fixes', () => {
    const walk = createWalk([], createStreetMap());

    for (let northM = 60; northM <= 80; northM += 1)
      walk.waitSeconds(1, {
        ...getCoordinates([0, northM]),
        accuracyM: 15,
        speedMps: null,
      });

    expect(walk.getSpeech()).toEqual([
      'Near the corner of Alder Street and Mill Lane. Four-way, traffic lights.',
    ]);
  });

  it('names all of its streets to a walker who follows no block', () => {
    const walk = createWalk([], { ...createStreetMap(), blocks: [] });

    walk.walkNorth(80);

    expect(walk.getSpeech()).toEqual([
      'Alder Street and Mill Lane in 20 meters. Four-way, traffic lights.',
    ]);
  });

  it('announces it earlier and with no distance when accuracyM is 20', () => {
    const walk = createWalk([], createStreetMap());

    walk.walkNorth(65, { accuracyM: 20 });

    expect(walk.getSpeech()).toEqual([
      expect.stringMatching(/^Mill Lane just ahead\./),
    ]);
  });

  it('announces a crossing between intersections', () => {
    const crossings = [createCrossing('Alder Street', [-6, 45])];
    const walk = createWalk([], { ...createStreetMap(), crossings });

    walk.walkNorth(60);

    expect(walk.getSpeech()).toEqual([
      'Alder Street crossing in 20 meters, no lights mapped.',
    ]);
  });

  it('announces an intersection and its crossings once', () => {
    const crossings = [90, 110, 118].map(northM =>
      createCrossing('Alder Street', [-6, northM])
    );
    const walk = createWalk([], { ...createStreetMap(), crossings });

    walk.walkNorth(150);

    expect(walk.getSpeech()).toEqual([MILL_LANE_TEXT]);
  });

  it('delays the next announcement until the walker has left the corners', () => {
    const crossings = [createCrossing('Dock Lane', [0, 126])];
    const walk = createWalk([], { ...createStreetMap(), crossings });

    walk.walkNorth(120);

    expect(walk.getAnnouncements()).toMatchObject([{}, { atSec: 111 }]);
  });

  it.each([
    ['the shops', 90, ['Deli']],
    ['Mill Lane', 0, []],
    ['Alder Street', 270, []],
  ])(
    'to a user who stops at a corner and faces %s (%i degrees), names %j',
    (_target, compassDeg, expectedNames) => {
      const walk = createWalk(
        [createPlace('Deli', [5, 95])],
        createStreetMap()
      );
      walk.walkNorth(94, { isMuted: true });

      walk.waitSeconds(10, { compassDeg });

      expect(walk.getNames()).toEqual(expectedNames);
    }
  );

  it('names a place after a 30 s stop at a corner without lights', () => {
    const walk = createWalk([createPlace('Deli', [5, 222])], createStreetMap());
    walk.walkNorth(194);

    walk.waitSeconds(40);

    expect(walk.getAnnouncements().at(-1)).toMatchObject({
      announcement: { type: 'places' },
      atSec: 225,
    });
  });

  it('keeps a place for the far side, also during a wait at the curb', () => {
    const walk = createWalk([createPlace('Deli', [5, 120])], createStreetMap());

    walk.walkNorth(95);
    walk.waitSeconds(120);
    walk.walkNorth(15);
    expect(walk.getNames()).toEqual([]);

    walk.walkNorth(10);
    expect(walk.getNames()).toEqual(['Deli']);
  });
});

describe('GPS signal', () => {
  it.each<[Conditions, string]>([
    [{ accuracyM: 60 }, 'GPS signal is weak.'],
    [{ hasSignal: false }, 'GPS signal lost.'],
  ])(
    'with %j, says "%s" once and then reports the recovery',
    (conditions, expectedText) => {
      const walk = createWalk([]);

      walk.walkNorth(120, conditions);
      walk.walkNorth(20);

      expect(walk.getSpeech()).toEqual([
        expect.stringContaining(expectedText),
        'GPS signal is back. Explore continues.',
      ]);
    }
  );

  it('is the cause of the switch-off after an hour without a fix', () => {
    const walk = createWalk([]);

    walk.walkNorth(3600, { hasSignal: false });

    expect(walk.getSwitchOffs()).toMatchObject([{ cause: 'noSignal' }]);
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
