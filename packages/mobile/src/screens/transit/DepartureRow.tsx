import { useNavigation } from '@react-navigation/native';
import {
  capitalizeText,
  formatWrittenDuration,
  type Departure,
} from '@shoreline/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
import Phone from 'lucide-react-native/icons/phone';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { TRANSIT_MODE_ICONS } from '../../components/icons/routeIcons';
import { LineBadge } from '../../components/LineBadge';
import { ListRow } from '../../components/ListRow';
import { useAccessibility } from '../../context/AccessibilityContext';
import {
  getDepartureTimeMs,
  getMinutesLeft,
  isUnavailableStatus,
  type DepartureStatus,
} from '../../domain/transit/departures';
import { formatOtherDay, formatTimeOfDay } from '../../domain/time/formatTime';
import {
  formatDelay,
  formatSpokenDeparture,
  MAX_COUNTDOWN_MINUTES,
} from '../../domain/transit/formatDepartures';
import { formatPickupNotice } from '../../domain/transit/formatStopService';
import { useFormatContext } from '../../hooks/store';
import { useOverlays } from '../../hooks/useOverlays';
import { spacing } from '../../theme/metrics';
import { StatusLine } from './StatusLine';

/** A longer line name goes under the headsign. */
const MAX_LEADING_LINE_LENGTH = 11;

export const STATUS_STYLES = {
  live: { icon: Radio, color: 'success', variant: 'label' },
  lastKnown: { icon: Clock },
  scheduled: { icon: CalendarClock },
  cancelled: { icon: CircleX, color: 'danger', variant: 'label' },
  skipped: { icon: CircleX, color: 'danger', variant: 'label' },
  expired: { icon: Clock },
} as const;

export interface DepartureRowProps {
  departure: Departure;
  status: DepartureStatus;
  wallTimeMs: number;
}

function DepartureTime({ departure, status, wallTimeMs }: DepartureRowProps) {
  const format = useFormatContext();
  const { isLargeText } = useAccessibility();
  const expectedAtMs = getDepartureTimeMs(departure);
  const minutesLeft = getMinutesLeft(expectedAtMs, wallTimeMs);
  const isUnavailable = isUnavailableStatus(status);

  if (isUnavailable || minutesLeft > MAX_COUNTDOWN_MINUTES) {
    const day = formatOtherDay(expectedAtMs, wallTimeMs, format);
    return (
      <View style={!isLargeText && styles.timeOfDay}>
        <AppText
          variant="headline"
          color={isUnavailable ? 'textSecondary' : 'text'}
          style={isUnavailable && styles.struckThrough}
        >
          {formatTimeOfDay(expectedAtMs, format)}
        </AppText>
        {day && <AppText variant="secondary">{capitalizeText(day)}</AppText>}
      </View>
    );
  }
  return (
    <View style={styles.countdown}>
      <AppText variant="title">
        {minutesLeft === 0 ? format.t('transit.time.now') : minutesLeft}
      </AppText>
      {minutesLeft > 0 && (
        <AppText variant="secondary">
          {format.t('quantities.symbol.minutes')}
        </AppText>
      )}
    </View>
  );
}

export function DepartureRow({
  departure,
  status,
  wallTimeMs,
}: DepartureRowProps) {
  const navigation = useNavigation();
  const { showSnackbar } = useOverlays();
  const format = useFormatContext();
  const { t } = format;
  const { line, mode, color, headsign, platform, isCancelled } = departure;
  const isLongLine = line.length > MAX_LEADING_LINE_LENGTH;
  const isPredicted = status === 'live' || status === 'lastKnown';
  const pickupNotice =
    !isUnavailableStatus(status) && formatPickupNotice(departure, format);
  const statusParts = [
    t(`transit.status.${status}`),
    isPredicted && formatDelay(departure, format, formatWrittenDuration),
  ];

  function chooseDeparture(): void {
    if (departure.isSkipped)
      showSnackbar({ message: t('transit.departures.skippedMessage') });
    else if (isCancelled)
      showSnackbar({ message: t('transit.departures.cancelledMessage') });
    else navigation.navigate('RideDestination', { departure });
  }

  const serviceProps = {
    icon: isLongLine ? TRANSIT_MODE_ICONS[mode] : undefined,
    leading: !isLongLine && <LineBadge line={line} color={color} />,
    title: headsign,
    spokenLabel: formatSpokenDeparture(departure, wallTimeMs, format, status),
  };
  if (departure.runsAllNight) {
    const subtitle = [isLongLine ? line : '', t('transit.departures.allNight')];
    return <ListRow {...serviceProps} subtitle={subtitle} />;
  }
  return (
    <ListRow
      {...serviceProps}
      subtitle={platform ? t('transit.platform', { platform }) : undefined}
      trailing={
        <DepartureTime
          departure={departure}
          status={status}
          wallTimeMs={wallTimeMs}
        />
      }
      hint={isCancelled ? undefined : t('transit.departures.hint')}
      onPress={chooseDeparture}
    >
      {isLongLine && (
        <ChipRow>
          <LineBadge line={line} color={color} size="small" />
        </ChipRow>
      )}
      <StatusLine {...STATUS_STYLES[status]}>
        {statusParts.filter(Boolean).join(' · ')}
      </StatusLine>
      {pickupNotice && (
        <StatusLine
          icon={departure.pickupType === 'phone' ? Phone : Hand}
          color="text"
        >
          {pickupNotice}
        </StatusLine>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  timeOfDay: { alignItems: 'flex-end' },
  struckThrough: { textDecorationLine: 'line-through' },
});
