import type { Grammar } from '../../types';
import { cane } from './cane';
import { departures } from './departures';
import { dialogue } from './dialogue';
import { explore } from './explore';
import { journey } from './journey';
import { location } from './location';
import { navigation } from './navigation';
import { partialSentences } from './partialSentences';
import { placePhrases } from './placePhrases';
import { places } from './places';
import { repetition } from './repetition';
import { replies } from './replies';
import { rides } from './rides';
import { routes } from './routes';
import { savedPlaces } from './savedPlaces';
import { screens } from './screens';
import { sentence } from './sentence';
import { settings } from './settings';
import { stations } from './stations';
import { times } from './times';

/** They share one namespace, and their order has no meaning. */
export const GRAMMARS: Grammar[] = [
  cane,
  departures,
  dialogue,
  explore,
  journey,
  location,
  navigation,
  partialSentences,
  placePhrases,
  places,
  repetition,
  replies,
  rides,
  routes,
  savedPlaces,
  screens,
  sentence,
  settings,
  stations,
  times,
];
