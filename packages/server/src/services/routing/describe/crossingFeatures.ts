import {
  getOppositeSide,
  SIGNAL_CONTROLS,
  type CrossingFeature,
  type Curb,
} from '@shoreline/shared';
import type { WayAttributes } from '../graph/streetData';
import { isMajorRoad, isRailway } from '../graph/wayKinds';
import { copyCrossing, type Crossing } from './findCrossings';
import {
  findVisitsBetween,
  getEdgeAtOffset,
  getOverlapM,
  getPathPosition,
  getSpanLengthM,
  roundToDecimeter,
  type NodeVisit,
  type WalkedPath,
} from './walkedPath';

const MAX_ISLAND_LENGTH_M = 20;
const MAX_MERGED_GAP_M = 6;
const MIN_TRACK_OVERLAP_M = 2;
/** A parking lane and a cycle lane on each side. */
const MAX_ROAD_MARGINS_M = 8;

function getCrossedWayType({
  kind,
}: WayAttributes): CrossingFeature['crossedWayType'] {
  return kind === 'road' || kind === 'rail' || kind === 'tram'
    ? kind
    : 'service_road';
}

/** A curb's own node overrides the tags of the crossing, which describe both curbs. */
function describeCurb(
  { nodeAttributes: { crossing } }: Crossing,
  curbVisit: NodeVisit | undefined
): Curb | undefined {
  const curb = curbVisit?.attributes?.curb;
  const height = curb?.height ?? crossing?.curbHeight;
  const hasTactilePaving =
    curb?.hasTactilePaving ?? crossing?.hasTactilePaving ?? undefined;
  return height || hasTactilePaving !== undefined
    ? { height, hasTactilePaving }
    : undefined;
}

function getMappedWidthM(
  path: WalkedPath,
  crossing: Crossing
): number | undefined {
  const { way, nearCurbVisit, farCurbVisit } = crossing;
  if (nearCurbVisit && farCurbVisit) {
    return roundToDecimeter(farCurbVisit.offsetM - nearCurbVisit.offsetM);
  }
  if (!way.road?.mappedWidthM) return undefined;
  const { mappedWidthM, widthM: lanesWidthM } = way.road;
  // Imported `width` tags often measure the whole right of way.
  const maxWidthM =
    getEdgeAtOffset(path, crossing.nodeOffsetM).way.kind === 'crossing'
      ? getSpanLengthM(crossing)
      : lanesWidthM + MAX_ROAD_MARGINS_M;
  return mappedWidthM > maxWidthM ? undefined : roundToDecimeter(mappedWidthM);
}

function getTrafficSide({ way, wayStartSide }: Crossing) {
  const direction = way.road?.trafficDirection;
  if (!direction || !wayStartSide) return undefined;
  return direction === 'forward' ? wayStartSide : getOppositeSide(wayStartSide);
}

/** A walker who has the start of the way on the right crosses toward the way's right side. */
function getCycleTrackPosition({
  way,
  wayStartSide,
}: Crossing): CrossingFeature['cyclewayPosition'] {
  const sides = way.road?.cycleTrackSides;
  if (!sides?.length) return undefined;
  if (sides.length > 1) return 'both';
  return sides[0] === wayStartSide ? 'far' : 'near';
}

function createCrossingFeature(
  path: WalkedPath,
  crossing: Crossing,
  hasTramTracks: boolean
): CrossingFeature {
  const { way, nodeAttributes } = crossing;
  const { crossing: tags, isNearSignal = false } = nodeAttributes;
  const { lat, lon, offsetM } = getPathPosition(path, crossing.startOffsetM);
  const control = tags?.control ?? 'unknown';
  const hasSignal = SIGNAL_CONTROLS.includes(control);
  const isSignalStated = hasSignal || tags?.isUnsignalized;
  const hasPushButton =
    tags?.hasPushButton ??
    crossing.nearCurbVisit?.attributes?.crossing?.hasPushButton;
  const nearCurb = describeCurb(crossing, crossing.nearCurbVisit);
  const farCurb = describeCurb(crossing, crossing.farCurbVisit);
  const hasTactilePaving = nearCurb?.hasTactilePaving ?? null;
  // A tram can run against the other traffic.
  const trafficSide = hasTramTracks ? undefined : getTrafficSide(crossing);
  return {
    type: 'crossing',
    lat,
    lon,
    offsetM,
    note: '',
    crossedWayType: getCrossedWayType(way),
    streetNames: way.name === null || isRailway(way) ? [] : [way.name],
    control,
    isMajorRoad: isMajorRoad(way),
    isNearSignal,
    isAtSignalJunction: isSignalStated
      ? undefined
      : nodeAttributes.isAtSignalJunction,
    // The absence of a button matters only at a signal.
    hasPushButton: hasSignal ? hasPushButton : hasPushButton || undefined,
    isBusway: way.isBusway || undefined,
    isSlipLane: way.road?.isSlipLane || undefined,
    nearCurb,
    farCurb,
    cyclewayPosition: getCycleTrackPosition(crossing),
    laneCount: way.road?.laneCount,
    widthM: getMappedWidthM(path, crossing),
    trafficSide,
    hasContraflowBicycles:
      (trafficSide && way.road?.hasContraflowBicycles) || undefined,
    lengthM: roundToDecimeter(getSpanLengthM(crossing)),
    hasTactilePaving:
      hasTactilePaving === farCurb?.hasTactilePaving ? hasTactilePaving : null,
    hasIsland: tags?.hasIsland ?? null,
    hasTramTracks,
    stageNumber: 1,
    stageCount: 1,
  };
}

/** Stages are the carriageways of one divided road, or roads on either side of a mapped island. */
export function isNextStage(
  path: WalkedPath,
  previous: Crossing,
  crossing: Crossing
): boolean {
  if (crossing.startOffsetM - previous.endOffsetM > MAX_ISLAND_LENGTH_M) {
    return false;
  }
  const isDividedRoad =
    previous.way.name === crossing.way.name &&
    [previous, crossing].every(
      ({ way, nodeAttributes }) =>
        way.road?.isOneWay || nodeAttributes.crossing?.hasIsland
    );
  return (
    isDividedRoad ||
    findVisitsBetween(path, previous.nodeOffsetM, crossing.nodeOffsetM).some(
      ({ outgoing }) => outgoing.way.kind === 'island'
    )
  );
}

function isTramInRoad(track: Crossing, road: Crossing): boolean {
  return (
    track.way.kind === 'tram' && getOverlapM(track, road) >= MIN_TRACK_OVERLAP_M
  );
}

/** Parallel tracks, or the lanes of one driveway, are one crossing. */
function mergeAdjacentCrossings(crossings: Crossing[]): Crossing[] {
  return groupConsecutive(
    crossings,
    (previous, crossing) =>
      !previous.way.road &&
      !crossing.way.road &&
      crossing.startOffsetM - previous.endOffsetM <= MAX_MERGED_GAP_M
  ).map(group => {
    const first = group[0];
    const last = group[group.length - 1];
    const merged = copyCrossing(first, first.startOffsetM, last.endOffsetM);
    merged.farCurbVisit = last.farCurbVisit;
    return merged;
  });
}

/** Returns null when `second` starts at a turn in the middle of `first`, whose far curb must not move into the road. */
function findBoundaryAtNodeM(first: Crossing, second: Crossing): number | null {
  const { nodeOffsetM } = first;
  const isBeforeNode = first.startOffsetM < nodeOffsetM;
  if (isBeforeNode && second.startOffsetM >= nodeOffsetM) return null;
  // Both start on the same side of any turn at the node.
  const limitM = isBeforeNode ? nodeOffsetM : second.endOffsetM;
  return Math.max(second.startOffsetM, (first.startOffsetM + limitM) / 2);
}

/** One edge can join the centerlines of two roads. Each crossing then spans all of it, so they meet at its middle. */
function findBoundaryM(first: Crossing, second: Crossing): number | null {
  if (first.nodeOffsetM === second.nodeOffsetM) {
    return findBoundaryAtNodeM(first, second);
  }
  const middleM = (first.nodeOffsetM + second.nodeOffsetM) / 2;
  const boundaryM = Math.min(
    first.endOffsetM,
    Math.max(second.startOffsetM, middleM)
  );
  return first.nodeOffsetM < boundaryM && boundaryM < second.nodeOffsetM
    ? boundaryM
    : null;
}

function separateOverlappingCrossings(crossings: Crossing[]): Crossing[] {
  const separated = [...crossings];
  for (let index = 1; index < separated.length; index++) {
    const first = separated[index - 1];
    const second = separated[index];
    if (getOverlapM(first, second) <= 0) continue;
    const boundaryM = findBoundaryM(first, second);
    if (boundaryM === null || boundaryM <= first.startOffsetM) continue;
    const endOffsetM = Math.max(first.endOffsetM, second.endOffsetM);
    if (boundaryM >= endOffsetM) continue;
    separated[index - 1] = copyCrossing(first, first.startOffsetM, boundaryM);
    separated[index] = copyCrossing(second, boundaryM, endOffsetM);
  }
  return separated;
}

export function createCrossingFeatures(
  path: WalkedPath,
  crossings: Crossing[]
): CrossingFeature[] {
  const roads = separateOverlappingCrossings(
    mergeAdjacentCrossings(crossings.filter(({ way }) => !isRailway(way)))
  );
  const tracks = mergeAdjacentCrossings(
    crossings.filter(({ way }) => isRailway(way))
  );
  const features = tracks
    .filter(track => !roads.some(road => isTramInRoad(track, road)))
    .map(track => createCrossingFeature(path, track, false));
  const stageGroups = groupConsecutive(roads, (previous, road) =>
    isNextStage(path, previous, road)
  );
  for (const stages of stageGroups) {
    stages.forEach((road, index) => {
      const hasTramTracks = tracks.some(track => isTramInRoad(track, road));
      const feature = createCrossingFeature(path, road, hasTramTracks);
      feature.stageNumber = index + 1;
      feature.stageCount = stages.length;
      features.push(feature);
    });
  }
  return features;
}

/** Splits `items` into runs in which each item belongs with the one before it. */
export function groupConsecutive<Item>(
  items: Item[],
  belongsWithPrevious: (previous: Item, item: Item) => boolean
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && belongsWithPrevious(items[index - 1], item)) {
      groups[groups.length - 1].push(item);
    } else {
      groups.push([item]);
    }
  });
  return groups;
}
