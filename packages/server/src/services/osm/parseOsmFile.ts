// The format is read from the content, because an Overpass URL has no file extension.

import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer as readBuffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { RegionImportError } from '../regions/types';
import { createPbfParser } from './pbfParser';
import type { OsmElement, OsmParser } from './types';
import { createXmlParser } from './xmlParser';

/** A PBF file names the type of its first block within this many bytes. */
const SIGNATURE_LENGTH = 32;

const SIGNATURE_BY_COMPRESSION = {
  gzip: '1f8b',
  bzip2: '425a68',
  xz: 'fd377a585a',
  zstd: '28b52ffd',
  zip: '504b0304',
  '7z': '377abcaf',
};

export interface ParseOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

function isPbf(firstBytes: Buffer): boolean {
  return firstBytes.subarray(0, SIGNATURE_LENGTH).includes('OSMHeader');
}

export async function inspectOsmFile(filePath: string) {
  const firstBytes = await readBuffer(
    createReadStream(filePath, { end: SIGNATURE_LENGTH })
  );
  const [compression] =
    Object.entries(SIGNATURE_BY_COMPRESSION).find(([, signature]) =>
      firstBytes.toString('hex').startsWith(signature)
    ) ?? [];
  const { size: sizeBytes } = await stat(filePath);
  return { sizeBytes, compression, isPbf: isPbf(firstBytes) };
}

/** Streams every element of an .osm.pbf, .osm or .osm.gz file to `onElement`. */
export async function parseOsmFile(
  filePath: string,
  onElement: (element: OsmElement) => void,
  { signal, onProgress }: ParseOptions
): Promise<void> {
  const { sizeBytes, compression } = await inspectOsmFile(filePath);
  if (compression && compression !== 'gzip') {
    throw new RegionImportError(
      `the file is compressed with ${compression}. Decompress it, or use the .osm.pbf file.`
    );
  }
  const fileStream = createReadStream(filePath, { signal });

  async function parseChunks(chunks: AsyncIterable<Buffer>): Promise<void> {
    let parser: OsmParser | undefined;
    for await (const chunk of chunks) {
      parser ??= (isPbf(chunk) ? createPbfParser : createXmlParser)(onElement);
      parser.writeChunk(chunk);
      onProgress?.(fileStream.bytesRead / sizeBytes);
    }
    if (!parser) throw new Error('the file is empty');
    parser.endInput();
  }

  if (!compression) return parseChunks(fileStream);
  const gunzip = createGunzip();
  // An error of the pipeline also destroys `gunzip`, so parseChunks throws it.
  pipeline(fileStream, gunzip).catch(() => {});
  return parseChunks(gunzip);
}
