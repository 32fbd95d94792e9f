import type { Route } from '@shoreline/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppSelector } from '../../../hooks/store';
import { useJourneyStart } from '../../../hooks/store/useJourneyDialogs';
import { selectIsLoadingRoutes } from '../../../store/features/routeOptions/slice';
import { startSelectedRoute } from '../../../store/workflows/journey/startSelectedRoute';
import { useRouteText } from './useRouteText';

/** Starts `route`, the selected one. It asks first when that would end a journey in progress. */
export function StartButton({ route }: { route: Route }) {
  const { t } = useTranslation();
  const startJourney = useJourneyStart();
  const isLoading = useAppSelector(selectIsLoadingRoutes);
  const { summary } = useRouteText(route);
  return (
    <Button
      icon={Navigation}
      label={t('navigate.routes.start')}
      hint={summary}
      isLoading={isLoading}
      onPress={() => startJourney(startSelectedRoute())}
    />
  );
}
