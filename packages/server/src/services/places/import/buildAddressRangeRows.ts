// https://wiki.openstreetmap.org/wiki/Key:addr:interpolation

import { encodePolyline } from '@shoreline/shared';
import { pairs } from 'd3-array';
import type { AddressRangeRow } from '../../../db/tables/places';
import type { OsmGeometry, OsmWay } from '../../osm/types';
import { listCoveredNumbers } from '../houseNumbers';
import { listPoints, type MappedObject } from './mappedObject';
import type { PlaceLookups } from './placeLookups';

/** Returns null for `alphabetic`, whose addresses all have the number of its mapped ends. */
function parseNumberStep(interpolation = ''): number | null {
  if (interpolation === 'odd' || interpolation === 'even') return 2;
  if (interpolation === 'all') return 1;
  return /^[1-9]\d{0,2}$/.test(interpolation) ? Number(interpolation) : null;
}

/** Returns a row for each part of `ways` between two nodes that have a house number. */
export function buildAddressRangeRows(
  ways: OsmWay[],
  addresses: Iterable<MappedObject>,
  lookups: PlaceLookups,
  geometry: OsmGeometry
): AddressRangeRow[] {
  const wayNodeIds = new Set(ways.flatMap(way => way.nodeIds));
  const addressByNodeId = new Map<number, MappedObject>();
  for (const address of addresses) {
    const { nodeIds } = address;
    if (nodeIds.length === 1 && wayNodeIds.has(nodeIds[0])) {
      addressByNodeId.set(nodeIds[0], address);
    }
  }

  function listNumberedNodes(way: OsmWay) {
    return way.nodeIds.flatMap((nodeId, index) => {
      const node = addressByNodeId.get(nodeId);
      if (!node) return [];
      // The street and city can be tagged once, on the way.
      const object = { ...node, tags: { ...way.tags, ...node.tags } };
      const address = lookups.readAddress(object);
      const number = listCoveredNumbers(address?.houseNumber ?? '').at(0);
      return address && number ? { index, number, object, address } : [];
    });
  }

  return ways.flatMap(way => {
    const numberStep = parseNumberStep(way.tags['addr:interpolation']);
    if (numberStep === null) return [];
    return pairs(listNumberedNodes(way)).map(([start, end]) => {
      const nodeIds = way.nodeIds.slice(start.index, end.index + 1);
      if (start.number > end.number) nodeIds.reverse();
      const { street, text } = start.address;
      return {
        street,
        is_number_first: text.endsWith(street),
        min_number: Math.min(start.number, end.number),
        max_number: Math.max(start.number, end.number),
        number_step: numberStep,
        locality: lookups.findLocality(start.object),
        polyline: encodePolyline(listPoints(nodeIds, geometry)),
      };
    });
  });
}
