import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** Replaces account data during a journey that has outlived its session. */
export function SignedOutState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="warning"
      icon={LogOut}
      title={t('auth.sessionEnd.signedOut.title')}
      message={t('auth.signInAfterJourney')}
    />
  );
}
