import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { selectIsPermissionGranted } from '../../../store/core/permissions/slice';
import { dictateText } from '../../../store/workflows/voice/thunks';

export function DictateButton({
  onDictate,
}: {
  onDictate: (text: string) => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasMicrophone = useAppSelector(state =>
    selectIsPermissionGranted(state, 'microphone')
  );
  if (!hasMicrophone) return null;

  async function dictateQuery() {
    Keyboard.dismiss();
    const transcript = await dispatch(dictateText());
    if (transcript) onDictate(transcript);
  }

  return (
    <IconButton
      variant="accent"
      icon={Mic}
      label={t('navigate.search.dictate')}
      onPress={() => void dictateQuery()}
    />
  );
}
