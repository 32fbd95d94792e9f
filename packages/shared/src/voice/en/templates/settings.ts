import type { Grammar } from '../../types';

export const settings = {
  intents: {
    set_speech_rate: [
      [
        `[<speak>] [<degree>] (faster|quicker|more quickly)
          | speed [it] up [<degree>]
          | [you're|you] [<speak>] [<degree>] too (slow|slowly)
          | (<increase>|faster|speed up) <rate>
          | [<set>] <rate> [<degree>] (up|higher|faster)`,
        { value: 'increase' },
      ],
      [
        `[<speak>] [<degree>] (slower|[more] slowly)
          | [<tooFast>] slow [it] down [<degree>]
          | <tooFast>
          | (decrease|reduce|lower|turn down|slower|slow [down]) <rate>
          | [<set>|slow] <rate> [<degree>] (down|lower|slower)`,
        { value: 'decrease' },
      ],
      '[<set>] <rate> <toValue> {extreme} | [go] {extreme} <rate>',
      [
        `[<set>] <rate> <toValue> (normal|default|one)
          | [<speak> at|[go] back to] [<the>] (normal|regular|default|reset) <rate>
          | <speak> normally`,
        { value: '1' },
      ],
    ],
    set_verbosity: [
      `[<set>] <verbosity> <toValue> {verbosity}
        | [<set>|give me] [to] {verbosity} (<verbosity>|mode)
        | (be|keep it) {verbosity}`,
      [
        `(<increase>|longer|give me more) <verbosity>
          | (say|talk) more | be more detailed`,
        { value: 'increase' },
      ],
      [
        `(<decrease>|shorter|give me (less|fewer)) <verbosity>
          | (say|talk|speak) less | less (talk|talking) | (you talk|you're talking) too much
          | you're too (chatty|wordy)`,
        { value: 'decrease' },
      ],
    ],
    set_units: [
      `[<set>|I prefer|<iWant>] [<distances>] [to|in] {units} [units|system]
          [(instead of|not) (meters|feet|miles|kilometers)]`,
      '(give|tell|say|show|measure) [me] [<distances>] in {units}',
    ],
    set_speech_channel: [
      [
        '(use|<speak> (through|with|using)) <screenReader>',
        { value: 'screenReader' },
      ],
      [
        `(use|<speak> (with|in)) (your|Shoreline's) own voice
          | (stop using|don't use) <screenReader>`,
        { value: 'tts' },
      ],
    ],
    set_voice: [
      [
        '(change|switch) [<the>] [speaking] (voice|voices) | [<set> [to]|try|<speak> (with|in)] [<the>] (next|another|different) voice',
        { value: 'next' },
      ],
      [
        "(<set>|go) [back] [to] [<the>] [phone's] (default|original) voice",
        { value: 'default' },
      ],
    ],
    set_headset: ['{switch} <headset> | [<set>] <headset> {switchState}'],
    set_appearance: [
      `[<enable>|<set> [it]] [to|on|in] [the] {appearance} (mode|theme|appearance) [on]
        | [<set>] [<the>] (theme|appearance) <toValue> {appearance}`,
      ['<disable> dark mode | [turn] dark mode off', { value: 'light' }],
    ],
    set_avoid_stairs: [
      '{switch} <avoidStairs> | [<set>] <avoidStairs> [to] {switchState}',
      [
        '([always] avoid|keep me (off|away from)|never use) <stairs> | <cannotUseStairs>',
        { value: 'on' },
      ],
      [
        `(allow|don't avoid|stop avoiding|I can (use|take)) <stairs>
          | <stairs> are (fine|ok)`,
        { value: 'off' },
      ],
    ],
    set_prefer_signals: [
      '{switch} <preferSignals> | [<set>] <preferSignals> [to] {switchState}',
      ['[I] prefer <signals>', { value: 'on' }],
      ["(don't prefer|stop preferring) <signals>", { value: 'off' }],
    ],
    set_walking_pace: [
      `[<set>] [<the>] (walking (pace|speed)|pace) <toValue> {pace}
        | I walk [very|pretty|fairly] {pace} | I'm a {pace} walker`,
    ],
  },
  phrases: {
    set: 'set | change | switch | make | put | keep | turn | use | adjust',
    toValue: '[back] [to|at|on|as] [the]',
    enable:
      '(turn|switch|put) on | enable | activate | start | begin | resume | use',
    disable: `(turn|switch|shut) off | disable | deactivate | stop | end | quit
      | exit | cancel | pause`,
    increase: 'increase | raise | boost | turn up | more | higher',
    decrease: 'decrease | reduce | lower | turn down | less | fewer',
    degree: 'a [little] (bit|little|lot) | much | even | way | far',

    speak: '(speak|speaking|talk|talking|read) [to me]',
    tooFast: "[you're|you] [<speak>] [<degree>] too (fast|quickly) [for me]",
    rate: `[the (speed|rate) of] [<the>] (speech|speaking|talking|voice)
        [rate|speed]
      | [<the>] speed`,
    verbosity: `[<the>] (verbosity|announcements|instructions|(detail|details) [level])`,
    distances: '[<the>] (units|distance|distances)',
    screenReader:
      '[<the>] (screen reader|voiceover|voice over|talkback|talk back)',
    headset:
      '[<the>] (headset|headphone|headphones|earbud|media) (button|buttons|control|controls)',
    stairs: '[the] (stairs|steps|staircases)',
    cannotUseStairs: `I (can't|don't) (use|do|take|want|manage|climb|handle) <stairs>
      | I (struggle|have trouble|am (not|no) good) with <stairs>`,
    avoidStairs: '[<the>] avoid stairs [setting|option]',
    preferSignals: '[<the>] prefer signals [setting|option]',
    signals: '[crossings with] [audible|traffic] (signals|lights)',
  },
  slots: {
    switch: [
      ['<enable>', { value: 'on' }],
      ['<disable>', { value: 'off' }],
    ],
    switchState: [
      ['[back] on', { value: 'on' }],
      ['off', { value: 'off' }],
    ],
    extreme: [
      [
        'max | maximum | full | high | highest | strongest | fastest | double',
        { value: 'maximum' },
      ],
      [
        'min | minimum | low | lowest | weakest | slowest | half',
        { value: 'minimum' },
      ],
    ],
    verbosity: [
      ['brief | short | low | minimal', { value: 'brief' }],
      ['normal | medium | standard', { value: 'normal' }],
      ['detailed | verbose | high | full', { value: 'detailed' }],
    ],
    units: [
      ['metric | meters | kilometers', { value: 'metric' }],
      ['imperial | feet [and miles] | miles | yards', { value: 'imperial' }],
    ],
    appearance: [
      ['dark | night', { value: 'dark' }],
      ['light | day', { value: 'light' }],
      ['system | automatic', { value: 'system' }],
    ],
    pace: [
      ['slow | slowly', { value: 'slow' }],
      ['normal | medium | average', { value: 'normal' }],
      ['fast | quick | brisk', { value: 'fast' }],
    ],
  },
} satisfies Grammar;
