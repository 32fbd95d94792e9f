import type { Grammar } from '../../types';
import { cane } from './cane';
import { departures } from './departures';
import { dialogue } from './dialogue';
import { explore } from './explore';
import { journey } from './journey';
import { location } from './location';
import { navigation } from './navigation';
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
import { keywords } from './suggestions/keywords';
import { placeSuggestions } from './suggestions/places';
import { settingSuggestions } from './suggestions/settings';
import { topics } from './suggestions/topics';
import { transitSuggestions } from './suggestions/transit';
import { walkSuggestions } from './suggestions/walks';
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
  keywords,
  placeSuggestions,
  settingSuggestions,
  topics,
  transitSuggestions,
  walkSuggestions,
];

/** Its keys define the type VoiceIntent. */
export const TEMPLATES_BY_INTENT = {
  ...cane.intents,
  ...departures.intents,
  ...dialogue.intents,
  ...explore.intents,
  ...journey.intents,
  ...location.intents,
  ...navigation.intents,
  ...places.intents,
  ...repetition.intents,
  ...replies.intents,
  ...rides.intents,
  ...routes.intents,
  ...savedPlaces.intents,
  ...screens.intents,
  ...settings.intents,
  ...stations.intents,
};
