import type { Grammar } from '../../types';

export const replies: Grammar = {
  intents: {
    yes: [
      '<agreement> (<agreement>|<acknowledgement>)*',
      ['<acknowledgement> <acknowledgement>*', { value: 'acknowledgement' }],
    ],
    no: ['<refusal> <refusal>*', "[I] don't [(want|need) to] <routeRequest>"],
  },
  phrases: {
    acknowledgement: `ok | all right | fine | good | great | cool | got it
      | lovely | brilliant | awesome | understood`,
    agreement: `yes [sir|please|I (am|do|would)|it is]
      | yeah | yep | yup | yea | aye | uh huh | mm hmm | mhm | righto | okey dokey | sure [thing] | for sure
      | indeed | absolutely | definitely | certainly | of course | by all means
      | exactly | perfect | agreed | I agree | confirm | confirmed | why not
      | [please] do [it|that|so] | let's do (it|that|this)
      | go (ahead|for it|on then) | I'm sure | you (bet|got it)
      | [that] sounds (good|great|fine|perfect|right|ok|like a plan) [to me]
      | (fine|ok) (by|with) me | (may|might) as well | if you would
      | [that|it] works [for me] | that'll (do|work) | I'd (like|love) that
      | <verdict> (<correct>|fine|good|great|perfect|ok|it|the one|what I want
        |[a] yes)
      | <correct> | (that|this) one | I (think|guess|suppose) so`,
    correct: `[very|totally|absolutely|definitely]
        (true|right|correct|accurate|affirmative)`,
    verdict:
      "(that|it) (is|was|seems|would be|will be) | you're | the answer is",
    refusal: `no [way|need|thanks|thank you]
      | nope | nah | naw | nay | negative | neither [of them]
      | none [of (them|those|these)]
      | not (yet|now|right now|today|really|at all|that [one]|this one|true)
      | (definitely|absolutely|certainly|better|I'd rather|I think) not
      | [<verdict>] [completely|totally|definitely]
        (wrong|false|incorrect|inaccurate)
      | [that's the] wrong (one|place)
      | <verdict> ([a] no|not (<correct>|it|the (one|case)
        |what I (want|wanted|said|meant)))
      | I don't think so | I'll pass | maybe later
      | (no|nah) [thanks] (I'm|it's|that's) (good|fine|ok|all right)
      | [no] don't bother | [no] not that (place|stop)
      | no leave it
      | [I] don't [want to]
        [(stop|end|cancel|start|delete|replace|do) [<it>|[<the>] <journey>]]
      | keep it`,
  },
};
