// The one API client: bearer token, sign-out on 401, and retries with backoff.

import type { ErrorResponse } from '@shoreline/shared';
import axios, {
  isAxiosError,
  type AxiosError,
  type AxiosInstance,
} from 'axios';
import { RequestError } from './RequestError';
import { reviveUnknownValues } from './reviveUnknownValues';

const REQUEST_TIMEOUT_MS = 8000;
const RETRY_DELAYS_MS = [1000, 2000];
const GATEWAY_ERROR_STATUSES = [502, 503, 504];

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The delay before each remaining retry. Pass `[]` for a request that must not repeat. */
    retryDelaysMs?: number[];
  }
}

export type HttpClient = AxiosInstance;

interface HttpClientOptions {
  apiUrl: string;
  getToken(): string | null;
  isOnline(): boolean;
  onUnauthorized(): void;
  /** Retry libraries wait with `setTimeout`, which stalls on a locked phone. */
  waitForDelay(delayMs: number): Promise<void>;
}

/** Returns true when no response came from the API process. */
function isConnectionFailure({
  response,
}: AxiosError<Partial<ErrorResponse>>): boolean {
  return (
    !response ||
    (GATEWAY_ERROR_STATUSES.includes(response.status) && !response.data?.error)
  );
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const http = axios.create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    retryDelaysMs: RETRY_DELAYS_MS,
    parseReviver: reviveUnknownValues,
  });

  function getAuthorizationHeader(): string | undefined {
    const token = options.getToken();
    return token ? `Bearer ${token}` : undefined;
  }

  async function retryRequest({ config }: AxiosError) {
    const [delayMs, ...retryDelaysMs] = config?.retryDelaysMs ?? [];
    if (delayMs === undefined) throw new RequestError('offline');
    await options.waitForDelay(delayMs);
    return http.request({ ...config, retryDelaysMs });
  }

  http.interceptors.request.use(config => {
    if (!options.isOnline()) throw new RequestError('offline');
    // A retry keeps its token, so that it never acts for the next user.
    config.headers.Authorization ??= getAuthorizationHeader();
    return config;
  });

  http.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError<Partial<ErrorResponse>>(error)) throw error;
    if (isConnectionFailure(error)) return retryRequest(error);

    const code = error.response?.data?.error?.code ?? 'internal_error';
    // A late 401 for an earlier token must not end a newer session.
    const usedCurrentToken =
      error.config?.headers.Authorization === getAuthorizationHeader();
    if (code === 'unauthorized' && usedCurrentToken) options.onUnauthorized();
    const retryAfterSec = Number(error.response?.headers['retry-after']);
    throw new RequestError(code, retryAfterSec || undefined);
  });

  return http;
}
