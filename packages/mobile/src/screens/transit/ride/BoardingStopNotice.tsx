import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { getBoardingCall, isWaiting } from '../../../domain/ride/selectors';
import type { RideState } from '../../../domain/ride/types';
import { useAppSelector } from '../../../hooks/store';
import { selectStation } from '../../../store/features/station/slice';
import { selectResumableStation } from '../../../store/workflows/journey/stationSteps';
import { ReopenStepsButton } from '../ReopenStepsButton';
import { StopFactsCard } from '../StopFactsCard';

/** What is known of the place to board: the way back to its steps, their absence, or the facts of a stop on the street. */
export function BoardingStopNotice({ ride }: { ride: RideState }) {
  const { t } = useTranslation();
  const isInStation = useAppSelector(selectStation) !== null;
  const hasSteps = useAppSelector(selectResumableStation) !== null;

  if (hasSteps) return <ReopenStepsButton />;
  if (!isWaiting(ride) || ride.disruption) return null;
  return isInStation ? (
    <Banner
      icon={MapPinOff}
      title={t('station.unmapped.title')}
      message={t('station.unmapped.message')}
    />
  ) : (
    <StopFactsCard facts={getBoardingCall(ride).facts} />
  );
}
