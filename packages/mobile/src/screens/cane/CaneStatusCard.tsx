import { formatSpokenDuration } from '@shoreline/shared';
import type { TFunction } from 'i18next';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { joinSpokenParts } from '../../components/SpokenGroup';
import { isBatteryLow, isConnecting } from '../../domain/cane/linkMachine';
import type { PairedCane } from '../../domain/cane/types';
import { useAppSelector } from '../../hooks/store';
import { selectNowMs } from '../../store/core/device/slice';
import { selectCane } from '../../store/features/cane/slice';
import type { RootState } from '../../store/types';
import { spacing } from '../../theme/metrics';
import { CaneHero } from './CaneHero';

const DAY_MS = 24 * 60 * 60_000;

const BADGES = {
  connected: { icon: Check, tone: 'success' },
  reconnecting: { icon: RotateCw, tone: 'warning' },
  disconnected: { icon: Unlink, tone: 'danger' },
} as const;

function selectBadgeName(state: RootState): keyof typeof BADGES {
  const cane = selectCane(state);
  if (cane.status === 'connected') return 'connected';
  return isConnecting(cane) && cane.isBluetoothOn
    ? 'reconnecting'
    : 'disconnected';
}

function formatLastSeen(ageMs: number, t: TFunction): string {
  return ageMs < DAY_MS
    ? t('cane.lastSeen', { age: formatSpokenDuration(ageMs / 1000, t) })
    : t('cane.lastSeenDays', { count: Math.floor(ageMs / DAY_MS) });
}

export function CaneStatusCard({ device }: { device: PairedCane }) {
  const { t } = useTranslation();
  const badgeName = useAppSelector(selectBadgeName);
  const batteryPct = useAppSelector(state => selectCane(state).batteryPct);
  const detailText = useAppSelector(state =>
    badgeName !== 'disconnected'
      ? t('cane.firmware', { firmware: device.firmware })
      : formatLastSeen(selectNowMs(state) - device.lastSeenAtMs, t)
  );
  const badgeText = t(`cane.badges.${badgeName}`);
  const batteryText =
    batteryPct === null ? undefined : t('cane.battery', { batteryPct });

  return (
    <CaneHero
      title={device.name}
      spokenLabel={joinSpokenParts([
        device.name,
        badgeText,
        batteryText,
        detailText,
      ])}
      hasWaves={badgeName === 'connected'}
      badge={<Chip label={badgeText} {...BADGES[badgeName]} />}
    >
      {batteryText ? (
        <View style={styles.battery}>
          <Icon
            icon={isBatteryLow(batteryPct) ? BatteryLow : BatteryMedium}
            color="onHero"
            isScaled
          />
          <AppText variant="bodyStrong" color="onHero">
            {batteryText}
          </AppText>
        </View>
      ) : null}
      <AppText variant="secondary" color="onHeroSecondary">
        {detailText}
      </AppText>
    </CaneHero>
  );
}

const styles = StyleSheet.create({
  battery: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
