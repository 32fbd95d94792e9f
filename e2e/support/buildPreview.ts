import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';
import { createViteConfig } from '../../dev/preview/viteConfig';

/** Builds the preview once per run into PREVIEW_BUILD_DIRECTORY, and returns the teardown. */
export default async function buildPreview(): Promise<() => Promise<void>> {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'shoreline-preview-')
  );
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  // React reports misuse on the console only in its development build.
  process.env.NODE_ENV = 'development';
  await build({
    ...createViteConfig(),
    mode: 'development',
    logLevel: 'error',
    build: {
      outDir: outputDirectory,
      minify: false,
      reportCompressedSize: false,
    },
  });
  return () => rm(outputDirectory, { recursive: true });
}
