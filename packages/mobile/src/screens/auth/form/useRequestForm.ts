import { zodResolver } from '@hookform/resolvers/zod';
import { formatSpokenDuration } from '@shoreline/shared';
import type { TFunction } from 'i18next';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  getErrorCode,
  type RequestError,
  type RequestErrorCode,
} from '../../../services/RequestError';

interface RequestFormOptions<Values extends FieldValues, Request> {
  schema: z.ZodType<Request, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  sendRequest: (request: Request) => Promise<void>;
  /** The API error that is shown beside a field. Any other becomes `requestError`. */
  fieldError?: {
    code: RequestErrorCode;
    name: FieldPath<NoInfer<Values>>;
    message: string;
  };
}

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  requestError: string | undefined;
}

export function formatRequestError(error: unknown, t: TFunction): string {
  const errorCode = getErrorCode(error);
  if (errorCode === 'offline') return t('auth.errors.offline');
  if (errorCode === 'unauthorized') return t('auth.sessionEnd.expired.title');
  if (errorCode === 'account_in_use') return t('auth.errors.accountInUse');
  if (errorCode !== 'rate_limited') return t('auth.errors.other');

  const { retryAfterSec } = error as RequestError;
  if (!retryAfterSec) return t('auth.errors.rateLimited');
  const roundedUpSec = Math.ceil(retryAfterSec / 60) * 60;
  return t('auth.errors.rateLimitedFor', {
    duration: formatSpokenDuration(roundedUpSec, t),
  });
}

/** A form that validates with `schema` and submits through one API request. */
export function useRequestForm<Values extends FieldValues, Request>({
  schema,
  defaultValues,
  sendRequest,
  fieldError,
}: RequestFormOptions<Values, Request>) {
  const { t } = useTranslation();
  const {
    control,
    formState: { errors, isSubmitting },
    getValues,
    handleSubmit,
    setError,
    setFocus,
  } = useForm({ resolver: zodResolver(schema), defaultValues });

  function showError(error: unknown): void {
    if (fieldError?.code === getErrorCode(error)) {
      setError(fieldError.name, {
        type: 'server',
        message: fieldError.message,
      });
    } else {
      setError('root', { message: formatRequestError(error, t) });
    }
  }

  function submitForm(): void {
    // The keyboard's return key stays enabled during the request.
    if (!isSubmitting)
      void handleSubmit(request => sendRequest(request).catch(showError))();
  }

  return {
    control,
    errors,
    getValues,
    setFocus,
    submitForm,
    isSubmitting,
    requestError: errors.root?.message,
  };
}
