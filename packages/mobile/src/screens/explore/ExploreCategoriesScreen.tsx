import { categoryGroupSchema } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { CATEGORY_GROUP_ICONS } from '../../components/icons/categoryIcons';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectExploreCategories } from '../../store/features/explore/selectors';
import { setExploreCategory } from '../../store/features/explore/thunks';

export function ExploreCategoriesScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedGroups = useAppSelector(selectExploreCategories);

  return (
    <Screen title={t('explore.categories.title')}>
      <AppText color="textSecondary">
        {t('explore.categories.introduction')}
      </AppText>
      <ListGroup>
        {categoryGroupSchema.options.map(group => (
          <SwitchRow
            key={group}
            icon={CATEGORY_GROUP_ICONS[group]}
            title={t(`categories.groups.${group}`)}
            subtitle={t(`explore.categories.examples.${group}`)}
            isOn={selectedGroups.includes(group)}
            onChange={isOn => dispatch(setExploreCategory(group, isOn))}
          />
        ))}
      </ListGroup>
      {selectedGroups.length === 0 && (
        <Banner
          title={t('explore.categories.noneSelected.title')}
          message={t('explore.categories.noneSelected.message')}
          isAnnounced
        />
      )}
    </Screen>
  );
}
