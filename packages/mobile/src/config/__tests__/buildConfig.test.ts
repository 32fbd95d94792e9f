import { parseBuildConfig } from '../buildConfig';

const API_URL = 'https://api.example.com';
const RELEASE = { isRelease: true };

it('treats empty optional values as unset', () => {
  const variables = { API_URL, GOOGLE_MAPS_IOS_KEY: '', SENTRY_DSN: '' };

  expect(parseBuildConfig(variables, RELEASE)).toEqual({
    apiUrl: API_URL,
    hasMapsKey: { android: false, ios: false },
    sentryDsn: null,
  });
});

it('reports a Maps key for its own platform only', () => {
  const { hasMapsKey } = parseBuildConfig(
    { API_URL, GOOGLE_MAPS_IOS_KEY: 'key' },
    RELEASE
  );

  expect(hasMapsKey).toEqual({ android: false, ios: true });
});

it('removes surrounding spaces and a trailing slash from API_URL', () => {
  expect(parseBuildConfig({ API_URL: ` ${API_URL}/ ` }, RELEASE).apiUrl).toBe(
    API_URL
  );
});

it('accepts an http API_URL in a debug build', () => {
  const { apiUrl } = parseBuildConfig(
    { API_URL: 'http://localhost:3000' },
    { isRelease: false }
  );

  expect(apiUrl).toBe('http://localhost:3000');
});

it.each(['http://api.example.com', 'api.example.com', '', undefined])(
  'rejects API_URL %p in a release build',
  apiUrl => {
    expect(() => parseBuildConfig({ API_URL: apiUrl }, RELEASE)).toThrow(
      'API_URL must be an https URL'
    );
  }
);

it('rejects a SENTRY_DSN that is not a URL', () => {
  expect(() =>
    parseBuildConfig({ API_URL, SENTRY_DSN: 'abc' }, RELEASE)
  ).toThrow('SENTRY_DSN must be an https URL');
});
