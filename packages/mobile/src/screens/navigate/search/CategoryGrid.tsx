import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CATEGORY_ICONS } from '../../../components/icons/categoryIcons';
import { IconTile } from '../../../components/IconTile';
import { SectionHeading } from '../../../components/SectionHeading';
import { Touchable } from '../../../components/Touchable';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { useTheme } from '../../../context/ThemeContext';
import { radii, spacing } from '../../../theme/metrics';

const CATEGORIES = [
  'cafe',
  'supermarket',
  'pharmacy',
  'restaurant',
  'toilets',
  'atm',
] as const;

export function CategoryGrid({
  onChoose,
}: {
  onChoose: (query: string) => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale, isNarrow } = useAccessibility();

  function chooseCategory(query: string): void {
    Keyboard.dismiss();
    onChoose(query);
  }

  return (
    <>
      <SectionHeading>{t('navigate.search.categoryHeading')}</SectionHeading>
      <View style={styles.grid}>
        {CATEGORIES.map(category => {
          const query = t(`navigate.home.categories.${category}`);
          return (
            <Touchable
              key={category}
              role="button"
              aria-label={t('navigate.home.findNearby', { query })}
              onPress={() => chooseCategory(query)}
              style={[
                styles.tile,
                (isNarrow || fontScale > 1) && styles.fullTile,
                { backgroundColor: colors.card, borderColor: colors.border },
              ]}
            >
              <IconTile icon={CATEGORY_ICONS[category]} />
              <AppText variant="bodyStrong">{query}</AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    paddingRight: 0,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  fullTile: { flexBasis: '100%' },
});
