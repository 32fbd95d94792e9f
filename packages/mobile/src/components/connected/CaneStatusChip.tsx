import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatCaneStatus } from '../../domain/cane/formatCaneStatus';
import { isBatteryLow } from '../../domain/cane/linkMachine';
import { useAppSelector } from '../../hooks/store';
import { selectCane } from '../../store/features/cane/slice';
import type { RootState } from '../../store/types';
import { spacing, targets } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { Chip } from '../Chip';
import { CaneIcon } from '../icons/customIcons';
import { Touchable } from '../Touchable';

function selectTone(state: RootState): Tone {
  const { device, status, batteryPct } = selectCane(state);
  if (!device) return 'neutral';
  return status === 'connected' && !isBatteryLow(batteryPct)
    ? 'success'
    : 'warning';
}

export function CaneStatusChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = useAppSelector(state => formatCaneStatus(selectCane(state), t));
  const tone = useAppSelector(selectTone);

  return (
    <Touchable
      role="button"
      aria-label={label}
      accessibilityHint={t('cane.openHint')}
      onPress={() => navigation.navigate('Cane')}
      style={styles.target}
    >
      <Chip icon={CaneIcon} label={label} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: targets.minimum,
    justifyContent: 'center',
    // The target is taller than the chip, and extends into the gaps around it.
    paddingVertical: spacing.sm,
    marginVertical: -spacing.sm,
  },
});
