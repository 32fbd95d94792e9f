import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '../crashReporter';
import { getLastArguments } from './mockHelpers';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example.com/1';

function getSentryOptions() {
  createCrashReporter(DSN);
  return getLastArguments(Sentry.init)[0];
}

function getSentEvent(event: Partial<Sentry.ErrorEvent>) {
  return getSentryOptions().beforeSend?.({ ...event, type: undefined }, {});
}

beforeEach(() => jest.clearAllMocks());

it('does not initialize Sentry without a DSN', () => {
  createCrashReporter(null);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('sends a reported error to Sentry', () => {
  const error = new Error('Unexpected state');

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

it('disables the breadcrumbs that a native crash would include', () => {
  expect(getSentryOptions()).toMatchObject({
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
  });
});

it('removes user data from an event', () => {
  const sentEvent = getSentEvent({
    breadcrumbs: [{ message: 'take me home' }],
    exception: {
      values: [{ type: 'Error', value: 'No route to 12 Mill Lane' }],
    },
    extra: { lat: 42.35 },
    message: 'take me home',
    request: { url: '/places?lat=42.35' },
    user: { email: 'user@example.com' },
  });

  expect(sentEvent).toEqual({
    exception: { values: [{ type: 'Error', value: '[redacted]' }] },
  });
});

it('retains the message and the stack trace of an engine error', () => {
  const exception = {
    values: [
      {
        type: 'TypeError',
        value: 'undefined is not a function',
        stacktrace: { frames: [{ lineno: 7 }] },
      },
    ],
  };

  expect(getSentEvent({ exception })).toEqual({ exception });
});
