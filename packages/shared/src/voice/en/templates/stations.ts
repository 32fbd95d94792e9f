import type { Grammar } from '../../types';

export const stations = {
  intents: {
    next_step: [
      `[(go|move) [on] to the] next step
        | [<iAm>] (done|finished) [with] (this|that|the) step
        | step done`,
    ],
    previous_step: [
      `[go] back (a|one) step | [one] step back
        | (go [back]|back|return) to [the] ((previous|last) step|step before)
        | previous [step]`,
      [
        `(go back|back|return) to [the] station steps
          | <iAm> still (inside|(in|inside) the station)`,
        { value: 'station' },
      ],
    ],
    end_station_steps: [
      '(skip|end) [the] (station|remaining) (steps|directions|instructions)',
      [
        '(<iAm> (on|at)|(I|we) [have] (found|reached)) (the|my|our) platform',
        { value: 'platform' },
      ],
      [
        `<iAm> (outside [the station]|out [of the station]|on the street|at street level)
          | (I|we) [have] (left|exited|(come|got) out of) the station`,
        { value: 'exit' },
      ],
    ],
    describe_stop: [
      `(describe|tell me about) <thisStop> | what's <thisStop> like`,
      '<howTo> (find|recognize) (this|the|my) [actual|exact] stop',
      `is there [a] <stopEquipment> (at|by) <thisStop>
        | does <thisStop> have [a] <stopEquipment>`,
      `<ask> [<the>] stop (code|number) | where's <thisStop> (pole|sign)`,
      `(where|(which|what) (way|side|direction)) (does|will) (the|my) bus come from
        | (which|what) side of the (street|road) is <thisStop> [on]`,
    ],
  },
  phrases: {
    thisStop: '(this|the|my) [bus|tram] stop',
    stopEquipment: 'shelter | bench | seat | pole | tactile paving',
  },
} satisfies Grammar;
