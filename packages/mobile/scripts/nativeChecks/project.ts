// File and CLI access for the checks. A relative path is resolved against packages/mobile.

import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');
export const WORKSPACE_DIRECTORY = path.resolve(MOBILE_DIRECTORY, '../..');
export const ANDROID_SOURCE_DIRECTORY = path.join(
  MOBILE_DIRECTORY,
  'android/app/src/main'
);
export const IOS_SOURCE_DIRECTORY = path.join(
  MOBILE_DIRECTORY,
  'ios/Shoreline'
);

export function readText(filePath: string): string {
  return readFileSync(path.resolve(MOBILE_DIRECTORY, filePath), 'utf8');
}

/** Returns the absolute paths under `directory` that match `pathPattern`. */
export function findFiles(directory: string, pathPattern: RegExp): string[] {
  const absoluteDirectory = path.resolve(MOBILE_DIRECTORY, directory);
  return readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => pathPattern.test(relativePath))
    .map(relativePath => path.join(absoluteDirectory, relativePath));
}

/** Returns the first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Resolves to the standard output. */
export async function runCommand(
  executablePath: string,
  commandArguments: string[]
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    executablePath,
    commandArguments,
    { cwd: MOBILE_DIRECTORY }
  );
  return stdout;
}

export function runReactNativeCli(commandArguments: string[]): Promise<string> {
  const cliPath = path.join(
    WORKSPACE_DIRECTORY,
    'node_modules/react-native/cli.js'
  );
  return runCommand(process.execPath, [cliPath, ...commandArguments]);
}
