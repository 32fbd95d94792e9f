import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Banner } from '../../../components/Banner';
import { formatRouteError } from '../../../domain/routes/formatRouteOptions';
import { isRideMissed } from '../../../domain/routes/rideTiming';
import { hasLeftOrigin } from '../../../domain/routes/staleness';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../../hooks/store';
import {
  selectCurrentFix,
  selectWallTimeMs,
} from '../../../store/core/device/slice';
import {
  selectRouteOptions,
  selectSelectedRoute,
} from '../../../store/features/routeOptions/slice';
import { updateRoutes } from '../../../store/features/routeOptions/thunks';
import type { RootState } from '../../../store/types';

function selectStaleCause(state: RootState) {
  const { origin, routeSet } = selectRouteOptions(state);
  const route = selectSelectedRoute(state);
  if (!routeSet || !route) return null;
  if (!origin && hasLeftOrigin(routeSet, selectCurrentFix(state)))
    return 'moved';
  return isRideMissed(route, selectWallTimeMs(state)) ? 'departed' : null;
}

/** Offers a reload, since routes never change under the user's focus. The thunks speak its outcome. */
export function StaleRoutesBanner() {
  const dispatch = useAppDispatch();
  const context = useFormatContext();
  const { t } = context;
  const { destination, origin, routeSet, errorCode, hasChangedRoutes } =
    useAppSelector(selectRouteOptions);
  const staleCause = useAppSelector(selectStaleCause);
  if (!destination || !routeSet) return null;

  const action = {
    label: t('navigate.routes.update'),
    onPress: () => void dispatch(updateRoutes(destination)),
  };
  if (errorCode)
    return (
      <Banner
        {...formatRouteError(errorCode, destination, context, origin)}
        action={action}
      />
    );
  if (staleCause)
    return (
      <Banner
        tone="primary"
        icon={RotateCw}
        title={t(`navigate.routes.${staleCause}`)}
        action={action}
      />
    );
  if (!hasChangedRoutes) return null;
  return (
    <Banner
      title={t('navigate.routes.changed.title')}
      message={t('navigate.routes.changed.message')}
    />
  );
}
