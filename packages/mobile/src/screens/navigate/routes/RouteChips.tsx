import {
  countSignalCrossings,
  formatCrossingBreakdown,
  formatCrossingSummary,
  listMainRoadWarnings,
  type Route,
} from '@shoreline/shared';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import {
  CrossingIcon,
  StairsIcon,
  TrafficLightIcon,
} from '../../../components/icons/customIcons';
import {
  formatLeaveTime,
  formatRouteStairs,
} from '../../../domain/routes/formatRouteOptions';
import { isRideMissed } from '../../../domain/routes/rideTiming';
import { useAppSelector, useFormatContext } from '../../../hooks/store';
import { selectWallTimeMs } from '../../../store/core/device/slice';
import { selectAccountSettings } from '../../../store/core/settings/slice';
import { LegStrip } from './LegStrip';

/** The loudspeaker is shown only when every signal is audible. */
function getCrossingStyle(route: Route) {
  const { crossingCount, crossingCountByControl } = route;
  if (crossingCount === 0 || countSignalCrossings(route) < crossingCount)
    return { icon: CrossingIcon } as const;
  const isEveryCrossingAudible =
    crossingCountByControl.audible_signal === crossingCount;
  return {
    icon: isEveryCrossingAudible ? Volume2 : CrossingIcon,
    tone: 'success',
  } as const;
}

function LeaveTimeChip({ route }: { route: Route }) {
  const context = useFormatContext();
  const leaveTime = useAppSelector(state =>
    formatLeaveTime(route, selectWallTimeMs(state), context)
  );
  const isMissed = useAppSelector(state =>
    isRideMissed(route, selectWallTimeMs(state))
  );
  if (!leaveTime) return null;
  return (
    <Chip
      icon={Clock}
      tone={isMissed ? 'danger' : 'primary'}
      label={leaveTime}
    />
  );
}

interface RouteChipsProps {
  route: Route;
  /** Adds the count of each kind of crossing. */
  hasBreakdown?: boolean;
}

export function RouteChips({ route, hasBreakdown = false }: RouteChipsProps) {
  const context = useFormatContext();
  const { avoidStairs } = useAppSelector(
    selectAccountSettings
  ).routePreferences;
  const hasAvoidedStairs = avoidStairs && route.stairsCount > 0;
  return (
    <>
      {route.legs && <LegStrip legs={route.legs} />}
      <ChipRow>
        <LeaveTimeChip route={route} />
        <Chip
          {...getCrossingStyle(route)}
          label={formatCrossingSummary(route, context)}
        />
        {listMainRoadWarnings(route, context).map(
          ({ isAtSignalJunction, text }) => (
            <Chip
              key={text}
              icon={isAtSignalJunction ? TrafficLightIcon : TriangleAlert}
              tone={isAtSignalJunction ? 'neutral' : 'warning'}
              label={text}
            />
          )
        )}
        {(route.hasTransit || hasAvoidedStairs) && (
          <Chip
            icon={StairsIcon}
            tone={hasAvoidedStairs ? 'warning' : 'neutral'}
            label={formatRouteStairs(route, context)}
          />
        )}
      </ChipRow>
      {hasBreakdown && route.crossingCount > 0 && (
        <AppText variant="secondary">
          {formatCrossingBreakdown(route, context)}
        </AppText>
      )}
    </>
  );
}
