import { useNavigation } from '@react-navigation/native';
import { categoryGroupSchema, formatSpokenDistance } from '@shoreline/shared';
import Compass from 'lucide-react-native/icons/compass';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NEARBY_RADIUS_M } from '../../domain/explore/nearbyPlaces';
import { useAppDispatch, useFormatContext } from '../../hooks/store';
import { accountSettingsChanged } from '../../store/core/settings/slice';

/** `isFiltered` means that the category filter hides every nearby place. */
export function NoPlacesState({ isFiltered }: { isFiltered: boolean }) {
  const format = useFormatContext();
  const { t } = format;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  if (isFiltered) {
    const exploreCategories = [...categoryGroupSchema.options];
    return (
      <EmptyState
        icon={ListFilter}
        title={t('explore.filteredOut.title')}
        message={t('explore.filteredOut.message')}
      >
        <Button
          label={t('explore.filteredOut.action')}
          onPress={() =>
            dispatch(accountSettingsChanged({ exploreCategories }))
          }
        />
      </EmptyState>
    );
  }
  const distance = formatSpokenDistance(NEARBY_RADIUS_M, format);
  return (
    <EmptyState
      icon={Compass}
      title={t('explore.empty.title', { distance })}
      message={t('explore.empty.message')}
    >
      <Button
        icon={Search}
        label={t('explore.empty.action')}
        onPress={() => navigation.navigate('Search')}
      />
    </EmptyState>
  );
}
