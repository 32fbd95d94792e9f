import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  findFiles,
  MOBILE_DIRECTORY,
  readText,
} from './project';

const GRADLE_FILE_PATHS = [
  'android/settings.gradle',
  'android/app/build.gradle',
];
const PACKAGE_DIRECTORY = path.join(
  ANDROID_SOURCE_DIRECTORY,
  'java/app/shoreline/mobile'
);

function checkGradlePaths(gradleFilePath: string): string[] {
  const directory = path.join(MOBILE_DIRECTORY, path.dirname(gradleFilePath));
  return findCaptures(
    readText(gradleFilePath),
    /(?:file|includeBuild)\(["'](.+?)["']\)/g
  )
    .filter(relativePath => !existsSync(path.join(directory, relativePath)))
    .map(relativePath => `${gradleFilePath}: ${relativePath} does not exist`);
}

function checkManifestClasses(): string[] {
  const manifest = readText(
    path.join(ANDROID_SOURCE_DIRECTORY, 'AndroidManifest.xml')
  );
  return findCaptures(manifest, /android:name="\.([\w.]+)"/g)
    .filter(
      className =>
        !existsSync(
          path.join(PACKAGE_DIRECTORY, `${className.replaceAll('.', '/')}.kt`)
        )
    )
    .map(
      className => `AndroidManifest.xml: class .${className} has no source file`
    );
}

/** Returns names in the form "type/name". */
function getDefinedResources(filePath: string): string[] {
  const [directoryType] = path.basename(path.dirname(filePath)).split('-');
  if (directoryType !== 'values')
    return [`${directoryType}/${path.parse(filePath).name}`];
  return [...readText(filePath).matchAll(/<(\w+) name="([\w.]+)"/g)].map(
    ([, type, name]) => `${type}/${name}`
  );
}

function checkResourceReferences(): string[] {
  const filePaths = findFiles(ANDROID_SOURCE_DIRECTORY, /\.xml$/);
  const definedResources = new Set(filePaths.flatMap(getDefinedResources));
  return filePaths.flatMap(filePath =>
    // AppCompat defines the resources that have the prefix abc_.
    findCaptures(readText(filePath), /@(\w+\/(?!abc_)[\w.]+)/g)
      .filter(resource => !definedResources.has(resource))
      .map(resource => `${filePath}: @${resource} is not defined`)
  );
}

export function checkAndroidProject(): string[] {
  return [
    ...GRADLE_FILE_PATHS.flatMap(checkGradlePaths),
    ...checkManifestClasses(),
    ...checkResourceReferences(),
  ];
}
