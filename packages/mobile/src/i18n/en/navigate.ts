export const navigate = {
  location: {
    refused: {
      title: 'Location is off',
      message: 'Shoreline can’t navigate or find what is nearby without it.',
    },
    approximate: {
      title: 'Precise location is off',
      message:
        'Shoreline can’t navigate without knowing which street you are on.',
    },
    waiting: {
      title: 'Finding your location',
      message: 'This is quicker outdoors or near a window.',
    },
  },
  home: {
    heading: 'Your location',
    near: 'You are near',
    lastKnown: 'Last known address',
    sayAddress: 'Say where I am',
    whereTo: 'Where to?',
    saved: 'Saved',
    recent: 'Recent',
    findNearby: '{{query}} nearby',
    noShortcuts: 'Places you save or go to will appear here.',
    categories: {
      cafe: 'Coffee',
      supermarket: 'Groceries',
      pharmacy: 'Pharmacy',
      bus_stop: 'Bus stop',
      restaurant: 'Food',
      toilets: 'Restroom',
      atm: 'ATM',
    },
    addressStatus: {
      loading: { title: 'Finding the address', message: 'One moment.' },
      no_signal: {
        title: 'No GPS signal',
        message: 'Waiting for a GPS signal.',
      },
      offline: {
        title: 'No address',
        message: 'Offline. It will update when you reconnect.',
      },
      outside_coverage: {
        title: 'No map here yet',
        message: 'Shoreline does not cover this area.',
      },
      failed: {
        title: 'No address',
        message: 'Your current address didn’t load.',
      },
    },
  },
  journeyBar: { current: 'Your journey', interrupted: 'Journey interrupted' },
  search: {
    title: 'Search',
    field: 'Search for a place',
    placeholder: 'Place or address',
    dictate: 'Dictate',
    recentHeading: 'Recent destinations',
    savedHeading: 'Saved places',
    resultCount_one: '{{count}} place',
    resultCount_other: '{{count}} places, nearest first',
    savedCount_one: '{{count}} saved place',
    savedCount_other: '{{count}} saved places',
    lastResults: 'Last results, for “{{query}}”',
    unknownLocality:
      'No match for “{{text}}”. Check that this is the right town.',
    unknownHouseNumber:
      'Number {{houseNumber}} is not on the map, so this is the street instead.',
    instructions:
      'Type or say a name, an address or a kind of place, such as “pharmacy”.',
    categoryHeading: 'Find nearby',
    allClosed: {
      title: 'All closed now',
      message: 'The map says every match for “{{query}}” is closed.',
    },
    noResults: {
      title: 'No places found',
      message:
        'Nothing matches “{{query}}”. Check the spelling, or try a street or a kind of place.',
    },
    outsideCoverage: {
      title: 'No map here yet',
      message:
        'Shoreline does not cover the area you are in, so it can’t search here.',
    },
    offline: {
      title: 'Offline',
      message: 'Your search will run as soon as you are back online.',
    },
    newSearch: 'New search',
  },
  origin: {
    title: 'Starting point',
    field: 'Search for a starting point',
    placeholder: 'Start from',
    here: 'From here',
    place: 'From {{name}}',
    hint: 'Changes the starting point',
    intro: 'Start somewhere else',
    currentLocation: 'Where I am',
  },
  routes: {
    loading: 'Finding routes',
    count_one: '{{count}} route',
    count_other: '{{count}} routes',
    numbered: 'Route {{number}}: {{summary}}',
    overview: '{{title}}, {{duration}}, {{distance}}',
    via: '{{distance}} via {{name}}',
    onFoot: '{{distance}} on foot',
    noWalk: 'no guided walk on streets',
    walk_zero: '{{distance}} walk · no\u00a0stairs',
    walk_one: '{{distance}} walk · {{count}} staircase',
    walk_other: '{{distance}} walk · {{count}} staircases',
    stairsOutsideStations: '{{stairs}} outside stations',
    walkOnly: 'Walk only',
    take: 'Take {{lines}}',
    transfer: '{{first}}, then {{second}}',
    leaveNow: 'Leave now',
    leaveIn: 'Leave in {{duration}}',
    leaveAt: 'Leave {{time}}',
    arrival: 'Arrive {{time}}',
    spokenArrival: 'Arriving at about {{time}}',
    rideMissed: 'Too late for this departure',
    approximate: {
      title: 'Approximate address',
      message: 'Its position is estimated from nearby house numbers.',
    },
    mappedRemark:
      'Counts are of what is mapped. There may be other crossings and stairs.',
    steps: 'Steps',
    start: 'Start',
    preview: 'Preview the steps',
    fromHereNow: 'Routes from here, now',
    changeTime: 'Change the time',
    update: 'Update routes',
    moved: 'You have moved since these routes were found.',
    departed: 'The transit times are out of date.',
    changed: {
      title: 'The routes have changed',
      message: 'Check yours, then choose Start.',
    },
    spokenChange:
      'Your route has changed. {{summary}} Choose Start again to take it.',
    spokenUpdate: 'Routes updated. {{summary}}',
    spokenError: '{{title}}. {{message}}',
    searchAgain: 'Find another place',
    exploreNearby: 'Explore nearby',
    showStops: 'Show nearby stops',
  },
  noCrossingDetails: 'No details are mapped',
  routeErrors: {
    already_at_destination: {
      title: 'You are already there',
      message: '{{name}} is within a few steps of you.',
    },
    outside_coverage: {
      title: 'Outside the map',
      message: 'Shoreline has no map that covers both you and {{name}}.',
    },
    unreachable: {
      title: 'No route found',
      message:
        'The map shows no way to walk from here to {{name}}, and no transit at this time. Try a place next to it.',
    },
    route_closed: {
      title: 'The way is closed',
      message:
        'According to the map, every way to {{name}} has a gate or path that is closed at this time.',
    },
    no_journey: {
      title: 'No transit found',
      message:
        'This trip goes beyond the street map, and Shoreline found no transit to {{name}} around this time. Try another time.',
    },
    arrival_too_soon: {
      title: 'Not enough time',
      message:
        'No route reaches {{name}} by then. Choose a later time, or leave now.',
    },
    walking_limit_exceeded: {
      title: 'Too far to walk',
      message:
        'Shoreline plans walks of up to {{distance}}, and found no transit to {{name}} at this time.',
    },
    offline: {
      title: 'Offline',
      message: 'Finding a route needs a connection. Check yours and try again.',
    },
    no_permission: {
      title: 'Navigation is off',
      message:
        'Shoreline can’t use your precise location. You can allow it in Settings.',
    },
    no_location: {
      title: 'Can’t find your location',
      message: 'Move outdoors or near a window, then try again.',
    },
    internal_error: {
      title: 'The routes didn’t load',
      message: 'Something went wrong on our side. Try again in a moment.',
    },
  },
  originErrors: {
    already_at_destination: {
      title: 'That is the same place',
      message: '{{name}} is within a few steps of {{origin}}.',
    },
    outside_coverage: {
      title: 'Outside the map',
      message: 'Shoreline has no map that covers both {{origin}} and {{name}}.',
    },
    unreachable: {
      title: 'No route found',
      message:
        'The map shows no way to walk from {{origin}} to {{name}}, and no transit at this time. Try a place next to it.',
    },
  },
  steps: {
    title: 'Steps',
    readAloud: 'Read aloud',
    stop: 'Stop',
    walkHeading: 'Walk to {{name}}',
    rideHeading: 'Ride to {{name}}',
    walk: 'Walk {{distance}}.',
    arrive: 'Arrive at {{name}}',
    board: 'Take {{line}} toward {{headsign}}',
    from: 'From {{name}}.',
    fromPlatform: 'From {{name}}, platform {{platform}}.',
    entrance: 'Entrance: {{name}}.',
    lastKnownDeparture: 'Last known time: {{time}}.',
    expectedDeparture: 'Expected at {{time}}.',
    scheduledDeparture: 'Scheduled for {{time}}.',
    alight: 'Get off at {{name}}',
    rideLength_one: 'After {{count}} stop, about {{duration}}.',
    rideLength_other: 'After {{count}} stops, about {{duration}}.',
    exit: 'Exit: {{name}}.',
  },
} as const;
