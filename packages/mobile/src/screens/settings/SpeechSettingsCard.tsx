import {
  MAX_SPEECH_RATE,
  MIN_SPEECH_RATE,
  unitsSchema,
  verbositySchema,
} from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StepperSlider } from '../../components/StepperSlider';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  accountSettingsChanged,
  selectAccountSettings,
} from '../../store/core/settings/slice';
import { speakText } from '../../store/core/speech/thunks';
import { spacing } from '../../theme/metrics';

const SPEECH_RATE_STEP = 0.1;

function SpeechRateSlider() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { speechRate } = useAppSelector(selectAccountSettings);

  function changeSpeechRate(rate: number) {
    dispatch(accountSettingsChanged({ speechRate: rate }));
    dispatch(
      speakText({
        text: t('settings.speechRate.sample'),
        priority: 'answer',
        key: 'speechRateSample',
        interruptsSameKey: true,
      })
    );
  }

  return (
    <StepperSlider
      label={t('settings.speechRate.label')}
      min={MIN_SPEECH_RATE}
      max={MAX_SPEECH_RATE}
      step={SPEECH_RATE_STEP}
      value={speechRate}
      valueText={t('settings.speechRate.value', {
        rate: speechRate.toFixed(1),
      })}
      spokenValue={t('settings.speechRate.spokenValue', { rate: speechRate })}
      onChange={changeSpeechRate}
    />
  );
}

export function SpeechSettingsCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectAccountSettings);

  return (
    <Card>
      <SpeechRateSlider />
      <SegmentedControl
        label={t('settings.verbosity.label')}
        options={verbositySchema.options.map(value => ({
          value,
          label: t(`settings.verbosity.names.${value}`),
        }))}
        value={settings.verbosity}
        onChange={verbosity => dispatch(accountSettingsChanged({ verbosity }))}
      />
      <AppText variant="secondary" style={styles.description}>
        {t(`settings.verbosity.descriptions.${settings.verbosity}`)}
      </AppText>
      <SegmentedControl
        label={t('settings.units.label')}
        options={unitsSchema.options.map(value => ({
          value,
          label: t(`settings.units.${value}`),
        }))}
        value={settings.units}
        onChange={units => dispatch(accountSettingsChanged({ units }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ description: { marginTop: -spacing.xs } });
