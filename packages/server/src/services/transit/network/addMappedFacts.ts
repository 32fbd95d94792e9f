import { getDistanceM, type Coordinates } from '@shoreline/shared';
import { group, least } from 'd3-array';
import type { Database } from '../../../db/database';
import { appendValue } from '../../../multimap';
import { visitInSlices } from '../../../timeSlices';
import type { RadiusSearch } from '../../regions/spatialIndex';
import type { Region } from '../../regions/types';
import type { Stop } from './types';

const MAX_REF_MATCH_DISTANCE_M = 60;
const MAX_POSITION_MATCH_DISTANCE_M = 15;
/** The second nearest stop is often across the street, so it must be this many times as far. */
const MIN_DISTANCE_RATIO = 2;

/** `stops` belong to one feed and are sorted by their distance from `node`. */
function findMatchingStop(
  node: Coordinates & { refs: string[] },
  stops: Stop[]
): Stop | undefined {
  const referencedStop = stops.find(({ id, facts }) =>
    node.refs.some(ref => ref === id || ref === facts.code)
  );
  const [nearestM, secondM = Infinity] = stops.map(stop =>
    getDistanceM(node, stop)
  );
  const isUnambiguous =
    nearestM <= MAX_POSITION_MATCH_DISTANCE_M &&
    secondM > nearestM * MIN_DISTANCE_RATIO;
  return referencedStop ?? (isUnambiguous ? stops[0] : undefined);
}

/** Adds the facts of each OpenStreetMap stop to the feeds' stops that it matches. */
export async function addMappedFacts(
  db: Database,
  region: Region,
  findNearbyPlatforms: RadiusSearch<Stop>
): Promise<void> {
  const nodes = await db
    .selectFrom('mapped_stops')
    .select(['lat', 'lon', 'refs', 'facts'])
    .where('region_id', '=', region.id)
    .execute();
  const nodesByStop = new Map<Stop, typeof nodes>();
  await visitInSlices(nodes, node => {
    const nearbyStops = findNearbyPlatforms(node, MAX_REF_MATCH_DISTANCE_M);
    for (const stops of group(nearbyStops, stop => stop.feed).values()) {
      const stop = findMatchingStop(node, stops);
      if (stop) appendValue(nodesByStop, stop, node);
    }
  });
  for (const [stop, matchedNodes] of nodesByStop) {
    const nearestNode = least(matchedNodes, node => getDistanceM(node, stop));
    Object.assign(stop.facts, nearestNode?.facts);
  }
}
