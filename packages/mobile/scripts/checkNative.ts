// Verifies what can be verified of the iOS and Android projects without their SDKs.
// Usage: npm run check:native [-- CHECK_NAME...]

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './nativeChecks/androidProject';
import { checkAutolinking } from './nativeChecks/autolinking';
import { checkBundles } from './nativeChecks/bundles';
import { checkCodegen } from './nativeChecks/codegen';
import { checkIosProject } from './nativeChecks/iosProject';
import { checkSyntax } from './nativeChecks/syntax';

/** Returns one message for each failure. */
type Check = (outputDirectory: string) => string[] | Promise<string[]>;

const CHECKS_BY_NAME: Partial<Record<string, Check>> = {
  syntax: checkSyntax,
  android: checkAndroidProject,
  ios: checkIosProject,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  bundles: checkBundles,
};

async function runCheck(name: string): Promise<string[]> {
  const check = CHECKS_BY_NAME[name];
  if (!check)
    return [
      `Unknown check. Expected one of: ${Object.keys(CHECKS_BY_NAME).join(', ')}`,
    ];

  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'shoreline-native-')
  );
  try {
    return await check(outputDirectory);
  } catch (error) {
    return [String(error)];
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

async function runChecks(names: string[]): Promise<void> {
  for (const name of names) {
    const failures = await runCheck(name);
    console.log(`${failures.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    for (const failure of failures) console.error(`  ${failure}`);
    if (failures.length > 0) process.exitCode = 1;
  }
}

const requestedNames = process.argv.slice(2);
void runChecks(
  requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS_BY_NAME)
);
