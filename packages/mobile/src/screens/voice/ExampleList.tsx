import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';

export function ExampleList({ examples }: { examples: readonly string[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.heroFill }]}>
      <AppText variant="secondary" color="onHeroSecondary">
        {t('voice.examples.heading')}
      </AppText>
      {examples.map(text => (
        <AppText key={text} variant="headline" color="onHero">
          {t('voice.quotation', { text })}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
});
