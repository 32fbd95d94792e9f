import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { LineBadge } from '../../../components/LineBadge';
import { joinSpokenParts, SpokenGroup } from '../../../components/SpokenGroup';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { isOnBoard } from '../../../domain/ride/calls';
import { hasLiveData } from '../../../domain/ride/progress';
import type { RideState } from '../../../domain/ride/types';
import { formatServiceName } from '../../../domain/transit/formatDepartures';
import { useAppSelector, useFormatContext } from '../../../hooks/store';
import { selectNowMs } from '../../../store/core/device/slice';
import { spacing } from '../../../theme/metrics';
import { StatusLine } from '../StatusLine';

/** A longer line name goes above the headsign. */
const MAX_INLINE_LINE_LENGTH = 6;

const SOURCE_ICONS = {
  vehicle: Radio,
  gps: LocateFixed,
  schedule: CalendarClock,
  liveDeparture: Radio,
  scheduledDeparture: CalendarClock,
};

function getSourceName(
  ride: RideState,
  nowMs: number
): keyof typeof SOURCE_ICONS | null {
  if (isOnBoard(ride)) return ride.source;
  if (ride.status === 'arrived' || ride.disruption) return null;
  return hasLiveData(ride, nowMs) ? 'liveDeparture' : 'scheduledDeparture';
}

/** The line, its headsign, and the source of the ride's data. */
export function RideHeader({ ride }: { ride: RideState }) {
  const format = useFormatContext();
  const { isLargeText } = useAccessibility();
  const sourceName = useAppSelector(state =>
    getSourceName(ride, selectNowMs(state))
  );
  const sourceText = sourceName && format.t(`ride.screen.source.${sourceName}`);
  const { line, color, headsign } = ride.trip;
  const isStacked = isLargeText || line.length > MAX_INLINE_LINE_LENGTH;

  return (
    <SpokenGroup
      label={joinSpokenParts([
        formatServiceName(ride.trip, format),
        sourceText,
      ])}
      style={isStacked ? styles.stacked : styles.inline}
    >
      <LineBadge line={line} color={color} isOnHero />
      <View style={styles.text}>
        <AppText variant="headline" color="onHero">
          {format.t('ride.screen.to', { name: headsign })}
        </AppText>
        {sourceName && (
          <StatusLine icon={SOURCE_ICONS[sourceName]} color="onHeroSecondary">
            {sourceText}
          </StatusLine>
        )}
      </View>
    </SpokenGroup>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stacked: { alignItems: 'flex-start', gap: spacing.xs },
  text: { flexShrink: 1, maxWidth: '100%' },
});
