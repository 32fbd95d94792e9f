import { listTagValues } from '../../osm/tagValues';
import type { OsmTags } from '../../osm/types';
import { cleanName } from './placeNames';

const KIND_KEYS = [
  'amenity',
  'shop',
  'cuisine',
  'tourism',
  'leisure',
  'healthcare',
  'craft',
  'office',
  'historic',
  'aeroway',
  'landuse',
  'natural',
];
/** As keywords, these would outrank the places whose name contains the word. */
const VAGUE_VALUES = [
  'yes',
  'no',
  'building',
  'centre',
  'common',
  'company',
  'general',
  'grass',
  'house',
  'regional',
  'water',
];
const DIETS = ['vegan', 'vegetarian', 'halal', 'kosher', 'gluten_free'];

/** Search synonyms of OSM tag values. */
const SYNONYMS_BY_TAG_VALUE = new Map(
  Object.entries({
    aerodrome: ['airport'],
    alcohol: ['liquor', 'off licence', 'wine'],
    barbecue: ['bbq'],
    beauty: ['beauty salon', 'salon', 'nail salon'],
    bicycle: ['bike'],
    burger: ['hamburger'],
    bureau_de_change: ['currency exchange'],
    coffee_shop: ['coffee'],
    college: ['university'],
    confectionery: ['candy', 'sweets'],
    courthouse: ['court'],
    doityourself: ['diy', 'hardware'],
    donut: ['doughnut'],
    drinking_water: ['water fountain'],
    dry_cleaning: ['dry cleaner'],
    fish_and_chips: ['chip shop', 'chippy'],
    florist: ['flowers'],
    fuel: ['gas station', 'petrol station'],
    gallery: ['art gallery'],
    grave_yard: ['cemetery', 'graveyard'],
    indian: ['curry'],
    information: ['tourist information', 'visitor center'],
    laundry: ['laundromat', 'launderette'],
    mall: ['shopping mall', 'shopping center'],
    marketplace: ['market'],
    mobile_phone: ['phone', 'cell phone'],
    physiotherapist: ['physical therapy'],
    pizza: ['pizzeria'],
    post_box: ['mailbox', 'letter box'],
    taxi: ['cab', 'taxi rank', 'taxi stand'],
    townhall: ['town hall', 'city hall'],
    university: ['college'],
    variety_store: ['dollar store', 'pound shop'],
  })
);

/** A value of three or more words is a name or a description, not a kind. */
const FREE_TEXT_PATTERN = /\s\S+\s/;

const BUILDING_BY_RELIGION = new Map([
  ['buddhist', 'temple'],
  ['christian', 'church'],
  ['hindu', 'temple'],
  ['jewish', 'synagogue'],
  ['muslim', 'mosque'],
  ['shinto', 'shrine'],
  ['sikh', 'gurdwara'],
]);

function listWorshipKinds(tags: OsmTags): string[] {
  const buildingKind = BUILDING_BY_RELIGION.get(tags.religion ?? '');
  if (tags.amenity !== 'place_of_worship' || !buildingKind) return [];
  return [buildingKind, ...listTagValues(tags, ['religion', 'denomination'])];
}

export function listKeywords(tags: OsmTags): string[] {
  const kinds = [
    ...listTagValues(tags, KIND_KEYS).filter(
      value => !VAGUE_VALUES.includes(value) && !FREE_TEXT_PATTERN.test(value)
    ),
    ...listWorshipKinds(tags),
    ...DIETS.filter(diet =>
      ['yes', 'only'].includes(tags[`diet:${diet}`] ?? '')
    ),
  ];
  const keywords = kinds.flatMap(kind => [
    kind.replaceAll('_', ' '),
    ...(SYNONYMS_BY_TAG_VALUE.get(kind) ?? []),
  ]);
  if (tags.atm === 'yes') keywords.push('atm', 'cash machine', 'cashpoint');
  if (tags.amenity === 'hospital' && tags.emergency === 'yes') {
    keywords.push('emergency room', 'accident and emergency');
  }
  keywords.push(...listTagValues(tags, ['brand', 'brand:en']));
  return [...new Set(keywords.map(cleanName))];
}
