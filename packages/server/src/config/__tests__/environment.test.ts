import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeReceipt } from '@shoreline/dev/api/fakeReceipt';
import { afterAll, expect, it } from 'vitest';
import { createCertificateChain } from '../../services/subscriptions/__tests__/appleCertificates';
import { parseConfig } from '../environment';
import { createProductionDependencies } from '../productionDependencies';

const keyDirectory = mkdtempSync(path.join(tmpdir(), 'shoreline-keys-'));
afterAll(() => rmSync(keyDirectory, { recursive: true }));

function writeKeyFile(fileName: string, content: string | Buffer): string {
  const filePath = path.join(keyDirectory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

const { leaf, root } = createCertificateChain();
const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/unused',
  TRUSTED_PROXY_COUNT: '1',
  SMTP_HOST: '127.0.0.1',
  MAIL_FROM: 'no-reply@shoreline.test',
};
const ALL_VARIABLES = {
  ...REQUIRED_VARIABLES,
  SMTP_USER: 'shoreline',
  SMTP_PASSWORD: 'smtp-password',
  APPLE_BUNDLE_ID: 'app.shoreline',
  APPLE_APP_ID: '1234',
  APPLE_ISSUER_ID: 'issuer',
  APPLE_KEY_ID: 'key',
  APPLE_PRIVATE_KEY_PATH: writeKeyFile('key.p8', leaf.privateKey),
  APPLE_ROOT_CERTIFICATE_PATH: writeKeyFile('root.cer', root.der),
  GOOGLE_PLAY_PACKAGE_NAME: 'app.shoreline',
  GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: writeKeyFile(
    'account.json',
    JSON.stringify({ client_email: 'play@shoreline.test', private_key: 'key' })
  ),
};

it('treats a store with only blank settings as not configured', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, APPLE_KEY_ID: ' ' });

  expect(config).toMatchObject({ apple: undefined, google: undefined });
});

it('reads the key files of both stores', () => {
  expect(parseConfig(ALL_VARIABLES)).toMatchObject({
    apple: { privateKey: leaf.privateKey, rootCertificate: root.der },
    google: { clientEmail: 'play@shoreline.test' },
  });
});

it.each(Object.keys(ALL_VARIABLES))('names a missing %s', name => {
  expect(() => parseConfig({ ...ALL_VARIABLES, [name]: '' })).toThrow(
    `${name}: is required`
  );
});

it.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/shoreline'],
  ['PORT', '70000'],
  ['REGION_THREAD_COUNT', '-1'],
  ['MAIL_FROM', 'Shoreline'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['NODE_TLS_REJECT_UNAUTHORIZED', '0'],
  ['APPLE_PRIVATE_KEY_PATH', path.join(keyDirectory, 'missing.p8')],
  ['APPLE_ROOT_CERTIFICATE_PATH', ALL_VARIABLES.APPLE_PRIVATE_KEY_PATH],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT_PATH', ALL_VARIABLES.APPLE_PRIVATE_KEY_PATH],
])('names an invalid or unsafe %s', (name, value) => {
  expect(() => parseConfig({ ...ALL_VARIABLES, [name]: value })).toThrow(name);
});

it('builds an App Store verifier that rejects a fake receipt', async () => {
  const { receiptVerifiers } = createProductionDependencies(
    parseConfig(ALL_VARIABLES)
  );
  const { token } = createFakeReceipt({
    platform: 'ios',
    userId: crypto.randomUUID(),
  });

  await expect(
    receiptVerifiers.ios?.verifyReceipt(token)
  ).rejects.toMatchObject({ code: 'invalid_receipt' });
});
