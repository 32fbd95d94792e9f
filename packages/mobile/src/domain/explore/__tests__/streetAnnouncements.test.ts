import { expect, it } from 'vitest';
import { getCoordinates } from '../../guidance/__tests__/routeFixtures';
import { createWalk, type Conditions } from './createWalk';
import { createCrossing, createPlace, createStreetMap } from './fixtures';

const MILL_LANE_TEXT =
  'Mill Lane in 20 meters. Four-way with Alder Street, traffic lights.';

it.each<Conditions>([{}, { speedMps: null, courseDeg: null }])(
  'announces the intersection ahead once, with fix fields %j',
  conditions => {
    const walk = createWalk([], createStreetMap());

    walk.walkNorth(150, conditions);

    expect(walk.getSpeech()).toEqual([MILL_LANE_TEXT]);
  }
);

it('announces an intersection again after a reversal 30 m beyond it', () => {
  const walk = createWalk([], createStreetMap());
  walk.walkNorth(130);

  walk.walkSouth(20);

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

it('names every street of an intersection to a walker who follows no block', () => {
  const walk = createWalk([], { ...createStreetMap(), blocks: [] });

  walk.walkNorth(80);

  expect(walk.getSpeech()).toEqual([
    'Alder Street and Mill Lane in 20 meters. Four-way, traffic lights.',
  ]);
});

it('announces an intersection earlier and with no distance when accuracyM is 20', () => {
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

it('adds a condition just after an intersection, where a turn would not show yet', () => {
  const crossings = [createCrossing('Dock Lane', [0, 135])];
  const walk = createWalk([], { ...createStreetMap(), crossings });

  walk.walkNorth(120);

  expect(walk.getSpeech().at(-1)).toBe(
    'Dock Lane crossing in 20 meters, unless you turned, no lights mapped.'
  );
});

it.each([
  ['the shops', 90, ['Deli']],
  ['Mill Lane', 0, []],
  ['Alder Street', 270, []],
])(
  'to a user who stops at a corner and faces %s (%i degrees), names %j',
  (_target, compassDeg, expectedNames) => {
    const walk = createWalk([createPlace('Deli', [5, 95])], createStreetMap());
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

it('interrupts a place for a curb that is close, and names it again afterwards', () => {
  const walk = createWalk([createPlace('Deli', [0, 104.5])], createStreetMap());
  walk.walkNorth(75);

  walk.walkNorth(2, getCoordinates([0, 88]));
  expect(walk.getAnnouncements().at(-1)).toMatchObject({
    announcement: { type: 'approach' },
    atSec: 77,
  });

  walk.walkNorth(45);
  expect(walk.getNames()).toEqual(['Deli', 'Deli']);
});

it('does not announce a nearby junction of another street', () => {
  const streets = createStreetMap();
  streets.intersections.push({
    ...createCrossing('Dock Lane', [10, 50]),
    arms: [0, 90, 180].map(bearingDeg => ({ name: 'Dock Lane', bearingDeg })),
  });
  const walk = createWalk([], streets);

  walk.walkNorth(70);

  expect(walk.getSpeech()).toEqual([]);
});
