import { formatSpokenDistance, formatWrittenDistance } from '@shoreline/shared';
import Footprints from 'lucide-react-native/icons/footprints';
import { TRANSIT_MODE_ICONS } from '../../../components/icons/routeIcons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { joinSpokenParts } from '../../../components/SpokenGroup';
import { formatLineName } from '../../../domain/transit/formatDepartures';
import { useAppSelector, useFormatContext } from '../../../hooks/store';
import {
  selectJourney,
  selectNextLeg,
} from '../../../store/features/journey/slice';
import { getWalkDestination } from '../../../store/workflows/journey/legs';

export function NextLegCard() {
  const format = useFormatContext();
  const { t } = format;
  const journey = useAppSelector(selectJourney);
  const leg = useAppSelector(selectNextLeg);
  const walkDestination = getWalkDestination(journey, journey.legIndex + 1);
  if (!leg || !walkDestination) return null;

  if (leg.type === 'ride') {
    const { trip } = leg;
    return (
      <ListGroup>
        <ListRow
          icon={TRANSIT_MODE_ICONS[trip.mode]}
          title={t('ride.screen.thenRide', {
            lineName: formatLineName(trip, format),
          })}
          subtitle={t('ride.screen.to', { name: trip.headsign })}
        />
      </ListGroup>
    );
  }
  const { distanceM } = leg.route;
  const subtitle = t('ride.screen.to', {
    name: walkDestination.name,
  });
  const spokenTitle = t('ride.screen.thenWalk', {
    distance: formatSpokenDistance(distanceM, format),
  });
  return (
    <ListGroup>
      <ListRow
        icon={Footprints}
        title={t('ride.screen.thenWalk', {
          distance: formatWrittenDistance(distanceM, format),
        })}
        subtitle={subtitle}
        spokenLabel={joinSpokenParts([spokenTitle, subtitle])}
      />
    </ListGroup>
  );
}
