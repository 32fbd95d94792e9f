import {
  accountSnapshotSchema,
  type AccountSnapshot,
  type SyncRequest,
} from '@shoreline/shared';
import type { HttpClient } from './httpClient';

export async function sendSyncRequest(
  http: HttpClient,
  request: SyncRequest
): Promise<AccountSnapshot> {
  // A retry by the HTTP client could carry the token of the next user.
  const { data } = await http.post<unknown>('/sync', request, {
    retryDelaysMs: [],
  });
  // A 200 response from a proxy must not acknowledge changes or replace stored records.
  return accountSnapshotSchema.parse(data);
}
