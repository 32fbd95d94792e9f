import type { ListenerContext } from '../types';

export function startRideListeners(_context: ListenerContext): void {}
