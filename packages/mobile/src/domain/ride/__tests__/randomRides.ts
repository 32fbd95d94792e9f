// Seeded ride scenarios with delays, skipped updates, short rides and loops.

import { randomLcg, randomNormal } from 'd3-random';
import type { RideScenario } from './RideReplay';
import { getLengthM, type Point, type RunCall } from './tripFixtures';

const GPS_ERROR_SIGMA_M = 8;
const GPS_ERROR_CORRELATION = 0.9;
const SKIPPED_UPDATE_PROBABILITY = 0.25;

type RunStop = Pick<RunCall, 'name' | 'point' | 'cornerPoint'>;

function createRandom(seed: number) {
  // Consecutive integer seeds would give nearly equal first values.
  const source = randomLcg((seed * Math.SQRT2) % 1);
  return {
    getNumber: (min: number, max: number) => min + source() * (max - min),
    getInteger: (min: number, max: number) =>
      min + Math.floor(source() * (max - min + 1)),
    getBoolean: (probability: number) => source() < probability,
    getNormal: randomNormal.source(source)(),
  };
}
type Random = ReturnType<typeof createRandom>;

/** Each segment runs east and then north or south around a corner. */
function createLineStops(random: Random, scale: number): RunStop[] {
  let point: Point = [0, 0];
  return Array.from({ length: random.getInteger(4, 7) }, (_value, index) => {
    const cornerPoint: Point = [
      point[0] + scale * random.getNumber(200, 600),
      point[1],
    ];
    point = [
      cornerPoint[0],
      cornerPoint[1] +
        (random.getBoolean(0.4) ? random.getNumber(-300, 300) : 0),
    ];
    return { name: `Stop ${index}`, point, cornerPoint };
  });
}

/** Returns along the same street, calling at the stops 20 m across it. */
function addReturnStops(stops: RunStop[]): RunStop[] {
  const returnStops = stops
    .slice(0, -1)
    .map<RunStop>(({ name, point }, index) => ({
      name: `${name} opposite`,
      point: [point[0], point[1] + 20],
      cornerPoint: stops[index + 1].cornerPoint,
    }));
  return [...stops, ...returnStops.reverse()];
}

/** Circles once and then serves the first stops again. */
function createLoopStops(random: Random, scale: number): RunStop[] {
  const stopCount = random.getInteger(4, 7);
  const radiusM = scale * random.getNumber(280, 500);
  return Array.from({ length: stopCount + 2 }, (_value, index) => {
    const angleRad = (2 * Math.PI * index) / stopCount;
    return {
      name: `Stop ${index % stopCount}`,
      point: [radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad)],
    };
  });
}

function createRun(random: Random, scale: number): RunCall[] {
  let stops = createLineStops(random, scale);
  if (random.getBoolean(0.2)) stops = createLoopStops(random, scale);
  else if (random.getBoolean(0.25)) stops = addReturnStops(stops);

  const speedMps = scale * random.getNumber(4.5, 6.5);
  let scheduledDepartureSec = 120;
  let departureSec = scheduledDepartureSec + random.getNumber(-45, 300);
  return stops.map((stop, index) => {
    const { point, cornerPoint = point } = stop;
    const travelSec =
      index === 0
        ? 0
        : (getLengthM(stops[index - 1].point, cornerPoint) +
            getLengthM(cornerPoint, point)) /
            speedMps +
          10;
    const scheduledArrivalSec = scheduledDepartureSec + travelSec;
    const arrivalSec = departureSec + travelSec * random.getNumber(0.85, 1.4);
    scheduledDepartureSec = scheduledArrivalSec + 15;
    departureSec = arrivalSec + random.getNumber(5, 40);
    return {
      ...stop,
      scheduledArrivalSec,
      scheduledDepartureSec,
      arrivalSec,
      departureSec,
    };
  });
}

function createRide(random: Random, scale = 1) {
  const run = createRun(random, scale);
  const boardingIndex = random.getInteger(0, 2);
  const maxStopCount = run.length - 1 - boardingIndex;
  const stopCount = random.getInteger(
    1,
    random.getBoolean(0.2) ? 1 : maxStopCount
  );
  return { run, boardingIndex, destinationIndex: boardingIndex + stopCount };
}

/** Returns whether each update arrives. At most two consecutive updates are skipped. */
function createDeliveries(random: Random, updateCount: number): boolean[] {
  let skippedCount = 0;
  return Array.from({ length: updateCount }, () => {
    const isSkipped =
      skippedCount < 2 && random.getBoolean(SKIPPED_UPDATE_PROBABILITY);
    skippedCount = isSkipped ? skippedCount + 1 : 0;
    return !isSkipped;
  });
}

/** Positions come every 5 to 20 s, up to 10 s late. Some feeds omit the stop sequence or predictions. */
export function createVehicleScenario(seed: number): RideScenario {
  const random = createRandom(seed);
  const intervalSec = random.getInteger(5, 20);
  const latencySec = random.getInteger(0, 10);
  const hasStopSequence = random.getBoolean(0.7);
  const deliveries = createDeliveries(random, 1000);
  return {
    ...createRide(random),
    hasGps: () => false,
    hasPredictions: random.getBoolean(0.7),
    getVehicleTimeSec: timeSec =>
      intervalSec *
      deliveries.lastIndexOf(
        true,
        Math.max(0, timeSec - latencySec) / intervalSec
      ),
    editTrip: trip =>
      hasStopSequence
        ? trip
        : {
            ...trip,
            vehicle: trip.vehicle && {
              ...trip.vehicle,
              stopSequence: null,
              isAtStop: false,
            },
          },
  };
}

/** Fixes have correlated error and gaps of up to 20 s. There is no realtime data. */
export function createGpsScenario(seed: number): RideScenario {
  const random = createRandom(seed);
  const deliveries = createDeliveries(random, 500);
  const innovationSigmaM =
    GPS_ERROR_SIGMA_M * Math.sqrt(1 - GPS_ERROR_CORRELATION ** 2);
  const advanceError = (errorM: number) =>
    GPS_ERROR_CORRELATION * errorM + innovationSigmaM * random.getNormal();
  let errorM: Point = [0, 0];
  return {
    ...createRide(random),
    hasReportedSpeed: random.getBoolean(0.8),
    hasGps: timeSec => deliveries[Math.floor(timeSec / 10)],
    getGpsErrorM() {
      errorM = [advanceError(errorM[0]), advanceError(errorM[1])];
      return errorM;
    },
  };
}

/** A subway ride that loses GPS and the network for good, on the platform or in the first tunnel. */
export function createUndergroundScenario(seed: number): RideScenario {
  const random = createRandom(seed);
  const ride = createRide(random, 2.5);
  const outageSec =
    ride.run[ride.boardingIndex].departureSec + random.getNumber(-60, 10);
  return {
    ...ride,
    mode: 'subway',
    hasWalkAfter: true,
    hasPredictions: true,
    hasGps: timeSec => timeSec < outageSec,
    getVehicleTimeSec: timeSec => timeSec,
    editTrip: (trip, timeSec) => (timeSec < outageSec ? trip : null),
  };
}
