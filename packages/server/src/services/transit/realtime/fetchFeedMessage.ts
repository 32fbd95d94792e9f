import { FeedHeader, FeedMessage, type GtfsRealtime } from './messages';

const FETCH_TIMEOUT_MS = 5000;
const MAX_MESSAGE_BYTES = 16 * 1024 * 1024;

function createHeaders(authHeader: string | undefined): Headers {
  const headers = new Headers();
  if (authHeader) {
    const [name, ...valueParts] = authHeader.split(':');
    headers.set(name.trim(), valueParts.join(':'));
  }
  return headers;
}

/** The limit applies after decompression, so Content-Length cannot enforce it. */
async function readBody(body: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_MESSAGE_BYTES) {
      throw new Error(`The response exceeds ${MAX_MESSAGE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export async function fetchFeedMessage(
  url: string,
  authHeader: string | undefined
): Promise<GtfsRealtime.FeedMessage> {
  const response = await fetch(url, {
    headers: createHeaders(authHeader),
    signal: AbortSignal.timeout(FETCH_TIMEOUT_MS),
  });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`The response has HTTP status ${response.status}`);
  }
  const message = FeedMessage.decode(await readBody(response.body));
  // The reference leaves the meaning of a differential feed unspecified.
  if (
    message.header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL
  ) {
    throw new Error('DIFFERENTIAL incrementality is not supported');
  }
  return message;
}
