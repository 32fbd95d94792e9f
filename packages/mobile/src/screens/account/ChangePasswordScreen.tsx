import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import type { ScreenProps } from '../../navigation/types';
import { selectHasPassword } from '../../store/core/session/slice';
import { PasswordForm } from '../auth/form/PasswordForm';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const hasPassword = useAppSelector(selectHasPassword);
  return (
    <PasswordForm
      title={t(
        hasPassword ? 'account.password.change' : 'account.password.add'
      )}
      subtitle={t('account.password.summary')}
      onSaved={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
