import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectCanReopenSteps,
  sendStationCommand,
} from '../../store/workflows/journey/stationSteps';

/** Renders nothing unless the user can still be on the steps through a station. */
export function ReopenStepsButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectCanReopenSteps)) return null;
  return (
    <Button
      variant="secondary"
      icon={ListOrdered}
      label={t('station.screen.reopen')}
      onPress={() => dispatch(sendStationCommand('reopened'))}
    />
  );
}
