// Gradle and Xcode run this before a release build, so that invalid configuration fails the build and not the launch.

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { parseBuildConfig } from '../src/config/buildConfig';

const envFilePath = path.resolve(
  __dirname,
  '..',
  process.env.ENVFILE || '.env'
);

parseBuildConfig(parseEnv(readFileSync(envFilePath, 'utf8')), {
  isRelease: true,
});
