// Prints the URL of a dev API on a new database. When standard input closes, it drops the database and exits.

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { dropDatabase, getSiblingDatabaseUrl } from './api/localDatabase';
import { startDevApi } from './api/startDevApi';

const databaseUrl = getSiblingDatabaseUrl(
  `shoreline_test_${randomUUID().slice(0, 8)}`
);
const api = await startDevApi({ port: 0, databaseUrl });
console.log(api.url);

await once(process.stdin.resume(), 'end');
await api.close();
await dropDatabase(databaseUrl);
