import type { TFunction } from 'i18next';
import type { Offer } from '../../../platform/billing';

export function formatPrice(
  { displayPrice, period }: Offer,
  t: TFunction
): string {
  return t(`subscription.offer.price.${period}`, { amount: displayPrice });
}

/** The headline is the price, as App Review guideline 3.1.2 requires. A trial is mentioned only when `offer` has one. */
export function formatOffer(offer: Offer | undefined, t: TFunction) {
  if (!offer) {
    return {
      headline: t('subscription.offer.unpricedHeadline'),
      summary: t('subscription.offer.unpricedSummary'),
      purchaseLabel: t('subscription.offer.loading'),
    };
  }
  const { trialDayCount } = offer;
  return {
    headline: formatPrice(offer, t),
    summary: trialDayCount
      ? t('subscription.offer.trialSummary', { count: trialDayCount })
      : t('subscription.offer.paidSummary'),
    purchaseLabel: t(
      trialDayCount
        ? 'subscription.offer.startTrial'
        : 'subscription.offer.subscribe'
    ),
  };
}
