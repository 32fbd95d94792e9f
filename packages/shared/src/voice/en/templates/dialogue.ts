import type { Grammar } from '../../types';
import { readName } from '../text/slotReaders';

export const dialogue = {
  intents: {
    dismiss: [
      `(stop|quit|cease|no more|refrain from) (talking|speaking|speech|reading|listening)
          [to me|for <shortTime>]`,
      "don't (talk|speak|say) [anymore|any further|anything [else]]",
      `(never mind|nevermind) [<it>]
        | (forget [about]|don't worry about|disregard|ignore|drop|leave)
          (<it>|everything|what I (said|asked|told you [to do])) <stopReason>~
        | nothing
        | (that's|that'll be|that would be) (all|everything) | I'm all set
        | that's it [thanks] (bye|goodbye)
        | [that's] enough | bye | goodbye | go away | go to sleep
        | shut down | (shut|switch) off | [I'm] done | thanks
        | thank you [very much]`,
      `[I (wasn't|am not)|not] (talking|speaking) to you
        | I was (talking|speaking) to (someone else|(my|the) <anyWord>)
        | I (pressed|hit) (it|that|the button) by (mistake|accident)
        | I didn't mean to press (it|that|the button)`,
      '(close|dismiss) [[the] [voice] assistant|voice|<it>]',
      [
        `([be|keep|stay|go] (quiet|silent)|silence|hush|shush|<shh>|shut up|mute)
            [[for] <shortTime>]`,
        { value: 'quiet' },
      ],
    ],
    help: [
      `[voice] help [me [out]] [here] | I don't know what to (say|ask)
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
      `(<listItem> (is|sounds)|[the] {ordinal} one's) (fine|good|ok)`,
      '[<choose>] the one (on|at|in|[going] to) [the] {newName}',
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
      'next (item|result|option|place)',
      ['next', { value: 'next' }],
      `after that | later
        | (what|anything|where) else [<aroundUser>|is there|have you got|do you have]
        | any others | another
        | [<tell>|[[have you] got|are there] any] more [results|options|places|stops]`,
    ],
    /** Qualifiers alone change the previous request: "what about tomorrow". */
    refine: [
      `[<reconsider>|I (mean|meant|said)]
          ({departure} {time} <when>*|{fullTime} <when>*|<when> <when>*
          |[leave|leaving|starting] from [the] {origin}|near <center>
          |[one that's|which [one|ones|of (them|those)] (is|are)] {isOpenNow})`,
      [
        '[<reconsider>|route|routes] from <userLocation> [{now}]',
        { origin: 'here' },
      ],
      '([<reconsider>] (leave|leaving|left)|(what|how) about) {now}',
      '((what|how) about|I meant) [the|a|an] {newName}',
      [
        '(anything|something|somewhere|one) (closer|nearer)',
        { isNearest: true },
      ],
    ],
  },
  phrases: {
    shh: /^s+h+$/,
    reconsider: `(what|how) about | what if (I|we) | try | (make|change) (it|that) [to]
      | [the] same [thing|search|route|trip] [but]`,
  },
  slots: {
    newName: [['<category> | ...', text => ({ destination: readName(text) })]],
    now: [['[right] now', { delayMinutes: 0, isArrivalTime: false }]],
  },
} satisfies Grammar;
