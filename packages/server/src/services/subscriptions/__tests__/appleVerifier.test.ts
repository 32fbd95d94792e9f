import {
  APIError,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { startLoopbackServer } from '@shoreline/dev/api/loopbackServer';
import { SUBSCRIPTION_PRODUCT_ID } from '@shoreline/shared';
import express from 'express';
import { expect, it, onTestFinished } from 'vitest';
import { ApiError } from '../../../ApiError';
import { createLogger } from '../../../config/logger';
import { createAppleVerifier, type SignedEnvironment } from '../appleVerifier';
import { AppStoreClient } from '../AppStoreClient';
import { createCertificateChain, signPayload } from './appleCertificates';

const CHAIN = createCertificateChain();
const GRACE_END_MS = Date.UTC(2030, 0, 17);
const TRANSACTION = {
  bundleId: 'app.shoreline',
  environment: 'Production',
  productId: SUBSCRIPTION_PRODUCT_ID,
  originalTransactionId: '2000000001',
  appAccountToken: '7e3fb20b-4cdb-47cc-936d-99d65f608138',
  expiresDate: Date.UTC(2030, 0, 1),
};

function connectMock(
  mockUrl: string,
  environment: SignedEnvironment,
  timeoutMs: number
) {
  const { bundleId } = TRANSACTION;
  return {
    client: new AppStoreClient(
      { baseUrl: `${mockUrl}/${environment}`, timeoutMs },
      CHAIN.leaf.privateKey,
      'key',
      'issuer',
      bundleId,
      environment
    ),
    verifier: new SignedDataVerifier(
      [CHAIN.root.der],
      false,
      environment,
      bundleId,
      1
    ),
  };
}

/** Returns a verifier for an App Store that has one subscription, with `overrides` applied to TRANSACTION. */
async function startAppStoreMock({
  status = Status.ACTIVE,
  overrides = {},
  httpStatus = 200,
  errorCode = 0,
  isHung = false,
} = {}) {
  const transaction = { ...TRANSACTION, ...overrides };
  const { environment, originalTransactionId } = transaction;
  const item = {
    status,
    originalTransactionId,
    signedTransactionInfo: signPayload(transaction, CHAIN),
    signedRenewalInfo: signPayload(
      { environment, gracePeriodExpiresDate: GRACE_END_MS },
      CHAIN
    ),
  };
  const server = await startLoopbackServer(
    express().get(
      `/${environment}/inApps/v1/subscriptions/${originalTransactionId}`,
      (_request, response) => {
        if (isHung) return;
        response
          .status(httpStatus)
          .json({ errorCode, data: [{ lastTransactions: [item] }] });
      }
    )
  );
  onTestFinished(() => server.close());
  return createAppleVerifier(environment =>
    connectMock(server.url, environment, isHung ? 20 : 30_000)
  );
}

function createToken(overrides = {}, chain = CHAIN): string {
  return signPayload({ ...TRANSACTION, ...overrides }, chain);
}

it("returns the App Store's current state, not the state in the receipt", async () => {
  const renewedUntilMs = Date.UTC(2030, 1, 1);
  const verifier = await startAppStoreMock({
    overrides: { expiresDate: renewedUntilMs },
  });

  expect(await verifier.verifyReceipt(createToken())).toEqual({
    purchaseId: 'Production:2000000001',
    purchaserId: TRANSACTION.appAccountToken,
    status: 'active',
    expiresAt: new Date(renewedUntilMs),
  });
});

it('reports a free trial offer as trial', async () => {
  const verifier = await startAppStoreMock({
    overrides: { offerDiscountType: 'FREE_TRIAL' },
  });

  const { status } = await verifier.verifyReceipt(createToken());

  expect(status).toBe('trial');
});

it('reports a grace period with its end', async () => {
  const verifier = await startAppStoreMock({
    status: Status.BILLING_GRACE_PERIOD,
  });

  expect(await verifier.verifyReceipt(createToken())).toMatchObject({
    status: 'grace',
    expiresAt: new Date(GRACE_END_MS),
  });
});

it.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'] as const)(
  'reports %s as expired',
  async statusName => {
    const verifier = await startAppStoreMock({ status: Status[statusName] });

    const { status } = await verifier.verifyReceipt(createToken());

    expect(status).toBe('expired');
  }
);

it('validates a sandbox receipt with the sandbox API', async () => {
  const overrides = { environment: 'Sandbox' };
  const verifier = await startAppStoreMock({ overrides });

  const { purchaseId } = await verifier.verifyReceipt(createToken(overrides));

  expect(purchaseId).toBe('Sandbox:2000000001');
});

it.each([
  ['is not a JWS', 'text'],
  ['has no signature', createToken().replace(/[^.]+$/, '')],
  ['has an untrusted root', createToken({}, createCertificateChain())],
  ['is for another app', createToken({ bundleId: 'app.other' })],
  ['is for another product', createToken({ productId: 'other' })],
  ['comes from Xcode', createToken({ environment: 'Xcode' })],
  ['comes from local testing', createToken({ environment: 'LocalTesting' })],
])('rejects a receipt that %s', async (_description, token) => {
  const verifier = await startAppStoreMock();

  await expect(verifier.verifyReceipt(token)).rejects.toMatchObject({
    code: 'invalid_receipt',
  });
});

it('rejects a transaction that the App Store does not have', async () => {
  const verifier = await startAppStoreMock({
    httpStatus: 404,
    errorCode: APIError.TRANSACTION_ID_NOT_FOUND,
  });

  await expect(verifier.verifyReceipt(createToken())).rejects.toMatchObject({
    code: 'invalid_receipt',
  });
});

it.each([
  { httpStatus: 401 },
  { httpStatus: 429 },
  { httpStatus: 500 },
  { httpStatus: 404, errorCode: APIError.APP_NOT_FOUND_RETRYABLE },
  { isHung: true },
])('does not treat %j as an invalid receipt', async options => {
  const verifier = await startAppStoreMock(options);

  await expect(
    verifier.verifyReceipt(createToken())
  ).rejects.not.toBeInstanceOf(ApiError);
});

it('throws an error whose log entry has the HTTP status', async () => {
  const verifier = await startAppStoreMock({ httpStatus: 401 });
  const logLines: string[] = [];
  const logger = createLogger('error', { write: line => logLines.push(line) });

  await verifier
    .verifyReceipt(createToken())
    .catch(error => logger.error({ err: error }, 'Failed'));

  expect(JSON.parse(logLines[0]).err.status).toBe(401);
});
