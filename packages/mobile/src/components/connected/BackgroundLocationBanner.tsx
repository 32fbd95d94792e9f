import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { usePermissionRequest } from '../../hooks/store/usePermissionRequest';
import { selectPermissionRemedy } from '../../store/core/permissions/selectors';
import { Banner } from '../Banner';

/** Lists the features that need background location. It renders nothing once that permission is granted. */
export function BackgroundLocationBanner({ title }: { title: string }) {
  const { t } = useTranslation();
  const onPress = usePermissionRequest('backgroundLocation');
  const remedy = useAppSelector(state =>
    selectPermissionRemedy(state, 'backgroundLocation')
  );
  if (!remedy) return null;

  const label = t(
    remedy === 'prompt' ? 'common.continue' : 'common.openSettings'
  );
  const action = { label, onPress };
  return (
    <Banner icon={LockKeyhole} title={title} action={action} isAnnounced />
  );
}
