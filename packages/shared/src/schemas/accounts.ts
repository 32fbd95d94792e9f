import { z } from 'zod';
import { timestampSchema } from './primitives';
import { accountSettingsSchema } from './settings';

/** RFC 5321, section 4.5.3.1.3. */
const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const ONE_TIME_CODE_LENGTH = 6;
export const ONE_TIME_CODE_LIFETIME_MIN = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .check(z.email());

/** A password that is being checked. NFKC makes it independent of the keyboard that typed it. */
export const passwordSchema = z
  .string()
  .normalize('NFKC')
  .min(1)
  .max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

/** Accepts a pasted or dictated code, such as "123 456". */
export const oneTimeCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${ONE_TIME_CODE_LENGTH}}$`),
    `must be ${ONE_TIME_CODE_LENGTH} digits`
  );

const localeSchema = z
  .string()
  .regex(/^[A-Za-z][\w-]{1,99}$/, 'must be a language tag, such as en-US')
  .default('en');

export const signUpRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  locale: localeSchema,
});
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const codeRequestSchema = z.object({
  email: emailSchema,
  purpose: z.enum(['sign_in', 'password_reset']).default('sign_in'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeSignInRequestSchema = z.object({
  email: emailSchema,
  code: oneTimeCodeSchema,
  locale: localeSchema,
});
export type CodeSignInRequest = z.infer<typeof codeSignInRequestSchema>;

export const passwordResetRequestSchema = z.object({
  email: emailSchema,
  code: oneTimeCodeSchema,
  password: newPasswordSchema,
});
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;

export const passwordChangeRequestSchema = z.object({
  password: newPasswordSchema,
  /** Required when the account has a password. */
  currentPassword: passwordSchema.optional(),
});
export type PasswordChangeRequest = z.infer<typeof passwordChangeRequestSchema>;

export const emailConfirmationRequestSchema = z.object({
  code: oneTimeCodeSchema,
});

export const userSchema = accountSettingsSchema
  .pick({ speechRate: true, verbosity: true, units: true })
  .extend({
    id: z.uuid(),
    email: z.string(),
    isEmailConfirmed: z.boolean(),
    hasPassword: z.boolean(),
    createdAt: timestampSchema,
    locale: z.string(),
  });
export type User = z.infer<typeof userSchema>;

export const accountResponseSchema = z.object({ user: userSchema });
export type AccountResponse = z.infer<typeof accountResponseSchema>;

export const sessionResponseSchema = z.object({
  token: z.string(),
  user: userSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

export const codeSignInResponseSchema = sessionResponseSchema.extend({
  /** True when this sign-in removed the password of an unconfirmed account. */
  needsNewPassword: z.boolean(),
  /** True when this sign-in created the account. */
  isNewAccount: z.boolean(),
});
export type CodeSignInResponse = z.infer<typeof codeSignInResponseSchema>;

export const accountStatusRequestSchema = z.object({
  userId: userSchema.shape.id,
});

export const accountStatusResponseSchema = z.object({ isDeleted: z.boolean() });
