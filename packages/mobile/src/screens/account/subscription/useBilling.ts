import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../context/PlatformContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useOverlays } from '../../../hooks/useOverlays';
import type { Offer } from '../../../platform/billing';
import { selectPendingPurchaseStatus } from '../../../store/features/subscription/slice';
import {
  purchaseOffer,
  restorePurchases,
  type BillingOutcome,
} from '../../../store/features/subscription/thunks';
import type { AppThunk } from '../../../store/types';

type Operation = 'purchase' | 'restore';

export type BillingNoticeName =
  Exclude<BillingOutcome, 'purchased' | 'restored'> | 'storeUnreachable';

export function useStoreName(): string {
  const { t } = useTranslation();
  return t(`subscription.stores.${usePlatform().deviceInfo.os}`);
}

/** Runs one purchase or restore at a time. A success is a snackbar, because it can close the page. */
export function useBilling() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useOverlays();
  const pendingPurchaseStatus = useAppSelector(selectPendingPurchaseStatus);
  const [runningOperation, setRunningOperation] = useState<Operation | null>(
    null
  );
  const [noticeName, setNoticeName] = useState<BillingNoticeName | null>(null);

  async function runOperation(
    operation: Operation,
    thunk: AppThunk<Promise<BillingOutcome>>,
    successName: 'purchased' | 'trialStarted' | 'restored'
  ): Promise<void> {
    if (runningOperation) return;
    setNoticeName(null);
    setRunningOperation(operation);
    const outcome = await dispatch(thunk);
    setRunningOperation(null);
    if (outcome === 'purchased' || outcome === 'restored')
      showSnackbar({ message: t(`subscription.successes.${successName}`) });
    // The store holds these two, because a later receipt changes them.
    else if (outcome !== 'pending' && outcome !== 'unconfirmed')
      setNoticeName(outcome);
  }

  return {
    noticeName: noticeName ?? (runningOperation ? null : pendingPurchaseStatus),
    isPurchasing: runningOperation === 'purchase',
    startPurchase: (offer: Offer) =>
      void runOperation(
        'purchase',
        purchaseOffer(offer),
        offer.trialDayCount ? 'trialStarted' : 'purchased'
      ),
    restoreAction: {
      label: t('subscription.restore'),
      isLoading: runningOperation === 'restore',
      onPress: () =>
        void runOperation('restore', restorePurchases(), 'restored'),
    },
  };
}
