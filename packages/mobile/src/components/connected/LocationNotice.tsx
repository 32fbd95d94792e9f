import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { usePermissionRequest } from '../../hooks/store/usePermissionRequest';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectLastFix } from '../../store/core/device/slice';
import {
  selectIsPermissionGranted,
  selectPermissionStatus,
} from '../../store/core/permissions/slice';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { joinSpokenParts } from '../SpokenGroup';

/** Returns false exactly when LocationNotice has something to show. */
export function useHasLocation(): boolean {
  return useAppSelector(
    state =>
      selectIsPermissionGranted(state, 'location') &&
      selectLastFix(state) !== null
  );
}

function useNoticeContent() {
  const { t } = useTranslation();
  const requestLocation = usePermissionRequest('location');
  const status = useAppSelector(state =>
    selectPermissionStatus(state, 'location')
  );

  if (status === 'granted') {
    return {
      icon: LocateFixed,
      tone: 'primary',
      title: t('navigate.location.waiting.title'),
      message: t('navigate.location.waiting.message'),
      action: undefined,
    } as const;
  }
  const cause = status === 'approximate' ? 'approximate' : 'refused';
  return {
    icon: LocateOff,
    tone: 'warning',
    title: t(`navigate.location.${cause}.title`),
    message: t(`navigate.location.${cause}.message`),
    action: {
      label: t(status === 'denied' ? 'common.continue' : 'common.openSettings'),
      onPress: requestLocation,
    },
  } as const;
}

/** Shows why location is unavailable, with the corrective action. With `isCompact`, it is a banner instead of a full screen. */
export function LocationNotice({ isCompact = false }: { isCompact?: boolean }) {
  const hasLocation = useHasLocation();
  const { action, ...content } = useNoticeContent();
  useAnnouncement(
    hasLocation ? null : joinSpokenParts([content.title, content.message])
  );

  if (hasLocation) return null;
  if (isCompact) return <Banner {...content} action={action} />;
  return (
    <EmptyState {...content}>{action && <Button {...action} />}</EmptyState>
  );
}
