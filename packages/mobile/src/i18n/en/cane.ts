export const cane = {
  title: 'Cane',
  openHint: 'Opens cane settings',
  status: {
    unpaired: 'No cane paired',
    pairing: 'Pairing with your cane',
    reconnecting: 'Cane reconnecting',
    disconnected: 'Cane not connected',
    connected: 'Cane connected',
    connectedWithBattery: 'Cane connected, battery {{batteryPct}}%',
  },
  badges: {
    connected: 'Connected',
    reconnecting: 'Reconnecting',
    disconnected: 'Not connected',
  },
  announcements: {
    connected: 'Cane connected.',
    disconnected: 'Cane disconnected. The phone cannot detect obstacles.',
    reconnected: 'Cane reconnected.',
    retriesEnded:
      'Could not reconnect to your cane. Check that it is on, then open Shoreline to try again.',
    lowBattery: 'Cane battery low, {{batteryPct}} percent.',
    headObstacle: 'Obstacle at head height.',
  },
  battery: 'Battery {{batteryPct}}%',
  lowBattery: { title: 'Battery low', message: 'Charge your cane soon.' },
  firmware: 'Firmware {{firmware}}',
  lastSeen: 'Seen {{age}} ago',
  lastSeenDays_one: 'Seen {{count}} day ago',
  lastSeenDays_other: 'Seen {{count}} days ago',

  introduction: {
    title: 'Pair your cane',
    message: 'Turn it on and hold it near your phone.',
  },
  benefits: {
    obstacles: {
      title: 'Feel obstacles',
      subtitle: 'On the ground and at head height',
    },
    turns: {
      title: 'Feel each turn',
      subtitle: 'Left and right vibrate differently',
    },
    voice: {
      title: 'Go without the screen',
      subtitle: 'Press the cane button instead',
    },
  },
  scan: 'Scan for canes',
  scanAgain: 'Scan again',
  scanning: {
    title: 'Looking for your cane',
    message: 'This takes a few seconds.',
  },
  results: { title: 'Choose your cane', message: 'Select it to pair.' },
  noneFound: {
    title: 'No cane found',
    message: 'Check that your cane is on and nearby.',
  },
  tips: {
    heading: 'What to check',
    power: {
      title: 'Is it charged?',
      subtitle: 'Turn the cane off and on again',
    },
    otherPhone: {
      title: 'Is another phone using it?',
      subtitle: 'Only one can connect at a time',
    },
    location: {
      title: 'Is location on?',
      subtitle: 'Some phones need it to find a cane',
    },
  },
  pairing: { title: 'Pairing', message: 'Keep your cane near your phone.' },
  pairingFailed: {
    title: 'Could not pair',
    message: 'Move your cane closer and try again.',
  },
  nearbyCanes: 'Canes nearby',
  pair: 'Pair',

  bluetoothNeeded:
    'Turn on Bluetooth and allow Shoreline to use it, then try again.',
  bluetooth: {
    off: {
      title: 'Bluetooth is off',
      message:
        'Your cane needs it. Open your phone’s Settings, choose Bluetooth and turn it on.',
    },
    refused: {
      title: 'Bluetooth is not allowed',
      ios: 'Your cane needs it. Open Settings and turn on Bluetooth for Shoreline.',
      android:
        'Your cane needs it. Open Settings, choose Permissions and allow Nearby devices.',
      request: 'Shoreline needs Bluetooth to connect to your cane.',
    },
  },
  linkDown: {
    title: 'The phone cannot detect obstacles',
    message: 'Turns vibrate on the phone for now. Check that your cane is on.',
  },
  reconnect: 'Reconnect',

  strength: {
    label: 'Vibration strength',
    value: '{{level}} of {{maxLevel}}',
    note: 'Head-height obstacles always use {{maxLevel}}.',
  },
  sensitivity: {
    label: 'Obstacle sensitivity',
    names: { near: 'Near', medium: 'Medium', far: 'Far' },
    note: 'Warns of obstacles within {{distance}}.',
  },
  standby: {
    title: 'Ready while locked',
    subtitle: 'Start a journey from the cane button. Uses some battery.',
  },
  standbyNeedsLocation:
    'To start a journey while locked, allow location all the time.',
  patterns: {
    heading: 'Learn the vibrations',
    hint: 'Plays this vibration',
    left: { title: 'Turn left', subtitle: 'One long' },
    right: { title: 'Turn right', subtitle: 'Three short' },
    obstacle: { title: 'Obstacle', subtitle: 'Five rapid' },
    arrival: { title: 'Arrival', subtitle: 'Short, short, long' },
    rideAlert: { title: 'Ride alert', subtitle: 'Three long' },
    warning: { title: 'Warning', subtitle: 'Long, short, long' },
  },
  testVibration: 'Test vibration',
  unpair: 'Unpair cane',
  unpaired: 'Cane unpaired',
  unpairDialog: {
    title: 'Unpair {{name}}?',
    message:
      'Turns will vibrate on your phone, and the cane button will no longer control Shoreline.',
    confirm: 'Unpair',
  },
} as const;
