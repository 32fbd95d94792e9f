import type { Grammar } from '../../types';

export const replies = {
  intents: {
    yes: [
      '<agreement> (<agreement>|<acknowledgement>|go on)*',
      ['<acknowledgement> <acknowledgement>*', { value: 'acknowledgement' }],
    ],
    no: ['<refusal> <refusal>*', "[I] don't [(want|need) to] <routeRequest>"],
  },
  phrases: {
    acknowledgement: `ok | all right | fine | good | great | cool | got it
      | lovely | brilliant | awesome | grand | understood`,
    agreement: `(yes|yeah) [please|I (am|do|would|want [to])|it is|you are]
      | I do | ya | yeh | roger [that] | spot on | yep | yup | yea | aye | uh huh | mm hmm | mhm | righto | okey dokey | sure [thing] | for sure
      | indeed | absolutely | definitely | certainly | of course | by all means
      | exactly | totally | perfect | agreed | I agree | proceed | confirm | confirmed | why not
      | [please] do [it|that|so] | let's do (it|that|this)
      | go (ahead|for it|on then) | I'm sure | you (bet|got it)
      | [that] sounds (good|great|fine|perfect|right|ok|like a plan) [to me]
      | (fine|ok) (by|with) me | (may|might) as well | if you would
      | [that|it] works [for me] | that'll (do|work) | I'd (like|love) that
      | <verdict> (<correct>|<acknowledgement>|perfect|it|the one
        |what I (want|wanted|said|meant)|[a] [definite] yes)
      | <correct> | (that|this) one | I (think|guess|suppose) so`,
    emphasis:
      'very | totally | completely | absolutely | [most] definitely | indeed',
    correct: `[<emphasis>]
        (true|right|correct|accurate|affirmative)`,
    verdict: `[I (believe|know)] ([that|it|this|what you said|<the> (answer|response|statement
        |information)] (is|was|seems|would be|will be)|you're)
      | I (would|must|have to) say`,
    refusal: `no [way|go|need|thanks|thank you [very much]]
      | nope | nah | naw | nay | negative | neither [of them]
      | none [of (them|those|these)]
      | not (yet|now|right now|at the moment|today|really|needed|required|necessary|at all|that [one]|this one|true)
      | (definitely|absolutely|certainly|better|I'd (rather|prefer)|I think) not
      | [<verdict>] [<emphasis>]
        (wrong|false|incorrect|inaccurate|untrue|invalid)
      | [that's the] wrong (one|place)
      | <verdict> ([a] no|not (<correct>|<it>|the (one|case)
        |what I (want|wanted|said|meant|asked [for])))
      | I don't (think|believe) so | I didn't (mean|want|ask for) that | I'll pass | maybe later
      | (no|nah) [thanks] (I'm|it's|that's) (good|fine|ok|all right)
      | [no] don't bother | [no] not that (place|stop)
      | no leave it
      | ([I] don't [want [to]]|no need to)
        [(stop|end|cancel|start|delete|replace|do|want) [<it>|[<the>] <journey>]]
      | keep it`,
  },
} satisfies Grammar;
