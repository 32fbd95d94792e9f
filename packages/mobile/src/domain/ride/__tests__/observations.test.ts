import { expect, it } from 'vitest';
import { isOnBoard } from '../selectors';
import { RideReplay } from './RideReplay';
import { createStraightRun, getVehicleState } from './tripFixtures';

it('keeps the vehicle within the bounds when GPS ends during its acceleration', () => {
  const run = createStraightRun({ spacingM: 220, intervalSec: 50 });
  const lastFixSec = run[2].departureSec + 3;
  const replay = new RideReplay({
    run,
    hasGps: timeSec => timeSec <= lastFixSec,
  });

  const { state, timeSec } = replay.advanceTo(lastFixSec + 10);

  expect(isOnBoard(state) && state.position.maxOffsetM).toBeGreaterThan(
    getVehicleState(run, timeSec).point[0]
  );
});
