// Builds small OSM maps for tests, in meters east and north of TEST_MAP_ORIGIN.

import { offsetCoordinates, type Coordinates } from '@shoreline/shared';
import path from 'node:path';
import type { DatabaseConnection } from '../src/db/database';
import type { OsmNode, OsmRelation, OsmTags } from '../src/services/osm/types';
import {
  importRegion,
  type ImportRegionOptions,
} from '../src/services/regionImport/importRegion';
import type { ImportSummary } from '../src/services/regions/types';
import { withTemporaryDirectory } from './temporaryDirectory';

export const TEST_MAP_ORIGIN: Coordinates = { lat: 45, lon: 10 };

export type Offset = readonly [eastM: number, northM: number];

export function getMapCoordinates([eastM, northM]: Offset): Coordinates {
  const { lat, lon } = offsetCoordinates(
    offsetCoordinates(TEST_MAP_ORIGIN, eastM, 90),
    northM,
    0
  );
  // OSM stores 7 decimal places.
  return { lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) };
}

function formatTags(tags: OsmTags): string {
  return Object.entries(tags)
    .map(([key, value = '']) => {
      const escapedValue = value.replace(
        /[&<"]/g,
        character => `&#${character.charCodeAt(0)};`
      );
      return `<tag k="${key}" v="${escapedValue}"/>`;
    })
    .join('');
}

/** Each `add` method returns the OSM id of its element. */
export function createOsmMap() {
  const nodes: OsmNode[] = [];
  const nodeByOffset = new Map<string, OsmNode>();
  const wayAndRelationLines: string[] = [];

  function createNode(offset: Offset, tags: OsmTags): OsmNode {
    const node = { id: nodes.length + 1, ...getMapCoordinates(offset), tags };
    nodes.push(node);
    return node;
  }

  function addElement(type: string, childrenXml: string[], tags: OsmTags) {
    const id = wayAndRelationLines.length + 1;
    wayAndRelationLines.push(
      `<${type} id="${id}">${childrenXml.join('')}${formatTags(tags)}</${type}>`
    );
    return id;
  }

  /** Adds `tags` to the one node that all ways through `offset` share. */
  function addNode(offset: Offset, tags: OsmTags = {}): number {
    const node = nodeByOffset.get(offset.join()) ?? createNode(offset, {});
    node.tags = { ...node.tags, ...tags };
    nodeByOffset.set(offset.join(), node);
    return node.id;
  }

  /** Adds a node that only the ways that list its id contain, as on a bridge. */
  function addUnsharedNode(offset: Offset, tags: OsmTags = {}): number {
    return createNode(offset, tags).id;
  }

  /** Each of `points` is an offset or a node id. */
  function addWay(points: (Offset | number)[], tags: OsmTags = {}): number {
    const nodeIds = points.map(point =>
      typeof point === 'number' ? point : addNode(point)
    );
    return addElement(
      'way',
      nodeIds.map(id => `<nd ref="${id}"/>`),
      tags
    );
  }

  /** Adds a closed way. */
  function addArea(corners: Offset[], tags: OsmTags = {}): number {
    return addWay([...corners, corners[0]], tags);
  }

  function addRelation(members: OsmRelation['members'], tags: OsmTags): number {
    const membersXml = members.map(
      ({ type, id, role }) =>
        `<member type="${type}" ref="${id}" role="${role}"/>`
    );
    return addElement('relation', membersXml, tags);
  }

  function toXml(): string {
    const nodeLines = nodes.map(
      ({ id, lat, lon, tags }) =>
        `<node id="${id}" lat="${lat}" lon="${lon}">${formatTags(tags)}</node>`
    );
    return [
      '<osm version="0.6">',
      ...nodeLines,
      ...wayAndRelationLines,
      '</osm>',
    ].join('\n');
  }

  return { addNode, addUnsharedNode, addWay, addArea, addRelation, toXml };
}

export type OsmMap = ReturnType<typeof createOsmMap>;

/** Calls `useFile` with the path of a file that holds `content`, then deletes the file. */
export function withTemporaryFile<Result>(
  content: string | Uint8Array,
  useFile: (filePath: string) => Promise<Result>
): Promise<Result> {
  return withTemporaryDirectory({ 'map.osm': content }, directory =>
    useFile(path.join(directory, 'map.osm'))
  );
}

/** Imports `map` through the real importer, by default as the region "test". */
export function importOsmMap(
  connection: DatabaseConnection,
  map: OsmMap,
  options: Partial<ImportRegionOptions> = {}
): Promise<ImportSummary> {
  return withTemporaryFile(map.toXml(), osmSource =>
    importRegion(connection, {
      name: 'test',
      osmSource,
      feeds: [],
      nowMs: Date.now(),
      ...options,
    })
  );
}
