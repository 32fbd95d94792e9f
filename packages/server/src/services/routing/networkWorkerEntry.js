// A worker thread does not inherit the TypeScript loader of the main thread.

import { register } from 'tsx/esm/api';

register();
const { runWorkerTask } = await import('./networkWorker.ts');

export default runWorkerTask;
