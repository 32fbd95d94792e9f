// Converts the text that a slot template matched into slot values.

import {
  convertNumberWords,
  findCategories,
  normalizeSearchText,
  SYNONYMS_BY_CATEGORY,
} from '../../../places';
import type { VoiceSlots } from '../../slots';
import { removeLineNoun } from './placeNames';

/** Joins numbers that are said in groups: "four twelve", "one oh one". */
export function readName(text: string): string {
  return convertNumberWords(normalizeSearchText(text))
    .replace(/^((the|um|uh|erm) )+/, '')
    .replace(/\b(\d+) oh? (?=\d\b)/g, '$1 0')
    .replace(/\b(\d{1,2}) (?=\d{1,2}([ap]m)?\b)/g, '$1');
}

/** Of several categories, it prefers the one whose own name `text` is: `shop` for "shops". */
export function readCategory(text: string): VoiceSlots {
  const name = readName(text);
  const categories = findCategories(name);
  const category =
    categories.find(item => name.startsWith(SYNONYMS_BY_CATEGORY[item][0])) ??
    categories.at(0);
  return category ? { category } : {};
}

export function readDictation(text: string): string {
  return text.replace(/^["“]|[.,!?"”]+$/g, '');
}

/** Joins a code that is spelled out: "S L five". */
export function readLine(text: string): VoiceSlots {
  const line = removeLineNoun(readName(text));
  return { line: /\d/.test(line) ? line.replace(/ /g, '') : line };
}

export function readNumber(text: string): number {
  return Number(/\d{1,4}/.exec(readName(text))?.[0]);
}

export function readTime(text: string): VoiceSlots {
  const name = readName(text);
  const [, hour, minute = 0] = /(\d\d??)(\d\d)?(?!\d)/.exec(name) ?? [];
  const meridiem = /([ap]) ?m$/.exec(name)?.[1];
  const isTimeAmbiguous = !meridiem && /^([1-9]|1[0-2])$/.test(hour);
  let minuteOfDay = (Number(hour) % (meridiem ? 12 : 24)) * 60 + Number(minute);
  if (name.includes('half')) minuteOfDay += 30;
  if (name.includes('quarter')) minuteOfDay += / too? /.test(name) ? -15 : 15;
  if (isTimeAmbiguous) minuteOfDay %= 12 * 60;
  if (meridiem === 'p') minuteOfDay += 12 * 60;
  const time = new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);
  return isTimeAmbiguous ? { time, isTimeAmbiguous } : { time };
}
