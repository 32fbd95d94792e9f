import type { Offset, OsmMap } from '../../../../test/osmFixtures';
import {
  createAddressTags,
  createStreetMap,
} from '../../../../test/placeFixtures';
import type { OsmTags } from '../../osm/types';

/** In order of distance from the origin. */
const PLACE_TAGS: OsmTags[] = [
  { amenity: 'bar', name: 'The Library' },
  { amenity: 'cafe', name: 'Harbor Green Café' },
  { shop: 'convenience', name: 'Freshway Express' },
  { amenity: 'pharmacy', name: 'O’Neill’s', brand: 'WellCo' },
  { amenity: 'fast_food', name: 'Luigi', cuisine: 'pizza;italian' },
  {
    amenity: 'restaurant',
    name: '東京食堂',
    'name:en': 'Tokyo Diner',
    cuisine: 'sushi',
  },
  { amenity: 'restaurant', name: 'Pizza Palace' },
  { shop: 'clothes', name: 'J.B. Outfitters' },
  { shop: 'convenience', name: '9-Twelve' },
  { amenity: 'place_of_worship', religion: 'christian', name: 'Saint Anne' },
  { amenity: 'place_of_worship', religion: 'muslim', name: 'مسجد النور' },
  { amenity: 'toilets' },
  { amenity: 'toilets', access: 'private' },
  { shop: 'vacant', name: 'Closed Pharmacy' },
  { highway: 'bus_stop', name: 'Maritime Museum' },
  { tourism: 'museum', name: 'Maritime Museum of Art', wikidata: 'Q1' },
  { amenity: 'library', name: 'Central Library', alt_name: 'Bücherei' },
  { leisure: 'park', name: 'Harbor Green' },
  { shop: 'supermarket', name: 'Freshway' },
  { shop: 'chemist', name: 'Аптека' },
  { shop: 'alcohol', name: 'Cork & Barrel' },
  { railway: 'station', name: 'Seaton Central' },
  { amenity: 'pub', name: 'The Royal' },
  { tourism: 'hotel', name: 'Old Pier Hotel' },
  { tourism: 'attraction', name: 'Seaton Old Pier', wikidata: 'Q2' },
  { amenity: 'hospital', name: 'Royal Eastwick Infirmary' },
  { amenity: 'car_wash', name: 'Kwiksave' },
  { shop: 'supermarket', name: 'Kwiksave Extra' },
  { place: 'neighbourhood', name: 'Park Road' },
  { amenity: 'bar', name: 'Farmacia' },
  { building: 'yes', name: 'Leighton Hall' },
  { building: 'yes', name: 'Kleen' },
  { building: 'yes', name: 'McClean House' },
  { natural: 'water', water: 'pond', name: 'Mill Pond' },
];

function addParkRoadAddresses(map: OsmMap): void {
  const addHouse = (houseNumber: string, offset: Offset) =>
    map.addNode(offset, createAddressTags(houseNumber, 'Park Road'));
  map.addWay(
    [addHouse('120', [415, -300]), [445, -200], addHouse('100', [415, -100])],
    { 'addr:interpolation': 'even' }
  );
  addHouse('201', [385, 100]);
  addHouse('221', [385, 200]);
  addHouse('301', [385, 510]);
  map.addNode([380, 200], { shop: 'bakery', name: 'Crumbs' });
  map.addNode([20, 100], { shop: 'bakery', name: 'Crumbs' });
}

export function createSearchMap(): OsmMap {
  const map = createStreetMap();
  PLACE_TAGS.forEach((tags, index) => map.addNode([10 + index * 20, 15], tags));
  for (let index = 12; index > 0; index--) {
    map.addNode([index * 200, -30], {
      amenity: 'bank',
      name: `Branch ${index}`,
    });
  }
  ['12', '14A', '14B', '20-24'].forEach((houseNumber, index) =>
    map.addNode(
      [20 + index * 20, -15],
      createAddressTags(houseNumber, 'Main Street')
    )
  );
  map.addNode([2900, -15], createAddressTags('12', 'Main St', 'Eastwick'));
  map.addNode([420, 260], { amenity: 'pub', name: 'The Eastwick' });
  map.addNode([1800, 300], {
    place: 'town',
    name: 'Seaton',
    'name:da': 'Havnby',
  });
  map.addNode([215, 100], createAddressTags('1', 'Fifth Avenue'));
  addParkRoadAddresses(map);
  return map;
}
