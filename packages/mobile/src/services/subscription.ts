import type { Receipt, Subscription } from '@shoreline/shared';
import type { HttpClient } from './httpClient';

export async function fetchSubscription(
  http: HttpClient
): Promise<Subscription> {
  const { data } = await http.get<Subscription>('/subscription');
  return data;
}

export async function sendReceipt(
  http: HttpClient,
  receipt: Receipt
): Promise<Subscription> {
  const { data } = await http.post<Subscription>(
    '/subscription/receipts',
    receipt
  );
  return data;
}
