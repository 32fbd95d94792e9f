import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { LineBadge } from '../../../components/LineBadge';
import { joinSpokenParts, SpokenGroup } from '../../../components/SpokenGroup';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { isPositionEstimated } from '../../../domain/ride/display';
import {
  getDepartureTime,
  isOnBoard,
  isWaiting,
} from '../../../domain/ride/selectors';
import { formatServiceName } from '../../../domain/transit/formatDepartures';
import { spacing } from '../../../theme/metrics';
import { StatusLine } from '../StatusLine';
import type { RideProps } from './types';

/** A longer line name goes above the headsign. */
const MAX_INLINE_LINE_LENGTH = 6;

const SOURCE_ICONS = {
  vehicle: Radio,
  gps: LocateFixed,
  schedule: CalendarClock,
  user: MapPin,
  likelyVehicle: Radio,
  live: Radio,
  lastKnown: Clock,
  scheduled: CalendarClock,
};

function getSourceName({
  ride,
  context,
}: RideProps): keyof typeof SOURCE_ICONS | null {
  if (isWaiting(ride))
    return ride.disruption ? null : getDepartureTime(ride, context).kind;
  if (!isOnBoard(ride) || ride.question) return null;
  const { source } = ride.position;
  return source === 'vehicle' && isPositionEstimated(ride)
    ? 'likelyVehicle'
    : source;
}

/** A screen reader gets the source from RideHeader. */
export function RideSource(props: RideProps) {
  const sourceName = getSourceName(props);
  return (
    sourceName && (
      <View aria-hidden>
        <StatusLine icon={SOURCE_ICONS[sourceName]} color="onHeroSecondary">
          {props.context.format.t(`ride.screen.source.${sourceName}`)}
        </StatusLine>
      </View>
    )
  );
}

/** The line, its headsign, and the source of the ride's data. At large text, the screen shows the source last. */
export function RideHeader({ ride, context }: RideProps) {
  const { format } = context;
  const { isLargeText } = useAccessibility();
  const sourceName = getSourceName({ ride, context });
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
        {!isLargeText && <RideSource ride={ride} context={context} />}
      </View>
    </SpokenGroup>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stacked: { alignItems: 'flex-start', gap: spacing.xs },
  text: { flexShrink: 1, maxWidth: '100%' },
});
