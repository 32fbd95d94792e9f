import { codeRequestSchema } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/store';
import type { ScreenProps } from '../../navigation/types';
import { requestCode } from '../../store/workflows/account/signIn';
import { EmailField } from './form/fields';
import { FormScreen } from './form/FormScreen';
import { useRequestForm } from './form/useRequestForm';

const NEXT_SCREEN_BY_PURPOSE = {
  sign_in: 'EnterCode',
  password_reset: 'ResetPassword',
} as const;

export function RequestCodeScreen({
  navigation,
  route,
}: ScreenProps<'RequestCode'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { purpose } = route.params;
  const form = useRequestForm({
    schema: codeRequestSchema,
    defaultValues: route.params,
    async sendRequest(request) {
      await dispatch(requestCode(request));
      if (navigation.isFocused())
        navigation.navigate(NEXT_SCREEN_BY_PURPOSE[purpose], {
          email: request.email,
        });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(`auth.requestCode.${purpose}.title`)}
      subtitle={t(`auth.requestCode.${purpose}.summary`)}
      submitLabel={t('auth.requestCode.submit')}
    >
      <EmailField form={form} name="email" />
    </FormScreen>
  );
}
