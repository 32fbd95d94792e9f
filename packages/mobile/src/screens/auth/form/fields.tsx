// The credential fields, each with its keyboard, autofill hint and validation message.

import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  ONE_TIME_CODE_LENGTH,
} from '@shoreline/shared';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';
import type { TextFieldProps } from '../../../components/TextField';

interface FieldProps<Values extends FieldValues, Request> {
  form: {
    control: Control<Values, unknown, Request>;
    setFocus: (name: FieldPath<NoInfer<Values>>) => void;
    submitForm: () => void;
  };
  name: FieldPath<NoInfer<Values>>;
  /** The field that the return key focuses. Without it, the key submits the form. */
  nextName?: FieldPath<NoInfer<Values>>;
  label: string;
}

function CredentialField<Values extends FieldValues, Request>({
  form,
  nextName,
  ...fieldProps
}: FieldProps<Values, Request> & TextFieldProps & { invalidMessage: string }) {
  return (
    <FormTextField
      {...fieldProps}
      control={form.control}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={
        nextName ? () => form.setFocus(nextName) : form.submitForm
      }
    />
  );
}

export function EmailField<Values extends FieldValues, Request>(
  props: Omit<FieldProps<Values, Request>, 'label'>
) {
  const { t } = useTranslation();
  return (
    <CredentialField
      {...props}
      label={t('auth.email.label')}
      invalidMessage={t('auth.email.invalid')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues, Request>(
  props: FieldProps<Values, Request>
) {
  const { t } = useTranslation();
  return (
    <CredentialField
      {...props}
      isPassword
      invalidMessage={t('auth.password.missing')}
      autoComplete="current-password"
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Request>(
  props: FieldProps<Values, Request>
) {
  const { t } = useTranslation();
  const limits = {
    minLength: MIN_PASSWORD_LENGTH,
    maxLength: MAX_PASSWORD_LENGTH,
  };
  return (
    <CredentialField
      {...props}
      isPassword
      helperText={t('auth.password.helper', limits)}
      invalidMessage={t('auth.password.invalid', limits)}
      autoComplete="new-password"
    />
  );
}

/** It has no `maxLength`, which would truncate a pasted "123 456". */
export function CodeField<Values extends FieldValues, Request>(
  props: FieldProps<Values, Request>
) {
  const { t } = useTranslation();
  return (
    <CredentialField
      {...props}
      isCode
      invalidMessage={t('auth.code.invalid', { length: ONE_TIME_CODE_LENGTH })}
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}
