// The ways to name or describe a place. A name is free text, which search resolves.

import pluralize from 'pluralize';
import { SYNONYMS_BY_CATEGORY } from '../../../places';
import type { PlaceCategory } from '../../../schemas/placeCategories';
import type { Grammar } from '../../types';
import { readCategory, readName } from '../text/slotReaders';

/** These also name a kind of stop, but "any buses" asks for departures. */
const VEHICLE_NOUNS = ['bus', 'train', 'tram', 'ferry'];

/** Returns a template for every singular and plural name of `categories`. */
export function createCategoryTemplate(categories: PlaceCategory[]): string {
  return categories
    .flatMap(category => SYNONYMS_BY_CATEGORY[category])
    .filter(synonym => !VEHICLE_NOUNS.includes(synonym))
    .flatMap(synonym => [synonym, pluralize(synonym)])
    .join('|');
}

const readDestination = (text: string) => ({
  destination: readName(text),
  ...readCategory(text),
});
const readQuery = (text: string) => ({
  query: readName(text),
  ...readCategory(text),
});

export const placePhrases: Grammar = {
  phrases: {
    place: '<namedPlace> | <placeReference>',
    namedPlace: `[[like] the] {destination}
      | [the|my] {nearest} {destination} [<toUser>|to <center>]
      | {indefinite} [good|nice] {destination}
      | ([the] {nearest}|{indefinite}) {isOpenNow} {categoryDestination}
      | [the] {ranking} {categoryDestination}`,
    placeReference: `it | there | that [one|place|stop] | this one
      | the (place|stop) | <listItem> | {nearestItem}`,
    center: '[the] {near}',

    anyWord: /./,
    category: createCategoryTemplate(
      Object.keys(SYNONYMS_BY_CATEGORY) as PlaceCategory[]
    ),
    venue: `<singularVenue> | shop | shops | store | stores | place | places
      | restaurant | restaurants | spot | spots | joint | markets`,
    singularVenue: `market | mall | center | station | church | mosque | synagogue
      | temple | salon | club | gallery | pool | playground | diner | hall
      | airport | square`,

    userLocation: `me | us | here
      | where (I am|we are) [at|standing]
      | (my|our|this) [current|present] (location|position|spot)
      | this place`,
    toUser: '(to|from) <userLocation>',
    aroundUser: `(near|around|round|about|along|by|next to|(near|close) to)
        <userLocation>
      | nearby | close [by] | near | around | hereabouts | locally
      | (in|around) [the|this|my] [local|immediate]
        (area|neighborhood|vicinity|[part of] (town|city))
      | (in|around) town
      | (on|along|down) this (street|road|block)
      | (in|within) walking distance
      | not [too] far [away|from here]
      | [that] I can walk to`,
    placeQualifier: `[that's|that are|which is] (<aroundUser>|{isOpenNow})
      | (near|around|next to|(near|close) to) <center>
      | (within [a] {radius} [radius]|in a {radius} radius)
        [(of|from) <userLocation>]`,
  },
  slots: {
    destination: [['<category> | home | work | ...', readDestination]],
    knownDestination: [['<category> | home | work | @', readDestination]],
    categoryDestination: [['<category> | [...] <venue>', readDestination]],
    /** These follow a verb without a preposition. */
    adverbDestination: [['home | downtown | uptown', readDestination]],
    here: [
      [
        `here | this [place|spot|stop] | where I am [standing]
          | [this|my|the] [current] (location|position|address)`,
        { destination: 'here' },
      ],
    ],
    query: [['<category> | ...', readQuery]],
    /** Without a verb before it, longer text is a clause and not a name. */
    shortQuery: [['<category> | @ | _ [_] [_]', readQuery]],
    categoryQuery: [['<category>', readQuery]],
    venueQuery: [
      [
        '<category> | (<anyWord>|...) (<category>|<venue>) | <singularVenue>',
        readQuery,
      ],
    ],
    shopQuery: [
      ['<anyWord> (shop|shops|store|stores|restaurant|restaurants)', readQuery],
    ],
    origin: [
      ['...', text => ({ origin: readName(text) })],
      ['there | that (place|stop)', { origin: 'there' }],
    ],
    near: [
      ['...', text => ({ near: readName(text) })],
      ['there | it | that [place|stop]', { near: 'there' }],
    ],
    nearest: [['nearest | closest | closer', { isNearest: true }]],
    indefinite: [
      [
        '[like] (a|an) [nearby|local] | [the] (nearby|local)',
        { isNearest: true },
      ],
    ],
    nearestItem: [
      [
        '[the] (nearest|closest) one | the (nearest|closest)',
        { ordinal: 1, isNearest: true },
      ],
    ],
    isOpenNow: [['[still] open [now|right now]', { isOpenNow: true }]],
    ranking: [
      [
        `best
          | (top|best|highly|highest) rated
          | [most] popular | cheap | cheapest | [most] (affordable|expensive)`,
        text => ({ ranking: readName(text) }),
      ],
    ],
    radius: [
      [
        `... (mile|miles|block|blocks|meters|feet|yards|kilometer|kilometers|km
            |minutes)`,
        text => ({ radius: readName(text) }),
      ],
    ],
    requirement: [['...', text => ({ requirement: readName(text) })]],
  },
};
