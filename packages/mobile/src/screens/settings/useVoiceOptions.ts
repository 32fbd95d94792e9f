import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import {
  findVoiceOption,
  listVoiceOptions,
  type VoiceOption,
} from '../../domain/speech/voiceOptions';
import { useAppSelector } from '../../hooks/store';
import { useIsShown } from '../../hooks/store/useDeviceState';
import { selectDeviceSettings } from '../../store/core/settings/slice';

/** Loads the voices whenever the screen is shown, since the system settings can add or remove one. */
export function useVoiceOptions() {
  const { t } = useTranslation();
  const { speechOutput } = usePlatform();
  const { voiceId } = useAppSelector(selectDeviceSettings);
  const isShown = useIsShown();
  const [{ options, hasFailed }, setResult] = useState<{
    options?: VoiceOption[];
    hasFailed?: boolean;
  }>({});

  const loadOptions = useCallback(() => {
    speechOutput.listVoices().then(
      voices => setResult({ options: listVoiceOptions(voices, t) }),
      () => setResult({ hasFailed: true })
    );
  }, [speechOutput, t]);

  useEffect(() => {
    if (isShown) loadOptions();
  }, [isShown, loadOptions]);

  return {
    options,
    selectedOption: options && findVoiceOption(options, voiceId),
    hasFailed,
    loadOptions,
  };
}
