import type { Place, SavedPlace } from '@shoreline/shared';

/** Returns the place of a record, named by its label. */
export function toDestination({ place, label }: SavedPlace): Place {
  return { ...place, name: label };
}
