import type { ListenerContext } from '../types';

export function startCaneListeners(_context: ListenerContext): void {}
