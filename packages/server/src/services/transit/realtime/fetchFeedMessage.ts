import axios from 'axios';
import { FeedHeader, FeedMessage, type GtfsRealtime } from './messages';

const FETCH_TIMEOUT_MS = 5000;
const MAX_MESSAGE_BYTES = 16 * 1024 * 1024;

function parseHeader(header: string | undefined): Record<string, string> {
  if (!header) return {};
  const [name, ...valueParts] = header.split(':');
  return { [name.trim()]: valueParts.join(':').trim() };
}

export async function fetchFeedMessage(
  url: string,
  authHeader: string | undefined
): Promise<GtfsRealtime.FeedMessage> {
  const authHeaders = parseHeader(authHeader);
  const response = await axios.get<Buffer>(url, {
    headers: { Accept: '*/*', ...authHeaders },
    sensitiveHeaders: Object.keys(authHeaders),
    responseType: 'arraybuffer',
    maxContentLength: MAX_MESSAGE_BYTES,
    proxy: false,
    // Unlike the `timeout` option, a signal also ends a response that arrives slowly.
    signal: AbortSignal.timeout(FETCH_TIMEOUT_MS),
  });
  const message = FeedMessage.decode(response.data);
  // The reference leaves the meaning of a differential feed unspecified.
  if (
    message.header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL
  ) {
    throw new Error('DIFFERENTIAL incrementality is not supported');
  }
  return message;
}
