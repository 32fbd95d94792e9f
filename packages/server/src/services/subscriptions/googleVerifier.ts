import {
  androidpublisher,
  auth,
  type androidpublisher_v3,
} from '@googleapis/androidpublisher';
import {
  isEntitled,
  SUBSCRIPTION_PRODUCT_ID,
  type SubscriptionStatus,
} from '@shoreline/shared';
import { z } from 'zod';
import { ApiError } from '../../ApiError';
import type { Clock } from '../../clock';
import {
  createWrongProductError,
  parseStoreTime,
  REFUSAL_HTTP_STATUSES,
  STORE_TIMEOUT_MS,
  type ReceiptVerifier,
  type StorePurchase,
} from './receiptVerifier';

/** Google Play discards a token 60 days after its subscription expires. */
const DISCARDED_TOKEN_HTTP_STATUS = 410;

type PlaySubscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

interface GoogleSettings {
  packageName: string;
  clientEmail: string;
  privateKey: string;
}

interface GooglePlayConnection {
  client: androidpublisher_v3.Androidpublisher;
  packageName: string;
}

export function connectGooglePlay(
  settings: GoogleSettings
): GooglePlayConnection {
  const client = androidpublisher({
    version: 'v3',
    timeout: STORE_TIMEOUT_MS,
    auth: new auth.JWT({
      email: settings.clientEmail,
      key: settings.privateKey,
      scopes: 'https://www.googleapis.com/auth/androidpublisher',
    }),
  });
  return { client, packageName: settings.packageName };
}

function getStatus(
  { subscriptionState }: PlaySubscription,
  { offerPhase, expiryTime }: LineItem,
  nowMs: number
): SubscriptionStatus {
  const entitledStatus = offerPhase?.freeTrial ? 'trial' : 'active';
  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return entitledStatus;
    case 'SUBSCRIPTION_STATE_CANCELED':
      return expiryTime && Date.parse(expiryTime) > nowMs
        ? entitledStatus
        : 'expired';
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'grace';
    case 'SUBSCRIPTION_STATE_PENDING':
    case 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED':
      return 'none';
    default:
      return 'expired';
  }
}

/** A response with status 200 whose body is not a subscription, such as a proxy's HTML page. */
class UnexpectedStoreResponseError extends Error {}

/** The response of a failed request, as the client attaches it to its error. */
const failureSchema = z.object({
  status: z.number(),
  response: z.object({
    data: z.unknown(),
    config: z.object({ url: z.coerce.string() }),
  }),
});

/** Returns 0 unless the purchases API sent the response. The sign-in service also uses 400, and a proxy sends HTML. */
function getApiStatus(error: unknown): number {
  const { data: failure } = failureSchema.safeParse(error);
  if (!failure) return 0;
  const { data: body, config } = failure.response;
  const isHtml = typeof body === 'string' && body.trimStart().startsWith('<');
  return !isHtml && config.url.includes('/purchases/') ? failure.status : 0;
}

export function createGoogleVerifier(
  { client, packageName }: GooglePlayConnection,
  clock: Clock
): ReceiptVerifier {
  const { subscriptions, subscriptionsv2 } = client.purchases;

  /** Returns null when Google Play has discarded `token`. */
  async function fetchSubscription(token: string) {
    try {
      const { data } = await subscriptionsv2.get({ packageName, token });
      if (data.subscriptionState) return data;
      throw new UnexpectedStoreResponseError('subscriptionState is missing');
    } catch (error) {
      const httpStatus = getApiStatus(error);
      if (httpStatus === DISCARDED_TOKEN_HTTP_STATUS) return null;
      if (!REFUSAL_HTTP_STATUSES.includes(httpStatus)) throw error;
      throw new ApiError(
        'invalid_receipt',
        'Google Play has no subscription for token'
      );
    }
  }

  async function fetchPurchase(token: string): Promise<StorePurchase> {
    const subscription = await fetchSubscription(token);
    if (!subscription) {
      return { purchaseId: token, status: 'expired', expiresAt: null };
    }
    const lineItem = subscription.lineItems?.find(
      ({ productId }) => productId === SUBSCRIPTION_PRODUCT_ID
    );
    if (!lineItem) throw createWrongProductError();
    const status = getStatus(subscription, lineItem, clock.getNowMs());
    const purchase: StorePurchase = {
      purchaseId: token,
      status,
      expiresAt: parseStoreTime(lineItem.expiryTime),
      purchaserId:
        subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
        undefined,
    };
    // An unpaid purchase replaces nothing and cannot be acknowledged.
    if (!isEntitled(status)) return purchase;

    purchase.replacedPurchaseId = subscription.linkedPurchaseToken ?? undefined;
    if (subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      purchase.acknowledgePurchase = () =>
        subscriptions.acknowledge({
          packageName,
          subscriptionId: SUBSCRIPTION_PRODUCT_ID,
          token,
        });
    }
    return purchase;
  }

  return { verifyReceipt: fetchPurchase, fetchPurchase };
}
