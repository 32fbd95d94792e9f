export const settings = {
  title: 'Settings',
  speechRate: {
    label: 'Speech rate',
    value: '{{rate}}×',
    spokenValue: '{{rate}} times normal speed',
    sample: 'This is how fast Shoreline speaks.',
  },
  verbosity: {
    label: 'Announcements',
    names: { brief: 'Brief', normal: 'Normal', detailed: 'Detailed' },
    descriptions: {
      brief: 'Only turns, crossings, stairs and the main hazards.',
      normal: 'Turns, crossings, stairs, most hazards and intersections.',
      detailed:
        'Everything, including tactile paving, islands, handrails and the side the road is on.',
    },
  },
  units: { label: 'Units', metric: 'Meters', imperial: 'Feet' },
  speechChannel: {
    title: 'Speak through my screen reader',
    subtitle:
      'Also reaches a braille display. Shoreline’s own voice takes over while the phone is locked.',
  },
  voice: {
    default: 'Phone’s default',
    numbered: '{{accent}} {{number}}',
    accents: {
      AU: 'Australian',
      CA: 'Canadian',
      GB: 'British',
      IE: 'Irish',
      IN: 'Indian',
      NG: 'Nigerian',
      NZ: 'New Zealand',
      US: 'American',
      ZA: 'South African',
    },
    otherAccent: 'Other accent',
    instructions: 'Choose a voice to hear it.',
    noOthers: 'This phone has no other English voice that works offline.',
    sample: 'This is how Shoreline sounds when it guides you.',
    errorTitle: 'The voices didn’t load',
    errorMessage: 'Check the speech settings of your phone and try again.',
    installation: {
      ios: 'You can download more voices in the iPhone’s Settings, under Accessibility.',
      android:
        'You can download more voices in the phone’s Settings, under Text-to-speech.',
    },
  },
  headset: {
    title: 'Use headset buttons',
    subtitle: 'During a journey or Explore.',
    on: 'On',
    off: 'Off',
    music: {
      ios: 'Music pauses when Shoreline takes the buttons. If you start music again, it has the buttons while it plays.',
      android:
        'Shoreline takes the buttons from music apps each time it speaks.',
    },
    heading: 'What the buttons do',
    single: { title: 'Repeat', subtitle: 'Press once, or Play' },
    double: { title: 'Where am I', subtitle: 'Press twice, or Next' },
    triple: {
      title: 'Voice assistant',
      subtitle: 'Press three times, or Previous',
    },
    menu: 'When Shoreline cannot listen, as on a locked iPhone, three presses open a spoken menu. Press once for the next item, twice to choose it, and three times to close.',
  },
  appearance: {
    label: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  links: {
    SpeakingVoice: 'Speaking voice',
    Cane: 'Cane',
    Headset: 'Headset buttons',
    RoutePreferences: 'Route preferences',
    ExploreCategories: 'Explore categories',
    Subscription: 'Subscription',
    Account: 'Account',
    Permissions: 'Permissions',
    Help: 'Help',
    About: 'About',
  },
  exploreCategories: { all: 'All categories', none: 'None' },
  permissions: {
    missing_zero: 'All allowed',
    missing_one: '{{count}} not allowed',
    missing_other: '{{count}} not allowed',
  },
  helpSummary: 'What you can say',
  routePreferences: {
    avoidStairs: {
      title: 'Avoid stairs',
      subtitle: 'Go around mapped stairs where there is a way.',
    },
    preferSignals: {
      title: 'Prefer signals',
      subtitle:
        'Walk a little farther to cross at a signal, an audible one if possible.',
    },
    pace: {
      label: 'Walking pace',
      names: { slow: 'Slow', normal: 'Normal', fast: 'Fast' },
      summary: '{{name}} pace',
      example:
        'About {{distance}} in {{duration}}. It sets walking times and the time allowed to reach a stop.',
    },
    remark:
      'These apply to every route where the map allows it. Each route lists its crossings and stairs.',
  },
  about: {
    appName: 'Shoreline',
    version: 'Version {{version}}',
    tagline: 'In cane travel, the shoreline is the edge you follow.',
    safety: {
      title: 'Your own skills come first',
      message:
        'Shoreline does not replace your cane, guide dog or judgment. Maps and GPS can be wrong, and it can never tell you when to cross.',
    },
    data: {
      heading: 'Your data',
      account: {
        title: 'In your account',
        subtitle:
          'Your e-mail, settings, saved places, last 20 destinations and subscription status. Deleting your account erases them at once.',
      },
      location: {
        title: 'Your location',
        subtitle:
          'It is sent to Shoreline to find places, routes and stops, and is not stored there. Google receives the area that the map shows.',
      },
      voice: {
        title: 'Your voice',
        subtitle:
          'Your phone turns speech into text, using Apple’s or Google’s service if it can’t do so itself. Shoreline keeps neither the sound nor the words.',
      },
      crashes: {
        title: 'Crash reports',
        subtitle:
          'They may be sent to Sentry, without your location, addresses, speech or e-mail.',
      },
    },
    credits: {
      heading: 'Credits',
      opensBrowser: 'Opens in your browser',
      map: {
        title: '© OpenStreetMap contributors',
        subtitle: 'Streets and places, under the Open Database License',
      },
      agency: 'Transit timetables',
      otherAgencies: 'Local transit agencies',
      font: {
        title: 'Atkinson Hyperlegible Next',
        subtitle:
          'Typeface by the Braille Institute, under the SIL Open Font License',
      },
    },
  },
} as const;
