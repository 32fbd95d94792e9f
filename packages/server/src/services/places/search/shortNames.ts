import { normalizeSearchText, splitWords } from '@shoreline/shared';
import type { PlaceRow } from '../../../db/tables/places';

const ACRONYM_CATEGORIES = ['hospital', 'library', 'museum', 'school'];
const MIN_ACRONYM_LENGTH = 3;

/**
 * Returns the derived short names of a notable place: "MFA" for
 * the Museum of Fine Arts, and "the Common" for Boston Common.
 */
export function listShortNames(row: PlaceRow): string[] {
  if (!row.is_notable) return [];
  const name = normalizeSearchText(row.name);
  const localityPrefix = `${normalizeSearchText(row.locality)} `;
  const initials = splitWords(name).map(word => word[0]);
  const shortNames = [];
  if (name.startsWith(localityPrefix))
    shortNames.push(name.slice(localityPrefix.length));
  if (
    ACRONYM_CATEGORIES.includes(row.category) &&
    initials.length >= MIN_ACRONYM_LENGTH
  ) {
    shortNames.push(initials.join(''));
  }
  return shortNames;
}
