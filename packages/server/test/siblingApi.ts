import { onTestFinished } from 'vitest';
import { createTestApi, type TestApi } from './testApi';

/** Starts another app instance on the database of `api`, until the current test ends. */
export async function startSiblingApi(
  api: TestApi,
  options: Parameters<typeof createTestApi>[0] = {}
): Promise<TestApi> {
  const siblingApi = await createTestApi({
    database: api.database,
    nowMs: api.clock.getNowMs(),
    ...options,
  });
  onTestFinished(() => siblingApi.close());
  return siblingApi;
}
