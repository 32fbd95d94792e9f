import type { Grammar } from '../../types';

export const dialogue: Grammar = {
  intents: {
    dismiss: [
      `(stop|quit|cease|no more|refrain from) (talking|speaking|reading|listening)
          [to me|for <shortTime>]`,
      "don't (talk|speak|say) [anymore|any further|anything [else]]",
      `(never mind|nevermind) [<it>]
        | (forget [about]|disregard|ignore|drop|leave)
          (<it>|everything|what I (said|asked|told you [to do])) <stopReason>~
        | nothing
        | (that's|that'll be|that would be) all
        | that's it [thanks] (bye|goodbye)
        | [that's] enough | bye | goodbye | go away | [I'm] done | thanks
        | thank you [very much]`,
      `[I (wasn't|am not)|not] (talking|speaking) to you
        | I was (talking|speaking) to (someone else|(my|the) dog)
        | I (pressed|hit) (it|that|the button) by (mistake|accident)
        | I didn't mean to press (it|that|the button)`,
      '(close|dismiss) [[the] [voice] assistant|voice|<it>]',
      [
        `([be|keep|stay|go] (quiet|silent)|silence|hush|shush|shh|shut up|mute)
            [for <shortTime>]`,
        { value: 'quiet' },
      ],
    ],
    help: [
      `help [me [out]] [here] | I don't know what to (say|ask)
        | I need [some] help | how does (this|it) work
        | how do I use (this|you) [app]`,
      `[<tell>] what [else] ((can|do|should) (I|you)|(I|you) can) (say|ask [you])
        | [<tell>] what [else] (can (I|you)|(I|you) can) do`,
      '<ask> [<the>] [voice] commands',
      `what [(kind|kinds|sort|sorts) of] (things|questions|commands)
          (can (I|you) (do|say|use|ask [you])|do you (know|understand))
        | what can you help [me] with`,
    ],
    choose: [
      '[<choose>] (<listItem> | {routeItem} | {position} | {nearestItem})',
      `(<listItem> is|[the] {ordinal} one's) (fine|good|ok)`,
      // A recognizer has no context for a single number word.
      ['won', { ordinal: 1 }],
      ['[number|option] to', { ordinal: 2 }],
    ],
    next_result: [
      `[(what|how) about|when's|what's] [the] (one|bus|train|tram|ferry|departure)
          after [<it>]`,
      `[(what|how) about|when's|is there|<tell>] [the|a|an]
          (next|following|later|another|other|different) one`,
      `(keep going|carry on|continue|go on) [with|down] the list | keep reading
        | <tell> ((some|a few) more|the (rest|others) [of (them|the list)])`,
      ['next', { value: 'next' }],
      `after that | later
        | (what|anything|where) else [is there|have you got|do you have]
        | any others | another
        | [<tell>|[[have you] got|are there] any] more [results|options|places|stops]`,
    ],
    /** Qualifiers alone change the previous request: "what about tomorrow". */
    refine: [
      `[(what|how) about|make it|what if I|I (mean|meant|said)]
          ({departure} {time} <when>*|{fullTime} <when>*|<when> <when>*
          |from [the] {origin}|near <center>
          |[one that's|which [one|ones|of (them|those)] (is|are)] {isOpenNow})`,
      [
        '[(what|how) about|make it|route|routes] from <userLocation> [{now}]',
        { origin: 'here' },
      ],
      '([(what|how) about|what if I] (leave|leaving)|(what|how) about) {now}',
    ],
  },
  slots: { now: [['[right] now', { delayMinutes: 0, isArrivalTime: false }]] },
};
