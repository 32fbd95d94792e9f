import {
  addOpenNow,
  hasOpenNow,
  removeOpenNow,
  type Place,
  type PlaceSearchResponse,
} from '@shoreline/shared';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/ChipRow';
import { ErrorState, RetryButton } from '../../../components/ErrorState';
import { FilterChip } from '../../../components/FilterChip';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { joinSpokenParts } from '../../../components/SpokenGroup';
import {
  formatAddressNotice,
  formatOpenNowNotice,
} from '../../../domain/places/formatPlaces';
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
  onChangeQuery: (query: string) => void;
}

function PlaceMatches({
  response,
  query,
  isPending,
  savedMatches,
  onChangeQuery,
}: SearchResultsProps & { response: PlaceSearchResponse }) {
  const context = useFormatContext();
  const { t } = context;
  const places = excludePlaces(response.places, savedMatches);
  const notice = formatAddressNotice(response, context);
  const isOpenNow = hasOpenNow(query);
  const openNowNotice =
    isOpenNow && !isPending && places.length > 0
      ? formatOpenNowNotice(response, context)
      : null;
  const toggleOpenNow = () =>
    onChangeQuery(isOpenNow ? removeOpenNow(query) : addOpenNow(query));
  const heading = t('navigate.search.resultCount', { count: places.length });
  const summary = joinSpokenParts([
    savedMatches.length > 0
      ? t('navigate.search.savedCount', { count: savedMatches.length })
      : null,
    places.length > 0 ? heading : null,
    notice,
    openNowNotice,
  ]);
  useDeferredAnnouncement(isPending ? null : summary);

  if (places.length + savedMatches.length > 0) {
    return (
      <>
        {notice && <Banner tone="primary" icon={Info} title={notice} />}
        {(isOpenNow || response.places.some(({ schedule }) => schedule)) && (
          <ChipRow>
            <FilterChip
              label={t('place.openNow.filter')}
              isSelected={isOpenNow}
              onToggle={toggleOpenNow}
            />
          </ChipRow>
        )}
        {openNowNotice ? (
          <AppText variant="secondary">{openNowNotice}</AppText>
        ) : null}
        <PlaceList
          heading={heading}
          places={places}
          showsEveryStatus={isOpenNow}
        />
      </>
    );
  }
  if (isPending) return <SkeletonRows />;
  if (response.hasClosedMatches) {
    return (
      <SearchNotice name="allClosed" icon={Clock} query={removeOpenNow(query)}>
        <Button label={t('place.openNow.showClosed')} onPress={toggleOpenNow} />
      </SearchNotice>
    );
  }
  return (
    <SearchNotice name="noResults" icon={SearchX} query={query}>
      <Button
        label={t('navigate.search.newSearch')}
        onPress={() => onChangeQuery('')}
      />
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
