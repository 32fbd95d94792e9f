import { z } from 'zod';
import { timestampSchema } from './primitives';

export const subscriptionStatusSchema = z.enum([
  'none',
  'trial',
  'active',
  'grace',
  'expired',
]);
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

export const storePlatformSchema = z.enum(['ios', 'android']);
export type StorePlatform = z.infer<typeof storePlatformSchema>;

export const SUBSCRIPTION_PRODUCT_ID = 'app.shoreline.monthly';

export const subscriptionSchema = z.object({
  userId: z.string(),
  status: subscriptionStatusSchema,
  productId: z.string().nullable(),
  trialEndsAt: timestampSchema.nullable(),
  expiresAt: timestampSchema.nullable(),
  platform: storePlatformSchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const receiptSchema = z.object({
  platform: storePlatformSchema,
  /** The StoreKit transaction JWS, or the Play purchase token. */
  token: z
    .string()
    .max(16_384)
    .regex(/^[!-~]+$/, 'must be printable ASCII without spaces'),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Returns true when `status` allows guidance, Explore, rides and the voice assistant to start. */
export function isEntitled(status: SubscriptionStatus): boolean {
  return status === 'trial' || status === 'active' || status === 'grace';
}
