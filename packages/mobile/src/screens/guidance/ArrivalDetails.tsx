import {
  capitalizeText,
  endsAtSite,
  formatArrivalDetail,
  formatArrivalSentence,
  getBearingDeg,
  type WalkingRoute,
} from '@shoreline/shared';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { FEATURE_ICONS } from '../../components/icons/routeIcons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { hasArrived, isAtRouteEnd } from '../../domain/guidance/arrival';
import type { GuidanceState } from '../../domain/guidance/types';
import {
  formatRelativeDirection,
  type DirectionContext,
} from '../../domain/guidance/wording/formatOrientation';
import { formatOpeningStatus } from '../../domain/places/formatHours';
import { joinSentences } from '../../domain/speech/speechText';
import { useAppSelector } from '../../hooks/store';
import {
  usePlaceDetails,
  usePlaceDetailsRequest,
} from '../../hooks/store/usePlaceDetails';
import { selectDirectionContext } from '../../store/features/guidance/selectors';
import { selectFinalLegGuidance } from '../../store/features/guidance/slice';
import { selectJourney } from '../../store/features/journey/slice';

/** Measured from the end of the route, since a GPS fix is too coarse at this range. */
function formatEntranceDirection(
  { arrival, steps }: WalkingRoute,
  context: DirectionContext
): string {
  const { t } = context.format;
  if (arrival.distanceM === 0) {
    return t(`guidance.arrival.side.${arrival.side ?? 'here'}`);
  }
  if (context.headingDeg === null) {
    return t(`guidance.arrival.side.${arrival.side ?? 'ahead'}`);
  }
  return formatRelativeDirection(
    getBearingDeg(steps[steps.length - 1], arrival),
    context
  );
}

/** A clock direction and a distance hold only when the walker is known to be at the end of the route. */
function formatEntrance(walk: GuidanceState, context: DirectionContext) {
  const { format } = context;
  const { t } = format;
  const { arrival } = walk.route;
  if (arrival.obstacle) {
    const obstacle = t(`instructions.obstacle.${arrival.obstacle}`);
    return {
      title: capitalizeText(
        t('instructions.arrival.shortObstacle', { obstacle })
      ),
      subtitle: formatArrivalDetail(
        { ...arrival, obstacle: undefined },
        format
      ),
    };
  }
  if (endsAtSite(arrival)) {
    return {
      title: formatArrivalDetail(arrival, format),
      subtitle: t('guidance.arrival.atRouteEnd'),
    };
  }
  const subject = arrival.isEntranceMapped ? 'entrance' : 'destination';
  if (!hasArrived(walk) || !isAtRouteEnd(walk)) {
    const direction = t(`guidance.arrival.side.${arrival.side ?? 'ahead'}`);
    return {
      title: t(`guidance.arrival.${subject}`, { direction }),
      subtitle: t('guidance.arrival.atRouteEnd'),
    };
  }
  const direction = formatEntranceDirection(walk.route, context);
  return {
    title: t(`guidance.arrival.${subject}`, { direction }),
    subtitle: formatArrivalDetail(arrival, format),
    spokenLabel: formatArrivalSentence(arrival, format),
  };
}

/** The position of the entrance, the opening status and the user's note. */
export function ArrivalDetails({ note }: { note: string }) {
  const { t } = useTranslation();
  const walk = useAppSelector(selectFinalLegGuidance);
  const context = useAppSelector(state => selectDirectionContext(state, t));

  const destination = useAppSelector(state => selectJourney(state).destination);
  const hours = usePlaceDetails(destination);
  // A journey that resumed after a restart has no cached details.
  usePlaceDetailsRequest(hours.details ? undefined : destination?.id);

  const openingStatus =
    hours.period && formatOpeningStatus(hours.period, hours.context);
  const closedWarning = hours.period?.state === 'closed' ? openingStatus : null;
  const status = closedWarning ? null : openingStatus;
  const entrance =
    walk && walk.arrivalSource !== 'router' && formatEntrance(walk, context);

  return (
    <>
      {closedWarning ? <Banner icon={Clock} title={closedWarning} /> : null}
      <ListGroup>
        {entrance && (
          <ListRow
            icon={
              walk.route.arrival.isEntranceMapped
                ? FEATURE_ICONS.entrance
                : MapPin
            }
            title={entrance.title}
            subtitle={[entrance.subtitle, status ?? '']}
            spokenLabel={
              entrance.spokenLabel &&
              joinSentences([entrance.spokenLabel, status])
            }
          />
        )}
        {!entrance && status ? <ListRow icon={Clock} title={status} /> : null}
        {note ? (
          <ListRow
            icon={StickyNote}
            title={t('guidance.arrival.note')}
            subtitle={note}
          />
        ) : null}
      </ListGroup>
    </>
  );
}
