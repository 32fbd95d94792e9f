import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { CommonServerOptions, InlineConfig } from 'vite';
import { API_PATH } from './devApi';

/** The `.web` extensions select the libraries' own browser files. The app has none. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export function createViteConfig(): InlineConfig {
  return {
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [react()],
    define: { __DEV__: 'true', global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  };
}

/** Listens on the dev API's loopback address. `port` 0 selects a free port. */
export function getServerOptions({
  port,
  apiUrl,
}: {
  port: number;
  apiUrl: string;
}): CommonServerOptions {
  return {
    host: new URL(apiUrl).hostname,
    port,
    strictPort: true,
    proxy: {
      [`${API_PATH}/`]: {
        target: apiUrl,
        rewrite: path => path.slice(API_PATH.length),
      },
    },
  };
}
