import { useNavigation } from '@react-navigation/native';
import { categoryGroupSchema } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectExploreCategories } from '../../store/features/explore/selectors';
import { setExploreCategory } from '../../store/features/explore/thunks';
import { spacing } from '../../theme/metrics';

function CategoryChips() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedGroups = useAppSelector(selectExploreCategories);

  const chips = categoryGroupSchema.options.map(group => {
    const isSelected = selectedGroups.includes(group);
    return (
      <FilterChip
        key={group}
        label={t(`categories.groups.${group}`)}
        isSelected={isSelected}
        onToggle={() => dispatch(setExploreCategory(group, !isSelected))}
      />
    );
  });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {chips}
    </ScrollView>
  );
}

function CategoriesLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectedCount = useAppSelector(selectExploreCategories).length;
  const totalCount = categoryGroupSchema.options.length;
  return (
    <ListGroup>
      <ListRow
        title={t('explore.filter.title')}
        subtitle={t('explore.filter.summary', { selectedCount, totalCount })}
        hasChevron
        onPress={() => navigation.navigate('ExploreCategories')}
      />
    </ListGroup>
  );
}

/** With a screen reader or large text, one link replaces the chips, which would be seven stops before the list. */
export function CategoryFilter() {
  const { isLargeText, isScreenReaderEnabled } = useAccessibility();
  return isLargeText || isScreenReaderEnabled ? (
    <CategoriesLink />
  ) : (
    <CategoryChips />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
