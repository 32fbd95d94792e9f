import { z } from 'zod';

/** The groups that the Explore filter offers. */
export const categoryGroupSchema = z.enum([
  'food',
  'shops',
  'health',
  'money',
  'transit',
  'leisure',
  'services',
]);
export type CategoryGroup = z.infer<typeof categoryGroupSchema>;

/** A null group marks a category that is searchable but never listed as nearby. */
export const GROUP_BY_CATEGORY = {
  cafe: 'food',
  restaurant: 'food',
  fast_food: 'food',
  bar: 'food',
  bakery: 'food',
  supermarket: 'shops',
  convenience_store: 'shops',
  clothing_store: 'shops',
  bookstore: 'shops',
  shop: 'shops',
  pharmacy: 'health',
  hospital: 'health',
  doctor: 'health',
  dentist: 'health',
  optician: 'health',
  veterinarian: 'health',
  bank: 'money',
  atm: 'money',
  train_station: 'transit',
  subway_station: 'transit',
  bus_station: 'transit',
  bus_stop: 'transit',
  tram_stop: 'transit',
  ferry_terminal: 'transit',
  park: 'leisure',
  museum: 'leisure',
  theater: 'leisure',
  cinema: 'leisure',
  gym: 'leisure',
  attraction: 'leisure',
  library: 'services',
  post_office: 'services',
  school: 'services',
  place_of_worship: 'services',
  hotel: 'services',
  police: 'services',
  toilets: 'services',
  hairdresser: 'services',
  office: 'services',
  service: 'services',
  building: null,
  address: null,
  street: null,
  neighborhood: null,
} as const satisfies Record<string, CategoryGroup | null>;
export type PlaceCategory = keyof typeof GROUP_BY_CATEGORY;

export const placeCategorySchema = z.enum(
  Object.keys(GROUP_BY_CATEGORY) as PlaceCategory[]
);
