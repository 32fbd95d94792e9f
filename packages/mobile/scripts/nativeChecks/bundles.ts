// Builds and starts both release bundles, checks that they contain no dev or test module, and compiles one to Hermes bytecode.

import path from 'node:path';
import type { StorePlatform } from '@shoreline/shared';
import { auth } from '../../src/i18n/en/auth';
import { loadBundle } from './loadBundle';
import {
  MOBILE_DIRECTORY,
  readText,
  runCommand,
  runReactNativeCli,
  WORKSPACE_DIRECTORY,
} from './project';

const ENTRY_PATH = path.join(MOBILE_DIRECTORY, 'index.js');
const EXCLUDED_MODULE_PATTERN =
  /^(dev\/|packages\/\w+\/(test\/|src\/.*__tests__\/))/;
const HERMESC_PATH = path.join(
  WORKSPACE_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

/** Returns the workspace-relative paths of the modules that a release bundle must not contain. */
export function findExcludedModules(modulePaths: string[]): string[] {
  return modulePaths
    .map(modulePath => path.relative(WORKSPACE_DIRECTORY, modulePath))
    .filter(relativePath => EXCLUDED_MODULE_PATTERN.test(relativePath));
}

/** Also writes the source map, to `${bundlePath}.map`. */
export async function buildReleaseBundle(
  platform: StorePlatform,
  entryPath: string,
  bundlePath: string
): Promise<void> {
  await runReactNativeCli([
    'bundle',
    '--dev=false',
    `--platform=${platform}`,
    `--entry-file=${entryPath}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    // The native builds also leave minification to Hermes.
    '--minify=false',
  ]);
}

async function checkBundle(
  platform: StorePlatform,
  bundlePath: string
): Promise<string[]> {
  await buildReleaseBundle(platform, ENTRY_PATH, bundlePath);
  await loadBundle(bundlePath, platform).renderApp(auth.welcome.headline);
  const { sources }: { sources: string[] } = JSON.parse(
    readText(`${bundlePath}.map`)
  );
  if (!sources.includes(ENTRY_PATH))
    return [`The ${platform} source map does not list ${ENTRY_PATH}`];
  return findExcludedModules(sources).map(
    modulePath => `The ${platform} bundle contains ${modulePath}`
  );
}

export async function checkBundles(outputDirectory: string): Promise<string[]> {
  const androidBundlePath = path.join(outputDirectory, 'android.js');
  // On two cores, Metro transforms in a single thread, so the platforms build concurrently.
  const failures = await Promise.all([
    checkBundle('android', androidBundlePath),
    checkBundle('ios', path.join(outputDirectory, 'ios.js')),
  ]);
  await runCommand(HERMESC_PATH, [
    '-w',
    // Optimization takes most of the compile time and rejects no further input.
    '-O0',
    '-emit-binary',
    `-out=${androidBundlePath}.hbc`,
    androidBundlePath,
  ]);
  return failures.flat();
}
