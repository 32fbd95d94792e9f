import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRequestError } from './useRequestForm';

export type RequestState =
  | { status: 'idle' | 'pending' | 'succeeded' }
  | { status: 'failed'; message: string };

/** Tracks an API request that a button starts. */
export function useRequestAction(sendRequest: () => Promise<void>) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<RequestState>({ status: 'idle' });

  function startRequest(): void {
    setRequest({ status: 'pending' });
    sendRequest().then(
      () => setRequest({ status: 'succeeded' }),
      error =>
        setRequest({ status: 'failed', message: formatRequestError(error, t) })
    );
  }

  return { request, startRequest };
}
