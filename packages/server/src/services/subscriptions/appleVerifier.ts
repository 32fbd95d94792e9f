import {
  APIError,
  APIException,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { SUBSCRIPTION_PRODUCT_ID } from '@shoreline/shared';
import { ApiError } from '../../ApiError';
import { AppStoreClient } from './AppStoreClient';
import {
  createWrongProductError,
  parseStoreTime,
  REFUSAL_HTTP_STATUSES,
  STORE_TIMEOUT_MS,
  type ReceiptVerifier,
  type StorePurchase,
} from './receiptVerifier';

const API_URL_BY_ENVIRONMENT = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

/** These have the status of a refusal, but are temporary or concern the server's settings. */
const INCONCLUSIVE_API_ERRORS: (APIError | null)[] = [
  APIError.ACCOUNT_NOT_FOUND_RETRYABLE,
  APIError.APP_NOT_FOUND,
  APIError.APP_NOT_FOUND_RETRYABLE,
  APIError.INVALID_APP_IDENTIFIER,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND_RETRYABLE,
];

interface AppleSettings {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
}

/**
 * App Review makes sandbox purchases against the production server. The Xcode
 * and LocalTesting environments are excluded, since they skip signature checks.
 */
export type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

interface AppStoreConnection {
  client: AppStoreClient;
  verifier: SignedDataVerifier;
}

export function connectAppStore(
  settings: AppleSettings,
  environment: SignedEnvironment
): AppStoreConnection {
  const { bundleId, appAppleId, issuerId, keyId, privateKey } = settings;
  const shouldCheckRevocation = true;
  return {
    client: new AppStoreClient(
      {
        baseUrl: API_URL_BY_ENVIRONMENT[environment],
        timeoutMs: STORE_TIMEOUT_MS,
      },
      privateKey,
      keyId,
      issuerId,
      bundleId,
      environment
    ),
    verifier: new SignedDataVerifier(
      [settings.rootCertificate],
      shouldCheckRevocation,
      environment,
      bundleId,
      appAppleId
    ),
  };
}

async function decodeSubscriptionState(
  verifier: SignedDataVerifier,
  item: LastTransactionsItem
): Promise<Omit<StorePurchase, 'purchaseId'>> {
  const { status, signedTransactionInfo = '', signedRenewalInfo = '' } = item;
  const transaction = await verifier.verifyAndDecodeTransaction(
    signedTransactionInfo
  );
  const purchaserId = transaction.appAccountToken;
  if (status === Status.BILLING_GRACE_PERIOD) {
    const renewal =
      await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    const expiresAt = parseStoreTime(renewal.gracePeriodExpiresDate);
    return { status: 'grace', expiresAt, purchaserId };
  }
  const expiresAt = parseStoreTime(
    transaction.revocationDate ?? transaction.expiresDate
  );
  if (status !== Status.ACTIVE) {
    return { status: 'expired', expiresAt, purchaserId };
  }
  const isTrial =
    transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL;
  return { status: isTrial ? 'trial' : 'active', expiresAt, purchaserId };
}

function isPermanentVerificationFailure(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

/** Returns no transactions when the App Store refuses `transactionId`. */
async function fetchLastTransactions(
  client: AppStoreClient,
  transactionId: string
) {
  try {
    const { data: groups = [] } =
      await client.getAllSubscriptionStatuses(transactionId);
    return groups.flatMap(group => group.lastTransactions ?? []);
  } catch (error) {
    const isRefusal =
      error instanceof APIException &&
      REFUSAL_HTTP_STATUSES.includes(error.httpStatusCode) &&
      !INCONCLUSIVE_API_ERRORS.includes(error.apiError);
    if (isRefusal) return [];
    throw error;
  }
}

export function createAppleVerifier(
  connectEnvironment: (environment: SignedEnvironment) => AppStoreConnection
): ReceiptVerifier {
  const connections = {
    [Environment.PRODUCTION]: connectEnvironment(Environment.PRODUCTION),
    [Environment.SANDBOX]: connectEnvironment(Environment.SANDBOX),
  };

  /** Returns the purchase id of `token`, as `ENVIRONMENT:ORIGINAL_TRANSACTION_ID`. */
  async function decodePurchaseId(token: string): Promise<string> {
    for (const [environment, { verifier }] of Object.entries(connections)) {
      try {
        const { productId, originalTransactionId } =
          await verifier.verifyAndDecodeTransaction(token);
        if (productId !== SUBSCRIPTION_PRODUCT_ID)
          throw createWrongProductError();
        return `${environment}:${originalTransactionId}`;
      } catch (error) {
        if (!isPermanentVerificationFailure(error)) throw error;
      }
    }
    throw new ApiError(
      'invalid_receipt',
      'token is not a transaction that the App Store signed for this app'
    );
  }

  async function fetchPurchase(purchaseId: string): Promise<StorePurchase> {
    const [environment, transactionId] = purchaseId.split(':');
    const { client, verifier } = connections[environment as SignedEnvironment];
    const item = (await fetchLastTransactions(client, transactionId)).find(
      ({ originalTransactionId }) => originalTransactionId === transactionId
    );
    if (!item) {
      throw new ApiError(
        'invalid_receipt',
        'The App Store has no subscription for token'
      );
    }
    return { purchaseId, ...(await decodeSubscriptionState(verifier, item)) };
  }

  return {
    verifyReceipt: async token => fetchPurchase(await decodePurchaseId(token)),
    fetchPurchase,
  };
}
