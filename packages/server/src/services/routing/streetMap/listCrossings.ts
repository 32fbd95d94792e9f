import {
  SIGNAL_CONTROLS,
  unprojectPoint,
  type Intersection,
} from '@shoreline/shared';
import { getArmWay } from '../graph/edges';
import { getNodePoint, type StreetGraph } from '../graph/streetGraph';
import { getStreetWidthM, listStreetArms } from './traceStreets';

/** A street that changes its name at a crossing is known there by either name. */
function joinStreetNames(graph: StreetGraph, arms: number[]): string | null {
  const names = arms.flatMap(arm => getArmWay(graph, arm).name ?? []);
  return [...new Set(names)].sort().join(', ') || null;
}

/** Returns the mapped pedestrian crossings of streets, each with the crossed street as its only arm. */
export function listCrossings(graph: StreetGraph): Intersection[] {
  return [...graph.attributesByNode].flatMap(([node, attributes]) => {
    const { crossing, isAtSignalJunction = false } = attributes;
    const arms = crossing ? listStreetArms(graph, node) : [];
    const [arm] = arms;
    if (!crossing || arm === undefined) return [];
    const street = getArmWay(graph, arm);
    const bearingDeg = Math.floor(graph.bearingDegByArm[arm]);
    return {
      ...unprojectPoint(graph.projection, getNodePoint(graph, node)),
      radiusM: Math.round(getStreetWidthM(street) / 2),
      arms: [{ name: joinStreetNames(graph, arms), bearingDeg }],
      isRoundabout: false,
      hasTrafficLights:
        SIGNAL_CONTROLS.includes(crossing.control) ||
        (isAtSignalJunction && !crossing.isUnsignalized),
    };
  });
}
