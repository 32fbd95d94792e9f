// Combines the turns of a path with its changes to the other side of a street.

import { getAxisAngleDeg, getTurnSide } from '@shoreline/shared';
import { MIN_UNBRANCHED_TURN_DEG } from './bends';
import type { Crossing } from './findCrossings';
import { BEARING_WINDOW_M, findTurns, type Turn } from './turns';
import {
  getEdgeAtOffset,
  getPathBearingDeg,
  type WalkedPath,
} from './walkedPath';

const SAME_POINT_DISTANCE_M = 3;
const MIN_REVERSAL_DEG = 120;

export interface PathManeuver extends Turn {
  sideChange?: Crossing;
}

/** After a change of side, a slight bend of the crossed road needs no instruction, because the curb is continuous. */
function isBendOfCrossedRoad(
  path: WalkedPath,
  { offsetM, angleDeg }: Turn,
  crossing: Crossing
): boolean {
  const { way } = getEdgeAtOffset(path, offsetM + SAME_POINT_DISTANCE_M);
  return (
    Math.abs(angleDeg) < MIN_UNBRANCHED_TURN_DEG &&
    way.kind === 'road' &&
    way.name === crossing.way.name
  );
}

/** The edge beside the road can be too short to have a turn, so the walker's direction is measured over a longer approach. */
function isRoadAhead(
  path: WalkedPath,
  maneuvers: PathManeuver[],
  { nodeOffsetM, wayBearingDeg }: Crossing
): boolean {
  const startOffsetM = nodeOffsetM - BEARING_WINDOW_M;
  const approachDeg = getPathBearingDeg(path, startOffsetM, nodeOffsetM);
  return (
    startOffsetM >= 0 &&
    getAxisAngleDeg(approachDeg, wayBearingDeg) >= MIN_UNBRANCHED_TURN_DEG &&
    !maneuvers.some(
      ({ offsetM }) => offsetM > startOffsetM && offsetM <= nodeOffsetM
    )
  );
}

/** A change of side and a turn at the same point become one maneuver. */
function addSideChange(
  path: WalkedPath,
  maneuvers: PathManeuver[],
  sideChange: Crossing
): void {
  const offsetM = Math.min(path.lengthM, Math.max(0, sideChange.startOffsetM));
  const nearby = maneuvers.filter(
    other => Math.abs(other.offsetM - offsetM) <= SAME_POINT_DISTANCE_M
  );
  // Two carriageways that meet at one node are crossed in one change of side.
  if (
    nearby.some(other => other.sideChange?.way.name === sideChange.way.name)
  ) {
    return;
  }
  const turn = nearby.find(other => !other.sideChange);
  const maneuver = { offsetM, angleDeg: 0, sideChange };
  if (turn && Math.abs(turn.angleDeg) >= MIN_REVERSAL_DEG) {
    turn.sideChange = sideChange;
  } else if (turn && isBendOfCrossedRoad(path, turn, sideChange)) {
    maneuvers[maneuvers.indexOf(turn)] = maneuver;
  } else if (
    turn
      ? turn.offsetM <= offsetM &&
        getTurnSide(turn.angleDeg) === sideChange.crossingSide
      : isRoadAhead(path, maneuvers, sideChange)
  ) {
    // The walker already faces across the road, which makes this an ordinary crossing.
    sideChange.crossingSide = undefined;
  } else {
    maneuvers.push(maneuver);
  }
}

/** Returns the departure, the turns and the changes of side, in walking order. */
export function listManeuvers(
  path: WalkedPath,
  crossings: Crossing[]
): PathManeuver[] {
  const maneuvers: PathManeuver[] = findTurns(path, crossings);
  for (const crossing of crossings) {
    if (crossing.crossingSide) addSideChange(path, maneuvers, crossing);
  }
  maneuvers.sort((first, second) => first.offsetM - second.offsetM);
  return [{ offsetM: 0, angleDeg: 0 }, ...maneuvers];
}
