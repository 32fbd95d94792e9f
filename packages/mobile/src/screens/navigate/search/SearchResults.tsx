import type { Place, PlaceSearchResponse } from '@shoreline/shared';
import Info from 'lucide-react-native/icons/info';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorState, RetryButton } from '../../../components/ErrorState';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { joinSpokenParts } from '../../../components/SpokenGroup';
import { formatHouseNumberNotice } from '../../../domain/places/formatPlaces';
import { excludePlaces } from '../../../domain/places/placeLists';
import { useAppSelector, useFormatContext } from '../../../hooks/store';
import { useDeferredAnnouncement } from '../../../hooks/useAnnouncement';
import { selectIsOnline } from '../../../store/core/device/slice';
import { selectSearch } from '../../../store/features/search/slice';
import { OfflineResults } from './OfflineResults';
import { PlaceList } from './PlaceList';
import { SearchNotice } from './SearchNotice';

interface SearchResultsProps {
  query: string;
  isPending: boolean;
  /** The saved places that are listed above the results. */
  savedMatches: Place[];
  onRetry: () => void;
  onClear: () => void;
}

function PlaceMatches({
  response,
  query,
  isPending,
  savedMatches,
  onClear,
}: SearchResultsProps & { response: PlaceSearchResponse }) {
  const context = useFormatContext();
  const { t } = context;
  const places = excludePlaces(response.places, savedMatches);
  const notice = formatHouseNumberNotice(response, context);
  const heading = t('navigate.search.resultCount', { count: places.length });
  const summary = joinSpokenParts([
    savedMatches.length > 0
      ? t('navigate.search.savedCount', { count: savedMatches.length })
      : null,
    places.length > 0 ? heading : null,
    notice,
  ]);
  useDeferredAnnouncement(isPending ? null : summary);

  if (places.length + savedMatches.length > 0) {
    return (
      <>
        {notice && <Banner tone="primary" icon={Info} title={notice} />}
        <PlaceList heading={heading} places={places} />
      </>
    );
  }
  if (isPending) return <SkeletonRows />;
  return (
    <SearchNotice name="noResults" icon={SearchX} query={query}>
      <Button label={t('navigate.search.newSearch')} onPress={onClear} />
    </SearchNotice>
  );
}

/** The previous results stay while a query is extended or shortened, so the list does not flicker. */
function isQueryRefinement(query: string, previousQuery: string): boolean {
  return query.startsWith(previousQuery) || previousQuery.startsWith(query);
}

export function SearchResults(props: SearchResultsProps) {
  const { query, isPending, onRetry } = props;
  const { result, errorCode: lastErrorCode } = useAppSelector(selectSearch);
  const isOnline = useAppSelector(selectIsOnline);
  const errorCode = isPending ? null : lastErrorCode;

  if (!isOnline || errorCode === 'offline')
    return <OfflineResults onRetry={onRetry} />;
  if (errorCode === 'outside_coverage') {
    return (
      <SearchNotice name="outsideCoverage" icon={MapPinOff} tone="warning">
        <RetryButton onPress={onRetry} />
      </SearchNotice>
    );
  }
  if (errorCode) return <ErrorState onRetry={onRetry} />;
  if (!result || !isQueryRefinement(query, result.query))
    return <SkeletonRows />;
  return <PlaceMatches {...props} response={result.data} />;
}
