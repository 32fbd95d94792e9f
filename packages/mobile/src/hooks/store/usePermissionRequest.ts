import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import {
  isConsentRequired,
  type PermissionName,
} from '../../platform/permissions';
import { resolvePermissionRefusal } from '../../store/core/permissions/thunks';
import { useOverlays } from '../useOverlays';
import { useAppDispatch } from '.';

/** Returns the handler of a control that leads to the permission `name`. */
export function usePermissionRequest(name: PermissionName): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { crashReporter, deviceInfo, permissions } = usePlatform();
  const { showConfirmDialog } = useOverlays();
  const { os } = deviceInfo;

  /** Android reveals a blocked permission only through a request that shows no prompt. */
  function offerSettings(blockedName: PermissionName | null): void {
    if (!blockedName || os !== 'android') return;
    showConfirmDialog({
      title: t(`permissions.${blockedName}.limitTitle`),
      message: t(`permissions.${blockedName}.settingsStep.android`),
      confirmLabel: t('common.openSettings'),
      onConfirm: () => void permissions.openSettings(),
    });
  }

  function startRequest(): void {
    dispatch(resolvePermissionRefusal(name)).then(
      offerSettings,
      crashReporter.reportError
    );
  }

  function showDisclosure(): void {
    showConfirmDialog({
      title: t(`permissions.${name}.title`),
      message: `${t(`permissions.${name}.reason`)}\n\n${t(`permissions.${name}.settingsStep.${os}`)}`,
      confirmLabel: t('permissions.agree'),
      onConfirm: startRequest,
    });
  }

  return isConsentRequired(name, os) ? showDisclosure : startRequest;
}
