// Chooses the points of a path that need an instruction, and names the way after each.

import {
  getOppositeSide,
  type Side,
  type WayDescription,
} from '@shoreline/shared';
import { CENTER_TOLERANCE_M, type Crossing } from './findCrossings';
import type { LandmarkContext } from './landmarks';
import { listManeuvers, type PathManeuver } from './maneuvers';
import { findDominantStretch, isSameWay, type Stretch } from './stretches';
import type { Turn } from './turns';
import {
  getOverlapM,
  getSpanCenterM,
  getSpanLengthM,
  type Span,
} from './walkedPath';

/** A step is named after the way that it follows over this distance. */
const NAMING_WINDOW_M = 50;
/** A shorter stretch is treated as part of the way around it. */
const MIN_STRETCH_LENGTH_M = 50;
/** A crossing is attached to a turn when its near curb is within this distance of the turn. */
const MAX_CROSSING_LEAD_M = 8;
/** In a shorter step, a crossing at any offset is attached to the turn. */
const MAX_CROSSING_STEP_LENGTH_M = 30;
/** A step that ends within this distance of the far curb is only a crossing. */
const MAX_CROSSING_TAIL_M = 15;

export interface StepPoint extends Turn {
  way: WayDescription;
  wayChanges?: Stretch[];
  crossedStreetName?: string;
  crossingSide?: Side;
}

function createStepPoint(
  { offsetM, angleDeg }: Turn,
  way: WayDescription,
  { crossedStreetName, crossingSide }: Partial<StepPoint> = {}
): StepPoint {
  return {
    offsetM,
    angleDeg,
    way,
    wayChanges: undefined,
    crossedStreetName,
    crossingSide,
  };
}

function findLeadingCrossing(
  crossings: Crossing[],
  span: Span
): Crossing | undefined {
  const isShortStep = getSpanLengthM(span) <= MAX_CROSSING_STEP_LENGTH_M;
  return crossings.find(crossing => {
    const { way, crossingSide, startOffsetM } = crossing;
    const centerOffsetM = getSpanCenterM(crossing);
    if (!way.road || crossingSide) return false;
    if (centerOffsetM <= span.startOffsetM + CENTER_TOLERANCE_M) return false;
    // A turn onto the far side of a centerline is drawn at the middle of the crossing.
    return startOffsetM <= span.startOffsetM + MAX_CROSSING_LEAD_M
      ? centerOffsetM <= span.endOffsetM + CENTER_TOLERANCE_M
      : isShortStep && centerOffsetM < span.endOffsetM - CENTER_TOLERANCE_M;
  });
}

/** Returns the last carriageway of the road. An unnamed slip lane belongs to the road after it. */
function findLastStage(
  first: Crossing,
  crossings: Crossing[],
  span: Span
): Crossing {
  const maxOffsetM = Math.min(
    span.endOffsetM - CENTER_TOLERANCE_M,
    first.endOffsetM + MAX_CROSSING_TAIL_M
  );
  const lastStage = crossings.findLast(
    ({ way, startOffsetM }) =>
      way.road &&
      (first.way.name === null || way.name === first.way.name) &&
      startOffsetM > first.startOffsetM &&
      startOffsetM <= maxOffsetM
  );
  return lastStage ?? first;
}

/** Returns the dominant way of `span`, excluding one after a change of side, whose `roadSide` does not yet apply. */
function findWayAhead(
  stretches: Stretch[],
  crossings: Crossing[],
  span: Span
): Stretch | undefined {
  const stretch = findDominantStretch(stretches, span);
  const { startOffsetM } = span;
  if (!stretch?.name || stretch.startOffsetM <= startOffsetM) return stretch;
  const endOffsetM = crossings.find(
    crossing =>
      crossing.way.name === stretch.name &&
      crossing.startOffsetM > startOffsetM + MAX_CROSSING_LEAD_M &&
      crossing.startOffsetM <= stretch.startOffsetM
  )?.startOffsetM;
  return endOffsetM === undefined
    ? stretch
    : findDominantStretch(stretches, { startOffsetM, endOffsetM });
}

function describeManeuver(
  maneuver: PathManeuver,
  span: Span,
  stretches: Stretch[],
  crossings: Crossing[]
): StepPoint {
  const { offsetM, angleDeg, sideChange } = maneuver;
  if (sideChange?.crossingSide) {
    const { crossingSide, way } = sideChange;
    // A change of side with a reversal of direction leaves `roadSide` unchanged.
    const roadSide =
      angleDeg === 0 ? getOppositeSide(crossingSide) : crossingSide;
    return createStepPoint(
      maneuver,
      { wayType: 'road', name: way.name, nameRelation: 'along', roadSide },
      { crossingSide }
    );
  }
  const crossing = findLeadingCrossing(crossings, span);
  const lastStage = crossing && findLastStage(crossing, crossings, span);
  const crossedName = lastStage?.way.name ?? null;
  const startOffsetM = lastStage?.endOffsetM ?? offsetM;
  const endOffsetM = Math.min(span.endOffsetM, startOffsetM + NAMING_WINDOW_M);
  const way = findWayAhead(stretches, crossings, { startOffsetM, endOffsetM });
  if (!way || (crossing && endOffsetM - startOffsetM <= MAX_CROSSING_TAIL_M)) {
    return createStepPoint(maneuver, {
      wayType: crossing ? 'crossing' : 'path',
      name: crossedName,
      nameRelation: 'across',
      roadSide: null,
    });
  }
  return createStepPoint(maneuver, way, {
    crossedStreetName: crossedName ?? undefined,
  });
}

/** Entering a park or a change of `roadSide` starts a step. A change of street name does not. */
function addWayChanges(
  firstStepPoint: StepPoint,
  span: Span,
  stretches: Stretch[]
): StepPoint[] {
  const stepPoints = [firstStepPoint];
  for (const stretch of stretches) {
    if (stretch.startOffsetM <= span.startOffsetM) continue;
    if (getOverlapM(stretch, span) < MIN_STRETCH_LENGTH_M) continue;
    const stepPoint = stepPoints[stepPoints.length - 1];
    const { way, wayChanges = [] } = stepPoint;
    if (isSameWay(stretch, wayChanges.at(-1) ?? way)) continue;
    const entersArea =
      stretch.nameRelation === 'through' && stretch.name !== way.name;
    const hasRoadMoved =
      way.roadSide !== null &&
      stretch.roadSide === getOppositeSide(way.roadSide);
    if (entersArea || hasRoadMoved) {
      stepPoints.push(
        createStepPoint({ offsetM: stretch.startOffsetM, angleDeg: 0 }, stretch)
      );
    } else {
      stepPoint.wayChanges = [...wayChanges, stretch];
    }
  }
  return stepPoints;
}

/** Names an unnamed way by the next street that the path crosses or follows, else by the destination. */
function describeUnnamedWay(
  stepPoint: StepPoint,
  laterStepPoints: StepPoint[],
  crossings: Crossing[],
  destinationName: string | null
): WayDescription {
  const { wayType, roadSide } = stepPoint.way;
  const nextNamedPoint = laterStepPoints.find(({ way }) => way.name !== null);
  const nextCrossing = crossings.find(
    ({ way, startOffsetM }) =>
      way.road &&
      way.name !== null &&
      way.name !== stepPoint.crossedStreetName &&
      startOffsetM > stepPoint.offsetM &&
      startOffsetM < (nextNamedPoint?.offsetM ?? Infinity)
  );
  const name =
    nextCrossing?.way.name ??
    nextNamedPoint?.crossedStreetName ??
    nextNamedPoint?.way.name ??
    destinationName;
  return { wayType, name, nameRelation: 'toward', roadSide };
}

export function findStepPoints(
  { path, crossings, stretches }: LandmarkContext,
  destinationName: string | null
): StepPoint[] {
  const maneuvers = listManeuvers(path, crossings);
  const stepPoints: StepPoint[] = [];
  maneuvers.forEach((maneuver, index) => {
    const span = {
      startOffsetM: maneuver.offsetM,
      endOffsetM: maneuvers[index + 1]?.offsetM ?? path.lengthM,
    };
    const stepPoint = describeManeuver(maneuver, span, stretches, crossings);
    stepPoints.push(...addWayChanges(stepPoint, span, stretches));
  });
  stepPoints.forEach((stepPoint, index) => {
    if (stepPoint.way.name !== null) return;
    const laterStepPoints = stepPoints.slice(index + 1);
    stepPoint.way = describeUnnamedWay(
      stepPoint,
      laterStepPoints,
      crossings,
      destinationName
    );
  });
  return stepPoints;
}
