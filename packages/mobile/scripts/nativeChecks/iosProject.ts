import { existsSync } from 'node:fs';
import path from 'node:path';
import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import { parse as parsePlist } from 'plist';
import { z } from 'zod';
import {
  findCaptures,
  findFiles,
  IOS_SOURCE_DIRECTORY,
  MOBILE_DIRECTORY,
  readText,
  WORKSPACE_DIRECTORY,
} from './project';

const FONT_DIRECTORY = 'src/assets/fonts';
const PERMISSION_HANDLER_DIRECTORY = path.join(
  WORKSPACE_DIRECTORY,
  'node_modules/react-native-permissions/ios'
);

const infoPlistSchema = z.looseObject({ UIAppFonts: z.array(z.string()) });

/** Returns the files of the source tree, without build products and the output of `pod install`. */
function getSourcePaths(objects: unknown[]): string[] {
  return objects
    .filter(PBXFileReference.is)
    .filter(
      ({ props }) =>
        props.sourceTree === '<group>' && !props.path?.includes('Pods-')
    )
    .map(reference => reference.getRealPath());
}

function checkXcodeProject(): string[] {
  const project = XcodeProject.open(
    path.join(MOBILE_DIRECTORY, 'ios/Shoreline.xcodeproj/project.pbxproj')
  );
  const target = project.rootObject.getMainAppTarget();
  if (!target) return ['project.pbxproj has no app target'];

  const targetPaths = getSourcePaths([
    ...target.getSourcesBuildPhase().getFileReferences(),
    ...target.getResourcesBuildPhase().getFileReferences(),
  ]);
  const expectedPaths = [
    ...findFiles(IOS_SOURCE_DIRECTORY, /\.(mm|swift|xcassets|xcprivacy)$/),
    ...findFiles(FONT_DIRECTORY, /\.ttf$/),
  ];
  return [
    ...getSourcePaths([...project.values()])
      .filter(filePath => !existsSync(filePath))
      .map(filePath => `project.pbxproj: ${filePath} does not exist`),
    ...expectedPaths
      .filter(filePath => !targetPaths.includes(filePath))
      .map(filePath => `project.pbxproj: ${filePath} is in no build phase`),
  ];
}

/** Returns the Info.plist keys that the permission handlers in the Podfile require. */
function getRequiredUsageKeys(): string[] {
  const [handlerList] = findCaptures(
    readText('ios/Podfile'),
    /setup_permissions\(%w\[([^\]]+)\]/g
  );
  return handlerList
    .trim()
    .split(/\s+/)
    .flatMap(handlerName =>
      findFiles(path.join(PERMISSION_HANDLER_DIRECTORY, handlerName), /\.mm$/)
    )
    .flatMap(filePath =>
      findCaptures(readText(filePath), /@"(NS\w+UsageDescription\w*)"/g)
    );
}

function checkInfoPlist(): string[] {
  const infoPlist = infoPlistSchema.parse(
    parsePlist(readText(path.join(IOS_SOURCE_DIRECTORY, 'Info.plist')))
  );
  return [
    ...getRequiredUsageKeys()
      .filter(key => !infoPlist[key])
      .map(key => `Info.plist: ${key} is missing or empty`),
    ...findFiles(FONT_DIRECTORY, /\.ttf$/)
      .map(filePath => path.basename(filePath))
      .filter(fileName => !infoPlist.UIAppFonts.includes(fileName))
      .map(fileName => `Info.plist: UIAppFonts does not list ${fileName}`),
  ];
}

export function checkIosProject(): string[] {
  return [...checkXcodeProject(), ...checkInfoPlist()];
}
