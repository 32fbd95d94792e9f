import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../components/Icon';
import { usePlatform } from '../../context/PlatformContext';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  isConsentRequired,
  type PermissionName,
} from '../../platform/permissions';
import { selectPermissionRemedy } from '../../store/core/permissions/selectors';
import { selectPermissionStatus } from '../../store/core/permissions/slice';
import { resolvePermissionRefusal } from '../../store/core/permissions/thunks';

const PERMISSION_ICONS: Record<PermissionName, IconComponent> = {
  location: MapPin,
  backgroundLocation: LocateFixed,
  microphone: Mic,
  bluetooth: Bluetooth,
  notifications: Bell,
  accessibilityService: PersonStanding,
};

/** What first use and the Permissions screen both show about the permission `name`. */
export function usePermission(name: PermissionName) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { crashReporter, deviceInfo } = usePlatform();
  const status = useAppSelector(state => selectPermissionStatus(state, name));
  const remedy = useAppSelector(state => selectPermissionRemedy(state, name));
  const textKey =
    status === 'approximate' && name === 'location'
      ? 'approximateLocation'
      : name;

  return {
    status,
    remedy,
    icon: PERMISSION_ICONS[name],
    title: t(`permissions.${name}.title`),
    reason: t(`permissions.${name}.reason`),
    limitTitle: t(`permissions.${textKey}.limitTitle`),
    limit: t(`permissions.${textKey}.limit`),
    settingsStep: t(`permissions.${textKey}.settingsStep.${deviceInfo.os}`),
    isConsentRequired: isConsentRequired(name, deviceInfo.os),
    applyRemedy: () =>
      dispatch(resolvePermissionRefusal(name)).catch(crashReporter.reportError),
  };
}
