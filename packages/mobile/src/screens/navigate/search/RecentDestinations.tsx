import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useAppSelector } from '../../../hooks/store';
import { selectRecentDestinations } from '../../../store/features/recents/slice';
import { PlaceList } from './PlaceList';

export function RecentDestinations() {
  const { t } = useTranslation();
  const places = useAppSelector(selectRecentDestinations);
  if (places.length > 0)
    return (
      <PlaceList heading={t('navigate.search.recentHeading')} places={places} />
    );
  return (
    <EmptyState
      icon={Search}
      title={t('navigate.search.intro.title')}
      message={t('navigate.search.intro.message')}
    />
  );
}
