import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectIsPermissionGranted } from '../../store/core/permissions/slice';
import { selectRootFlow } from '../../store/workflows/account/selectRootFlow';
import { openVoiceAssistant } from '../../store/workflows/voice/thunks';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

/** Returns false before sign-in and without the microphone permission, when VoiceButton renders nothing. */
export function useIsVoiceAvailable(): boolean {
  return useAppSelector(
    state =>
      selectRootFlow(state) === 'main' &&
      selectIsPermissionGranted(state, 'microphone')
  );
}

export function VoiceButton({ isLarge = false }: { isLarge?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isAvailable = useIsVoiceAvailable();
  if (!isAvailable) return null;

  const props = {
    icon: Mic,
    label: t('tabs.voiceButton'),
    onPress: () => dispatch(openVoiceAssistant()),
  };
  return isLarge ? (
    <Button {...props} variant="accent" size="voice" />
  ) : (
    <IconButton {...props} variant="accent" />
  );
}
