import { createServer } from 'vite';
import { runDevApi } from './api/runDevApi';
import { createViteConfig, getServerOptions } from './preview/viteConfig';

const DEFAULT_PREVIEW_PORT = 5173;

const port = Number(process.env.PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT);
const api = await runDevApi();
const preview = await createServer({
  ...createViteConfig(),
  // Two servers that share a cache invalidate each other's optimized dependencies.
  cacheDir: `../../node_modules/.vite/preview-${port}`,
  server: getServerOptions({ port, apiUrl: api.url }),
});

try {
  await preview.listen();
} catch (error) {
  console.error(`Cannot start the preview on PREVIEW_PORT=${port}. ${error}`);
  process.exit(1);
}
console.log(`Preview: ${preview.resolvedUrls?.local[0]}`);
