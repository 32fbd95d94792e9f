import {
  compilePattern,
  defineCueRule,
  defineRules,
  matchAny,
  matchAnywhere,
} from '../patterns';
import { ASK, DETERMINER, JOURNEY, NEUTRAL_WORD, VEHICLE } from '../vocabulary';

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
  scrap, scratch, kill, call( it| that)? off, shut( it| that| this)? down, put an? (stop|end) to`);
/** These mean "stop" only when the journey is their object. */
const FINISH = matchAny(`
  finish, close, leave, clear, delete, drop, forget( about)?, (turn|switch|shut) off, give up( on)?, no more,
  enough( of| with)?, (i am |we are )?(done|finished)( with)?`);
/** The words that can accompany a request to stop. Any other word names something else: "cancel my reservation". */
const STOP_FILLER = matchAny(`
  ${JOURNEY}, (the|this|that|current) job, ${NEUTRAL_WORD}, action, activity, task( at hand)?, command, request(ed)?,
  process(ing)?, program, operation, procedure, function, mission, session, query, question, search, instruction, last,
  previous, ongoing, active, running, working, performing, executing, happening, asked, repeat, desist, altogether,
  completely, anymore, longer, changed, mind, never ?mind, forget, bother, mistake, wrong, heard, enough, done, finished`);
/** Wording in which a stop verb is not a command. */
const NON_COMMANDS = {
  question:
    '^(is|are|was|were|do(?! not)|does|did|will|would|can|could|have|what|should)',
  noun: '(the|an?|any|my|our|your|this|that|last|previous|current|what|1|right|wrong|is no) (stop|end|exit)|(stop|exit) 1',
  negation: `(not|never|no(?= need to))( (\\w+ ){0,3}(to|should)| say| said| mean| just| you)? ${STOP_VERB}`,
  prediction: `((it|this|that|${JOURNEY}) (will|would|should|can|could|does|did)|might) ${STOP_VERB}`,
  condition: `if (i|we|it) (\\w+ ){0,2}${STOP_VERB}`,
  report: '(i|you|is|was|been|got) (cancell?ed|ending|stopping)',
};
const NON_COMMAND = `(.* )?(${Object.values(NON_COMMANDS).join('|')})\\b`;

export const STOP_RULES = [
  ...defineRules(
    'stop',
    [
      `(${STOP_VERB}|${FINISH}) ${DETERMINER}(current |whole )?${JOURNEY}`,
      `(turn|switch) ${DETERMINER}${JOURNEY} off|finish|i have arrived`,
      `i (do not|no longer) (want|need) (to (go|continue)( there)?|${DETERMINER}(directions|guidance|navigation))( anymore)?`,
      `${STOP_VERB} (following|tracking)( ${DETERMINER}(${VEHICLE}|${JOURNEY}))?`,
    ],
    { value: 'journey' }
  ),
  {
    ...defineCueRule('stop', STOP_VERB, STOP_FILLER),
    pattern: compilePattern(`(?!${NON_COMMAND})${matchAnywhere(STOP_VERB)}`),
  },
];
