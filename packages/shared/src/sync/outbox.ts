// The outbox holds the changes that the server has not acknowledged, oldest first.

import type { AttributedChange, SyncRequest } from './changeSchemas';

/** This many changes of the largest size fit in the API's 256 KiB body limit. */
export const SYNC_BATCH_SIZE = 20;

export function createSyncRequest(outbox: AttributedChange[]): SyncRequest {
  return {
    changes: outbox
      .slice(0, SYNC_BATCH_SIZE)
      .map(({ id, operation }) => ({ id, operation })),
  };
}

export function removeAcknowledgedChanges(
  outbox: AttributedChange[],
  { changes }: SyncRequest
): AttributedChange[] {
  const acknowledgedIds = new Set(changes.map(({ id }) => id));
  return outbox.filter(({ id }) => !acknowledgedIds.has(id));
}
