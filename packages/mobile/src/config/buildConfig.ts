// Validates the values of packages/mobile/.env, which are compiled into the app.

import type { StorePlatform } from '@shoreline/shared';
import { z } from 'zod';
import type { LegalUrls } from '../platform/system';

export interface BuildConfig {
  /** Has no trailing slash. */
  apiUrl: string;
  hasMapsKey: Record<StorePlatform, boolean>;
  legalUrls: LegalUrls;
  sentryDsn: string | null;
}

const httpsUrlSchema = z.url({
  protocol: /^https$/,
  error: 'must be an https URL',
});
const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'must be an http or https URL',
});
const optionalUrlSchema = z.preprocess(
  value => value || null,
  httpsUrlSchema.nullable()
);

export function parseBuildConfig(
  variables: object,
  { isRelease }: { isRelease: boolean }
): BuildConfig {
  const schema = z.object({
    API_URL: isRelease ? httpsUrlSchema : httpUrlSchema,
    GOOGLE_MAPS_ANDROID_KEY: z.string().optional(),
    GOOGLE_MAPS_IOS_KEY: z.string().optional(),
    PRIVACY_POLICY_URL: isRelease ? httpsUrlSchema : optionalUrlSchema,
    SENTRY_DSN: optionalUrlSchema,
    TERMS_OF_USE_URL: isRelease ? httpsUrlSchema : optionalUrlSchema,
  });
  const { data, error } = schema.safeParse(variables);
  if (error) {
    const causes = error.issues.map(
      issue => `${issue.path.join('.')} ${issue.message}`
    );
    throw new Error(
      `Invalid build configuration: ${causes.join('; ')}. See packages/mobile/.env.example.`
    );
  }
  return {
    apiUrl: data.API_URL.replace(/\/+$/, ''),
    hasMapsKey: {
      android: Boolean(data.GOOGLE_MAPS_ANDROID_KEY),
      ios: Boolean(data.GOOGLE_MAPS_IOS_KEY),
    },
    legalUrls: {
      termsOfUse: data.TERMS_OF_USE_URL,
      privacyPolicy: data.PRIVACY_POLICY_URL,
    },
    sentryDsn: data.SENTRY_DSN,
  };
}
