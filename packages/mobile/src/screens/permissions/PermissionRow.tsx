import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { joinSpokenParts } from '../../components/SpokenGroup';
import { usePermissionRequest } from '../../hooks/store/usePermissionRequest';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PermissionName } from '../../platform/permissions';
import { usePermission } from './usePermission';

export function PermissionRow({ name }: { name: PermissionName }) {
  const { t } = useTranslation();
  const requestPermission = usePermissionRequest(name);
  const { status, remedy, ...permission } = usePermission(name);
  const [wasPressed, setWasPressed] = useState(false);

  const title = t(`permissions.${name}.name`);
  const subtitle = remedy ? permission.limit : t(`permissions.${name}.use`);
  const statusText = t(
    `permissions.statuses.${status === 'granted' || status === 'approximate' ? status : 'refused'}`
  );
  useAnnouncement(
    wasPressed && !remedy ? joinSpokenParts([title, statusText]) : null
  );

  function handlePress(): void {
    setWasPressed(true);
    requestPermission();
  }

  return (
    <ListRow
      icon={permission.icon}
      title={title}
      subtitle={subtitle}
      spokenLabel={joinSpokenParts([title, statusText, subtitle])}
      hasChevron={remedy !== null}
      hint={remedy === 'settings' ? permission.settingsStep : undefined}
      onPress={remedy ? handlePress : undefined}
    >
      <Chip
        label={statusText}
        icon={remedy ? TriangleAlert : Check}
        tone={remedy ? 'warning' : 'success'}
      />
    </ListRow>
  );
}
