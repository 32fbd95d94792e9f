import { defineRules, matchAny } from '../patterns';
import {
  ASK,
  CLAUSE_START,
  LEAD,
  PLACE_NOUN,
  TELL,
  TRAVEL_MODE,
  VEHICLE,
} from '../vocabulary';

const TRAVEL = matchAny(
  'get, getting, go, going, walk, walking, travel, head, drive, navigate, make it, (find|make) my way'
);
const PATH = matchAny(
  'directions?, route, navigation, guidance, path, maps?, gps, (?<=(plan|plot|set) (an?|my|the) )(trip|journey|course|walk)'
);
const DESTINATION = '(?<destination>.+)';
/** Adverbs such as "home" need no preposition. */
const TO =
  '((back|over|down|up|along|across|straight|round) )?((to|towards?) |(?=(home|there|downtown|uptown)\\b))';
const ORIGIN = '(from .+? |to get )?';
/** After "way to" or "directions to", these words begin a task, not a place. */
const TASK_VERB = matchAny(`
  make, making, cook, cooking, bake, baking, grill, fry, boil, prepare, change, changing, fix, replace, install, build,
  assemble, clean, remove, jump, do, use, set, reset, pay, save, earn, improve, raise, increase, lower, lose, learn, say,
  spell, apply, order, check, know, sleep, bed, be, keep, start, stop, cancel, transfer, send, report, convert, tell,
  contact, redeem, reach, get (?!to|there|home)\\w+, (the )?(next|previous|bottom of)`);
const PLACE = `(?!${TASK_VERB}\\b|your )${DESTINATION}`;
/** In loose wording, any word that takes an object counts as a verb. */
const NON_VERB_PLACE = `(?!\\w+ (an?|my|your) )${PLACE}`;
/** A destination that ends with a kind of place. */
const EVIDENT_PLACE = `(?!${TASK_VERB}\\b|\\w+ (an?|the|my|some) )(?<destination>(\\w+ ){0,3}${PLACE_NOUN})`;

/** "The best way to" precedes a task, unless there is a sign of a place. */
const WAY_TO_TASK = `(?<=(best|easiest|a) way) to (?!(the|an?|my|work|${TRAVEL}|.* ${PLACE_NOUN})\\b)`;
const WAY = `(^|(the|an?|\\w+est|direct|which|my) )way(?!${WAY_TO_TASK})`;
/** Excludes "close to" and "a place to". */
const DIRECTIONAL_TO =
  '(?<!(near(est)?|close(st)?|next|where|places?) (\\w+ ){0,2})to';

// One clause can name a place, and a later clause ask for the route.
const PLACE_INTRODUCTION = matchAny(`
  (?<!(am|are) )at, (late|looking) for, find( me)?, locate, where is, to(?! (be|meet|visit|see|find|know|${TRAVEL}) )`);
const PLACE_CLAUSE = `${PLACE_INTRODUCTION} (?!${CLAUSE_START} )(?<destination>\\w+( \\w+){0,7}?)( (at|by|in) \\d\\w*( \\w+)??)?`;
const ROUTE_REQUEST = matchAny(`
  (${TRAVEL}|${LEAD} (me|us)) there, (guide|direct) me, directions, the (\\w+est )?(way|route)`);

export const EXPLICIT_NAVIGATION_RULES = [
  ...defineRules(
    'navigate_to',
    [
      `(navigate|(${TELL} )?directions|${LEAD} me)( to)?|(take me|go) somewhere( else)?|(new|change( the| my)?|set a) destination|plan a (route|journey)`,
      // The origin of a journey is not kept, so these also leave the destination open.
      `(${LEAD} (me|us)|how (do|can) i get|walk|head|navigate) back( to where (i|we) (started|came from|was|were))?`,
      'retrace my steps|(go back|return) to where i (started|came from|was)',
    ],
    { value: 'new' }
  ),
  ...defineRules(
    'navigate_to',
    [
      `walk( me| us)? ${TO}${DESTINATION}`,
      `(.* )?walking ${PATH} ${TO}${PLACE}`,
    ],
    { mode: 'walk' }
  ),
  ...defineRules('navigate_to', [
    `(${LEAD} (me|us)|navigate) ${ORIGIN}${TO}${DESTINATION}`,
    // "go to the library"
    `(${TRAVEL}|navigating|i am (heading|walking|going(?= home| to (the|an?|work)\\b))) ${ORIGIN}${TO}(?!(\\w+ ){6})${PLACE}`,
    // "how do I get home"
    `${ASK}how ((do|can|would|should|could|to) )?((i|we|you|1) )?((can|would|should) )?${TRAVEL} ${ORIGIN}${TO}${PLACE}`,
    // "give me directions to the library"
    `((${TELL}|start|begin|plan|plot|set) )?(the |an? |some )?${PATH} ${ORIGIN}(to ${TRAVEL} )?${TO}${PLACE}`,
    `(take|catch|get) (the |an? )?(?<mode>${TRAVEL_MODE}) ${TO}${PLACE}`,
    `(set|change) (the |my )?destination (to|as) ${DESTINATION}`,
    `navigate (?!(me|us|from|my way) )${PLACE}`,
    // "I have a meeting at the town hall at ten, how do I get there"
    `(?=.* ${ROUTE_REQUEST}$)(.*? )??${PLACE_CLAUSE}( and| so)? ${CLAUSE_START} .*`,
  ]),
];

export const LOOSE_NAVIGATION_RULES = defineRules('navigate_to', [
  // "which road do I follow to get to the pier"
  `(.* )?(${PATH}|way|how|where|roads?|streets?|turns?|steps|instructions|${VEHICLE})( .+?)? ((${TRAVEL}|goes|leads?|takes me) ${ORIGIN}${TO}|to reach )${NON_VERB_PLACE}`,
  // "what is the quickest way to the pier"
  `(.* )?(${PATH}|${WAY}|^back(?= to))( .+?)?? ${TO}${NON_VERB_PLACE}`,
  // "get to the pier on the far bank, how do I do that"
  `${TRAVEL} ${TO}(?=.* (${PATH}|way|there|how|${LEAD} me)\\b)${NON_VERB_PLACE}`,
  // "it is late, take me home"
  `(.* )?(${LEAD} (me|us)|navigate|(?<!do i )(need|want|like|have) to ${TRAVEL}) ${TO}${NON_VERB_PLACE}`,
  // "which way is the pier"
  `(.* )?((${PATH}|(way|where) ((do|should) i|to) ${TRAVEL}) (for|of)|how (do i|can i|to) (reach|find the)|(which|what) (way|direction) is) ${NON_VERB_PLACE}`,
  `(${TELL} )?${NON_VERB_PLACE} directions`,
  // Terse wording drops the preposition: "directions city hall", "go hospital".
  `((${TRAVEL_MODE} )?directions|destination( is)?|visit|reach|be at) (?!(to|for|on|about|from|out|with) )${NON_VERB_PLACE}`,
  `(how (to|do i|can i) )?(go|(take|guide|walk|lead) me) ${EVIDENT_PLACE}`,
  // Any other wording that ends with "to" and a kind of place: "I am off to the market".
  `(?!how (far|close)|.*\\b(went|been|was|did|not)\\b)(.* )?${DIRECTIONAL_TO} ${EVIDENT_PLACE}`,
]);
