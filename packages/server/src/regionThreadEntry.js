// A worker thread does not inherit the TypeScript loader of the main thread.

import { register } from 'tsx/esm/api';

register();
const { tasks } = await import('./regionThread.ts');

export default ({ name, parameters }) => tasks[name](...parameters);
