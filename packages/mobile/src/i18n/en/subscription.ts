export const subscription = {
  title: 'Subscription',
  stores: { ios: 'the App Store', android: 'Google Play' },
  status: {
    unknown: 'Not checked yet',
    none: 'Not subscribed',
    trial: 'Free trial',
    trialUntil: 'Trial ends {{date, datetime(month: long; day: numeric)}}',
    active: 'Active',
    activeUntil: 'Paid until {{date, datetime(dateStyle: long)}}',
    grace: 'Payment needs attention',
    expired: 'Subscription ended',
  },
  headlines: {
    trial: 'Your free trial is on',
    paid: 'You’re subscribed',
    expired: 'Your subscription has ended',
  },
  grace: {
    title: 'Your last payment failed',
    message: 'Everything still works for now. Update how you pay in {{store}}.',
  },
  checking: 'Checking your subscription',
  unknown: {
    title: 'Can’t check your subscription',
    spoken: 'Can’t check your subscription right now. Try again in a moment.',
  },
  needed: 'That needs a subscription.',
  startStillPending: 'What you chose before is still waiting.',
  features: {
    guidance: 'Spoken guidance',
    rides: 'Ride alerts',
    explore: 'Explore',
    voice: 'Voice assistant',
    included: '{{name}}, included',
    free: 'Search, saved places and transit stops are always free.',
  },
  offer: {
    trialSummary_one: 'The first day is free. Cancel any time.',
    trialSummary_other: 'The first {{count}} days are free. Cancel any time.',
    paidSummary: 'Cancel any time.',
    unpricedHeadline: 'Get all of Shoreline',
    unpricedSummary: 'One plan includes everything.',
    price: { month: '{{amount}} a month', year: '{{amount}} a year' },
    plans: { month: 'Monthly', year: 'Yearly' },
    startTrial: 'Start free trial',
    subscribe: 'Subscribe',
    loading: 'Getting the price',
  },
  terms:
    'Renews automatically unless you cancel in {{store}} at least a day before.',
  legal: { termsOfUse: 'Terms of Use', privacyPolicy: 'Privacy Policy' },
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  manageHint: 'Opens {{store}}',
  successes: {
    purchased: 'Your subscription has started',
    trialStarted: 'Your free trial has started',
    restored: 'Your subscription is up to date',
  },
  notices: {
    pending: {
      title: 'Waiting for approval',
      message:
        'Your subscription starts as soon as {{store}} confirms the payment.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: 'You were not charged.',
    },
    failed: {
      title: 'The purchase didn’t go through',
      message:
        'Check how you pay in {{store}} and try again. If you already subscribe, choose Restore purchases.',
    },
    unconfirmed: {
      title: 'Confirming your purchase',
      message:
        'This is taking longer than usual. Shoreline keeps trying, so don’t buy again.',
    },
    receiptInUse: {
      title: 'Bought with another account',
      message: 'Sign in with the e-mail address you used when you subscribed.',
    },
    invalidReceipt: {
      title: 'This purchase can’t be confirmed',
      message:
        'Check your subscriptions in {{store}}, then choose Restore purchases.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This phone’s account in {{store}} has no current subscription.',
    },
    restoreFailed: {
      title: 'Purchases weren’t restored',
      message: 'Check that you are signed in to {{store}} and try again.',
    },
    restoreUnconfirmed: {
      title: 'Purchases weren’t restored',
      message:
        'Your purchase can’t be checked right now. Choose Restore purchases again in a few minutes.',
    },
    paymentNeeded: {
      title: 'Your payment is still due',
      message: 'Choose Manage subscription to update how you pay.',
    },
    storeUnreachable: {
      title: 'Can’t reach {{store}}',
      message: 'Check your connection and try again.',
    },
    offline: {
      title: 'Offline',
      message: 'Check your connection and try again.',
    },
  },
} as const;
