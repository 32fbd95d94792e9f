// Phone numbers from 555-0100 to 555-0199 and the .example domain are reserved for fiction.

import type { Tags } from './types';

const HOURS_BY_PLACE_NAME: Record<string, string> = {
  'Market Drugs': 'Mo-Fr 08:00-21:00; Sa 09:00-18:00; Su 10:00-16:00',
  'Alder Pharmacy': 'Mo-Fr 10:00-13:00,14:00-18:00',
  'Station Pharmacy': '24/7',
  'Riverside Chemist': 'Mo-Su 07:00-22:00',
  'Juniper Café': 'Mo-Su 07:00-18:00',
  'Daily Grind': 'Mo-Sa 06:30-15:00',
  'Harbor Books': 'Tu-Su 10:00-19:00',
  'Westgate Grocery': 'Mo-Su 07:00-23:00',
  'Millstone Bakery': 'Tu-Sa 06:00-14:00',
  'Tidewater Bank': 'Mo-Fr 09:00-17:00; PH off',
  'Sedgemouth Post Office': 'Mo-Fr 08:00-17:30; Sa 09:00-12:00; PH off',
  'Sedgemouth Public Library': 'Mo-Sa 08:00-20:00',
  'The Bridge Tavern': 'Mo-Th 16:00-23:00; Fr-Sa 16:00-02:00; Su 12:00-22:00',
  'Clearview Opticians': 'Mo-Fr 08:00-17:00 "by appointment"',
  'Blue Door Gallery': 'most afternoons',
};

/** Returns no tags for most places, as in a real city. */
export function getDetailTags(name: string): Tags {
  const index = Object.keys(HOURS_BY_PLACE_NAME).indexOf(name);
  if (index === -1) return {};
  const hostLabel = name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  return {
    opening_hours: HOURS_BY_PLACE_NAME[name],
    phone: `+1 202-555-0${100 + index}`,
    website: `https://${hostLabel}.example`,
  };
}
