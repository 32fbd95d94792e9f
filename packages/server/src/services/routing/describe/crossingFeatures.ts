import type { CrossingFeature } from '@shoreline/shared';
import type { WayAttributes } from '../graph/streetData';
import { isMajorRoad, isRailway } from '../graph/wayKinds';
import type { Crossing } from './findCrossings';
import { groupConsecutive } from './groupConsecutive';
import {
  getPathPosition,
  roundToDecimeter,
  type WalkedPath,
} from './walkedPath';

const MAX_ISLAND_LENGTH_M = 20;
const MAX_TRACK_GAP_M = 6;

function getCrossedWayType({
  kind,
}: WayAttributes): CrossingFeature['crossedWayType'] {
  return kind === 'road' || kind === 'rail' || kind === 'tram'
    ? kind
    : 'service_road';
}

function createCrossingFeature(
  path: WalkedPath,
  { way, attributes, isNearSignal, startOffsetM, endOffsetM }: Crossing,
  stageNumber = 1,
  stageCount = 1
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
    stageNumber,
    stageCount,
  };
}

/** Stages are the carriageways of one divided road, or roads on either side of a mapped island. */
function isNextStage(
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
    path.edges.some(
      ({ way, startOffsetM }) =>
        way.kind === 'island' &&
        startOffsetM > previous.startOffsetM &&
        startOffsetM <= crossing.startOffsetM
    )
  );
}

export function createCrossingFeatures(
  path: WalkedPath,
  crossings: Crossing[]
): CrossingFeature[] {
  const roadFeatures = groupConsecutive(
    crossings.filter(({ way }) => !isRailway(way)),
    (previous, crossing) => isNextStage(path, previous, crossing)
  ).flatMap(stages =>
    stages.map((stage, index) =>
      createCrossingFeature(path, stage, index + 1, stages.length)
    )
  );
  // Parallel tracks are one crossing.
  const trackFeatures = groupConsecutive(
    crossings.filter(({ way }) => isRailway(way)),
    (previous, track) =>
      track.startOffsetM - previous.endOffsetM <= MAX_TRACK_GAP_M
  ).map(tracks =>
    createCrossingFeature(path, {
      ...tracks[0],
      endOffsetM: tracks[tracks.length - 1].endOffsetM,
    })
  );
  return [...roadFeatures, ...trackFeatures];
}
