import type { AccountSettings } from '@shoreline/shared';
import { ApiError } from '../../ApiError';
import type { Database } from '../../db/database';

/** Also locks the user's row until the transaction ends, which serializes the account's sync requests. */
export async function readSettingsForUpdate(
  db: Database,
  userId: string
): Promise<AccountSettings> {
  const settings = await db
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
    .executeTakeFirst();
  if (!settings)
    throw new ApiError('unauthorized', `user ${userId} has been deleted`);
  return settings;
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
