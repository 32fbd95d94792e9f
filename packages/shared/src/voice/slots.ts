// Turns the text that a rule captured into slots.

import { findCategories, SYNONYMS_BY_CATEGORY } from '../places';
import {
  categoryGroupSchema,
  GROUP_BY_CATEGORY,
  type CategoryGroup,
  type PlaceCategory,
} from '../schemas/placeCategories';
import { findOriginalText } from './normalizeTranscript';
import { parseService } from './parseService';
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
  GROUP,
  NEAREST,
  NUMBER,
  ORDINAL,
  PROXIMITY,
  TELL,
  TRAVEL_MODE,
  WORDS_BY_MODE,
  WORDS_BY_ROUTE_LABEL,
} from './vocabulary';

const NEAREST_PATTERN = compileWordPattern(NEAREST);
const MODE_PHRASE_PATTERN = new RegExp(
  ` (by|on|via|using|taking) (the |a )?(?<mode>${TRAVEL_MODE})$`
);
const DESTINATION_NOISE_PATTERN = compileWordPattern(
  matchAny(`
    ${PROXIMITY}, from (here|where i am|my (current )?(location|position)), (is|are)( located)?$, located$,
    as \\w+ as (possible|you can), (?<= )(today|tonight|tomorrow|by (car|bike))$,
    (?<= )((and|so|but) )?${CLAUSE_START} .*`),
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
  to, of, for, if, the, an?, any, some, all, good, best, great, nice, decent, cheap, interesting, local,
  open, located, (location|address|name)s?,
  kinds?, recommend, suggest, looking, need, want, buy, go, grab, around, near, close, here, at, in, that, have,
  (any|some)(thing|where)(?! to), places?(?! (to|of)), things, stuff, points of interest, businesses, else,
  about, (my )?options, (?<!to )eat, places? to (visit|go|see|get|buy), spots?,
  they, sells?, serves?, got, top, (highly )?rated, popular, today, tonight`);
const QUERY_EDGE_PATTERN = new RegExp(
  `^(${QUERY_FILLER}( |$))| ${QUERY_FILLER}$`
);
const QUERY_NOISE_PATTERN = compileWordPattern(
  `(my (?=${NEAREST}))?${PROXIMITY}|right now|in downtown$`,
  'g'
);

const GROUP_PATTERN = compileWordPattern(GROUP, 'g');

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
  const phrase = removeMatches(text, DESTINATION_NOISE_PATTERN);
  const mode = findMatchingKey(
    WORDS_BY_MODE,
    MODE_PHRASE_PATTERN.exec(phrase)?.groups?.mode
  );
  const destination = phrase
    .replace(MODE_PHRASE_PATTERN, '')
    .replace(/^(the( next(?= .*(stop|station)$))?|an?)( |$)/, '');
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
  const query = trimQuery(removeMatches(text, QUERY_NOISE_PATTERN));
  if (query === '') return {};
  return {
    query,
    category: findCategory(query),
    isNearest: NEAREST_PATTERN.test(text) || undefined,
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
  mode: text => ({ mode: findMatchingKey(WORDS_BY_MODE, text) }),
  routeLabel: text => ({
    routeLabel: findMatchingKey(WORDS_BY_ROUTE_LABEL, text),
  }),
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
