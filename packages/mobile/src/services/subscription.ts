import type { Subscription } from '@shoreline/shared';
import type { HttpClient } from './httpClient';

export async function fetchSubscription(
  http: HttpClient
): Promise<Subscription> {
  const { data } = await http.get<Subscription>('/subscription');
  return data;
}
