import type { Place, PlaceResult } from '@shoreline/shared';

/** A result from the API, or a saved or recent place. */
export type ListedPlace = Place & Partial<PlaceResult>;

export type ContactType = 'phone' | 'website';
