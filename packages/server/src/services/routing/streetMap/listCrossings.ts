import {
  SIGNAL_CONTROLS,
  unprojectPoint,
  type Intersection,
} from '@shoreline/shared';
import { getArmWay } from '../graph/edges';
import { getNodePoint, type StreetGraph } from '../graph/streetGraph';
import { getStreetWidthM, listStreetArms } from './traceStreets';

/** Returns the mapped pedestrian crossings of streets, each with the crossed street as its only arm. */
export function listCrossings(graph: StreetGraph): Intersection[] {
  return [...graph.attributesByNode].flatMap(([node, attributes]) => {
    const { crossing, isAtSignalJunction = false } = attributes;
    const [arm] = crossing ? listStreetArms(graph, node) : [];
    if (!crossing || arm === undefined) return [];
    const street = getArmWay(graph, arm);
    const bearingDeg = Math.floor(graph.bearingDegByArm[arm]);
    return {
      ...unprojectPoint(graph.projection, getNodePoint(graph, node)),
      radiusM: Math.round(getStreetWidthM(street) / 2),
      arms: [{ name: street.name, bearingDeg }],
      isRoundabout: false,
      hasTrafficLights:
        SIGNAL_CONTROLS.includes(crossing.control) ||
        (isAtSignalJunction && !crossing.isUnsignalized),
    };
  });
}
