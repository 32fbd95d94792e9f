import { describe, expect, it } from 'vitest';
import { formatOsmXml } from '../osm/osmXml';
import { createTownMap } from '../osm/townMap';

const STREET_HIGHWAYS = ['primary', 'secondary', 'tertiary', 'residential'];

const { nodes, ways } = createTownMap();
const highways = ways.filter(({ tags }) => tags.highway);
const roads = highways.filter(({ tags }) =>
  STREET_HIGHWAYS.includes(tags.highway ?? '')
);

function collectNodeIds(selectedWays: typeof ways): Set<number> {
  return new Set(selectedWays.flatMap(({ nodeIds }) => nodeIds));
}

function findReachableNodeIds(startNodeId: number): Set<number> {
  const reachableIds = new Set([startNodeId]);
  for (const nodeId of reachableIds) {
    const adjacentWays = highways.filter(way => way.nodeIds.includes(nodeId));
    collectNodeIds(adjacentWays).forEach(id => reachableIds.add(id));
  }
  return reachableIds;
}

describe('createTownMap', () => {
  it('is deterministic', () => {
    expect(formatOsmXml(createTownMap())).toBe(formatOsmXml({ nodes, ways }));
  });

  it('connects every street and path', () => {
    const reachableIds = findReachableNodeIds(highways[0].nodeIds[0]);

    expect(highways.filter(way => !reachableIds.has(way.nodeIds[0]))).toEqual(
      []
    );
  });

  it('gives each crossing way one tagged node in common with a road', () => {
    const roadNodeIds = collectNodeIds(roads);
    const roadNodes = nodes.filter(({ id }) => roadNodeIds.has(id));
    const crossings = ways.filter(({ tags }) => tags.footway === 'crossing');

    expect(crossings.length).toBeGreaterThan(100);
    for (const { nodeIds } of crossings) {
      expect(roadNodes.filter(({ id }) => nodeIds.includes(id))).toMatchObject([
        { tags: { highway: 'crossing' } },
      ]);
    }
  });

  it('has no sidewalk that intersects a road', () => {
    const roadNodeIds = collectNodeIds(roads);
    const sidewalks = ways.filter(({ tags }) => tags.footway === 'sidewalk');

    expect(
      [...collectNodeIds(sidewalks)].filter(id => roadNodeIds.has(id))
    ).toEqual([]);
  });

  it('joins every entrance and elevator to the network', () => {
    const networkNodeIds = collectNodeIds(highways);
    const accessNodes = nodes.filter(
      ({ tags }) =>
        tags.entrance ||
        tags.highway === 'elevator' ||
        tags.railway === 'subway_entrance'
    );

    expect(accessNodes.filter(({ id }) => !networkNodeIds.has(id))).toEqual([]);
  });

  it.each([
    ['traffic_signals:sound', 'yes'],
    ['traffic_signals:vibration', 'yes'],
    ['crossing', 'uncontrolled'],
    ['crossing', 'unmarked'],
    ['crossing:island', 'yes'],
    ['tactile_paving', 'yes'],
    ['railway', 'crossing'],
    ['railway', 'tram_crossing'],
    ['highway', 'steps'],
    ['highway', 'elevator'],
    ['automatic_door', 'motion'],
    ['bridge', 'yes'],
  ])('has an element tagged %s=%s', (key, value) => {
    expect([...nodes, ...ways].map(({ tags }) => tags[key])).toContain(value);
  });

  it('has at least 100 named places with an address', () => {
    const places = [...nodes, ...ways].filter(
      ({ tags }) => tags.name && tags['addr:housenumber']
    );

    expect(places.length).toBeGreaterThanOrEqual(100);
  });
});
