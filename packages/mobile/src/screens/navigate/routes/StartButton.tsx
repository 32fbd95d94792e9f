import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useOverlays } from '../../../hooks/useOverlays';
import { selectIsJourneyActive } from '../../../store/journey/slice';
import { selectIsLoadingRoutes } from '../../../store/routeOptions/slice';
import { startSelectedRoute } from '../../../store/routeOptions/thunks';

/** Starts the selected route. It asks first when that would end a journey in progress. */
export function StartButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showConfirmDialog } = useOverlays();
  const isLoading = useAppSelector(selectIsLoadingRoutes);
  const isJourneyActive = useAppSelector(selectIsJourneyActive);
  const startRoute = () => void dispatch(startSelectedRoute());

  function confirmStart() {
    showConfirmDialog({
      title: t('navigate.routes.replaceJourney.title'),
      message: t('navigate.routes.replaceJourney.message'),
      confirmLabel: t('navigate.routes.replaceJourney.confirm'),
      onConfirm: startRoute,
    });
  }

  return (
    <Button
      icon={Navigation}
      label={t('navigate.routes.start')}
      isLoading={isLoading}
      onPress={isJourneyActive ? confirmStart : startRoute}
    />
  );
}
