// Finds alternatives by searching again with other weights and a penalty on the
// blocks already used. The opposite sidewalk is in the same block, so it is not an alternative.

import type { RoutePreferences, RouteProfile } from '@shoreline/shared';
import type { WalkingNetwork } from '../walkingNetwork';
import {
  findOpenPath,
  isFailure,
  type Restriction,
  type SearchFailure,
  type WalkTiming,
} from './closures';
import { getCostWeights } from './costModel';
import { createGoal, type Goal } from './heuristic';
import { getWalkedLengthM, type Path, type Terminal } from './pathFinder';

export const MAX_ROUTE_COUNT = 3;
const MAX_SHARED_LENGTH_RATIO = 0.75;
const MAX_LENGTH_RATIO = 1.4;
const LENGTH_ALLOWANCE_M = 100;

interface Attempt {
  profile: RouteProfile;
  penaltyPerM: number;
  inflationFactor: number;
  excludesStairs?: boolean;
}

const FIRST_INFLATION_FACTOR = 1.02;
const STAIR_FREE_ATTEMPT: Attempt = {
  profile: 'no_stairs',
  penaltyPerM: 0,
  inflationFactor: 1.2,
  excludesStairs: true,
};
const ATTEMPTS: Attempt[] = [
  { profile: 'shortest', penaltyPerM: 0.6, inflationFactor: 1.9 },
  { profile: 'fewest_turns', penaltyPerM: 3, inflationFactor: 3.4 },
  { profile: 'shortest', penaltyPerM: 3, inflationFactor: 3.5 },
];

interface PathRequest<Target extends Terminal> {
  sources: Terminal[];
  targets: Target[];
  preferences: RoutePreferences;
  timing: WalkTiming;
  /** Requests a single path. */
  profile?: RouteProfile;
}

/** What the searches of one request share. */
interface SearchContext {
  goal: Goal;
  knownRestrictions: Restriction[];
}

export interface ProfiledPath<Target extends Terminal = Terminal> {
  path: Path<Target>;
  profile: RouteProfile;
  lengthM: number;
  lengthMByBlock: Map<number, number>;
}

function measurePath({ arcs, blockByArc }: WalkingNetwork, path: Path) {
  const lengthMByBlock = new Map<number, number>();
  let lengthM = 0;
  path.arcs.forEach((arc, index) => {
    const walkedM = getWalkedLengthM(arcs, path, index);
    const block = blockByArc[arc];
    lengthMByBlock.set(block, (lengthMByBlock.get(block) ?? 0) + walkedM);
    lengthM += walkedM;
  });
  return { lengthM, lengthMByBlock };
}

/** A walker who avoids stairs gets them only when no path is without. */
function runAttempt<Target extends Terminal>(
  network: WalkingNetwork,
  { sources, targets, preferences, timing }: PathRequest<Target>,
  { goal, knownRestrictions }: SearchContext,
  { profile, penaltyPerM, inflationFactor, excludesStairs }: Attempt,
  earlierPaths: ProfiledPath[]
): ProfiledPath<Target> | SearchFailure {
  const weights = getCostWeights(profile, preferences);
  const avoidsStairs = preferences.avoidStairs || profile === 'no_stairs';
  const query = {
    sources,
    targets,
    weights: avoidsStairs ? { ...weights, stairs: Infinity } : weights,
    goal,
    inflationFactor,
    earlierPaths: earlierPaths.map(({ path }) => path),
    penaltyPerM,
  };
  let path = findOpenPath(network, query, timing, knownRestrictions);
  if (isFailure(path) && avoidsStairs && !excludesStairs) {
    path = findOpenPath(
      network,
      { ...query, weights },
      timing,
      knownRestrictions
    );
  }
  return isFailure(path)
    ? path
    : { path, profile, ...measurePath(network, path) };
}

function hasStairs({ arcs }: WalkingNetwork, { path }: ProfiledPath): boolean {
  return path.arcs.some(arc => arcs.stairsCostMByArc[arc] > 0);
}

function areDistinct(first: ProfiledPath, second: ProfiledPath): boolean {
  let sharedLengthM = 0;
  for (const [block, lengthM] of first.lengthMByBlock) {
    sharedLengthM += Math.min(lengthM, second.lengthMByBlock.get(block) ?? 0);
  }
  const shorterLengthM = Math.min(first.lengthM, second.lengthM);
  return sharedLengthM < shorterLengthM * MAX_SHARED_LENGTH_RATIO;
}

/** Returns up to MAX_ROUTE_COUNT distinct paths, recommended first. */
export function findDistinctPaths<Target extends Terminal>(
  network: WalkingNetwork,
  request: PathRequest<Target>
): ProfiledPath<Target>[] | SearchFailure {
  const firstAttempt = {
    profile: request.profile ?? 'easiest_crossings',
    penaltyPerM: 0,
    inflationFactor: FIRST_INFLATION_FACTOR,
  };
  const goal = createGoal(network, request.sources[0], request.targets);
  const context = { goal, knownRestrictions: [] };
  const recommended = runAttempt(network, request, context, firstAttempt, []);
  if (isFailure(recommended)) return recommended;
  const paths = [recommended];
  if (request.profile) return paths;

  const maxLengthM =
    recommended.lengthM * MAX_LENGTH_RATIO + LENGTH_ALLOWANCE_M;
  // A stair-free detour is exempt from the overlap limit.
  if (hasStairs(network, recommended) && !request.preferences.avoidStairs) {
    const detour = runAttempt(
      network,
      request,
      context,
      STAIR_FREE_ATTEMPT,
      []
    );
    if (!isFailure(detour) && detour.lengthM <= maxLengthM) paths.push(detour);
  }
  for (const attempt of ATTEMPTS) {
    const candidate = runAttempt(network, request, context, attempt, paths);
    if (isFailure(candidate) || candidate.lengthM > maxLengthM) continue;
    if (paths.every(path => areDistinct(path, candidate))) {
      paths.push(candidate);
    }
    if (paths.length === MAX_ROUTE_COUNT) break;
  }
  return paths;
}
