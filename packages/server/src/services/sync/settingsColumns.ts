import type { AccountSettings } from '@shoreline/shared';
import type { Database } from '../../db/database';
import { createUnauthorizedError } from '../auth/sessionService';

/** Also locks the user's row until the transaction ends, which serializes the account's sync requests. */
export function readSettingsForUpdate(
  db: Database,
  userId: string
): Promise<AccountSettings> {
  return db
    .selectFrom('users')
    .select([
      'speech_rate as speechRate',
      'verbosity',
      'units',
      'route_preferences as routePreferences',
      'explore_categories as exploreCategories',
    ])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createUnauthorizedError);
}

export async function writeSettings(
  db: Database,
  userId: string,
  settings: AccountSettings
): Promise<void> {
  await db
    .updateTable('users')
    .set({
      speech_rate: settings.speechRate,
      verbosity: settings.verbosity,
      units: settings.units,
      route_preferences: settings.routePreferences,
      explore_categories: settings.exploreCategories,
    })
    .where('id', '=', userId)
    .execute();
}
