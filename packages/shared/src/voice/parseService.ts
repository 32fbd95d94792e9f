// Reads the line, mode and stops from a question about a transit service.

import {
  compilePattern,
  compileWordPattern,
  findMatchingKey,
  matchAny,
  removeMatches,
} from './patterns';
import type { VoiceSlots } from './schemas';
import {
  CLAUSE_START,
  LINE_CODE,
  LINE_COLOR,
  LINE_DIRECTION,
  VEHICLE,
  WORDS_BY_MODE,
} from './vocabulary';

/** Phrases whose numbers and prepositions name neither a line nor a stop. */
const NOISE_PATTERN = compileWordPattern(
  matchAny(`
    (at|after|before|around|by) \\d+( ?[ap] ?m| oclock|$|(?= to)), \\d+ ?([ap] ?m|oclock|minutes?|hours?),
    (this|in the|tomorrow) (morning|afternoon|evening), today, tonight, tomorrow,
    (on )?(mon|tues|wednes|thurs|fri|satur|sun)day, (?<=next )(1(?! ${VEHICLE})|\\d(?= (buses|trains|trams|departures))),
    ${LINE_DIRECTION},
    to (wait|catch|take|know|be|come|leave|depart|arrive|get|go), to(?= (the )?next )`),
  'g'
);
const PREDICATE = matchAny(`
  is, are, will, does, due, be, get, here, going, expected, scheduled, leav\\w+, depart\\w*, arriv\\w+, com(e|es|ing),
  run\\w*, late, delayed, on time, soon, next, times?`);
const PREDICATE_PATTERN = new RegExp(`( ${PREDICATE})+$`);

/** Applied in order. They put "from" before the boarding stop and "to" before the destination. */
const REWRITES: [RegExp, string][] = [
  [
    compileWordPattern(`towards?|(leav\\w+|depart(s|ing)?|bound) for`, 'g'),
    'to',
  ],
  [
    compileWordPattern(
      `out of|(leav\\w+|depart(s|ing)?)(?= (?!(from|to|at|in|on|${PREDICATE}|(the |my )?${VEHICLE}$)\\b))`,
      'g'
    ),
    'from',
  ],
  [
    /(?<=\b(from .+|bus|train|tram|ferry) )for(?= (?!(the|an?|route|line|number|\d+)\b))/,
    'to',
  ],
  [/\b(?:the next|next|the) ((?:\w+ ){1,2})bound (.+)/, '$2 to $1'],
];
const PHRASE_BOUNDARY_PATTERN = compileWordPattern(
  `from|at|to|for|${CLAUSE_START}`,
  'g'
);
const CURRENT_STOP_PATTERN = compilePattern(
  `here|(this|my|nearest|closest) (${VEHICLE} )?(stop|station)`
);

const VEHICLE_PATTERN = compileWordPattern(VEHICLE);
const LINE_PATTERNS = [
  `(?<line>${LINE_COLOR}( line)?( [b-e])?)`,
  `(?<line>${LINE_CODE})`,
  '(?!(the|next|this|that|my|which|what) )(?<line>\\w+) line',
  '(the|next) (?<line>[a-z]) (train|bus|tram)',
].map(source => compileWordPattern(source));

/** Splits `text` before each preposition and each clause. */
function splitPhrases(text: string): string[] {
  return REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    removeMatches(text, NOISE_PATTERN)
  )
    .replace(PHRASE_BOUNDARY_PATTERN, '\n$&')
    .split('\n')
    .map(phrase => phrase.trim());
}

function findStopName(
  phrases: string[],
  preposition: RegExp
): string | undefined {
  return phrases
    .filter(phrase => preposition.test(phrase))
    .map(phrase =>
      phrase.replace(/^\w+ (the )?/, '').replace(PREDICATE_PATTERN, '')
    )
    .find(name => !CURRENT_STOP_PATTERN.test(name));
}

/** Reads a phrase such as "the next 14 bus from mill lane to central". */
export function parseService(text: string): VoiceSlots {
  const phrases = splitPhrases(text);
  const vehicleText = phrases
    .filter(phrase => !/^(from|at|to) /.test(phrase))
    .join(' ');
  return {
    mode: findMatchingKey(
      WORDS_BY_MODE,
      VEHICLE_PATTERN.exec(vehicleText)?.[0]
    ),
    line: LINE_PATTERNS.map(pattern => pattern.exec(vehicleText)?.groups?.line)
      .find(Boolean)
      ?.replace(' line', ''),
    stop: findStopName(phrases, /^(from|at) (?!the (bus stop|stop|station)\b)/),
    destination: findStopName(phrases, /^to /),
  };
}
