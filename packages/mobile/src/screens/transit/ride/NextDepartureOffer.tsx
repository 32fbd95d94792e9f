import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { LineBadge } from '../../../components/LineBadge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { getLegDepartureMs } from '../../../domain/ride/selectors';
import type { WaitingRide } from '../../../domain/ride/types';
import { formatOffer } from '../../../domain/ride/waitingStatements';
import { listRiddenCalls } from '../../../domain/routes/rideTiming';
import { formatTimeOfDay } from '../../../domain/time/formatTime';
import { formatSpokenWait } from '../../../domain/transit/formatDepartures';
import { useAppDispatch } from '../../../hooks/store';
import { followNextDeparture } from '../../../store/features/ride/thunks';
import type { RideProps } from './types';

export function NextDepartureOffer({
  ride: { offer },
  context,
}: RideProps<WaitingRide>) {
  const dispatch = useAppDispatch();
  const { format, wallTimeMs } = context;
  const { t } = format;
  if (!offer) return <SkeletonRows rowCount={1} />;
  if (typeof offer === 'string')
    return <Banner title={t(`ride.lookupFailure.${offer}`)} />;

  const { line, color, headsign } = offer.trip;
  const departureMs = getLegDepartureMs(offer);
  const timeKind = listRiddenCalls(offer)[0].realtime
    ? 'expected'
    : 'scheduled';
  return (
    <>
      <SectionHeading>{t('ride.screen.nextDeparture')}</SectionHeading>
      <ListGroup>
        <ListRow
          leading={<LineBadge line={line} color={color} />}
          title={headsign}
          subtitle={t(`ride.screen.${timeKind}`, {
            wait: formatSpokenWait(departureMs, wallTimeMs, format),
          })}
          value={formatTimeOfDay(departureMs, format)}
          spokenLabel={formatOffer(offer, context)}
        />
      </ListGroup>
      <Button
        label={t('ride.screen.followNext')}
        onPress={() => dispatch(followNextDeparture())}
      />
    </>
  );
}
