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
/** Nouns that end the name of a kind of place. */
export const VENUE = `${matchAny(`
  shop, store, school, office, station, cent(er|re), hall, club, venue, museum, union, rank, stand, machine, agency,
  mall, market, salon, church(es)?, mosque, synagogue, temple, diner, eatery, joint, gallery, pool, playground, airport,
  stadium, street, road, avenue, square`)}s?`;
export const PLACE_NOUN = `(${CATEGORY}|${VENUE})`;
export const GROUP = `(${CATEGORY}|${categoryGroupSchema.options.join('|')})`;

/** Optional, with its trailing space. */
export const DETERMINER = '((the|my|this|that|an?|our|your) )?';
export const NUMBER = '\\d{1,2}';
export const ORDINAL = `(${NUMBER}(st|nd|rd|th)|last)`;

export const LINE_CODE = '[a-z]{0,2}\\d+[a-z]?';
export const LINE_COLOR = matchAny(
  'red, orange, yellow, green, blue, purple, pink, brown, silver, gold'
);
/** GTFS does not say which direction of a line these words mean, so they fill no slot. */
export const LINE_DIRECTION = '(in|out|north|south|east|west) ?bound';

export const JOURNEY = matchAny(`
  navigation, navigating, guidance, (guiding|directing|routing)( me)?, taking me there, directions,
  journey, route, trip, walk, walking, ride, tracking`);

/** Words that name no topic, so that they can accompany any command. */
export const NEUTRAL_WORD = matchAny(`
  i, me, my, we, us, our, you, your, yourself, it, that, this, those, the, an?, any, all, 1, things?, (every|some|any)thing, else,
  am, is, are, was, were, be, been, do, does, did, doing, have, had, can, could, would, will, should, might, able,
  need(ed)?, want(ed)?, like, wish, prefer, think, know, mean, meant, get, got, go, going, make, made, let, say, said, tell, told,
  to, of, on, in, at, by, for, with, about, up, out, and, but, so, because, if, not, no, what(ever)?, here, there,
  just, now, right, really, quite, very, actually, already, exact(ly)?, current(ly)?, present(ly)?, moment, please, sorry, sure`);

/** Verbs that ask for information. */
export const TELL = matchAny(`
  (tell|telling|show|showing|give|giving|read|get|find|finding)( me| us| out)?, let me (know|see|hear|have), know,
  see, hear, have, list, display, check, look (up|for), (i am )?(looking|searching) for,
  (bring|pull) up, search( for)?, locate, provide( me)?( with)?,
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

export const LEAD = matchAny(`
  take, taking, get, bring, walk, guide, guiding, lead, direct, directing, navigate, route, point, steer, drive,
  escort, accompany`);

/** Words that begin another clause. Transcripts have no punctuation to mark it. */
export const CLAUSE_START = matchAny(`
  (how|what|where|when|which way) (is|are|do|does|can|should|would|will|time|long|far|to), (can|could|would|will|do) you,
  (i|we) (am|are|have|need|want|would|do|can), it is, (is|are) there, (${LEAD}|give|show|tell|help) (me|us), because, please`);

export const NEAREST = matchAny('nearest, closest');
export const PROXIMITY = matchAny(`
  (near|around|close to|next to|closest to|nearest to|near to|by) (me|us|here|where i am|(my|this) (current )?(location|position|area|place|spot|house|home)),
  (?<=. )(on|along|down) this (street|road|block), (any|some)where (near|close|around)( by| here| me)?,
  (in|around) (the|this|my) (local )?(area|neighbou?rhood|vicinity|locality|(part of (the )?)?(town|city)), in town, (with)?in walking distance,
  (within|in(?= .*radius)) (\\w+ ){1,3}(miles?|blocks?|meters|metres|feet|yards|kilomet(er|re)s?|km)( radius)?( (of|from) (me|here))?, nearby, close by, ${NEAREST}`);
