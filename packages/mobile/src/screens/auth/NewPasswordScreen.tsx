import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/store';
import { sessionPromptClosed } from '../../store/core/session/slice';
import { PasswordForm } from './form/PasswordForm';

/** Follows a code sign-in that removed the password of an unconfirmed account. */
export function NewPasswordScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closePrompt = () => dispatch(sessionPromptClosed());

  return (
    <PasswordForm
      title={t('auth.newPassword.title')}
      subtitle={t('auth.newPassword.summary')}
      skipAction={{ label: t('firstUse.notNow'), onPress: closePrompt }}
      onSaved={closePrompt}
    />
  );
}
