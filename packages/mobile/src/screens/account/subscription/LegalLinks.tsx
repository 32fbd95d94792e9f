import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { usePlatform } from '../../../context/PlatformContext';
import type { LegalUrls } from '../../../platform/system';
import { spacing, targets } from '../../../theme/metrics';

function LegalLink({ name }: { name: keyof LegalUrls }) {
  const { t } = useTranslation();
  const { crashReporter, legalUrls, links } = usePlatform();
  const url = legalUrls[name];
  const label = t(`subscription.legal.${name}`);
  if (!url) return null;

  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => void links.openUrl(url).catch(crashReporter.reportError)}
      style={styles.link}
    >
      <AppText variant="secondary" color="primary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function LegalLinks() {
  return (
    <View style={styles.row}>
      <LegalLink name="termsOfUse" />
      <LegalLink name="privacyPolicy" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  link: { minHeight: targets.minimum, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
