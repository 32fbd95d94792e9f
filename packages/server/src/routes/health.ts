import { z } from 'zod';
import { ApiError } from '../ApiError';
import { definePublicEndpoint, type Endpoint } from '../http/endpoint';
import type { Services } from '../services/createServices';

export function createHealthEndpoints({ regions }: Services): Endpoint[] {
  return [
    definePublicEndpoint(
      {
        method: 'get',
        path: '/health',
        summary: 'Check that the database answers and a region exists',
        response: z.object({ status: z.literal('ok') }),
      },
      async () => {
        const importedRegions = await regions.listRegions().catch(() => {
          throw new ApiError(
            'service_unavailable',
            'The database does not answer'
          );
        });
        if (importedRegions.length === 0) {
          throw new ApiError(
            'service_unavailable',
            'No region is imported. Run npm run region:import'
          );
        }
        return { status: 'ok' as const };
      }
    ),
    definePublicEndpoint(
      {
        method: 'head',
        path: '/reachability',
        summary: "Answer the phone's connectivity probe",
      },
      async () => {}
    ),
  ];
}
