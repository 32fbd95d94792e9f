import type { Subscription } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { formatSubscriptionStatus } from '../../../domain/subscription/formatSubscriptionStatus';
import { BillingNotice } from './BillingNotice';
import { FeatureList } from './FeatureList';
import { PlanCard } from './PlanCard';
import { useBilling } from './useBilling';
import { useManagement } from './useManagement';

export function SubscriberView({
  subscription,
}: {
  subscription: Subscription;
}) {
  const { t } = useTranslation();
  const { noticeName, restoreAction } = useBilling();
  const { store, manageAction } = useManagement();
  const { status } = subscription;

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
      {status === 'grace' && (
        <Banner
          title={t('subscription.grace.title')}
          message={t('subscription.grace.message', { store })}
        />
      )}
      <PlanCard
        headline={t(
          status === 'trial'
            ? 'subscription.headlines.trial'
            : 'subscription.headlines.paid'
        )}
        summary={formatSubscriptionStatus(subscription, t)}
      />
      <FeatureList />
      <AppText variant="secondary">
        {t('subscription.terms', { store })}
      </AppText>
    </Screen>
  );
}
