import { describe, expect, it } from 'vitest';
import type { CrossingFeature } from '../../schemas/features';
import {
  formatFeatureDetail,
  formatFeatureSentence,
  isFeatureSpoken,
} from '../formatFeatures';
import { context } from './formatContext';

const CROSSING: CrossingFeature = {
  type: 'crossing',
  lat: 0,
  lon: 0,
  offsetM: 0,
  note: '',
  crossedWayType: 'road',
  streetNames: ['Mill Lane'],
  control: 'audible_signal',
  lengthM: 8,
  hasTactilePaving: true,
  hasIsland: true,
  stageNumber: 1,
  stageCount: 2,
};

describe('feature text', () => {
  it('speaks the note of a feature of type other', () => {
    const feature = {
      ...CROSSING,
      type: 'other',
      note: 'Steep ramp.',
    } as const;

    expect(formatFeatureSentence(feature, 21, context)).toBe(
      'Steep ramp in 20 meters.'
    );
  });

  it.each([
    [
      'brief',
      'Crossing in 20 meters: Mill Lane, audible signal, stage 1 of 2.',
    ],
    [
      'detailed',
      'Crossing in 20 meters: Mill Lane, audible signal, stage 1 of 2, tactile paving, traffic island.',
    ],
  ] as const)(
    'speaks a crossing at %s verbosity',
    (verbosity, expectedText) => {
      expect(
        formatFeatureSentence(CROSSING, 21, { ...context, verbosity })
      ).toBe(expectedText);
    }
  );

  it.each([
    ['brief', 'Slip lane crossing: marked, bike lane first.'],
    [
      'normal',
      'Slip lane crossing: marked, bike lane first, at a junction with traffic lights, push button, flush near curb.',
    ],
    [
      'detailed',
      'Slip lane crossing: marked, bike lane first, at a junction with traffic lights, push button, flush near curb, lowered far curb, tactile paving at the near curb, 1 lane, about 4 meters wide, one-way traffic from your left, bikes both ways.',
    ],
  ] as const)(
    'selects the details for %s verbosity',
    (verbosity, expectedText) => {
      const crossing: CrossingFeature = {
        ...CROSSING,
        streetNames: [],
        control: 'marked',
        stageCount: 1,
        hasIsland: null,
        hasTactilePaving: null,
        isSlipLane: true,
        isAtSignalJunction: true,
        hasPushButton: true,
        cyclewayPosition: 'near',
        nearCurb: { height: 'flush', hasTactilePaving: true },
        farCurb: { height: 'lowered' },
        laneCount: 1,
        widthM: 4.2,
        trafficSide: 'left',
        hasContraflowBicycles: true,
      };

      expect(
        formatFeatureSentence(crossing, null, { ...context, verbosity })
      ).toBe(expectedText);
    }
  );

  it('names the curb between two stages as the island', () => {
    expect(
      formatFeatureDetail(
        { ...CROSSING, farCurb: { height: 'flush' } },
        context
      )
    ).toContain('flush island curb');
  });

  it('formats an untagged crossing as "Crossing"', () => {
    const crossing: CrossingFeature = {
      ...CROSSING,
      streetNames: [],
      control: 'unknown',
      stageCount: 1,
    };

    expect(formatFeatureSentence(crossing, null, context)).toBe('Crossing.');
  });

  it('writes a short detail line', () => {
    expect(formatFeatureDetail({ ...CROSSING, stageCount: 1 }, context)).toBe(
      'Mill Lane · audible signal'
    );
  });

  it('speaks crossings but not intersections at brief verbosity', () => {
    const features = [CROSSING, { ...CROSSING, type: 'intersection' as const }];

    expect(features.map(feature => isFeatureSpoken(feature, 'brief'))).toEqual([
      true,
      false,
    ]);
  });
});
