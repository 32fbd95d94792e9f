import { createReadStream, openAsBlob, statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { BlobReader, ZipReader, type FileEntry } from '@zip.js/zip.js';

export interface FeedEntry {
  relativePath: string;
  sizeBytes: number;
  openStream(): Readable;
}

function createZipEntryStream(entry: FileEntry): Readable {
  const { readable, writable } = new TransformStream();
  const stream = Readable.from(readable, { objectMode: false });
  entry
    .getData(writable, { checkCrc32: true, useWebWorkers: false })
    .catch((error: Error) => stream.destroy(error));
  return stream;
}

async function listZipEntries(zipPath: string): Promise<FeedEntry[]> {
  const zipReader = new ZipReader(new BlobReader(await openAsBlob(zipPath)));
  return (await zipReader.getEntries())
    .filter(entry => !entry.directory)
    .map(entry => ({
      relativePath: entry.filename,
      sizeBytes: entry.uncompressedSize,
      openStream: () => createZipEntryStream(entry),
    }));
}

async function listDirectoryEntries(directory: string): Promise<FeedEntry[]> {
  return (await readdir(directory)).map(relativePath => {
    const filePath = path.join(directory, relativePath);
    return {
      relativePath,
      sizeBytes: statSync(filePath).size,
      openStream: () => createReadStream(filePath),
    };
  });
}

/** `feedPath` is a zip archive or a directory, since some browsers extract a download. */
export function listFeedEntries(feedPath: string): Promise<FeedEntry[]> {
  return statSync(feedPath).isDirectory()
    ? listDirectoryEntries(feedPath)
    : listZipEntries(feedPath);
}
