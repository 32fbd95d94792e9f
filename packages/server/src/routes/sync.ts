import type { Endpoint } from '../http/endpoint';
import type { Services } from '../services/createServices';

export function createSyncEndpoints(_services: Services): Endpoint[] {
  return [];
}
