// redux-persist discards a failed write, and would not repeat it until the slice changes again.

import type { KeyValueStorage } from '../platform/system';
import type { Platform } from '../platform/types';

export function createRetryingStorage({ crashReporter, storage }: Platform) {
  const latestWriteByKey = new Map<
    string,
    { value: string; hasFailed: boolean }
  >();
  let hasReportedFailure = false;

  async function setItem(key: string, value: string): Promise<void> {
    const write = { value, hasFailed: false };
    latestWriteByKey.set(key, write);
    try {
      await storage.setItem(key, value);
    } catch (error) {
      write.hasFailed = true;
      if (!hasReportedFailure) crashReporter.reportError(error);
      hasReportedFailure = true;
    }
  }

  async function retryFailedWrites(): Promise<void> {
    for (const [key, { value, hasFailed }] of latestWriteByKey) {
      if (hasFailed) await setItem(key, value);
    }
  }

  const retryingStorage: KeyValueStorage = {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    setItem,
  };
  return { storage: retryingStorage, retryFailedWrites };
}
