import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { excludePlaces } from '../../domain/places/placeLists';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectRecentDestinations } from '../../store/features/recents/slice';
import { changeTripPlan } from '../../store/features/routeOptions/thunks';
import { PlaceList } from './search/PlaceList';
import { PlaceSearch } from './search/PlaceSearch';
import { useSavedDestinations } from './useSavedDestinations';

export function RouteOriginScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const savedPlaces = useSavedDestinations();
  const recentPlaces = useAppSelector(selectRecentDestinations);
  const [text, setText] = useState('');
  return (
    <PlaceSearch
      title={t('navigate.origin.title')}
      field={{
        label: t('navigate.origin.field'),
        placeholder: t('navigate.origin.placeholder'),
        autoFocus: false,
        value: text,
        onChangeText: setText,
      }}
      onChoose={origin => dispatch(changeTripPlan({ origin }))}
    >
      <ListGroup>
        <ListRow
          icon={LocateFixed}
          title={t('navigate.origin.currentLocation')}
          onPress={() => dispatch(changeTripPlan({ origin: null }))}
        />
      </ListGroup>
      {savedPlaces.length + recentPlaces.length === 0 && (
        <EmptyState
          icon={Search}
          title={t('navigate.origin.intro')}
          message={t('navigate.search.instructions')}
        />
      )}
      <PlaceList
        heading={t('navigate.search.savedHeading')}
        places={savedPlaces}
      />
      <PlaceList
        heading={t('navigate.search.recentHeading')}
        places={excludePlaces(recentPlaces, savedPlaces)}
      />
    </PlaceSearch>
  );
}
