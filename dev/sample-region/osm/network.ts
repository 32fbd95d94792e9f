// Joins streets, paths and railways into one network with bridges and level crossings.

import { insertSharedVertices } from '../geometry/noding';
import { getPointKey } from '../geometry/points';
import {
  getLengthM,
  projectOntoPolyline,
  slicePolyline,
} from '../geometry/polylines';
import {
  createSegmentIndex,
  type SegmentIndex,
} from '../geometry/segmentIndex';
import { listSegments } from '../geometry/segments';
import { RIVER, RIVER_WIDTH_M } from '../town/landscape';
import { RAILWAYS } from '../town/railways';
import type { PlanElement, PlanNode, PlanWay } from '../town/types';
import { createStreetElements } from './streetElements';

const SNAP_RADIUS_M = 4;
const BRIDGE_LENGTH_M = RIVER_WIDTH_M + 20;

function isSnapTarget({ tags }: PlanWay): boolean {
  return tags.highway === 'footway'
    ? tags.footway === 'sidewalk'
    : tags.sidewalk !== 'separate';
}

function snapEnds({ points, tags }: PlanWay, targets: SegmentIndex): PlanWay {
  return {
    tags,
    points: points.map((point, index) =>
      index === 0 || index === points.length - 1
        ? (targets.findNearestPoint(point, SNAP_RADIUS_M) ?? point)
        : point
    ),
  };
}

function splitAtBridge(way: PlanWay, river: SegmentIndex): PlanWay[] {
  const { points, tags } = way;
  const [center] = listSegments(points).flatMap(river.findIntersections);
  if (!center) {
    return [way];
  }
  const startM =
    projectOntoPolyline(center, points).alongM - BRIDGE_LENGTH_M / 2;
  const endM = startM + BRIDGE_LENGTH_M;
  return [
    { tags, points: slicePolyline(points, 0, startM) },
    {
      tags: { ...tags, bridge: 'yes', layer: '1' },
      points: slicePolyline(points, startM, endM),
    },
    { tags, points: slicePolyline(points, endM, getLengthM(points)) },
  ];
}

function createLevelCrossings(groundWays: PlanWay[]): PlanNode[] {
  const trackTypeByKey = new Map(
    groundWays
      .filter(({ tags }) => tags.railway)
      .flatMap(({ points, tags }) =>
        points.map(point => [getPointKey(point), tags.railway] as const)
      )
  );
  return groundWays
    .filter(({ tags }) => tags.highway)
    .flatMap(({ points, tags }) =>
      points
        .filter(point => trackTypeByKey.has(getPointKey(point)))
        .map(point => {
          const prefix =
            trackTypeByKey.get(getPointKey(point)) === 'tram' ? 'tram_' : '';
          const type = ['footway', 'path'].includes(tags.highway)
            ? 'crossing'
            : 'level_crossing';
          return { point, tags: { railway: prefix + type } };
        })
    );
}

export function createNetwork(paths: PlanWay[]): PlanElement[] {
  const streetElements = createStreetElements();
  const streetWays = streetElements.filter(element => 'points' in element);
  const snapTargets = createSegmentIndex(streetWays.filter(isSnapTarget));
  const river = createSegmentIndex([RIVER]);
  const ways = [
    ...streetWays,
    ...paths.map(path => snapEnds(path, snapTargets)),
    ...RAILWAYS,
  ].flatMap(way => splitAtBridge(way, river));
  const groundWays = insertSharedVertices(
    ways.filter(({ tags }) => !tags.layer)
  );
  return [
    ...groundWays,
    ...ways.filter(({ tags }) => tags.layer),
    ...streetElements.filter(element => 'point' in element),
    ...createLevelCrossings(groundWays),
  ];
}
