import type { Place } from '../schemas/places';
import { MAX_LABEL_LENGTH } from './recordSchemas';

const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;
const ORDINAL_SUFFIX_PATTERN = / \(\d+\)$/;

/** Returns the form in which two labels are compared. */
export function normalizeLabel(label: string): string {
  return label.trim().replace(/\s+/g, ' ').normalize('NFC').toLowerCase();
}

/** Shortens `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateLabel(
  text: string,
  maxLength = MAX_LABEL_LENGTH
): string {
  return text
    .trim()
    .slice(0, maxLength)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, '')
    .trimEnd();
}

/** Appends " (2)", " (3)" and so on to a `label` that is in `otherLabels`, within MAX_LABEL_LENGTH. */
export function createUniqueLabel(
  label: string,
  otherLabels: string[]
): string {
  const usedLabels = new Set(otherLabels.map(normalizeLabel));
  let candidate = label.trim();
  for (
    let ordinal = 2;
    usedLabels.has(normalizeLabel(candidate));
    ordinal += 1
  ) {
    const suffix = ` (${ordinal})`;
    candidate = truncateLabel(label, MAX_LABEL_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

/** Ignores the suffix of `createUniqueLabel`, which can differ between a phone and the server. */
export function isSameLabel(first: string, second: string): boolean {
  return (
    first.replace(ORDINAL_SUFFIX_PATTERN, '') ===
    second.replace(ORDINAL_SUFFIX_PATTERN, '')
  );
}

/** Returns true when `label` is the name of `place`, which no user wrote. */
export function isDefaultLabel(label: string, place: Place): boolean {
  return isSameLabel(label, truncateLabel(place.name));
}
