function shareAcrossPlatforms<Text extends string>(text: Text) {
  return { ios: text, android: text };
}

export const permissions = {
  title: 'Permissions',
  statuses: {
    granted: 'Allowed',
    approximate: 'Approximate only',
    refused: 'Not allowed',
  },
  remedies: { prompt: 'Ask me again', settings: 'Open Settings' },
  continueWithout: 'Continue without it',
  agree: 'Agree and open Settings',
  location: {
    name: 'Location',
    use: 'Guidance, Explore and nearby stops',
    title: 'Find where you are',
    reason:
      'Shoreline uses your precise location to guide you and name what is around you. Without it, navigation is off.',
    limitTitle: 'Navigation is off',
    limit: 'Shoreline can’t guide you or find places and stops near you.',
    settingsStep: {
      ios: 'In Settings, choose Location, then While Using the App.',
      android: 'In Settings, choose Permissions and allow Location.',
    },
  },
  approximateLocation: {
    limitTitle: 'Precise location is off',
    limit:
      'An approximate location can be many streets out, so navigation is off.',
    settingsStep: {
      ios: 'In Settings, choose Location and turn on Precise Location.',
      android:
        'In Settings, choose Permissions, then Location, and turn on precise location.',
    },
  },
  backgroundLocation: {
    name: 'Location all the time',
    use: 'Guidance with your phone locked',
    title: 'Keep guiding with your phone locked',
    reason:
      'Shoreline collects location data for walking guidance, ride alerts, Explore, the voice assistant, and cane and headset buttons, even when the app is closed or not in use. It is sent to Shoreline to find routes and places. Without it, guidance stops when the screen locks.',
    limitTitle: 'Keep your screen on',
    limit: 'Guidance and alerts stop when the screen locks.',
    settingsStep: {
      ios: 'In Settings, choose Location, then Always.',
      android:
        'In Settings, choose Permissions, then Location, then Allow all the time.',
    },
  },
  microphone: {
    name: 'Microphone',
    use: 'The voice assistant and dictation',
    title: 'Ask instead of typing',
    reason:
      'With the microphone, you can say where to go. Shoreline listens only when you ask. Without it, the Voice button is hidden.',
    limitTitle: 'Voice is off',
    limit: 'The Voice button is hidden, and you can’t speak commands.',
    settingsStep: {
      ios: 'In Settings, turn on Microphone and Speech Recognition.',
      android: 'In Settings, choose Permissions and allow Microphone.',
    },
  },
  bluetooth: {
    name: 'Bluetooth',
    use: 'Your smart cane',
    title: 'Connect a smart cane',
    reason:
      'Over Bluetooth, your cane can mark turns and open the voice assistant. Without it, you can’t pair a cane.',
    limitTitle: 'A cane can’t connect',
    limit: 'You can’t pair a cane. Your phone vibrates for turns instead.',
    settingsStep: {
      ios: 'In Settings, turn on Bluetooth.',
      android: 'In Settings, choose Permissions and allow Nearby devices.',
    },
  },
  notifications: {
    name: 'Notifications',
    use: 'Ride alerts on the lock screen',
    title: 'Know when your stop is near',
    reason:
      'With notifications, ride alerts also reach your lock screen. Without them, alerts only speak and vibrate.',
    limitTitle: 'Notifications are off',
    limit:
      'Directions and ride alerts speak and vibrate, but don’t reach the lock screen.',
    settingsStep: shareAcrossPlatforms(
      'In Settings, choose Notifications and allow them.'
    ),
  },
  accessibilityService: {
    name: 'Voice shortcut',
    use: 'Opens Voice from any screen',
    title: 'Talk to Shoreline from any screen',
    reason:
      'Shoreline uses Android’s accessibility service only to open the voice assistant when you press the accessibility button. It does not read your screen, see what you type, or collect or share any data.',
    limitTitle: 'The voice shortcut is off',
    limit: 'The accessibility button won’t open the voice assistant.',
    settingsStep: shareAcrossPlatforms(
      'In Accessibility settings, choose Shoreline voice assistant and turn it on.'
    ),
  },
} as const;
