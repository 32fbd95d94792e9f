import { defineRules, matchAny, matchAnywhere } from '../patterns';
import { ASK, DETERMINER, TELL, VEHICLE } from '../vocabulary';

const LINE_CODE = '[a-z]{0,2}\\d+[a-z]?';
const LINE = matchAny(`
  ((number|line|route) )?${LINE_CODE}, \\w+ line( [b-e])?, red, orange, green( [b-e])?, blue, silver`);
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
  ]),
  ...defineRules('follow_departure', [
    `${FOLLOW} (it|(that|this)( 1| ${VEHICLE})?|${DETERMINER}(ride|departure))( (to|until) ${STOP})?`,
    // "Take the bus to the museum" names no line, so it asks for a route.
    `(?!(take|catch) (the |an? )?${VEHICLE} to )${FOLLOW} (?<service>${SERVICE})( (to|until|and get off at) ${STOP})?`,
    `(${ALIGHT} at|my stop is|change my stop to) ${STOP}`,
    // "tell me when we get to Quay Road"
    `${ALERT} (at|before|when (i|we) (get to|reach|arrive at|(am|are) (at|near))) (?!\\d+( ?[ap]m| oclock|$))(?<stop>\\w+( \\w+){0,4})`,
    'follow',
  ]),
];

const TIMING = matchAny(`
  when, times?, timings?, how (long|soon|many minutes), next, upcoming, schedules?, scheduled, timetables?, due, late,
  delay(s|ed)?, leav(e|es|ing), depart\\w*, arriv\\w+, com(e|es|ing), running, soon, status, eta, available, earliest, latest`);
/** A vehicle word that is neither a verb nor part of a place, as it is in "train station". */
const RUNNING_VEHICLE = `(?<!\\b(i|to) )${VEHICLE}(?! (stops?|stations?|terminal|entrance)\\b)`;

export const DEPARTURE_RULES = defineRules('next_departure', [
  // "how long do I have to wait for the bus"
  `(?=${matchAnywhere(TIMING)}$)(?<service>${matchAnywhere(`(${RUNNING_VEHICLE}|\\w+ line|(line|route) ${LINE_CODE})`)})`,
  `(?<service>${matchAnywhere('departures?')})`,
  // "when does the 14 come"
  `${ASK}((when|what time) (is|does|will)|how long (until|till|before|for)) (?<service>(the next|the|next) ${LINE}( (to|towards?|from|at) .+| (due|leave|leaving|come|coming|arrive|get here))?)`,
  `(what|how) about (?<service>the ${LINE}( ${VEHICLE})?)`,
  `(?<service>(the )?next ${LINE}( (to|towards?|from|at) .+)?)`,
  `(is there|are there|what|which) (an? |any )?(?<service>${VEHICLE}( stops? here)?)`,
  // "are there any trains to the airport"
  `((${TELL}|is there|are there|what|which) )?(an? |any |the |all )?(?<service>${VEHICLE}( going| go| goes)? (to|from) .+)`,
  `where is (?<service>(my|the) (${LINE} )?(bus|train|tram))`,
]);
