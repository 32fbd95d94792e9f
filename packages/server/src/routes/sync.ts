import {
  savedPlacesResponseSchema,
  syncRequestSchema,
  syncResponseSchema,
} from '@shoreline/shared';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import type { Services } from '../services/createServices';

export function createSyncEndpoints({ sync }: Services): Endpoint[] {
  return [
    defineEndpoint(
      {
        method: 'get',
        path: '/saved-places',
        summary: 'List the saved places, oldest first',
        response: savedPlacesResponseSchema,
      },
      async ({ session }) => ({
        savedPlaces: await sync.listSavedPlaces(session.userId),
      })
    ),
    defineEndpoint(
      {
        method: 'post',
        path: '/sync',
        summary:
          'Apply each change once and return the saved places, recent destinations and settings',
        body: syncRequestSchema,
        response: syncResponseSchema,
      },
      ({ session, body }) => sync.syncChanges(session.userId, body.changes)
    ),
  ];
}
