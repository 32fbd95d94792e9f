import { useTranslation } from 'react-i18next';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useAppDispatch } from '../../hooks/store';
import type { ScreenProps } from '../../navigation/types';
import { openRouteOptions } from '../../store/features/routeOptions/thunks';
import { PlaceSearch } from './search/PlaceSearch';
import { RecentDestinations } from './search/RecentDestinations';

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText } = useAccessibility();
  return (
    <PlaceSearch
      title={t('navigate.search.title')}
      field={{
        label: t('navigate.search.field'),
        placeholder: t(
          isLargeText ? 'navigate.home.whereTo' : 'navigate.search.placeholder'
        ),
        autoFocus: !route.params,
      }}
      initialQuery={route.params?.query}
      onChoose={place => void dispatch(openRouteOptions(place))}
    >
      <RecentDestinations />
    </PlaceSearch>
  );
}
