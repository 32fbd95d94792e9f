export const account = {
  title: 'Account',
  signedInAs: 'Signed in as',
  endsJourney: 'This ends your journey.',
  confirmation: {
    confirmed: 'E-mail confirmed',
    unconfirmed: 'Not confirmed',
    title: 'Confirm your e-mail',
    reason:
      'Check that our mail reaches you, so you can get back in if you forget your password.',
    submit: 'Confirm',
    skip: 'Do this later',
  },
  password: {
    change: 'Change password',
    add: 'Add a password',
    summary: 'Other phones will be signed out.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'You will need a connection to sign in again.',
    unsynced:
      'Your latest changes reach your account only if you are the next to sign in on this phone.',
  },
  deletion: {
    title: 'Delete account',
    summary:
      'This erases everything below from Shoreline and from this phone, at once and for good.',
    account: 'Your account',
    places: {
      title: 'Your places',
      subtitle: 'Saved places, notes and recent destinations',
    },
    settings: {
      title: 'Your settings',
      subtitle: 'Speech, routes and cane pairing',
    },
    subscription: {
      title: 'Cancel your subscription in {{store}}',
      message:
        'If you subscribe, deleting your account does not stop the payments.',
    },
    submit: 'Delete my account',
    dialog: {
      title: 'Delete your account?',
      message: 'This can’t be undone.',
      cancel: 'Keep account',
    },
  },
} as const;
