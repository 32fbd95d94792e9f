import axios, { type AxiosResponse } from 'axios';
import { FeedHeader, FeedMessage, type GtfsRealtime } from './messages';

const FETCH_TIMEOUT_MS = 5000;
const MAX_MESSAGE_BYTES = 16 * 1024 * 1024;
const NOT_MODIFIED_HTTP_STATUS = 304;

export interface FeedResponse {
  bytes: Buffer;
  etag?: string;
  lastModified?: string;
}

export class FeedHttpError extends Error {
  constructor(
    httpStatus: number,
    /** 0 when the response has no valid Retry-After header. */
    readonly retryAfterMs: number
  ) {
    super(`The response has HTTP status ${httpStatus}`);
  }
}

function parseHeader(header: string | undefined): Record<string, string> {
  if (!header) return {};
  const [name, ...valueParts] = header.split(':');
  return { [name.trim()]: valueParts.join(':').trim() };
}

/** Retry-After is a number of seconds, or a date on the clock of the server that sent it. */
function getRetryAfterMs({ headers }: AxiosResponse): number {
  const value = String(headers['retry-after']);
  const sentAtMs = Date.parse(String(headers.date)) || Date.now();
  return Number(value) * 1000 || Math.max(0, Date.parse(value) - sentAtMs) || 0;
}

export function decodeMessage(bytes: Buffer): GtfsRealtime.FeedMessage {
  const message = FeedMessage.decode(bytes);
  // The reference leaves the meaning of a differential feed unspecified.
  if (
    message.header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL
  ) {
    throw new Error('DIFFERENTIAL incrementality is not supported');
  }
  return message;
}

/** With `cached`, sends a conditional request, and returns `cached` after status 304. */
export async function fetchFeed(
  url: string,
  authHeader: string | undefined,
  cached: FeedResponse | null
): Promise<FeedResponse> {
  const authHeaders = parseHeader(authHeader);
  const response = await axios.get<Buffer>(url, {
    headers: {
      Accept: '*/*',
      'If-None-Match': cached?.etag,
      'If-Modified-Since': cached?.lastModified,
      ...authHeaders,
    },
    sensitiveHeaders: Object.keys(authHeaders),
    responseType: 'arraybuffer',
    maxContentLength: MAX_MESSAGE_BYTES,
    proxy: false,
    validateStatus: null,
    // Unlike the `timeout` option, a signal also ends a response that arrives slowly.
    signal: AbortSignal.timeout(FETCH_TIMEOUT_MS),
  });
  const { status, data, headers } = response;
  if (cached && status === NOT_MODIFIED_HTTP_STATUS) return cached;
  if (status >= 300) throw new FeedHttpError(status, getRetryAfterMs(response));
  return {
    bytes: data,
    etag: headers.etag as string | undefined,
    lastModified: headers['last-modified'] as string | undefined,
  };
}
