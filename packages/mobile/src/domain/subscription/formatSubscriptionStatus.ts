import type { Subscription } from '@shoreline/shared';
import type { TFunction } from 'i18next';

/** Returns one line with no final period, such as "Trial ends January 22". */
export function formatSubscriptionStatus(
  subscription: Subscription | null,
  t: TFunction
): string {
  if (!subscription) return t('subscription.status.unknown');
  const { status, trialEndsAt, expiresAt } = subscription;
  if (status === 'trial' && trialEndsAt)
    return t('subscription.status.trialUntil', { date: new Date(trialEndsAt) });
  if (status === 'active' && expiresAt)
    return t('subscription.status.activeUntil', { date: new Date(expiresAt) });
  return t(`subscription.status.${status}`);
}
