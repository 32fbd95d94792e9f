import type { AuthLimiter } from './authLimiter';
import type { CodeService } from './codeService';
import type { SessionService } from './sessionService';

/** The services on which the sign-in and account flows are built. */
export interface CredentialServices {
  authLimiter: AuthLimiter;
  codes: CodeService;
  sessions: SessionService;
}
