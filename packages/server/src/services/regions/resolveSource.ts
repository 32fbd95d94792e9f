import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import axios, { HttpStatusCode } from 'axios';
import { version as releaseVersion } from '../../../../../package.json';
import type { SourceFingerprint } from '../../db/tables/regions';
import { RegionImportError, type ReportProgress } from './types';

/** The longest pause in a download. Overpass can take minutes to send its first byte. */
const DOWNLOAD_IDLE_TIMEOUT_MS = 5 * 60_000;

interface SourceOptions {
  downloadDirectory: string;
  reportProgress: ReportProgress;
  signal?: AbortSignal;
}

interface SourceFile {
  filePath: string;
  fingerprint: SourceFingerprint;
}

export interface ResolvedSource extends SourceFile {
  source: string;
}

type CacheValidators = Pick<SourceFingerprint, 'etag' | 'lastModified'>;

export function isHttpUrl(source: string): boolean {
  return /^https?:\/\//i.test(source) && URL.canParse(source);
}

/** Reduces a URL to its origin and file name, because any other part can contain a password or an API key. */
export function describeSource(source: string): string {
  if (!isHttpUrl(source)) return source;
  const { origin, pathname } = new URL(source);
  const fileName = /\/[\w.-]+\.[a-z2]{2,4}$/i.exec(pathname)?.[0] ?? '';
  return origin + (pathname === fileName ? '' : '/...') + fileName;
}

/** Returns null when the server answers that the content of `validators` is unchanged. */
async function downloadFile(
  url: string,
  { downloadDirectory, reportProgress, signal }: SourceOptions,
  validators?: CacheValidators
): Promise<SourceFile | null> {
  const {
    status,
    headers,
    data: body,
  } = await axios.get<Readable>(url, {
    headers: {
      Accept: '*/*',
      'If-None-Match': validators?.etag,
      'If-Modified-Since': validators?.lastModified,
    },
    responseType: 'stream',
    validateStatus: null,
    proxy: false,
    timeout: DOWNLOAD_IDLE_TIMEOUT_MS,
    signal,
  });
  if (status !== HttpStatusCode.Ok) {
    body.destroy();
    if (validators && status === HttpStatusCode.NotModified) return null;
    throw new Error(`HTTP status ${status}`);
  }

  const stageName = `Downloading ${describeSource(url)}`;
  const totalBytes = Number(headers['content-length'] ?? Infinity);
  async function* trackProgress(chunks: AsyncIterable<Uint8Array>) {
    let receivedBytes = 0;
    for await (const chunk of chunks) {
      receivedBytes += chunk.length;
      reportProgress(stageName, Math.min(receivedBytes / totalBytes, 1));
      yield chunk;
    }
  }

  const filePath = path.join(downloadDirectory, randomUUID());
  await pipeline(trackProgress(body), createWriteStream(filePath));
  return fingerprintFile(filePath, {
    etag: headers.etag,
    lastModified: headers['last-modified'],
  });
}

/** A GTFS feed can be a directory. */
async function listContentFiles(filePath: string): Promise<string[]> {
  if (!(await stat(filePath)).isDirectory()) return [filePath];
  const entries = await readdir(filePath, { withFileTypes: true });
  return entries
    .filter(entry => !entry.isDirectory())
    .map(entry => path.join(filePath, entry.name))
    .sort();
}

async function fingerprintFile(
  filePath: string,
  validators?: CacheValidators
): Promise<SourceFile> {
  const hash = createHash('sha256');
  for (const contentPath of await listContentFiles(filePath)) {
    for await (const chunk of createReadStream(contentPath)) hash.update(chunk);
  }
  const contentHash = hash.digest('hex');
  return {
    filePath,
    fingerprint: { contentHash, releaseVersion, ...validators },
  };
}

/**
 * Returns the local file of `source`. A URL is downloaded into `downloadDirectory`.
 * Returns null when `previous` shows that this release has imported the same content.
 */
export function resolveSource(
  source: string,
  options: SourceOptions
): Promise<ResolvedSource>;
export function resolveSource(
  source: string,
  options: SourceOptions,
  previous?: SourceFingerprint
): Promise<ResolvedSource | null>;
export async function resolveSource(
  source: string,
  options: SourceOptions,
  previous?: SourceFingerprint
) {
  const imported =
    previous?.releaseVersion === releaseVersion ? previous : undefined;
  const isUrl = isHttpUrl(source);
  if (!isUrl && !existsSync(source)) {
    throw new RegionImportError(`File not found: ${source}`);
  }
  const file = await (
    isUrl ? downloadFile(source, options, imported) : fingerprintFile(source)
  ).catch(({ message, code }: NodeJS.ErrnoException) => {
    // The cause is not attached, because an axios error contains the whole URL.
    throw new RegionImportError(
      `Cannot ${isUrl ? 'download' : 'read'} ${describeSource(source)}: ${message || code}`
    );
  });
  const isChanged =
    file && file.fingerprint.contentHash !== imported?.contentHash;
  return isChanged ? { source, ...file } : null;
}

/** Calls `useDirectory` with an empty directory, and then deletes it. */
export async function withDownloadDirectory<Result>(
  useDirectory: (downloadDirectory: string) => Promise<Result>
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'shoreline-import-'));
  return useDirectory(directory).finally(() =>
    rm(directory, { recursive: true })
  );
}
