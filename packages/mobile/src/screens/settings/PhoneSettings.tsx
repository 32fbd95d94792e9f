import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  deviceSettingsChanged,
  selectDeviceSettings,
} from '../../store/core/settings/slice';
import { spacing } from '../../theme/metrics';

const APPEARANCES = ['system', 'light', 'dark'] as const;

/** The settings that are not synced to the account. */
export function PhoneSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectDeviceSettings);

  return (
    <ListGroup>
      <SwitchRow
        title={t('settings.speechChannel.title')}
        subtitle={t('settings.speechChannel.subtitle')}
        isOn={settings.speechChannel === 'screenReader'}
        onChange={isOn =>
          dispatch(
            deviceSettingsChanged({
              speechChannel: isOn ? 'screenReader' : 'tts',
            })
          )
        }
      />
      <View style={styles.appearance}>
        <SegmentedControl
          label={t('settings.appearance.label')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`settings.appearance.${value}`),
          }))}
          value={settings.appearance}
          onChange={appearance =>
            dispatch(deviceSettingsChanged({ appearance }))
          }
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ appearance: { padding: spacing.lg } });
