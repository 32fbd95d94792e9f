import type { Route } from '@shoreline/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Icon } from '../../../components/Icon';
import { TRANSIT_MODE_ICONS } from '../../../components/icons/routeIcons';
import { LineBadge } from '../../../components/LineBadge';
import { formatLeaveTime } from '../../../domain/routes/formatRouteOptions';
import { isRideMissed, listRideLegs } from '../../../domain/routes/rideTiming';
import { useAppSelector, useFormatContext } from '../../../hooks/store';
import { selectWallTimeMs } from '../../../store/core/device/slice';
import { spacing } from '../../../theme/metrics';

/** The lines of a transit route, and when to leave for the first. */
export function RideSummary({ route }: { route: Route }) {
  const context = useFormatContext();
  const leaveTime = useAppSelector(state =>
    formatLeaveTime(route, selectWallTimeMs(state), context)
  );
  const isMissed = useAppSelector(state =>
    isRideMissed(route, selectWallTimeMs(state))
  );

  return (
    <ChipRow>
      {listRideLegs(route).map(({ trip }, index) => (
        <View key={trip.tripId} style={styles.ride}>
          {index > 0 && (
            <Icon
              icon={ChevronRight}
              size={16}
              color="textSecondary"
              isScaled
            />
          )}
          <Icon icon={TRANSIT_MODE_ICONS[trip.mode]} size={22} isScaled />
          <View style={styles.badge}>
            <LineBadge line={trip.line} color={trip.color} size="small" />
          </View>
        </View>
      ))}
      {leaveTime && (
        <Chip
          icon={Clock}
          tone={isMissed ? 'danger' : 'primary'}
          label={leaveTime}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  ride: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  badge: { flexShrink: 1 },
});
