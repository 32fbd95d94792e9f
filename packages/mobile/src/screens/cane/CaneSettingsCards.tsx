import { formatSpokenDistance } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { BackgroundLocationBanner } from '../../components/connected/BackgroundLocationBanner';
import { ListGroup } from '../../components/ListGroup';
import { StepperSlider } from '../../components/StepperSlider';
import { SwitchRow } from '../../components/SwitchRow';
import {
  MAX_VIBRATION_LEVEL,
  MIN_VIBRATION_LEVEL,
  OBSTACLE_SENSITIVITIES,
  type VibrationLevel,
} from '../../domain/cane/types';
import { OBSTACLE_RANGE_CM } from '../../domain/cane/vibrationMachine';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../hooks/store';
import {
  deviceSettingsChanged,
  selectDeviceSettings,
} from '../../store/core/settings/slice';
import { selectCane } from '../../store/features/cane/slice';
import { changeCaneSettings } from '../../store/features/cane/thunks';

export function StrengthCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const level = useAppSelector(
    state => selectCane(state).settings.vibrationLevel
  );
  return (
    <Card>
      <StepperSlider
        label={t('cane.strength.label')}
        value={level}
        min={MIN_VIBRATION_LEVEL}
        max={MAX_VIBRATION_LEVEL}
        step={1}
        valueText={t('cane.strength.value', {
          level,
          maxLevel: MAX_VIBRATION_LEVEL,
        })}
        onChange={value =>
          dispatch(
            changeCaneSettings({ vibrationLevel: value as VibrationLevel })
          )
        }
      />
      <AppText variant="secondary">
        {t('cane.strength.note', { maxLevel: MAX_VIBRATION_LEVEL })}
      </AppText>
    </Card>
  );
}

export function SensitivityCard() {
  const format = useFormatContext();
  const { t } = format;
  const dispatch = useAppDispatch();
  const sensitivity = useAppSelector(
    state => selectCane(state).settings.sensitivity
  );
  const distance = formatSpokenDistance(
    OBSTACLE_RANGE_CM[sensitivity] / 100,
    format
  );
  return (
    <Card>
      <StepperSlider
        label={t('cane.sensitivity.label')}
        value={OBSTACLE_SENSITIVITIES.indexOf(sensitivity)}
        min={0}
        max={OBSTACLE_SENSITIVITIES.length - 1}
        step={1}
        valueText={t(`cane.sensitivity.names.${sensitivity}`)}
        onChange={index =>
          dispatch(
            changeCaneSettings({ sensitivity: OBSTACLE_SENSITIVITIES[index] })
          )
        }
      />
      <AppText variant="secondary">
        {t('cane.sensitivity.note', { distance })}
      </AppText>
    </Card>
  );
}

export function StandbyCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isCaneStandbyEnabled } = useAppSelector(selectDeviceSettings);
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('cane.standby.title')}
          subtitle={t('cane.standby.subtitle')}
          isOn={isCaneStandbyEnabled}
          onChange={isOn =>
            dispatch(deviceSettingsChanged({ isCaneStandbyEnabled: isOn }))
          }
        />
      </ListGroup>
      {isCaneStandbyEnabled && (
        <BackgroundLocationBanner title={t('cane.standbyNeedsLocation')} />
      )}
    </>
  );
}
