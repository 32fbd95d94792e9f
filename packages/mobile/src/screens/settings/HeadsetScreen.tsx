import Headphones from 'lucide-react-native/icons/headphones';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { usePlatform } from '../../context/PlatformContext';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  deviceSettingsChanged,
  selectDeviceSettings,
} from '../../store/core/settings/slice';
import { spacing } from '../../theme/metrics';

const GESTURES = [
  { name: 'single', icon: RotateCcw },
  { name: 'double', icon: LocateFixed },
  { name: 'triple', icon: Mic },
] as const;

export function HeadsetScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { os } = usePlatform().deviceInfo;
  const settings = useAppSelector(selectDeviceSettings);

  return (
    <Screen title={t('settings.links.Headset')}>
      <ListGroup>
        <SwitchRow
          icon={Headphones}
          title={t('settings.headset.title')}
          subtitle={t('settings.headset.subtitle')}
          isOn={settings.isHeadsetEnabled}
          onChange={isHeadsetEnabled =>
            dispatch(deviceSettingsChanged({ isHeadsetEnabled }))
          }
        />
      </ListGroup>
      <AppText variant="secondary" style={styles.remark}>
        {t(`settings.headset.music.${os}`)}
      </AppText>
      <SectionHeading>{t('settings.headset.heading')}</SectionHeading>
      <ListGroup>
        {GESTURES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.headset.${name}.title`)}
            subtitle={t(`settings.headset.${name}.subtitle`)}
          />
        ))}
      </ListGroup>
      <AppText variant="secondary" style={styles.remark}>
        {t('settings.headset.menu')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ remark: { paddingHorizontal: spacing.xs } });
