// The contract between the streaming OSM reader and the importers that consume it.

import type { Coordinates } from '@shoreline/shared';

/** In the order of the PBF format's MemberType. */
export const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;

export type OsmTags = Readonly<Record<string, string | undefined>>;

/** The `tags` of every element that has none. */
export const NO_TAGS: OsmTags = {};

export interface OsmNode extends Coordinates {
  id: number;
  tags: OsmTags;
}

export interface OsmWay {
  id: number;
  nodeIds: number[];
  tags: OsmTags;
}

export interface OsmRelation {
  id: number;
  members: { type: 'node' | 'way' | 'relation'; id: number; role: string }[];
  tags: OsmTags;
}

/** Receives each tagged element once, in file order, and retains only what it needs. */
export interface OsmCollector {
  addNode(node: OsmNode & { type: 'node' }): void;
  addWay(way: OsmWay & { type: 'way' }): void;
  addRelation(relation: OsmRelation & { type: 'relation' }): void;
}

/** Geometry lookups, available after the whole file is read. */
export interface OsmGeometry {
  /** Returns undefined for a node that is missing from the extract or outside `--bbox`. */
  getNodeCoordinates(nodeId: number): Coordinates | undefined;
  /** Returns an empty list for a way that is missing from the extract. */
  getWayNodeIds(wayId: number): number[];
  /** Returns the node ids of each outer ring of a multipolygon. */
  getOuterRings(relation: OsmRelation): number[][];
}

export type OsmElement =
  | ({ type: 'node' } & OsmNode)
  | ({ type: 'way' } & OsmWay)
  | ({ type: 'relation' } & OsmRelation);

/** An incremental parser of one file format. Both methods throw on malformed input. */
export interface OsmParser {
  writeChunk(chunk: Buffer): void;
  endInput(): void;
}
