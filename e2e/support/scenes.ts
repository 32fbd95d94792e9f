import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { AppDriver } from './appDriver';
import type { AppLaunchOptions } from './launchApp';

const SCENE_DIRECTORY_URL = new URL('../scenes/', import.meta.url);

/** One state of one screen. Each file in e2e/scenes exports a `scenes` array. */
export interface Scene {
  /** In kebab case, unique within its file. */
  name: string;
  launchOptions?: AppLaunchOptions;
  /** The steps from launch to the state. */
  reachState?: (app: AppDriver) => Promise<unknown>;
  /** Text that is visible only once the state is reached. */
  expectedText: string | RegExp;
}

async function loadSceneFile(fileName: string): Promise<Scene[]> {
  const { scenes }: { scenes: Scene[] } = await import(
    new URL(fileName, SCENE_DIRECTORY_URL).href
  );
  const featureName = path.parse(fileName).name;
  return scenes.map(scene => ({
    ...scene,
    name: `${featureName}/${scene.name}`,
  }));
}

/** Returns every scene, named `FILE/NAME`. */
export async function loadScenes(): Promise<Scene[]> {
  const fileNames = await readdir(SCENE_DIRECTORY_URL);
  const sceneLists = await Promise.all(
    fileNames.filter(name => name.endsWith('.ts')).map(loadSceneFile)
  );
  return sceneLists.flat();
}

export async function openScene(
  scene: Scene,
  launchApp: (options?: AppLaunchOptions) => Promise<AppDriver>
): Promise<AppDriver> {
  const app = await launchApp(scene.launchOptions);
  await scene.reachState?.(app);
  await app.expectText(scene.expectedText);
  return app;
}
