import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CATEGORY_ICONS } from '../../../components/icons/categoryIcons';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { radii, spacing } from '../../../theme/metrics';

const CATEGORIES = ['cafe', 'supermarket', 'pharmacy', 'bus_stop'] as const;

export function CategoryShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useAccessibility();

  return (
    <View style={!isNarrow && styles.row}>
      {CATEGORIES.map(category => {
        const query = t(`navigate.home.categories.${category}`);
        return (
          <Touchable
            key={category}
            role="button"
            aria-label={t('navigate.home.findNearby', { query })}
            onPress={() => navigation.navigate('Search', { query })}
            style={[styles.shortcut, isNarrow && styles.wideShortcut]}
          >
            <IconTile icon={CATEGORY_ICONS[category]} />
            <AppText variant="label">{query}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  shortcut: {
    flexGrow: 1,
    minWidth: '25%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  wideShortcut: { flexDirection: 'row', gap: spacing.md },
});
