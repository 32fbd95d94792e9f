import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { RegionImportError, type ReportProgress } from './types';

interface SourceOptions {
  downloadDirectory: string;
  reportProgress: ReportProgress;
  signal?: AbortSignal;
}

export function isHttpUrl(source: string): boolean {
  return /^https?:\/\//i.test(source) && URL.canParse(source);
}

/** Returns `source` without a URL's query string, which can contain an API key. */
export function describeSource(source: string): string {
  if (!isHttpUrl(source)) return source;
  const { origin, pathname } = new URL(source);
  return origin + pathname;
}

async function downloadFile(
  url: string,
  { downloadDirectory, reportProgress, signal }: SourceOptions
): Promise<string> {
  const { ok, status, headers, body } = await fetch(url, { signal });
  if (!ok || !body) throw new Error(`HTTP status ${status}`);

  const stageName = `Downloading ${path.basename(describeSource(url))}`;
  const totalBytes = Number(headers.get('content-length') ?? Infinity);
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
  return filePath;
}

/** Returns the local path of `source`. A URL is downloaded into `downloadDirectory`. */
export async function resolveSource(
  source: string,
  options: SourceOptions
): Promise<string> {
  if (!isHttpUrl(source)) {
    if (existsSync(source)) return source;
    throw new RegionImportError(`File not found: ${source}`);
  }
  try {
    return await downloadFile(source, options);
  } catch (error) {
    // fetch reports a network error as "fetch failed", with the reason in `cause`.
    const { message, cause } = error as Error;
    const reason = (cause instanceof Error && cause.message) || message;
    throw new RegionImportError(
      `Cannot download ${describeSource(source)}: ${reason}`,
      { cause: error }
    );
  }
}
