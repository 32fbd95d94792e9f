// Maps OSM tags to a place category. https://wiki.openstreetmap.org/wiki/Map_features

import type { PlaceCategory } from '@shoreline/shared';
import type { OsmTags } from '../../osm/types';

/** A rule without `values` matches every value of `key`. */
type CategoryRule = [category: PlaceCategory, key: string, values?: string];

/** The first matching rule applies. `values` is separated by spaces. */
const CATEGORY_RULES: CategoryRule[] = [
  ['pharmacy', 'amenity', 'pharmacy'],
  ['cafe', 'amenity', 'cafe'],
  ['restaurant', 'amenity', 'restaurant'],
  ['fast_food', 'amenity', 'fast_food food_court ice_cream'],
  ['bar', 'amenity', 'bar pub biergarten nightclub'],
  ['hospital', 'amenity', 'hospital'],
  ['doctor', 'amenity', 'doctors clinic'],
  ['dentist', 'amenity', 'dentist'],
  ['veterinarian', 'amenity', 'veterinary'],
  ['bank', 'amenity', 'bank'],
  ['atm', 'amenity', 'atm'],
  ['bus_station', 'amenity', 'bus_station'],
  ['ferry_terminal', 'amenity', 'ferry_terminal'],
  ['theater', 'amenity', 'theatre concert_hall music_venue'],
  ['cinema', 'amenity', 'cinema'],
  ['library', 'amenity', 'library'],
  ['post_office', 'amenity', 'post_office'],
  ['school', 'amenity', 'school college university kindergarten'],
  ['place_of_worship', 'amenity', 'place_of_worship'],
  ['police', 'amenity', 'police'],
  ['toilets', 'amenity', 'toilets'],
  ['bakery', 'shop', 'bakery pastry'],
  ['supermarket', 'shop', 'supermarket grocery'],
  ['convenience_store', 'shop', 'convenience kiosk newsagent'],
  ['clothing_store', 'shop', 'clothes boutique fashion'],
  ['bookstore', 'shop', 'books'],
  ['pharmacy', 'shop', 'chemist'],
  ['optician', 'shop', 'optician'],
  ['hairdresser', 'shop', 'hairdresser'],
  ['pharmacy', 'healthcare', 'pharmacy'],
  ['hospital', 'healthcare', 'hospital'],
  ['dentist', 'healthcare', 'dentist'],
  ['optician', 'healthcare', 'optometrist'],
  ['doctor', 'healthcare', 'doctor clinic centre'],
  ['museum', 'tourism', 'museum'],
  ['hotel', 'tourism', 'hotel motel hostel guest_house'],
  ['shop', 'shop'],
  ['shop', 'amenity', 'marketplace fuel'],
  ['park', 'leisure', 'park garden nature_reserve common dog_park playground'],
  ['park', 'landuse', 'recreation_ground village_green'],
  ['gym', 'leisure', 'fitness_centre sports_centre sports_hall'],
  ['tram_stop', 'railway', 'tram_stop'],
  ['bus_stop', 'highway', 'bus_stop'],
  [
    'attraction',
    'tourism',
    'attraction gallery zoo aquarium theme_park viewpoint artwork',
  ],
  ['attraction', 'amenity', 'arts_centre fountain planetarium casino'],
  ['attraction', 'historic', 'monument memorial castle ruins ship fort'],
  ['attraction', 'natural', 'beach'],
  ['attraction', 'leisure'],
  ['office', 'office'],
  ['service', 'amenity'],
  ['service', 'healthcare'],
  ['service', 'craft'],
  ['service', 'club'],
  ['service', 'information', 'office visitor_centre'],
  ['service', 'aeroway', 'aerodrome terminal'],
  ['service', 'landuse', 'cemetery'],
  ['service', 'tourism', 'camp_site apartment'],
  ['shop', 'landuse', 'retail'],
  ['building', 'building'],
  [
    'neighborhood',
    'place',
    'city town village hamlet borough suburb quarter neighbourhood',
  ],
];

/** Street furniture, vehicle facilities and closed businesses, which are not destinations. */
const EXCLUDED_VALUES = new Set(
  `no vacant disused closed bench clock shelter telephone waste_basket waste_disposal
  recycling vending_machine outdoor_seating picnic_table loading_dock parking
  parking_entrance parking_space bicycle_parking motorcycle_parking bicycle_rental
  bicycle_repair_station car_sharing charging_station`.split(/\s+/)
);

function classifyStation(tags: OsmTags): PlaceCategory | null {
  if (tags.railway !== 'station' && tags.railway !== 'halt') return null;
  if (tags.station === 'subway' || tags.subway === 'yes')
    return 'subway_station';
  return tags.station === 'light_rail' ? 'tram_stop' : 'train_station';
}

function matchesRule(tags: OsmTags, [, key, values]: CategoryRule): boolean {
  const value = tags[key]?.split(';')[0];
  if (!value || EXCLUDED_VALUES.has(value)) return false;
  return values?.split(' ').includes(value) ?? true;
}

export function classifyPlace(tags: OsmTags): PlaceCategory | null {
  if (tags.disused === 'yes' || tags.abandoned === 'yes') return null;
  return (
    classifyStation(tags) ??
    CATEGORY_RULES.find(rule => matchesRule(tags, rule))?.[0] ??
    null
  );
}
