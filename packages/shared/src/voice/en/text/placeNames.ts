// The English conventions of place and stop names. A spoken name is normalized text.

import { getNameKey, normalizeSearchText } from '../../../places';

const STOP_SUFFIX_PATTERN = /( (bus|train|subway|t))? (station|stop|terminal)$/;
const NON_TRANSIT_STATION_PATTERN = /\b(gas|petrol|fire|police) station$/;

/** Stems of the words that passengers add to a stop's name, or that distinguish two stops. */
export const STREET_TYPE_STEMS = ['sq', 'st', 'ave', 'rd', 'ctr', 'cir'];

/** Returns the label for a name that only a saved place can resolve, such as "my house". */
export function findPersonalLabel(name: string): 'home' | 'work' | undefined {
  if (/^(my (home|house|place|apartment|flat)|home)$/.test(name)) return 'home';
  if (/^(my (work|office|job|workplace)|work)$/.test(name)) return 'work';
  return undefined;
}

export function removePossessive(name: string): string {
  return name.replace(/^my /, '');
}

export function removeStopSuffix(name: string): string {
  if (NON_TRANSIT_STATION_PATTERN.test(name)) return name;
  return name.replace(STOP_SUFFIX_PATTERN, '');
}

export function removeLineNoun(name: string): string {
  return name.replace(/ line\b/, '');
}

/** "Silver" names "Silver", "Silver Line" and their branches, such as "Silver Line B" and "SL1". */
export function isLineName(spokenName: string, lineName: string): boolean {
  const name = removeLineNoun(normalizeSearchText(lineName));
  const isNumberedBranch =
    /^[a-z]{3,}$/.test(spokenName) &&
    /^(.)l\d+$/.exec(name)?.[1] === spokenName[0];
  const nameKeys = [name, name.replace(/ [a-z]$/, '')].map(getNameKey);
  return isNumberedBranch || nameKeys.includes(getNameKey(spokenName));
}
