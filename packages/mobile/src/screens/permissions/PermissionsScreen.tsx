import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { usePlatform } from '../../context/PlatformContext';
import { useAppSelector } from '../../hooks/store';
import { PERMISSION_NAMES } from '../../platform/permissions';
import { selectPermissionStatus } from '../../store/core/permissions/slice';
import { PermissionRow } from './PermissionRow';

export function PermissionsScreen() {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const supportedNames = useAppSelector(
    state =>
      PERMISSION_NAMES.filter(
        name => selectPermissionStatus(state, name) !== 'unsupported'
      ),
    shallowEqual
  );

  return (
    <Screen title={t('permissions.title')}>
      <ListGroup>
        {supportedNames.map(name => (
          <PermissionRow key={name} name={name} />
        ))}
      </ListGroup>
      <Button
        variant="secondary"
        label={t('common.openSettings')}
        onPress={() => void permissions.openSettings()}
      />
    </Screen>
  );
}
