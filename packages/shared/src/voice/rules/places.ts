import { defineRules, matchAny, matchAnywhere } from '../patterns';
import {
  ASK,
  CATEGORY,
  ORDINAL,
  PROXIMITY,
  TELL,
  TRAVEL_MODE,
  VEHICLE,
} from '../vocabulary';

const LEAD = matchAny(`
  take, taking, get, bring, walk, guide, guiding, lead, direct, directing, navigate, route, point, steer, drive`);
const TRAVEL = matchAny(
  'get, getting, go, going, walk, walking, travel, head, drive, navigate, make it, (find|make) my way'
);
const PATH = matchAny(
  'directions?, route, navigation, guidance, path, map, gps'
);
const DESTINATION = '(?<destination>.+)';
/** "Home" and "there" need no preposition. */
const TO = '(back |over |down |up )?((to|towards?) |(?=(home|there)\\b))';
const ORIGIN = '(from .+? )?';
/** After "way to" or "directions to", these words begin a task, not a place. */
const TASK_VERB = matchAny(`
  make, making, cook, cooking, bake, baking, grill, fry, boil, prepare, change, changing, fix, replace, install, build,
  assemble, clean, remove, jump, do, use, set, reset, pay, save, earn, improve, raise, increase, lower, lose, learn, say,
  spell, apply, order, check, know, sleep, bed, be, keep, start, stop, cancel, transfer, send, report, convert, tell,
  contact, redeem, get (?!to|there|home)\\w+, (the )?(next|previous)`);
const PLACE = `(?!${TASK_VERB}\\b|your )${DESTINATION}`;
/** In loose wording, any word that takes an object counts as a verb. */
const NON_VERB_PLACE = `(?!\\w+ (an?|my|your) )${PLACE}`;

export const EXPLICIT_PLACE_RULES = [
  ...defineRules('describe_place', [
    `(tell me( more)? about|describe|where is|how far is) (?<destination>it|that( place| 1)?|the ${ORDINAL} 1)`,
    `${ASK}(the|its) address( (of|for) (?!.*${PROXIMITY})${DESTINATION})?`,
    `${ASK}(the|my) note( (for|on|about) ${DESTINATION})?`,
  ]),
  ...defineRules(
    'navigate_to',
    [
      `(navigate|(${TELL} )?directions|${LEAD} me)( to)?|(take me|go) somewhere( else)?|(new|change( the| my)?|set a) destination|plan a (route|journey)`,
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
    `((${TELL}|start|begin|plan) )?(the |an? |some )?${PATH} ${ORIGIN}(to ${TRAVEL} )?${TO}${PLACE}`,
    `(take|catch|get) (the |an? )?(?<mode>${TRAVEL_MODE}) ${TO}${PLACE}`,
    `(set|change) (the |my )?destination (to|as) ${DESTINATION}`,
  ]),
  ...defineRules('nearby', [
    // "where is the nearest music shop"
    `${ASK}(where (is|are) )?(the )?(?<query>(nearest|closest) (?!.*\\b(${VEHICLE} (time|leav)|departure))\\w+( \\w+){0,2})`,
    `${ASK}what (else )?is (around|here|near|close|in front of me)`,
    'look around|(describe|what are) (my|the) surroundings|what am i (near|passing|next to|close to)',
  ]),
];

export const LOOSE_PLACE_RULES = [
  ...defineRules('navigate_to', [
    // "which road do I follow to get to the pier"
    `(.* )?(${PATH}|way|how|where|roads?|streets?|turns?|steps|instructions|${VEHICLE})( .+?)? (${TRAVEL}|goes|takes me) ${ORIGIN}${TO}${NON_VERB_PLACE}`,
    // "what is the quickest way to the pier"
    `(.* )?(${PATH}|(the|\\w+est|which|my) way)( .+?)?? ${TO}${NON_VERB_PLACE}`,
    // "get to the pier on the far bank, how do I do that"
    `${TRAVEL} ${TO}(?=.* (${PATH}|way|there|how|${LEAD} me)\\b)${NON_VERB_PLACE}`,
    // "it is late, take me home"
    `(.* )?(${LEAD} (me|us)|navigate|(?<!do i )(need|want|like|have) to ${TRAVEL}) ${TO}${NON_VERB_PLACE}`,
    // "which way is the pier"
    `(.* )?(${PATH} (for|of)|how (do i|can i|to) (reach|find the)|which way is|set a course for) ${NON_VERB_PLACE}`,
    `(${TELL} )?${NON_VERB_PLACE} directions`,
  ]),
  ...defineRules('nearby', [
    `(?<query>${matchAnywhere(PROXIMITY)})`,
    // "which bakeries are close"
    `(?<query>(${TELL}|what|which|where|is there|are there|any) (.* )?(local .+|around|close|near))`,
    // "how far is Harbor Books"
    `${ASK}(where|how (far|close)( away)?) (is|are) (it to )?(?!(you|your|it|that|he|she|they)\\b)(?<query>\\w+( \\w+){0,4})`,
    // "tell me where Harbor Books is"
    `(${TELL}|do you know) where (?!(you|your|it|my|he|she)\\b)(?<query>\\w+( \\w+){0,4}) is`,
    'where (can|could|do) (i|we) (?<query>(get|buy|find|grab) (an? |some )?\\w+( \\w+){0,2})',
    // "recommend a quiet bar downtown"
    `(?<query>(${TELL}|recommend|suggest|name|where|what (is|are) (the best|some|a good)|is there|are there|any) ((?!(for|my|about) )\\w+ ){0,3}${CATEGORY}( (in|near|close|around|downtown|open)( \\w+){0,3})?)`,
    // "search for Harbor Books"
    '(search for|look for|(i am )?looking for|find( me)?|locate) (?!(my|out|how|what|when|the (time|\\w+ of))\\b)(?<query>\\w+( \\w+){0,3})',
  ]),
  ...defineRules(
    'nearby',
    ['i am (hungry|starving)|where (can|should) (i|we) eat'],
    { query: 'food', category: 'restaurant' }
  ),
];
