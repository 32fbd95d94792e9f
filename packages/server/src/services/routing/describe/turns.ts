// Finds the turns that a walker has to make, from the path's geometry.

import { getTurnAngleDeg } from '@shoreline/shared';
import { getArmWay, getOppositeArm } from '../graph/edges';
import { listNodeArms } from '../graph/streetGraph';
import { isStreet } from '../graph/wayKinds';
import { findBends, MIN_TURN_DEG, MIN_UNBRANCHED_TURN_DEG } from './bends';
import { MIN_U_TURN_DEG, type Crossing } from './findCrossings';
import {
  findVisitsNear,
  getPathBearingDeg,
  type WalkedPath,
} from './walkedPath';

/** Directions before and after a turn are measured over this distance. */
export const BEARING_WINDOW_M = 12;
const COURSE_WINDOW_M = 20;
const MIN_COURSE_CHANGE_DEG = 15;
/** A smaller bend is an instruction where another way is straighter, or at the start of a crossing. */
const MIN_FORK_TURN_DEG = 25;
const FORK_RADIUS_M = 4;
const MIN_END_DISTANCE_M = 4;

export interface Turn {
  offsetM: number;
  /** Positive is to the right. */
  angleDeg: number;
}

/** Returns the bearings of the alternative branches near `offsetM`. */
export function listBranchBearings(
  path: WalkedPath,
  offsetM: number
): number[] {
  const { graph } = path;
  const bearingsDeg: number[] = [];
  for (const { node, incoming, outgoing, crossesRoad } of findVisitsNear(
    path,
    offsetM,
    FORK_RADIUS_M
  )) {
    // Driveways, paths and streets on the opposite side do not interrupt the followed curb.
    const followsCurb = incoming.way.road && outgoing.way.road;
    const staysOnStreet =
      !crossesRoad && incoming.way.name === outgoing.way.name;
    if (followsCurb && staysOnStreet) continue;
    for (const arm of listNodeArms(graph, node)) {
      if (arm === outgoing.arm || arm === getOppositeArm(incoming.arm)) {
        continue;
      }
      const way = getArmWay(graph, arm);
      if (followsCurb ? isStreet(way) : way.isWalkable) {
        bearingsDeg.push(graph.bearingDegByArm[arm]);
      }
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
  if (Math.min(offsetM, path.lengthM - offsetM) < MIN_END_DISTANCE_M) {
    return false;
  }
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

function findLocalTurns(path: WalkedPath, crossings: Crossing[]): Turn[] {
  const bends = findBends(path, crossings);
  const turns: Turn[] = [];
  bends.forEach(({ offsetM, startOffsetM, endOffsetM }, index) => {
    // Simplification turns a long curve into sharp vertices, so each angle is measured again locally.
    const previousOffsetM = index > 0 ? bends[index - 1].endOffsetM : 0;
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
    const angleDeg = getTurnAngleDeg(approachBearingDeg, exitBearingDeg);
    // At a hairpin of more than 180 degrees, `angleDeg` wraps to the opposite sign.
    const hasWrapped =
      Math.abs(angleDeg) >= MIN_U_TURN_DEG &&
      angleDeg * bends[index].angleDeg < 0;
    const turn = { offsetM, angleDeg: hasWrapped ? -angleDeg : angleDeg };
    if (needsInstruction(path, crossings, turn, approachBearingDeg)) {
      turns.push(turn);
    }
  });
  return turns;
}

/** One bend of an S-curve, announced without the opposite bend, would give an incorrect heading. */
function changesCourse(
  path: WalkedPath,
  turns: Turn[],
  index: number
): boolean {
  const { offsetM, angleDeg } = turns[index];
  if (Math.abs(angleDeg) >= MIN_UNBRANCHED_TURN_DEG) return true;
  const startOffsetM = Math.max(
    index > 0 ? turns[index - 1].offsetM : 0,
    offsetM - COURSE_WINDOW_M
  );
  const endOffsetM = Math.min(
    turns[index + 1]?.offsetM ?? Infinity,
    offsetM + COURSE_WINDOW_M
  );
  const courseChangeDeg = getTurnAngleDeg(
    getPathBearingDeg(path, startOffsetM, offsetM),
    getPathBearingDeg(path, offsetM, endOffsetM)
  );
  return courseChangeDeg * Math.sign(angleDeg) >= MIN_COURSE_CHANGE_DEG;
}

export function findTurns(path: WalkedPath, crossings: Crossing[]): Turn[] {
  const turns = findLocalTurns(path, crossings);
  return turns.filter((_turn, index) => changesCourse(path, turns, index));
}
