import type { Subscription } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { createAppTranslator } from '../../../i18n';
import { formatSubscriptionStatus } from '../formatSubscriptionStatus';

const { t } = createAppTranslator();
const END_TIME = new Date(2027, 0, 22, 23, 30).toISOString();
const NO_SUBSCRIPTION: Subscription = {
  userId: 'user',
  status: 'none',
  productId: null,
  trialEndsAt: null,
  expiresAt: null,
  platform: null,
};

describe('formatSubscriptionStatus', () => {
  it.each<[Partial<Subscription>, string]>([
    [{ status: 'none' }, 'Not subscribed'],
    [{ status: 'trial', trialEndsAt: END_TIME }, 'Trial ends January 22'],
    [{ status: 'trial' }, 'Free trial'],
    [{ status: 'active', expiresAt: END_TIME }, 'Paid until January 22, 2027'],
    [{ status: 'grace' }, 'Payment needs attention'],
    [{ status: 'expired' }, 'Subscription ended'],
  ])('formats %o as "%s"', (fields, expectedText) => {
    expect(formatSubscriptionStatus({ ...NO_SUBSCRIPTION, ...fields }, t)).toBe(
      expectedText
    );
  });

  it('does not report an unknown status as unsubscribed', () => {
    expect(formatSubscriptionStatus(null, t)).toBe('Not checked yet');
  });
});
