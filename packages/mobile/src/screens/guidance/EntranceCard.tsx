import {
  formatArrivalDetail,
  formatArrivalSentence,
  getBearingDeg,
  type WalkingRoute,
} from '@shoreline/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { FEATURE_ICONS } from '../../components/icons/routeIcons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import {
  formatRelativeDirection,
  type DirectionContext,
} from '../../domain/guidance/wording/formatOrientation';
import { useAppSelector } from '../../hooks/store';
import { selectDirectionContext } from '../../store/guidance/selectors';
import { selectGuidance } from '../../store/guidance/slice';

/** Measured from the end of the route, since a GPS fix is too coarse at this range. */
function formatEntranceDirection(
  { arrival, steps }: WalkingRoute,
  context: DirectionContext
): string {
  const { t } = context.format;
  if (arrival.distanceM === 0) return t('guidance.arrival.side.here');
  if (context.headingDeg === null) {
    return t(`guidance.arrival.side.${arrival.side ?? 'ahead'}`);
  }
  return formatRelativeDirection(
    getBearingDeg(steps[steps.length - 1], arrival),
    context
  );
}

export function EntranceCard() {
  const { t } = useTranslation();
  const guidance = useAppSelector(selectGuidance);
  const context = useAppSelector(state => selectDirectionContext(state, t));
  if (!guidance?.isFinalLeg) return null;

  const { arrival } = guidance.route;
  const title = t(
    `guidance.arrival.${arrival.isEntranceMapped ? 'entrance' : 'destination'}`,
    {
      direction: formatEntranceDirection(guidance.route, context),
    }
  );
  return (
    <ListGroup>
      <ListRow
        icon={arrival.isEntranceMapped ? FEATURE_ICONS.entrance : MapPin}
        title={title}
        subtitle={formatArrivalDetail(arrival, context.format)}
        spokenLabel={formatArrivalSentence(arrival, context.format)}
      />
    </ListGroup>
  );
}
