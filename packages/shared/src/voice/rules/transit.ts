import { defineRules, matchAny, matchAnywhere } from '../patterns';
import {
  ASK,
  CLAUSE_START,
  DETERMINER,
  LINE_CODE,
  LINE_COLOR,
  LINE_DIRECTION,
  PROXIMITY,
  TELL,
  VEHICLE,
} from '../vocabulary';

const LINE = matchAny(`
  ((number|line|route) )?${LINE_CODE}, \\w+ line( [b-e])?, ${LINE_COLOR}( [b-e])?`);
/** Examples: "the bus", "bus 14", "the next red line train". */
const SERVICE = `${DETERMINER}(next )?(${VEHICLE}( ${LINE})?|${LINE}( ${VEHICLE})?|[a-z] ${VEHICLE})`;
const RIDE = `(it|(that|this)( 1)?|${DETERMINER}(${VEHICLE}|ride|departure))`;
const FOLLOW = matchAny(
  'follow, track, (i will )?(take|catch|ride), i am (taking|catching)'
);
const ALIGHT =
  '((i am|i will( be)?) )?(get|getting|let me|drop me|hop) (off|out)';
const ALERT = matchAny('(tell|alert|warn|wake|notify) me( up)?, let me know');
const STOP = '(?<stop>.+)';

export const RIDE_RULES = [
  ...defineRules('stops_left', [
    `${ASK}how many (more )?(stops|stations)( (are|is|do|to|until|till|before|left|more|remain\\w*)\\b.*)?`,
    `${ASK}${DETERMINER}(next (stop|station)|stops (left|remaining|to go))`,
    '(what|which) (stop|station) is (this|next|it|mine)',
    // "how long until my stop"
    '(is (this|it|that|the next (1|stop))|when is|how (far|long) (is it )?(is|to|until)|are we (at|near)) my stop( yet)?',
    `${ASK}(when|where) (do i|should i|to) get off`,
  ]),
  ...defineRules('later_vehicle', [
    `i (am on|got on|took|caught) (an?other|(a|the) (later|different|next)) (1|${VEHICLE})`,
  ]),
  ...defineRules('on_board', [
    `((i|we) (am |are |have )?(just |now |already )?)?(on ?board|aboard|boarded|got on)( ${RIDE})?`,
    `(i am|we are) (now |already )?on( ${RIDE})?`,
  ]),
  ...defineRules('got_off', [
    `(i|we) (am |are |have )?(just |already )?((got|gotten|stepped) off|off)( ${RIDE})?`,
  ]),
  ...defineRules('missed_ride', [
    `((i|we) )?(have )?(just )?missed (it|${DETERMINER}${VEHICLE})`,
    `i (am not|did not get) on( ${RIDE})?`,
    `(${FOLLOW}|(wait )?for) the next (1|departure)`,
  ]),
  ...defineRules('other_direction', [
    '((what|how) about )?(going |in )?(the )?(other|opposite) (direction|way)',
    // A correction after a departure: "no, inbound".
    `((what|how) about |i (meant?|want|need) )?(going |the )?${LINE_DIRECTION}( 1)?`,
  ]),
  ...defineRules('follow_departure', [
    `${FOLLOW} (it|(that|this)( 1| ${VEHICLE})?|${DETERMINER}(ride|departure))( (to|until) ${STOP})?`,
    // "Take the bus to the museum" names no line, so it asks for a route.
    `(?!(take|catch) (the |an? )?${VEHICLE} to )${FOLLOW} (?<service>${SERVICE})( (to|until|and get off at) ${STOP})?`,
    `(${ALIGHT} at|my stop is|change my stop to) ${STOP}`,
    // "tell me when we get to Quay Road"
    `${ALERT} (at|before|when (i|we) (get to|reach|arrive at|(am|are) (at|near))) (?!\\d+( ?[ap] ?m| oclock| in the| tomorrow|$)|noon|midnight|dawn|sunrise)(?<stop>\\w+( \\w+){0,4})`,
    'follow',
  ]),
];

const TIMING = matchAny(`
  when, times?, timings?, how (long|much longer|soon|often|many minutes), how (far|close)(?= (away )?is (the|my) (?!nearest|closest)), next, upcoming, schedules?, scheduled, timetables?, due, late,
  delay(s|ed)?, leav(e|es|ing), depart\\w*, arriv\\w+, com(e|es|ing), running, soon, status, eta, available, earliest, latest,
  wait(ing)?, (1st|last|more|another)(?= ${VEHICLE}), on (it is|the) way, gone, left, yet, runs?, cancell?ed, (nearly|almost) here`);
/** A vehicle word that is neither a verb nor part of a place, as it is in "train station". */
const RUNNING_VEHICLE = `(?<!\\b(i|to|you|by|via|about) )${VEHICLE}(?! (stops?|stations?|terminal|entrance)\\b)`;

/** A number is a line when no noun follows it: "the 14 due", but not "the 14 day forecast". */
const BARE_LINE = `(the|next|number) ${LINE}(?=$| (${TIMING}|${CLAUSE_START}|to|towards?|from|at|be|get|go|gone|stop|run|here|on)\\b)`;
const ANY_SERVICE = matchAny(`
  ${RUNNING_VEHICLE}, (?!(the|an?|in|on) )\\w+ line, (line|route) ${LINE_CODE}, ${BARE_LINE}, ${LINE_DIRECTION},
  (next|last|1st) (service|connection) (to|from)`);

export const DEPARTURE_RULES = defineRules('next_departure', [
  // "how long do I have to wait for the bus"
  `(?=${matchAnywhere(TIMING)}$)(?<service>${matchAnywhere(ANY_SERVICE)})`,
  `(?<service>${matchAnywhere('(departures?|arrivals|timetables?)')})`,
  // "what is leaving from Mill Lane"
  `${ASK}(what|(is )?anything) (is )?(coming|leav\\w+|depart\\w+|arriv\\w+|due)( next| soon)?(?<service> (from|at|here)\\b.*)?`,
  `(what|how) about (?<service>the ${LINE}( ${VEHICLE})?)`,
  `(?<service>${SERVICE} ${LINE_DIRECTION}|${DETERMINER}${LINE_DIRECTION} ${SERVICE})`,
  `(is there|are there|what|which|any) (an? |any )?(?<service>${VEHICLE}( stops? here| (at|after|before|around|in|this|today|tonight|tomorrow)\\b.*)?)`,
  `(?<service>${DETERMINER}(${LINE} ${VEHICLE}|${VEHICLE} ${LINE}))`,
  // "are there any trains to the airport"
  `((${TELL}|is there|are there|what|which) )?(an? |any |the |all )?(?<service>${VEHICLE}( going| go| goes)? (to|from) .+)`,
  `where is (?<service>(my|the) (${LINE} )?(bus|train|tram))`,
]);

/** Any other question about a vehicle or a line: "does the 14 stop here". */
export const LOOSE_DEPARTURE_RULES = defineRules('next_departure', [
  `(?!.*\\b(where|${PROXIMITY})\\b)(${TELL}|is|are|do|does|did|will|has|what|which|any) (?<service>${matchAnywhere(`(${RUNNING_VEHICLE}|${BARE_LINE} (stop|go)|${LINE_COLOR} line)`)})`,
]);
