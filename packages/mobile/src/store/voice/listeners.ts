import type { ListenerContext } from '../types';

export function startVoiceListeners(_context: ListenerContext): void {}
