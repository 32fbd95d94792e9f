import {
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_LIFETIME_MIN,
} from '@shoreline/shared';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { Trans, useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormScreen, type FormScreenProps } from './FormScreen';
import { useRequestAction } from './useRequestAction';

interface CodeFormScreenProps extends Omit<
  FormScreenProps,
  'subtitle' | 'secondaryAction'
> {
  email: string;
  /** True when a code is mailed only if `email` has an account, which the API does not reveal. */
  isConditional?: boolean;
  resendCode: () => Promise<void>;
}

function Address({ email }: { email: string }) {
  return <AppText variant="bodyStrong">{email}</AppText>;
}

/** Returns the `fieldError` of a form that has a CodeField named `code`. */
export function useCodeFieldError() {
  const { t } = useTranslation();
  return {
    code: 'invalid_code',
    name: 'code',
    message: t('auth.errors.wrongCode'),
  } as const;
}

/** A form for a code that was mailed to `email`. */
export function CodeFormScreen({
  email,
  isConditional = false,
  resendCode,
  children,
  ...screenProps
}: CodeFormScreenProps) {
  const { t } = useTranslation();
  const { request, startRequest } = useRequestAction(resendCode);

  return (
    <FormScreen
      {...screenProps}
      subtitle={
        <Trans
          i18nKey={
            isConditional ? 'auth.code.conditionalSummary' : 'auth.code.summary'
          }
          values={{
            length: ONE_TIME_CODE_LENGTH,
            minutes: ONE_TIME_CODE_LIFETIME_MIN,
          }}
          components={{ address: <Address email={email} /> }}
        />
      }
      secondaryAction={
        <Button
          variant={screenProps.skipAction ? 'secondary' : 'plain'}
          label={t('auth.code.resend')}
          isLoading={request.status === 'pending'}
          onPress={startRequest}
        />
      }
    >
      {children}
      {request.status === 'succeeded' && (
        <Banner
          tone="success"
          icon={MailCheck}
          title={t(
            isConditional ? 'auth.code.conditionalResent' : 'auth.code.resent'
          )}
          isAnnounced
        />
      )}
      {request.status === 'failed' && (
        <Banner tone="danger" title={request.message} isAnnounced />
      )}
    </FormScreen>
  );
}
