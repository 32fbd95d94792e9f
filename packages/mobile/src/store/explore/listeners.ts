import type { ListenerContext } from '../types';

export function startExploreListeners(_context: ListenerContext): void {}
