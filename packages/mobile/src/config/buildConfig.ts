// Validates the values of packages/mobile/.env, which are compiled into the app.

import type { StorePlatform } from '@shoreline/shared';
import { z } from 'zod';

export interface BuildConfig {
  /** Has no trailing slash. */
  apiUrl: string;
  hasMapsKey: Record<StorePlatform, boolean>;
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

export function parseBuildConfig(
  variables: object,
  { isRelease }: { isRelease: boolean }
): BuildConfig {
  const schema = z.object({
    API_URL: isRelease ? httpsUrlSchema : httpUrlSchema,
    GOOGLE_MAPS_ANDROID_KEY: z.string().optional(),
    GOOGLE_MAPS_IOS_KEY: z.string().optional(),
    SENTRY_DSN: z.preprocess(value => value || null, httpsUrlSchema.nullable()),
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
    sentryDsn: data.SENTRY_DSN,
  };
}
