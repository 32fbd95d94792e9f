import { normalizeSearchText, removeFillerWords } from '@shoreline/shared';
import { group } from 'd3-array';
import { removeUnits } from './parseAddress';

export interface QueryVariant {
  text: string;
  /** The names of cities and states that were removed from the end of `text`. */
  localities: string[];
  /** True when words that could be a part of a name were removed. */
  isTruncated: boolean;
}

/** A district, city, state, postcode and country. */
const MAX_SUFFIX_COUNT = 5;

const POSTCODE_PATTERNS = [
  /\d{5,6}(?: \d{4})?/,
  // The Netherlands.
  /\d{4} ?[a-z]{2}/,
  // The United Kingdom and Canada.
  /[a-z]{1,2}\d[a-z\d]? ?\d[a-z][a-z\d]/,
];
const COUNTRY_PATTERN = /usa|uk|united states|united kingdom/;
const ADDRESS_SUFFIX_PATTERN = new RegExp(
  ` (?:${[...POSTCODE_PATTERNS, COUNTRY_PATTERN].map(({ source }) => source).join('|')})$`
);

/** A generic noun that is redundant after a category, as in "pizza place". */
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

/** Removes one trailing postcode, country or locality. Returns null when there is none, or when only a number would remain. */
function removeSuffix(
  { text, localities }: QueryVariant,
  knownLocalities: ReadonlySet<string>
): QueryVariant | null {
  const locality = findTrailingLocality(text, knownLocalities);
  const shorterText = locality
    ? text.slice(0, -locality.length - 1).replace(/ in$/, '')
    : text.replace(ADDRESS_SUFFIX_PATTERN, '');
  if (shorterText === text || /^\d+\w?$/.test(shorterText)) return null;
  return {
    text: shorterText,
    localities: locality ? [locality, ...localities] : localities,
    isTruncated: true,
  };
}

function* generateVariants(
  queryText: string,
  knownLocalities: ReadonlySet<string>
): Iterable<QueryVariant> {
  let variant: QueryVariant = {
    text: normalizeSearchText(queryText),
    localities: [],
    isTruncated: false,
  };
  yield variant;
  variant = { ...variant, text: removeFillerWords(variant.text) };
  yield variant;
  variant = { ...variant, text: removeUnits(variant.text), isTruncated: true };
  yield variant;
  for (let suffixCount = 0; suffixCount < MAX_SUFFIX_COUNT; suffixCount++) {
    variant = removeSuffix(variant, knownLocalities) ?? variant;
    yield variant;
  }
  const text = variant.text.replace(GENERIC_NOUN_PATTERN, '');
  yield { ...variant, text, isTruncated: true };
}

/** Splits pasted text at line breaks and at the punctuation that replaces them. */
export function splitLines(queryText: string): string[] {
  return queryText.split(/[,;|·•\r\n]/);
}

/** In "165 Cambridge Street Cambridge", the city would otherwise match the street's own word. */
function endsWithRepeatedLocality(
  text: string,
  knownLocalities: ReadonlySet<string>
): boolean {
  const locality = findTrailingLocality(text, knownLocalities);
  return locality !== undefined && ` ${text}`.includes(` ${locality} `);
}

/** Returns the distinct normalized forms of a query, the most literal first. */
export function listQueryVariants(
  queryText: string,
  knownLocalities: ReadonlySet<string>
): QueryVariant[] {
  const variantsByText = group(
    [...generateVariants(queryText, knownLocalities)],
    ({ text }) => text
  );
  return [...variantsByText.values()]
    .map(([firstVariant]) => firstVariant)
    .filter(
      ({ text }, index) =>
        index === variantsByText.size - 1 ||
        !endsWithRepeatedLocality(text, knownLocalities)
    );
}
