import { MAX_SEARCH_QUERY_LENGTH, type Place } from '@shoreline/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LocationNotice,
  useHasLocation,
} from '../../../components/connected/LocationNotice';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { filterPlacesByName } from '../../../domain/places/placeLists';
import { DictateButton } from './DictateButton';
import { ChoosePlaceContext, PlaceList } from './PlaceList';
import { SearchResults } from './SearchResults';
import { usePlaceSearch } from './usePlaceSearch';
import { useSavedDestinations } from '../useSavedDestinations';

interface PlaceSearchProps {
  title: string;
  field: { label: string; placeholder: string; autoFocus: boolean };
  initialQuery?: string;
  onChoose: (place: Place) => void;
  /** Shown while the query is empty. */
  children: ReactNode;
}

export function PlaceSearch({
  title,
  field,
  initialQuery = '',
  onChoose,
  children,
}: PlaceSearchProps) {
  const { t } = useTranslation();
  const hasLocation = useHasLocation();
  const [text, setText] = useState(initialQuery);
  const query = text.trim();
  const { isPending, submitQuery } = usePlaceSearch(query);
  // Read once, so that saving a result does not move its row to the other list.
  const [savedPlaces] = useState(useSavedDestinations());
  const savedMatches = filterPlacesByName(savedPlaces, query);

  return (
    <ChoosePlaceContext value={onChoose}>
      <Screen
        title={title}
        headerAction={<DictateButton onDictate={setText} />}
        headerContent={
          <SearchField
            {...field}
            maxLength={MAX_SEARCH_QUERY_LENGTH}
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
        {query === '' && children}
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
    </ChoosePlaceContext>
  );
}
