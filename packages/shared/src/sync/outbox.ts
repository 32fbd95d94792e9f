// The outbox holds the changes that the server has not acknowledged, oldest first.

import {
  MAX_SYNC_BATCH_SIZE,
  type AttributedChange,
  type SyncRequest,
} from './changeSchemas';

export function createSyncRequest(outbox: AttributedChange[]): SyncRequest {
  return {
    changes: outbox
      .slice(0, MAX_SYNC_BATCH_SIZE)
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
