import type { Endpoint } from '../http/endpoint';
import type { Services } from '../services/createServices';

export function createTransitEndpoints(_services: Services): Endpoint[] {
  return [];
}
