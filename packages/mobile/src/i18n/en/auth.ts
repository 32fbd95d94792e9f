export const auth = {
  welcome: {
    headline: 'Go where you want to go.',
    benefits: {
      walking: 'Hear every turn, crossing and step.',
      transit: 'Get off at the right stop.',
      cane: 'Ask your cane. Pocket your phone.',
    },
    narration:
      'Welcome to Shoreline. It guides you on foot, and tells you about every turn, crossing and flight of stairs on the map.\n' +
      'On a bus or train, it tells you when to get off.\n' +
      'With a smart cane, you can ask for all of this and leave your phone in your pocket.\n' +
      'To begin, create an account or sign in.',
  },
  sessionEnd: {
    signedOut: {
      title: 'You are signed out',
      message: 'Sign in to get back to your saved places.',
    },
    expired: {
      title: 'Please sign in again',
      message:
        'You were signed out. This happens after a password change or a long time away.',
    },
    accountDeleted: {
      title: 'Your account is deleted',
      message: 'Your data is gone from Shoreline and from this phone.',
    },
    deletionFailed: {
      title: 'Your account was not deleted',
      message: 'You are signed out. Sign in again, then delete it.',
    },
    deletionUnconfirmed: {
      title: 'Deletion is not confirmed yet',
      message:
        'No answer came back. Shoreline will check as soon as it can, and tell you.',
    },
  },
  signInAfterJourney: 'You can sign in again when this journey has ended.',
  createAccount: 'Create account',
  signIn: 'Sign in',
  useCode: 'E-mail me a code instead',
  forgotPassword: 'Forgot password?',
  signUpSummary:
    'It keeps your saved places and settings when you change phones.',
  signInInstead: 'Sign in instead',
  requestCode: {
    sign_in: {
      title: 'Sign in with a code',
      summary:
        'We’ll e-mail you a code. You don’t need a password. A new address gets a new account.',
    },
    password_reset: {
      title: 'Reset password',
      summary:
        'If the address has an account, we’ll e-mail you a code, and you choose a new password.',
    },
    submit: 'Send code',
  },
  code: {
    title: 'Check your e-mail',
    summary:
      'We sent a {{length}}-digit code to <address/>. It works for {{minutes}}\u00A0minutes.',
    conditionalSummary:
      'If <address/> has an account, we sent it a {{length}}-digit code. It works for {{minutes}}\u00A0minutes.',
    labels: {
      signIn: 'Sign-in code',
      reset: 'Reset code',
      confirmation: 'Confirmation code',
    },
    invalid: 'Enter the {{length}} digits from the e-mail.',
    resend: 'Send a new code',
    resent: 'We sent a new code. Use the newest one.',
    conditionalResent:
      'If this address has an account, we sent a new code. Use the newest one.',
  },
  email: {
    label: 'E-mail',
    invalid: 'Enter an e-mail address, like name@example.com.',
  },
  password: {
    label: 'Password',
    currentLabel: 'Current password',
    newLabel: 'New password',
    missing: 'Enter your password.',
    helper: 'At least {{minLength}} characters.',
    invalid: 'Use {{minLength}} to {{maxLength}} characters.',
    save: 'Save password',
    saved: 'Password saved',
  },
  newPassword: {
    title: 'Choose a new password',
    summary:
      'This address had never been confirmed. To keep the account yours, we removed its old password and signed out other phones.',
  },
  errors: {
    emailTaken: 'This address already has an account.',
    wrongCredentials: 'That e-mail or password is not right.',
    wrongCurrentPassword: 'That is not your current password.',
    wrongCode:
      'That code is not right or has expired. Check it, or send a new one.',
    offline: 'Can’t reach Shoreline. Check your connection and try again.',
    rateLimited: 'Too many tries for now. Wait a while, then try again.',
    rateLimitedFor: 'Too many tries. Try again in {{duration}}.',
    accountInUse:
      'It has been confirmed or used on another phone. You can still delete it in Settings.',
    other: 'Something went wrong on our side. Try again in a moment.',
  },
} as const;
