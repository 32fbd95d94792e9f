import {
  MAX_SEARCH_INPUT_LENGTH,
  parseSearchInput,
  type Place,
} from '@shoreline/shared';
import { useState, type ComponentProps, type ReactNode } from 'react';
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
import {
  LocationErrorNotice,
  SharedLocationResult,
} from './SharedLocationResult';
import { usePlaceSearch } from './usePlaceSearch';
import { useSavedDestinations } from '../useSavedDestinations';

interface PlaceSearchProps {
  title: string;
  field: Omit<ComponentProps<typeof SearchField>, 'maxLength' | 'onSubmit'>;
  onChoose: (place: Place) => void;
  /** Shown while the query is empty. */
  children: ReactNode;
}

export function PlaceSearch({
  title,
  field,
  onChoose,
  children,
}: PlaceSearchProps) {
  const { t } = useTranslation();
  const hasLocation = useHasLocation();
  const { value: text, onChangeText: setText } = field;
  const { error, location, query } = parseSearchInput(text);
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
            maxLength={MAX_SEARCH_INPUT_LENGTH}
            onSubmit={submitQuery}
          />
        }
      >
        <LocationNotice isCompact={query === '' || savedMatches.length > 0} />
        {error && <LocationErrorNotice error={error} query={query} />}
        {location && <SharedLocationResult key={text} location={location} />}
        <PlaceList
          heading={t('navigate.search.savedHeading')}
          places={savedMatches}
        />
        {text.trim() === '' && children}
        {query !== '' && hasLocation && (
          <SearchResults
            query={query}
            isPending={isPending}
            savedMatches={savedMatches}
            onRetry={submitQuery}
            onChangeQuery={setText}
          />
        )}
      </Screen>
    </ChoosePlaceContext>
  );
}
