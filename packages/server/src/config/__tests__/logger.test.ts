import { spawnSync } from 'node:child_process';
import { closeSync, existsSync, openSync } from 'node:fs';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

/** On Linux, every write to it fails with ENOSPC. */
const FULL_DEVICE_PATH = '/dev/full';
const ENTRY_PATH = path.join(import.meta.dirname, 'writeLogLines.ts');

function runEntry(stdout: 'pipe' | number) {
  return spawnSync(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    stdio: ['ignore', stdout, 'pipe'],
    encoding: 'utf8',
    timeout: 20_000,
    killSignal: 'SIGKILL',
  });
}

it('writes the last line before the process exits', () => {
  expect(runEntry('pipe').stdout).toContain('"msg":"Last line"');
});

it.runIf(existsSync(FULL_DEVICE_PATH))(
  'keeps running and exits normally when stdout is a full disk',
  () => {
    const fileDescriptor = openSync(FULL_DEVICE_PATH, 'w');
    onTestFinished(() => closeSync(fileDescriptor));

    expect(runEntry(fileDescriptor)).toMatchObject({ status: 0, stderr: '' });
  }
);
