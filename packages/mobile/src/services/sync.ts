import {
  syncResponseSchema,
  type SyncRequest,
  type SyncResponse,
} from '@shoreline/shared';
import type { HttpClient } from './httpClient';

export async function sendSyncRequest(
  http: HttpClient,
  request: SyncRequest
): Promise<SyncResponse> {
  // The sync listener has its own backoff.
  const { data } = await http.post<unknown>('/sync', request, {
    retryDelaysMs: [],
  });
  // A 200 response from a proxy must not acknowledge changes or replace stored records.
  return syncResponseSchema.parse(data);
}
