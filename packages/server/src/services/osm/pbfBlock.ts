// Decodes a PrimitiveBlock of osmformat.proto one element at a time. A block can
// hold a million nodes, whose objects together would take hundreds of megabytes.

import { PbfReader } from 'pbf';
import { ELEMENT_TYPES, NO_TAGS, type OsmElement, type OsmTags } from './types';

const NANODEGREES_PER_DEGREE = 1e9;

const BLOCK_FIELD = {
  strings: 1,
  group: 2,
  granularity: 17,
  latOffset: 19,
  lonOffset: 20,
};
const GROUP_FIELD = { node: 1, denseNodes: 2, way: 3, relation: 4 };
const ELEMENT_FIELD = { id: 1, keys: 2, values: 3 };
const NODE_FIELD = { lat: 8, lon: 9, denseTags: 10 };
const WAY_FIELD = { nodeIds: 8 };
const RELATION_FIELD = { roles: 8, memberIds: 9, memberTypes: 10 };

interface Block {
  strings: string[];
  groups: Uint8Array[];
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

type HandleElement = (element: OsmElement) => void;

function readBlockField(field: number, block: Block, reader: PbfReader): void {
  if (field === BLOCK_FIELD.strings) {
    reader.readMessage(() => block.strings.push(reader.readString()), null);
  }
  if (field === BLOCK_FIELD.group) block.groups.push(reader.readBytes());
  if (field === BLOCK_FIELD.granularity)
    block.granularity = reader.readVarint();
  if (field === BLOCK_FIELD.latOffset)
    block.latOffset = reader.readVarint(true);
  if (field === BLOCK_FIELD.lonOffset)
    block.lonOffset = reader.readVarint(true);
}

function createNode(
  { granularity, latOffset, lonOffset }: Block,
  { id, lat, lon }: { id: number; lat: number; lon: number },
  tags: OsmTags
): OsmElement {
  return {
    type: 'node',
    id,
    tags,
    lat: (latOffset + lat * granularity) / NANODEGREES_PER_DEGREE,
    lon: (lonOffset + lon * granularity) / NANODEGREES_PER_DEGREE,
  };
}

function readDeltaCodedIds(reader: PbfReader): number[] {
  const ids = reader.readPackedSVarint();
  for (let index = 1; index < ids.length; index++) ids[index] += ids[index - 1];
  return ids;
}

/** Returns the tags of a Node, Way or Relation message, and leaves its other fields to `readOtherField`. */
function readElementMessage(
  { strings }: Block,
  reader: PbfReader,
  readOtherField: (field: number) => void
): OsmTags {
  const keys: number[] = [];
  const values: number[] = [];
  reader.readMessage(field => {
    if (field === ELEMENT_FIELD.keys) reader.readPackedVarint(keys);
    else if (field === ELEMENT_FIELD.values) reader.readPackedVarint(values);
    else readOtherField(field);
  }, null);
  if (keys.length === 0) return NO_TAGS;
  const tags: Record<string, string> = {};
  keys.forEach((key, index) => (tags[strings[key]] = strings[values[index]]));
  return tags;
}

function readNode(block: Block, reader: PbfReader): OsmElement {
  const node = { id: 0, lat: 0, lon: 0 };
  const tags = readElementMessage(block, reader, field => {
    if (field === ELEMENT_FIELD.id) node.id = reader.readSVarint();
    if (field === NODE_FIELD.lat) node.lat = reader.readSVarint();
    if (field === NODE_FIELD.lon) node.lon = reader.readSVarint();
  });
  return createNode(block, node, tags);
}

function readWay(block: Block, reader: PbfReader): OsmElement {
  let id = 0;
  let nodeIds: number[] = [];
  const tags = readElementMessage(block, reader, field => {
    if (field === ELEMENT_FIELD.id) id = reader.readVarint(true);
    if (field === WAY_FIELD.nodeIds) nodeIds = readDeltaCodedIds(reader);
  });
  return { type: 'way', id, tags, nodeIds };
}

function readRelation(block: Block, reader: PbfReader): OsmElement {
  let id = 0;
  let memberIds: number[] = [];
  const roles: number[] = [];
  const types: number[] = [];
  const tags = readElementMessage(block, reader, field => {
    if (field === ELEMENT_FIELD.id) id = reader.readVarint(true);
    if (field === RELATION_FIELD.memberIds)
      memberIds = readDeltaCodedIds(reader);
    if (field === RELATION_FIELD.roles) reader.readPackedVarint(roles);
    if (field === RELATION_FIELD.memberTypes) reader.readPackedVarint(types);
  });
  const members = memberIds.map((memberId, index) => ({
    type: ELEMENT_TYPES[types[index]],
    id: memberId,
    role: block.strings[roles[index]],
  }));
  return { type: 'relation', id, tags, members };
}

/** A 0 ends the tags of each node. The column is empty when no node has a tag. */
function readDenseTags({ strings }: Block, column: PbfReader): OsmTags {
  let tags: Record<string, string> | undefined;
  while (column.pos < column.length) {
    const key = column.readVarint();
    if (key === 0) break;
    tags ??= {};
    tags[strings[key]] = strings[column.readVarint()];
  }
  return tags ?? NO_TAGS;
}

function readDenseNodes(
  block: Block,
  reader: PbfReader,
  onElement: HandleElement
): void {
  const bytesByField = new Map<number, Uint8Array>();
  reader.readMessage(
    field => bytesByField.set(field, reader.readBytes()),
    null
  );
  const [ids, lats, lons, tags] = [
    ELEMENT_FIELD.id,
    NODE_FIELD.lat,
    NODE_FIELD.lon,
    NODE_FIELD.denseTags,
  ].map(field => new PbfReader(bytesByField.get(field) ?? new Uint8Array()));
  const node = { id: 0, lat: 0, lon: 0 };
  while (ids.pos < ids.length) {
    node.id += ids.readSVarint();
    node.lat += lats.readSVarint();
    node.lon += lons.readSVarint();
    onElement(createNode(block, node, readDenseTags(block, tags)));
  }
}

export function readPrimitiveBlock(
  bytes: Uint8Array,
  onElement: HandleElement
): void {
  const block = new PbfReader(bytes).readFields<Block>(readBlockField, {
    strings: [],
    groups: [],
    granularity: 100,
    latOffset: 0,
    lonOffset: 0,
  });
  for (const group of block.groups) {
    const reader = new PbfReader(group);
    reader.readFields(field => {
      if (field === GROUP_FIELD.denseNodes)
        readDenseNodes(block, reader, onElement);
      if (field === GROUP_FIELD.node) onElement(readNode(block, reader));
      if (field === GROUP_FIELD.way) onElement(readWay(block, reader));
      if (field === GROUP_FIELD.relation)
        onElement(readRelation(block, reader));
    }, null);
  }
}
