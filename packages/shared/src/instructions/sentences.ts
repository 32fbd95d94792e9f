import type { TFunction } from 'i18next';

/** Separates the parts of a short written detail line. */
export const DETAIL_SEPARATOR = ' · ';

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatSentence(clause: string, t: TFunction): string {
  return capitalizeText(t('instructions.sentence', { clause }));
}
