// Every cost is in meters: the length of the longest detour that is preferred to the penalized element.

import {
  SIGNAL_CONTROLS,
  type CrossingControl,
  type CrossingFeature,
  type RoutePreferences,
  type RouteProfile,
  type WalkingRoute,
} from '@shoreline/shared';
import { sum } from 'd3-array';
import type {
  NodeAttributes,
  RoadClass,
  SidewalkState,
  WayAttributes,
  WayKind,
} from '../graph/streetData';
import { isRailway, isServiceRoad } from '../graph/wayKinds';

/** Multipliers of each kind of cost. Distance always has a weight of 1. */
export interface CostWeights {
  way: number;
  crossing: number;
  turn: number;
  /** Infinity excludes stairs. */
  stairs: number;
}

export const BASE_WEIGHTS: CostWeights = {
  way: 1,
  crossing: 1,
  turn: 1,
  stairs: 1,
};

const WEIGHTS_BY_PROFILE: Record<RouteProfile, CostWeights> = {
  easiest_crossings: BASE_WEIGHTS,
  shortest: { way: 0.35, crossing: 0.1, turn: 0.1, stairs: 0.2 },
  no_stairs: { way: 1, crossing: 1, turn: 1, stairs: 10 },
  fewest_turns: { way: 1, crossing: 1, turn: 2, stairs: 1 },
};
const CROSSING_WEIGHT_WITHOUT_SIGNAL_PREFERENCE = 0.1;

// prettier-ignore
const CROSSING_COST_M: Record<RoadClass, Record<CrossingControl | 'near_signal', number>> = {
  arterial:  { audible_signal: 6, vibrating_signal: 10, signal: 20, near_signal: 31, marked: 1000, unknown: 1300, unmarked: 1400 },
  collector: { audible_signal: 5, vibrating_signal: 8,  signal: 15, near_signal: 22, marked: 700,  unknown: 900,  unmarked: 1000 },
  local:     { audible_signal: 4, vibrating_signal: 6,  signal: 12, near_signal: 20, marked: 25,   unknown: 30,   unmarked: 35 },
  shared:    { audible_signal: 2, vibrating_signal: 3,  signal: 5,  near_signal: 6,  marked: 6,    unknown: 8,    unmarked: 8 },
};

/** Cost per meter of following one side of a road's centerline. */
// prettier-ignore
const ROADSIDE_COST_PER_M: Record<RoadClass, Record<SidewalkState, number>> = {
  arterial:  { present: 1,    unknown: 1.45, separate: 3,   absent: 15,  median: 15 },
  collector: { present: 0.9,  unknown: 1.3,  separate: 3,   absent: 8,   median: 10 },
  local:     { present: 0.05, unknown: 0.15, separate: 1.5, absent: 1.5, median: 2 },
  shared:    { present: 0.05, unknown: 0.1,  separate: 0.5, absent: 0.3, median: 0.5 },
};

const PATH_COST_PER_M: Partial<Record<WayKind, number>> = {
  footway: 0.05,
  pedestrian_street: 0.1,
  shared_cycleway: 0.3,
  trail: 0.3,
  service_road: 0.8,
  square: 0.6,
  cycleway: 0.6,
  parking_aisle: 1.5,
};

/** With no location fix underground or indoors, no turn can be cued there. */
const LEVEL_COST_PER_M = { ground: 0, bridge: 0.05, tunnel: 12, indoor: 12 };
const RESTRICTED_COST_PER_M = 0.5;
const ROUNDABOUT_COST_PER_M = 1;
/** The minimum for any kind of path that cyclists use. */
const CYCLING_COST_PER_M = { permitted: 0.1, segregated: 0.1, designated: 0.3 };

const MID_BLOCK_CROSSING_COST_M = 150;
const PROHIBITED_CROSSING_COST_M = 6000;
const RAIL_CROSSING_COST_M = 60;
const TRAM_CROSSING_COST_M = 10;
const SERVICE_ROAD_CROSSING_COST_M = 3;
export const CYCLEWAY_CROSSING_COST_M = 10;
const IRREGULAR_TRAFFIC_COST_M = 20;
const UNDETECTABLE_CURB_COST_M = 5;
const BARRIER_COST_M = 15;
const ELEVATOR_COST_M = 120;
const ENTRANCE_COST_M = 40;
const DIFFICULT_BARRIER_COST_M = 1000;
const STAIRS_COST_M = 220;
/** An escalator of unmapped direction may run against the walker. */
const UNDIRECTED_ESCALATOR_COST_M = 400;

const TURN_COST_M = 155;
const SIDEWALK_TURN_COST_M = 125;
/** A long sidewalk turns at the corner of a block, along a continuous curb. */
const BLOCK_CORNER_TURN_COST_M = 80;
const MIN_BLOCK_LENGTH_M = 50;
/** A mapped crossing has its own cost, which includes the turn onto it. */
export const CROSSING_TURN_COST_M = 25;
/** The bearing of a short edge, such as a curb ramp, rarely corresponds to a maneuver. */
const CURB_RAMP_TURN_COST_M = 45;
const MAX_CURB_RAMP_LENGTH_M = 3.5;
const MAX_FREE_TURN_DEG = 30;
const MIN_FULL_TURN_DEG = 60;

export function getCostWeights(
  profile: RouteProfile,
  { avoidStairs, preferSignals }: RoutePreferences
): CostWeights {
  const { way, crossing, turn, stairs } = WEIGHTS_BY_PROFILE[profile];
  return {
    way,
    crossing: preferSignals
      ? crossing
      : Math.min(crossing, CROSSING_WEIGHT_WITHOUT_SIGNAL_PREFERENCE),
    turn,
    stairs: avoidStairs ? WEIGHTS_BY_PROFILE.no_stairs.stairs : stairs,
  };
}

export function getWayCostPerM(
  { kind, road, level, isRestricted, cycling }: WayAttributes,
  sidewalkState: SidewalkState
): number {
  const kindCost = road
    ? ROADSIDE_COST_PER_M[road.roadClass][sidewalkState]
    : Math.max(
        PATH_COST_PER_M[kind] ?? 0,
        cycling ? CYCLING_COST_PER_M[cycling] : 0
      );
  return (
    kindCost +
    LEVEL_COST_PER_M[level] +
    (isRestricted ? RESTRICTED_COST_PER_M : 0) +
    (road?.isRoundabout ? ROUNDABOUT_COST_PER_M : 0)
  );
}

export function getStairsCostM({
  stairs,
  footDirection,
}: WayAttributes): number {
  if (!stairs) return 0;
  return stairs.isEscalator && footDirection === null
    ? UNDIRECTED_ESCALATOR_COST_M
    : STAIRS_COST_M;
}

/** Returns the cost of a full turn onto, off or within an edge. */
export function getTurnCostM(way: WayAttributes, edgeLengthM: number): number {
  if (way.road) return TURN_COST_M;
  if (edgeLengthM < MAX_CURB_RAMP_LENGTH_M) return CURB_RAMP_TURN_COST_M;
  if (way.kind === 'crossing') return CROSSING_TURN_COST_M;
  if (way.kind !== 'sidewalk') return TURN_COST_M;
  return edgeLengthM > MIN_BLOCK_LENGTH_M
    ? BLOCK_CORNER_TURN_COST_M
    : SIDEWALK_TURN_COST_M;
}

/** Returns how much of a turn a change of direction is, from 0 to 1. Both bearings are in [0, 360]. */
export function getTurnFraction(
  fromBearingDeg: number,
  toBearingDeg: number
): number {
  const angleDeg =
    180 - Math.abs(Math.abs(toBearingDeg - fromBearingDeg) - 180);
  if (angleDeg <= MAX_FREE_TURN_DEG) return 0;
  if (angleDeg >= MIN_FULL_TURN_DEG) return 1;
  return (
    (angleDeg - MAX_FREE_TURN_DEG) / (MIN_FULL_TURN_DEG - MAX_FREE_TURN_DEG)
  );
}

function getControlCostM(
  roadClass: RoadClass,
  control: CrossingControl,
  isNearSignal = false
): number {
  const isNextToSignal = isNearSignal && !SIGNAL_CONTROLS.includes(control);
  return CROSSING_COST_M[roadClass][isNextToSignal ? 'near_signal' : control];
}

function getCrossedRoadClass(crossing: CrossingFeature): RoadClass {
  if (crossing.isMajorRoad) return 'collector';
  return crossing.crossedWayType === 'service_road' ? 'shared' : 'local';
}

/** Returns the cost of the crossings and stairs of a finished route. */
export function getHazardCostM(
  { steps, stairsCount, profile }: WalkingRoute,
  preferences: RoutePreferences
): number {
  const weights = getCostWeights(profile, preferences);
  const crossingCostM = sum(
    steps
      .flatMap(step => step.features)
      .filter(feature => feature.type === 'crossing'),
    crossing =>
      getControlCostM(
        getCrossedRoadClass(crossing),
        crossing.control,
        crossing.isNearSignal
      )
  );
  return (
    weights.crossing * crossingCostM +
    weights.stairs * stairsCount * STAIRS_COST_M
  );
}

/** `isAtCorner` is true where a junction or a path marks the point at which to cross. */
export function getCrossingCostM(
  roadClass: RoadClass,
  { crossing, isNearSignal, isCrossingProhibited }: NodeAttributes,
  isAtCorner: boolean
): number {
  if (isCrossingProhibited) return PROHIBITED_CROSSING_COST_M;
  if (!crossing && !isAtCorner) {
    return CROSSING_COST_M[roadClass].unknown + MID_BLOCK_CROSSING_COST_M;
  }
  return getControlCostM(
    roadClass,
    crossing?.control ?? 'unknown',
    isNearSignal
  );
}

/** Traffic in a slip lane or a busway does not follow the audible cycle of the junction beside it. */
export function getIrregularTrafficCostM(
  { road, isBusway }: WayAttributes,
  { crossing }: NodeAttributes
): number {
  const hasSignal = crossing && SIGNAL_CONTROLS.includes(crossing.control);
  return (road?.isSlipLane || isBusway) && !hasSignal
    ? IRREGULAR_TRAFFIC_COST_M
    : 0;
}

function getObstacleCostM(attributes: NodeAttributes): number {
  const { barrier, barrierType, curb } = attributes;
  if (barrier) {
    return barrier === 'impassable' ? Infinity : DIFFICULT_BARRIER_COST_M;
  }
  if (attributes.isElevator) return ELEVATOR_COST_M;
  if (attributes.entrance) return ENTRANCE_COST_M;
  if (barrierType && barrierType !== 'bollard') return BARRIER_COST_M;
  return curb?.height === 'flush' && !curb.hasTactilePaving
    ? UNDETECTABLE_CURB_COST_M
    : 0;
}

function getMinorCrossingCostM(ways: WayAttributes[]): number {
  if (ways.some(way => way.kind === 'rail')) return RAIL_CROSSING_COST_M;
  if (ways.some(isRailway)) return TRAM_CROSSING_COST_M;
  const serviceRoads = ways.filter(isServiceRoad);
  if (serviceRoads.some(way => way.isBusway)) return IRREGULAR_TRAFFIC_COST_M;
  return serviceRoads.length > 0 ? SERVICE_ROAD_CROSSING_COST_M : 0;
}

/** Returns the cost of passing a node at which `ways` meet, apart from turns and crossings of roads and cycleways. */
export function getNodeCostM(
  attributes: NodeAttributes,
  ways: WayAttributes[]
): number {
  return getObstacleCostM(attributes) + getMinorCrossingCostM(ways);
}
