import { ONE_TIME_CODE_LIFETIME_MIN } from '@shoreline/shared';
import type { CodePurpose } from '../../db/tables/accounts';
import type { MailMessage } from './mailer';

const WORDING_BY_PURPOSE = {
  sign_in: { codeName: 'sign-in code', action: 'sign in' },
  password_reset: {
    codeName: 'password reset code',
    action: 'choose a new password',
  },
  email_confirmation: {
    codeName: 'confirmation code',
    action: 'confirm your email address',
  },
} satisfies Record<CodePurpose, object>;

/** The subject starts with `code`, so a screen reader speaks it from the notification. */
export function createCodeMessage(
  to: string,
  purpose: CodePurpose,
  code: string
): MailMessage {
  const { codeName, action } = WORDING_BY_PURPOSE[purpose];
  return {
    to,
    subject: `${code} is your Shoreline ${codeName}`,
    text: [
      `Your Shoreline ${codeName} is ${code}`,
      `Enter it in the app to ${action}. It works once, for ${ONE_TIME_CODE_LIFETIME_MIN} minutes.`,
      "Don't share it with anyone. If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}
