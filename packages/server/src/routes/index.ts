import type { Endpoint } from '../http/endpoint';
import type { Services } from '../services/createServices';
import { createAccountEndpoints } from './account';
import { createAuthEndpoints } from './auth';
import { createHealthEndpoints } from './health';
import { createPlaceEndpoints } from './places';
import { createRouteEndpoints } from './routes';
import { createSubscriptionEndpoints } from './subscription';
import { createSyncEndpoints } from './sync';
import { createTransitEndpoints } from './transit';
import { createVoiceEndpoints } from './voice';

export function createEndpoints(services: Services): Endpoint[] {
  return [
    ...createHealthEndpoints(services),
    ...createAuthEndpoints(services),
    ...createAccountEndpoints(services),
    ...createSubscriptionEndpoints(services),
    ...createPlaceEndpoints(services),
    ...createRouteEndpoints(services),
    ...createTransitEndpoints(services),
    ...createSyncEndpoints(services),
    ...createVoiceEndpoints(services),
  ];
}
