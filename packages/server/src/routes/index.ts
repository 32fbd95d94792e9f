import { defineEndpoint, type Endpoint } from '../http/endpoint';
import type { Services } from '../services/createServices';
import { createAccountEndpoints } from './account';
import { createAuthEndpoints } from './auth';
import { createHealthEndpoints } from './health';
import { createRegionEndpoints } from './regionEndpoints';
import { createSubscriptionEndpoints } from './subscription';
import { createSyncEndpoints } from './sync';
import { createVoiceEndpoints } from './voice';

/** Sends each request to the thread that holds its region. */
function dispatchRegionEndpoints(services: Services): Endpoint[] {
  return createRegionEndpoints(services).map(
    ({ schemas, findRegion, handleInput }, endpointIndex) =>
      defineEndpoint(schemas, async input => {
        const region = await findRegion(input);
        const thread = region && services.regionThreads.getThread(region);
        return thread
          ? thread.forwardRequest({ endpointIndex, input })
          : handleInput(input);
      })
  );
}

export function createEndpoints(services: Services): Endpoint[] {
  return [
    ...createHealthEndpoints(services),
    ...createAuthEndpoints(services),
    ...createAccountEndpoints(services),
    ...createSubscriptionEndpoints(services),
    ...dispatchRegionEndpoints(services),
    ...createSyncEndpoints(services),
    ...createVoiceEndpoints(services),
  ];
}
