// Prints the URL of a dev API on a new database. When standard input closes, it drops the database and exits.
// An optional argument is the path of a gzipped SQL dump to restore first.

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  dropDatabase,
  getSiblingDatabaseUrl,
  restoreDatabase,
} from './api/localDatabase';
import { startDevApi } from './api/startDevApi';

const databaseUrl = getSiblingDatabaseUrl(
  `shoreline_test_${randomUUID().slice(0, 8)}`
);
const dumpPath = process.argv.at(2);
if (dumpPath) await restoreDatabase(databaseUrl, dumpPath);
const api = await startDevApi({ port: 0, databaseUrl });
console.log(api.url);

await once(process.stdin.resume(), 'end');
await api.close();
await dropDatabase(databaseUrl);
