import { describe, expect, it } from 'vitest';
import { leaveRoute, Replay } from './Replay';
import { createRoute, ONE_TURN_ROUTE } from './routeFixtures';

describe('a wrong turn', () => {
  it('is reported before the off-route rule applies', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo([0, 100]).clearEffects();

    replay.walkTo([0, 140]);

    expect(replay.getTimeline()).toMatchInlineSnapshot(`
      [
        "113 s: You may have missed the turn onto 5th Avenue.",
        "113 s: If so, finish any crossing, then go back about 15 meters, maybe across 5th Avenue.",
        "135 s: Off route. Re-routing.",
      ]
    `);
  });

  it('is followed by the direction of the route after a return', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo([0, 122]).clearEffects();

    replay.walkTo([0, 100], [-15, 100]);

    expect(replay.getTranscript()).toMatchInlineSnapshot(`
      [
        "Back on route. At the corner, head west along 5th Avenue. In 60 meters, arrive at Riverside Chemist.",
        "The road should be on your right.",
      ]
    `);
  });

  it('at a far curb does not lead back across the road after a return', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 100,
        features: [{ type: 'crossing', atM: 86, lengthM: 14 }],
      },
      {
        name: 'Quay Road',
        landmark: 'far_curb',
        bearingDeg: 270,
        lengthM: 100,
      },
    ]);
    const replay = new Replay(route).walkTo([0, 122]).clearEffects();

    replay.walkTo([0, 100]);

    expect(replay.getTranscript()).toMatchInlineSnapshot(`
      [
        "Back on route. At the corner, head west along Quay Road. In 100 meters, arrive at Riverside Chemist.",
      ]
    `);
  });

  it('is not inferred from fixes whose accuracy covers the route', () => {
    const replay = leaveRoute();
    replay.accuracyM = 15;

    expect(replay.walkTo([20, 50]).getEffects('vibrate')).toEqual([]);
  });

  it('is withdrawn with no new direction when the walker has kept advancing', () => {
    const replay = leaveRoute().moveTo([-17, 65], 15).clearEffects();

    replay.moveTo([-17, 85], 20).moveTo([0, 95], 10);

    expect(replay.getTranscript()).toEqual([
      'You seem to be on the route, or beside it.',
    ]);
  });

  it('has no wrong-way warning or mirrored cue when the fixes of a return pass the turn by 10 m', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo([0, 122]).clearEffects();

    replay.walkTo([0, 90], [-20, 90]);

    expect(replay.getTranscript().join(' ')).not.toMatch(/wrong way|left/);
  });

  it('has a wrong-way warning when a return continues 20 m past the turn', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo([0, 122], [0, 80]);

    expect(replay.state.warning).toBe('wrongWay');
  });

  it('to the opposite side is followed by the direction of the route after a return', () => {
    const replay = new Replay(ONE_TURN_ROUTE)
      .walkTo([0, 100], [24, 100])
      .clearEffects();

    replay.walkTo([0, 100]);

    expect(replay.getTranscript()[0]).toMatch(
      /^Back on route\. At the corner, head west/
    );
  });

  it('is not inferred from a drift of 20 m in two minutes', () => {
    const replay = leaveRoute().moveTo([20, 170], 120);

    expect(replay.getEffects('vibrate')).toEqual([]);
  });
});
