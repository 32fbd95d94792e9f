// The search for an alternative is greedy, or gives crossings little weight, so it can cross a street and cross back.

import { getOppositeSide } from '@shoreline/shared';
import type { WalkingNetwork } from '../walkingNetwork';
import { findArc, getArcCostM, getArcRoadSide } from './arcs';
import { BASE_WEIGHTS } from './costModel';
import type { Path } from './pathFinder';
import { getTransitionCostM } from './transitions';

/** The cheapest sequence of arcs that ends with `arc`. */
interface Prefix {
  arc: number;
  costM: number;
  previous: Prefix | null;
}

function appendArc(
  { arcs, transitions }: WalkingNetwork,
  prefixes: Prefix[],
  arc: number
): Prefix {
  const best = { arc, costM: Infinity, previous: prefixes[0] };
  for (const prefix of prefixes) {
    const costM =
      prefix.costM +
      getTransitionCostM(transitions, BASE_WEIGHTS, prefix.arc, arc) +
      getArcCostM(arcs, BASE_WEIGHTS, arc);
    if (costM >= best.costM) continue;
    best.costM = costM;
    best.previous = prefix;
  }
  return best;
}

/** Returns the path with the same geometry and terminals whose sides of roads cost least under BASE_WEIGHTS. */
export function chooseRoadSides(network: WalkingNetwork, path: Path): Path {
  const { graph, arcs } = network;
  const lastIndex = path.arcs.length - 1;
  let prefixes: Prefix[] = [{ arc: path.arcs[0], costM: 0, previous: null }];
  for (let index = 1; index <= lastIndex; index += 1) {
    const arc = path.arcs[index];
    const nextPrefixes = [appendArc(network, prefixes, arc)];
    const roadSide = getArcRoadSide(arcs, arc);
    if (roadSide && index < lastIndex) {
      const otherArc = findArc(
        graph,
        arcs,
        arcs.armByArc[arc],
        getOppositeSide(roadSide)
      );
      nextPrefixes.push(appendArc(network, prefixes, otherArc));
    }
    prefixes = nextPrefixes;
  }
  const chosenArcs: number[] = [];
  for (
    let prefix: Prefix | null = prefixes[0];
    prefix;
    prefix = prefix.previous
  ) {
    chosenArcs.push(prefix.arc);
  }
  return {
    arcs: chosenArcs.reverse(),
    source: path.source,
    target: path.target,
  };
}
