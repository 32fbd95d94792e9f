// Runs the dev API, with the sample town and a database of its own, in a child process.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

export interface TestApiProcess {
  url: string;
  close(): Promise<void>;
}

/** With `dumpPath`, the database is restored from that file. */
export async function startTestApiProcess(
  nowMs: number,
  dumpPath = ''
): Promise<TestApiProcess> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/startTemporaryApi.ts', dumpPath],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, DEV_NOW: new Date(nowMs).toISOString() },
      stdio: ['pipe', 'pipe', 'inherit'],
    }
  );
  for await (const url of createInterface({ input: child.stdout })) {
    return {
      url,
      async close() {
        child.stdin.end();
        await once(child, 'exit');
      },
    };
  }
  throw new Error('The test API exited before it printed its URL');
}
