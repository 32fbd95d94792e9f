// The strips of a crossing's diagram. A strip is present only when the map has it.

import type { CrossingFeature } from '@shoreline/shared';

export type Strip =
  | { type: 'sidewalk' | 'island'; hasTactilePaving: boolean }
  /** `laneCount` is 1 for an undivided surface, also when the lanes are not mapped. */
  | { type: 'road'; laneCount: number }
  | { type: 'tracks' | 'cycleway' };

function listRoadStrips(crossing: CrossingFeature): Strip[] {
  const { crossedWayType, hasIsland, stageCount, laneCount = 1 } = crossing;
  if (crossedWayType === 'rail' || crossedWayType === 'tram') {
    return [{ type: 'tracks' }];
  }
  if (!hasIsland || stageCount > 1) return [{ type: 'road', laneCount }];
  // The map does not say how many of the lanes are on each side of the island.
  const half: Strip = { type: 'road', laneCount: 1 };
  return [half, { type: 'island', hasTactilePaving: false }, half];
}

function listEndStrips(
  crossing: CrossingFeature,
  end: 'near' | 'far'
): Strip[] {
  const { stageNumber, stageCount, cyclewayPosition } = crossing;
  const isIsland = end === 'near' ? stageNumber > 1 : stageNumber < stageCount;
  const curb: Strip = {
    type: isIsland ? 'island' : 'sidewalk',
    hasTactilePaving:
      crossing[`${end}Curb`]?.hasTactilePaving ??
      crossing.hasTactilePaving ??
      false,
  };
  return cyclewayPosition === end || cyclewayPosition === 'both'
    ? [curb, { type: 'cycleway' }]
    : [curb];
}

/** Returns the strips from the far end to the near end, which is top to bottom on screen. */
export function listStrips(crossing: CrossingFeature): Strip[] {
  return [
    ...listEndStrips(crossing, 'far'),
    ...listRoadStrips(crossing),
    ...listEndStrips(crossing, 'near').reverse(),
  ];
}
