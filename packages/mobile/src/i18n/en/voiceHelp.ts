import type { VoiceIntent } from '@shoreline/shared';

interface CommandSection {
  title: string;
  commands: { intent: VoiceIntent; phrase: string; action: string }[];
}

const sections: CommandSection[] = [
  {
    title: 'Going somewhere',
    commands: [
      {
        intent: 'navigate_to',
        phrase: 'Take me to the train station',
        action: 'Get a route',
      },
      {
        intent: 'compare_routes',
        phrase: 'Compare routes',
        action: 'Hear every route',
      },
      {
        intent: 'choose',
        phrase: 'The second one',
        action: 'Pick a route, place or stop',
      },
      {
        intent: 'describe_route',
        phrase: 'How many crossings?',
        action: 'Hear its crossings and stairs',
      },
      {
        intent: 'read_steps',
        phrase: 'Read the steps',
        action: 'Hear the whole route first',
      },
      { intent: 'start_route', phrase: 'Start', action: 'Start guidance' },
    ],
  },
  {
    title: 'On the way',
    commands: [
      {
        intent: 'repeat',
        phrase: 'Repeat',
        action: 'Hear the last instruction or answer',
      },
      {
        intent: 'where_am_i',
        phrase: 'Where am I?',
        action: 'Hear your address and direction',
      },
      {
        intent: 'whats_next',
        phrase: 'What’s next?',
        action: 'Hear the next turn',
      },
      {
        intent: 'how_far',
        phrase: 'How far is it?',
        action: 'Hear the distance and time left',
      },
      {
        intent: 'describe_entrance',
        phrase: 'Where is the entrance?',
        action: 'Hear where the door is',
      },
      {
        intent: 'other_side',
        phrase: 'I’m on the other side',
        action: 'Correct your side of the street',
      },
      { intent: 'pause', phrase: 'Pause', action: 'Pause guidance' },
      { intent: 'resume', phrase: 'Resume', action: 'Continue guidance' },
      {
        intent: 'stop',
        phrase: 'End the journey',
        action: 'End the journey, after a question',
      },
    ],
  },
  {
    title: 'Around you',
    commands: [
      {
        intent: 'nearby',
        phrase: 'What’s nearby?',
        action: 'Hear places near you',
      },
      {
        intent: 'next_result',
        phrase: 'And the one after?',
        action: 'Hear more places, or a later departure',
      },
      {
        intent: 'describe_place',
        phrase: 'Tell me more about it',
        action: 'Hear a place’s address and your note',
      },
      {
        intent: 'set_explore',
        phrase: 'Turn on Explore',
        action: 'Hear places as you pass them',
      },
      {
        intent: 'set_explore_categories',
        phrase: 'Only announce food and shops',
        action: 'Choose what Explore announces',
      },
    ],
  },
  {
    title: 'Buses and trains',
    commands: [
      {
        intent: 'next_departure',
        phrase: 'When is the next bus?',
        action: 'Hear the next departure',
      },
      {
        intent: 'other_direction',
        phrase: 'The other direction',
        action: 'Hear the same line going the other way',
      },
      {
        intent: 'follow_departure',
        phrase: 'Follow the 14 to Union Bridge',
        action: 'Be alerted before your stop',
      },
      {
        intent: 'stops_left',
        phrase: 'How many stops are left?',
        action: 'Hear the stops that are left',
      },
      {
        intent: 'on_board',
        phrase: 'I’m on board',
        action: 'Say that you have boarded',
      },
      {
        intent: 'missed_ride',
        phrase: 'I missed it',
        action: 'Wait for the next one',
      },
      {
        intent: 'later_vehicle',
        phrase: 'I’m on a later bus',
        action: 'Say that you took another one',
      },
      {
        intent: 'got_off',
        phrase: 'I got off',
        action: 'Say that you have left the vehicle',
      },
    ],
  },
  {
    title: 'Saved places',
    commands: [
      {
        intent: 'save_place',
        phrase: 'Save this place as home',
        action: 'Save where you are, or a place you heard',
      },
      {
        intent: 'list_saved_places',
        phrase: 'List my saved places',
        action: 'Hear your saved places',
      },
      {
        intent: 'list_recent_places',
        phrase: 'Recent destinations',
        action: 'Hear where you went lately',
      },
      {
        intent: 'rename_place',
        phrase: 'Rename gym to pool',
        action: 'Rename a place',
      },
      {
        intent: 'annotate_place',
        phrase: 'Add a note to work',
        action: 'Leave a note to hear on arrival',
      },
      {
        intent: 'share_place',
        phrase: 'Share home',
        action: 'Send a place to someone',
      },
      {
        intent: 'delete_place',
        phrase: 'Delete gym from my saved places',
        action: 'Delete a place, after a question',
      },
      { intent: 'undo', phrase: 'Undo', action: 'Bring back a deleted place' },
    ],
  },
  {
    title: 'Your cane',
    commands: [
      {
        intent: 'cane_status',
        phrase: 'Cane battery',
        action: 'Hear its connection and battery',
      },
      {
        intent: 'pair_cane',
        phrase: 'Pair my cane',
        action: 'Pair or reconnect it',
      },
      {
        intent: 'set_cane_strength',
        phrase: 'Set vibration to four',
        action: 'Set the vibration strength',
      },
      {
        intent: 'set_cane_sensitivity',
        phrase: 'Set sensitivity to far',
        action: 'Set how far it looks for obstacles',
      },
      {
        intent: 'test_vibration',
        phrase: 'Test vibration',
        action: 'Feel a test vibration',
      },
      {
        intent: 'set_cane_standby',
        phrase: 'Turn on standby',
        action: 'Keep it ready while the phone is locked',
      },
      {
        intent: 'unpair_cane',
        phrase: 'Unpair my cane',
        action: 'Unpair it, after a question',
      },
    ],
  },
  {
    title: 'Settings',
    commands: [
      {
        intent: 'set_speech_rate',
        phrase: 'Speak faster',
        action: 'Change the speech rate',
      },
      {
        intent: 'set_verbosity',
        phrase: 'Brief announcements',
        action: 'Hear more or less on the way',
      },
      { intent: 'set_units', phrase: 'Use feet', action: 'Change units' },
      {
        intent: 'set_avoid_stairs',
        phrase: 'Avoid stairs',
        action: 'Avoid or allow stairs',
      },
      {
        intent: 'set_prefer_signals',
        phrase: 'Prefer signals',
        action: 'Prefer crossings with signals',
      },
      {
        intent: 'set_walking_pace',
        phrase: 'Set my pace to slow',
        action: 'Set your walking pace',
      },
      {
        intent: 'set_speech_channel',
        phrase: 'Speak through my screen reader',
        action: 'Choose which voice speaks',
      },
      {
        intent: 'set_appearance',
        phrase: 'Dark mode',
        action: 'Change the colors',
      },
      {
        intent: 'open_screen',
        phrase: 'Open settings',
        action: 'Open any screen',
      },
    ],
  },
  {
    title: 'Any time',
    commands: [
      { intent: 'yes', phrase: 'Yes', action: 'Agree' },
      { intent: 'no', phrase: 'No', action: 'Decline' },
      {
        intent: 'dismiss',
        phrase: 'Stop talking',
        action: 'Silence the assistant',
      },
      { intent: 'help', phrase: 'Help', action: 'Hear examples' },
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
