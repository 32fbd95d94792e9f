import type { Leg, StationPath } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { formatConnection, type Connection } from '../formatConnection';
import { context, createRideLeg, LEAVE_AT_MS, WALKING_ROUTE } from './fixtures';

const TEN_MINUTE_PATH: StationPath = {
  type: 'enter',
  station: { name: 'Mill Lane' },
  platformId: 'Mill Lane',
  steps: [],
  durationSec: 600,
};
const AT_RISK_TEXT = 'You may miss Bus 14 to Central, planned for 8:10 AM.';

function formatWithOverrides(overrides: Partial<Connection>): string {
  return formatConnection(
    {
      walkEndMs: LEAVE_AT_MS,
      ride: createRideLeg(),
      legsAfterRide: [],
      ...overrides,
    },
    context
  );
}

describe('formatConnection', () => {
  it('states the departure and the end of the final walk', () => {
    const finalWalk: Leg = {
      type: 'walk',
      route: { ...WALKING_ROUTE, durationSec: 240 },
    };

    expect(formatWithOverrides({ legsAfterRide: [finalWalk] })).toBe(
      'Then take Bus 14 to Central. As planned, it leaves at 8:10 AM, and the route ends at about 8:20 AM.'
    );
  });

  it('adds the exit path to the end time', () => {
    const ride = { ...createRideLeg(), exitPath: TEN_MINUTE_PATH };

    expect(formatWithOverrides({ ride })).toContain('8:26 AM');
  });

  it('warns when the walk ends after the departure', () => {
    expect(formatWithOverrides({ walkEndMs: LEAVE_AT_MS + 600_000 })).toBe(
      AT_RISK_TEXT
    );
  });

  it('warns when the access path ends after the departure', () => {
    const ride = { ...createRideLeg(), accessPath: TEN_MINUTE_PATH };

    expect(formatWithOverrides({ ride })).toBe(AT_RISK_TEXT);
  });
});
