import { passwordChangeRequestSchema } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useOverlays } from '../../../hooks/useOverlays';
import { selectHasPassword } from '../../../store/core/session/slice';
import { changePassword } from '../../../store/core/session/thunks';
import { CurrentPasswordField, NewPasswordField } from './fields';
import { FormScreen, type FormScreenProps } from './FormScreen';
import { useRequestForm } from './useRequestForm';

interface PasswordFormProps extends Pick<
  FormScreenProps,
  'title' | 'subtitle' | 'skipAction'
> {
  onSaved: () => void;
}

/** Sets the password of the signed-in account. It asks for the current one if there is one. */
export function PasswordForm({ onSaved, ...screenProps }: PasswordFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useOverlays();
  const hasPassword = useAppSelector(selectHasPassword);
  const form = useRequestForm({
    schema: passwordChangeRequestSchema,
    defaultValues: {
      password: '',
      currentPassword: hasPassword ? '' : undefined,
    },
    async sendRequest(request) {
      await dispatch(changePassword(request));
      showSnackbar({ message: t('auth.password.saved') });
      onSaved();
    },
    fieldError: {
      code: 'invalid_credentials',
      name: 'currentPassword',
      message: t('auth.errors.wrongCurrentPassword'),
    },
  });

  return (
    <FormScreen
      {...screenProps}
      form={form}
      submitLabel={t('auth.password.save')}
    >
      {hasPassword && (
        <CurrentPasswordField
          form={form}
          name="currentPassword"
          nextName="password"
          label={t('auth.password.currentLabel')}
        />
      )}
      <NewPasswordField
        form={form}
        name="password"
        label={t('auth.password.newLabel')}
      />
    </FormScreen>
  );
}
