// Starts one API per Jest worker. Workers cannot share one, because each test sets its clock.

import { startTestApiProcess, type TestApiProcess } from './testApiProcess';

export const apiProcesses: TestApiProcess[] = [];

export default async function startApiProcesses({
  maxWorkers,
}: {
  maxWorkers: number;
}): Promise<void> {
  await Promise.all(
    Array.from({ length: maxWorkers }, async (_value, workerIndex) => {
      const api = await startTestApiProcess(Date.now());
      apiProcesses.push(api);
      process.env[`TEST_API_URL_${workerIndex + 1}`] = api.url;
    })
  );
}
