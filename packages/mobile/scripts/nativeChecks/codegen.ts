// Runs codegen, then checks that each module in specs/ is registered and implements every generated method.

import path from 'node:path';
import packageManifest from '../../package.json';
import {
  ANDROID_SOURCE_DIRECTORY,
  findFiles,
  IOS_SOURCE_DIRECTORY,
  readText,
  runReactNativeCli,
} from './project';
import {
  getJavaSpecSignatures,
  getKotlinOverrideSignatures,
  getObjectiveCSignatures,
} from './specSignatures';

function readFileByName(directory: string, fileName: string): string {
  const filePath = findFiles(directory, /\.\w+$/).find(
    candidate => path.basename(candidate) === fileName
  );
  if (!filePath) throw new Error(`${directory} contains no ${fileName}`);
  return readText(filePath);
}

function findMissingMethods(
  fileName: string,
  expectedSignatures: string[],
  actualSignatures: string[]
): string[] {
  if (expectedSignatures.length === 0)
    return [`The generated spec of ${fileName} has no methods`];
  return expectedSignatures
    .filter(signature => !actualSignatures.includes(signature))
    .map(signature => `${fileName} does not implement ${signature}`);
}

function checkAndroidModule(
  moduleName: string,
  outputDirectory: string
): string[] {
  const fileName = `${moduleName}Module.kt`;
  if (
    !readFileByName(ANDROID_SOURCE_DIRECTORY, 'ShorelinePackage.kt').includes(
      `::${moduleName}Module`
    )
  ) {
    return [`ShorelinePackage.kt does not register ${moduleName}Module`];
  }
  return findMissingMethods(
    fileName,
    getJavaSpecSignatures(
      readFileByName(outputDirectory, `Native${moduleName}Spec.java`)
    ),
    getKotlinOverrideSignatures(
      readFileByName(ANDROID_SOURCE_DIRECTORY, fileName)
    )
  );
}

function checkIosModule(moduleName: string, outputDirectory: string): string[] {
  const fileName = `${moduleName}Module.mm`;
  const header = readFileByName(
    outputDirectory,
    `${packageManifest.codegenConfig.name}.h`
  );
  const protocol = header.match(
    new RegExp(`@protocol Native${moduleName}Spec .+?@end`, 's')
  );
  // An Android-only module has no protocol.
  if (!protocol) return [];
  if (
    !readFileByName(outputDirectory, 'RCTModuleProviders.mm').includes(
      `@"${moduleName}Module"`
    )
  ) {
    return [
      `codegenConfig.ios.modulesProvider does not register ${moduleName}Module`,
    ];
  }
  return findMissingMethods(
    fileName,
    getObjectiveCSignatures(protocol[0]),
    getObjectiveCSignatures(readFileByName(IOS_SOURCE_DIRECTORY, fileName))
  );
}

export async function checkCodegen(outputDirectory: string): Promise<string[]> {
  await runReactNativeCli([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  return findFiles('specs', /^Native\w+\.ts$/)
    .map(specPath => path.parse(specPath).name.replace(/^Native/, ''))
    .flatMap(moduleName => [
      ...checkAndroidModule(moduleName, outputDirectory),
      ...checkIosModule(moduleName, outputDirectory),
    ]);
}
