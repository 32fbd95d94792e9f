// Turns the text that a rule captured into slots.

import { findCategories, SYNONYMS_BY_CATEGORY } from '../places';
import {
  categoryGroupSchema,
  GROUP_BY_CATEGORY,
  type CategoryGroup,
  type PlaceCategory,
} from '../schemas/placeCategories';
import { findOriginalText } from './normalizeTranscript';
import { compilePattern, matchAny } from './patterns';
import type { VoiceSlots } from './schemas';
import {
  GROUP,
  NEAREST,
  NUMBER,
  ORDINAL,
  PROXIMITY,
  TELL,
  TRAVEL_MODE,
  VEHICLE,
  WORDS_BY_MODE,
  WORDS_BY_ROUTE_LABEL,
} from './vocabulary';

const NEAREST_PATTERN = new RegExp(`\\b${NEAREST}\\b`);
const MODE_PHRASE_PATTERN = new RegExp(
  ` (by|on|via|using|taking) (the |a )?(?<mode>${TRAVEL_MODE})$`
);
const DESTINATION_NOISE_PATTERN = new RegExp(
  `\\b${matchAny(`
    ${PROXIMITY}, from (here|where i am|my (current )?(location|position)), (is|are)( located)?$, located$,
    (and )?(please |(can|could) you )*(give|show|tell|get|take|guide|help) me .*, how (do|can) i .*`)}\\b`,
  'g'
);
const PRONOUN_PATTERN = compilePattern(
  matchAny('it, there, that( 1| place| stop)?, this 1, place, stop')
);
const HERE_PATTERN = compilePattern(
  matchAny(
    'here, this, where i am( standing)?, this place, (this |my )?(current )?(location|position|spot|address)'
  )
);
const POSITION_PATTERN = compilePattern(
  `${ORDINAL}( 1| place| result| option)?|(number|option) ${NUMBER}`
);

const QUERY_FILLER = matchAny(`
  ${TELL}, what, where, which, how (far|close)( away)?, is, are, there, it, do, does, can, could, you, i, we, am, me,
  to, of, for, if, the, an?, any, some, all, good, best, great, nice, local, open, located, (location|address|name)s?,
  kinds?, recommend, suggest, looking, need, want, buy, go, grab, around, near, close, here, at, in, that, have,
  (any|some)(thing|where)(?! to), places?(?! (to|of)), things, stuff, points of interest, businesses, else`);
const QUERY_EDGE_PATTERN = new RegExp(
  `^(${QUERY_FILLER}( |$))| ${QUERY_FILLER}$`
);
const PROXIMITY_PATTERN = new RegExp(`\\b${PROXIMITY}\\b`, 'g');

const GROUP_PATTERN = new RegExp(`\\b${GROUP}\\b`, 'g');

const VEHICLE_PATTERN = new RegExp(`\\b${VEHICLE}\\b`);
const LINE_PATTERNS = [
  /\b(?<line>(red|orange|yellow|green|blue|purple|pink|brown|silver|gold)( line)?( [b-e]\b)?)/,
  /\b(?<line>[a-z]{0,2}\d+[a-z]?)\b(?! (am|pm|oclock|minutes?))/,
  /\b(?!(the|next|this|that|my|which|what) )(?<line>\w+) line\b/,
  /\b(the|next) (?<line>[a-z]) (train|bus|tram)\b/,
];
const SERVICE_VERBS = matchAny(`
  is, are, will, does, due, be, here, going, expected, scheduled, leav\\w+, depart\\w*, arriv\\w+, com(e|es|ing),
  run\\w*, late, on time, soon, today, tonight`);
const SERVICE_ENDING_PATTERN = new RegExp(`( (to )?${SERVICE_VERBS})+$`);
const TIME_PATTERN = /\b(at|after|before|around) \d+( ?[ap]m| oclock|$)/;

function findKey<Key extends string>(
  wordsByKey: Partial<Record<Key, string>>,
  text = ''
): Key | undefined {
  const entries = Object.entries(wordsByKey) as [Key, string][];
  return entries.find(([, words]) => compilePattern(words).test(text))?.[0];
}

function collapseSpaces(text: string): string {
  return text.replace(/ +/g, ' ').trim();
}

/** Of several categories, it prefers the one whose own name `text` is: `shop` for "shops". */
function findCategory(text: string): PlaceCategory | undefined {
  const categories = findCategories(text);
  return (
    categories.find(category =>
      text.startsWith(SYNONYMS_BY_CATEGORY[category][0])
    ) ?? categories[0]
  );
}

function parseOrdinal(text: string): VoiceSlots {
  return { ordinal: Number(/\d+/.exec(text)?.[0] ?? -1) };
}

function parseDestination(text: string): VoiceSlots {
  const phrase = collapseSpaces(text.replace(DESTINATION_NOISE_PATTERN, ''));
  const mode = findKey(
    WORDS_BY_MODE,
    MODE_PHRASE_PATTERN.exec(phrase)?.groups?.mode
  );
  const destination = phrase
    .replace(MODE_PHRASE_PATTERN, '')
    .replace(/^(the|an?)( |$)/, '');
  const isNearest =
    NEAREST_PATTERN.test(text) || /^an? /.test(text) || undefined;

  if (isNearest && destination === '1') return { ordinal: 1, mode };
  if (destination === '' || PRONOUN_PATTERN.test(destination)) return { mode };
  if (HERE_PATTERN.test(destination)) return { destination: 'here' };
  if (POSITION_PATTERN.test(destination))
    return { ...parseOrdinal(destination), mode };
  return { destination, category: findCategory(destination), isNearest, mode };
}

function trimQuery(text: string): string {
  const trimmedText = text.replace(QUERY_EDGE_PATTERN, '');
  return trimmedText === text ? text : trimQuery(trimmedText);
}

/** Reduces a whole question, such as "are there any banks near me", to its subject. */
function parseQuery(text: string): VoiceSlots {
  const query = trimQuery(collapseSpaces(text.replace(PROXIMITY_PATTERN, '')));
  if (query === '') return {};
  return {
    query,
    category: findCategory(query),
    isNearest: NEAREST_PATTERN.test(text) || undefined,
  };
}

/** Reads a phrase such as "the next 14 bus from mill lane to central". */
function parseService(text: string): VoiceSlots {
  const [vehicleText, ...parts] = text
    .replace(TIME_PATTERN, '')
    .trim()
    .replace(SERVICE_ENDING_PATTERN, '')
    .split(/ (?=(?:from|at|towards?|to) )/);
  const findObject = (preposition: RegExp) =>
    parts
      .find(part => preposition.test(part))
      ?.replace(/^\w+ (the )?/, '')
      .replace(SERVICE_ENDING_PATTERN, '');
  return {
    mode: findKey(WORDS_BY_MODE, VEHICLE_PATTERN.exec(vehicleText)?.[0]),
    line: LINE_PATTERNS.map(pattern => pattern.exec(vehicleText)?.groups?.line)
      .find(Boolean)
      ?.replace(' line', ''),
    stop: findObject(
      /^(from|at) (?!here|(this|my|the( nearest| closest)?) (bus )?(stop|station))/
    ),
    destination: findObject(/^to(wards?)? /),
  };
}

function parseGroups(text: string): CategoryGroup[] {
  if (/\b(all|everything)\b/.test(text)) return categoryGroupSchema.options;
  const namedGroups = (text.match(GROUP_PATTERN) ?? []).map(phrase => {
    const category = findCategory(phrase);
    return category ? GROUP_BY_CATEGORY[category] : phrase;
  });
  return categoryGroupSchema.options.filter(group =>
    namedGroups.includes(group)
  );
}

const PARSER_BY_GROUP_NAME: Record<
  string,
  (text: string, transcript: string) => VoiceSlots
> = {
  destination: parseDestination,
  query: parseQuery,
  service: parseService,
  ordinal: parseOrdinal,
  stop: text => ({ stop: text.replace(/^the /, '') }),
  mode: text => ({ mode: findKey(WORDS_BY_MODE, text) }),
  routeLabel: text => ({ routeLabel: findKey(WORDS_BY_ROUTE_LABEL, text) }),
  groups: text => ({ groups: parseGroups(text) }),
  value: value => ({ value }),
  label: (text, transcript) => ({ label: findOriginalText(transcript, text) }),
  note: (text, transcript) => ({ note: findOriginalText(transcript, text) }),
};

export function parseSlots(
  textByGroupName: Record<string, string | undefined>,
  transcript: string
): VoiceSlots {
  const entries = Object.entries(textByGroupName).flatMap(
    ([groupName, text]) =>
      text
        ? Object.entries(PARSER_BY_GROUP_NAME[groupName](text, transcript))
        : []
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}
