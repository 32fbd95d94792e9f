import {
  formatRouteTitle,
  formatWrittenDistance,
  formatWrittenDuration,
  type Route,
} from '@shoreline/shared';
import {
  formatRouteDistance,
  formatSpokenRoute,
} from '../../../domain/routes/formatRouteOptions';
import { useAppSelector, useFormatContext } from '../../../hooks/store';
import { selectWallTimeMs } from '../../../store/core/device/slice';

/** Returns the text of a route's card. */
export function useRouteText(route: Route) {
  const context = useFormatContext();
  const distance = formatWrittenDistance(route.distanceM, context);
  return {
    title: formatRouteTitle(route, context),
    subtitle: formatRouteDistance(route, distance, context),
    value: formatWrittenDuration(route.durationSec, context.t),
    summary: useAppSelector(state =>
      formatSpokenRoute(route, selectWallTimeMs(state), context)
    ),
  };
}
