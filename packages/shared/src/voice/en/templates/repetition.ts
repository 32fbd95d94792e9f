import type { Grammar } from '../../types';

export const repetition = {
  intents: {
    repeat: [
      '<repeatWord>~ <repeatCue> <repeatWord>~',
      `what | huh | eh | (say|you) what | what's that | [I] beg [your] pardon
        | pardon [me] | [I'm] sorry | excuse me | yes or no`,
      [
        `(repeat|what was|<say> [me]) [<the>] (last|previous|current)
            <instruction> [again]
          | [<the>] ((last|current) <instruction>
            |previous (instruction|instructions|direction|directions|turn))
            [again]
          | (repeat|what was) [<the>] <instruction> [again]
          | <say> [me] <the> <instruction> again`,
        { value: 'instruction' },
      ],
    ],
    spell: [
      `[how do (you|I)] spell [out]
          [<it>|the (name|street|stop|place) [name]|<listItem>] [out]`,
      `how's (that|it) (spelled|spelt|written)
        | what's the spelling [of (that|it)]`,
    ],
  },
  phrases: {
    say: `say | saying | said | tell | telling | told | read | state
      | go (over|through) | give | run | explain | mention | mentioned | ask
      | speak`,
    instruction:
      'instruction | instructions | direction | directions | turn | step',
    repeatCue: `repeat | repeated | repeating | replay | restate | reiterate
      | rephrase | rewind | {louder} | [once] again | once more
      | (one more|another|a second) time
      | <say> [me] (that|it) (over|back)
      | <say> [me] <the> (last|previous) | last (announcement|message|answer)
      | you [last] (say|said|mention|ask|asked|told me)
      | did you tell me
      | (you were|were you) (saying|talking about)
      | not [able to] (hear|catch|understand|make [that|it] out
        |(get|follow) (you|that|it|what)|listening|paying attention)
      | missed (that|what|the last)
      | go [back] over (that|it) | lost you [there]
      | play (that|it) (again|back)
      | what was (that|said|the (last|question)|your (last|answer|response|reply))`,
    /** Any other word names something else: "repeat this song". */
    repeatWord: `<repeatCue> | <say> | <opening> | <the> | <instruction> | I | me
      | you | yourself | it | what | one | all | is | was | am | be | do | did
      | can | could | have | need | want | would like | to | of | for | by | with
      | over | back | last | previous | latest | first | whole | thing | part
      | bit | word | words | sentence | utterance | statement | phrase | message | answer
      | response | reply | comment | question | announcement | information | name
      | street | address | number | distance | list | options | time | before
      | earlier | <shortTime> ago | little | know | hear | heard | forgot
      | remind | come | clearly | properly | spoken | get | more | now | loud
      | huh | eh | go | too (fast|quiet) | try | spoke | things`,
  },
  slots: { louder: [['louder | speak up', { value: 'louder' }]] },
} satisfies Grammar;
