// Answers yes-or-no questions about the user's street and heading.

import {
  formatCompassDirection,
  getCompassDirection,
  type LocationDescription,
} from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { isWeakFix } from '../explore/exploreMachine';
import { findCornerStreet } from '../location/formatSurroundings';
import type { LocationFix } from '../location/types';
import { isSameName } from './names';

/** With a weak `fix`, or at the corner of `spokenName`, the answer is neither yes nor no. */
export function formatStreetCheck(
  spokenName: string,
  location: LocationDescription | null,
  fix: LocationFix,
  t: TFunction
): string {
  const name = location?.streetName;
  if (!name) return t('address.check.noStreet');
  if (isWeakFix(fix)) return t('address.check.weakFix', { name });
  const crossName = findCornerStreet(location.crossStreets)?.name;
  const isMatch = isSameName(name, spokenName);
  if (crossName && (isMatch || isSameName(crossName, spokenName)))
    return t('address.check.corner', { name, crossName });
  return t(`address.check.${isMatch ? 'sameStreet' : 'otherStreet'}`, { name });
}

export function formatHeadingCheck(
  spokenDirection: string,
  headingDeg: number | null,
  t: TFunction
): string {
  if (headingDeg === null) return t('address.check.noHeading');
  const compassDirection = getCompassDirection(headingDeg);
  const values = { direction: formatCompassDirection(headingDeg, t) };
  if (compassDirection === spokenDirection)
    return t('address.check.sameHeading', values);
  return compassDirection.includes(spokenDirection)
    ? t('address.check.adjacentHeading', values)
    : t('address.check.otherHeading', values);
}
