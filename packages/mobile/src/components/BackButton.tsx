import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { useBackAction } from '../hooks/useBackAction';
import { IconButton } from './IconButton';

export function BackButton() {
  const { t } = useTranslation();
  const goBack = useBackAction();
  return (
    <IconButton
      variant="card"
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={goBack}
    />
  );
}
