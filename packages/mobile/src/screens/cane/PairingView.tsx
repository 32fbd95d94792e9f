import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Mic from 'lucide-react-native/icons/mic';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { joinSpokenParts } from '../../components/SpokenGroup';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectCane } from '../../store/features/cane/slice';
import { scanForCanes, unpairCane } from '../../store/features/cane/thunks';
import type { RootState } from '../../store/types';
import { CaneHero } from './CaneHero';
import { DiscoveredCaneList } from './DiscoveredCaneList';
import { PairingTips } from './PairingTips';

const BENEFITS = [
  { name: 'obstacles', icon: TrafficCone },
  { name: 'turns', icon: Vibrate },
  { name: 'voice', icon: Mic },
] as const;

function selectPairingStep(state: RootState) {
  const { status, scan } = selectCane(state);
  if (status === 'pairing' || status === 'pairingFailed') return status;
  if (!scan) return 'introduction';
  if (scan.canes.length > 0) return 'results';
  return scan.isActive ? 'scanning' : 'noneFound';
}

function BenefitList() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`cane.benefits.${name}.title`)}
          subtitle={t(`cane.benefits.${name}.subtitle`)}
        />
      ))}
    </ListGroup>
  );
}

export function PairingView() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const step = useAppSelector(selectPairingStep);
  const title = t(`cane.${step}.title`);
  const message = t(`cane.${step}.message`);
  const spokenLabel = joinSpokenParts([title, message]);
  const isBusy = step === 'scanning' || step === 'pairing';
  const hasFailed = step === 'noneFound' || step === 'pairingFailed';
  useAnnouncement(step === 'introduction' ? null : spokenLabel);

  const button = isBusy ? (
    <Button
      variant="secondary"
      label={t('common.cancel')}
      onPress={() => dispatch(unpairCane())}
    />
  ) : (
    <Button
      icon={BluetoothSearching}
      variant={step === 'results' ? 'secondary' : 'primary'}
      label={t(step === 'introduction' ? 'cane.scan' : 'cane.scanAgain')}
      onPress={() => void dispatch(scanForCanes())}
    />
  );

  return (
    <Screen title={t('cane.title')} pinnedAction={button}>
      <CaneHero title={title} spokenLabel={spokenLabel} hasWaves={!hasFailed}>
        <AppText variant="secondary" color="onHeroSecondary">
          {message}
        </AppText>
      </CaneHero>
      {step === 'introduction' && <BenefitList />}
      {step === 'scanning' && <SkeletonRows rowCount={2} />}
      <DiscoveredCaneList />
      {hasFailed && <PairingTips />}
    </Screen>
  );
}
