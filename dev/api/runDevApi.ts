import { exitWithError } from '../exitWithError';
import { getDatabaseUrl } from './localDatabase';
import type { LoopbackServer } from './loopbackServer';
import { startDevApi } from './startDevApi';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const DEFAULT_PORT = 3000;

/** Starts the dev API on PORT and prints its URL and logins. On failure it prints one message and exits. */
export async function runDevApi(): Promise<LoopbackServer> {
  const api = await startDevApi({
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    databaseUrl: getDatabaseUrl(),
  }).catch(exitWithError);
  const emails = TEST_LOGINS.map(({ email }) => email).join(', ');
  console.log(`API: ${api.url}`);
  console.log(`Test logins: ${emails} (password ${TEST_PASSWORD})`);
  return api;
}
