import { normalizeSearchText } from '@shoreline/shared';

/** "12-16" is a range. "37-18" (Queens) and "5-301" (a unit) are single house numbers. */
const MAX_RANGE_SPAN = 100;

/** Returns the numbers that a mapped house number covers: 12, 14 and 16 for "12-16". */
export function listCoveredNumbers(houseNumber: string): number[] {
  return houseNumber.split(',').flatMap(part => {
    const match = /(\d{1,9})(?:\s*[-–]\s*(\d{1,9}))?/.exec(part);
    if (!match) return [];
    const firstNumber = Number(match[1]);
    const span = Number(match[2] ?? firstNumber) - firstNumber;
    if (span <= 0 || span > MAX_RANGE_SPAN) return [firstNumber];
    const step = span % 2 === 0 ? 2 : 1;
    return Array.from(
      { length: span / step + 1 },
      (_, index) => firstNumber + index * step
    );
  });
}

/** Equal for spellings of one house number or address, such as "12 A" and "12a". */
export function normalizeAddressText(text: string): string {
  return normalizeSearchText(text).replace(/ (?=\D)|(?<=\D) /g, '');
}
