// Finds the mapped curbs of a crossing.

import type { NodeVisit, WalkedPath } from './walkedPath';

/** Beyond half of the road's estimated width. It covers parking lanes, a cycle lane and a skewed crossing. */
const MAX_CURB_SETBACK_M = 10;

/**
 * Returns the first curb node before (`direction` -1) or after (1) the crossed node at `visitIndex`.
 * The search ends where the crossing's way does, so that it cannot find a curb of the next crossing.
 */
export function findCurbVisit(
  { visits }: WalkedPath,
  visitIndex: number,
  direction: -1 | 1,
  roadWidthM: number
): NodeVisit | undefined {
  const maxDistanceM = roadWidthM / 2 + MAX_CURB_SETBACK_M;
  const { offsetM, incoming, outgoing } = visits[visitIndex];
  const { way } = direction < 0 ? incoming : outgoing;
  if (way.road) return undefined;
  for (
    let index = visitIndex + direction;
    index >= 0 && index < visits.length;
    index += direction
  ) {
    const visit = visits[index];
    if (visit.crossesRoad || Math.abs(visit.offsetM - offsetM) > maxDistanceM) {
      return undefined;
    }
    if (visit.attributes?.curb) return visit;
    const nextEdge = direction < 0 ? visit.incoming : visit.outgoing;
    if (nextEdge.way.kind !== 'crossing') return undefined;
  }
  return undefined;
}
