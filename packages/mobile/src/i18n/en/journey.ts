export const journey = {
  inProgress: 'Journey in progress',
  return: 'Return to journey',
  repeat: 'Repeat',
  end: 'End',
  ended: 'Journey ended.',
  resume: 'Resume',
  interrupted: 'Journey to {{name}} was interrupted',
  resumeOffer:
    'Your journey to {{name}} was interrupted. Choose Resume to continue.',
  walkToRide: 'Walk {{distance}} to {{name}} for {{service}}.',
  walkAfterRide: 'Now walk {{distance}} to {{name}}.',
  lowBattery: 'Phone battery is low, {{levelPct}} percent.',
  locationNeeded:
    'Navigation is off because Shoreline cannot use your precise location. You can allow it in Settings.',
  subscriptionNeeded: 'That needs a subscription. Open Shoreline to start one.',
} as const;
