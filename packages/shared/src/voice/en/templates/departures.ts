import { CARDINAL_DIRECTIONS } from '../../slots';
import type { Grammar, Template } from '../../types';
import { readLine, readName } from '../text/slotReaders';

export const departures = {
  intents: {
    next_departure: [
      `[<atStop>|<when>] [the] <departureCue> <beforeService>~
          (<service>|<timetable>) <departureDetails>`,
      `[<atStop>] <service> (<afterService>|<departureQualifier>)
          <departureDetails>`,
      `[<the>] (<timetable>|{departureOrder} {vehicle}|{direction} {vehicle}
          |[{departureOrder}] <namedService>|next ([{direction}] {line}|{direction})) <departureDetails>
        | the {line}`,
      `[<tell>] (what|what's [the next thing]|[is] anything)
          (coming|leaving|leaves|departing|departs|arriving|due)
          <departureDetails>`,
      // Without a time or a verb, a number can be a name: "is there a 7 Eleven".
      'is there (a|an|another) {line} (<when>|due|coming|soon) <departureDetails>',
      '(does|do|will) <service> (stop at|call at|go to) [the] {alightingStop}',
      "(where's|any sign of) (my|the) ([<line>] {vehicle}|{shortLine}) [at]",
      [
        '(what|how) about <service> <departureDetails>',
        { value: 'refinement' },
      ],
    ],
    other_direction: [
      `[(what|how) about|<iWant>|I meant] [the one] [going|in] [the]
          (other|opposite|wrong) (direction|way)`,
      '[(what|how) about|<iWant>|I (mean|meant)] [going|the] {direction} [one]',
    ],
    list_lines: [
      `[<tell>] (what|which) [other] (lines|services)
          [are there|are|stop|run|go|leave|can I take] [<aroundUser>|[from] here]`,
      `[<tell>] (what|which) [other|all] ({vehicle} [lines|routes]|lines|routes)
          (stop|call|pass|run|go|come|serve|(can I|I can) (get|catch|take))
          (<aroundUser>|[from|at|by|past] <currentStop>)`,
      `[<choose>|<tell>] (another|[a] different|[the] other) (line|lines)
        | choose a line`,
    ],
  },
  phrases: {
    /** "This" counts as filler, so that a ride's templates win for "this bus". */
    service: `([the|my|our|your|that|a|an|any]|this~) [next|soonest]
        [{departureOrder}|{dayPeriod}|{explicitTime}] [{direction}]
        ({vehicle}|<namedService>)
      | (the|my|[the] (next|{departureOrder})) [{direction}] {line}`,
    namedService: `[{direction}] ({vehicle} [number|line|route] {line}
        |<line> {vehicle}|{namedLine}|line {line})
      | (the|next) (number|route) {line}`,
    line: '[number|line|route] {line} | {namedLine}',
    timetable: `[{departureOrder}] (departure|departures|arrivals|timetable
        |timetables|connection|connections|service)`,
    atStop: '(<iAm> at|from|at) [the] {stop}',

    departureCue: `<tell> | <search> | when | what | which | time | times | is
      | are | does | do | did | will | has | have I missed | did I miss
      | <iAm> waiting for
      | any | next [few]
      | how (long|much longer|soon|many minutes|much time|far [away|off|out] is)
      | {frequency}
      | upcoming | schedule | schedules | status | eta | <timetable>`,
    /** Any other word asks for something else: "buy a train ticket". */
    beforeService: `<departureCue> | should | must | can | there | if | until
      | before | it | be | I | we | (have|need) to | [to] wait | [to] catch
      | expect | the | a | all | of | for | on | about | out | another | more
      | still | available | scheduled | arrival | delays | exact | estimated | expected
      | [service] (alerts|disruptions) | problems`,
    afterService: `is | are | will | be | it | that | there | here | next
      | [anytime] soon
      | yet | still | already | due | expected | scheduled | supposed to
      | going to | to (come|arrive|leave) | come | comes | coming | arrive
      | arrives | arriving | arrival | leave | leaves | leaving | left | depart
      | departs | departing | go | goes | going | gone | been | run | runs | running
      | (pass|passing) [by] | by | through | along | (get|gets) here | (pull|pulls) in | how long | when
      | (show|turn) up | (stop|stops) here | late | delayed | canceled | on time
      | on (its|the) way | (nearly|almost) here | available | time | times
      | timing | timings | schedule | schedules | status | <timetable> | and`,
    departureDetails: '<afterService>~ (<departureQualifier> <afterService>~)*',
    departureQualifier: `<when> | {serviceEnd} | {exclusion}
      | [heading|headed] {direction}
      | <aroundUser>
      | (from|at|out of|leave|leaves|leaving|depart|departs|departing)
        (<currentStop>|[the] {stop})
      | (to|into|towards|for|(heading|headed) (to|for|towards)|bound for) [the]
        {alightingStop}
      | [back] {adverbDestination}
      | between (<currentStop>|[the] {stop}) and [the] {alightingStop}
      | {arrivesIn} [the] {alightingStop}`,
    currentStop: `<userLocation>
      | (this|my|the [nearest|closest]) [bus|train|tram|subway] (stop|station)`,

    lineColor: `red | orange | yellow | green | blue | purple | pink | brown
      | silver | gold`,
    lineCode: /^[a-z]{0,2}\d{1,4}[a-z]?$/,
    /** "I" is a pronoun. */
    letter: /^[a-hj-z]$/,
    consonants: /^[b-df-hj-np-tv-xz]{1,2}$/,
  },
  slots: {
    vehicle: [
      ['bus | buses | busses | coach | shuttle', { mode: 'bus' }],
      [
        'tram | trams | streetcar | streetcars | street car | trolley | light rail',
        { mode: 'tram' },
      ],
      ['subway [train] | metro | tube | underground | T', { mode: 'subway' }],
      ['train | trains', { mode: 'train' }],
      ['commuter (rail|train) | rail | railway', { mode: 'rail' }],
      ['ferry | ferries | boat | boats', { mode: 'ferry' }],
      ['[public] (transit|transport|transportation)', { mode: 'transit' }],
    ],
    line: [
      [
        `[<consonants> [<consonants>]] <lineCode> [hundred [and]|oh]
            [<smallNumber> [<digit>]]
          | <lineColor> [<letter>] | <letter>`,
        readLine,
      ],
    ],
    /** One word, so that "where's the 7 Eleven" asks for a place. */
    shortLine: [['<lineCode>', readLine]],
    serviceEnd: [
      ['(start|starts) running', { departureOrder: 'first' }],
      ['(stop|stops|finish) running', { departureOrder: 'last' }],
    ],
    namedLine: [['(<lineColor>|<letter>|...) line [b|c|d|e]', readLine]],
    stop: [['...', text => ({ stop: readName(text) })]],
    alightingStop: [
      [
        '<category> | home | work | ...',
        text => ({ destination: readName(text) }),
      ],
    ],
    arrivesIn: [
      [
        '(arrive|arrives) in | (get|gets) (to|into) | reach',
        { isArrivalTime: true },
      ],
    ],
    departureOrder: [
      ['first | earliest', { departureOrder: 'first' }],
      ['last | latest | final', { departureOrder: 'last' }],
    ],
    frequency: [['how (often|frequently)', { remark: 'how often' }]],
    compassDirection: CARDINAL_DIRECTIONS.map((direction): Template => [
      direction,
      { direction },
    ]),
    direction: [
      '{compassDirection} [bound]',
      ['inbound', { direction: 'inbound' }],
      ['outbound', { direction: 'outbound' }],
    ],
  },
} satisfies Grammar;
