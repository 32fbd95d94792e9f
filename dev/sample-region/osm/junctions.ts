// Splits the streets into blocks and lays out the sidewalk corners of each junction.

import { insertSharedVertices } from '../geometry/noding';
import {
  getAngleRad,
  getPointKey,
  getSeparationM,
  movePoint,
  type Point,
} from '../geometry/points';
import { getPointAlong } from '../geometry/polylines';
import { SIDEWALK_OFFSET_M } from '../town/streets';
import type { Street } from '../town/types';

const FULL_TURN_RAD = 2 * Math.PI;
const MIN_SETBACK_M = 4;
const CORNER_MERGE_DISTANCE_M = 2;

/** A block of a street, directed away from one of its two junctions. */
interface Arm {
  street: Street;
  points: Point[];
}

interface ArmSide {
  /** Where this side's sidewalk meets that of the adjacent arm. */
  corner: Point;
  /** Where the arm's crossing meets this side's sidewalk. */
  curb: Point;
}

export interface ArmLayout extends Arm {
  /** The street of each arm of the junction, this one included. */
  junctionStreets: Street[];
  /** Distance from the junction to the arm's crossing. */
  setbackM: number;
  left: ArmSide;
  right: ArmSide;
}

export type Block = [forward: ArmLayout, backward: ArmLayout];

function splitAtJunctions(streets: Street[]): Arm[] {
  const streetCountByKey = new Map<string, number>();
  for (const key of streets.flatMap(({ points }) => points.map(getPointKey))) {
    streetCountByKey.set(key, (streetCountByKey.get(key) ?? 0) + 1);
  }
  return streets.flatMap(street => {
    const { points } = street;
    const splitIndexes = [...points.keys()].filter(
      index =>
        index === 0 ||
        index === points.length - 1 ||
        streetCountByKey.get(getPointKey(points[index])) !== 1
    );
    return splitIndexes.slice(1).map((endIndex, blockIndex) => ({
      street,
      points: points.slice(splitIndexes[blockIndex], endIndex + 1),
    }));
  });
}

function getArmAngleRad({ points }: Arm): number {
  return getAngleRad(points[0], getPointAlong(points, SIDEWALK_OFFSET_M));
}

function layOutArm(arm: Arm, junctionArms: Arm[]): ArmLayout {
  const angleRad = getArmAngleRad(arm);
  const otherAnglesRad = junctionArms
    .filter(other => other !== arm)
    .map(
      other =>
        (getArmAngleRad(other) - angleRad + FULL_TURN_RAD) % FULL_TURN_RAD
    );
  // A dead end is laid out as if the street continued straight.
  const gapsRad = otherAnglesRad.length > 0 ? otherAnglesRad : [Math.PI];
  const leftBisectorRad = Math.min(...gapsRad) / 2;
  const rightBisectorRad = (FULL_TURN_RAD - Math.max(...gapsRad)) / 2;
  const setbackM = Math.max(
    MIN_SETBACK_M,
    SIDEWALK_OFFSET_M / Math.tan(Math.min(leftBisectorRad, rightBisectorRad))
  );

  function layOutSide(bisectorRad: number, rightSign: 1 | -1): ArmSide {
    const corner = movePoint(
      arm.points[0],
      SIDEWALK_OFFSET_M / Math.sin(bisectorRad),
      angleRad - rightSign * bisectorRad
    );
    const curb = getPointAlong(
      arm.points,
      setbackM,
      rightSign * SIDEWALK_OFFSET_M
    );
    const isAtCorner = getSeparationM(corner, curb) < CORNER_MERGE_DISTANCE_M;
    return { corner, curb: isAtCorner ? corner : curb };
  }

  return {
    ...arm,
    junctionStreets: junctionArms.map(({ street }) => street),
    setbackM,
    left: layOutSide(leftBisectorRad, -1),
    right: layOutSide(rightBisectorRad, 1),
  };
}

export function layOutBlocks(streets: Street[]): Block[] {
  const armPairs = splitAtJunctions(insertSharedVertices(streets)).map(arm => [
    arm,
    { ...arm, points: arm.points.toReversed() },
  ]);
  const armsByJunctionKey: Record<string, Arm[]> = {};
  for (const arm of armPairs.flat()) {
    (armsByJunctionKey[getPointKey(arm.points[0])] ??= []).push(arm);
  }
  return armPairs.map(([forward, backward]) => [
    layOutArm(forward, armsByJunctionKey[getPointKey(forward.points[0])]),
    layOutArm(backward, armsByJunctionKey[getPointKey(backward.points[0])]),
  ]);
}
