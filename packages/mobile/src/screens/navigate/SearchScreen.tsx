import { MAX_SEARCH_QUERY_LENGTH } from '@shoreline/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LocationNotice,
  useHasLocation,
} from '../../components/connected/LocationNotice';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAccessibility } from '../../context/AccessibilityContext';
import { filterPlacesByName } from '../../domain/places/placeLists';
import type { ScreenProps } from '../../navigation/types';
import { DictateButton } from './search/DictateButton';
import { PlaceList } from './search/PlaceList';
import { RecentDestinations } from './search/RecentDestinations';
import { SearchResults } from './search/SearchResults';
import { usePlaceSearch } from './search/usePlaceSearch';
import { useSavedDestinations } from './useSavedDestinations';

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { isLargeText } = useAccessibility();
  const hasLocation = useHasLocation();
  const [text, setText] = useState(route.params?.query ?? '');
  const query = text.trim();
  const { isPending, submitQuery } = usePlaceSearch(query);
  // Read once, so that saving a result does not move its row to the other list.
  const [savedPlaces] = useState(useSavedDestinations());
  const savedMatches = filterPlacesByName(savedPlaces, query);

  return (
    <Screen
      title={t('navigate.search.title')}
      headerAction={<DictateButton onDictate={setText} />}
      headerContent={
        <SearchField
          label={t('navigate.search.field')}
          placeholder={t(
            isLargeText
              ? 'navigate.home.whereTo'
              : 'navigate.search.placeholder'
          )}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          autoFocus={!route.params}
          value={text}
          onChangeText={setText}
          onSubmit={submitQuery}
        />
      }
    >
      <LocationNotice isCompact={query === '' || savedMatches.length > 0} />
      <PlaceList
        heading={t('navigate.search.savedHeading')}
        places={savedMatches}
      />
      {query === '' && <RecentDestinations />}
      {query !== '' && hasLocation && (
        <SearchResults
          query={query}
          isPending={isPending}
          savedMatches={savedMatches}
          onRetry={submitQuery}
          onClear={() => setText('')}
        />
      )}
    </Screen>
  );
}
