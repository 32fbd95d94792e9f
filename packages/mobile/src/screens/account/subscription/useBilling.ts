import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../context/PlatformContext';
import { useAppDispatch } from '../../../hooks/store';
import { useOverlays } from '../../../hooks/useOverlays';
import type { Offer } from '../../../platform/billing';
import {
  purchaseOffer,
  restorePurchases,
  type BillingOutcome,
} from '../../../store/subscription/thunks';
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
  const [runningOperation, setRunningOperation] = useState<Operation | null>(
    null
  );
  const [noticeName, setNoticeName] = useState<BillingNoticeName | null>(null);

  async function runOperation(
    operation: Operation,
    thunk: AppThunk<Promise<BillingOutcome>>
  ): Promise<void> {
    if (runningOperation) return;
    setNoticeName(null);
    setRunningOperation(operation);
    const outcome = await dispatch(thunk);
    setRunningOperation(null);
    if (outcome === 'purchased' || outcome === 'restored')
      showSnackbar({ message: t(`subscription.successes.${outcome}`) });
    else setNoticeName(outcome);
  }

  return {
    noticeName,
    isPurchasing: runningOperation === 'purchase',
    startPurchase: (offer: Offer) =>
      void runOperation('purchase', purchaseOffer(offer)),
    restoreAction: {
      label: t('subscription.restore'),
      isLoading: runningOperation === 'restore',
      onPress: () => void runOperation('restore', restorePurchases()),
    },
  };
}
