import BatteryLow from 'lucide-react-native/icons/battery-low';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { isBatteryLow } from '../../domain/cane/linkMachine';
import type { PairedCane } from '../../domain/cane/types';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useOverlays } from '../../hooks/useOverlays';
import { selectCane } from '../../store/features/cane/slice';
import {
  reconnectCane,
  testCaneVibration,
  unpairCane,
} from '../../store/features/cane/thunks';
import {
  SensitivityCard,
  StandbyCard,
  StrengthCard,
} from './CaneSettingsCards';
import { CaneStatusCard } from './CaneStatusCard';
import { useBluetoothNotice } from './useBluetoothNotice';
import { VibrationGuide } from './VibrationGuide';

function LinkBanner() {
  const { t } = useTranslation();
  const bluetoothNotice = useBluetoothNotice();
  const { status, batteryPct } = useAppSelector(selectCane);

  if (bluetoothNotice) return <Banner {...bluetoothNotice} />;
  if (status !== 'connected')
    return (
      <Banner
        title={t('cane.linkDown.title')}
        message={t('cane.linkDown.message')}
      />
    );
  if (!isBatteryLow(batteryPct)) return null;
  return (
    <Banner
      icon={BatteryLow}
      title={t('cane.lowBattery.title')}
      message={t('cane.lowBattery.message')}
    />
  );
}

function LinkButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectCane(state).status);

  return status === 'connected' ? (
    <Button
      icon={Vibrate}
      label={t('cane.testVibration')}
      onPress={() => dispatch(testCaneVibration())}
    />
  ) : (
    <Button
      icon={RotateCw}
      label={t(
        status === 'disconnected'
          ? 'cane.reconnect'
          : 'cane.badges.reconnecting'
      )}
      isLoading={status !== 'disconnected'}
      onPress={() => dispatch(reconnectCane())}
    />
  );
}

function UnpairRow({ name }: { name: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showConfirmDialog } = useOverlays();

  function confirmUnpairing() {
    showConfirmDialog({
      title: t('cane.unpairDialog.title', { name }),
      message: t('cane.unpairDialog.message'),
      confirmLabel: t('cane.unpairDialog.confirm'),
      isDestructive: true,
      onConfirm: () => dispatch(unpairCane()),
    });
  }

  return (
    <ListGroup>
      <ListRow
        icon={Unlink}
        title={t('cane.unpair')}
        isDestructive
        onPress={confirmUnpairing}
      />
    </ListGroup>
  );
}

export function PairedCaneView({ device }: { device: PairedCane }) {
  const { t } = useTranslation();
  const isBluetoothAvailable = !useBluetoothNotice();
  return (
    <Screen
      title={t('cane.title')}
      pinnedAction={isBluetoothAvailable && <LinkButton />}
    >
      <CaneStatusCard device={device} />
      <LinkBanner />
      <StrengthCard />
      <SensitivityCard />
      <StandbyCard />
      <VibrationGuide />
      <UnpairRow name={device.name} />
    </Screen>
  );
}
