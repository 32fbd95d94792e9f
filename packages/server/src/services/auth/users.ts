import { getDefaultAccountSettings, type User } from '@shoreline/shared';
import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../db/database';
import type { AccountTables } from '../../db/tables/accounts';

export type UserRow = Selectable<AccountTables['users']>;

export function createUserRow(
  email: string,
  locale: string,
  nowMs: number
): Insertable<AccountTables['users']> {
  const settings = getDefaultAccountSettings(locale);
  return {
    email,
    is_email_confirmed: false,
    created_at: new Date(nowMs),
    locale,
    speech_rate: settings.speechRate,
    verbosity: settings.verbosity,
    units: settings.units,
    route_preferences: settings.routePreferences,
    explore_categories: settings.exploreCategories,
  };
}

export function selectUserByEmail(db: Database, email: string) {
  return db.selectFrom('users').selectAll().where('email', '=', email);
}

export function serializeUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    isEmailConfirmed: row.is_email_confirmed,
    hasPassword: row.password_hash !== null,
    createdAt: row.created_at.toISOString(),
    locale: row.locale,
    speechRate: row.speech_rate,
    verbosity: row.verbosity,
    units: row.units,
  };
}
