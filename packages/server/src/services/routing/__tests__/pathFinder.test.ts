import { routePreferencesSchema } from '@shoreline/shared';
import { randomInt, randomLcg } from 'd3-random';
import { expect, it } from 'vitest';
import {
  createOsmMap,
  getMapCoordinates,
  type Offset,
} from '../../../../test/osmFixtures';
import { getArcCostM } from '../search/arcs';
import { getCostWeights, type CostWeights } from '../search/costModel';
import { createGoal } from '../search/heuristic';
import type { Path } from '../search/pathFinder';
import { findTerminals } from '../search/routeTerminals';
import { getTransitionCostM } from '../search/transitions';
import { createWalkingNetwork, type WalkingNetwork } from '../walkingNetwork';
import { buildStreetGraph, createQuery } from './routeFixtures';

const GRID_SIZE = 10;
const BLOCK_LENGTH_M = 80;
const HIGHWAY_VALUES = [
  'footway',
  'residential',
  'residential',
  'primary',
  'steps',
];
/** The priority queue rounds each estimate down to 1 m. */
const TOLERANCE_M = 1;

type GetRandomInt = (limit: number) => number;

/** Returns a distorted grid in which each block has a random `highway` value. */
function createRandomMap(getRandomInt: GetRandomInt) {
  const map = createOsmMap();
  const nodes = Array.from({ length: GRID_SIZE ** 2 }, (_, index): Offset => [
    (index % GRID_SIZE) * BLOCK_LENGTH_M + getRandomInt(30),
    Math.floor(index / GRID_SIZE) * BLOCK_LENGTH_M + getRandomInt(30),
  ]);
  nodes.forEach((node, index) => {
    const neighbors = [
      index % GRID_SIZE > 0 && nodes[index - 1],
      nodes[index - GRID_SIZE],
    ];
    for (const neighbor of neighbors) {
      if (neighbor)
        map.addWay([node, neighbor], {
          highway: HIGHWAY_VALUES[getRandomInt(HIGHWAY_VALUES.length)],
        });
    }
  });
  return map;
}

function computePathCostM(
  { arcs, transitions }: WalkingNetwork,
  weights: CostWeights,
  path: Path
): number {
  const { source, target } = path;
  return path.arcs.reduce((costM, arc, index) => {
    const previousArc = path.arcs[index - 1];
    const entryCostM =
      index === 0
        ? 0
        : arcs.costMByNode[arcs.endNodeByArc[previousArc]] +
          getTransitionCostM(transitions, weights, previousArc, arc);
    const startFraction = index === 0 ? source.fraction : 0;
    const endFraction = index === path.arcs.length - 1 ? target.fraction : 1;
    return (
      costM +
      entryCostM +
      getArcCostM(arcs, weights, arc) * (endFraction - startFraction)
    );
  }, source.costM + target.costM);
}

it.each([
  { profile: 'easiest_crossings', inflationFactor: 1 },
  { profile: 'shortest', inflationFactor: 1 },
  { profile: 'fewest_turns', inflationFactor: 1 },
  { profile: 'easiest_crossings', inflationFactor: 1.02 },
  { profile: 'shortest', inflationFactor: 1.9 },
] as const)(
  'finds a $profile path within $inflationFactor times the Dijkstra cost',
  async ({ profile, inflationFactor }) => {
    const source = randomLcg(1);
    const getRandomInt = (limit: number) => randomInt.source(source)(limit)();
    const getRandomPosition = () =>
      getMapCoordinates([getRandomInt(720), getRandomInt(720)]);
    const network = createWalkingNetwork(
      await buildStreetGraph(createRandomMap(getRandomInt))
    );
    const weights = getCostWeights(profile, routePreferencesSchema.parse({}));

    for (let queryIndex = 0; queryIndex < 100; queryIndex += 1) {
      const { sources, targets } = findTerminals(
        network,
        createQuery(getRandomPosition(), getRandomPosition())
      );
      const query = {
        sources,
        targets,
        weights,
        earlierPaths: [],
        penaltyPerM: 0,
      };
      // Without a goal or inflation, the search is Dijkstra's algorithm and drops no dominated arc.
      const [dijkstraCostM, costM] = [
        { goal: null, inflationFactor: 1 },
        { goal: createGoal(network, sources[0], targets), inflationFactor },
      ].map(heuristic => {
        const path = network.pathFinder.findPath({ ...query, ...heuristic });
        return path ? computePathCostM(network, weights, path) : NaN;
      });

      expect(costM).toBeGreaterThanOrEqual(dijkstraCostM - TOLERANCE_M);
      expect(costM).toBeLessThanOrEqual(
        dijkstraCostM * inflationFactor + TOLERANCE_M
      );
    }
  }
);
