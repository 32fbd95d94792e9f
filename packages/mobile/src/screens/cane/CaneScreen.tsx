import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { scanCleared, selectCane } from '../../store/features/cane/slice';
import { PairedCaneView } from './PairedCaneView';
import { PairingView } from './PairingView';
import { useBluetoothNotice } from './useBluetoothNotice';

/** Announces each change of `isPaired`, but not its value on entry. */
function usePairingAnnouncement(isPaired: boolean): void {
  const { t } = useTranslation();
  const [wasPairedOnEntry] = useState(isPaired);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && isPaired !== wasPairedOnEntry) setHasChanged(true);
  const text = t(isPaired ? 'cane.status.connected' : 'cane.unpaired');
  useAnnouncement(hasChanged ? text : null);
}

export function CaneScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const device = useAppSelector(state => selectCane(state).device);
  const bluetoothNotice = useBluetoothNotice();
  usePairingAnnouncement(device !== null);
  useEffect(() => () => void dispatch(scanCleared()), [dispatch]);

  if (device) return <PairedCaneView device={device} />;
  if (!bluetoothNotice) return <PairingView />;
  const { action, ...content } = bluetoothNotice;
  return (
    <Screen title={t('cane.title')} footer={action && <Button {...action} />}>
      <EmptyState tone="warning" {...content} />
    </Screen>
  );
}
