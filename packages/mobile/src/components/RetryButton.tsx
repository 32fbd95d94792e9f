import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

export function RetryButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return <Button icon={RotateCw} label={t('common.retry')} onPress={onPress} />;
}
