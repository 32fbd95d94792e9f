// In a short sentence, one word of a topic suggests that topic's most common request.

import type { Grammar, Template } from '../../../types';

export const TOPIC_BY_SUGGESTION = {
  'Where am I?':
    'where am I [_] # | whereabouts | bearings | (street|road) name | what street',
  'Which way am I facing?':
    'am I (facing|pointing|(going|heading) {compassDirection})',
  'What’s nearby?': '<aroundUser> (me|us|here) | nearby | (this|the) area',
  'Find {quotedVenue} nearby': '(a|an|any|some) {quotedVenue}',
  'When is the next {quotedService}': '(the|my|next|any) {quotedService}',
  'Take me somewhere else': 'new destination | somewhere else | navigate',
  'Describe the route': '(the|this|that) (route|walk) | stairs | hilly',
  'What’s next?': '(the|my|next|a) (turn|turning)',
  'How far is it?':
    'further | farther | far to go | halfway | [my] destination',
  'Describe this crossing': `crossing | crosswalk | tactile | tactiles | beeper | beep
    | audible signal | (push|walk) button`,
  'Describe this intersection':
    'intersection | junction | crossroads | roundabout | layout',
  'Where is the entrance?':
    'entrance | entrances | way in | (to|for|at) the door | front of the building',
  'Which ride am I following?':
    'this (<vehicle>|ride) | am I riding | <vehicle> am I on',
  'How many stops are left?': 'my stop | our stop | stops',
  'Describe this stop': '(this|the) stop | shelter',
  'When is the next departure?': 'departure | departures | timetable',
  'List my saved places': 'saved places | favorites | bookmarks',
  'Recent destinations': 'recents | destinations | recent searches',
  'Cane battery': '<caneWord>',
  'Test vibration': 'vibration | vibrations | vibrate | haptics',
  'What is my subscription status?':
    'subscription | trial | (paid|what) plan | it renew',
  'Turn on Explore': 'explore mode',
  'Turn on headset buttons': 'headset',
  'Change your voice': 'your voice | (a|an) _ voice | accent',
  'Dark mode': 'contrast | invert',
  'Avoid stairs': 'step free | no stairs',
  'Open settings': 'units | verbosity | speech rate | sensitivity',
  'Spell that': 'spell (it|that|this|the last)',
  'What can I say?': 'commands',
  'Set my pace to slow': 'slow walker',
  'Which lines stop here?': '(lines|buses) here',
  'Add a note': 'a note',
  'Tell me more about it': 'that place | opening hours',
  'I’m here': '# (arrived|reached)',
  'Speak slower': 'slower | slow down',
  'Speak faster': 'faster | speed up',
  Repeat: '(say|said) & again',
  Pause: 'pause (it|this|that|for)',
  Resume: '(ready|going|moving) again',
  Undo: 'undo',
};

export const topics: Grammar = {
  slots: {
    quotedVenue: ['<category>'],
    topic: Object.entries(TOPIC_BY_SUGGESTION).map(
      ([suggestion, template]): Template => [template, { suggestion }]
    ),
  },
};
