import { containsCoordinates } from '../regions/boundingBox';
import { RegionImportError, type BoundingBox } from '../regions/types';
import { createGeometryBuilder } from './geometryBuilder';
import { IdList, NOT_FOUND } from './IdList';
import {
  inspectOsmFile,
  parseOsmFile,
  type ParseOptions,
} from './parseOsmFile';
import {
  NO_TAGS,
  type OsmCollector,
  type OsmElement,
  type OsmGeometry,
} from './types';

/** A PBF file of this size has more nodes than an import accepts, so it is refused unread. */
const MAX_UNCLIPPED_PBF_BYTES = 500_000_000;

interface ReadOsmOptions extends ParseOptions {
  collectors: OsmCollector[];
  clipBounds?: BoundingBox;
}

/** Returns a function that is true for the first occurrence of an id. Only ids out of ascending order take heap memory. */
function createFirstOccurrenceTest(): (id: number) => boolean {
  const ascendingIds = new IdList();
  const otherIds = new Set<number>();
  let maxId = -Infinity;
  return id => {
    if (id > maxId) {
      maxId = id;
      ascendingIds.push(id);
      return true;
    }
    if (otherIds.has(id) || ascendingIds.findIndex(id) !== NOT_FOUND)
      return false;
    otherIds.add(id);
    return true;
  };
}

/** Returns a function that passes a tagged element to `collectors` once. Overpass can repeat an element. */
function createDispatcher(collectors: OsmCollector[]) {
  const isFirstOccurrenceByType = {
    node: createFirstOccurrenceTest(),
    way: createFirstOccurrenceTest(),
    relation: createFirstOccurrenceTest(),
  };

  return (element: OsmElement): void => {
    if (element.tags === NO_TAGS) return;
    if (!isFirstOccurrenceByType[element.type](element.id)) return;
    for (const collector of collectors) {
      if (element.type === 'node') collector.addNode(element);
      else if (element.type === 'way') collector.addWay(element);
      else collector.addRelation(element);
    }
  };
}

async function assertImportableSize(filePath: string): Promise<void> {
  const { isPbf, sizeBytes } = await inspectOsmFile(filePath);
  if (isPbf && sizeBytes > MAX_UNCLIPPED_PBF_BYTES) {
    throw new RegionImportError(
      `the file is larger than ${MAX_UNCLIPPED_PBF_BYTES / 1e6} MB. Import a part of it with --bbox.`
    );
  }
}

/** Streams an OSM file through `collectors`. Nodes and ways outside `clipBounds` take no memory. */
export async function readOsmFile(
  filePath: string,
  { collectors, clipBounds, signal, onProgress }: ReadOsmOptions
): Promise<OsmGeometry> {
  const { addNode, addWay, geometry } = createGeometryBuilder();
  const dispatchElement = createDispatcher(collectors);

  /** One pass over the file for each of `filters`, which selects the elements of that pass. */
  async function readPasses(...filters: ((element: OsmElement) => boolean)[]) {
    for (const [index, isSelected] of filters.entries()) {
      await parseOsmFile(
        filePath,
        element => {
          if (!isSelected(element)) return;
          if (element.type === 'node') addNode(element);
          if (element.type === 'way') addWay(element);
          dispatchElement(element);
        },
        {
          signal,
          onProgress: fraction =>
            onProgress?.((index + fraction) / filters.length),
        }
      );
    }
  }

  if (clipBounds) {
    // Nodes take a pass of their own, because a file can list a way before its nodes.
    await readPasses(
      element =>
        element.type === 'node' && containsCoordinates(clipBounds, element),
      element =>
        element.type === 'way'
          ? element.nodeIds.some(geometry.getNodeCoordinates)
          : element.type === 'relation'
    );
  } else {
    await assertImportableSize(filePath);
    await readPasses(() => true);
  }
  return geometry;
}
