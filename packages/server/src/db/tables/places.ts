import type { Coordinates, DoorType, PlaceCategory } from '@shoreline/shared';

export interface Entrance extends Coordinates {
  isMain: boolean;
  doorType: DoorType | null;
}

/** Determines where a route to a place ends. An `outdoor` place, such as a statue or a bus stop, has no door. */
export type SiteType =
  'building' | 'outdoor' | 'park' | 'water' | 'street' | 'neighborhood';

export interface PlaceRow {
  id: string;
  name: string;
  category: PlaceCategory;
  lat: number;
  lon: number;
  address: string;
  /** The street of `address`. Empty when unknown. */
  street: string;
  /** The city or town. Empty when unknown. */
  locality: string;
  alternative_names: string[];
  /** Phrases that are more specific than `category`: the brand, cuisines and kind of shop. */
  keywords: string[];
  /** False when `name` only states the kind, as in "Public toilets". */
  is_named: boolean;
  /** True when the place has a Wikipedia article or a Wikidata item. */
  is_notable: boolean;
  entrances: Entrance[];
  /** Encoded points along a street, in no particular order. Empty for other categories. */
  street_polyline: string;
  site_type: SiteType;
  /** The encoded outer rings. Empty for a node. */
  outline_polylines: string[];
  /** This and the next two are empty when not mapped. */
  opening_hours: string;
  phone: string;
  website: string;
}

export interface AddressRow {
  id: string;
  /** `house_number` and `street`, in the order that the region uses. */
  name: string;
  street: string;
  house_number: string;
  /** The range of the numbers in `house_number`: 12 and 16 for "12-16". */
  min_number: number;
  max_number: number;
  locality: string;
  lat: number;
  lon: number;
  entrances: Entrance[];
}

/** A part of an `addr:interpolation` way. */
export interface AddressRangeRow {
  street: string;
  is_number_first: boolean;
  min_number: number;
  max_number: number;
  number_step: number;
  locality: string;
  /** Encoded points from `min_number` to `max_number`. */
  polyline: string;
}

export interface PlaceTables {
  places: PlaceRow & { region_id: number };
  addresses: AddressRow & { region_id: number };
  address_ranges: AddressRangeRow & { region_id: number };
  /** Normalized names of the cities, districts and states that can end a query. */
  localities: { region_id: number; name: string };
}
