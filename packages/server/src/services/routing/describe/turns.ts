// Finds the turns that a walker has to make, from the path's geometry.

import { getTurnAngleDeg } from '@shoreline/shared';
import simplify from 'simplify-js';
import { getArmWay, getOppositeArm } from '../graph/edges';
import { getAxisAngleDeg, getPlanarBearingDeg } from '../graph/planarGeometry';
import { listNodeArms } from '../graph/streetGraph';
import { isStreet } from '../graph/wayKinds';
import type { Crossing } from './findCrossings';
import {
  findVisitsNear,
  getPathBearingDeg,
  type PathPoint,
  type Span,
  type WalkedPath,
} from './walkedPath';

/** A smaller deviation stays within the width of a sidewalk. */
const SIMPLIFY_TOLERANCE_M = 2;
/** Two opposite bends that shift the path sideways by less than this are one straight line. */
const MAX_JOG_OFFSET_M = 5;
/** Centerlines that are offset by less than a road's width meet at one junction. */
const MAX_CENTERLINE_JOG_OFFSET_M = 8;
/** Two bends in one direction within this distance are one rounded corner. */
const MAX_CORNER_LENGTH_M = 12;
/** Gentle bends within this distance add up to one turn. */
const MAX_CURVE_LENGTH_M = 25;
const MAX_CORNER_ANGLE_DEG = 135;
/** Directions before and after a turn are measured over this distance. */
const BEARING_WINDOW_M = 12;
const MIN_TURN_DEG = 40;
/** Where nothing branches off, the curb or the path's edge leads the walker around a smaller bend. */
const MIN_UNBRANCHED_TURN_DEG = 60;
/** A smaller bend is an instruction where another way is straighter, or at the start of a crossing. */
const MIN_FORK_TURN_DEG = 25;
const FORK_RADIUS_M = 4;
const MIN_END_DISTANCE_M = 3;

export interface Turn {
  offsetM: number;
  /** Positive is to the right. */
  angleDeg: number;
}

/** One or more vertices. `offsetM` is that of the sharpest. */
interface Bend extends Turn, Span {
  sharpestAngleDeg: number;
}

function findBends(path: WalkedPath): Bend[] {
  const vertices = simplify(
    path.points,
    SIMPLIFY_TOLERANCE_M,
    true
  ) as PathPoint[];
  return vertices.slice(1, -1).map((vertex, index) => {
    const { offsetM } = vertex;
    const angleDeg = getTurnAngleDeg(
      getPlanarBearingDeg(vertices[index], vertex),
      getPlanarBearingDeg(vertex, vertices[index + 2])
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

function isJog(path: WalkedPath, first: Bend, second: Bend): boolean {
  const gapM = second.offsetM - first.offsetM;
  if (first.angleDeg * second.angleDeg > 0 || gapM > MAX_CORNER_LENGTH_M)
    return false;
  const angleDeg = Math.min(
    Math.abs(first.angleDeg),
    Math.abs(second.angleDeg),
    90
  );
  const sidewaysM = gapM * Math.sin((angleDeg * Math.PI) / 180);
  const middleEdge = path.edges.find(
    edge => edge.endOffsetM >= first.offsetM + gapM / 2
  );
  return (
    sidewaysM <
    (middleEdge?.way.road ? MAX_CENTERLINE_JOG_OFFSET_M : MAX_JOG_OFFSET_M)
  );
}

/** Both turns of a short leg matter when the walker turns to cross a road and turns again on its far side. */
function crossesRoadBetween(
  path: WalkedPath,
  crossings: Crossing[],
  first: Bend,
  second: Bend
): boolean {
  if (
    Math.min(Math.abs(first.angleDeg), Math.abs(second.angleDeg)) < MIN_TURN_DEG
  )
    return false;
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

function mergeBends(
  path: WalkedPath,
  crossings: Crossing[],
  bends: Bend[]
): Bend[] {
  const mergedBends: Bend[] = [];
  for (const bend of bends) {
    const previous = mergedBends.at(-1);
    if (
      previous &&
      (isRoundedCorner(previous, bend) || isJog(path, previous, bend)) &&
      !crossesRoadBetween(path, crossings, previous, bend)
    ) {
      if (bend.sharpestAngleDeg > previous.sharpestAngleDeg) {
        previous.sharpestAngleDeg = bend.sharpestAngleDeg;
        previous.offsetM = bend.offsetM;
      }
      previous.angleDeg += bend.angleDeg;
      previous.endOffsetM = bend.endOffsetM;
    } else {
      mergedBends.push(bend);
    }
  }
  return mergedBends;
}

/** Returns the bearings of the ways near `offsetM` that a walker could take by mistake. */
export function listBranchBearings(
  path: WalkedPath,
  offsetM: number
): number[] {
  const { graph } = path;
  const bearingsDeg: number[] = [];
  for (const { node, incoming, outgoing } of findVisitsNear(
    path,
    offsetM,
    FORK_RADIUS_M
  )) {
    // A curb leads past driveways and paths.
    const followsCurb = incoming.way.road && outgoing.way.road;
    for (const arm of listNodeArms(graph, node)) {
      if (arm === outgoing.arm || arm === getOppositeArm(incoming.arm))
        continue;
      const way = getArmWay(graph, arm);
      if (followsCurb ? isStreet(way) : way.isWalkable)
        bearingsDeg.push(graph.bearingDegByArm[arm]);
    }
  }
  return bearingsDeg;
}

function needsInstruction(
  path: WalkedPath,
  crossings: Crossing[],
  { offsetM, angleDeg }: Turn,
  approachBearingDeg: number
): boolean {
  const magnitudeDeg = Math.abs(angleDeg);
  if (Math.min(offsetM, path.lengthM - offsetM) < MIN_END_DISTANCE_M)
    return false;
  if (magnitudeDeg >= MIN_UNBRANCHED_TURN_DEG) return true;
  if (magnitudeDeg < MIN_FORK_TURN_DEG) return false;
  return (
    crossings.some(
      ({ way, startOffsetM }) =>
        way.road && Math.abs(startOffsetM - offsetM) <= FORK_RADIUS_M
    ) ||
    listBranchBearings(path, offsetM).some(
      bearingDeg =>
        magnitudeDeg >= MIN_TURN_DEG ||
        Math.abs(getTurnAngleDeg(approachBearingDeg, bearingDeg)) < magnitudeDeg
    )
  );
}

export function findTurns(path: WalkedPath, crossings: Crossing[]): Turn[] {
  const bends = mergeBends(path, crossings, findBends(path));
  return bends.flatMap(({ offsetM, startOffsetM, endOffsetM }, index) => {
    // Simplification turns a long curve into sharp vertices, so each angle is measured again locally.
    const previousOffsetM = bends[index - 1]?.endOffsetM ?? 0;
    const nextOffsetM = bends[index + 1]?.startOffsetM ?? path.lengthM;
    const approachBearingDeg = getPathBearingDeg(
      path,
      Math.max(previousOffsetM, startOffsetM - BEARING_WINDOW_M),
      startOffsetM
    );
    const exitBearingDeg = getPathBearingDeg(
      path,
      endOffsetM,
      Math.min(nextOffsetM, endOffsetM + BEARING_WINDOW_M)
    );
    const turn = {
      offsetM,
      angleDeg: getTurnAngleDeg(approachBearingDeg, exitBearingDeg),
    };
    return needsInstruction(path, crossings, turn, approachBearingDeg)
      ? [turn]
      : [];
  });
}
