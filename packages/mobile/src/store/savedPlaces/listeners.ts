import type { ListenerContext } from '../types';

export function startSavedPlacesListeners(_context: ListenerContext): void {}
