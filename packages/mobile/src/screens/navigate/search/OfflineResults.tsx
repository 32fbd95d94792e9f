import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { RetryButton } from '../../../components/ErrorState';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { useAppSelector } from '../../../hooks/store';
import { selectIsOnline, selectNowMs } from '../../../store/core/device/slice';
import { selectSearch } from '../../../store/features/search/slice';
import { PlaceList } from './PlaceList';
import { SearchNotice } from './SearchNotice';

function ResultAge({ fetchedAtMs }: { fetchedAtMs: number }) {
  return <OfflineBanner ageMs={useAppSelector(selectNowMs) - fetchedAtMs} />;
}

/** The last results with their age. Their distances are measured again, since the user may have moved. */
export function OfflineResults({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { result } = useAppSelector(selectSearch);
  // Reconnection repeats the search automatically. An unreachable server requires a manual retry.
  const retryButton = useAppSelector(selectIsOnline) && (
    <RetryButton onPress={onRetry} />
  );

  if (!result || result.data.places.length === 0) {
    return (
      <SearchNotice name="offline" icon={WifiOff} tone="warning">
        {retryButton}
      </SearchNotice>
    );
  }
  return (
    <>
      <ResultAge fetchedAtMs={result.fetchedAtMs} />
      {retryButton}
      <PlaceList
        heading={t('navigate.search.lastResults', { query: result.query })}
        places={result.data.places.map(({ distanceM, ...place }) => place)}
      />
    </>
  );
}
