import {
  formatRouteTitle,
  formatWrittenDuration,
  type Route,
} from '@shoreline/shared';
import {
  formatRouteSubtitle,
  formatSpokenRoute,
} from '../../../domain/routes/formatRouteOptions';
import { useAppSelector, useFormatContext } from '../../../hooks/store';
import { selectWallTimeMs } from '../../../store/core/device/slice';

/** Returns the text of a route's card. */
export function useRouteText(route: Route) {
  const context = useFormatContext();
  return {
    title: formatRouteTitle(route, context),
    subtitle: formatRouteSubtitle(route, context),
    value: formatWrittenDuration(route.durationSec, context.t),
    summary: useAppSelector(state =>
      formatSpokenRoute(route, selectWallTimeMs(state), context)
    ),
  };
}
