import { signUpRequestSchema } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppDispatch } from '../../hooks/store';
import type { ScreenProps } from '../../navigation/types';
import { createAccount } from '../../store/workflows/account/signIn';
import { EmailField, NewPasswordField } from './form/fields';
import { FormScreen } from './form/FormScreen';
import { useRequestForm } from './form/useRequestForm';

const formSchema = signUpRequestSchema.omit({ locale: true });

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useRequestForm({
    schema: formSchema,
    defaultValues: { email: '', password: '' },
    sendRequest: request => dispatch(createAccount(request)),
    fieldError: {
      code: 'email_taken',
      name: 'email',
      message: t('auth.errors.emailTaken'),
    },
  });
  const isEmailTaken = form.errors.email?.type === 'server';

  function openSignIn(): void {
    navigation.replace('SignIn', { email: form.getValues('email') });
  }

  function openCodeRequest(): void {
    navigation.navigate('RequestCode', {
      purpose: 'sign_in',
      email: form.getValues('email'),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('auth.createAccount')}
      subtitle={t('auth.signUpSummary')}
      submitLabel={t('auth.createAccount')}
      secondaryAction={
        <Button
          variant="plain"
          label={t('auth.useCode')}
          onPress={openCodeRequest}
        />
      }
    >
      <EmailField form={form} name="email" nextName="password" />
      {isEmailTaken && (
        <Button
          variant="secondary"
          label={t('auth.signInInstead')}
          onPress={openSignIn}
        />
      )}
      <NewPasswordField
        form={form}
        name="password"
        label={t('auth.password.label')}
      />
    </FormScreen>
  );
}
