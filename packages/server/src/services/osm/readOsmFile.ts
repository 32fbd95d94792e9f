import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { BoundingBox } from '../regions/types';
import { createGeometryBuilder } from './geometryBuilder';
import { createPbfParser } from './pbfParser';
import type { OsmCollector, OsmElement, OsmGeometry, OsmParser } from './types';
import { createXmlParser } from './xmlParser';

/** A PBF file names the type of its first block within this many bytes. */
const PBF_SIGNATURE_LENGTH = 32;

interface ReadOsmOptions {
  collectors: OsmCollector[];
  clipBounds?: BoundingBox;
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** The format is read from the content, because an Overpass URL has no file extension. */
function createParser(
  firstChunk: Buffer,
  onElement: (element: OsmElement) => void
): OsmParser {
  return firstChunk.subarray(0, PBF_SIGNATURE_LENGTH).includes('OSMHeader')
    ? createPbfParser(onElement)
    : createXmlParser(onElement);
}

/** Returns a function that passes a tagged element to `collectors` once. Overpass can repeat an element. */
function createDispatcher(collectors: OsmCollector[]) {
  const dispatchedIdsByType = {
    node: new Set<number>(),
    way: new Set<number>(),
    relation: new Set<number>(),
  };

  return (element: OsmElement): void => {
    if (Object.keys(element.tags).length === 0) return;
    const dispatchedIds = dispatchedIdsByType[element.type];
    if (dispatchedIds.has(element.id)) return;
    dispatchedIds.add(element.id);
    for (const collector of collectors) {
      if (element.type === 'node') collector.addNode(element);
      else if (element.type === 'way') collector.addWay(element);
      else collector.addRelation(element);
    }
  };
}

/** Streams an .osm.pbf or .osm XML file through `collectors` in one pass. */
export async function readOsmFile(
  filePath: string,
  { collectors, clipBounds, signal, onProgress }: ReadOsmOptions
): Promise<OsmGeometry> {
  const geometryBuilder = createGeometryBuilder(clipBounds ?? null);
  const dispatchElement = createDispatcher(collectors);

  function handleElement(element: OsmElement): void {
    if (element.type === 'node') geometryBuilder.addNode(element);
    if (element.type === 'way') geometryBuilder.addWay(element);
    dispatchElement(element);
  }

  const { size: fileSizeBytes } = await stat(filePath);
  const stream = createReadStream(filePath, { signal });
  let parser: OsmParser | undefined;
  for await (const chunk of stream) {
    parser ??= createParser(chunk, handleElement);
    parser.writeChunk(chunk);
    onProgress?.(stream.bytesRead / fileSizeBytes);
  }
  if (!parser) throw new Error('the file is empty');
  await parser.endInput();
  return geometryBuilder.buildGeometry();
}
