import { useNavigation } from '@react-navigation/native';
import type { Place } from '@shoreline/shared';
import Bus from 'lucide-react-native/icons/bus';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { IconComponent } from '../../../components/Icon';
import { formatRouteError } from '../../../domain/routes/formatRouteOptions';
import type { RouteErrorCode } from '../../../domain/routes/types';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../../hooks/store';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { ScreenProps } from '../../../navigation/types';
import { selectRouteOptions } from '../../../store/features/routeOptions/slice';
import { loadRoutes } from '../../../store/features/routeOptions/thunks';
import type { Tone } from '../../../theme/tones';

interface RouteErrorProps {
  /** LocationNotice shows `no_permission`. */
  errorCode: Exclude<RouteErrorCode, 'no_permission'>;
  destination: Place;
}

interface Presentation {
  icon: IconComponent;
  tone: Tone;
  actionName: keyof ReturnType<typeof useNextActions>;
}

const PRESENTATIONS: Record<RouteErrorProps['errorCode'], Presentation> = {
  already_at_destination: {
    icon: Flag,
    tone: 'success',
    actionName: 'explore',
  },
  outside_coverage: { icon: MapPinOff, tone: 'warning', actionName: 'search' },
  route_closed: { icon: RouteOff, tone: 'warning', actionName: 'time' },
  no_journey: { icon: RouteOff, tone: 'warning', actionName: 'time' },
  arrival_too_soon: { icon: Clock, tone: 'warning', actionName: 'time' },
  unreachable: { icon: RouteOff, tone: 'warning', actionName: 'search' },
  walking_limit_exceeded: {
    icon: Footprints,
    tone: 'warning',
    actionName: 'stops',
  },
  offline: { icon: WifiOff, tone: 'warning', actionName: 'retry' },
  no_location: { icon: LocateOff, tone: 'warning', actionName: 'retry' },
  internal_error: { icon: TriangleAlert, tone: 'danger', actionName: 'retry' },
};

function useNextActions(destination: Place) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<ScreenProps<'RouteOptions'>['navigation']>();
  return {
    explore: {
      icon: Compass,
      label: t('navigate.routes.exploreNearby'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
    },
    stops: {
      icon: Bus,
      label: t('navigate.routes.showStops'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Transit' }),
    },
    search: {
      icon: Search,
      label: t('navigate.routes.searchAgain'),
      onPress: () => navigation.popTo('Search'),
    },
    time: {
      icon: Clock,
      label: t('navigate.routes.changeTime'),
      onPress: () => navigation.navigate('RouteTime'),
    },
    retry: {
      icon: RotateCw,
      label: t('common.retry'),
      onPress: () => void dispatch(loadRoutes(destination)),
    },
  };
}

export function RouteError({ errorCode, destination }: RouteErrorProps) {
  const context = useFormatContext();
  const actions = useNextActions(destination);
  const { actionName, ...presentation } = PRESENTATIONS[errorCode];
  const { origin } = useAppSelector(selectRouteOptions);
  const text = formatRouteError(errorCode, destination, context, origin);
  useAnnouncement(context.t('navigate.routes.spokenError', text));

  return (
    <EmptyState {...presentation} {...text}>
      <Button {...actions[actionName]} />
    </EmptyState>
  );
}
