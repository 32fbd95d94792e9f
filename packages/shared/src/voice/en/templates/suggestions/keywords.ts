// The frame and the word classes of suggestions, which apply when no sentence matches.
// The suggestion that leaves the fewest other words wins, and the assistant asks about it.

import type { Grammar } from '../../../types';

/** Another intent's sentence is also a fragment of ordinary talk: "no", "at 5", "cancel it". */
const QUOTABLE_INTENTS = `next_departure where_am_i spell
  subscription_status read_steps resume
  whats_next other_side describe_entrance describe_crossing
  describe_intersection next_intersection arrived not_arrived other_direction
  list_lines stops_left describe_ride not_on_board later_vehicle got_off
  missed_ride describe_stop next_step previous_step end_station_steps
  list_saved_places list_recent_places undo pair_cane unpair_cane
  test_vibration set_cane_strength set_cane_sensitivity set_cane_standby
  set_explore set_explore_categories set_speech_rate set_verbosity
  set_speech_channel set_voice set_headset set_appearance set_avoid_stairs
  set_prefer_signals set_walking_pace`.split(/\s+/);

export const keywords: Grammar = {
  suggestions: {
    '{quotedCommand}': '# <opening>~ {quotedCommand} <end>',

    Repeat: `<start> (repeat|repeated|pardon|come again|once more|one more time
        |one time more) [the same] <end>
      | (<say>|<wh>|hear|try) <minor>~ again [slowly|slower] <end>
      | <not> <minor>~ (hear|heard|catch|caught|listen|listening|understand
        |understood) ([a word|anything|properly|clearly|good] <end>|[you] over)
      | <not> (get|follow) (that|any of (that|it)|a word)
      | (did you say|you [just] said|you were saying|what was (that|it)
        |missed (that|what|the [street] (name|number|instruction|end)))
        [left or right] <closing>~ #
      | (<wh>|<say>|missed|<not> (hear|catch|get)) & (last|first) (bit|part|thing) <end>
      | <start> start over <end>
      | (zoned|tuned|spaced|drowned [you|it]) out | you (cut out|broke up)`,
    'Spell that': `(spell|spelled|spelt|spelling|letter by letter|letters)
        <minor>~ [name|word|<street>|place|stop]* <end>
      | how & (write|written) <end>`,
    'Stop talking': `<start> ([be|keep] quiet|shut (up|it)|hush|shush|shh|silence
        |zip it|pipe down|never mind|nevermind|forget (it|I (asked|said))
        |doesn't matter|leave me alone|goodbye|bye) <end>
      | (<off>|enough) (talking|speaking|yapping|chatter|chattering|listening)
      | <not> (want|need) you to (talk|speak) [anymore] <end>
      | <not> (talking|speaking) to you | (talk|speak) to you later
      | (pressed|hit|press|tapped) & (accident|accidentally|mistake)`,
    'What can I say?': `commands <end> | help & (the|this) <app> <end> | (need|give|some|any) & examples <end>
      | (what|which) [(kind|sort|kinds|sorts) of] [things|stuff|words|questions]
        <minor>~ [supposed to|allowed to|meant to|able to] (say|ask|saying|asking) <end>
      | what [else|all|things|stuff] <minor>~ you [can] [able to]
        (do|capable of|help|understand) <end>
      | how <minor>~ (use|work|operate|talk to) (this|it|you|the <app>) [<app>] <end>
      | how <minor>~ (this [<app>]|the <app>|you) (work|works) <end>`,
    'The {quotedOrdinal} one': `<start> [<choose>] the {quotedOrdinal} [one|option]
        [(sounds|seems|looks|is) (best|better|good|fine|right|nice)|works] <end>
      | <start> {quotedOrdinal} (one|one'll|option) <end>`,
    'And the one after?': `(what|anything|where|something) else <end>
      | <start> [read|show] <minor>~ (more [choices|options]|others|other ones
        |more after (that|this)|another [one]|the rest|the next [few]|next (one|option)|skip (that|this) one|not those|is that all) <end>
      | (what|one|<vehicle>) & after (it|that|this) [one] <end>
      | (more|other|further|next) (results|ones|places|suggestions|result)
      | (later|following) (one|<vehicle>|departure) <end>`,
    'Open the {quotedScreen} screen': `(<open>|pull up|get me to|launch|see)
        <minor>~ {quotedScreen} <end>
      | {quotedScreen} & (screen|page|tab|menu|section) <end>
      | (screen|page|tab|menu|section) <minor>~ {quotedScreen} <end>`,
    'Open the home screen': '(home|main|start) (screen|page|menu)',
    'What is my subscription status?': `my [free] (subscription|trial)
      | <start> (subscription|subscribed|free trial) <end>
      | (trial|plan|membership|premium) & (renew|renews|expire|expires|expired
        |(run|runs) out|left|ends|active)
      | (paying|charged|billed|pay) & (this|the) app`,
  },
  phrases: {
    keywords: `<otherWords> {suggestion} (<minor>|_|<negation>)~
      | <gap> {topic} <minor>~ | <minor>~ {topic} <gap>
      | <minor>~ _ <minor>~ {topic} <minor>~ _ <minor>~`,
    /** Before keywords, a negation is omitted only with the whole of its clause. */
    otherWords: `(<minor> | _
      | # (<minor>|_)* <negation> (<minor>|_|<negation>)* (<minor>|_) #)~`,
    /** Qualifiers that other words separate from their request. */
    before: '# <opening>~ {leadingQualifiers} <otherWords>',
    after: '[_] (up|in|out|by|along|<opening>)~ {trailingQualifiers}',
    /** None has free text, which would turn any "to ..." into a place. */
    detachedQualifier: `<when> | {compassDirection} bound | from [the] @
      | {stepFree} | by {travelMode}`,
    /** What can separate the parts of `a & b`. */
    gap: '<minor>~ [_ <minor>~ [_ <minor>~]]',
    /** Only minor words precede the keywords in their clause, or follow them. */
    start: '# <minor>~',
    end: '<minor>~ #',
    /** `#` matches before these words. */
    clauseOpener: `I | we | <wh> | so | but | and | or | <because> | if | since
      | while | just | please | then | let's | (it|that|there|this) (is|was)
      | you (are|can|may|have|keep) | (can|could|would|will|did|do) (you|I|we)
      | (is|are) (there|it|this|that) | am I | are we
      | (take|walk|guide|get|give|tell|show) me | (say|repeat|spell|put|make) (it|that)
      | cancel | skip
      | (<stop>|<cancel>|call|use|switch|change|save|delete|undo) (<the>|it)
      | (<stop>|<cancel>) <guidance> | pause | resume | continue | keep (going|guiding)
      | (my|the) (_ (is|was|has|are)|<contractedNoun>)`,
    /** "Friend's", without its apostrophe. */
    contractedNoun: /^[a-z]{2,}[^s]s$/,
    /** Words that name no topic. "Not sure" introduces a question, and negates no request. */
    minor: `<the> | these | those | some | any | all | I | me | we | us | you | it
      | myself | one | there | here | thing | stuff | something
      | am | is | are | was | be | been | do | does | did | have | has | had
      | can | could | will | would | shall | should | may | might | must
      | to | of | for | on | in | at | with | by | from | about | into | up | out
      | and | or | but | so | if | as | <wh> | want | need | like | get | got
      | give | tell | let | make | know | think | still | yet | already | again
      | really | very | even | ever | exactly | quite | rather | kinda | bit
      | little | literally | back | over | go | going | see | put | seem
      | supposed | only | once | not (sure|know) | <interjection> | <courtesy>`,

    wh: 'what | which | where | when | how',
    not: "not | no | never | needn't | shan't | ain't | no (more|longer)",
    on: `(turn|switch|put) [it] [back] on | on | enable | activate | start | begin
      | use | allow | keep`,
    off: `(turn|switch|shut) [it] off | off | disable | deactivate | stop | quit
      | end | cancel | kill | mute | no more | enough | <not> [need|want]`,
    more: 'more | increase | raise | boost | higher | up | max | crank | bump',
    less: 'less | fewer | decrease | reduce | lower | down | cut',
    tooMuch: 'too [much] | so | very | overly',
    question: `<wh> | describe | explain | tell | about | (is|are) there | any
      | (is|does|has) (it|this|that|the) | have | has | got | details | info
      | information`,
    app: 'app | application | thing | assistant',
    street: 'street | streets | road | roads | avenue | lane',
    vehicle: `bus | buses | train | trains | tram | trams | subway | metro | tube
      | trolley | streetcar | ferry | boat | coach | shuttle | vehicle`,
    station: 'stop | station',
  },
  slots: {
    quotedCommand: QUOTABLE_INTENTS.map(intent => `{intent.${intent}}`),
    leadingQualifiers: ['<detachedQualifier> <detachedQualifier>*'],
    trailingQualifiers: ['<detachedQualifier> <detachedQualifier>*'],
    quotedOrdinal: ['{ordinal}'],
    quotedScreen: ['{screen}'],
  },
};
