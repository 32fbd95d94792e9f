import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Screen } from '../../../components/Screen';
import { SelectableCard } from '../../../components/SelectableCard';
import { BillingNotice } from './BillingNotice';
import { FeatureList } from './FeatureList';
import { formatOffer, formatPrice } from './formatOffer';
import { PlanCard } from './PlanCard';
import { useBilling, useStoreName } from './useBilling';
import { useOffers } from './useOffers';

interface OfferViewProps {
  isExpired: boolean;
  onSkip?: () => void;
}

function UnreachableStoreBanner({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const store = useStoreName();
  return (
    <Banner
      title={t('subscription.offer.unavailable', { store })}
      message={t('common.errorMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
      isAnnounced
    />
  );
}

export function OfferView({ isExpired, onSkip }: OfferViewProps) {
  const { t } = useTranslation();
  const store = useStoreName();
  const { noticeName, isPurchasing, startPurchase, restoreAction } =
    useBilling();
  const { offers, reloadOffers } = useOffers();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedOffer = offers?.at(selectedIndex);
  const { headline, summary, purchaseLabel } = formatOffer(
    selectedOffer,
    isExpired,
    t
  );

  const footer = (
    <>
      <BillingNotice name={noticeName} />
      {offers?.length === 0 ? (
        <UnreachableStoreBanner onRetry={reloadOffers} />
      ) : (
        <Button
          label={purchaseLabel}
          hint={summary}
          isLoading={isPurchasing || !selectedOffer}
          isDisabled={noticeName === 'pending' || noticeName === 'unconfirmed'}
          onPress={() => selectedOffer && startPurchase(selectedOffer)}
        />
      )}
      <ButtonRow weights={[3, 2]}>
        <Button variant="plain" {...restoreAction} />
        {onSkip && (
          <Button
            variant="plain"
            label={t('firstUse.notNow')}
            onPress={onSkip}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen
      header={onSkip ? 'none' : 'back'}
      title={t('subscription.title')}
      footer={footer}
    >
      <PlanCard
        headline={headline}
        summary={summary}
        isScreenHeading={Boolean(onSkip)}
      />
      {offers &&
        offers.length > 1 &&
        offers.map((offer, index) => (
          <SelectableCard
            key={offer.period}
            title={t(`subscription.offer.plans.${offer.period}`)}
            subtitle={formatPrice(offer, t)}
            isSelected={index === selectedIndex}
            onSelect={() => setSelectedIndex(index)}
          />
        ))}
      <FeatureList />
      <AppText variant="secondary">
        {t('subscription.terms', { store })} {t('subscription.features.free')}
      </AppText>
    </Screen>
  );
}
