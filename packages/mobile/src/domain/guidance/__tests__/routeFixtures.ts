// Builds routes from straight legs. A position is `[eastM, northM]` from a fixed origin.

import {
  encodePolyline,
  getTurnAngleDeg,
  offsetCoordinates,
  WALKING_SPEED_MPS,
  type Coordinates,
  type Feature,
  type Maneuver,
  type Step,
  type WalkingRoute,
} from '@shoreline/shared';

const ORIGIN: Coordinates = { lat: 10, lon: 20 };
const VERTEX_SPACING_M = 5;

const FEATURE_DEFAULTS: Partial<Record<Feature['type'], object>> = {
  crossing: {
    crossedWayType: 'road',
    streetNames: ['Mill Lane'],
    control: 'audible_signal',
    isMajorRoad: true,
    lengthM: 10,
    hasTactilePaving: true,
    hasIsland: null,
    stageNumber: 1,
    stageCount: 1,
  },
  intersection: { streetNames: ['Union Way'] },
  stairs: {
    incline: 'down',
    stepCount: 12,
    hasHandrail: true,
    isEscalator: false,
  },
  elevator: {},
  entrance: { doorType: null },
};

export type Position = [eastM: number, northM: number];

/** `atM` is measured from the start of the leg. */
type FeatureSpec = Partial<Feature> & { type: Feature['type']; atM: number };

export interface LegSpec extends Partial<Omit<Step, 'features'>> {
  bearingDeg: number;
  lengthM: number;
  features?: FeatureSpec[];
}

export function getCoordinates([eastM, northM]: Position): Coordinates {
  return offsetCoordinates(offsetCoordinates(ORIGIN, eastM, 90), northM, 0);
}

function getManeuver(fromBearingDeg: number, toBearingDeg: number): Maneuver {
  const angleDeg = getTurnAngleDeg(fromBearingDeg, toBearingDeg);
  if (angleDeg === 0) return 'straight';
  return angleDeg > 0 ? 'right' : 'left';
}

function createStep(
  { lengthM, features = [], ...fields }: LegSpec,
  start: Coordinates,
  previous?: Step
): Step {
  const offsetM = previous ? previous.offsetM + previous.distanceM : 0;
  return {
    ...start,
    index: previous ? previous.index + 1 : 0,
    instruction: '',
    maneuver: getManeuver(
      previous?.bearingDeg ?? fields.bearingDeg,
      fields.bearingDeg
    ),
    offsetM,
    distanceM: lengthM,
    wayType: 'sidewalk',
    name: null,
    nameRelation: 'along',
    roadSide: null,
    cornerStreetName: null,
    features: features.map(
      ({ atM, ...feature }) =>
        ({
          ...offsetCoordinates(start, atM, fields.bearingDeg),
          ...FEATURE_DEFAULTS[feature.type],
          ...feature,
          offsetM: offsetM + atM,
          note: '',
        }) as Feature
    ),
    ...fields,
  };
}

export function createRoute(
  legs: LegSpec[],
  start: Position = [0, 0]
): WalkingRoute {
  const points = [getCoordinates(start)];
  const steps: Step[] = [];
  const arrivalLeg: LegSpec = { maneuver: 'arrive', bearingDeg: 0, lengthM: 0 };
  for (const leg of [...legs, arrivalLeg]) {
    const legStart = points[points.length - 1];
    steps.push(createStep(leg, legStart, steps[steps.length - 1]));
    const segmentCount = Math.ceil(leg.lengthM / VERTEX_SPACING_M);
    for (let index = 1; index <= segmentCount; index++) {
      points.push(
        offsetCoordinates(
          legStart,
          (leg.lengthM * index) / segmentCount,
          leg.bearingDeg
        )
      );
    }
  }
  const destination = points[points.length - 1];
  const distanceM = steps[steps.length - 1].offsetM;
  return {
    id: 'route',
    origin: points[0],
    destination,
    destPlaceId: null,
    durationSec: Math.round(distanceM / WALKING_SPEED_MPS.normal),
    distanceM,
    polyline: encodePolyline(points),
    steps,
    arrival: {
      ...destination,
      side: 'right',
      distanceM: 6,
      isEntranceMapped: true,
      doorType: null,
    },
    hasTransit: false,
    crossingCount: 0,
    crossingCountByControl: {
      audible_signal: 0,
      vibrating_signal: 0,
      signal: 0,
      marked: 0,
      unmarked: 0,
      unknown: 0,
    },
    stairsCount: 0,
    turnCount: legs.length - 1,
    viaName: null,
    profile: 'easiest_crossings',
    labels: [],
  };
}

/** 100 m north on Alder Street, then 60 m west on 5th Avenue. */
export const ONE_TURN_ROUTE = createRoute([
  { name: 'Alder Street', bearingDeg: 0, lengthM: 100, roadSide: 'right' },
  {
    name: '5th Avenue',
    bearingDeg: 270,
    lengthM: 60,
    roadSide: 'right',
    cornerStreetName: '5th Avenue',
  },
]);

/** 300 m north on Alder Street. */
export const STRAIGHT_ROUTE = createRoute([
  { name: 'Alder Street', bearingDeg: 0, lengthM: 300, roadSide: 'right' },
]);
