import type { ListenerContext } from '../types';

export function startSyncListeners(_context: ListenerContext): void {}
