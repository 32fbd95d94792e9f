// The frame of every sentence, and the phrases that several intents use.

import type { Grammar } from '../../types';
import { readDictation, readNumber } from '../text/slotReaders';

export const sentence: Grammar = {
  phrases: {
    sentence: '<opening>~ {command} <closing>~',
    nameReply: `<opening>~ [<nameIntroduction>] [to|at] <place> <routeQualifier>*
        <closing>~`,
    nameIntroduction: `[<iAm>|I'll [be]] (go|going|get|head|heading|headed
        |traveling|riding|get off|getting off)
      | it's | that's | my stop is | I (said|mean|meant|want) | make it
      | (what|how) about | try`,

    opening: '<interjection> | <politeRequest> | <intention> | <circumstance>',
    interjection: `hey | hi | hello
      | good (morning|afternoon|evening)
      | ok | all right | right | um | uh | er | oh | ah | hmm | oops | well | so
      | and | but | then | now | actually | just | quick [question] | quickly
      | kindly | please | maybe | also | [I'm] sorry | excuse me | pardon [me]
      | yes | yeah | sure | no | nope | great | wait | (hold|hang) on
      | never mind | nevermind | on second thought | I [have] changed my mind
      | thanks | thank you | that was a mistake | <assistantName>
      | erm | ugh | damn [it] | darn [it] | blast | dear | (oh|my|thank) god | phew
      | listen | anyway | yep | nah | lovely | brilliant | you know [what]
      | yo | whoa | wow | cool | eh | dude | come on | honestly | seriously
      | hurry [up] | righto | grand | fine | good | basically | perhaps | I (said|mean)`,
    assistantName:
      'shoreline | [voice] assistant | ai | computer | siri | alexa | (hey|ok) google',
    politeRequest: `(can|could|would|will|may) you
        [mind|be able to|be so kind as to]
      | do you (mind|think you (can|could))
      | are you able to
      | (is it|would it be) possible [for you] to
      | is there (a|any) way (to|I can|you can|you could)
      | (<iWant>|I'm going to need|(can|could) I (get|ask)|I like) [for] you [to]
      | I'd (like|love|appreciate) it if you [would|could]
      | I (was|am) wondering [if you (can|could)]
      | I wonder [if you (can|could)]
      | (can|could|may|shall) (I|we)
      | [<iWant> [some]] (help|assist) [me] [with|in]
      | go ahead and | try (to|and) | let's
      | you (can|may|should|must|need to|have to)`,
    intention: `(<iWant>|<iHave>|I (wish|ought|like)|have
        |(<iAm>|I was) (trying|hoping|looking|ready|planning|supposed)|trying) to
      | (I|we) (must|should|can|shall) | I'd (rather|better|prefer to) | I (think|guess)
      | [it's] time to`,
    circumstance: `<iAm> [a (bit|little)|so|very|totally|completely]
        (lost|tired|blind|confused|[running] late|in a (hurry|rush)
        |new (here|in town|to (the|this) area)|hungry|starving|thirsty
        |done here)
      | I was distracted | (I|we) have been waiting [for] (ages|a while|forever)
      | (it's|it was) [too|very|so|getting] (late|loud|noisy|dark|cold|raining)
        [[in|out] here]`,
    courtesy: `please | thanks [a lot] | thank you [(very|so) much|kindly] | cheers
      | ta | mate | buddy | dear | love | man | dude | bro | sir`,
    closing: `<courtesy> | or (not|no|what|something) | already | [real] quick | hurry [up] | so | eh
      | for (me|us) | [right|for] now | (right|straight) away | immediately
      | at once | asap
      | as (soon|fast|quickly) as (possible|you can)
      | quickly | urgently | exactly | currently
      | (at|right) (the|this) (moment|time|minute)
      | instead | then | ok | shoreline | ai | actually | anyway | though
      | sorry | roughly | from now on | after all
      | by any chance | I (think|guess) | <iAm> (fine|ok|all right) now
      | if (you (can|could|would|don't mind)|I may|possible|that's (ok|all right))
      | (will|would|can|could) you [help [me]|tell me]
      | do you know | I [have] changed my mind | [<because>] <circumstance>
      | <because> {remark}`,
    because: 'because | cause | cos | cuz',
    /** `_` matches none of these, so that no suggestion reverses a request. */
    negation: 'not | never | without | except | avoiding | other than',

    iAm: "I'm | we're",
    iHave: '(I|we) (have|have got|got)',
    iWant: `[I|we] (want|need|(would|should) (like|love)) | (I|we) (wanted|require)
      | I'm (needing|wanting|in need of)`,
    tell: `(tell|show|give|read|get|find|telling|showing|giving|finding|remind)
        [me|us]
      | [<helpMeTo>] ((find|figure|work) out|know)
      | let me (know|see|hear|have)
      | see | hear | have | list | display | check | provide [me] [with]
      | (bring|pull|look) up | <iWant> | do you (know|have)
      | do you happen to know | any idea`,
    helpMeTo: '(help|assist) me to',
    ask: "[<tell>] [what's|what are|which is]",
    the: 'the | my | this | that | a | an | our | your',
    it: 'it | (this|that) [one]',
    shortTime: `(a|one) (moment|minute|second|sec|mo|tick|bit|while)
      | a (few|couple of) (minutes|seconds)`,
    choose: `[I|I'll|we'll] (choose|pick|select|take|use|try|have|do|go (with|for))
      | <iWant> | I (like|prefer|said|mean|meant) | (give|show) me | switch to
      | (what|how) about`,

    smallNumber: /^\d{1,2}$/,
    ordinalNumber: /^\d{1,2}(st|nd|rd|th)$/,
    listItem: `[the] {ordinal} [one|option|result|place|choice]
        [you (said|mentioned|read)|(on|in) the list]
      | (number|option|choice) {position}`,
  },
  slots: {
    remark: [['...', text => ({ remark: readDictation(text) })]],
    /** No handler can exclude a line, a mode or a place: "not by bus". */
    exclusion: [
      [
        `[but|and] [do|that's] <negation> [take|taking|use|using|near] <minor>~
          (<anyVehicle>|...)`,
        text => ({ remark: readDictation(text) }),
      ],
    ],
    ordinal: [
      ['<ordinalNumber>', text => ({ ordinal: readNumber(text) })],
      ['top', { ordinal: 1 }],
      ['last | final | bottom', { ordinal: -1 }],
    ],
    position: [['<smallNumber>', text => ({ ordinal: readNumber(text) })]],
  },
};
