/** Letters that Unicode normalization does not decompose. */
const REPLACEMENT_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u0655]/g;
const APOSTROPHE_PATTERN = /['`´‘’ʻʼ]/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/gu;

const LEADING_FILLER_PATTERN =
  /^(?:(?:the|an?|any|some|good|nearest|closest|nearby|local|find(?: me)?|search for|where is|wheres|(?:take me|go|navigate|directions) to) )+/;
const TRAILING_FILLER_PATTERN =
  /(?: (?:(?:near|around|close to) (?:me|here)|near ?by|close by|open now|please))+$/;

/** Returns the words of `text` in lower case, without accents, apostrophes or punctuation. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(/[^ -~]/g, letter => REPLACEMENT_BY_LETTER[letter] ?? letter)
    .replace(/&/g, ' and ')
    .replace(/@/g, ' at ')
    .replace(SEPARATOR_PATTERN, ' ')
    .normalize('NFC')
    .trim();
}

/** Reduces normalized text such as "the nearest bank please" to "bank". */
export function removeFillerWords(normalizedText: string): string {
  return normalizedText
    .replace(LEADING_FILLER_PATTERN, '')
    .replace(TRAILING_FILLER_PATTERN, '');
}
