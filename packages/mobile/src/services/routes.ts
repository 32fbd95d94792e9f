import {
  ROUTE_EXTENSIONS,
  type Route,
  type RouteRequest,
  type RoutesResponse,
} from '@shoreline/shared';
import type { HttpClient } from './httpClient';

export async function fetchRoutes(
  http: HttpClient,
  request: RouteRequest
): Promise<Route[]> {
  const { data } = await http.post<RoutesResponse>('/routes', {
    ...request,
    extensions: ROUTE_EXTENSIONS,
  });
  return data.routes;
}
