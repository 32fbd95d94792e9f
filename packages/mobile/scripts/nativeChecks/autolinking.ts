import { existsSync } from 'node:fs';
import path from 'node:path';
import packageManifest from '../../package.json';
import {
  MOBILE_DIRECTORY,
  runReactNativeCli,
  WORKSPACE_DIRECTORY,
} from './project';

interface CliConfig {
  dependencies: Partial<
    Record<string, { platforms: Record<string, object | null> }>
  >;
}

function hasNativeCode(packageName: string): boolean {
  return [MOBILE_DIRECTORY, WORKSPACE_DIRECTORY].some(directory =>
    existsSync(path.join(directory, 'node_modules', packageName, 'android/src'))
  );
}

export async function checkAutolinking(): Promise<string[]> {
  const { dependencies }: CliConfig = JSON.parse(
    await runReactNativeCli(['config'])
  );
  return Object.keys(packageManifest.dependencies)
    .filter(hasNativeCode)
    .flatMap(packageName =>
      ['android', 'ios']
        .filter(platform => !dependencies[packageName]?.platforms[platform])
        .map(platform => `${packageName} is not autolinked on ${platform}`)
    );
}
