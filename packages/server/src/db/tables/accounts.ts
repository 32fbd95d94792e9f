import type {
  AccountSettings,
  CodeRequest,
  RoutePreferences,
  StorePlatform,
  SubscriptionStatus,
  Units,
  Verbosity,
} from '@shoreline/shared';
import type { Generated } from 'kysely';

export type CodePurpose =
  CodeRequest['purpose'] | 'email_confirmation' | 'account_deletion';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    is_email_confirmed: boolean;
    /** Null when the account signs in by one-time code only. */
    password_hash: string | null;
    created_at: Date;
    locale: string;
    speech_rate: number;
    verbosity: Verbosity;
    units: Units;
    route_preferences: RoutePreferences;
    explore_categories: AccountSettings['exploreCategories'];
  };
  sessions: {
    id: Generated<string>;
    user_id: string;
    token_hash: string;
    expires_at: Date;
  };
  one_time_codes: {
    email_hash: string;
    purpose: CodePurpose;
    code_hash: string;
    attempt_count: number;
    expires_at: Date;
  };
  rate_limits: {
    key: string;
    points: number;
    /** Unix time in milliseconds. pg represents a bigint as a string. */
    expire: string | null;
  };
  subscriptions: {
    platform: StorePlatform;
    purchase_id: string;
    user_id: string;
    status: SubscriptionStatus;
    expires_at: Date | null;
    /** When to query the store again. Null when a newer purchase has replaced this one. */
    next_check_at: Date | null;
  };
}
