import type { TFunction } from 'i18next';
import { joinSentences } from '../../../domain/speech/speechText';
import type { Offer } from '../../../platform/billing';

export function formatPrice(
  { displayPrice, period }: Offer,
  t: TFunction
): string {
  return t(`subscription.offer.price.${period}`, { amount: displayPrice });
}

/** Mentions a trial only when `offer` has one. */
export function formatOffer(
  offer: Offer | undefined,
  isExpired: boolean,
  t: TFunction
) {
  if (offer?.trialDayCount) {
    const trialText = t('subscription.offer.trialHeadline', {
      count: offer.trialDayCount,
    });
    const priceText = t('subscription.offer.trialSummary', {
      price: formatPrice(offer, t),
    });
    return {
      headline: isExpired ? t('subscription.headlines.expired') : trialText,
      summary: isExpired ? joinSentences([trialText, priceText]) : priceText,
      purchaseLabel: t('subscription.offer.startTrial'),
    };
  }
  return {
    headline: t(
      isExpired
        ? 'subscription.headlines.expired'
        : 'subscription.offer.paidHeadline'
    ),
    summary: offer
      ? t('subscription.offer.paidSummary', { price: formatPrice(offer, t) })
      : t('subscription.offer.unpricedSummary'),
    purchaseLabel: t(
      offer ? 'subscription.offer.subscribe' : 'subscription.offer.loading'
    ),
  };
}
