import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { vi } from 'vitest';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../../..');
const OUTPUT_TIMEOUT_MS = 55_000;

/** Runs a TypeScript entry with `env` as its whole environment, in a directory that has no .env file. */
export function spawnEntry(
  entryPath: string,
  env: Record<string, string>,
  argumentList: string[] = []
) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(REPOSITORY_ROOT, entryPath), ...argumentList],
    { env, cwd: import.meta.dirname }
  );
  const closeEvent = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }

  /** Returns the first capture group of `pattern` once the output matches it. */
  async function waitForOutput(pattern: RegExp): Promise<string> {
    const match = await vi.waitUntil(() => {
      if (child.exitCode) throw new Error(`${entryPath} failed: ${output}`);
      return output.match(pattern);
    }, OUTPUT_TIMEOUT_MS);
    return match[1];
  }

  async function waitForExit() {
    await closeEvent;
    return { exitCode: child.exitCode, output };
  }

  function terminateProcess() {
    child.kill('SIGTERM');
    return waitForExit();
  }

  return { waitForOutput, waitForExit, terminateProcess };
}
