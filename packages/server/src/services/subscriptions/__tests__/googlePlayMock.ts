import { randomUUID } from 'node:crypto';
import {
  androidpublisher,
  auth,
  type androidpublisher_v3,
} from '@googleapis/androidpublisher';
import { startLoopbackServer } from '@shoreline/dev/api/loopbackServer';
import { SUBSCRIPTION_PRODUCT_ID } from '@shoreline/shared';
import express from 'express';
import { DAY_MS } from '../../../../test/authFlows';
import type { Clock } from '../../../clock';
import { createGoogleVerifier } from '../googleVerifier';

const PACKAGE_NAME = 'app.shoreline';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

/** The mock's record of a purchase. Tests change it to change the next response. */
export interface MockPurchase {
  token: string;
  /** A subscription state without its `SUBSCRIPTION_STATE_` prefix. */
  state: string;
  productId: string;
  expiresAtMs: number;
  isTrial?: boolean;
  isAcknowledged?: boolean;
  purchaserId?: string;
  linkedPurchaseToken?: string;
  httpStatus: number;
  acknowledgementHttpStatus: number;
  isHung?: boolean;
  /** Replaces the JSON response. */
  body?: string;
  queryCount: number;
}

function serializePurchase(
  purchase: MockPurchase
): androidpublisher_v3.Schema$SubscriptionPurchaseV2 {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${purchase.state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: {
      obfuscatedExternalAccountId: purchase.purchaserId,
    },
    linkedPurchaseToken: purchase.linkedPurchaseToken,
    lineItems: [
      {
        productId: purchase.productId,
        expiryTime: new Date(purchase.expiresAtMs).toISOString(),
        offerPhase: purchase.isTrial ? { freeTrial: {} } : { basePrice: {} },
      },
    ],
  };
}

function createMockApp(purchaseByToken: Record<string, MockPurchase>) {
  return express()
    .get(
      `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
      ({ params }, response) => {
        const purchase = purchaseByToken[params.token];
        purchase.queryCount += 1;
        if (purchase.isHung) return;
        response
          .status(purchase.httpStatus)
          .send(purchase.body ?? serializePurchase(purchase));
      }
    )
    .post<{ token: string }>(
      `${PURCHASES_PATH}/subscriptions/${SUBSCRIPTION_PRODUCT_ID}/tokens/:token\\:acknowledge`,
      ({ params }, response) => {
        const purchase = purchaseByToken[params.token];
        purchase.isAcknowledged = purchase.acknowledgementHttpStatus === 204;
        response.status(purchase.acknowledgementHttpStatus).end();
      }
    );
}

/** Starts a loopback Google Play API and returns the real verifier connected to it. */
export async function startGooglePlayMock(clock: Clock) {
  const purchaseByToken: Record<string, MockPurchase> = {};
  const server = await startLoopbackServer(createMockApp(purchaseByToken));
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: 'mock-access-token' });
  const client = androidpublisher({
    version: 'v3',
    rootUrl: server.url,
    auth: authClient,
    retry: false,
    noProxy: [new URL(server.url)],
  });

  function addPurchase(overrides: Partial<MockPurchase> = {}): MockPurchase {
    const token = randomUUID();
    purchaseByToken[token] = {
      token,
      state: 'ACTIVE',
      productId: SUBSCRIPTION_PRODUCT_ID,
      expiresAtMs: clock.getNowMs() + 14 * DAY_MS,
      httpStatus: 200,
      acknowledgementHttpStatus: 204,
      queryCount: 0,
      ...overrides,
    };
    return purchaseByToken[token];
  }

  return {
    verifier: createGoogleVerifier(
      { client, packageName: PACKAGE_NAME },
      clock
    ),
    addPurchase,
    close: server.close,
  };
}

export type GooglePlayMock = Awaited<ReturnType<typeof startGooglePlayMock>>;
