import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { LineBadge } from '../../../components/LineBadge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { getLegDepartureMs } from '../../../domain/ride/calls';
import { formatOffer } from '../../../domain/ride/statements';
import type { RideState } from '../../../domain/ride/types';
import { listRiddenCalls } from '../../../domain/routes/rideTiming';
import {
  formatSpokenWait,
  formatTimeOfDay,
} from '../../../domain/transit/formatDepartures';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../../hooks/store';
import { selectNowMs } from '../../../store/core/device/slice';
import { followNextDeparture } from '../../../store/features/ride/thunks';

export function NextDepartureOffer({
  ride: { nextLeg, lookupFailure },
}: {
  ride: RideState;
}) {
  const dispatch = useAppDispatch();
  const format = useFormatContext();
  const { t } = format;
  const nowMs = useAppSelector(selectNowMs);
  if (!nextLeg)
    return lookupFailure ? (
      <Banner title={t(`ride.lookupFailure.${lookupFailure}`)} />
    ) : (
      <SkeletonRows rowCount={1} />
    );

  const { line, color, headsign } = nextLeg.trip;
  const departureMs = getLegDepartureMs(nextLeg);
  const timeKind = listRiddenCalls(nextLeg)[0].realtime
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
            wait: formatSpokenWait(departureMs, nowMs, format),
          })}
          value={formatTimeOfDay(departureMs, format)}
          spokenLabel={formatOffer(nextLeg, { nowMs, format })}
        />
      </ListGroup>
      <Button
        label={t('ride.screen.followNext')}
        onPress={() => dispatch(followNextDeparture())}
      />
    </>
  );
}
