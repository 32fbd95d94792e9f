import { describe, expect, it } from 'vitest';
import type { Step } from '../../schemas/routes';
import {
  formatRoadSide,
  formatStepInstruction,
  formatStepPreview,
  formatTurnCue,
} from '../formatSteps';
import { context } from './formatContext';

const STEP: Step = {
  index: 1,
  instruction: '',
  maneuver: 'left',
  lat: 0,
  lon: 0,
  offsetM: 50,
  distanceM: 80,
  bearingDeg: 0,
  wayType: 'sidewalk',
  name: 'Mill Lane',
  nameRelation: 'along',
  roadSide: 'right',
  cornerStreetName: null,
  features: [],
};

describe('formatStepInstruction', () => {
  it.each<[Partial<Step>, string]>([
    [{}, 'Turn left onto Mill Lane'],
    [{ index: 0, maneuver: 'straight' }, 'Head north along Mill Lane'],
    [{ nameRelation: 'across' }, 'Turn left to cross Mill Lane'],
    [{ landmark: 'bend' }, 'Turn left along Mill Lane'],
    [{ turnAngleDeg: -140 }, 'Turn left sharply onto Mill Lane'],
    [
      { maneuver: 'u_turn', turnAngleDeg: 170 },
      'Turn around to the right onto Mill Lane',
    ],
    [
      { crossedStreetName: 'Quay Road' },
      'Turn left to cross Quay Road, and continue along Mill Lane',
    ],
    [
      { wayType: 'stairs', nameRelation: 'toward' },
      'Turn left and take the stairs toward Mill Lane',
    ],
    [{ wayType: 'path', name: null }, 'Turn left along the path'],
  ])('formats %o as "%s"', (overrides, expectedText) => {
    expect(formatStepInstruction({ ...STEP, ...overrides }, context)).toBe(
      expectedText
    );
  });
});

describe('formatTurnCue', () => {
  it.each<[Partial<Step>, string]>([
    [
      { cornerStreetName: 'Mill Lane' },
      'At the corner of Mill Lane, turn left.',
    ],
    [{ landmark: 'far_curb' }, 'At the far curb, turn left onto Mill Lane.'],
    [{}, 'At the corner, turn left onto Mill Lane.'],
    [{ maneuver: 'straight' }, 'Continue straight along Mill Lane.'],
  ])('formats %o as "%s"', (overrides, expectedText) => {
    expect(formatTurnCue({ ...STEP, ...overrides }, context)).toBe(
      expectedText
    );
  });
});

describe('prompts before a step', () => {
  it("previews a step in the user's units", () => {
    expect(formatStepPreview(STEP, 30, { ...context, units: 'imperial' })).toBe(
      'In 100 feet, turn left onto Mill Lane.'
    );
  });

  it('omits an unknown road side', () => {
    expect(formatRoadSide({ roadSide: null }, context)).toBeNull();
  });
});

describe('a turn with a branch 30 m before it', () => {
  const step: Step = { ...STEP, turnAngleDeg: -90, passedBranchOffsetsM: [20] };

  it.each([
    [45, 'In 45 meters, take the second path on your left.'],
    [35, 'In 35 meters, turn left onto Mill Lane.'],
    [15, 'In 15 meters, turn left onto Mill Lane.'],
  ])('is previewed from %d m as "%s"', (distanceM, expectedText) => {
    expect(formatStepPreview(step, distanceM, context)).toBe(expectedText);
  });
});
