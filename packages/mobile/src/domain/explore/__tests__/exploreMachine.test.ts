import { describe, expect, it } from 'vitest';
import { getCoordinates } from '../../guidance/__tests__/routeFixtures';
import { createWalk, SPEECH_DURATION_SEC, type Conditions } from './createWalk';
import { createPlace } from './fixtures';

const CAFE = createPlace('Café', [5, 20]);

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

  it('says the category of a stop in a group', () => {
    const walk = createWalk([
      createPlace('Quay Road', [6, 15], 'bus_stop'),
      createPlace('Deli', [6, 10]),
      CAFE,
    ]);

    walk.walkNorth(10);

    expect(walk.getSpeech()).toEqual([
      'On your right: Quay Road bus stop, Deli and Café.',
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

  it('names a place that is within 30 m only during another announcement', () => {
    const walk = createWalk([CAFE, createPlace('Deli', [45, 2])]);
    walk.walkNorth(1);
    walk.walkNorth(1, getCoordinates([20, 2]));

    walk.walkNorth(10);

    expect(walk.getNames()).toEqual(['Café', 'Deli']);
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
