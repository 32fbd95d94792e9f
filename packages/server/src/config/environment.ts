import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** A fault in the deployment. The entry prints its message without a stack trace. */
export class ConfigError extends Error {}

type Variables = Record<string, string | undefined>;

const portSchema = z.coerce.number().int().min(0).max(65_535);

/** Returns a schema that reads the file at a path and outputs `parseContent` of it. */
function createFileSchema<Value>(
  contentDescription: string,
  parseContent: (content: Buffer) => Value
) {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath));
    } catch {
      context.addIssue(`must be the path of ${contentDescription}`);
      return z.NEVER;
    }
  });
}

/** The settings that the dev API reads too. */
export const operationSchema = z.object({
  REGION_MEMORY_MB: z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a positive number of megabytes')
    .transform(Number)
    .optional(),
  REGION_THREAD_COUNT: z
    .string()
    .regex(/^\d\d?$/, 'must be a number of threads, from 0 to 99')
    .transform(Number)
    .optional(),
  METRICS_PORT: portSchema.optional(),
});

const serverSchema = operationSchema.extend({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  TRUSTED_PROXY_COUNT: z
    .string()
    .regex(/^[0-5]$/, 'must be the number of reverse proxies, from 0 to 5')
    .transform(Number),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  SMTP_HOST: z.string(),
  SMTP_PORT: portSchema.default(587),
  MAIL_FROM: z.email(),
  NODE_TLS_REJECT_UNAUTHORIZED: z
    .literal('1', 'must not disable certificate verification')
    .optional(),
});

const smtpAuthSchema = z
  .object({ SMTP_USER: z.string(), SMTP_PASSWORD: z.string() })
  .transform(values => ({
    user: values.SMTP_USER,
    pass: values.SMTP_PASSWORD,
  }));

const appleSchema = z
  .object({
    APPLE_BUNDLE_ID: z.string(),
    APPLE_APP_ID: z.string().regex(/^\d+$/, 'must be numeric'),
    APPLE_ISSUER_ID: z.string(),
    APPLE_KEY_ID: z.string(),
    APPLE_PRIVATE_KEY_PATH: createFileSchema('a .p8 private key', content =>
      createPrivateKey(content).export({ type: 'pkcs8', format: 'pem' })
    ),
    APPLE_ROOT_CERTIFICATE_PATH: createFileSchema(
      'an X.509 certificate',
      content => new X509Certificate(content).raw
    ),
  })
  .transform(values => ({
    bundleId: values.APPLE_BUNDLE_ID,
    appAppleId: Number(values.APPLE_APP_ID),
    issuerId: values.APPLE_ISSUER_ID,
    keyId: values.APPLE_KEY_ID,
    privateKey: values.APPLE_PRIVATE_KEY_PATH.toString(),
    rootCertificate: values.APPLE_ROOT_CERTIFICATE_PATH,
  }));

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
});

const googleSchema = z
  .object({
    GOOGLE_PLAY_PACKAGE_NAME: z.string(),
    GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: createFileSchema(
      'a service account key in JSON',
      content => serviceAccountSchema.parse(JSON.parse(content.toString()))
    ),
  })
  .transform(values => ({
    packageName: values.GOOGLE_PLAY_PACKAGE_NAME,
    clientEmail: values.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH.client_email,
    privateKey: values.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH.private_key,
  }));

const configSchema = z.object({
  server: serverSchema,
  smtpAuth: smtpAuthSchema.optional(),
  apple: appleSchema.optional(),
  google: googleSchema.optional(),
});
export type Config = z.infer<typeof configSchema>;

/** Returns undefined when no variable of an optional group is set. One set variable makes all of them required. */
function selectGroup(groupSchema: { in: z.ZodObject }, variables: Variables) {
  const names = Object.keys(groupSchema.in.shape);
  return names.some(name => name in variables) ? variables : undefined;
}

/** Throws a ConfigError that names every missing or invalid variable. A blank value counts as missing. */
export function parseConfig(environment: Variables): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim())
  );
  const result = configSchema.safeParse(
    {
      server: variables,
      smtpAuth: selectGroup(smtpAuthSchema, variables),
      apple: selectGroup(appleSchema, variables),
      google: selectGroup(googleSchema, variables),
    },
    { error: ({ input }) => (input === undefined ? 'is required' : undefined) }
  );
  if (result.success) return result.data;
  const issueLines = result.error.issues.map(
    ({ path, message }) => `  ${String(path.at(-1))}: ${message}`
  );
  throw new ConfigError(
    ['Invalid configuration (see .env.example):', ...issueLines].join('\n')
  );
}
