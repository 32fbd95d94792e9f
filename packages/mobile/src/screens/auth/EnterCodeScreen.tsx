import { codeSignInRequestSchema } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/store';
import type { ScreenProps } from '../../navigation/types';
import {
  requestCode,
  signInWithCode,
} from '../../store/workflows/account/signIn';
import { CodeFormScreen, useCodeFieldError } from './form/CodeFormScreen';
import { CodeField } from './form/fields';
import { useRequestForm } from './form/useRequestForm';

const formSchema = codeSignInRequestSchema.omit({ locale: true });

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email } = route.params;
  const form = useRequestForm({
    schema: formSchema,
    defaultValues: { email, code: '' },
    sendRequest: request => dispatch(signInWithCode(request)),
    fieldError: useCodeFieldError(),
  });

  return (
    <CodeFormScreen
      form={form}
      email={email}
      title={t('auth.code.title')}
      submitLabel={t('auth.signIn')}
      resendCode={() => dispatch(requestCode({ email, purpose: 'sign_in' }))}
    >
      <CodeField form={form} name="code" label={t('auth.code.labels.signIn')} />
    </CodeFormScreen>
  );
}
