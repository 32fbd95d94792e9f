import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { RetryButton } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { SelectableCard } from '../../../components/SelectableCard';
import { joinSentences } from '../../../domain/speech/speechText';
import { useNarration } from '../../../hooks/store/useNarration';
import type { Offer } from '../../../platform/billing';
import { BillingNotice } from './BillingNotice';
import { FeatureList } from './FeatureList';
import { formatOffer, formatPrice } from './formatOffer';
import { LegalLinks } from './LegalLinks';
import { PlanCard } from './PlanCard';
import { useBilling, useStoreName } from './useBilling';
import { useOffers } from './useOffers';

interface OfferViewProps {
  isExpired: boolean;
  onSkip?: () => void;
}

interface PlanChoiceProps {
  offers: Offer[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function PlanChoice({ offers, selectedIndex, onSelect }: PlanChoiceProps) {
  const { t } = useTranslation();
  if (offers.length < 2) return null;

  return offers.map((offer, index) => (
    <SelectableCard
      key={offer.period}
      title={t(`subscription.offer.plans.${offer.period}`)}
      subtitle={formatPrice(offer, t)}
      isSelected={index === selectedIndex}
      onSelect={() => onSelect(index)}
    />
  ));
}

export function OfferView({ isExpired, onSkip }: OfferViewProps) {
  const { t } = useTranslation();
  const store = useStoreName();
  const billing = useBilling();
  const { offers, reloadOffers } = useOffers();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const isFirstUse = onSkip !== undefined;
  const isStoreUnreachable = offers?.length === 0;
  const noticeName =
    billing.noticeName ?? (isStoreUnreachable ? 'storeUnreachable' : null);
  const offer = offers?.at(selectedIndex);
  const { headline, summary, purchaseLabel } = formatOffer(offer, t);
  useNarration(isFirstUse && offer ? summary : null, headline);

  const footer = (
    <>
      <BillingNotice name={noticeName} />
      {isStoreUnreachable ? (
        <RetryButton onPress={reloadOffers} />
      ) : (
        <Button
          label={purchaseLabel}
          hint={joinSentences([headline, summary])}
          isLoading={billing.isPurchasing || !offer}
          isDisabled={noticeName === 'unconfirmed'}
          onPress={() => offer && billing.startPurchase(offer)}
        />
      )}
      <ButtonRow weights={[3, 2]}>
        <Button variant="plain" {...billing.restoreAction} />
        {isFirstUse && (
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
      header={isFirstUse ? 'none' : 'back'}
      title={t('subscription.title')}
      footer={footer}
    >
      <PlanCard
        caption={isExpired ? t('subscription.headlines.expired') : undefined}
        headline={headline}
        summary={summary}
        isScreenHeading={isFirstUse}
      />
      <PlanChoice
        offers={offers ?? []}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <FeatureList />
      <AppText variant="secondary">
        {t('subscription.terms', { store })} {t('subscription.features.free')}
      </AppText>
      <LegalLinks />
    </Screen>
  );
}
