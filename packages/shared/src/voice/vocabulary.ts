// Word classes that several rule tables use.

import pluralize from 'pluralize';
import { SYNONYMS_BY_CATEGORY } from '../places';
import { categoryGroupSchema } from '../schemas/placeCategories';
import type { RouteLabel } from '../schemas/routes';
import { matchAny } from './patterns';
import type { VoiceSlots } from './schemas';

export const WORDS_BY_MODE: Partial<
  Record<NonNullable<VoiceSlots['mode']>, string>
> = {
  bus: matchAny('buss?es, bus, coach, shuttle'),
  tram: matchAny('trams?, street ?cars?, trolleys?, light rail'),
  subway: matchAny('subways?( train)?, metro, tube, underground'),
  train: matchAny('trains?'),
  rail: matchAny('commuter (rail|train), rail, railway'),
  ferry: matchAny('ferry, ferries, boats?'),
  transit: matchAny('(public )?(transit|transport|transportation)'),
  walk: matchAny('foot, walk, walking'),
};

export const WORDS_BY_ROUTE_LABEL: Record<RouteLabel, string> = {
  easiest_crossings: matchAny(
    '(easiest|easier|easy|safest|safer)( crossings)?'
  ),
  shortest: matchAny('shortest, shorter, short, most direct'),
  fastest: matchAny('fastest, faster, quickest, quicker'),
  no_stairs: matchAny('(no|without) (stairs|steps), (step|stair) free'),
  fewest_turns: matchAny('(fewest|fewer|least) turns, simplest'),
  least_walking: matchAny('(least|less) walking'),
  recommended: matchAny('recommended, best'),
};

const { bus, tram, subway, rail, train, ferry, transit } = WORDS_BY_MODE;
export const VEHICLE = `(${[bus, tram, subway, rail, train, ferry, transit].join('|')})`;
export const TRAVEL_MODE = `(${Object.values(WORDS_BY_MODE).join('|')})`;
export const ROUTE_LABEL = `(${Object.values(WORDS_BY_ROUTE_LABEL).join('|')})`;

/** Longest first, so that "coffee shop" is tried before "coffee". */
const CATEGORY_PHRASES = Object.values(SYNONYMS_BY_CATEGORY)
  .flat()
  .flatMap(phrase => [phrase, pluralize(phrase)])
  .sort((first, second) => second.length - first.length);
export const CATEGORY = `(${[...new Set(CATEGORY_PHRASES)].join('|')})`;
export const GROUP = `(${CATEGORY}|${categoryGroupSchema.options.join('|')})`;

/** Optional, with its trailing space. */
export const DETERMINER = '((the|my|this|that|an?|our|your) )?';
export const NUMBER = '\\d{1,2}';
export const ORDINAL = `(${NUMBER}(st|nd|rd|th)|last)`;

export const JOURNEY = matchAny(`
  navigation, navigating, guidance, guiding( me)?, directions, journey, route, trip, walk, walking, ride, tracking`);

/** Verbs that ask for information. */
export const TELL = matchAny(`
  (tell|telling|show|showing|give|giving|read|get|find|finding)( me| us| out)?, let me (know|see|hear|have), know,
  see, hear, have, list, display, check, look (up|for), (bring|pull) up, search( for)?, locate, provide( me)?( with)?,
  figure out, i (need|want|would like)`);
/** An optional opening of a question, with its trailing space. */
export const ASK = `((${TELL}|do you know) )?(what (is|are) )?`;

export const SET = matchAny(
  'set, change, switch, make, put, turn, use, adjust'
);
export const ENABLE = matchAny(
  '(turn|switch|put) on, enable, activate, start, begin, resume, use'
);
export const DISABLE = matchAny(
  '(turn|switch|shut) off, disable, deactivate, stop, end, quit, exit, cancel, pause'
);

export const NEAREST = matchAny('nearest, closest');
export const PROXIMITY = matchAny(`
  (near|around|close to|next to|closest to|nearest to|near to|by) (me|us|here|where i am|my (current )?(location|position|area)),
  (in|around) (the|this|my) (local )?(area|neighbou?rhood|vicinity|locality|town|city), in town, (with)?in walking distance,
  within (\\w+ ){1,3}(miles?|blocks?|meters|metres|feet|kilometers?|km)( radius)?, nearby, close by, ${NEAREST}`);
