import { categoryGroupSchema } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { FilterChip } from '../../components/FilterChip';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAccessibility } from '../../hooks/useAccessibility';
import { selectExploreCategories } from '../../store/explore/selectors';
import { setExploreCategory } from '../../store/explore/thunks';
import { spacing } from '../../theme/metrics';

/** One scrolling row of chips. With a screen reader or large text they wrap, so that none needs a drag. */
export function CategoryFilter() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedGroups = useAppSelector(selectExploreCategories);
  const { isLargeText, isScreenReaderEnabled } = useAccessibility();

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

  if (isLargeText || isScreenReaderEnabled) return <ChipRow>{chips}</ChipRow>;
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

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
