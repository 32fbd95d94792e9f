/** Appends to `ring` the ways that continue from its last node, and removes them from `unusedWays`. */
function extendRing(ring: number[], unusedWays: number[][]): void {
  while (ring[0] !== ring.at(-1)) {
    const endNodeId = ring.at(-1);
    const nextIndex = unusedWays.findIndex(
      nodeIds => nodeIds[0] === endNodeId || nodeIds.at(-1) === endNodeId
    );
    if (nextIndex === -1) return;
    const [nodeIds] = unusedWays.splice(nextIndex, 1);
    const orientedIds =
      nodeIds[0] === endNodeId ? nodeIds : nodeIds.toReversed();
    ring.push(...orientedIds.slice(1));
  }
}

/**
 * Joins ways, given as node ids in any order and direction, at their shared end
 * nodes. A ring stays open when one of its ways is missing from the extract.
 */
export function assembleRings(ways: number[][]): number[][] {
  const unusedWays = ways.filter(nodeIds => nodeIds.length > 1);
  const rings: number[][] = [];
  let firstWay: number[] | undefined;
  while ((firstWay = unusedWays.shift())) {
    const ring = [...firstWay];
    extendRing(ring, unusedWays);
    extendRing(ring.reverse(), unusedWays);
    rings.push(ring.reverse());
  }
  return rings;
}
