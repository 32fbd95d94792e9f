import type { Grammar } from '../../types';

export const journey = {
  intents: {
    // No template has free text, so "cancel my dinner" never offers to end a journey.
    stop: [
      [
        `<stopReason>~ (<stop>|<cancel>|<finish>) [<the>] [current|whole]
            <journey> [here] <stopReason>~
          | [turn|switch|shut|call] [<the>] [whole] <journey> off
          | finish
          | I (don't|no longer) (want|need|require)
            (to (go|continue) [there]|[<the>] (directions|guidance|navigation))
            [anymore]
          | (<stop>|<cancel>) (following|tracking) [<ride>]`,
        { value: 'journey' },
      ],
      `<stopReason>~ <stop>~ <stop> [<activity>|here] <stopReason>~
        | (yes|yeah) <cancel> [<activity>]
        | call (it|that) off
        | (turn|switch|shut) off <the> <task>
        | <the> <task> (needs to|must) stop
        | shut <it> down`,
      [
        `<stopReason>~ [I (repeat|said)|<stop>|<cancel>] <cancel> [<activity>]
            <stopReason>~
          | (don't (continue|proceed|go on|finish|complete)|refrain from)
            <activity>
          | (forget|disregard|ignore) <the> (last|previous) <task>`,
        { value: 'request' },
      ],
    ],
    pause: [
      `(pause|suspend|hold) [<it>|[<the>] <journey>] [[for] <shortTime>]
        | pause [<it>|[<the>] <journey>] [[for] <shortTime>] (while|<iAm>|I) {remark}
        | put (<it>|[<the>] <journey>) on (hold|pause)
        | (take|I need|<iAm> taking) a (break|rest|breather)
        | stop for <shortTime>`,
      [
        `(wait|(hold|hang) on|hold up) [[for] <shortTime>]
          | [give me|I need] <shortTime>
          | let me think`,
        { value: 'wait' },
      ],
    ],
    resume: [
      `(resume|continue|unpause|restart|carry on|keep going|go on) [with]
          [it|[<the>] <journey>]
        | keep [on] <journey>
        | (pick up|carry on|continue) [from] where (I|we|you) left off
        | start <journey> again | <iAm> back`,
    ],
    how_far: [
      `[<tell>] how (far|long|close|much (further|farther|longer|more|time)
          |many [more] (minutes|meters|feet|blocks)) [away] [is
          [it|that|there|the (walk|trip|route|journey)]|it is|am I|are we
          |(do|have) (I|we) [still] [have|got]|(will|does|would) (it|that|this)
          (take|be) [me|us]|it will take|is (it|that|this) going to (take|be)] [left|remaining] [to
          (go|walk)] [[to get|from|to
          |(until|before) (I|we) (get|arrive|reach|am|are)] [<goal>]]`,
      `where (am I|are we) (going|heading|headed) [to]
        | where are you taking me | what's my destination`,
      `(are we|am I) [nearly|almost|getting] (there|close|near [it]) [yet]
        | [is it] much (further|farther|longer) [to go]
        | (is it|(have I|do I have) [got]) [still] ([very] far|a long way) [still|to go]
        | is it (near|close) | have (I|we) arrived [yet]`,
      '(when|what time) (will|do|would) (I|we) (arrive|(get|be) <goal>)',
      `<ask> [<the>] (eta|arrival time|remaining (distance|time)
          |(distance|time) (left|remaining|to go|to [<the>] destination)|distance)`,
    ],
    whats_next: [
      `[<tell>] what [is|comes|(do|should) I do] (next|coming up|ahead)
        | what (do|should) I do [after (this|that)] | what now | (now|then) what
        | what (is|comes|happens) after (this|that) [turn|crossing]`,
      `(<ask>|(where|when) is|how far [is it] (is|to|until)) [<the>] (next|upcoming)
          (instruction|instructions|direction|directions|turn|crossing)`,
      // Without a question word, it is the command `next_step`.
      `([<tell>] (what|where|when) is|<tell>|how far [is it] (is|to|until))
          [<the>] next step`,
      `(where|when|(which|what) (way|direction)) (do|should) I
          (go|turn|walk|head|be (going|walking|heading)) [next|from here]
        | (do|should) I turn [left|right|left or right] [here|yet]
        | [is it|(do|should) I go] left or right [here|next]
        | (do|should) I (go|keep [on|going|walking]|carry on|continue) straight
          [on|ahead] [here]
        | (did I (miss|pass)|have I (missed|passed)) <the> (turn|turning)
        | (have I (gone|walked)|did I (go|walk)) too far`,
      `which way | where [to] next
        | am I [still] ((going|heading|walking) [in] the right (way|direction)
          |(on|off) [the] [right] (route|track|path|course)
          |on the (right|correct|wrong) (street|road))
        | is this the (right|correct|wrong) (way|street|road)`,
      [
        `(am I|should I be) on the (other|right|correct|wrong) side
            [of the (street|road)]
          | (which|what) side [of the (street|road)] (am I|should I be) on`,
        { value: 'side' },
      ],
      [
        `[is it (safe|ok|clear) to|(should|do|can|when can) I] cross
            [here|the (street|road)]
          | is the (light|signal) (green|red)
          | (is it (safe|clear) to|can I|should I) go`,
        { value: 'crossing' },
      ],
    ],
    describe_crossing: [
      `(describe|tell me about) <thisCrossing> | what's <thisCrossing> like`,
      `what (kind|type|sort) of (crossing|crosswalk) is (this|it|next)
        | what am I crossing`,
      `(does <thisCrossing> have|has <thisCrossing> got) [a|an|any]
          (<crossingFeature>|[traffic] (lights|signals))
        | (is|are) there [a|an|any] <crossingFeature>
          [here|in the middle|to (press|push)|(at|on) <thisCrossing>]`,
      'does it have [a|an] <crossingFeature> | is (it|this) a (busy|main|one way) (road|street)',
      `how many lanes [of traffic] [are there|is it|<mustI> cross|to cross]
        | how (wide|long) is <thisCrossing> | how wide is (the|this) (road|street)`,
      `is (this|it) a (zebra|pelican|puffin|controlled|marked) (crossing|crosswalk)
        | is <thisCrossing> (controlled|signalized|marked)
        | (which|what) (way|side|direction) (does|is) [the] traffic (come|coming)
          [from]`,
    ],
    describe_entrance: [
      `([<tell>] <whereIs>|[<howTo>] find|(which|what) (side|way) is) <entrance> [on|at]
        | <tell> (where|(which|what) side) <entrance> is [on]
        | how do I get (in|inside|into the building)
        | (describe|tell me about) <entrance>
        | are there [any] (steps|stairs) (at|[up] to) <entrance>
        | is <entrance> (on|to) (the|my) (left|right|left or [the] right)`,
    ],
    other_side: [
      `[I'm [walking]|you have [got] me] [on] [the] (other|opposite|wrong|far)
          (side [of the (street|road)]|pavement|sidewalk|footpath)
        | I'm across the (street|road)`,
    ],
    arrived: [
      `<iAm> (here|there|at (<entrance>|(my|the|our) destination))
        | [(I|we) [have]] (arrived|made it|found (it|<entrance>))`,
    ],
    not_arrived: [
      `[<iAm>] not (there|here) [yet]
        | (I|we) haven't arrived [yet] [keep (going|guiding)]
        | this (isn't (it|the [right] (place|building|door))
          |is the wrong (place|building|door))
        | I can't find (it|<entrance>)`,
    ],
  },
  phrases: {
    journey: `navigation | nav | navigating | guidance
      | (guiding|directing|routing) [me]
      | taking me there | [giving [me]] directions | journey | route | trip
      | walk | walking | ride | tracking`,
    entrance: 'the [front|main] (door|entrance|way in)',
    thisCrossing: '(the|this) [next] (crossing|crosswalk)',
    crossingFeature: `[audible|audio|beeping|accessible|pedestrian|walk] signal
      | (audible|audio|accessible|pedestrian|walk) signals
      | [traffic|stop] light | beeper | bleeper | chirp | aps | [push] button
      | (rotating|spinning) cone | [traffic|refuge] island | median
      | tactile [paving] | truncated domes
      | dropped (curb|kerb) | curb (cut|ramp) | (bike|cycle) lane`,
    goal: 'there | [to] (my|the|our) destination',
    stop: `stop | stopping | end | quit | halt | terminate | exit | cease
      | discontinue | put (a stop|an end) to`,
    cancel: `cancel | abort | abandon | scrap | scratch | kill | rescind | revoke
      | call off`,
    /** These mean `stop` only when the journey is their object. */
    finish: `finish | close | leave | clear | delete | drop | ditch | forget [about]
      | (turn|switch|shut) off | give up [on] | no more
      | [that's] enough [of|with]
      | [<iAm>] (done|finished) [with]`,
    activity: `[doing|with|working on]
        (<it>|everything|it all|what (you're|you were) doing
        |what I (asked|said) [for]|[<the>]
        [whole|current|present|last|previous|ongoing|running|active] <task>
        [[that] (you're (doing|running|working on)|I gave you)|in progress|happening
        |at hand]|(the|this|that) [current] job) [altogether|completely]`,
    stopReason: `forget [about] (it|that)
      | that's (all|enough|wrong|not (right|what I (want|wanted|meant)))
      | I made a mistake
      | I know (the|my) way [from here]
      | I can (manage|take it|find it) from here
      | (<iAm> (getting|taking)|I'll (get|take)|<iHave>) (a|an)
        (lift|ride|taxi|cab|uber)
      | <iAm> going with (someone|a friend)
      | (you|we) can | and | so
      | I (don't|no longer) (need|want) (it|that|this) [anymore]
      | I (need|want) something else
      | never mind | nevermind`,
    task: `action | activity | task | command | request | process | program
      | operation | procedure | function | mission | processing | query | search
      | input | thing`,
  },
} satisfies Grammar;
