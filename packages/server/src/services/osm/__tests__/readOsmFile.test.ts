import { truncate } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { withTemporaryFile } from '../../../../test/osmFixtures';
import type { BoundingBox } from '../../regions/types';
import { readOsmFile } from '../readOsmFile';
import type { OsmNode, OsmRelation, OsmWay } from '../types';

const NODES_XML = `
  <node id="1" lat="45.001" lon="10.001"><tag k="name" v="Café"/></node>
  <node id="2" lat="45.002" lon="10.002"/>
  <node id="9000000000" lat="45.003" lon="-10.003"/>`;
const WAYS_XML = `
  <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="footway"/></way>
  <way id="2"><nd ref="1"/><nd ref="9000000000"/><nd ref="2"/></way>`;
const RELATION_XML = `
  <relation id="1">
    <member type="way" ref="1" role="outer"/><member type="way" ref="2" role="outer"/>
    <tag k="type" v="multipolygon"/>
  </relation>`;
const MAP_XML = `<osm version="0.6">${NODES_XML}${WAYS_XML}${RELATION_XML}</osm>`;

/** MAP_XML, converted with `osmium cat -f pbf,add_metadata=false`. */
const MAP_PBF = Buffer.from(
  'AAAADQoJT1NNSGVhZGVyGDgQLBo0eJxT4vMvzg1OzkjNTdQNM9AzU+JySc0rTvXLT0ktbmLkzS/OzSzN1TfUMzTVMwAAMKgNWAAAAAsKB09TTURhdGEYSxBAGkd4nOPi52LgYslLzE3lYnVOTDu8UkhXSJuLnYnpz/OOdmcn7gXvpqxlXjCHEYi8eBYs2BAPZMyf+mQfYxArIxMDAwMAdv8UygAAAAsKB09TTURhdGEYPxA3Gjt4nOMS4WLgYs/ITM8oT6zkYk/Lzy8BMoTkpXg4GIUYGaUYmZyYmJik+DmYnLiZ/j3vaHf+DSIASrAOCwAAAAsKB09TTURhdGEYQxA3Gj94nOOS5WLgYimpLEjl4sktzSnJLMjPqUzPz+NizS8tSS0SElMS4WAUYmSUYmRyYmJm9mJiYgpiYmQEAHfUCxE=',
  'base64'
);

/** The same, with `pbf_dense_nodes=false,pbf_compression=none`. */
const PLAIN_MAP_PBF = Buffer.from(
  'AAAADQoJT1NNSGVhZGVyGCIKICIOT3NtU2NoZW1hLVYwLjaCAQ1vc21pdW0vMS4xNS4wAAAACwoHT1NNRGF0YRhMCkoKDwoACgRuYW1lCgVDYWbDqRI3ChMIAhIBARoBAkCg7pStA0igoLBfCg0IBEDAipatA0jAvLFfChEIgOiIh0NA4KaXrQNI39iyXwAAAAsKB09TTURhdGEYOQo3ChQKAAoHaGlnaHdheQoHZm9vdHdheRIfGgwIARIBARoBAkICAgIaDwgCQgsC/ueIh0P754iHQwAAAAsKB09TTURhdGEYOQo3Ch0KAAoEdHlwZQoMbXVsdGlwb2x5Z29uCgVvdXRlchIWIhQIARIBARoBAkICAwNKAgICUgIBAQ==',
  'base64'
);

async function readContent(content: string | Buffer, clipBounds?: BoundingBox) {
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  const relations: OsmRelation[] = [];
  const collector = {
    addNode: (node: OsmNode) => nodes.push(node),
    addWay: (way: OsmWay) => ways.push(way),
    addRelation: (relation: OsmRelation) => relations.push(relation),
  };
  const geometry = await withTemporaryFile(content, filePath =>
    readOsmFile(filePath, { collectors: [collector], clipBounds })
  );
  return { nodes, ways, relations, geometry };
}

describe.each([
  ['XML', MAP_XML],
  ['PBF', MAP_PBF],
  ['uncompressed PBF without dense nodes', PLAIN_MAP_PBF],
  ['gzipped XML', gzipSync(MAP_XML)],
  ['XML with a BOM and CRLF', `\ufeff${MAP_XML.replaceAll('\n', '\r\n')}`],
  [
    'XML with ways before nodes',
    `<osm>${RELATION_XML}${WAYS_XML}${NODES_XML}</osm>`,
  ],
  [
    'XML with repeated elements',
    `<osm>${(NODES_XML + WAYS_XML + RELATION_XML).repeat(2)}</osm>`,
  ],
])('reading %s', (_format, content) => {
  it('passes each tagged element to the collectors once', async () => {
    expect(await readContent(content)).toMatchObject({
      nodes: [{ id: 1, lat: 45.001, lon: 10.001, tags: { name: 'Café' } }],
      ways: [{ id: 1, nodeIds: [1, 2], tags: { highway: 'footway' } }],
      relations: [{ id: 1, tags: { type: 'multipolygon' } }],
    });
  });

  it('stores the coordinates of an untagged node with an id above 2^32', async () => {
    const { geometry } = await readContent(content);

    expect(geometry.getNodeCoordinates(9e9)).toEqual({
      lat: 45.003,
      lon: -10.003,
    });
  });

  it('joins the outer ways of a multipolygon into a ring', async () => {
    const { geometry, relations } = await readContent(content);

    expect(geometry.getOuterRings(relations[0])).toEqual([[1, 2, 9e9, 1]]);
  });
});

describe('readOsmFile', () => {
  it('reads the negative, descending ids of a JOSM file', async () => {
    const { geometry } = await readContent(
      `<osm><node id='-1' lat='1' lon='2'/><node id='-2' lat='3' lon='4'/><node id='-3' lat='5' lon='6'/></osm>`
    );

    expect(geometry.getNodeCoordinates(-3)).toEqual({ lat: 5, lon: 6 });
  });

  it.each(['action="delete"', 'visible="false"'])(
    'skips an element with %s',
    async attribute => {
      const { ways } = await readContent(
        MAP_XML.replace('<way ', `<way ${attribute} `)
      );

      expect(ways).toEqual([]);
    }
  );

  it('reads the inline coordinates of an Overpass "out geom" way', async () => {
    const { geometry } = await readContent(
      '<osm><way id="1"><nd ref="7" lat="1" lon="2"/></way></osm>'
    );

    expect(geometry.getNodeCoordinates(7)).toEqual({ lat: 1, lon: 2 });
  });

  it('has no coordinates for a node outside clipBounds', async () => {
    const { geometry } = await readContent(MAP_XML, {
      minLat: 45,
      minLon: 10,
      maxLat: 45.0015,
      maxLon: 11,
    });

    expect([1, 2].map(geometry.getNodeCoordinates)).toEqual([
      { lat: 45.001, lon: 10.001 },
      undefined,
    ]);
  });

  it('collects only the ways that have a node inside clipBounds, in any element order', async () => {
    const { ways } = await readContent(
      `<osm>${WAYS_XML}<way id="3"><nd ref="2"/><tag k="a" v="b"/></way>${NODES_XML}</osm>`,
      { minLat: 45, minLon: 10, maxLat: 45.0015, maxLon: 11 }
    );

    expect(ways).toMatchObject([{ id: 1 }]);
  });

  it('refuses an oversized PBF file before reading it', async () => {
    const result = withTemporaryFile(MAP_PBF, async filePath => {
      await truncate(filePath, 501e6);
      return readOsmFile(filePath, { collectors: [] });
    });

    await expect(result).rejects.toThrow('--bbox');
  });

  it.each([
    ['an empty file', '', 'the file is empty'],
    ['truncated XML', MAP_XML.slice(0, -6), 'unclosed tag: osm'],
    ['a truncated PBF', MAP_PBF.subarray(0, -10), 'truncated'],
    [
      'a corrupt PBF block',
      Buffer.from(MAP_PBF).fill(0, MAP_PBF.length - 4),
      'incorrect data check',
    ],
    [
      'truncated gzip',
      gzipSync(MAP_XML).subarray(0, -30),
      'unexpected end of file',
    ],
    ['bzip2', 'BZh91AY&SY', 'compressed with bzip2'],
    ['an HTML page', '<html><body/></html>', 'the root element is <html>'],
    [
      'an out-of-range latitude',
      MAP_XML.replace('45.002', '145.002'),
      'line 3: invalid lat "145.002"',
    ],
    [
      'a blank longitude',
      MAP_XML.replace('10.002', ''),
      'line 3: invalid lon ""',
    ],
    [
      'a partial Overpass response',
      '<osm><remark>runtime error: Query timed out</remark></osm>',
      'incomplete',
    ],
  ])('rejects %s', async (_description, content, expectedMessage) => {
    await expect(readContent(content)).rejects.toThrow(expectedMessage);
  });
});
