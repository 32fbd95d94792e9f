import {
  getSiblingDatabaseUrl,
  prepareDatabase,
} from '@shoreline/dev/api/localDatabase';
import { exitWithError } from '@shoreline/dev/exitWithError';

/** Without PostgreSQL, ends the run with one message instead of one for each test file. */
export default async function checkDatabaseServer(): Promise<void> {
  await prepareDatabase(getSiblingDatabaseUrl('postgres')).catch(exitWithError);
}
