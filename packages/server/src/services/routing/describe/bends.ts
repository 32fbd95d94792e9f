// Simplifies a path to its significant bends.

import {
  getAxisAngleDeg,
  getOppositeSide,
  getPlaneBearingDeg,
  getTurnAngleDeg,
  getTurnSide,
  offsetPoint,
} from '@shoreline/shared';
import { simplifyPoints } from '../graph/simplifyPoints';
import type { Crossing } from './findCrossings';
import {
  getEdgeAtOffset,
  getPathBearingDeg,
  type Span,
  type WalkedPath,
} from './walkedPath';

/** A smaller deviation stays within the width of a sidewalk. */
const SIMPLIFY_TOLERANCE_M = 2;
/** Two opposite bends that shift the path sideways by less than this are one straight line. */
const MAX_JOG_OFFSET_M = 5;
/** Adds the distance from a centerline to the sidewalk that it stands for. */
const MAX_CENTERLINE_JOG_OFFSET_M = 8;
/** Two bends in one direction within this distance are one rounded corner. */
const MAX_CORNER_LENGTH_M = 12;
/** Small bends within this distance are summed as one turn. */
const MAX_CURVE_LENGTH_M = 25;
const MAX_CORNER_ANGLE_DEG = 135;
export const MIN_TURN_DEG = 45;
/** Without a branch, a smaller bend needs no instruction, because the path edge is continuous. */
export const MIN_UNBRANCHED_TURN_DEG = 60;

/** One or more vertices. `offsetM` is at a vertex that turns in the direction of the whole. */
interface Bend extends Span {
  offsetM: number;
  /** Positive is to the right. */
  angleDeg: number;
  sharpestAngleDeg: number;
}

function findVertices(path: WalkedPath): Bend[] {
  const vertices = simplifyPoints(path.points, SIMPLIFY_TOLERANCE_M);
  return vertices.slice(1, -1).map((vertex, index) => {
    const { offsetM } = vertex;
    const angleDeg = getTurnAngleDeg(
      getPlaneBearingDeg(vertices[index], vertex),
      getPlaneBearingDeg(vertex, vertices[index + 2])
    );
    return {
      offsetM,
      startOffsetM: offsetM,
      endOffsetM: offsetM,
      angleDeg,
      sharpestAngleDeg: Math.abs(angleDeg),
    };
  });
}

function isRoundedCorner(first: Bend, second: Bend): boolean {
  const isCurve =
    Math.max(first.sharpestAngleDeg, second.sharpestAngleDeg) <
    MIN_UNBRANCHED_TURN_DEG;
  return (
    first.angleDeg * second.angleDeg > 0 &&
    second.offsetM - first.startOffsetM <=
      (isCurve ? MAX_CURVE_LENGTH_M : MAX_CORNER_LENGTH_M) &&
    Math.abs(first.angleDeg + second.angleDeg) <= MAX_CORNER_ANGLE_DEG
  );
}

function getSidewaysDistanceM(lengthM: number, angleDeg: number): number {
  return offsetPoint({ eastM: 0, northM: 0 }, lengthM, Math.min(angleDeg, 90))
    .eastM;
}

/** Returns true for a leg along a centerline, and for a link between one and a path on the walker's own side of the road. */
function isOffsetOfCenterline(
  path: WalkedPath,
  first: Bend,
  second: Bend
): boolean {
  const getRoadSide = (offsetM: number) =>
    getEdgeAtOffset(path, offsetM).roadSide;
  const side = getTurnSide(first.angleDeg);
  return (
    getRoadSide((first.offsetM + second.offsetM) / 2) !== null ||
    getRoadSide(first.offsetM - SIMPLIFY_TOLERANCE_M) ===
      getOppositeSide(side) ||
    getRoadSide(second.offsetM + SIMPLIFY_TOLERANCE_M) === side
  );
}

function isLateralOffset(path: WalkedPath, first: Bend, second: Bend): boolean {
  const lengthM = second.offsetM - first.offsetM;
  if (first.angleDeg * second.angleDeg > 0 || lengthM > MAX_CORNER_LENGTH_M) {
    return false;
  }
  const anglesDeg = [Math.abs(first.angleDeg), Math.abs(second.angleDeg)];
  // When the net angle is a turn, the merge removes only the smaller bend.
  const isStillTurn =
    Math.abs(first.angleDeg + second.angleDeg) >= MIN_UNBRANCHED_TURN_DEG;
  const hiddenAngleDeg = isStillTurn
    ? Math.min(...anglesDeg)
    : Math.max(...anglesDeg);
  const maxOffsetM = isOffsetOfCenterline(path, first, second)
    ? MAX_CENTERLINE_JOG_OFFSET_M
    : MAX_JOG_OFFSET_M;
  return getSidewaysDistanceM(lengthM, hiddenAngleDeg) < maxOffsetM;
}

/** Both turns of a short leg are kept when the leg crosses a road. */
function crossesRoadBetween(
  path: WalkedPath,
  crossings: Crossing[],
  first: Bend,
  second: Bend
): boolean {
  if (
    Math.min(Math.abs(first.angleDeg), Math.abs(second.angleDeg)) < MIN_TURN_DEG
  ) {
    return false;
  }
  const legBearingDeg = getPathBearingDeg(
    path,
    first.endOffsetM,
    second.offsetM
  );
  return crossings.some(
    ({ way, wayBearingDeg, nodeOffsetM }) =>
      way.road &&
      nodeOffsetM >= first.endOffsetM &&
      nodeOffsetM <= second.offsetM &&
      getAxisAngleDeg(legBearingDeg, wayBearingDeg) >= MIN_UNBRANCHED_TURN_DEG
  );
}

function mergeBends(first: Bend, second: Bend): Bend {
  const isSameDirection = first.angleDeg * second.angleDeg > 0;
  const isSecondDominant = isSameDirection
    ? second.sharpestAngleDeg > first.sharpestAngleDeg
    : Math.abs(second.angleDeg) > Math.abs(first.angleDeg);
  return {
    offsetM: (isSecondDominant ? second : first).offsetM,
    startOffsetM: first.startOffsetM,
    endOffsetM: second.endOffsetM,
    angleDeg: first.angleDeg + second.angleDeg,
    sharpestAngleDeg: Math.max(first.sharpestAngleDeg, second.sharpestAngleDeg),
  };
}

export function findBends(path: WalkedPath, crossings: Crossing[]): Bend[] {
  const mergedBends: Bend[] = [];
  for (const bend of findVertices(path)) {
    const previous = mergedBends.at(-1);
    if (
      previous &&
      (isRoundedCorner(previous, bend) ||
        isLateralOffset(path, previous, bend)) &&
      !crossesRoadBetween(path, crossings, previous, bend)
    ) {
      mergedBends[mergedBends.length - 1] = mergeBends(previous, bend);
    } else {
      mergedBends.push(bend);
    }
  }
  return mergedBends;
}
