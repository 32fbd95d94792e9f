import { ONE_TIME_CODE_LIFETIME_MIN } from '@shoreline/shared';
import type { CodePurpose } from '../../db/tables/accounts';
import type { MailMessage } from './mailer';

const WORDING_BY_PURPOSE = {
  sign_in: { codeName: 'sign-in code', usage: 'in the app to sign in' },
  password_reset: {
    codeName: 'password reset code',
    usage: 'in the app to choose a new password',
  },
  email_confirmation: {
    codeName: 'confirmation code',
    usage: 'in the app to confirm your email address',
  },
  account_deletion: {
    codeName: 'account deletion code',
    usage: 'on the web page to delete your account for good',
  },
} satisfies Record<CodePurpose, object>;

/** The subject starts with `code`, so a screen reader speaks it from the notification. */
export function createCodeMessage(
  to: string,
  purpose: CodePurpose,
  code: string
): MailMessage {
  const { codeName, usage } = WORDING_BY_PURPOSE[purpose];
  return {
    to,
    subject: `${code} is your Shoreline ${codeName}`,
    text: [
      `Your Shoreline ${codeName} is ${code}`,
      `Enter it ${usage}. It works once, for ${ONE_TIME_CODE_LIFETIME_MIN} minutes.`,
      "Don't share it with anyone. If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}
