// Stop names and headsigns for speech. An abbreviation with two readings stays
// as written unless its position selects one.

function createLookup(expansionByWord: Record<string, string>) {
  return new Map(Object.entries(expansionByWord));
}

/** These divide a name into phrases: "Main St @ Elm St" has two. */
const SEPARATOR_PATTERN =
  /(\s[-–+]\s|[@&/,()]|\b(?:opp|adj|nr|at|and|via)\b\.?(?=\s))/i;

const SEPARATORS = createLookup({
  '@': 'at',
  '&': 'and',
  '+': 'and',
  '/': ',',
  '-': ',',
  '–': ',',
  '(': ',',
  ')': ',',
  opp: 'opposite',
  adj: 'adjacent to',
  nr: 'near',
});

/** Expanded at the start of a phrase. */
const TITLES = createLookup({ st: 'Saint', dr: 'Doctor', ave: 'Avenue' });

/** Expanded after the name that they qualify. */
const PLACE_TYPES = createLookup({
  st: 'Street',
  dr: 'Drive',
  av: 'Avenue',
  ave: 'Avenue',
  rd: 'Road',
  blvd: 'Boulevard',
  ln: 'Lane',
  ct: 'Court',
  pl: 'Place',
  sq: 'Square',
  ter: 'Terrace',
  terr: 'Terrace',
  cir: 'Circle',
  cres: 'Crescent',
  pk: 'Park',
  pkwy: 'Parkway',
  tpke: 'Turnpike',
  tnpk: 'Turnpike',
  expy: 'Expressway',
  plz: 'Plaza',
  hts: 'Heights',
  ctr: 'Center',
  sta: 'Station',
  stn: 'Station',
});

const DIRECTION_LETTERS = createLookup({
  n: 'North',
  s: 'South',
  e: 'East',
  w: 'West',
});

/** Expanded in any position. */
const UNAMBIGUOUS_WORDS = createLookup({
  mt: 'Mount',
  ft: 'Fort',
  hwy: 'Highway',
  rte: 'Route',
  jct: 'Junction',
  rly: 'Railway',
  bldg: 'Building',
  hosp: 'Hospital',
  univ: 'University',
  nb: 'northbound',
  sb: 'southbound',
  eb: 'eastbound',
  wb: 'westbound',
});

/** Expanded after a street: "Main St NW". */
const TRAILING_DIRECTIONS = new Map([
  ...DIRECTION_LETTERS,
  ...createLookup({
    ne: 'Northeast',
    nw: 'Northwest',
    se: 'Southeast',
    sw: 'Southwest',
  }),
]);

function toKey(word: string): string {
  return word.trim().toLowerCase().replace(/\.$/, '');
}

function listSpellings(...lookups: Map<string, string>[]): Set<string> {
  return new Set(lookups.flatMap(lookup => [...lookup].flat().map(toKey)));
}

const PLACE_TYPE_WORDS = listSpellings(PLACE_TYPES);
const QUALIFIER_WORDS = listSpellings(
  PLACE_TYPES,
  TRAILING_DIRECTIONS,
  UNAMBIGUOUS_WORDS
);

function expandFirstWord(word: string, laterKeys: string[]) {
  if (laterKeys.length === 0) return undefined;
  const typeIndex = laterKeys.findLastIndex(key => PLACE_TYPE_WORDS.has(key));
  // The letter is the name in "E St", and can be an initial in "S. Babila".
  const isDirection = typeIndex > 0 || (typeIndex < 0 && !word.endsWith('.'));
  return (
    TITLES.get(toKey(word)) ??
    (isDirection ? DIRECTION_LETTERS.get(toKey(word)) : undefined)
  );
}

function expandLaterWord(keys: string[], index: number) {
  // The letter is the name in "Avenue N".
  const followsStreet = index > 1 && PLACE_TYPE_WORDS.has(keys[index - 1]);
  // "St" is a street in "Park St Station", and a saint in "London St Pancras".
  const isAmbiguous =
    ['st', 'dr', 'sta', 'ter'].includes(keys[index]) &&
    index + 1 < keys.length &&
    !QUALIFIER_WORDS.has(keys[index + 1]);
  if (isAmbiguous) return undefined;
  return (
    PLACE_TYPES.get(keys[index]) ??
    (followsStreet ? TRAILING_DIRECTIONS.get(keys[index]) : undefined)
  );
}

function expandPhrase(phrase: string): string {
  const words = phrase.split(' ').filter(Boolean);
  const keys = words.map(toKey);
  // The number is the name in "42 St", and a house number in "42 St Paul St".
  const hasHouseNumber =
    /^\d+$/.test(keys[0]) &&
    !keys.slice(1).every(key => QUALIFIER_WORDS.has(key));
  const firstIndex = hasHouseNumber ? 1 : 0;
  return words
    .map(
      (word, index) =>
        UNAMBIGUOUS_WORDS.get(keys[index]) ??
        (index === firstIndex
          ? expandFirstWord(word, keys.slice(index + 1))
          : expandLaterWord(keys, index)) ??
        word
    )
    .join(' ');
}

/** Example: "St Anne St @ 5th Av" gives "Saint Anne Street at 5th Avenue". */
export function expandAbbreviations(name: string): string {
  return name
    .replace(/\b(\w+)-/g, (text, word: string) =>
      // A hyphen after an abbreviation separates two names: "Times Sq-42 St".
      PLACE_TYPES.has(toKey(word)) && !name.startsWith(text)
        ? `${word} - `
        : text
    )
    .split(SEPARATOR_PATTERN)
    .map((part, index) =>
      index % 2 === 0
        ? expandPhrase(part)
        : (SEPARATORS.get(toKey(part)) ?? part)
    )
    .filter(Boolean)
    .join(' ')
    .split(',')
    .map(clause => clause.trim())
    .filter(Boolean)
    .join(', ');
}

export function getSpokenStopName(stop: {
  name: string;
  spokenName?: string;
}): string {
  return stop.spokenName ?? expandAbbreviations(stop.name);
}

export function getSpokenHeadsign(service: {
  headsign: string;
  spokenHeadsign?: string;
}): string {
  return service.spokenHeadsign ?? expandAbbreviations(service.headsign);
}
