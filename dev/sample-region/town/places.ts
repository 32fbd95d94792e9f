// A place's house number determines its position on its street. A place with a
// Building is mapped as an outline with a main entrance, and any other as a node.

import type { Tags } from './types';

export interface Building {
  widthM: number;
  depthM: number;
  entranceTags: Tags;
}

export type PlaceRow = [
  houseNumber: number,
  name: string | null,
  tags: Tags,
  building?: Building,
];

const STORE: Building = {
  widthM: 14,
  depthM: 12,
  entranceTags: { door: 'hinged' },
};
const HALL: Building = { ...STORE, widthM: 56, depthM: 40 };
const AUTOMATIC_DOOR_STORE: Building = {
  ...STORE,
  entranceTags: { door: 'sliding', automatic_door: 'motion' },
};

export const PLACES_BY_STREET: Record<string, PlaceRow[]> = {
  'Alder Street': [
    [88, 'Alder Pharmacy', { amenity: 'pharmacy' }, STORE],
    [141, 'Westgate Grocery', { shop: 'supermarket' }, HALL],
    [232, 'Spin Cycle Laundry', { shop: 'laundry' }],
    [255, 'The Copper Kettle', { amenity: 'cafe' }],
    [320, 'Alder Dental Care', { amenity: 'dentist' }, STORE],
    [335, 'Sedgemouth Post Office', { amenity: 'post_office' }, STORE],
    [393, 'Tidewater Bank', { amenity: 'bank' }, STORE],
    [412, null, { building: 'house' }, STORE],
    [438, 'Juniper Café', { amenity: 'cafe' }, STORE],
    [445, 'Harbor Books', { shop: 'books' }, STORE],
    [456, 'Corner Pantry', { shop: 'convenience' }],
    [504, 'Clearview Opticians', { shop: 'optician' }, STORE],
    [530, 'Linden Hotel', { tourism: 'hotel' }, HALL],
    [601, 'Starlight Cinema', { amenity: 'cinema' }, HALL],
    [620, 'Slice of Naples', { amenity: 'fast_food', cuisine: 'pizza' }],
    [702, 'Northwind Outfitters', { shop: 'clothes' }],
    [795, 'The Bridge Tavern', { amenity: 'pub' }, STORE],
  ],
  'Mill Lane': [
    [112, 'Millstone Bakery', { shop: 'bakery' }, STORE],
    [191, 'Mill Lane Elementary School', { amenity: 'school' }, HALL],
    [268, 'Shear Delight', { shop: 'hairdresser' }],
    [347, 'Sedgemouth Public Library', { amenity: 'library' }, HALL],
    [410, 'Saffron House', { amenity: 'restaurant', cuisine: 'indian' }],
    [442, 'Second Wind Vintage', { shop: 'clothes' }],
    [505, 'Spoke and Chain', { shop: 'bicycle' }],
    [595, 'Old Mill Museum', { tourism: 'museum' }, HALL],
  ],
  'Market Square': [
    [2, 'Market Restrooms', { amenity: 'toilets' }],
    [3, 'Daily Grind', { amenity: 'cafe' }],
    [5, 'Market Drugs', { amenity: 'pharmacy' }, STORE],
    [6, 'Clock Tower', { tourism: 'attraction' }],
    [7, 'Rind and Wheel', { shop: 'cheese' }],
    [8, 'Tidewater Bank ATM', { amenity: 'atm' }],
  ],
  'Birch Street': [
    [36, 'Four Paws Veterinary Clinic', { amenity: 'veterinary' }, STORE],
    [115, 'Parkview Apartments', { building: 'apartments' }, HALL],
    [191, 'Two Scoops', { amenity: 'ice_cream' }],
    [270, 'Birch Street Family Practice', { amenity: 'doctors' }, STORE],
    [345, 'Petal and Stem', { shop: 'florist' }],
    [505, 'Olive Grove', { amenity: 'restaurant', cuisine: 'greek' }],
    [584, 'Bolt Hardware', { shop: 'hardware' }],
  ],
  'Chapel Street': [
    [40, "Mariners' Chapel", { amenity: 'place_of_worship' }, HALL],
    [117, 'Rye and Barley', { shop: 'bakery' }],
    [186, 'Southside Community Center', { amenity: 'community_centre' }, STORE],
    [279, 'The Lantern', { amenity: 'bar' }],
    [346, 'Anchor Fitness', { leisure: 'fitness_centre' }, STORE],
  ],
  'Cedar Street': [
    [37, 'Little Acorns Preschool', { amenity: 'kindergarten' }],
    [190, 'Cedar Mini Mart', { shop: 'convenience' }],
    [271, 'Sedgemouth Police Station', { amenity: 'police' }, HALL],
    [347, 'Town Hall', { amenity: 'townhall' }, HALL],
  ],
  'Granary Street': [
    [41, 'Granary Theater', { amenity: 'theatre' }, HALL],
    [44, 'Encore Wine Bar', { amenity: 'bar' }],
    [124, 'Blue Door Gallery', { tourism: 'gallery' }],
  ],
  'Foundry Street': [
    [38, 'Sedgemouth Fire Station', { amenity: 'fire_station' }],
    [271, 'Ironworks Gym', { leisure: 'fitness_centre' }, HALL],
    [346, 'Sedgemouth Gazette', { office: 'newspaper' }],
    [424, 'Fresh Fields Market', { shop: 'supermarket' }, HALL],
    [505, 'Foundry Lofts', { building: 'apartments' }, HALL],
    [582, 'The Crucible', { amenity: 'pub' }],
  ],
  'Station Road': [
    [40, 'Trackside Tires', { shop: 'tyres' }],
    [196, 'Compass Insurance', { office: 'insurance' }],
    [272, 'Railway Hotel', { tourism: 'hotel' }, HALL],
    [334, 'Whistle Stop Coffee', { amenity: 'cafe' }],
    [
      351,
      'Central Station',
      { railway: 'station', building: 'train_station', train: 'yes' },
      { ...HALL, depthM: 80 },
    ],
    [370, 'Platform News', { shop: 'newsagent' }],
  ],
  'Union Way': [
    [2, 'Station Pharmacy', { amenity: 'pharmacy' }, STORE],
    [3, 'Union Coach Terminal', { amenity: 'bus_station' }, HALL],
    [6, 'Coastal Credit Union', { amenity: 'bank' }],
    [7, 'Burger Junction', { amenity: 'fast_food', cuisine: 'burger' }],
    [8, 'Coastal Credit Union ATM', { amenity: 'atm' }],
  ],
  'Quay Road': [
    [30, 'Sedge Ferry Terminal', { amenity: 'ferry_terminal' }, STORE],
    [81, 'The Net Loft', { amenity: 'restaurant', cuisine: 'seafood' }],
    [127, 'Maritime Museum', { tourism: 'museum' }, HALL],
    [170, 'Old Harbor Crane', { tourism: 'attraction' }],
    [214, 'Quayside Restrooms', { amenity: 'toilets' }],
    [217, 'Quayside Inn', { tourism: 'hotel' }, STORE],
    [263, 'Driftwood Coffee', { amenity: 'cafe' }],
    [310, 'Riverside Chemist', { amenity: 'pharmacy' }, AUTOMATIC_DOOR_STORE],
    [325, 'Riverside Medical Group', { amenity: 'doctors' }],
  ],
  'Harbor Boulevard': [
    [286, 'Harbor Fuel', { amenity: 'fuel' }],
    [400, 'Sedgemouth High School', { amenity: 'school' }, HALL],
    [519, 'Taco Tide', { amenity: 'fast_food', cuisine: 'mexican' }],
    [596, 'Whiskers Pet Supply', { shop: 'pet' }],
    [710, 'Harbor Foods', { shop: 'supermarket' }, HALL],
  ],
  'Airport Road': [
    [61, 'Sedgemouth Airport', { aeroway: 'terminal' }, HALL],
    [130, 'Runway Diner', { amenity: 'restaurant', cuisine: 'american' }],
    [301, 'Northfield Software', { office: 'company' }, HALL],
    [451, 'Northfield Pool', { leisure: 'sports_centre' }, HALL],
  ],
  'Eastbank Road': [
    [80, 'Sedgemouth General Hospital', { amenity: 'hospital' }, HALL],
    [170, 'Eastbank Eye Clinic', { amenity: 'clinic' }, STORE],
    [221, 'Eastbank Corner Store', { shop: 'convenience' }],
    [340, 'Meadow Tea Room', { amenity: 'cafe' }],
    [470, 'Tramway Museum', { tourism: 'museum' }, HALL],
  ],
  'Orchard Hill': [
    [16, 'Orchard Farm Shop', { shop: 'greengrocer' }],
    [28, 'The Cider Press', { amenity: 'pub' }],
    [37, 'Hilltop Meeting House', { amenity: 'place_of_worship' }, STORE],
    [44, 'Hilltop General Store', { shop: 'convenience' }],
    [47, 'Hill Apothecary', { amenity: 'pharmacy' }],
  ],
  '2nd Avenue': [
    [275, 'Sharp Lines Barbers', { shop: 'hairdresser' }],
    [510, 'Evergreen Garden Center', { shop: 'garden_centre' }],
  ],
  '4th Avenue': [
    [132, 'Heron Bistro', { amenity: 'restaurant', cuisine: 'french' }],
    [202, 'Little Saigon', { amenity: 'restaurant', cuisine: 'vietnamese' }],
    [272, 'Thread and Thimble', { shop: 'clothes' }],
    [423, 'Bright Smile Dentistry', { amenity: 'dentist' }],
  ],
  '5th Avenue': [
    [131, 'Noodle Harbor', { amenity: 'fast_food', cuisine: 'noodle' }],
    [204, 'Signal Mobile', { shop: 'mobile_phone' }],
    [281, 'Sure Step Shoes', { shop: 'shoes' }],
    [421, 'Civic Legal Aid', { office: 'lawyer' }],
    [510, 'Dog-Eared Pages', { shop: 'books' }],
  ],
  '7th Avenue': [
    [110, 'Golden Crane', { amenity: 'restaurant', cuisine: 'chinese' }],
    [182, 'Vinyl Harbor', { shop: 'music' }],
    [415, 'Focus Eyewear', { shop: 'optician' }],
  ],
  'Dock Road': [[121, 'Dockside Boat Supply', { shop: 'boat' }]],
};
