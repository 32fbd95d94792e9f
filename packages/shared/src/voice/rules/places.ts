import { defineRules, matchAny, matchAnywhere } from '../patterns';
import {
  ASK,
  CATEGORY,
  CLAUSE_START,
  ORDINAL,
  PLACE_NOUN,
  PROXIMITY,
  TELL,
  VEHICLE,
} from '../vocabulary';

/** "My gym" can be a saved place, and "my umbrella" cannot. */
const POSSESSION = `my(?! (\\w+ )?(${CATEGORY}|home|house|flat|apartment|work|place|church)\\b)`;
const PLACE_NAME = `(?!(you|your|it|that|here|he|she|we|they|${POSSESSION})\\b)(?<query>\\w+( \\w+){0,4})`;

const LOCATIVE = matchAny(
  '(any|some)?where, places?, spots?, near, (?<!\\b(does|do|will) .*)close, around, local(ly)?, recommendations?'
);
const DESIRE = matchAny(`
  needs?, wants?, would like, fancy, craving, feel like, in the mood for, (looking|searching) for, i am after, could use`);
/** These synonyms of a category also name things: "I need a book". */
const GOODS = matchAny(`
  books?, bread, pastr(y|ies), food, lunch, dinner, drinks?, movies?, shopping, cash, trains?, fitness, surgery, clothes, sight`);

const PLACE_KIND = `(?<query>(\\w+ ){0,2}?(?!${GOODS}\\b)${PLACE_NOUN})`;
/** What can follow a kind of place without making it part of another noun, as in "hotel booking". */
const QUALIFIER = `( (${CLAUSE_START}|${LOCATIVE}|that|open|today|tonight)\\b.*)?`;
const RECOMMEND = matchAny('recommend, suggest, (is|are) there, know( of)?');

export const EXPLICIT_PLACE_RULES = [
  ...defineRules('describe_place', [
    `(tell me( more)? about|describe|where is|how far is) (?<destination>it|that( place| 1)?|the ${ORDINAL} 1)`,
    `${ASK}(the|its) address( (of|for) (?!.*${PROXIMITY})(?<destination>.+))?`,
    `${ASK}(the|my) note( (for|on|about) (?<destination>.+))?`,
  ]),
  ...defineRules('nearby', [
    // "where is the nearest music shop"
    `${ASK}(where (is|are) )?(the )?(?<query>(nearest|closest) (?!.*\\b(${VEHICLE} (time|leav)|departure))\\w+( \\w+){0,2})`,
    `${ASK}what (else )?is (around|here|near|close|in front of me)`,
    'look around|(describe|what are) (my|the) surroundings|what am i (near|passing|next to|close to)',
  ]),
];

export const LOOSE_PLACE_RULES = defineRules('nearby', [
  `(?<query>${matchAnywhere(PROXIMITY)})`,
  // "which bakeries are close"
  `(?<query>(${TELL}|what|which|where|is there|are there|any) (.* )?(local .+|around|close|near|${CATEGORY} about))`,
  // "how far is Harbor Books"
  `${ASK}(where|how (far|close)( away)?) (is|are) (it to )?${PLACE_NAME}`,
  // "tell me where Harbor Books is"
  `(${TELL}|do you know) where ${PLACE_NAME} is`,
  `${ASK}where ((can|could|do|might|should) (i|we)|(i|we) (can|could)|to) (get|buy|find|grab) ${PLACE_NAME}`,
  // "recommend a quiet bar downtown"
  `(?<query>(${TELL}|${RECOMMEND}|name|where|any|what (is (the best|a good)|are (some|the))) ((?!(for|my|about) )\\w+ ){0,3}${CATEGORY}( (in|on|near|close|around|downtown|open)( \\w+){0,3})?)`,
  // "search for Harbor Books"
  `(search for|look for|(i am )?(looking|searching) for|find( me)?|locate) (?!(out|how|what|when|the time|(the|an?) \\w+ (of|for))\\b)${PLACE_NAME}`,
  // "where is a good place to get noodles"
  `(.* )?(places?|spots?|(some|any)where) ((to|i can) (get|buy|grab|have|eat|drink)|that (sells?|serves?)) ${PLACE_NAME}`,
  `i am (after|craving|in the mood for) ${PLACE_NAME}`,
  `is ${PLACE_NAME} (far|close|near)( away| from (here|me))?`,
  // "noodle places", "hardware store"
  `(?<query>((?!(my|your|this|that|the|an?|what|which|is) )\\w+ ){1,2}(places?|spots?|shops?|stores?|restaurants?))`,
  // "I fancy a curry, what is around"
  `(.* )?${DESIRE} (?<query>\\w+( \\w+){0,3}?) (?=${CLAUSE_START}|any)${matchAnywhere(LOCATIVE)}`,
  // "is there anywhere quiet that does coffee"
  `(?=${matchAnywhere(LOCATIVE)}$)(.* )?(?<!\\b(my|your|does|did) )(?<query>${CATEGORY})( (in|on) .+|${QUALIFIER})`,
  // "my son needs a dentist today"
  `(.* )?(${DESIRE}|${RECOMMEND}) (an?|some|any) ${PLACE_KIND}( (with|for) \\D+|${QUALIFIER})`,
]);
