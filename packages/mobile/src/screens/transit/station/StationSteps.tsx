import {
  formatSpokenDistance,
  formatSpokenDuration,
  formatWrittenDistance,
  formatWrittenDuration,
} from '@shoreline/shared';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { HeroScreen } from '../../../components/HeroScreen';
import { ScreenHeading } from '../../../components/ScreenHeading';
import { SectionHeading } from '../../../components/SectionHeading';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { isDisrupted, isWaiting } from '../../../domain/ride/selectors';
import { sortServiceAlerts } from '../../../domain/ride/serviceAlerts';
import { formatGoal, sumDistancesM } from '../../../domain/station/formatSteps';
import type { StationState } from '../../../domain/station/types';
import { useAppDispatch, useFormatContext } from '../../../hooks/store';
import { reportOnBoard } from '../../../store/features/ride/thunks';
import { sendStationCommand } from '../../../store/workflows/journey/stationSteps';
import { repeatJourneyStatus } from '../../../store/workflows/journey/thunks';
import { spacing } from '../../../theme/metrics';
import { SecondaryRideControls } from '../ride/RideControls';
import { useRideDialogs } from '../ride/useRideDialogs';
import type { RideProps } from '../ride/types';
import { ServiceAlerts } from '../ServiceAlerts';
import { StationDeparture } from './StationDeparture';
import { StationStepList } from './StationStepList';

function PathSummary({ path }: Pick<StationState, 'path'>) {
  const format = useFormatContext();
  const { t } = format;
  const [formatDuration, formatDistance] = useAccessibility()
    .isScreenReaderEnabled
    ? [formatSpokenDuration, formatSpokenDistance]
    : [formatWrittenDuration, formatWrittenDistance];
  const distanceM = sumDistancesM(path.steps);
  const parts = [
    t('station.screen.summary', {
      duration: formatDuration(path.durationSec, t),
    }),
    distanceM && formatDistance(distanceM, format),
  ];
  return <SectionHeading>{parts.filter(Boolean).join(' · ')}</SectionHeading>;
}

function NextButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      size="large"
      icon={ArrowRight}
      label={t('station.screen.next')}
      onPress={() => dispatch(sendStationCommand('nextRequested'))}
    />
  );
}

function EndButton({ goal }: { goal: 'onPlatform' | 'outside' }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      variant="secondary"
      label={t(`station.screen.${goal}`)}
      onPress={() => dispatch(sendStationCommand('endReported'))}
    />
  );
}

/** At large text, the screen pins NextButton. */
function StationControls({ isLeaving }: { isLeaving: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText } = useAccessibility();
  return (
    <>
      {!isLargeText && <NextButton />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t('journey.repeat')}
          onPress={() => dispatch(repeatJourneyStatus())}
        />
        {isLeaving ? (
          <EndButton goal="outside" />
        ) : (
          <Button
            variant="secondary"
            label={t('ride.screen.onBoard')}
            onPress={() => dispatch(reportOnBoard())}
          />
        )}
      </ButtonRow>
    </>
  );
}

/** Replaces the content of Ride Tracking while the user walks through a station. */
export function StationSteps({
  station,
  ride,
  context,
}: RideProps & { station: StationState }) {
  const dialogs = useRideDialogs(ride);
  const { format } = context;
  const { t } = format;
  const { isLargeText } = useAccessibility();
  const { path, doorName } = station;
  const isLeaving = path.type === 'leave';
  // At large text the current step comes first, unless the departure is disrupted.
  const isGoalInPanel = !isLargeText || isDisrupted(ride);
  const goalDetails = isWaiting(ride) ? (
    <StationDeparture ride={ride} context={context} />
  ) : (
    doorName !== undefined && <AppText color="onHero">{doorName}</AppText>
  );

  return (
    <HeroScreen
      heroHeader={
        <>
          <AppText
            variant={isLargeText ? 'secondary' : 'body'}
            color="onHeroSecondary"
          >
            {t(`station.heading.${path.type}`, { name: path.station.name })}
          </AppText>
          <ScreenHeading
            variant={isLargeText ? 'title' : 'display'}
            color="onHero"
          >
            {t('station.goTo', { goal: formatGoal(station, format) })}
          </ScreenHeading>
        </>
      }
      hero={isGoalInPanel && goalDetails}
      pinnedAction={<NextButton />}
      footer={<StationControls isLeaving={isLeaving} />}
    >
      <PathSummary path={path} />
      <StationStepList station={station} />
      {!isGoalInPanel && goalDetails && (
        <Card surface="hero">{goalDetails}</Card>
      )}
      <AppText variant="secondary" style={styles.note}>
        {t('station.screen.note')}
      </AppText>
      <ServiceAlerts alerts={sortServiceAlerts(ride, ride.trip.alerts)} />
      {!isLeaving && <EndButton goal="onPlatform" />}
      <SecondaryRideControls dialogs={dialogs} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
