// Finds what a cane can detect at a step point.

import {
  getTurnAngleDeg,
  getTurnSide,
  type Landmark,
  type Step,
} from '@shoreline/shared';
import { getOppositeArm } from '../graph/edges';
import { listArmsBySide } from '../graph/streetGraph';
import { isStreet } from '../graph/wayKinds';
import { isNextStage } from './crossingFeatures';
import { CENTER_TOLERANCE_M, type Crossing } from './findCrossings';
import type { Intersection } from './intersections';
import type { StepPoint } from './stepPoints';
import { findDominantStretch, type Stretch } from './stretches';
import { listBranchBearings } from './turns';
import {
  findVisitsBetween,
  findVisitsNear,
  getOverlapM,
  getPathBearingDeg,
  getSpanCenterM,
  type Span,
  type WalkedPath,
} from './walkedPath';

const LANDMARK_RADIUS_M = 4;
const FAR_CURB_RADIUS_M = 6;
const CORNER_RADIUS_M = 12;
const APPROACH_LENGTH_M = 10;
const MAX_STRAIGHT_AHEAD_DEG = 50;

export interface LandmarkContext {
  path: WalkedPath;
  crossings: Crossing[];
  intersections: Intersection[];
  stretches: Stretch[];
}

/** On a centerline, the turn after a crossing is drawn at the middle of the road. */
function isAtFarCurb(crossing: Crossing, offsetM: number): boolean {
  return (
    offsetM <= crossing.endOffsetM + FAR_CURB_RADIUS_M &&
    offsetM >= getSpanCenterM(crossing) - CENTER_TOLERANCE_M &&
    crossing.way.kind === 'road' &&
    !crossing.crossingSide
  );
}

function findSurfaceLandmark(
  { path, crossings }: LandmarkContext,
  { offsetM, way, crossedStreetName, crossingSide }: StepPoint
): Landmark | undefined {
  const visits = findVisitsNear(path, offsetM, LANDMARK_RADIUS_M);
  if (visits.some(({ incoming }) => incoming.way.stairs)) return 'stairs_end';
  if (visits.some(({ outgoing }) => outgoing.way.stairs)) return 'stairs';
  const crossedIndex = crossings.findLastIndex(crossing =>
    isAtFarCurb(crossing, offsetM)
  );
  if (crossedIndex >= 0) {
    const nextRoad = crossings
      .slice(crossedIndex + 1)
      .find(crossing => crossing.way.road);
    const isOnIsland =
      nextRoad && isNextStage(path, crossings[crossedIndex], nextRoad);
    return isOnIsland ? 'island' : 'far_curb';
  }
  const startsCrossing =
    way.wayType === 'crossing' || crossedStreetName || crossingSide;
  const nextCrossing = crossings.find(
    crossing => crossing.endOffsetM > offsetM
  );
  if (startsCrossing && nextCrossing?.nodeAttributes.crossing)
    return 'crossing';
  const entersRoundabout = visits.some(
    ({ incoming, outgoing }) =>
      outgoing.way.road?.isRoundabout && !incoming.way.road?.isRoundabout
  );
  return entersRoundabout ? 'roundabout' : undefined;
}

function classifyPathJunction(path: WalkedPath, offsetM: number): Landmark {
  const branchBearingsDeg = listBranchBearings(path, offsetM);
  if (branchBearingsDeg.length === 0) return 'bend';
  const visits = findVisitsNear(path, offsetM, LANDMARK_RADIUS_M);
  if (
    visits.some(
      ({ incoming, outgoing }) =>
        isStreet(incoming.way) && isStreet(outgoing.way)
    )
  ) {
    return 'corner';
  }
  const approachDeg = getPathBearingDeg(
    path,
    offsetM - APPROACH_LENGTH_M,
    offsetM
  );
  const continuesAhead = branchBearingsDeg.some(
    bearingDeg =>
      Math.abs(getTurnAngleDeg(approachDeg, bearingDeg)) <=
      MAX_STRAIGHT_AHEAD_DEG
  );
  return continuesAhead ? 'junction' : 'path_end';
}

/** The corner of two wide streets can be farther than CORNER_RADIUS_M from their junction. */
function isStreetCorner(
  stretches: Stretch[],
  { offsetM, way }: StepPoint
): boolean {
  if (way.roadSide === null || way.nameRelation !== 'along') return false;
  const before = findDominantStretch(stretches, {
    startOffsetM: offsetM - CORNER_RADIUS_M,
    endOffsetM: offsetM,
  });
  const after = findDominantStretch(stretches, {
    startOffsetM: offsetM,
    endOffsetM: offsetM + CORNER_RADIUS_M,
  });
  if (!before?.roadSide || before.name === null) return false;
  return before.name !== way.name && after?.name === way.name;
}

function listCornerNames(
  intersections: Intersection[],
  offsetM: number
): string[] {
  const names: string[] = [];
  for (const corner of intersections) {
    if (Math.abs(corner.offsetM - offsetM) > CORNER_RADIUS_M) continue;
    names.push(...corner.crossStreetNames);
    if (corner.walkedStreetName !== null) names.push(corner.walkedStreetName);
  }
  return names;
}

export function findLandmark(
  surroundings: LandmarkContext,
  stepPoint: StepPoint,
  previousStepPoint: StepPoint
): Pick<Step, 'landmark' | 'cornerStreetName'> {
  const { offsetM, way } = stepPoint;
  // A street has two corners, so a curb or a crossing is the more exact landmark.
  const landmark = findSurfaceLandmark(surroundings, stepPoint);
  if (landmark) return { landmark, cornerStreetName: null };

  const cornerNames = listCornerNames(
    surroundings.intersections,
    offsetM
  ).filter(name => name !== previousStepPoint.way.name);
  if (cornerNames.length > 0) {
    const name = cornerNames.find(name => name === way.name) ?? cornerNames[0];
    return { landmark: 'corner', cornerStreetName: name };
  }
  return isStreetCorner(surroundings.stretches, stepPoint)
    ? { landmark: 'corner', cornerStreetName: way.name }
    : {
        landmark: classifyPathJunction(surroundings.path, offsetM),
        cornerStreetName: null,
      };
}

/** Branches can be counted on a path that has edges and meets no road. */
function isParkPath(
  { path, crossings, stretches }: LandmarkContext,
  span: Span
): boolean {
  const isInSpan = (other: Span) => getOverlapM(other, span) > 0;
  return (
    stretches.every(
      stretch => stretch.wayType === 'path' || !isInSpan(stretch)
    ) &&
    !crossings.some(isInSpan) &&
    !path.segments.some(
      part =>
        isInSpan(part) &&
        (isStreet(part.edge.way) ||
          part.edge.way.kind === 'square' ||
          path.graph.isInSquareBySegment[part.segment])
    )
  );
}

/** Returns the offsets of the branches on the side of a turn in a park, from the previous step up to the turn's own junction. */
export function findPassedBranches(
  surroundings: LandmarkContext,
  { offsetM, angleDeg, way }: StepPoint,
  previousStepPoint: StepPoint
): number[] | undefined {
  const { path } = surroundings;
  const startOffsetM = previousStepPoint.offsetM + LANDMARK_RADIUS_M;
  const isCountable =
    way.wayType === 'path' &&
    startOffsetM < offsetM &&
    isParkPath(surroundings, { startOffsetM, endOffsetM: offsetM });
  if (!isCountable) return undefined;
  return findVisitsBetween(
    path,
    startOffsetM,
    offsetM + CENTER_TOLERANCE_M
  ).flatMap(visit => {
    const backArm = getOppositeArm(visit.incoming.arm);
    const armsBySide = listArmsBySide(path.graph, backArm, visit.outgoing.arm);
    return armsBySide[getTurnSide(angleDeg)].map(() =>
      Math.round(visit.offsetM)
    );
  });
}
