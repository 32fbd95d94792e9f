import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { RetryButton } from '../../../components/RetryButton';
import { useAppSelector } from '../../../hooks/store';
import { selectIsOnline, selectNowMs } from '../../../store/device/slice';
import { selectSearch } from '../../../store/search/slice';
import { PlaceList } from './PlaceList';
import { SearchNotice } from './SearchNotice';

function ResultAge({ fetchedAtMs }: { fetchedAtMs: number }) {
  return <OfflineBanner ageMs={useAppSelector(selectNowMs) - fetchedAtMs} />;
}

/** The last results with their age. Their distances are measured again, since the user may have moved. */
export function OfflineResults({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { result } = useAppSelector(selectSearch);
  // A phone with no network searches again by itself. An unreachable server needs a retry.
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
