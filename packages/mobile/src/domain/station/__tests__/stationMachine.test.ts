import {
  offsetCoordinates,
  type FormatContext,
  type ServiceAlert,
} from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { createAppTranslator } from '../../../i18n';
import type { LocationFix } from '../../location/types';
import { formatSpokenStep } from '../formatSteps';
import {
  canReopenExit,
  createStationState,
  isFinished,
  reduceStation,
} from '../stationMachine';
import type { StationCommand, StationPlan, StationState } from '../types';

const format: FormatContext = {
  t: createAppTranslator().t,
  units: 'metric',
  verbosity: 'normal',
};
const CENTER = { lat: 45, lon: 10 };
const PLAN: StationPlan = {
  legIndex: 0,
  platformCode: '2',
  path: {
    type: 'change',
    station: { name: 'Hub' },
    platformId: 'test:P2',
    durationSec: 180,
    steps: [
      { type: 'walkway', distanceM: 24, sign: 'Red Line - Airport | Exit' },
      {
        type: 'stairs',
        direction: 'down',
        stairCount: 20,
        endsOnPlatform: true,
      },
      { type: 'stairs' },
      { type: 'elevator', direction: 'up', levelName: 'Lobby' },
    ],
  },
};

function createContext(nowMs: number) {
  return { format, hasCane: false, nowMs, wallTimeMs: nowMs };
}

/** Sends `commands` at intervals of `intervalMs`. */
function sendCommands(commands: StationCommand[], intervalMs = 5000) {
  return commands.reduce(
    (state, type, index) =>
      reduceStation(state, { type, ...createContext(index * intervalMs) })
        .state,
    createStationState(PLAN)
  );
}

describe('formatSpokenStep', () => {
  it.each([
    [0, 'Walk 25 meters. Sign: Red Line, Airport, Exit. Leads to stairs down.'],
    [
      1,
      'Stairs down, 20 steps. Leads onto a platform, but not yours yet. Keep clear of the edge.',
    ],
    [2, 'Stairs. Up or down is not mapped. Leads to an elevator up.'],
    [3, 'Elevator up to Lobby. Leads to platform 2.'],
  ])('formats step %i as "%s"', (stepIndex, expectedText) => {
    expect(formatSpokenStep(PLAN, stepIndex, format)).toBe(expectedText);
  });

  it('warns of an outage that can concern the step', () => {
    const steps = [
      { type: 'elevator' as const, outageHeader: 'Elevator 8 is closed.' },
    ];

    expect(
      formatSpokenStep({ ...PLAN, path: { ...PLAN.path, steps } }, 0, format)
    ).toBe(
      'Elevator. It may be out of service. Alert: Elevator 8 is closed. Leads to platform 2.'
    );
  });
});

describe('an alert that arrives after planning', () => {
  const announcedState = sendCommands(['nextRequested']);

  function sendAlert(state: StationState, fields: Partial<ServiceAlert> = {}) {
    const alert: ServiceAlert = {
      id: 'test:1',
      header: 'Elevator 8 is closed',
      description: '',
      effect: 'accessibility_issue',
      stopIds: ['test:P2'],
      ...fields,
    };
    return reduceStation(state, {
      type: 'alertsReceived',
      alerts: [alert],
      ...createContext(0),
    });
  }

  it('is spoken with the elevator step', () => {
    const { state } = sendAlert(announcedState);

    expect(formatSpokenStep(state, 3, format)).toContain(
      'It may be out of service. Alert: Elevator 8 is closed.'
    );
  });

  it('gives one notice during the steps', () => {
    const { state, effects } = sendAlert(announcedState);

    expect([...effects, ...sendAlert(state).effects]).toMatchObject([
      {
        request: {
          text: 'The way through Hub uses an elevator that may be out of service.',
        },
      },
    ]);
  });

  it.each<Partial<ServiceAlert>>([
    { stopIds: ['test:P1'] },
    { header: 'Escalator 4 is closed' },
    { effect: 'detour' },
  ])('changes no step with %j', fields => {
    expect(sendAlert(announcedState, fields).state).toBe(announcedState);
  });
});

describe('the step index', () => {
  it('increases with each Next', () => {
    expect(sendCommands(['nextRequested', 'nextRequested']).stepIndex).toBe(2);
  });

  it('increases once for a double press', () => {
    expect(
      sendCommands(['nextRequested', 'nextRequested'], 300).stepIndex
    ).toBe(1);
  });

  it('does not go below 0', () => {
    expect(sendCommands(['previousRequested']).stepIndex).toBe(0);
  });

  it('returns to the last step after the end', () => {
    expect(sendCommands(['endReported', 'previousRequested']).stepIndex).toBe(
      3
    );
  });
});

it('discards the steps when the platform changes', () => {
  const { state } = reduceStation(createStationState(PLAN), {
    type: 'platformChanged',
    ...createContext(0),
  });

  expect(state.path.steps).toEqual([]);
});

describe('a fix on the way out of a station without a signal', () => {
  function receiveFix(state: StationState, distanceM: number, accuracyM = 10) {
    const fix = {
      ...offsetCoordinates(CENTER, distanceM, 0),
      accuracyM,
    } as LocationFix;
    const area = { center: CENTER, radiusM: 100, hasSignal: false };
    return reduceStation(
      { ...state, area },
      { type: 'fixReceived', fix, ...createContext(0) }
    ).state;
  }

  it('finishes steps that the user has ignored', () => {
    expect(isFinished(receiveFix(sendCommands([]), 50))).toBe(true);
  });

  it('is ignored when it is inaccurate', () => {
    expect(isFinished(receiveFix(sendCommands([]), 500, 40))).toBe(false);
  });

  it.each([
    [50, false],
    [150, true],
  ])('at %i m after a Next gives isFinished %s', (distanceM, expected) => {
    expect(
      isFinished(receiveFix(sendCommands(['nextRequested']), distanceM))
    ).toBe(expected);
  });
});

it.each([
  ['near the station', true, 50, 6000],
  ['beyond the station', false, 150, 6000],
  ['from before the last step', true, 3000, 4000],
])(
  'with a last fix %s, canReopenExit is %s',
  (_title, expected, distanceM, timestampMs) => {
    const state = {
      ...sendCommands(['nextRequested', 'endReported']),
      area: { center: CENTER, radiusM: 100, hasSignal: false },
    };
    const fix = {
      ...offsetCoordinates(CENTER, distanceM, 0),
      accuracyM: 10,
      timestampMs,
    } as LocationFix;

    expect(canReopenExit(state, fix)).toBe(expected);
  }
);
