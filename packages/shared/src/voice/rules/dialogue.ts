import {
  defineCueRule,
  defineRules,
  matchAny,
  matchAnywhere,
} from '../patterns';
import {
  ASK,
  DETERMINER,
  JOURNEY,
  NEUTRAL_WORD,
  NUMBER,
  ORDINAL,
} from '../vocabulary';

const AGREEMENT = matchAny(`
  yes, yeah, yep, yup, sure, ok, okay, alright, all right, correct, confirm, absolutely, definitely, of course,
  (please )?do( it| that)?, go ahead, go for it, sounds good, that is (right|fine|correct), (that|this) 1, i am sure`);
const REFUSAL = matchAny(`
  no, nope, nah, not (yet|now|really|that 1), neither, none( of (them|those))?, that is (wrong|not (it|right)),
  wrong( 1| place)?, (i )?do not( want to)?( (stop|end|cancel|start|delete|do)( it| that| ${DETERMINER}${JOURNEY})?)?`);
const HESITATION = '((um+|uh+|oh|well|actually|please) )*';
const THANKS = '( (please|thanks|thank you))?';

/** Matched before politeness is removed, since a reply consists of little else. */
export const REPLY_RULES = [
  ...defineRules('yes', [
    `${HESITATION}${AGREEMENT}( ${AGREEMENT}){0,2}( please)?`,
    `yes${THANKS}`,
  ]),
  ...defineRules('no', [`${HESITATION}${REFUSAL}( ${REFUSAL}){0,2}${THANKS}`]),
  ...defineRules('repeat', ['(i am )?sorry|excuse me|pardon( me)?']),
  ...defineRules('dismiss', [
    `${HESITATION}never ?mind( that| it)?`,
    '((ok|okay|great) )?(thanks|thank you)( very much| a lot)?',
  ]),
  ...defineRules('choose', [`no (stairs|steps)${THANKS}`], {
    routeLabel: 'no_stairs',
  }),
];

export const DIALOGUE_RULES = [
  ...defineRules('dismiss', [
    '(stop|quit|cease) (talking|speaking|reading|listening)( .*)?',
    '(be )?(quiet|silent)|silence|hush|shush|shut up|(that is )?enough',
    'never ?mind|(forget( about)?|disregard|ignore|drop|leave) (it|that|everything|the whole thing|what i said)|nothing|that is (all|it)|(good ?)?bye|go away|(i am )?done',
    '(close|dismiss)( (the )?(voice )?(assistant|voice|this|it))?',
  ]),
  ...defineRules('help', [
    'help( me)?|i need (some )?help|how does (this|it) work',
    `${ASK}what (else )?(can|do|should) (i|you) (say|do|ask)( you)?`,
    `${ASK}what (i|you) can (say|do|ask)`,
    `${ASK}${DETERMINER}(voice )?commands`,
  ]),
  ...defineRules('choose', [
    // "I will take the second one"
    `((i will )?(choose|pick|select|take|use)|i (want|would like)|(what|how) about|go with)? ?(the )?(?<ordinal>${ORDINAL})( (1|option|result|place|choice|route))?`,
    `((choose|pick|select|take|use|(what|how) about) )?((number|option|route|choice) )?(?<ordinal>${NUMBER})`,
  ]),
  ...defineRules('choose', ['(the )?(nearest|closest) 1|won'], { ordinal: 1 }),
  // A recognizer has no context for a lone "two".
  ...defineRules('choose', ['((number|option|route) )?too?'], { ordinal: 2 }),
  ...defineRules('next_result', [
    // "what about the one after that"
    '((what|how) about |when is |what is )?(the )?(1|bus|train|tram|ferry|departure) after( that| this| it)?( 1)?',
    '((what|how) about |when is |is there )?(the |an? )?(next|following|later|another|other|different) 1',
    'after that|next|later|(what|anything|where) else|any others?|((tell|show|give|read) (me )?|any )?more( (results|options|places|stops))?',
  ]),
];

const SAY = matchAny(
  'say, saying, said, tell, telling, told, hear, read, state, go (over|through), give, run, explain, mention(ed)?'
);
/** The words that can accompany a request to repeat. Any other word names something else: "repeat this song". */
const REPEAT_FILLER = matchAny(`
  ${NEUTRAL_WORD}, ${SAY}, last, previous, latest, 1st, 2nd, whole, part, bit, words?, sentence, statement, phrase,
  message, answer, response, reply, comment, question, instructions?, directions?, step, turn(ing)?, announcement,
  information, prompt, over, through, back, little, more, once, time, minute, before, earlier, ago, mind, catch,
  understand, missed, forgot, remind, speak, spoke, talking, play, slower, slowly, clearly, properly, well, too, fast,
  quiet(ly)?, went, noise, noisy, loud, traffic`);
const AGAIN = matchAny('again, (1|once) more, another time, a 2nd time');
/** These refer to the assistant's speech, whatever else is said. */
const SPEECH_CUE = matchAny(`
  (repeat(ing)?|restat(e|ing)) (that|it|yourself|what), ${SAY}( me)? (that|it) (${AGAIN}|over|back),
  what (did |was it |was that )?you (just |last )?(say|said|tell me$|told me), (you were|were you) (just )?(saying|talking about),
  not (quite |really )?(hear(?! (the|my|an?|from|about) )|catch (you|that|what)), come again,
  repeat the (\\w+ )?(name|street|address|number|distance|time|turn|list|options), (was|am) not (listening|paying attention)`);
const REPEAT_CUE = matchAny(`
  ${SPEECH_CUE}, ${AGAIN}, repeat(ed|ing)?, replay(ing)?, (reiterat|restat|rephras)(e|ed|ing), louder, speak up, rewind,
  you (just |last )?(say|said|saying|tell me|told me), not (quite |really )?(get|follow) (you|that|it|what),
  not (quite |really |able to )?(hear|catch|understand|make (that |it )?out), lost you, missed (that|what),
  what was (that|(just )?said|the last|your (last|answer|response|reply)),
  (last|previous) (instruction|announcement|direction), ${SAY}( me)? (the|that|your) (last|previous)`);

export const REPEAT_RULES = [
  defineCueRule('repeat', REPEAT_CUE, REPEAT_FILLER),
  ...defineRules('repeat', [
    'what|huh|eh|come again|say what|(i )?beg (your )?pardon|pardon( me)?',
  ]),
];

/** The same request, with a reason or an apology in any words. */
export const LOOSE_REPEAT_RULES = defineRules('repeat', [
  `(?!(do not|how|never) )${matchAnywhere(`(${SPEECH_CUE}|(?<!\\b(on|to|off) )repeat$)`)}`,
]);
