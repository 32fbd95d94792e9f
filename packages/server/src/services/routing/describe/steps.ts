import {
  getTurnSide,
  getWayAtOffset,
  type Feature,
  type Maneuver,
  type Step,
} from '@shoreline/shared';
import { MIN_U_TURN_DEG } from './findCrossings';
import {
  findLandmark,
  findPassedBranches,
  type LandmarkContext,
} from './landmarks';
import type { StepPoint } from './stepPoints';
import { getPathBearingDeg, getPathPosition } from './walkedPath';

const MAX_SLIGHT_TURN_DEG = 55;
const MIN_BEARING_LENGTH_M = 2;
const MAX_BEARING_LENGTH_M = 15;

function classifyTurn({ angleDeg, crossingSide }: StepPoint): Maneuver {
  const magnitudeDeg = Math.abs(angleDeg);
  if (magnitudeDeg === 0) return 'straight';
  if (crossingSide || magnitudeDeg >= MIN_U_TURN_DEG) return 'u_turn';
  const side = getTurnSide(angleDeg);
  return magnitudeDeg <= MAX_SLIGHT_TURN_DEG ? `slight_${side}` : side;
}

function createStep(
  surroundings: LandmarkContext,
  stepPoints: StepPoint[],
  index: number
): Step {
  const { path } = surroundings;
  const stepPoint = stepPoints[index];
  const { way, angleDeg } = stepPoint;
  const { lat, lon, offsetM } = getPathPosition(path, stepPoint.offsetM);
  const endOffsetM = stepPoints[index + 1]?.offsetM ?? path.lengthM;
  const bearingDeg = getPathBearingDeg(
    path,
    Math.min(offsetM, path.lengthM - MIN_BEARING_LENGTH_M),
    Math.max(
      offsetM + MIN_BEARING_LENGTH_M,
      Math.min(endOffsetM, offsetM + MAX_BEARING_LENGTH_M)
    )
  );
  const location =
    angleDeg !== 0 || stepPoint.crossingSide
      ? findLandmark(surroundings, stepPoint, stepPoints[index - 1])
      : null;
  return {
    index,
    instruction: '',
    maneuver: classifyTurn(stepPoint),
    lat,
    lon,
    offsetM,
    distanceM: Math.round(endOffsetM) - Math.round(stepPoint.offsetM),
    bearingDeg: Math.round(bearingDeg) % 360,
    wayType: way.wayType,
    name: way.name,
    nameRelation: way.nameRelation,
    roadSide: way.roadSide,
    wayChanges: stepPoint.wayChanges?.map(
      ({ startOffsetM, wayType, name, nameRelation, roadSide }) => ({
        wayType,
        name,
        nameRelation,
        roadSide,
        offsetM: Math.round(startOffsetM),
      })
    ),
    cornerStreetName: location?.cornerStreetName ?? null,
    landmark: location?.landmark,
    turnAngleDeg: index > 0 ? Math.round(angleDeg) : undefined,
    crossedStreetName: stepPoint.crossedStreetName,
    crossingSide: stepPoint.crossingSide,
    passedBranchOffsetsM:
      location?.landmark === 'junction'
        ? findPassedBranches(surroundings, stepPoint, stepPoints[index - 1])
        : undefined,
    features: [],
  };
}

function createArrivalStep({ path }: LandmarkContext, lastStep: Step): Step {
  const approachOffsetM = Math.min(
    path.lengthM - MIN_BEARING_LENGTH_M,
    Math.max(lastStep.offsetM, path.lengthM - MAX_BEARING_LENGTH_M)
  );
  const { wayType, name, nameRelation } = getWayAtOffset(
    lastStep,
    path.lengthM
  );
  const { lat, lon, offsetM } = getPathPosition(path, path.lengthM);
  return {
    index: lastStep.index + 1,
    instruction: '',
    maneuver: 'arrive',
    lat,
    lon,
    offsetM,
    distanceM: 0,
    bearingDeg:
      Math.round(getPathBearingDeg(path, approachOffsetM, path.lengthM)) % 360,
    wayType,
    name,
    nameRelation,
    roadSide: null,
    cornerStreetName: null,
    features: [],
  };
}

/** Returns the steps with their features and with empty instructions. */
export function createSteps(
  surroundings: LandmarkContext,
  stepPoints: StepPoint[],
  features: Feature[]
): Step[] {
  const steps = stepPoints.map((_stepPoint, index) =>
    createStep(surroundings, stepPoints, index)
  );
  for (const feature of features) {
    const { offsetM } = feature;
    steps.findLast(step => step.offsetM <= offsetM)?.features.push(feature);
  }
  return [...steps, createArrivalStep(surroundings, steps[steps.length - 1])];
}
