import { useNavigation } from '@react-navigation/native';
import type { DeparturesResponse } from '@shoreline/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TimeZoneNotice } from '../../components/connected/TimeZoneNotice';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeading } from '../../components/SectionHeading';
import {
  getDepartureKey,
  getDepartureStatus,
  type DepartureTime,
} from '../../domain/transit/departures';
import { useTime } from '../../hooks/store/useDeviceState';
import { useStableList } from '../../hooks/store/useStableList';
import { DepartureRow } from './DepartureRow';
import { ExpiredTimetableBanner } from './ExpiredTimetableBanner';
import { ServiceAlerts } from './ServiceAlerts';

const COUNTDOWN_INTERVAL_MS = 5000;

export function DepartureList({
  departures,
  alerts,
  isTimetableExpired,
  fetchedAtMs,
  time,
}: DeparturesResponse & { fetchedAtMs: number; time: DepartureTime | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nowMs, wallTimeMs } = useTime(COUNTDOWN_INTERVAL_MS);
  const stableDepartures = useStableList(departures, getDepartureKey);

  return (
    <>
      {isTimetableExpired && <ExpiredTimetableBanner />}
      <TimeZoneNotice timeMs={time?.timeMs} />
      <ServiceAlerts alerts={alerts} isAnnounced />
      {stableDepartures.length > 0 ? (
        <SectionHeading>{t('transit.departures.heading')}</SectionHeading>
      ) : (
        <EmptyState
          icon={CalendarClock}
          title={t('transit.departures.empty.title')}
          message={t(
            time && time.type !== 'departAt'
              ? 'transit.departures.emptyDay'
              : 'transit.departures.empty.message'
          )}
        >
          <Button
            label={t('transit.departures.otherStops')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      )}
      <ListGroup>
        {stableDepartures.map(departure => (
          <DepartureRow
            key={getDepartureKey(departure)}
            departure={departure}
            status={
              departures.includes(departure)
                ? getDepartureStatus(departure, wallTimeMs, nowMs - fetchedAtMs)
                : 'expired'
            }
            wallTimeMs={wallTimeMs}
          />
        ))}
      </ListGroup>
    </>
  );
}
