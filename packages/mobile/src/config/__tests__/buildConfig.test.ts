import { parseBuildConfig } from '../buildConfig';

const API_URL = 'https://api.example.com';
const DEBUG = { isRelease: false };
const RELEASE = { isRelease: true };
const RELEASE_VARIABLES = {
  API_URL,
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
  TERMS_OF_USE_URL: 'https://example.com/terms',
};

it('treats empty optional values as unset', () => {
  const variables = {
    API_URL,
    GOOGLE_MAPS_IOS_KEY: '',
    SENTRY_DSN: '',
    TERMS_OF_USE_URL: '',
  };

  expect(parseBuildConfig(variables, DEBUG)).toEqual({
    apiUrl: API_URL,
    hasMapsKey: { android: false, ios: false },
    legalUrls: { termsOfUse: null, privacyPolicy: null },
    sentryDsn: null,
  });
});

it('reports a Maps key for its own platform only', () => {
  const { hasMapsKey } = parseBuildConfig(
    { API_URL, GOOGLE_MAPS_IOS_KEY: 'key' },
    DEBUG
  );

  expect(hasMapsKey).toEqual({ android: false, ios: true });
});

it('removes surrounding spaces and a trailing slash from API_URL', () => {
  expect(parseBuildConfig({ API_URL: ` ${API_URL}/ ` }, DEBUG).apiUrl).toBe(
    API_URL
  );
});

it('accepts an http API_URL in a debug build', () => {
  const { apiUrl } = parseBuildConfig(
    { API_URL: 'http://localhost:3000' },
    DEBUG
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

it('reads the legal URLs', () => {
  expect(parseBuildConfig(RELEASE_VARIABLES, RELEASE).legalUrls).toEqual({
    termsOfUse: 'https://example.com/terms',
    privacyPolicy: 'https://example.com/privacy',
  });
});

it.each(['PRIVACY_POLICY_URL', 'TERMS_OF_USE_URL'])(
  'rejects an empty %s in a release build',
  name => {
    expect(() =>
      parseBuildConfig({ ...RELEASE_VARIABLES, [name]: '' }, RELEASE)
    ).toThrow(`${name} must be an https URL`);
  }
);

it('rejects a SENTRY_DSN that is not a URL', () => {
  expect(() => parseBuildConfig({ API_URL, SENTRY_DSN: 'abc' }, DEBUG)).toThrow(
    'SENTRY_DSN must be an https URL'
  );
});
