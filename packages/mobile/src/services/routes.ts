import type { Route, RouteRequest, RoutesResponse } from '@shoreline/shared';
import type { HttpClient } from './httpClient';

export async function fetchRoutes(
  http: HttpClient,
  request: RouteRequest
): Promise<Route[]> {
  const { data } = await http.post<RoutesResponse>('/routes', request);
  return data.routes;
}
