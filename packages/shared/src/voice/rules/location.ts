import { defineRules, matchAny, matchAnywhere } from '../patterns';
import { ASK } from '../vocabulary';

const AREA = matchAny(`
  street, road, avenue, intersection, junction, corner, block, neighbou?rhood, area, district, town, city, county,
  state, country, place, building, address, location, (zip|post) ?code`);
const POSITION = matchAny(
  'location, position, whereabouts, coordinates, latitude, longitude, locale, cross streets?'
);
/** The words that can accompany the question. Any other word asks for something else: "send Ann my location". */
const LOCATION_FILLER = matchAny(`
  ${AREA}, position, coordinates, latitude, longitude, tell, show, give, get, find, finding, out, let, know, see, check,
  look, bring, pull, up, display, provide, figure, figuring, determine, identify, pinpoint, locate, describe, say, read,
  talk, inform, reveal, explain, help, need, want, like, wish, knew, i, me, my, we, us, our, you, it, this, that, the, an?,
  is, am, are, be, do, does, can, could, would, have, not, no, sure, idea, clue, think, lost, what, which, where, how, to, of,
  on, in, at, by, for, with, about, and, so, name, called, current(ly)?, present(ly)?, exact(ly)?, precise(ly)?, specific,
  physical, geographic(al)?, approximate, right, now, here, located, situated, standing, walking, gps, maps?, using, use,
  according, based, earth, world, heck, hell, part, please, details, info(rmation)?, moment, again, ended, wound`);
const LOCATION_CUE = matchAny(`
  where(abouts)?( \\w+){0,3} (am i|are we), where (on earth |is it that )?(i|we) (\\w+ )?(am|are|ended up), where (is this|this is), (i am|we are|i got) lost,
  (my|our|current|present|this|gps|exact)( \\w+){0,2} ${POSITION}, (current|nearest|closest) (address|street|intersection|corner|cross streets?),
  ${AREA} (that )?(am i|are we|is this|i am|we are|this is), (is|of) this ${AREA}, address here, (what|which) ${POSITION}( \\w+){1,3} me, (locate|find|pinpoint) me`);

export const LOCATION_RULES = defineRules('where_am_i', [
  `(?=(.* )?${LOCATION_CUE}\\b)(${LOCATION_FILLER} )*${LOCATION_CUE}( ${LOCATION_FILLER})*`,
  `${ASK}(which|what) (way|direction) (am i|i am) (facing|heading|going|walking|pointing)`,
  `${ASK}(the )?(${POSITION}|my heading)`,
  'am i (still )?on (\\w+ ){1,3}(street|road|avenue|lane|boulevard)',
]);

/** The location is for someone else, or is only the setting of another question. */
const OTHER_PURPOSE = matchAny(`
  (tell|let|inform|notify|give|show|alert|update) (?!(me|us|the|my (current|exact|location))\\b)\\w+,
  (to|with|for|from) (?!(me|us|know|find|get|see|tell|figure)\\b)\\w+, (want|need|like) (?!(to|you) )(\\w+ ){1,3}to,
  (can|could|does) (?!(i|you|we) )\\w+ (see|know|have|get), knows, make sure, time, find me, this place`);

export const LOOSE_LOCATION_RULES = defineRules('where_am_i', [
  `(?!${matchAnywhere(OTHER_PURPOSE)}$)${matchAnywhere(LOCATION_CUE)}`,
]);
