// Splits a PBF file into blocks. https://wiki.openstreetmap.org/wiki/PBF_Format

import { constants, inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { readPrimitiveBlock } from './pbfBlock';
import type { OsmElement, OsmParser } from './types';

const LENGTH_PREFIX_BYTES = 4;
/** Twice the format's limit. */
const MAX_BLOCK_BYTES = 64 * 1024 * 1024;

const BLOB_HEADER_FIELD = { type: 1, dataSize: 3 };
const BLOB_FIELD = { raw: 1, rawSize: 2, zlibData: 3 };

function readBlobHeader(bytes: Buffer) {
  const header = { type: '', dataSize: 0 };
  return new PbfReader(bytes).readFields((field, _header, reader) => {
    if (field === BLOB_HEADER_FIELD.type) header.type = reader.readString();
    if (field === BLOB_HEADER_FIELD.dataSize)
      header.dataSize = reader.readVarint();
  }, header);
}

function readBlob(bytes: Buffer): Uint8Array {
  const reader = new PbfReader(bytes);
  let rawSize = 0;
  for (let field; (field = reader.nextField());) {
    if (field === BLOB_FIELD.raw) return reader.readBytes();
    if (field === BLOB_FIELD.rawSize) rawSize = reader.readVarint();
    if (field === BLOB_FIELD.zlibData) {
      return inflateSync(reader.readBytes(), {
        // A single output chunk needs no copy.
        chunkSize:
          Math.min(rawSize, MAX_BLOCK_BYTES) + constants.Z_DEFAULT_CHUNK,
        maxOutputLength: MAX_BLOCK_BYTES,
      });
    }
  }
  throw new Error(
    'a PBF block is not compressed with zlib. Convert the file with "osmium cat".'
  );
}

export function createPbfParser(
  onElement: (element: OsmElement) => void
): OsmParser {
  const pendingChunks: Buffer[] = [];
  let pendingByteCount = 0;
  /** A block is a length, a header and a blob. */
  let nextPart = { byteCount: LENGTH_PREFIX_BYTES, readPart: readLength };

  function expectPart(byteCount: number, readPart: (bytes: Buffer) => void) {
    if (byteCount > MAX_BLOCK_BYTES) {
      throw new Error(`a PBF block has an invalid size of ${byteCount} bytes`);
    }
    nextPart = { byteCount, readPart };
  }

  function readLength(bytes: Buffer): void {
    expectPart(bytes.readUInt32BE(), readHeader);
  }

  function readHeader(bytes: Buffer): void {
    const { type, dataSize } = readBlobHeader(bytes);
    if (type !== 'OSMHeader' && type !== 'OSMData') {
      throw new Error('a PBF block has an invalid header');
    }
    expectPart(dataSize, blob => {
      if (type === 'OSMData') readPrimitiveBlock(readBlob(blob), onElement);
      expectPart(LENGTH_PREFIX_BYTES, readLength);
    });
  }

  return {
    writeChunk(chunk) {
      pendingChunks.push(chunk);
      pendingByteCount += chunk.length;
      if (pendingByteCount < nextPart.byteCount) return;
      let bytes = Buffer.concat(pendingChunks.splice(0));
      while (bytes.length >= nextPart.byteCount) {
        const { byteCount, readPart } = nextPart;
        readPart(bytes.subarray(0, byteCount));
        bytes = bytes.subarray(byteCount);
      }
      pendingChunks.push(bytes);
      pendingByteCount = bytes.length;
    },
    endInput() {
      if (pendingByteCount > 0 || nextPart.readPart !== readLength) {
        throw new Error('the file is truncated inside a PBF block');
      }
    },
  };
}
