import { defineRules, matchAny } from '../patterns';
import { ASK, DETERMINER, JOURNEY, VEHICLE } from '../vocabulary';

const EXTENT = matchAny(
  'far, long, close, much (further|farther|longer|more|time)'
);
const LINKING_VERB = matchAny(
  'is( it| that| there)?, it is, am i, are we, (do|have) (i|we)( have| got)?, (will|does) it take'
);
const REMAINING = matchAny('left, remaining, to go, to walk');
const APPROACH = matchAny(
  'to get, from, (until|till|before) (i|we) (get|arrive|reach)'
);
const GOAL = '(there|(to )?(my|the) destination)';

export const JOURNEY_RULES = [
  ...defineRules('pause', [
    `(pause|suspend|hold)( it| that| ${DETERMINER}${JOURNEY})?( for)?( a (moment|minute|bit|while|2nd))?`,
    'wait|(hold|hang) on|(take|i need) a break|(stop for |give me )?a (moment|minute|bit)',
  ]),
  ...defineRules('resume', [
    `(resume|continue|unpause|carry on|keep going|go on)( with)?( it| ${DETERMINER}${JOURNEY})?`,
    `keep ${JOURNEY}`,
  ]),
  ...defineRules('how_far', [
    // "how much further do I have to go to my destination"
    `${ASK}how ${EXTENT}( away)?( ${LINKING_VERB})?( ${REMAINING})?( ${APPROACH})?( ${GOAL})?`,
    'where (am i|are we) (going|heading|headed)( to)?|where are you taking me|what is my destination',
    '(are we|am i) (nearly |almost )?(there|close)( yet)?',
    `(when|what time) (will|do) (i|we) (arrive|(get|be) ${GOAL})`,
    `${ASK}${DETERMINER}(eta|arrival time|remaining (distance|time)|(distance|time) (left|remaining|to go)|distance)`,
  ]),
  ...defineRules('whats_next', [
    `${ASK}what (is |comes |do i do )?(next|coming up|ahead)`,
    `${ASK}((where|when) is |how far (is it )?(is|to|until) )?${DETERMINER}next (turn|step|instruction|direction|crossing|intersection)`,
    '(where|which way|when|which direction) (do|should) i (go|turn|walk|head)( next)?',
    'which way|where (to )?next|am i (still )?(going the right way|on (the )?(right )?(route|track|path))',
  ]),
  ...defineRules(
    'whats_next',
    [
      '(is it (safe|ok|okay|clear) to |(should|do) i )?cross( here| the (street|road))?|is the (light|signal) (green|red)',
    ],
    { value: 'crossing' }
  ),
  ...defineRules('describe_entrance', [
    '(where is|find|(which|what) side is) the (front |main )?(door|entrance|way in)( on)?',
  ]),
  ...defineRules('other_side', [
    '(i am )?(on )?(the )?(other|opposite|wrong) side( of the (street|road))?',
  ]),
];

const STOP_VERB = matchAny(`
  stop(ping)?, cancel(l?ing|l?ed)?, end(ing)?, quit, abort, halt, terminate, exit, cease, discontinue, abandon,
  scrap, scratch, kill, call off, put an? (stop|end) to`);
/** The words that can accompany a request to stop. Any other word names something else: "cancel my reservation". */
const STOP_FILLER = matchAny(`
  ${JOURNEY}, i, you, it, that, this, the, my, your, all, everything, what(ever)?, are, were, is, was, have, been, just,
  doing, do, said, say, asked( for)?, told, requested, current(ly)?, present, last, previous, ongoing, active, running,
  working, processing, happening, going, action, activity, task, job, command, request, process, program, operation,
  procedure, function, mission, session, query, question, search, instruction, thing, 1, on, with, of, to, and, now, right,
  there, here, please, repeat, want, need, not, anymore, changed, mind, never ?mind, forget, about, already, desist,
  altogether, completely, for, no( longer)?, enough`);
/** After these words, "stop" and "end" are nouns or are negated. */
const NON_COMMAND = `(.* )?(the|my|your|this|last|previous|current|what|not( want to| need to)?) ${STOP_VERB}\\b`;

export const STOP_RULES = [
  ...defineRules(
    'stop',
    [
      `(${STOP_VERB}|finish|close|leave|(turn|switch|shut) off) ${DETERMINER}(current )?${JOURNEY}`,
      `(turn|switch) ${DETERMINER}${JOURNEY} off|finish|i have arrived`,
      `${STOP_VERB} (following|tracking)( ${DETERMINER}(${VEHICLE}|ride))?`,
    ],
    { value: 'journey' }
  ),
  ...defineRules('stop', [
    `(?!${NON_COMMAND}|(is|are|was|do|have|what|that is (?!enough)\\w+)\\b)(${STOP_FILLER} )*${STOP_VERB}( (${STOP_FILLER}|${STOP_VERB}))*`,
  ]),
];

/** The same request, before or after a reason in any words. A time, place or companion marks a booking. */
export const LOOSE_STOP_RULES = defineRules('stop', [
  `(?!${NON_COMMAND}|(how|when|where|why|should) |.* (at|for|with) ).* (please ${STOP_VERB}|${STOP_VERB} (that|it)|cancel|abort)`,
  `${STOP_VERB}( that| it)? (i|because|that is|it is|this is) .*`,
]);
