import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SelectableCard } from '../../components/SelectableCard';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  deviceSettingsChanged,
  selectDeviceSettings,
} from '../../store/core/settings/slice';
import { StepScreen, type StepProps } from './StepScreen';

const SPEECH_CHANNELS = ['tts', 'screenReader'] as const;

export function SpeechChannelStep({ progress, onDismiss }: StepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectDeviceSettings);

  return (
    <StepScreen
      progress={progress}
      icon={AudioLines}
      title={t('firstUse.speechChannel.title')}
      message={t('firstUse.speechChannel.message')}
      footer={<Button label={t('common.continue')} onPress={onDismiss} />}
    >
      {SPEECH_CHANNELS.map(speechChannel => (
        <SelectableCard
          key={speechChannel}
          title={t(`firstUse.speechChannel.${speechChannel}.title`)}
          subtitle={t(`firstUse.speechChannel.${speechChannel}.subtitle`)}
          isSelected={speechChannel === settings.speechChannel}
          onSelect={() => dispatch(deviceSettingsChanged({ speechChannel }))}
        />
      ))}
    </StepScreen>
  );
}
