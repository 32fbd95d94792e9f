import { isEntitled } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import {
  selectIsRefreshing,
  selectRefreshErrorCode,
  selectSubscription,
} from '../../../store/features/subscription/slice';
import { refreshSubscription } from '../../../store/features/subscription/thunks';
import { OfferView } from './OfferView';
import { SubscriberView } from './SubscriberView';

interface SubscriptionPageProps {
  /** For first use. It replaces the back button. */
  onSkip?: () => void;
}

/** Shows no offer, since the user may already subscribe. */
function UnknownStatusView({ onSkip }: SubscriptionPageProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isRefreshing = useAppSelector(selectIsRefreshing);
  const errorCode = useAppSelector(selectRefreshErrorCode);

  return (
    <Screen
      header={onSkip ? 'large' : 'back'}
      title={t('subscription.title')}
      footer={
        onSkip && (
          <Button
            variant="plain"
            label={t('firstUse.notNow')}
            onPress={onSkip}
          />
        )
      }
    >
      {isRefreshing ? (
        <SkeletonRows label={t('subscription.checking')} />
      ) : (
        <ErrorState
          title={t('subscription.unknown.title')}
          isOffline={errorCode === 'offline'}
          onRetry={() => void dispatch(refreshSubscription())}
        />
      )}
    </Screen>
  );
}

export function SubscriptionPage({ onSkip }: SubscriptionPageProps) {
  const subscription = useAppSelector(selectSubscription);
  if (!subscription) return <UnknownStatusView onSkip={onSkip} />;
  if (isEntitled(subscription.status))
    return <SubscriberView subscription={subscription} />;
  return (
    <OfferView isExpired={subscription.status === 'expired'} onSkip={onSkip} />
  );
}
