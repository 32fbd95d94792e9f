import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';
import { createViteConfig } from '../../dev/preview/viteConfig';

/**
 * Builds the preview once per run into PREVIEW_BUILD_DIRECTORY, and returns the teardown.
 * It is a production build, since React's development build doubles the cost of a render.
 */
export default async function buildPreview(): Promise<() => Promise<void>> {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'shoreline-preview-')
  );
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  await build({
    ...createViteConfig(),

    logLevel: 'error',
    build: {
      outDir: outputDirectory,
      minify: false,
      reportCompressedSize: false,
    },
  });
  return () => rm(outputDirectory, { recursive: true });
}
