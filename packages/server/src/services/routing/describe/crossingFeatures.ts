import type { CrossingFeature } from '@shoreline/shared';
import type { WayAttributes } from '../graph/streetData';
import { isMajorRoad, isRailway } from '../graph/wayKinds';
import { copyCrossing, type Crossing } from './findCrossings';
import {
  findVisitsBetween,
  getOverlapM,
  getPathPosition,
  roundToDecimeter,
  type WalkedPath,
} from './walkedPath';

const MAX_ISLAND_LENGTH_M = 20;
const MAX_MERGED_GAP_M = 6;
const MIN_TRACK_OVERLAP_M = 2;

function getCrossedWayType({
  kind,
}: WayAttributes): CrossingFeature['crossedWayType'] {
  return kind === 'road' || kind === 'rail' || kind === 'tram'
    ? kind
    : 'service_road';
}

function createCrossingFeature(
  path: WalkedPath,
  { way, attributes, isNearSignal, startOffsetM, endOffsetM }: Crossing
): CrossingFeature {
  const { lat, lon, offsetM } = getPathPosition(path, startOffsetM);
  return {
    type: 'crossing',
    lat,
    lon,
    offsetM,
    note: '',
    crossedWayType: getCrossedWayType(way),
    streetNames: way.name === null || isRailway(way) ? [] : [way.name],
    control: attributes?.control ?? 'unknown',
    isMajorRoad: isMajorRoad(way),
    isNearSignal,
    lengthM: roundToDecimeter(endOffsetM - startOffsetM),
    hasTactilePaving: attributes?.hasTactilePaving ?? null,
    hasIsland: attributes?.hasIsland ?? null,
    hasTramTracks: false,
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
      ({ way, attributes }) => way.road?.isOneWay || attributes?.hasIsland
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
  ).map(group =>
    copyCrossing(
      group[0],
      group[0].startOffsetM,
      group[group.length - 1].endOffsetM
    )
  );
}

/** One edge can join the centerlines of two roads. Each crossing then spans all of it, so they are cut at its middle. */
function separateOverlappingCrossings(crossings: Crossing[]): Crossing[] {
  const separated = [...crossings];
  for (let index = 1; index < separated.length; index++) {
    const first = separated[index - 1];
    const second = separated[index];
    const middleM = (first.nodeOffsetM + second.nodeOffsetM) / 2;
    const boundaryM = Math.min(
      first.endOffsetM,
      Math.max(second.startOffsetM, middleM)
    );
    const isBetweenNodes =
      first.nodeOffsetM < boundaryM && boundaryM < second.nodeOffsetM;
    const isWithinBoth =
      first.startOffsetM < boundaryM && boundaryM < second.endOffsetM;
    if (getOverlapM(first, second) > 0 && isBetweenNodes && isWithinBoth) {
      separated[index - 1] = copyCrossing(first, first.startOffsetM, boundaryM);
      separated[index] = copyCrossing(second, boundaryM, second.endOffsetM);
    }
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
    .map(track => createCrossingFeature(path, track));
  const stageGroups = groupConsecutive(roads, (previous, road) =>
    isNextStage(path, previous, road)
  );
  for (const stages of stageGroups) {
    stages.forEach((road, index) => {
      const feature = createCrossingFeature(path, road);
      feature.stageNumber = index + 1;
      feature.stageCount = stages.length;
      feature.hasTramTracks = tracks.some(track => isTramInRoad(track, road));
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
