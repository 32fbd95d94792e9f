import { passwordResetRequestSchema } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/store';
import type { ScreenProps } from '../../navigation/types';
import {
  requestCode,
  resetPassword,
} from '../../store/workflows/account/signIn';
import { CodeFormScreen, useCodeFieldError } from './form/CodeFormScreen';
import { CodeField, NewPasswordField } from './form/fields';
import { useRequestForm } from './form/useRequestForm';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email } = route.params;
  const form = useRequestForm({
    schema: passwordResetRequestSchema,
    defaultValues: { email, code: '', password: '' },
    sendRequest: request => dispatch(resetPassword(request)),
    fieldError: useCodeFieldError(),
  });

  return (
    <CodeFormScreen
      form={form}
      email={email}
      isConditional
      title={t('auth.code.title')}
      submitLabel={t('auth.password.save')}
      resendCode={() =>
        dispatch(requestCode({ email, purpose: 'password_reset' }))
      }
    >
      <CodeField
        form={form}
        name="code"
        nextName="password"
        label={t('auth.code.labels.reset')}
      />
      <NewPasswordField
        form={form}
        name="password"
        label={t('auth.password.newLabel')}
      />
    </CodeFormScreen>
  );
}
