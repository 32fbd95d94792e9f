import type { Grammar } from '../../types';

export const rides = {
  intents: {
    follow_departure: [
      '(<follow>|<board>) (<it>|(the|this|that|my) (ride|departure)) [<untilStop>] | follow',
      '(<follow>|<board>) <service> [{direction}] [<when>]',
      `<alert> when (<it>|<service>)
          (is (coming|close|near|[nearly|almost] here)|gets (here|close))`,
      // "Take the bus to the museum" names no line, so it asks for a route.
      `<follow> <service> <untilStop>
        | <board> ((this|that) {vehicle}|[the] [next] <namedService>
          |the [next] {line}) <untilStop>`,
      [
        `([<iAm>|I'll [be]] (get|getting|let me|drop me|hop) (off|out|down) at
            |my stop is|change my stop to) <rideStop>
          | <alert> when (I|we) (get to|reach|arrive at|(am|are) (at|near))
            <rideStop>
          | ((alert|warn|notify) me|wake me [up]|I want off) (at|before) <rideStop>
          | <alert> when to get off (at|for) <rideStop>
          | [[<iAm> going] [all the way] to|at] {isLastStop}`,
        { value: 'alight' },
      ],
    ],
    stops_left: [
      `[<tell>] how many [more] (stops|stations) <stopsWord>~ [<fromOrigin>]
          [(to|until|before) [(I|we) (get to|reach)] (<ownStop>|<rideStop>)]`,
      `[<tell>] how many (stops|stations) [away] is <rideStop>
        | (does|will) this [<anyVehicle>] ((stop|call) at|go to) <rideStop>
        | is this <anyVehicle> (stopping at|going to) <rideStop>`,
      `<ask> [<the>] (next (stop|station)|stops (left|remaining|to go))
        | (what|which) (stop|station) (is|comes) (next|mine)
        | (what|which) (stop's|station's) (next|mine)`,
      `(is (this|it|that|the next (one|stop))|when's|what's
          |how (far|long) [is it] (is|to|until)|are we (at|near)) my stop [yet]`,
      `is my stop (next|soon|close|coming [up])
        | [<tell>] (when|where) (<mustI>|should I|to) get off
        | (<mustI>|should I) get off [here|yet|next|soon|at the next (one|stop)]
        | is (mine|my stop) the next (one|stop) | is the next (one|stop) mine
        | is this where I get off
        | (did (I|we) (miss|pass)|have (I|we) (missed|passed|gone past)) my stop`,
      [
        `(what|which) (stop|station) (is (this|it)|was that|(are we|am I) (at|in))
          | what's (this|the current) (stop|station) | are we at (@|_) [yet]`,
        { value: 'current' },
      ],
    ],
    describe_ride: [
      `[<tell>] (what|which) <anyVehicle>
          (is this|(am I|are we|<iAm>) (on|taking|riding|following|waiting for))`,
      `(am I on|is this) the right <anyVehicle> | am I on board
        | where (is|does) this <anyVehicle> (go|going|headed|heading) [to]`,
    ],
    on_board: [
      `[(I|we) [am|are|have] [now|already]] [still] (on board|aboard|boarded|got on)
          [<boardedRide>]`,
      '<iAm> [now|already|still] on [<boardedRide>]',
      '(<iAm> (on|aboard)|(I|we) [have] (got on|boarded)) ([the] <namedService>|the {line})',
      '(I|we) [have] (caught|made it (on|onto)) the <anyVehicle>',
    ],
    not_on_board: [
      `<iAm> not on (board|<ride>) [yet]
        | <iAm> still (waiting|at the (stop|station)|on the platform)
        | not on board | (I|we) haven't (got on|gotten on|boarded) [<ride>] [yet]`,
    ],
    later_vehicle: [
      ['<boarded> (a|the) (later|next) (one|<anyVehicle>)', { value: 'later' }],
      `<boarded> (another|(a|an|the) (earlier|different|wrong))
          (one|<anyVehicle>)`,
    ],
    at_stop: [
      `(<iAm> [now] at|this (stop|station) is|they [just] (announced|said|called))
          [the] {stop}`,
      '<iAm> at (this|another) stop',
    ],
    got_off: [
      '[got] off the <anyVehicle> | got off',
      `(I|we) [am|are|have] [already]
          ([got|gotten|stepped] off [<ride>]|left <the> <anyVehicle>)
          [[too|a stop] (early|soon|late)|at the wrong (stop|station)]`,
    ],
    missed_ride: [
      `[I|we] [have] missed (it|<the> (<anyVehicle>|<lineCode>))
        | I didn't (get on [<ride>]|(catch|make) <the> <anyVehicle>)
        | I couldn't get on [<ride>]
        | (<ride>|the driver) [has] ((left|went|gone) without (me|us)|didn't stop for (me|us)
          |(drove|went|gone) [straight|right] (past|by) (me|us)
          |drove [straight|right] (past|by))`,
      `[<ride> (is|was) [too] (full|packed|crowded) [so]]
          ((<follow>|<board>) the next (one|departure)
          |[I'll] wait for the next (one|departure|<anyVehicle>))`,
    ],
  },
  phrases: {
    boarded: '[<iAm>] on | [I|we] (got on|took|caught|boarded)',
    follow: 'follow | track | keep (an eye on|track of)',
    board: `[I'll] (take|catch|ride|board|get on|hop on)
      | I'll get
      | <iAm> (taking|catching|getting [on])`,
    alert: '(tell|alert|warn|notify|inform) me | wake me [up] | let me know',
    anyVehicle: `bus | train | tram | subway | trolley | ferry | boat | line
      | vehicle | ride | streetcar | metro | tube`,
    ride: '<it> | [<the>] <anyVehicle>',
    boardedRide: '<it> | [<the>] ({vehicle}|line|vehicle|ride)',
    rideStop: '[the] {stop} | {isLastStop}',
    untilStop: '(to|until|as far as|and get off at) <rideStop>',
    ownStop:
      '(my|our) (stop|destination) | mine | (I|we) (get off|arrive|get there)',
    stopsWord: `are | is | there | it | do | I | we | have | got | left | more
      | remain | remaining | to go | still`,
  },
  slots: {
    isLastStop: [
      [
        '[the] ((last|final) (stop|station)|end of the line|terminus)',
        { isLastStop: true },
      ],
    ],
  },
} satisfies Grammar;
