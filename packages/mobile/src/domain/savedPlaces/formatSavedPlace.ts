import {
  formatDirection,
  formatMapLink,
  formatSpokenDistance,
  formatWrittenDistance,
  getBearingDeg,
  getDistanceM,
  listTextVersions,
  type FormatContext,
  type Place,
  type SavedPlace,
} from '@shoreline/shared';
import type { TFunction } from 'i18next';
import type { LocationFix } from '../location/types';
import { joinSentences } from '../speech/speechText';

type Position = Pick<LocationFix, 'lat' | 'lon' | 'accuracyM'>;

/** Within twice the accuracy of `fix`, the bearing can be off by more than a clock hour, so only a maximum distance is given. */
function formatPositionParts(
  place: Place,
  fix: Position | null,
  headingDeg: number | null,
  context: FormatContext,
  formatDistance: typeof formatSpokenDistance
): string[] {
  if (!fix) return [];
  const distanceM = getDistanceM(fix, place);
  if (distanceM <= 2 * fix.accuracyM) {
    const distance = formatDistance(distanceM + fix.accuracyM, context);
    return [context.t('saved.within', { distance })];
  }
  return [
    formatDistance(distanceM, context),
    formatDirection(getBearingDeg(fix, place), headingDeg, context.t),
  ];
}

/** Example: "Home, 1.2 kilometers, 2 o'clock, Gate on the left". A null `headingDeg` gives a compass direction. */
export function formatSavedPlaceRow(
  { label, note, place }: Pick<SavedPlace, 'label' | 'note' | 'place'>,
  fix: Position | null,
  headingDeg: number | null,
  context: FormatContext
): { subtitle: string; spokenLabel: string } {
  const [writtenParts, spokenParts] = [
    formatWrittenDistance,
    formatSpokenDistance,
  ].map(formatDistance =>
    formatPositionParts(place, fix, headingDeg, context, formatDistance)
  );
  return {
    subtitle: [writtenParts.join(' · '), note].filter(Boolean).join('\n'),
    spokenLabel: [label, ...spokenParts, note].filter(Boolean).join(', '),
  };
}

export function isAwaitingAddress(place: Place, t: TFunction): boolean {
  return !place.address && place.name === t('saved.unnamedLocation');
}

export function formatSaveConfirmation(
  { label, place }: SavedPlace,
  t: TFunction
): string {
  return t(
    isAwaitingAddress(place, t)
      ? 'saved.savedWithoutAddress'
      : 'saved.placeSaved',
    { label }
  );
}

/** Includes each conflicting note, since either can be the current one. Returns '' without a note. */
export function formatArrivalNotes(
  savedPlace: Pick<SavedPlace, 'label' | 'note' | 'conflicts'>,
  t: TFunction
): string {
  const sentences = listTextVersions(savedPlace, 'note').map((note, index) =>
    t(index === 0 ? 'saved.arrivalNote' : 'saved.otherArrivalNote', { note })
  );
  return sentences.length === 1 ? sentences[0] : joinSentences(sentences);
}

/** Returns the label, name, address and a map link. It omits the note, which can hold a door code. */
export function formatShareText({
  label,
  place,
}: Pick<SavedPlace, 'label' | 'place'>): string {
  return [...new Set([label, place.name, place.address, formatMapLink(place)])]
    .filter(Boolean)
    .join('\n');
}
