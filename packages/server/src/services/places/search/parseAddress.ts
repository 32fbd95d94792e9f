import { convertNumberWords } from './words';

export interface ParsedAddress {
  streetText: string;
  number: number;
  /** `number` and its letter, as in "12A". */
  houseNumber: string;
}

const NUMBER = '(?<number>\\d{1,6})';
const STREET = '(?<street>.*\\p{L}.*)';

const ADDRESS_PATTERNS = [
  // "12 Main Street", "12a Main Street"
  `${NUMBER}(?<letter>\\p{L})? ${STREET}`,
  // "12 A Main Street"
  `${NUMBER} (?<letter>\\p{L}|bis) ${STREET}`,
  // "12-14 Main Street"
  `${NUMBER} \\d+ ${STREET}`,
  // "Kerkstraat 12", "Kerkstraat 12 a", "Kirkkokatu 12 B 7"
  `(?<street>.*?\\p{L}\\p{M}*) ${NUMBER}(?: ?(?<letter>\\p{L}|bis))?(?: \\d+)?`,
].map(source => new RegExp(`^(?:number |no )?${source}$`, 'u'));

/** Returns each way to read `normalizedText` as an address. In "12 A Street", the letter can belong to either part. */
export function parseAddress(normalizedText: string): ParsedAddress[] {
  const text = convertNumberWords(normalizedText);
  return ADDRESS_PATTERNS.flatMap(pattern => {
    const groups = pattern.exec(text)?.groups;
    if (!groups) return [];
    const { street, number, letter = '' } = groups;
    return {
      streetText: street,
      number: Number(number),
      houseNumber: number + letter.toUpperCase(),
    };
  });
}
