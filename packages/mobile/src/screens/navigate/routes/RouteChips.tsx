import {
  countSignalCrossings,
  formatCrossingSummary,
  type Route,
} from '@shoreline/shared';
import Footprints from 'lucide-react-native/icons/footprints';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import {
  CrossingIcon,
  StairsIcon,
} from '../../../components/icons/customIcons';
import { formatRouteStairs } from '../../../domain/routes/formatRouteOptions';
import { useAppSelector, useFormatContext } from '../../../hooks/store';
import { selectAccountSettings } from '../../../store/core/settings/slice';
import { RideSummary } from './RideSummary';

/** The loudspeaker is shown only when every signal is audible. */
function getCrossingStyle(route: Route) {
  const { crossingCount, crossingCountByControl } = route;
  if (crossingCount === 0) return { icon: CrossingIcon } as const;
  if (countSignalCrossings(route) < crossingCount)
    return { icon: TriangleAlert, tone: 'warning' } as const;
  const isEveryCrossingAudible =
    crossingCountByControl.audible_signal === crossingCount;
  return {
    icon: isEveryCrossingAudible ? Volume2 : CrossingIcon,
    tone: 'success',
  } as const;
}

export function RouteChips({ route }: { route: Route }) {
  const context = useFormatContext();
  const { avoidStairs } = useAppSelector(
    selectAccountSettings
  ).routePreferences;
  return (
    <>
      {route.hasTransit && <RideSummary route={route} />}
      <ChipRow>
        <Chip
          {...getCrossingStyle(route)}
          label={formatCrossingSummary(route, context)}
        />
        <Chip
          icon={StairsIcon}
          tone={avoidStairs && route.stairsCount > 0 ? 'warning' : 'neutral'}
          label={formatRouteStairs(route, context)}
        />
        {!route.hasTransit && (
          <Chip
            icon={Footprints}
            label={context.t('navigate.routes.walkOnly')}
          />
        )}
      </ChipRow>
    </>
  );
}
