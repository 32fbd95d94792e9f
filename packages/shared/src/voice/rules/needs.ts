// Requests that state a need instead of a place: "where can I buy milk".

import { SYNONYMS_BY_CATEGORY } from '../../places';
import type { PlaceCategory } from '../../schemas/placeCategories';
import { defineRules, matchAny } from '../patterns';
import { CLAUSE_START, PROXIMITY } from '../vocabulary';

/** Goods, errands and states, by the category of place that serves them. */
const NEEDS: [PlaceCategory, string][] = [
  [
    'supermarket',
    'milk, eggs, butter, cheese, fruit, vegetables, toilet (paper|roll), food shopping',
  ],
  [
    'convenience_store',
    'snacks?, water, soda, newspapers?, cigarettes, batteries, thirsty',
  ],
  [
    'pharmacy',
    `(fill (a|my) )?prescriptions?( filled)?, medicines?, medications?, aspirin, ibuprofen, paracetamol,
    pain ?killers?, bandages?, plasters, toothpaste, shampoo`,
  ],
  [
    'atm',
    '(withdraw|take out|get out) (some )?(cash|money), (take )?(some )?(cash|money) out',
  ],
  [
    'post_office',
    'stamps?, (post|mail|send) (an?|my|this) (letter|parcel|package|postcard)',
  ],
  ['hairdresser', '(my )?hair (cut|done), trim'],
  ['toilets', 'pee, wee, use the (toilet|bathroom|restroom|loo)'],
  ['cafe', 'tea, cuppa, latte, cappuccino, cup of coffee, breakfast, sandwich'],
  ['bar', 'beers?, pint, cocktails?, glass of wine'],
  [
    'restaurant',
    'hungry, starving, peckish, (?<!(thing|where|place|places) to )eat( out)?, meal, bite( to eat)?',
  ],
  ['cinema', '(see|watch|catch) a (film|movie)'],
  ['gym', 'work out, exercise'],
];

const NEED_CUE = matchAny(`
  where ((can|could|do|should|might) (i|we|you)|(i|we) (can|could)|to), (place|somewhere|anywhere)( ${PROXIMITY})? (to|for|i can|that),
  i (really )?(need|want|would like|fancy|feel like|could (use|do with|murder)), i am( looking for)?, we are`);
const ACQUIRE = matchAny('buy, get, grab, find, have, pick up, sells?');
const QUANTITY = matchAny(
  'an?, some, (cup|bottle|pint|carton|pack) of, quick, good, cold, really, very, so, getting, feeling'
);
/** A need ends its clause, so "Milk Street" is not one. */
const CLAUSE_END = `( (${PROXIMITY}|${CLAUSE_START})( .*)?)?`;

export const NEED_RULES = NEEDS.flatMap(([category, needs]) =>
  defineRules(
    'nearby',
    // The cue is optional because "I need to" has been removed as a polite opening.
    [
      `((.* )?${NEED_CUE} )?(go (to |for )?)?(${ACQUIRE} )?(${QUANTITY} ){0,3}${matchAny(needs)}${CLAUSE_END}`,
    ],
    { category, query: SYNONYMS_BY_CATEGORY[category][0] }
  )
);
