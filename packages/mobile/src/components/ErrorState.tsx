import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { joinSpokenParts } from './SpokenGroup';

export function RetryButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return <Button icon={RotateCw} label={t('common.retry')} onPress={onPress} />;
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  isOffline?: boolean;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message,
  isOffline,
  onRetry,
}: ErrorStateProps) {
  const { t } = useTranslation();
  const text = {
    title: title ?? t(isOffline ? 'common.offline' : 'common.errorTitle'),
    message:
      message ?? t(isOffline ? 'common.errorMessage' : 'common.serverError'),
  };
  useAnnouncement(joinSpokenParts([text.title, text.message]));

  return (
    <EmptyState
      {...text}
      icon={isOffline ? WifiOff : TriangleAlert}
      tone={isOffline ? 'warning' : 'danger'}
    >
      <RetryButton onPress={onRetry} />
    </EmptyState>
  );
}
