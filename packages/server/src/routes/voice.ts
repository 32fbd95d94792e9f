import type { Endpoint } from '../http/endpoint';

export function createVoiceEndpoints(): Endpoint[] {
  return [];
}
