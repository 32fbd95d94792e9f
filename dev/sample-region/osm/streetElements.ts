// Maps each street as a centerline, two sidewalks per block and a crossing on each arm of a junction.

import { removeRepeatedPoints } from '../geometry/noding';
import {
  getLengthM,
  getPointAlong,
  offsetPolyline,
  slicePolyline,
} from '../geometry/polylines';
import { getCrossingTags } from '../town/crossings';
import { SIDEWALK_OFFSET_M, STREETS } from '../town/streets';
import type { PlanElement, PlanWay, Street } from '../town/types';
import { layOutBlocks, type ArmLayout, type Block } from './junctions';

function createCenterline({
  name,
  highway,
  points,
  hasSidewalks,
}: Street): PlanWay {
  return {
    points,
    tags: { highway, name, ...(hasSidewalks && { sidewalk: 'separate' }) },
  };
}

function createRightSidewalk(arm: ArmLayout, oppositeArm: ArmLayout): PlanWay {
  const centerline = slicePolyline(
    arm.points,
    arm.setbackM,
    getLengthM(arm.points) - oppositeArm.setbackM
  );
  return {
    tags: { highway: 'footway', footway: 'sidewalk' },
    points: removeRepeatedPoints([
      arm.right.corner,
      arm.right.curb,
      ...offsetPolyline(centerline, SIDEWALK_OFFSET_M).slice(1, -1),
      oppositeArm.left.curb,
      oppositeArm.left.corner,
    ]),
  };
}

function createSidewalks([forward, backward]: Block): PlanWay[] {
  return forward.street.hasSidewalks
    ? [
        createRightSidewalk(forward, backward),
        createRightSidewalk(backward, forward),
      ]
    : [];
}

function hasCrossing({ junctionStreets }: ArmLayout): boolean {
  return (
    junctionStreets.length > 1 &&
    junctionStreets.some(({ hasSidewalks }) => hasSidewalks)
  );
}

function createCrossing(arm: ArmLayout): PlanElement[] {
  const { street, left, right } = arm;
  const tags = getCrossingTags(street, arm.junctionStreets);
  const roadPoint = getPointAlong(arm.points, arm.setbackM);
  const curbToCurb = [left.curb, roadPoint, right.curb];
  // Without a sidewalk on this arm, the crossing itself must reach the corners.
  const points = street.hasSidewalks
    ? curbToCurb
    : removeRepeatedPoints([left.corner, ...curbToCurb, right.corner]);
  return [
    { point: roadPoint, tags: { highway: 'crossing', ...tags } },
    { points, tags: { highway: 'footway', footway: 'crossing', ...tags } },
  ];
}

export function createStreetElements(): PlanElement[] {
  const blocks = layOutBlocks(STREETS);
  return [
    ...STREETS.map(createCenterline),
    ...blocks.flatMap(createSidewalks),
    ...blocks.flat().filter(hasCrossing).flatMap(createCrossing),
  ];
}
