export const place = {
  status: {
    open: 'Open',
    closed: 'Closed',
    unknown: 'May be open',
    usually: { open: 'Usually open', closed: 'Usually closed' },
    noHours: 'Hours unknown',
    unchanging: { open: '24 hours', closed: 'for at least a week' },
    until: 'until {{time}}',
    midnight: 'midnight',
    nextWeek: 'next {{day}}',
  },
  hours: {
    title: 'Opening hours',
    allDay: 'open 24 hours',
    closed: 'closed',
    notFixed: 'no fixed hours',
    conditional: 'possibly {{range}}',
    day: '{{day}} {{hours}}',
    notMapped: 'Not known',
    unreadable: 'The map’s hours are unclear',
    showWeek: 'Shows or hides the whole week',
    source: 'Hours come from the map and can be out of date.',
    holidays: 'Hours differ on holidays.',
    spoken: 'The map says {{name}} is {{status}}.',
    spokenAt: '{{time}}, the map says {{name}} is {{status}}.',
    spokenDay: 'The map’s hours for {{name}}: {{hours}}.',
    spokenConditional:
      'The map is not clear on whether {{name}} is open {{time}}.',
    now: 'now',
    spokenNotMapped: 'I don’t have opening hours for {{name}}.',
    spokenMayBeClosed: 'I can’t tell whether {{name}} is open.',
    spokenUnreadable: 'The map’s opening hours for {{name}} are unclear.',
  },
  warning: {
    closed: 'Closed when you arrive',
    usuallyClosed: 'Likely closed when you arrive',
    closingSoon: 'Closes soon after you arrive',
    usuallyClosingSoon: 'Likely to close soon after you arrive',
    closes: 'The map says it closes at {{time}}.',
    opens: 'The map says it opens at {{time}}.',
  },
  actions: {
    phone: 'Call',
    website: 'Website',
    routes: 'Routes',
    details: 'About this place',
  },
  openFailed: {
    phone: 'This phone couldn’t start the call. The number is {{value}}.',
    website: 'This phone couldn’t open {{value}}.',
  },
  contacts: { phone: 'Phone', website: 'Website' },
  spokenContact: {
    phone: {
      missing: 'I don’t have a phone number for {{name}}.',
      answer: 'The number of {{name}} is {{value}}.',
      question: 'Call it?',
      unlock: 'Unlock your phone to call.',
    },
    website: {
      missing: 'I don’t have a website for {{name}}.',
      answer: 'The website of {{name}} is {{value}}.',
      question: 'Open it?',
      unlock: 'Unlock your phone to open it.',
    },
  },
  noAddress: 'No address on the map',
  nearCorner: 'Near the corner of {{name}}',
  entrance: {
    onStreet: 'Entrance on {{name}}',
    main: 'Main entrance is mapped',
    other: 'An entrance is mapped',
    none: 'No entrance on the map',
  },
  loadFailed: {
    title: 'The details didn’t load',
    offline: 'Hours, phone and website need a connection.',
    removed: 'This place is no longer on the map',
    removedMessage: 'It may have closed or moved. Routes lead to where it was.',
  },
  openNow: {
    filter: 'Open now',
    omitted: 'Closed places are left out.',
    unknownCount_one:
      'Hours are unknown for {{count}} place, so it may be closed.',
    unknownCount_other:
      'Hours are unknown for {{count}} places, so they may be closed.',
    knownOnly: 'Places whose hours are unknown are left out.',
    noneKnown:
      'The map shows nothing open nearby. Places whose hours are unknown may be open.',
    nearerUnknown: 'A nearer one may be open, but its hours are unknown.',
    showClosed: 'Show closed places',
    allClosed: 'The map says every place I found for “{{name}}” is closed now.',
    includeClosed: 'Include closed places?',
  },
  sharing: {
    shareLocation: 'Share my location',
    myLocation: 'My location at {{time}}, accurate to about {{distance}}',
    near: 'Near {{address}}',
    sharedLocation: 'Shared location',
    mapCenter: {
      title: 'This link marks no exact spot',
      message:
        'This is the middle of the map that it shows. Check with the sender.',
      name: 'Middle of the shared map',
    },
    unmapped: {
      title: 'No map at this location',
      message: 'Shoreline has no streets there, so it may find no route.',
    },
    errors: {
      shortLink: {
        title: 'Can’t read a short link',
        message:
          'A short link hides its location, and Shoreline doesn’t open links. Open it yourself and copy the full link, or ask for the address.',
      },
      noCoordinates: {
        title: 'No location in this link',
        message:
          'Shoreline reads Apple, Google and OpenStreetMap links that contain coordinates. Try the name or address.',
      },
      outOfRange: {
        title: 'These coordinates aren’t valid',
        message:
          'Latitude comes first and goes up to 90. Longitude goes up to 180.',
      },
    },
    searchingInstead: 'Searching near you for “{{query}}” instead.',
  },
} as const;
