import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppSelector } from '../../../hooks/store';
import { useJourneyStart } from '../../../hooks/store/useJourneyDialogs';
import { selectIsLoadingRoutes } from '../../../store/features/routeOptions/slice';
import { startSelectedRoute } from '../../../store/workflows/journey/startSelectedRoute';

/** Starts the selected route. It asks first when that would end a journey in progress. */
export function StartButton() {
  const { t } = useTranslation();
  const startJourney = useJourneyStart();
  const isLoading = useAppSelector(selectIsLoadingRoutes);
  return (
    <Button
      icon={Navigation}
      label={t('navigate.routes.start')}
      isLoading={isLoading}
      onPress={() => startJourney(startSelectedRoute())}
    />
  );
}
