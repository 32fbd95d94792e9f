import { convertNumberWords } from '@shoreline/shared';

export interface ParsedAddress {
  streetText: string;
  number: number;
  /** `number` and what follows it, as in "12A" or "12-14". */
  houseNumber: string;
  /** The 12 of "4/12 Main Street", where either number can be the unit. */
  lastNumber?: number;
}

const STREET = '(?<street>.*\\p{L}.*)';

const ADDRESS_PATTERNS = [
  // "12 Main Street", "12a Main Street"
  `(?<house>\\d{1,6}\\p{L}?) ${STREET}`,
  // "12 A Main Street"
  `(?<house>\\d{1,6} (?:\\p{L}|bis)) ${STREET}`,
  // "12-14 Main Street", "12, 12A Main Street"
  `(?<house>\\d{1,6}\\p{L}?(?: (?<last>\\d{1,6})\\p{L}?)+) ${STREET}`,
  // "Kerkstraat 12", "Kerkstraat 12 a", "Kirkkokatu 12 B 7"
  '(?<street>.*?\\p{L}\\p{M}*) (?<house>\\d{1,6}(?: ?(?:\\p{L}{1,2}|bis))?(?: \\d+)?)',
].map(source => new RegExp(`^(?:number |no )?${source}$`, 'u'));

/** The end of a numbered street's name, as in "West 5th" or "West 42 St". */
const NUMBERED_STREET_PATTERN = /\d ?(?:st|nd|rd|th)$/;

const UNIT_PATTERNS = [
  /\b(?:apt|apartment|suite|ste|unit|flat|room|rm|bldg|p ?o box) (?:[a-z]?\d+[a-z]?|[a-z])\b/g,
  /\b(?:(?:\d+(?:st|nd|rd|th)|ground) (?:floor|fl)|floor \d+)\b/g,
];

/** Removes each apartment, suite or floor. */
export function removeUnits(normalizedText: string): string {
  return UNIT_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ''),
    normalizedText
  )
    .replace(/ +/g, ' ')
    .trim();
}

/** Reads "two twenty" as 220, "one oh five" as 105 and "two thousand ten" as 2010. Typed numbers stay apart. */
export function convertSpokenNumbers(normalizedText: string): string {
  const text = convertNumberWords(normalizedText);
  if (/\b\d+\b/.test(normalizedText)) return text;
  return text
    .replace(
      /\b(\d+) thousand\b(?:(?: and)? (\d{1,3})\b)?/g,
      (_phrase, thousands: string, remainder = '') =>
        thousands + remainder.padStart(3, '0')
    )
    .replace(/(?<=\d )(?:oh|o|zero)(?= \d)/g, '0')
    .replace(/(?<=\d) (?=\d+\b)/g, '');
}

/** Returns each way to read `normalizedText` as an address. In "12 A Street", the letter can belong to either part. */
export function parseAddress(normalizedText: string): ParsedAddress[] {
  const text = convertSpokenNumbers(normalizedText);
  return ADDRESS_PATTERNS.flatMap(pattern => {
    const groups = pattern.exec(text)?.groups;
    if (!groups || NUMBERED_STREET_PATTERN.test(groups.house)) return [];
    return {
      streetText: groups.street,
      number: parseInt(groups.house, 10),
      lastNumber: groups.last ? Number(groups.last) : undefined,
      houseNumber: groups.house
        .replace(/ (?=\d)/g, '-')
        .replaceAll(' ', '')
        .toUpperCase(),
    };
  });
}
