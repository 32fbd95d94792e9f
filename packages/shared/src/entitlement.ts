import type { SubscriptionStatus } from './schemas/subscription';

/** Returns true when `status` allows guidance, Explore, rides and the voice assistant to start. */
export function isEntitled(status: SubscriptionStatus): boolean {
  return status === 'trial' || status === 'active' || status === 'grace';
}
