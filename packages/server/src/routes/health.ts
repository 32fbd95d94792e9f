import pTimeout from 'p-timeout';
import { z } from 'zod';
import { ApiError, createDatabaseUnavailableError } from '../ApiError';
import { definePublicEndpoint, type Endpoint } from '../http/endpoint';
import type { Services } from '../services/createServices';

const DATABASE_TIMEOUT_MS = 3000;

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
        const importedRegions = await pTimeout(regions.listRegions(), {
          milliseconds: DATABASE_TIMEOUT_MS,
        }).catch(() => {
          throw createDatabaseUnavailableError();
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
