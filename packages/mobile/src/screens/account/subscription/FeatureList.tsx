import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Compass from 'lucide-react-native/icons/compass';
import Footprints from 'lucide-react-native/icons/footprints';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { SpokenGroup } from '../../../components/SpokenGroup';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { spacing } from '../../../theme/metrics';

const FEATURES = [
  { name: 'guidance', icon: Footprints },
  { name: 'rides', icon: Bell },
  { name: 'explore', icon: Compass },
  { name: 'voice', icon: Mic },
] as const;

/** What a subscription includes. Its rows are denser than ListRow, so that the terms fit on the page. */
export function FeatureList() {
  const { t } = useTranslation();
  const { isLargeText } = useAccessibility();

  return (
    <ListGroup>
      {FEATURES.map(feature => {
        const name = t(`subscription.features.${feature.name}`);
        return (
          <SpokenGroup
            key={name}
            label={t('subscription.features.included', { name })}
            style={styles.row}
          >
            {!isLargeText && <IconTile icon={feature.icon} />}
            <AppText variant="headline" style={styles.name}>
              {name}
            </AppText>
            <Icon icon={Check} color="success" strokeWidth={3} isScaled />
          </SpokenGroup>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  name: { flex: 1 },
});
