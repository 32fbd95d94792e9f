import type { Endpoint } from '../http/endpoint';
import type { Services } from '../services/createServices';

export function createAccountEndpoints(_services: Services): Endpoint[] {
  return [];
}
