export const TEST_PASSWORD = 'shoreline-dev';

export const TEST_LOGINS = [
  { email: 'trial@shoreline.test', status: 'trial' },
  { email: 'expired@shoreline.test', status: 'expired' },
] as const;
