import type { Grammar } from '../../../types';

export const transitSuggestions: Grammar = {
  suggestions: {
    'When is the next {quotedService} {quotedDetails} {leadingQualifiers} {trailingQualifiers}': `[<before>]
        (<departureWord> & [a] {quotedService} [<afterService>~ [_] {quotedDetails}])
        [<after>]
      | [<before>] (when|what time|how long|where|next) <minor>~ [next|soonest] [_] [_]
        {quotedService} <afterService>~ [{quotedDetails}] [<gap> <departureWord>] [<after>]
      | # <opening>~ {quotedService} [{quotedDetails}] <closing>~ #`,
    'When is the next {quotedLine} {quotedDetails} {leadingQualifiers} {trailingQualifiers}': `[<before>]
        ((<departureWord>|where) & (the|next|my|number|line|route) {quotedLine}
          <afterService>~ [{quotedDetails}] [<after>] <end>)
      | (#|the|my) {quotedLine} <gap> <departureWord> <end>
      | (when|what time) <minor>~ next [_] {quotedLine}
      | (when|what time) (is|does|will) {quotedLine} <departureWord>`,
    'When is the next {quotedWord} line {quotedDetails}': `(when|what (time|time's))
        [is] the next {quotedWord} {quotedDetails}
      | (when|what time) does the [next] {quotedWord} (come|depart) <end>`,
    'When is the {quotedOrder} {quotedService} {quotedDetails} {leadingQualifiers} {trailingQualifiers}': `[<before>]
        ((<departureWord>|gone|missed) & {quotedOrder} [_] {quotedService} [{quotedDetails}])
        [<after>]`,
    'When is the next departure?': `departures <end>
      | (when|what (time|time's)|how long until) [is] the next _ <closing>~ #
      | (when|what time) does the [next] _ (leave|arrive) <closing>~ #
      | how long is the wait | next [_] [_] service <end>
      | (next|any) departure | anything (coming|leaving|due)`,
    'The other direction': `(other|opposite|contrary|reverse|return) (direction|way)
        <end>
      | (<vehicle>|line|one|platform) & (other|opposite|contrary|reverse|return)
        (direction|way)
      | (<vehicle>|one) (going|heading|coming) back
      | <vehicle> & other (side|sides) | <start> the return [<vehicle>|side|trip] <end>
      | not {direction} the other`,
    'Which lines stop here?': `(what|which|list) <minor>~ [other]
        (buses|trains|trams|[<vehicle>] (lines|services|numbers)|<vehicle> routes)
        <minor>~ [stop|stops|run|go|come|call|pass|serve|leave|take|catch]
        [through|past] <minor>~ [<nearHere>|<station>] <end>
      | (routes|lines|buses) & this <station>
      | what can I (catch|ride|board) <end>`,
    'Follow it': `(<alert>|ping|advise|remind|buzz|warn|alert|nudge|heads up|shout)
        & (my (<station>|stop's)|(when|before) <minor>~ <alight>)
      | <not> (let me|want to) miss my <station>
      | <start> (<follow>|tracking|watch|monitor) <minor>~ (<vehicle>|ride)`,
    'Get off at {quotedStop}': `((alert|warn|notify|ping|buzz) me|heads up|a shout) (before|at) {quotedStop}
      | (<iAm> getting|<intention> get|I'll get) off at {quotedStop}`,
    'How many stops are left?': `(many|number of) [more] (stops|stations)
      | (stops|stations) <minor>~ (left|missing|remaining|to go|until|away|more)
      | (when|where|should|do|time to|until|before) <minor>~ <alight> <end>
      | (my <station>|mine) & (next|close|near|soon|yet|coming|missed|miss
        |passed|nearly|almost|far|long)`,
    'How many stops until {quotedStop}': `((many|number of) & (stops|stations)) <gap>
        (until|to|for|before) {quotedStop}
      | when (do|will) we (get to|reach|arrive at) {quotedStop}`,
    'How many stops until {quotedName}': 'how long until {quotedName} <end>',
    'What’s the next stop?': `(next|upcoming|following) <station> <end>
      | (what|which) <station> & (next|coming)`,
    'What stop are we at?': '(what|which) <station> <end>',
    'Which ride am I following?': `(what|which) (<vehicle>|line|ride|route|trip)
        <minor>~ ((I|me|we|<iAm>) (on|in)|riding|following|tracking|is this) <end>
      | <iAm> (on|in) (what|which) <vehicle>
      | (right|correct) (<vehicle>|line) <end>
      | where & this <vehicle> & (go|goes|going|headed|heading|end|terminate)`,

    'I’m on board': `<start> (<boardedWord>|<iAm> [now] (on|in|inside)|on) <minor>~
        <vehicle> <end>
      | <start> (<boardedWord>|aboard|on board|<iAm> on) <end>`,
    'I’m not on board': `<not> <minor>~ ((on|in|inside) <minor>~ <vehicle>
        |<boardedWord>|board|aboard|(get|got) on|on yet|on it) <end>
      | still (waiting|standing|at) <minor>~ [<station>|platform] <end>`,
    'I’m on another one': `(<boardedWord>|<iAm> (on|in)|took|got|ended up (on|taking)) <minor>~
        ((later|next|different|other|another|earlier|following|wrong|second)
        (one|<vehicle>)|(one|<vehicle>) (after|behind) [<it>])
      | (later|different|wrong) <vehicle> & <iAm> on`,
    'We’re at {quotedStop}': `((pulled|pulling) (into|in to|in at)
        |(we|<vehicle>) <minor>~ (reached|stopped at|arrived at|arriving at)
        |<vehicle> is [now] (at|in)|now (stopping|arriving) at|just arrived at|we're at
        |(driver|announcement|they) [just] (says|said|announced|called) [this is|we're at])
        {quotedStop}`,
    'I got off': `<start> ((got|gotten|hopped|stepped|jumped|had to get|came|<iAm>)
        (off|out|down)|off|left|exited|deboarded) <minor>~ <vehicle> <end>
      | <start> ((got|gotten|hopped|stepped|jumped|had to get|<iAm>) off|got down
        |alighted|disembarked) [early] <end>`,
    'I missed it': `(missed|missing|lost|<not> (catch|make) [it]) & <vehicle> <end>
      | (<vehicle>|# it|driver) <minor>~ (gone|left|pulled (away|out|off)|took off
        |drove (off|away)|(went|drove|blew|flew|sailed|passed)
        [right|straight|me] (past|by) [me]|<not> stop)
        [without me] <end>
      | (wait|waiting|have to (get|take|catch)) <minor>~ next [one] <end>
      | (missed|didn't make|couldn't get on) <it> <end> | missed that one
      | <vehicle> (was full|passed me)
      | doors (shut|closed)`,
    'Describe this stop': `<thisStop> & (<stopEquipment>|sign|like|describe|cover
        |recognize|recognise|identify|side|sit|seating|<not> find)
      | where & (stand|wait|pull (in|up)|board) & <vehicle>
      | (shelter|bench|pole) <minor>~ here | is there a (shelter|bench) <end>`,

    'Next step': `(next|following) step <end>
      | (done|did|finished|completed) <minor>~ [step|bit|part] <minor>~ next <end>
      | <iAm> (through|past|down|up|at|off) the _ [_] next <end>
      | step & (done|complete|finished) <end> | # (move on|done that) <end>`,
    'Previous step': `(previous|prior|last|earlier) step | step before
      | back & step <end> | # [go] back one <end>`,
    'Skip the station steps': `(skip|<off>|leave out|done with|exit|finish) <minor>~
        [more|rest of the] (station (steps|directions|instructions|guidance)|steps
        <minor>~ station)
      | (skip|leave out) <minor>~ (rest|[remaining] steps) <end>
      | know [(my|the) way (around|through|out of)] (this|the) station`,
  },
  phrases: {
    departureWord: `when | what time | how (long|soon) | next | time | times
      | timing | schedule | timetable | eta | minutes | wait | waiting | due
      | soon | coming | come | comes | arrive | arrives | arriving | arrival
      | leave | leaves | leaving | depart | departs | departure | running
      | (show|shows|turn|turns) up | late | delay | delays | delayed | be long | (is|are) there [still]`,
    alight: '(get|hop|step|getting) (off|down|out) | go down | alight',
    boardedWord: `(got|gotten|hopped|jumped|stepped|climbed|made it|sitting|sat|seated)
        (on|onto|aboard|in)
      | boarded | entered | caught`,
  },
  slots: {
    quotedService: ['[{direction}] ({vehicle}|<namedService>)'],
    quotedLine: ['<lineCode> | <letter>'],
    quotedWord: ['_'],
    quotedOrder: ['{departureOrder}'],
    quotedDetails: ['<departureQualifier> <departureQualifier>*'],
    quotedStop: ['<nameText>'],
  },
};
