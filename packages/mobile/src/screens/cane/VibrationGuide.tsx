import Bus from 'lucide-react-native/icons/bus';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useAppDispatch } from '../../hooks/store';
import { playVibrationCue } from '../../store/features/cane/thunks';

const PATTERN_ROWS = [
  { pattern: 'left', icon: CornerUpLeft },
  { pattern: 'right', icon: CornerUpRight },
  { pattern: 'obstacle', icon: TrafficCone },
  { pattern: 'arrival', icon: Flag },
  { pattern: 'rideAlert', icon: Bus },
  { pattern: 'warning', icon: TriangleAlert },
] as const;

export function VibrationGuide() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      <SectionHeading>{t('cane.patterns.heading')}</SectionHeading>
      <ListGroup>
        {PATTERN_ROWS.map(({ pattern, icon }) => (
          <ListRow
            key={pattern}
            icon={icon}
            title={t(`cane.patterns.${pattern}.title`)}
            subtitle={t(`cane.patterns.${pattern}.subtitle`)}
            hint={t('cane.patterns.hint')}
            trailing={<Icon icon={Vibrate} color="textSecondary" isScaled />}
            onPress={() => dispatch(playVibrationCue(pattern))}
          />
        ))}
      </ListGroup>
    </>
  );
}
