import type {
  SessionResponse,
  SignInRequest,
  SignUpRequest,
} from '@shoreline/shared';
import { ApiError } from '../../ApiError';
import type { AppDependencies } from '../../dependencies';
import { hashSecret, verifySecret } from './hashing';
import type { CredentialServices } from './types';
import { createUserRow, selectUserByEmail, serializeUser } from './users';

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is incorrect');
}

export function createPasswordAuthService(
  { db, clock, logger }: AppDependencies,
  { authLimiter, codes, sessions }: CredentialServices
) {
  async function signUp(request: SignUpRequest): Promise<SessionResponse> {
    const { email, password, locale } = request;
    const newUser = {
      ...createUserRow(email, locale, clock.getNowMs()),
      password_hash: await hashSecret(password),
    };
    const response = await db.transaction().execute(async transaction => {
      const user = await transaction
        .insertInto('users')
        .values(newUser)
        .onConflict(conflict => conflict.column('email').doNothing())
        .returningAll()
        .executeTakeFirstOrThrow(
          () => new ApiError('email_taken', 'email already has an account')
        );
      const token = await sessions.issueToken(transaction, user.id);
      return { token, user: serializeUser(user) };
    });
    // The account is usable without the code, which can be requested again.
    await codes
      .sendCode(email, 'email_confirmation')
      .catch(error =>
        logger.warn({ err: error }, 'Confirmation code not sent')
      );
    return response;
  }

  async function signIn(request: SignInRequest): Promise<SessionResponse> {
    const { email, password } = request;
    await authLimiter.enforceLimit('passwordAttemptsPerEmail', email);
    const user = await selectUserByEmail(db, email).executeTakeFirst();
    const isCorrect = await verifySecret(user?.password_hash, password);
    if (!user || !isCorrect) throw createInvalidCredentialsError();
    await authLimiter.resetLimit('passwordAttemptsPerEmail', email);

    return db.transaction().execute(async transaction => {
      // A password that was revoked during verification must not open a session.
      await selectUserByEmail(transaction, email)
        .where('password_hash', '=', user.password_hash)
        .forShare()
        .executeTakeFirstOrThrow(createInvalidCredentialsError);
      const token = await sessions.issueToken(transaction, user.id);
      return { token, user: serializeUser(user) };
    });
  }

  return { signUp, signIn };
}
