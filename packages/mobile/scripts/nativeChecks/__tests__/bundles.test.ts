import path from 'node:path';
import { findExcludedModules } from '../bundles';
import { WORKSPACE_DIRECTORY } from '../project';

it.each([
  'dev/fakes/caneLink.ts',
  'packages/mobile/test/testApp.tsx',
  'packages/shared/src/geo/__tests__/fixtures.ts',
])('excludes %s from a release bundle', modulePath => {
  expect(
    findExcludedModules([path.join(WORKSPACE_DIRECTORY, modulePath)])
  ).toEqual([modulePath]);
});

it.each([
  'packages/mobile/src/store/device/slice.ts',
  'node_modules/library/dev/index.js',
])('allows %s in a release bundle', modulePath => {
  expect(
    findExcludedModules([path.join(WORKSPACE_DIRECTORY, modulePath)])
  ).toEqual([]);
});
