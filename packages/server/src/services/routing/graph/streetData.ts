// The stored form of a region's streets. It holds map facts and no costs, so the
// cost model can change without a new import. A change to these types needs a
// new format version in streetStore.ts.
//
// node:    a junction, a way's end, or a point with attributes
// edge:    the part of one way between two nodes
// arm:     an edge as seen from one of its nodes: 2 * edge at its start, 2 * edge + 1 at its end
// segment: the line from a point to the next point of the same edge, indexed by its first point

import type {
  BarrierType,
  Coordinates,
  CrossingControl,
  Curb,
  DoorType,
  GuideEdge,
  Obstacle,
  PlaneProjection,
  Side,
  StairsFeature,
} from '@shoreline/shared';
import type { Boundaries } from './boundaries';

export type RoadClass = 'arterial' | 'collector' | 'local' | 'shared';

export type WayKind =
  | 'road'
  | 'service_road'
  | 'parking_aisle'
  | 'sidewalk'
  | 'crossing'
  | 'island'
  | 'footway'
  | 'pedestrian_street'
  | 'square'
  | 'trail'
  | 'shared_cycleway'
  | 'cycleway'
  | 'stairs'
  | 'elevator'
  | 'rail'
  | 'tram'
  | 'river';

export const SIDEWALK_STATES = [
  'unknown',
  'present',
  'separate',
  'absent',
  'median',
] as const;
export type SidewalkState = (typeof SIDEWALK_STATES)[number];

export interface CrossingAttributes {
  control: CrossingControl;
  /** True when a tag states that there is no signal. */
  isUnsignalized: boolean;
  /** True when a tag states that no sound indicates the walk phase. Only an import reads it. */
  isSilent?: boolean;
  hasTactilePaving: boolean | null;
  hasIsland: boolean | null;
  hasPushButton?: boolean;
  /** Applies to both curbs. */
  curbHeight?: Curb['height'];
}

/** Access that depends on time. Conditions are in the opening_hours syntax. */
export interface AccessSchedule {
  /** The other fields as JSON. */
  key: string;
  isOpenByDefault: boolean;
  /** The last rule whose condition holds overrides the default. */
  rules: { isOpen: boolean; condition: string }[];
  openingHours?: string;
}

export interface RoadAttributes {
  roadClass: RoadClass;
  /** An estimate from the number of lanes. */
  widthM: number;
  isOneWay: boolean;
  isRoundabout: boolean;
  sidewalks: Record<Side, SidewalkState>;
  laneCount?: number;
  mappedWidthM?: number;
  /** The direction of all motor traffic. */
  trafficDirection?: 'forward' | 'backward';
  hasContraflowBicycles?: boolean;
  isSlipLane?: boolean;
  /** The sides with a cycle track that has no way of its own. */
  cycleTrackSides?: Side[];
}

/** Sides, inclines and directions are relative to the order of the way's nodes. */
export interface WayAttributes {
  kind: WayKind;
  name: string | null;
  level: 'ground' | 'bridge' | 'tunnel' | 'indoor';
  isWalkable: boolean;
  /** True when access is limited to customers or to reaching a destination. */
  isRestricted: boolean;
  /** The only direction in which a pedestrian can travel. */
  footDirection: 'forward' | 'backward' | null;
  road?: RoadAttributes;
  stairs?: Pick<
    StairsFeature,
    'incline' | 'stepCount' | 'hasHandrail' | 'isEscalator'
  >;
  crossing?: CrossingAttributes;
  schedule?: AccessSchedule;
  /** On a `segregated` path, cyclists are designated and have their own lane. */
  cycling?: 'permitted' | 'designated' | 'segregated';
  /** Unlike `level`, it is set only from explicit tags, because it is announced. */
  structure?: 'bridge' | 'underpass';
  isBusway?: boolean;
  isRailPlatform?: boolean;
}

export interface NodeAttributes {
  barrier?: 'impassable' | 'difficult';
  barrierType?: BarrierType;
  schedule?: AccessSchedule;
  curb?: Curb;
  /** A tag confirms that the road ends here. */
  isDeadEnd?: boolean;
  crossing?: CrossingAttributes;
  isCrossingProhibited?: boolean;
  entrance?: { doorType: DoorType | null };
  isElevator?: boolean;
  /** A signal of any kind is mapped nearby. It lowers costs and is never reported. */
  isNearSignal?: boolean;
  /** The node is at a road junction that has traffic lights. */
  isAtSignalJunction?: boolean;
}

/** A park, square or campus. */
export interface Area {
  name: string | null;
  isPark: boolean;
  ring: Coordinates[];
}

export const NO_INDEX = -1;

export interface StreetData {
  projection: PlaneProjection;
  ways: WayAttributes[];
  areas: Area[];
  nodeCount: number;
  attributesByNode: Map<number, NodeAttributes>;
  nodeByArm: Uint32Array;
  wayByEdge: Uint32Array;
  /** Has one more element than there are edges. */
  firstPointByEdge: Uint32Array;
  /** Indexes into SIDEWALK_STATES, for each side of each road edge. */
  sidewalkByEdge: Record<Side, Uint8Array>;
  xByPoint: Float64Array;
  yByPoint: Float64Array;
  /** The road edge that a path segment runs beside, or NO_INDEX. */
  roadEdgeBySegment: Int32Array;
  /** 1 when that road is to the right of the segment. */
  isRoadOnRightBySegment: Uint8Array;
  /** The named area that contains a segment, or NO_INDEX. */
  areaBySegment: Int32Array;
  /** Has an entry for each path segment in an open square. */
  guideEdgeBySquareSegment: Map<number, GuideEdge | null>;
  /** Absent before format version 3. */
  obstacles?: Boundaries<Obstacle>;
}
