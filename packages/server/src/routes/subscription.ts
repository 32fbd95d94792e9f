import { receiptSchema, subscriptionSchema } from '@shoreline/shared';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import type { Services } from '../services/createServices';

export function createSubscriptionEndpoints({
  subscriptions,
}: Services): Endpoint[] {
  return [
    defineEndpoint(
      {
        method: 'get',
        path: '/subscription',
        summary: 'Get the subscription, querying the store after its expiry',
        response: subscriptionSchema,
      },
      ({ session }) => subscriptions.getSubscription(session.userId)
    ),
    defineEndpoint(
      {
        method: 'post',
        path: '/subscription/receipts',
        summary: 'Validate a purchased or restored receipt with its store',
        body: receiptSchema,
        response: subscriptionSchema,
      },
      ({ session, body }) => subscriptions.submitReceipt(session.userId, body)
    ),
  ];
}
