import { useEffect, useState } from 'react';
import { usePlatform } from '../../../context/PlatformContext';
import { useAppSelector } from '../../../hooks/store';
import type { Offer } from '../../../platform/billing';
import { selectIsOnline } from '../../../store/core/device/slice';

/** `offers` is null while loading, and empty when the store is unreachable or has none. */
export function useOffers() {
  const { billing } = usePlatform();
  const isOnline = useAppSelector(selectIsOnline);
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    billing
      .getOffers()
      .then(setOffers, () => setOffers(loadedOffers => loadedOffers ?? []));
  }, [billing, isOnline, retryCount]);

  function reloadOffers(): void {
    setOffers(null);
    setRetryCount(retryCount + 1);
  }

  return { offers, reloadOffers };
}
