export const firstUse = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  notNow: 'Not now',
  narration: { mute: 'Stop reading aloud', unmute: 'Read aloud' },
  wrongAddress: {
    label: 'Wrong address?',
    message: 'This deletes the account you just created for {{email}}.',
    confirm: 'Start again',
  },
  accountCreated: {
    title: 'This is a new account',
    message:
      '{{email}} had no account, so we created one. If you expected your saved places, sign in with the address you used before.',
    useOtherAddress: 'Use another address',
  },
  acceptSafetyNotice: 'I understand',
  speechChannel: {
    title: 'Who should speak your directions?',
    message:
      'Choose your screen reader if you use a braille display. You can change this in Settings.',
    tts: {
      title: 'Shoreline’s own voice',
      subtitle: 'Keeps talking while you touch the screen.',
    },
    screenReader: {
      title: 'My screen reader',
      subtitle: 'Shoreline’s voice takes over while the phone is locked.',
    },
  },
} as const;
