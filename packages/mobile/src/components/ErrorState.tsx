import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { joinSpokenParts } from './joinSpokenParts';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ onRetry, ...text }: ErrorStateProps) {
  const { t } = useTranslation();
  const { title = t('common.errorTitle'), message = t('common.errorMessage') } =
    text;
  useAnnouncement(joinSpokenParts([title, message]));

  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={message}
    >
      <Button icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
