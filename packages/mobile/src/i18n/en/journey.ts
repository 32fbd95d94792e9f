export const journey = {
  inProgress: 'Journey in progress',
  return: 'Return to journey',
  repeat: 'Repeat',
  end: 'End',
  ended: 'Journey ended.',
  replaceWarning: {
    onFoot: 'This replaces your current journey.',
    onBoard:
      'This ends the stop alerts for your ride, so start it once you are off.',
  },
  replaceDialog: {
    title: 'Start a new journey?',
    confirm: 'Start new journey',
  },
  resume: 'Resume',
  interrupted: 'Journey to {{name}} was interrupted',
  resumeOffer:
    'Your journey to {{name}} was interrupted. Choose Resume to continue.',
  walkToRide: 'Walk {{distance}} to {{name}} for {{service}}.',
  walkAfterRide: 'Now walk {{distance}} to {{name}}.',
  thenRide: 'Then take {{service}}.',
  thenWalk: 'Then walk {{distance}}.',
  connection: {
    reachable: 'Then take {{service}}, {{departure}}.',
    atRisk: 'You may miss {{service}}, {{departure}}.',
    departure: {
      live: 'expected at {{time}}',
      lastKnown: 'last known to be due at {{time}}',
      scheduled: 'scheduled for {{time}}',
    },
    end: 'The route ends at about {{time}}.',
    laterRideAtRisk: 'After it, you may miss {{service}}.',
    laterDisruption: 'A later ride is affected: {{statement}}.',
    nextDeparture: 'At the stop, I’ll look for the next one.',
    recovered: 'You should reach the stop in time after all.',
  },
  sessionExpired:
    'You have been signed out. This journey continues, without re-routing or live times.',
  restarted: {
    title: 'Shoreline has restarted',
    body: 'Open it to keep getting directions and alerts.',
    spoken: '{{title}}. {{body}}',
  },
  lowBattery: 'Phone battery is low, {{levelPct}} percent.',
  locationNeeded:
    'Navigation is off because Shoreline cannot use your precise location. You can allow it in Settings.',
  subscriptionNeeded: 'That needs a subscription. Open Shoreline to start one.',
} as const;
