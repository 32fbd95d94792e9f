import type { Route } from '@shoreline/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { HERE_AND_NOW } from '../../../domain/routes/types';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useJourneyStart } from '../../../hooks/store/useJourneyDialogs';
import {
  selectIsLoadingRoutes,
  selectIsPreview,
} from '../../../store/features/routeOptions/slice';
import { changeTripPlan } from '../../../store/features/routeOptions/thunks';
import { startSelectedRoute } from '../../../store/workflows/journey/startSelectedRoute';
import { useRouteText } from './useRouteText';

/**
 * Starts `route`, the selected one. It asks first when that would end a journey in progress.
 * For a route that starts elsewhere or later, it offers routes from here instead.
 */
export function StartButton({ route }: { route: Route }) {
  const { t } = useTranslation();
  const startJourney = useJourneyStart();
  const isLoading = useAppSelector(selectIsLoadingRoutes);
  const { summary } = useRouteText(route);
  const dispatch = useAppDispatch();
  const isPreview = useAppSelector(selectIsPreview);
  if (isPreview) {
    return (
      <Button
        variant="secondary"
        label={t('navigate.routes.fromHereNow')}
        onPress={() => dispatch(changeTripPlan(HERE_AND_NOW))}
      />
    );
  }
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
