import {
  getPlaneDistanceM,
  projectCoordinates,
  type PlanePoint,
  type PlaneProjection,
} from '@shoreline/shared';
import { NumberList } from '../../osm/NumberList';
import type {
  OsmGeometry,
  OsmRelation,
  OsmTags,
  OsmWay,
} from '../../osm/types';
import {
  DECIMETERS_PER_METER,
  type Boundaries,
  type BoundaryType,
} from '../graph/boundaries';

/** A shore is split into lines of this size, so that a query reads only the part near it. */
const MAX_SEGMENT_COUNT = 16;
/** The range of an element of `deltasDm`. */
const MAX_SEGMENT_LENGTH_M = 3200;

function toDecimeters(distanceM: number): number {
  return Math.round(distanceM * DECIMETERS_PER_METER);
}

function createBoundaryWriter<Type extends BoundaryType>(types: Type[]) {
  const typeByLine = new NumberList(Uint8Array);
  const startsDm = new NumberList(Int32Array);
  const firstDeltaByLine = new NumberList(Int32Array);
  const deltasDm = new NumberList(Int16Array);

  /** An undefined element of `points` is a node outside the extract, at which the line breaks. */
  function writeLine(type: Type, points: (PlanePoint | undefined)[]): void {
    let segmentCount = 0;
    for (let index = 1; index < points.length; index += 1) {
      const start = points[index - 1];
      const end = points[index];
      if (
        !start ||
        !end ||
        getPlaneDistanceM(start, end) > MAX_SEGMENT_LENGTH_M
      ) {
        segmentCount = 0;
        continue;
      }
      if (segmentCount === 0) {
        typeByLine.push(types.indexOf(type));
        startsDm.push(toDecimeters(start.eastM));
        startsDm.push(toDecimeters(start.northM));
        firstDeltaByLine.push(deltasDm.length);
      }
      deltasDm.push(toDecimeters(end.eastM) - toDecimeters(start.eastM));
      deltasDm.push(toDecimeters(end.northM) - toDecimeters(start.northM));
      segmentCount += 1;
      if (type !== 'building') segmentCount %= MAX_SEGMENT_COUNT;
    }
  }

  function finishBoundaries(): Boundaries<Type> {
    firstDeltaByLine.push(deltasDm.length);
    return {
      types,
      typeByLine: typeByLine.toArray(Uint8Array),
      startsDm: startsDm.toArray(Int32Array),
      firstDeltaByLine: firstDeltaByLine.toArray(Int32Array),
      deltasDm: deltasDm.toArray(Int16Array),
    };
  }

  return { writeLine, finishBoundaries };
}

/** Retains the ways and multipolygons for which `parseType` returns one of `types`. */
export function createBoundaryCollector<Type extends BoundaryType>(
  types: Type[],
  parseType: (tags: OsmTags) => Type | undefined
) {
  const wayIds = new NumberList(Float64Array);
  const typeIndexes = new NumberList(Uint8Array);
  const multipolygons: { relation: OsmRelation; type: Type }[] = [];

  function addWay({ id, tags }: Pick<OsmWay, 'id' | 'tags'>): void {
    const type = parseType(tags);
    if (!type) return;
    wayIds.push(id);
    typeIndexes.push(types.indexOf(type));
  }

  /** A building needs closed rings, and includes its courtyards. The shore of an island is a line like any other. */
  function addRelation(relation: OsmRelation): void {
    const { tags, members } = relation;
    const type = tags.type === 'multipolygon' && parseType(tags);
    if (type === 'building') {
      multipolygons.push({ relation, type });
    } else if (type) {
      for (const member of members) {
        if (member.type === 'way') addWay({ id: member.id, tags });
      }
    }
  }

  function buildBoundaries(
    geometry: OsmGeometry,
    projection: PlaneProjection
  ): Boundaries<Type> {
    const { writeLine, finishBoundaries } = createBoundaryWriter(types);
    function locateNode(nodeId: number): PlanePoint | undefined {
      const coordinates = geometry.getNodeCoordinates(nodeId);
      return coordinates && projectCoordinates(projection, coordinates);
    }
    for (let index = 0; index < wayIds.length; index += 1) {
      const nodeIds = geometry.getWayNodeIds(wayIds.get(index));
      writeLine(types[typeIndexes.get(index)], nodeIds.map(locateNode));
    }
    for (const { relation, type } of multipolygons) {
      for (const nodeIds of geometry.getOuterRings(relation)) {
        writeLine(type, nodeIds.map(locateNode));
      }
    }
    return finishBoundaries();
  }

  return { addWay, addRelation, buildBoundaries };
}

export type BoundaryCollector<Type extends BoundaryType> = ReturnType<
  typeof createBoundaryCollector<Type>
>;
