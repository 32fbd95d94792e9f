import pluralize from 'pluralize';
import {
  placeCategorySchema,
  type PlaceCategory,
} from '../schemas/placeCategories';
import { SYNONYMS_BY_CATEGORY } from './categorySynonyms';
import { normalizeSearchText, removeFillerWords } from './searchText';

/**
 * Returns the categories that the whole of `text` names: `['pharmacy']` for
 * "the nearest drugstores", and none for "Park Street".
 */
export function findCategories(text: string): PlaceCategory[] {
  const phrase = removeFillerWords(normalizeSearchText(text));
  const phraseForms = [phrase, pluralize.singular(phrase)];
  return placeCategorySchema.options.filter(category =>
    SYNONYMS_BY_CATEGORY[category].some(synonym =>
      phraseForms.includes(synonym)
    )
  );
}
