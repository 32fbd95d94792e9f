import { describe, expect, it } from 'vitest';
import {
  createStopRow,
  createTripFiles,
  DEFAULT_STOP_ROWS,
  formatCsv,
  type FeedFiles,
} from '../../../../../test/gtfsFixtures';
import { registerJourneyScenarios } from './journeyScenarios';

const { planScenario, planLegs } = registerJourneyScenarios();

describe('transfers', () => {
  const connectionFiles = createTripFiles({
    feeder: 'A 08:00, B 08:05',
    after4Min: 'B 08:09, D 08:14',
    after5Min: 'B 08:10, D 08:15',
    after15Min: 'B 08:20, D 08:25',
  });

  function addTransferRule(rule: string): FeedFiles {
    return {
      ...connectionFiles,
      'transfers.txt': `from_stop_id,to_stop_id,transfer_type,min_transfer_time\n${rule}`,
    };
  }

  it('take 5 minutes at one stop', async () => {
    expect(await planLegs({ files: connectionFiles })).toEqual([
      'walk',
      'feeder A-B',
      'after5Min B-D',
      'walk',
    ]);
  });

  it('respect a longer min_transfer_time', async () => {
    expect(await planLegs({ files: addTransferRule('B,B,2,600') })).toContain(
      'after15Min B-D'
    );
  });

  it('are not made where transfers.txt forbids them', async () => {
    expect(await planScenario({ files: addTransferRule('B,B,3,') })).toBeNull();
  });

  it('add a walk leg and its time between two stops', async () => {
    const files = {
      'stops.txt': formatCsv([
        ...DEFAULT_STOP_ROWS,
        createStopRow('B2', [1200, 0]),
      ]),
      ...createTripFiles({
        feeder: 'A 08:00, B 08:05',
        after6Min: 'B2 08:11, D 08:16',
        after9Min: 'B2 08:14, D 08:19',
      }),
    };

    expect(await planLegs({ files })).toEqual([
      'walk',
      'feeder A-B',
      'walk',
      'after9Min B2-D',
      'walk',
    ]);
  });

  it('are not made without guidance between stops on opposite sides of a way', async () => {
    const files = {
      'stops.txt': formatCsv([
        ...DEFAULT_STOP_ROWS,
        createStopRow('north', [1500, 6]),
        createStopRow('south', [1500, -6]),
      ]),
      ...createTripFiles({
        feeder: 'A 08:00, north 08:05',
        connection: 'south 08:15, D 08:20',
      }),
    };

    expect(await planScenario({ files })).toBeNull();
  });

  it('are avoided when a direct ride is only slightly slower', async () => {
    const files = createTripFiles({
      feeder: 'A 08:00, B 08:05',
      connection: 'B 08:10, D 08:15',
      direct: 'A 08:01, D 08:20',
    });

    expect(await planLegs({ files })).toEqual(['walk', 'direct A-D', 'walk']);
  });

  it('are limited to one', async () => {
    const files = createTripFiles({
      first: 'A 08:00, B 08:01',
      second: 'B 08:07, C 08:08',
      third: 'C 08:14, D 08:15',
    });

    expect(await planScenario({ files })).toBeNull();
  });
});
