import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import type { ScreenProps } from '../../navigation/types';
import { selectRecentDestinations } from '../../store/features/recents/slice';
import { openRouteOptions } from '../../store/features/routeOptions/thunks';
import { CategoryGrid } from './search/CategoryGrid';
import { PlaceList } from './search/PlaceList';
import { PlaceSearch } from './search/PlaceSearch';

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText } = useAccessibility();
  const recentPlaces = useAppSelector(selectRecentDestinations);
  const [text, setText] = useState(route.params?.query ?? '');
  return (
    <PlaceSearch
      title={t('navigate.search.title')}
      field={{
        label: t('navigate.search.field'),
        placeholder: t(
          isLargeText ? 'navigate.home.whereTo' : 'navigate.search.placeholder'
        ),
        autoFocus: !route.params,
        value: text,
        onChangeText: setText,
      }}
      onChoose={place => void dispatch(openRouteOptions(place))}
    >
      <PlaceList
        isCompact
        heading={t('navigate.search.recentHeading')}
        places={recentPlaces}
      />
      <CategoryGrid onChoose={setText} />
    </PlaceSearch>
  );
}
