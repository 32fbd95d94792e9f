import { signInRequestSchema, type CodeRequest } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppDispatch } from '../../hooks/store';
import type { ScreenProps } from '../../navigation/types';
import { signInWithPassword } from '../../store/workflows/account/signIn';
import { FieldLink } from './form/FieldLink';
import { CurrentPasswordField, EmailField } from './form/fields';
import { FormScreen } from './form/FormScreen';
import { useRequestForm } from './form/useRequestForm';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useRequestForm({
    schema: signInRequestSchema,
    defaultValues: { email: route.params.email, password: '' },
    sendRequest: request => dispatch(signInWithPassword(request)),
    fieldError: {
      code: 'invalid_credentials',
      name: 'password',
      message: t('auth.errors.wrongCredentials'),
    },
  });

  function openCodeRequest(purpose: CodeRequest['purpose']): void {
    navigation.navigate('RequestCode', {
      purpose,
      email: form.getValues('email'),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('auth.signIn')}
      submitLabel={t('auth.signIn')}
      secondaryAction={
        <Button
          variant="plain"
          label={t('auth.useCode')}
          onPress={() => openCodeRequest('sign_in')}
        />
      }
    >
      <EmailField form={form} name="email" nextName="password" />
      <CurrentPasswordField
        form={form}
        name="password"
        label={t('auth.password.label')}
      />
      <FieldLink
        label={t('auth.forgotPassword')}
        onPress={() => openCodeRequest('password_reset')}
      />
    </FormScreen>
  );
}
