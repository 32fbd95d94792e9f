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
        const thread = services.regionThreads.getThread(
          await findRegion(input)
        );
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
