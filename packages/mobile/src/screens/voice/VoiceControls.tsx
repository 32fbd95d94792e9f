import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { SessionState } from '../../domain/voice/types';
import { useAppDispatch } from '../../hooks/store';
import {
  handleCaneButton,
  openVoiceAssistant,
} from '../../store/workflows/voice/thunks';

export function VoiceControls({ status }: Pick<SessionState, 'status'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  if (status === 'menu') {
    return (
      <ButtonRow>
        <Button
          label={t('voice.menu.next')}
          variant="heroOutline"
          size="large"
          onPress={() => dispatch(handleCaneButton('press'))}
        />
        <Button
          label={t('voice.menu.choose')}
          icon={Check}
          variant="accent"
          size="large"
          onPress={() => dispatch(handleCaneButton('hold'))}
        />
      </ButtonRow>
    );
  }
  return (
    <Button
      label={t(status === 'listening' ? 'voice.stopListening' : 'voice.speak')}
      icon={Mic}
      variant="accent"
      size="large"
      onPress={() => dispatch(openVoiceAssistant())}
    />
  );
}
