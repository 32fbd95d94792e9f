import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useAppSelector } from '../../hooks/store';
import { usePermissionRequest } from '../../hooks/store/usePermissionRequest';
import { selectPermissionStatus } from '../../store/core/permissions/slice';
import { selectCane } from '../../store/features/cane/slice';

/** Returns why Bluetooth is unavailable and how to enable it, or null when it is available. */
export function useBluetoothNotice() {
  const { t } = useTranslation();
  const { deviceInfo } = usePlatform();
  const requestBluetooth = usePermissionRequest('bluetooth');
  const status = useAppSelector(state =>
    selectPermissionStatus(state, 'bluetooth')
  );
  const isBluetoothOn = useAppSelector(
    state => selectCane(state).isBluetoothOn
  );

  if (status === 'granted') {
    if (isBluetoothOn) return null;
    // The app's own settings page has no Bluetooth switch.
    return {
      icon: BluetoothOff,
      title: t('cane.bluetooth.off.title'),
      message: t('cane.bluetooth.off.message'),
      action: undefined,
    };
  }
  const canRequest = status === 'denied';
  return {
    icon: BluetoothOff,
    title: t('cane.bluetooth.refused.title'),
    message: t(
      `cane.bluetooth.refused.${canRequest ? 'request' : deviceInfo.os}`
    ),
    action: {
      label: t(canRequest ? 'common.continue' : 'common.openSettings'),
      onPress: requestBluetooth,
    },
  };
}
