import type { AppDependencies } from '../../dependencies';
import { createAuthLimiter } from '../auth/authLimiter';
import { createCodeAuthService } from '../auth/codeAuthService';
import { createCodeService } from '../auth/codeService';
import { createPasswordAuthService } from '../auth/passwordAuthService';
import { createSessionService } from '../auth/sessionService';
import { createSubscriptionService } from '../subscriptions/subscriptionService';
import { createAccountService } from './accountService';

export function createAccountServices(dependencies: AppDependencies) {
  const authLimiter = createAuthLimiter(dependencies);
  const sessions = createSessionService(dependencies);
  const codes = createCodeService(dependencies, authLimiter);
  const credentials = { authLimiter, codes, sessions };
  return {
    accounts: createAccountService(dependencies, credentials),
    authLimiter,
    codeAuth: createCodeAuthService(dependencies, credentials),
    passwordAuth: createPasswordAuthService(dependencies, credentials),
    sessions,
    subscriptions: createSubscriptionService(dependencies),
  };
}
