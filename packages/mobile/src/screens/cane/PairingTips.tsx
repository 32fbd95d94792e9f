import MapPin from 'lucide-react-native/icons/map-pin';
import Power from 'lucide-react-native/icons/power';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { usePlatform } from '../../context/PlatformContext';

const COMMON_TIPS = [
  { name: 'power', icon: Power },
  { name: 'otherPhone', icon: Smartphone },
] as const;

const TIPS_BY_OS = {
  ios: COMMON_TIPS,
  // Android 11 and older need location in order to scan.
  android: [...COMMON_TIPS, { name: 'location', icon: MapPin }],
} as const;

export function PairingTips() {
  const { t } = useTranslation();
  const { deviceInfo } = usePlatform();
  return (
    <>
      <SectionHeading>{t('cane.tips.heading')}</SectionHeading>
      <ListGroup>
        {TIPS_BY_OS[deviceInfo.os].map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`cane.tips.${name}.title`)}
            subtitle={t(`cane.tips.${name}.subtitle`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
