// Maps OSM tags to a place category. https://wiki.openstreetmap.org/wiki/Map_features

import type { PlaceCategory } from '@shoreline/shared';
import type { SiteType } from '../../../db/tables/places';
import type { OsmTags } from '../../osm/types';

/** `values` is separated by spaces. A filter without it matches every value of `key`. */
type TagFilter = [key: string, values?: string];
type CategoryRule = [category: PlaceCategory, ...filter: TagFilter];

/** The first matching rule applies. */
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

const WATER_FILTERS: TagFilter[] = [
  ['natural', 'water bay spring wetland'],
  ['landuse', 'reservoir basin'],
  ['leisure', 'swimming_pool swimming_area paddling_pool marina slipway'],
  ['amenity', 'fountain'],
];

const OUTDOOR_FILTERS: TagFilter[] = [
  ['highway', 'bus_stop'],
  ['railway', 'tram_stop'],
  ['amenity', 'atm drinking_water marketplace post_box taxi'],
  ['historic', 'memorial monument ruins'],
  ['leisure', 'bandstand fitness_station pitch track'],
  ['tourism', 'artwork viewpoint'],
];

/** Grounds that are entered like a park. */
const GROUNDS_FILTERS: TagFilter[] = [
  ['landuse', 'cemetery'],
  ['amenity', 'grave_yard'],
  ['natural', 'beach'],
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

/** A river or canal is mapped in many parts, and has no one position. */
function classifyWater(tags: OsmTags): PlaceCategory | null {
  const isStandingWater =
    tags.natural === 'water' &&
    (!tags.water ||
      matchesFilter(
        tags,
        'water',
        'pond lake reservoir lagoon oxbow reflecting_pool'
      ));
  return isStandingWater ? 'attraction' : null;
}

function matchesFilter(tags: OsmTags, key: string, values?: string): boolean {
  const value = tags[key]?.split(';')[0];
  if (!value || EXCLUDED_VALUES.has(value)) return false;
  return values?.split(' ').includes(value) ?? true;
}

export function classifyPlace(tags: OsmTags): PlaceCategory | null {
  if (tags.disused === 'yes' || tags.abandoned === 'yes') return null;
  return (
    classifyStation(tags) ??
    CATEGORY_RULES.find(([, key, values]) =>
      matchesFilter(tags, key, values)
    )?.[0] ??
    classifyWater(tags)
  );
}

export function classifySite(
  tags: OsmTags,
  category: PlaceCategory,
  isIndoor: boolean
): SiteType {
  const matchesAny = (filters: TagFilter[]) =>
    filters.some(filter => matchesFilter(tags, ...filter));
  if (category === 'neighborhood') return 'neighborhood';
  if (isIndoor) return 'building';
  if (matchesAny(WATER_FILTERS)) return 'water';
  if (category === 'park' || matchesAny(GROUNDS_FILTERS)) return 'park';
  return matchesAny(OUTDOOR_FILTERS) ? 'outdoor' : 'building';
}
