import type { VoiceIntent } from '@shoreline/shared';

interface CommandSection {
  title: string;
  commands: [intent: VoiceIntent, phrase: string, action: string][];
}

const sections: CommandSection[] = [
  {
    title: 'Going somewhere',
    commands: [
      ['navigate_to', 'Take me to the train station', 'Get a route'],
      ['compare_routes', 'Compare routes', 'Hear every route'],
      ['choose', 'The second one', 'Pick a route, place or stop'],
      [
        'describe_route',
        'How many crossings?',
        'Hear its crossings and stairs',
      ],
      ['read_steps', 'Read the steps', 'Hear the whole route first'],
      ['start_route', 'Start', 'Start guidance'],
    ],
  },
  {
    title: 'On the way',
    commands: [
      ['repeat', 'Repeat', 'Hear the last instruction or answer'],
      ['where_am_i', 'Where am I?', 'Hear your address and direction'],
      ['whats_next', 'What’s next?', 'Hear the next turn'],
      ['how_far', 'How far is it?', 'Hear the distance and time left'],
      ['describe_entrance', 'Where is the entrance?', 'Hear where the door is'],
      [
        'describe_crossing',
        'Describe this crossing',
        'Hear about the next crossing',
      ],
      [
        'describe_intersection',
        'Describe this intersection',
        'Hear the layout of an intersection',
      ],
      [
        'next_intersection',
        'What’s the next intersection?',
        'Hear the next intersection',
      ],
      [
        'other_side',
        'I’m on the other side',
        'Correct your side of the street',
      ],
      ['arrived', 'I’m here', 'Say that you have arrived'],
      ['not_arrived', 'Not there yet', 'Say that you have not arrived'],
      ['pause', 'Pause', 'Pause guidance'],
      ['resume', 'Resume', 'Continue guidance'],
      ['stop', 'End the journey', 'End the journey, after a question'],
    ],
  },
  {
    title: 'Around you',
    commands: [
      ['nearby', 'What’s nearby?', 'Hear places near you'],
      [
        'next_result',
        'And the one after?',
        'Hear more places, or a later departure',
      ],
      [
        'navigate_to',
        'I need to be at the library by 9 tomorrow',
        'Plan a trip for later',
      ],
      ['refine', 'What about tomorrow?', 'Change what you just asked'],
      [
        'describe_place',
        'Tell me more about it',
        'Hear a place’s address, entrance and your note',
      ],
      ['describe_place', 'Is it open?', 'Hear a place’s opening hours'],
      ['describe_place', 'Call it', 'Phone a place'],
      ['nearby', 'A pharmacy that is open now', 'Leave out closed places'],
      ['share_place', 'Share my location', 'Send someone where you are'],
      ['set_explore', 'Turn on Explore', 'Hear places as you pass them'],
      [
        'set_explore_categories',
        'Only announce food and shops',
        'Choose what Explore announces',
      ],
    ],
  },
  {
    title: 'Buses and trains',
    commands: [
      ['next_departure', 'When is the next bus?', 'Hear the next departure'],
      [
        'other_direction',
        'The other direction',
        'Hear the same line going the other way',
      ],
      [
        'list_lines',
        'Which lines stop here?',
        'Choose among the lines near you',
      ],
      [
        'follow_departure',
        'Follow the 14 to Union Bridge',
        'Be alerted before your stop',
      ],
      [
        'stops_left',
        'How many stops are left?',
        'Hear the stops that are left',
      ],
      [
        'describe_ride',
        'What train am I on?',
        'Hear which ride is being followed',
      ],
      ['on_board', 'I’m on board', 'Say that you have boarded'],
      ['not_on_board', 'I’m not on board', 'Say that you have not boarded'],
      ['at_stop', 'We’re at Quay Road', 'Say which stop you have reached'],
      ['missed_ride', 'I missed it', 'Wait for the next one'],
      ['later_vehicle', 'I’m on a later bus', 'Say that you took another one'],
      ['got_off', 'I got off', 'Say that you have left the vehicle'],
      ['describe_stop', 'Describe this stop', 'Hear how to find a bus stop'],
    ],
  },
  {
    title: 'Inside a station',
    commands: [
      ['next_step', 'Next step', 'Move on to the next step'],
      ['previous_step', 'Previous step', 'Go back one step'],
      ['end_station_steps', 'I’m on the platform', 'Skip the remaining steps'],
    ],
  },
  {
    title: 'Saved places',
    commands: [
      [
        'save_place',
        'Save this place as home',
        'Save where you are, or a place you heard',
      ],
      ['list_saved_places', 'List my saved places', 'Hear your saved places'],
      [
        'list_recent_places',
        'Recent destinations',
        'Hear where you went lately',
      ],
      ['rename_place', 'Rename gym to pool', 'Rename a place'],
      [
        'annotate_place',
        'Add a note to work',
        'Leave a note to hear on arrival',
      ],
      ['share_place', 'Share home', 'Send a place to someone'],
      [
        'delete_place',
        'Delete gym from my saved places',
        'Delete a place, after a question',
      ],
      ['undo', 'Undo', 'Reverse the last change'],
    ],
  },
  {
    title: 'Your cane',
    commands: [
      ['cane_status', 'Cane battery', 'Hear its connection and battery'],
      ['pair_cane', 'Pair my cane', 'Pair or reconnect it'],
      [
        'set_cane_strength',
        'Set vibration to four',
        'Set the vibration strength',
      ],
      [
        'set_cane_sensitivity',
        'Set sensitivity to far',
        'Set how far it looks for obstacles',
      ],
      ['test_vibration', 'Test vibration', 'Feel a test vibration'],
      [
        'set_cane_standby',
        'Turn on standby',
        'Keep it ready while the phone is locked',
      ],
      ['unpair_cane', 'Unpair my cane', 'Unpair it, after a question'],
    ],
  },
  {
    title: 'Settings',
    commands: [
      ['set_speech_rate', 'Speak faster', 'Change the speech rate'],
      ['set_verbosity', 'Brief announcements', 'Hear more or less on the way'],
      ['set_units', 'Use feet', 'Change units'],
      ['set_avoid_stairs', 'Avoid stairs', 'Avoid or allow stairs'],
      ['set_prefer_signals', 'Prefer signals', 'Prefer crossings with signals'],
      ['set_walking_pace', 'Set my pace to slow', 'Set your walking pace'],
      [
        'set_speech_channel',
        'Speak through my screen reader',
        'Choose which voice speaks',
      ],
      ['set_voice', 'Change your voice', 'Try the next speaking voice'],
      ['set_headset', 'Turn on headset buttons', 'Use a headset’s buttons'],
      ['set_appearance', 'Dark mode', 'Change the colors'],
      [
        'subscription_status',
        'When does my trial end?',
        'Hear your subscription’s status',
      ],
      ['open_screen', 'Open settings', 'Open any screen'],
    ],
  },
  {
    title: 'Any time',
    commands: [
      ['yes', 'Yes', 'Agree'],
      ['no', 'No', 'Decline'],
      ['spell', 'Spell that', 'Hear a name letter by letter'],
      ['dismiss', 'Stop talking', 'Silence the assistant'],
      ['help', 'Help', 'Hear examples'],
    ],
  },
];

export const voiceHelp = {
  title: 'Help',
  introduction: {
    title: 'Just say it',
    text: 'Press Voice or your cane’s button, and speak after the short vibration. Your own words work too.',
  },
  commandsHeading: 'What you can say',
  sections,
  caneButton: {
    heading: 'The cane button',
    press: {
      title: 'Press to speak',
      subtitle:
        'One short vibration means Shoreline is listening. Two mean it has stopped.',
    },
    hold: {
      title: 'Hold for the menu',
      subtitle:
        'A press opens it too when Shoreline cannot listen, as on a locked iPhone.',
    },
    menu: {
      title: 'In the menu',
      subtitle:
        'Press to move through Repeat, Where am I, Nearby, Next departure and your saved places. Hold to choose.',
    },
  },
} as const;
