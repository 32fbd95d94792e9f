import { normalizeSearchText, removeFillerWords } from '@shoreline/shared';

export interface QueryVariant {
  text: string;
  /** The names of cities and states that were removed from the end of `text`. */
  localities: string[];
}

const POSTCODE_PATTERNS = [
  /\d{5,6}(?: \d{4})?/,
  // The Netherlands.
  /\d{4} ?[a-z]{2}/,
  // The United Kingdom and Canada.
  /[a-z]{1,2}\d[a-z\d]? ?\d[a-z][a-z\d]/,
];
const UNIT_PATTERN = /(?:apt|apartment|suite|unit|flat|floor) \w{1,5}/;
const COUNTRY_PATTERN = /usa|uk|united states|united kingdom/;
const ADDRESS_SUFFIX_PATTERN = new RegExp(
  ` (?:${[...POSTCODE_PATTERNS, UNIT_PATTERN, COUNTRY_PATTERN].map(({ source }) => source).join('|')})$`
);

/** A noun that adds nothing to the word before it, as in "pizza place". */
const GENERIC_NOUN_PATTERN =
  / (?:place|shop|store|restaurant|bar|joint|food)s?$/;

function findTrailingLocality(
  text: string,
  localities: ReadonlySet<string>
): string | undefined {
  const words = text.split(' ');
  return words
    .map((_, index) => words.slice(index).join(' '))
    .slice(1)
    .find(phrase => localities.has(phrase));
}

/** Returns `variant`, then what remains as each trailing postcode, unit or locality is removed. */
function listShortenedVariants(
  variant: QueryVariant,
  knownLocalities: ReadonlySet<string>
): QueryVariant[] {
  const { text, localities } = variant;
  const locality = findTrailingLocality(text, knownLocalities);
  const shorterVariant = locality
    ? {
        text: text.slice(0, -locality.length - 1).replace(/ in$/, ''),
        localities: [locality, ...localities],
      }
    : { text: text.replace(ADDRESS_SUFFIX_PATTERN, ''), localities };
  if (shorterVariant.text === text) return [variant];
  return [variant, ...listShortenedVariants(shorterVariant, knownLocalities)];
}

/** Returns the normalized forms of a query, the most literal first. */
export function listQueryVariants(
  queryText: string,
  knownLocalities: ReadonlySet<string>
): QueryVariant[] {
  const literalText = normalizeSearchText(queryText);
  const shortenedVariants = listShortenedVariants(
    { text: removeFillerWords(literalText), localities: [] },
    knownLocalities
  );
  const { text: shortestText, localities } =
    shortenedVariants[shortenedVariants.length - 1];
  const textBeforeComma = removeFillerWords(
    normalizeSearchText(queryText.split(',')[0])
  );
  return [
    { text: literalText, localities: [] },
    ...shortenedVariants,
    { text: shortestText.replace(GENERIC_NOUN_PATTERN, ''), localities },
    { text: textBeforeComma, localities },
  ].filter(
    ({ text }, index, variants) =>
      text && variants.findIndex(other => other.text === text) === index
  );
}
