import {
  defineCueRule,
  defineRules,
  matchAny,
  matchAnywhere,
} from '../patterns';
import { ASK, NEUTRAL_WORD } from '../vocabulary';

const AREA = matchAny(`
  street, road, avenue, intersection, junction, corner, block, neighbou?rhood, area, district, town, city, county,
  state, country, place, spot, cross streets, building, address, location, (zip|post) ?code`);
const POSITION = matchAny(
  'location, position, whereabouts, coordinates, latitude, longitude, locale, cross streets?'
);
/** The words that can accompany the question. Any other word asks for something else: "send Ann my location". */
const LOCATION_FILLER = matchAny(`
  ${NEUTRAL_WORD}, ${AREA}, ${POSITION}, show, give, find, finding, see, check, look, bring, pull, display, provide,
  figure, figuring, determine, identify, pinpoint, locate, describe, read, talk, inform, reveal, explain, help, knew,
  idea, clue, lost, which, where, how, name, called, precise(ly)?, specific, physical, geographic(al)?, approximate,
  located, situated, standing, walking, gps, maps?, using, use, according, based, earth, world, heck, hell, part,
  details, info(rmation)?, again`);
const WHERE_CUE = matchAny(`
  where(abouts)?( \\w+){0,4} (am i|are we|i am|we are), where (is this|this is|is here),
  where (have |do |did |might |could )?(i|we) (\\w+ |(happen|seem) to )?(am|are|be|end(ed)? up|got to)`);
const LOST_CUE = matchAny(`
  (i|we) (am|are|(have )?got(ten)?|(seem to|might) be) (\\w+ ){0,2}(lost|disorient(at)?ed|turned around),
  lost (my|our) (way|bearings)`);
const POSITION_CUE = matchAny(`
  (my|our|current|present|this|gps|exact)( \\w+){0,2} ${POSITION}, (current|exact) (spot|place),
  (what|which) ${POSITION}( \\w+){1,3} me, (locate|find|pinpoint) me, me on (the|a) map`);
const AREA_CUE = matchAny(`
  (current|nearest|closest) (address|street|intersection|corner|cross streets?),
  ${AREA} (that )?(am i|are we|is this|i am|we are|this is|here), (is|of|not (know|recogni[sz]e)) this ${AREA}s?`);
const LOCATION_CUE = `(${WHERE_CUE}|${LOST_CUE}|${POSITION_CUE}|${AREA_CUE})`;

export const LOCATION_RULES = [
  defineCueRule('where_am_i', LOCATION_CUE, LOCATION_FILLER),
  ...defineRules('where_am_i', [
    `${ASK}(which|what) (way|direction) (am i|i am) (facing|heading|going|walking|pointing)`,
    `${ASK}(the )?(${POSITION}|my heading|(street|road) name)`,
    '((am i|are we) (still )?(on|in|at)|is this) (\\w+ ){1,3}(street|road|avenue|lane|boulevard|square)',
  ]),
];

/** The location is for someone else, or is only the setting of another question. */
const OTHER_PURPOSE = matchAny(`
  (tell|let|inform|notify|give|show|alert|update) (?!(me|us|the|my (current|exact|location))\\b)\\w+,
  (to|with|for|from) (?!(me|us|know|find|get|see|tell|figure)\\b)\\w+, (want|need|like) (?!(to|you) )(\\w+ ){1,3}to,
  (can|could|does) (?!(i|you|we) )\\w+ (see|know|have|get), knows, make sure, time, find me, this place`);

export const LOOSE_LOCATION_RULES = defineRules('where_am_i', [
  `(?!${matchAnywhere(OTHER_PURPOSE)}$)${matchAnywhere(LOCATION_CUE)}`,
]);
