import type { Subscription } from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { formatSubscriptionStatus } from '../../../domain/subscription/formatSubscriptionStatus';
import { BillingNotice } from './BillingNotice';
import { FeatureList } from './FeatureList';
import { LegalLinks } from './LegalLinks';
import { PlanCard } from './PlanCard';
import { useBilling } from './useBilling';
import { useManagement } from './useManagement';

function formatPlan(subscription: Subscription, store: string, t: TFunction) {
  if (subscription.status === 'grace') {
    return {
      headline: t('subscription.grace.title'),
      summary: t('subscription.grace.message', { store }),
    };
  }
  const planName = subscription.status === 'trial' ? 'trial' : 'paid';
  return {
    headline: t(`subscription.headlines.${planName}`),
    summary: formatSubscriptionStatus(subscription, t),
  };
}

export function SubscriberView({
  subscription,
}: {
  subscription: Subscription;
}) {
  const { t } = useTranslation();
  const { noticeName, restoreAction } = useBilling();
  const { store, manageAction } = useManagement();

  return (
    <Screen
      title={t('subscription.title')}
      footer={
        <>
          <BillingNotice name={noticeName} />
          <Button
            {...manageAction}
            hint={t('subscription.manageHint', { store })}
          />
          <Button variant="plain" {...restoreAction} />
        </>
      }
    >
      <PlanCard {...formatPlan(subscription, store, t)} />
      <FeatureList />
      <AppText variant="secondary">
        {t('subscription.terms', { store })}
      </AppText>
      <LegalLinks />
    </Screen>
  );
}
