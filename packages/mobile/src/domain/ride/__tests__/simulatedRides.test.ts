import { beforeAll, describe, expect, it } from 'vitest';
import {
  createGpsScenario,
  createUndergroundScenario,
  createVehicleScenario,
} from './randomRides';
import { RideReplay, type RideScenario } from './RideReplay';

const RIDE_COUNT = 500;
const MIN_LEAD_SEC = 20;
const TRAILING_SEC = 150;

const COUNT_PATTERN = /\b[12] stops? to go/;
const NEXT_PATTERN = /your stop is next/i;
const APPROACH_PATTERN = /Approaching/;
const APPROACH_ESTIMATE_PATTERN = /Listen for its name/;
const ARRIVAL_PATTERN = /This is your stop/;

function simulateRide(scenario: RideScenario, seed: number) {
  const replay = new RideReplay(scenario);
  const { run, destinationIndex } = replay.scenario;
  const { arrivalSec, departureSec } = run[destinationIndex];
  while (
    replay.timeSec < departureSec + TRAILING_SEC &&
    replay.state.status !== 'arrived'
  ) {
    replay.advanceTo(replay.timeSec + 1);
  }
  const alerts = replay.listAlerts();
  return {
    seed,
    arrivalSec,
    previousDepartureSec: run[destinationIndex - 1].departureSec,
    completionSec: replay.state.status === 'arrived' ? replay.timeSec : null,
    listAlerts: (pattern: RegExp) =>
      alerts.filter(({ text }) => pattern.test(text)),
  };
}
type SimulatedRide = ReturnType<typeof simulateRide>;

/** Returns a function that lists the seeds of the rides for which `predicate` is false. */
function setUpRides(createScenario: (seed: number) => RideScenario) {
  let rides: SimulatedRide[];
  beforeAll(() => {
    rides = Array.from({ length: RIDE_COUNT }, (_value, index) =>
      simulateRide(createScenario(index + 1), index + 1)
    );
  });
  return (predicate: (ride: SimulatedRide) => boolean) =>
    rides.filter(ride => !predicate(ride)).map(({ seed }) => seed);
}

function hasOneTimelyCountAlert(ride: SimulatedRide): boolean {
  const alerts = ride.listAlerts(COUNT_PATTERN);
  return (
    alerts.length === 1 && ride.arrivalSec - alerts[0].timeSec >= MIN_LEAD_SEC
  );
}

describe.each([
  ['vehicle positions', createVehicleScenario],
  ['GPS', createGpsScenario],
])(`${RIDE_COUNT} rides with only %s`, (_name, createScenario) => {
  const listFailingSeeds = setUpRides(createScenario);

  it('gives the count alert once, at least 20 s before the stop', () => {
    expect(listFailingSeeds(hasOneTimelyCountAlert)).toEqual([]);
  });

  it('says "Your stop is next" once', () => {
    expect(
      listFailingSeeds(ride => ride.listAlerts(NEXT_PATTERN).length === 1)
    ).toEqual([]);
  });

  it('gives the approach alert once, or its estimate when no position follows the previous stop', () => {
    expect(
      listFailingSeeds(
        ({ listAlerts }) =>
          (listAlerts(APPROACH_PATTERN).length ||
            listAlerts(APPROACH_ESTIMATE_PATTERN).length) === 1
      )
    ).toEqual([]);
  });

  it('needs that estimate in at most 5% of the rides', () => {
    expect(
      listFailingSeeds(ride => ride.listAlerts(APPROACH_PATTERN).length === 1)
        .length
    ).toBeLessThanOrEqual(0.05 * RIDE_COUNT);
  });

  it('never gives the approach alert before the vehicle has left the previous stop', () => {
    expect(
      listFailingSeeds(ride =>
        ride
          .listAlerts(APPROACH_PATTERN)
          .every(({ timeSec }) => timeSec > ride.previousDepartureSec)
      )
    ).toEqual([]);
  });

  it('gives the arrival alert once', () => {
    expect(
      listFailingSeeds(ride => ride.listAlerts(ARRIVAL_PATTERN).length === 1)
    ).toEqual([]);
  });

  it('gives no false warning or correction', () => {
    expect(
      listFailingSeeds(
        ride =>
          ride.listAlerts(/Correction|passed|off the route|without you/)
            .length === 0
      )
    ).toEqual([]);
  });

  it('completes, and only after the vehicle has arrived', () => {
    expect(
      listFailingSeeds(
        ({ completionSec, arrivalSec }) =>
          completionSec !== null && completionSec >= arrivalSec
      )
    ).toEqual([]);
  });
});

describe(`${RIDE_COUNT} rides that lose both sources underground`, () => {
  const listFailingSeeds = setUpRides(createUndergroundScenario);

  it('gives the count alert once, at least 20 s before the stop', () => {
    expect(listFailingSeeds(hasOneTimelyCountAlert)).toEqual([]);
  });

  it.each([NEXT_PATTERN, APPROACH_PATTERN, /You should be at/])(
    'gives the alert %s once',
    pattern => {
      expect(
        listFailingSeeds(ride => ride.listAlerts(pattern).length === 1)
      ).toEqual([]);
    }
  );

  it('marks the approach and the arrival as estimates', () => {
    expect(
      listFailingSeeds(ride =>
        ride
          .listAlerts(/Approaching|You should be at|This is your stop/)
          .every(({ text }) => text.startsWith('Estimate: '))
      )
    ).toEqual([]);
  });

  it('never completes', () => {
    expect(listFailingSeeds(ride => ride.completionSec === null)).toEqual([]);
  });
});
