import { z } from 'zod';
import { timestampSchema } from './primitives';
import { accountSettingsSchema } from './settings';

export const userSchema = accountSettingsSchema
  .pick({ speechRate: true, verbosity: true, units: true })
  .extend({
    id: z.uuid(),
    email: z.string(),
    isEmailConfirmed: z.boolean(),
    createdAt: timestampSchema,
    locale: z.string(),
  });
export type User = z.infer<typeof userSchema>;

export const sessionResponseSchema = z.object({
  token: z.string(),
  user: userSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
