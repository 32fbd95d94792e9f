import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useAppSelector } from '../../hooks/store';
import { selectIsPermissionGranted } from '../../store/core/permissions/slice';
import { Banner } from '../Banner';

/** Lists the features that need background location. It renders nothing once that permission is granted. */
export function BackgroundLocationBanner({ title }: { title: string }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const isGranted = useAppSelector(state =>
    selectIsPermissionGranted(state, 'backgroundLocation')
  );
  if (isGranted) return null;

  const action = {
    label: t('common.openSettings'),
    onPress: () => void permissions.openSettings(),
  };
  return (
    <Banner icon={LockKeyhole} title={title} action={action} isAnnounced />
  );
}
