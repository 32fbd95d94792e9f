import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../system';

/** The JavaScript engine writes these messages from identifiers. Any other message can quote user data. */
const ENGINE_ERROR_TYPES = ['TypeError', 'ReferenceError'];

function redactException(exception: Sentry.Exception): Sentry.Exception {
  return ENGINE_ERROR_TYPES.includes(exception.type ?? '')
    ? exception
    : { ...exception, value: '[redacted]' };
}

/** Removes each field that can hold coordinates, an address, a transcript or an e-mail address. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const {
    breadcrumbs,
    exception,
    extra,
    logentry,
    message,
    request,
    user,
    ...retainedFields
  } = event;
  return {
    ...retainedFields,
    exception: { values: exception?.values?.map(redactException) },
  };
}

export function createCrashReporter(dsn: string | null): CrashReporter {
  if (dsn === null) {
    // eslint-disable-next-line no-console -- Without a DSN, the device log is the only record of an error.
    return { reportError: error => console.error(error) };
  }

  Sentry.init({
    dsn,
    beforeSend: redactEvent,
    sendDefaultPii: false,
    // beforeSend does not run for native crashes, and a request URL contains coordinates.
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableMemoryIntrospection: false,
  });
  return { reportError: error => void Sentry.captureException(error) };
}
