import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectLastFix } from '../../store/core/device/slice';
import {
  selectIsPermissionGranted,
  selectPermissionStatus,
} from '../../store/core/permissions/slice';
import { requestPermission } from '../../store/core/permissions/thunks';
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
  const { permissions } = usePlatform();
  const dispatch = useAppDispatch();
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
    action:
      status === 'denied'
        ? {
            label: t('navigate.location.allow'),
            onPress: () => void dispatch(requestPermission('location')),
          }
        : {
            label: t('common.openSettings'),
            onPress: () => void permissions.openSettings(),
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
