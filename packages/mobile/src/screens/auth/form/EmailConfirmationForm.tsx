import { emailConfirmationRequestSchema } from '@shoreline/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useOverlays } from '../../../hooks/useOverlays';
import { selectEmail } from '../../../store/core/session/slice';
import {
  confirmEmail,
  requestConfirmationCode,
} from '../../../store/core/session/thunks';
import { CodeFormScreen, useCodeFieldError } from './CodeFormScreen';
import { CodeField } from './fields';
import type { FormScreenProps } from './FormScreen';
import { useRequestForm } from './useRequestForm';

interface EmailConfirmationFormProps extends Pick<
  FormScreenProps,
  'skipAction'
> {
  onConfirmed: () => void;
  children?: ReactNode;
}

export function EmailConfirmationForm({
  skipAction,
  onConfirmed,
  children,
}: EmailConfirmationFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useOverlays();
  const email = useAppSelector(selectEmail);
  const form = useRequestForm({
    schema: emailConfirmationRequestSchema,
    defaultValues: { code: '' },
    async sendRequest({ code }) {
      await dispatch(confirmEmail(code));
      showSnackbar({ message: t('account.confirmation.confirmed') });
      onConfirmed();
    },
    fieldError: useCodeFieldError(),
  });

  return (
    <CodeFormScreen
      form={form}
      email={email}
      title={t('account.confirmation.title')}
      submitLabel={t('account.confirmation.submit')}
      skipAction={skipAction}
      resendCode={() => dispatch(requestConfirmationCode())}
    >
      <CodeField
        form={form}
        name="code"
        label={t('auth.code.labels.confirmation')}
      />
      {children}
    </CodeFormScreen>
  );
}
