// A GTFS-realtime server on loopback.

import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { startLoopbackServer } from '@shoreline/dev/api/loopbackServer';
import {
  FeedMessage,
  type GtfsRealtime,
} from '../src/services/transit/realtime/messages';

export type FeedKind = 'trip-updates' | 'vehicle-positions' | 'alerts';
export type TestEntity = Partial<GtfsRealtime.IFeedEntity>;
export type FeedResponse = Uint8Array | ((response: ServerResponse) => void);

export function encodeFeedMessage(
  entities: TestEntity[],
  header: Partial<GtfsRealtime.IFeedHeader> = {}
): Uint8Array {
  return FeedMessage.encode({
    header: { gtfsRealtimeVersion: '2.0', ...header },
    entity: entities.map((entity, index) => ({ id: `${index}`, ...entity })),
  }).finish();
}

/** Each URL serves an empty message until `setResponse` replaces it. */
export async function startFeedServer() {
  const responseByPath = new Map<string | undefined, FeedResponse>();
  const requests: { path?: string; headers: IncomingHttpHeaders }[] = [];
  const server = await startLoopbackServer((request, response) => {
    requests.push({ path: request.url, headers: request.headers });
    const feedResponse = responseByPath.get(request.url);
    if (typeof feedResponse === 'function') feedResponse(response);
    else response.end(feedResponse ?? encodeFeedMessage([]));
  });
  return {
    requests,
    realtimeConfig: {
      tripUpdatesUrl: `${server.url}/trip-updates`,
      vehiclePositionsUrl: `${server.url}/vehicle-positions`,
      alertsUrl: `${server.url}/alerts`,
    },
    setResponse(kind: FeedKind, feedResponse: FeedResponse): void {
      responseByPath.set(`/${kind}`, feedResponse);
    },
    close: server.close,
  };
}
