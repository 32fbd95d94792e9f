import type { Grammar } from '../../types';
import { readName } from '../text/slotReaders';

export const cane = {
  intents: {
    cane_status: [
      `(<ask>|how's) [<cane>|<the>] (battery|charge) [level|status|life]
          [(of|on|in) <cane>] [at|like]`,
      "<ask> (<cane> status|the status of <cane>) | (how's|check) <cane> [doing]",
      `how much (battery|charge|power)
          [is [there]|do I have|(does|has) <cane> (have|got)] [left]
          [(in|on) <cane>]`,
      'is <cane> [still] (connected|paired|charged|on|working|battery (low|ok))',
      `does <cane> need (charging|a charge|to be charged)
        | do I need to charge <cane>`,
    ],
    pair_cane: [
      `(pair|pear|connect|reconnect|link [up]|(set|hook) up|find|(scan|search|look) for)
          [to|with] <cane>`,
    ],
    unpair_cane: [
      '(unpair|un-pair|disconnect|forget|remove) [from] <cane> | unpair',
    ],
    test_vibration: [
      `(test|try) <strength> | (vibrate|buzz) <cane> | make <cane> (vibrate|buzz)
        | vibration test`,
    ],
    set_cane_strength: [
      '[<set>] <strength> <toValue> ([level|strength] {level} | {extreme})',
      [
        `(<increase>|stronger|harder) <strength>
          | [<set>] <strength> [<degree>] (up|higher|stronger|harder) [<degree>]
          | I (can't|can (barely|hardly)) feel <strength> [vibrate|buzz]
          | <strength> (is|are) [<degree>] too (weak|faint|soft|gentle)
          | [make <cane>] vibrate (more|harder|stronger)`,
        { value: 'increase' },
      ],
      [
        `(<decrease>|weaker|softer|gentler) <strength>
          | [<set>] <strength> [<degree>] (down|lower|weaker|softer|gentler)
            [<degree>]
          | <strength> (is|are) [<degree>] too (strong|hard|intense)
          | [make <cane>] vibrate (less|softer)`,
        { value: 'decrease' },
      ],
    ],
    set_cane_sensitivity: [
      '[<set>] <sensitivity> <toValue> {range}',
      [
        `(<increase>|longer) <sensitivity>
          | [<set>] <sensitivity> [<degree>] (up|higher|longer)
          | [<set> <cane>] more sensitive`,
        { value: 'increase' },
      ],
      [
        `(<decrease>|shorter) <sensitivity>
          | [<set>] <sensitivity> [<degree>] (down|lower|shorter)
          | [<set> <cane>] less sensitive`,
        { value: 'decrease' },
      ],
    ],
    set_cane_standby: ['{switch} <standby> | [<set>] <standby> {switchState}'],
  },
  phrases: {
    cane: '[<the>] [new|old|smart|white] (cane|stick)',
    strength: `[<the>] ([cane] (vibration|vibrations|buzz|buzzing|haptics)
        [strength|level|intensity]
        |[cane] strength|cane)`,
    sensitivity: `[<the>] [cane] ([obstacle] sensitivity
        |(obstacle|detection) (range|distance|detection)|range)`,
    standby: '[<the>] [cane] standby [mode] | ready while locked',
  },
  slots: {
    level: [['<smallNumber>', text => ({ value: readName(text) })]],
    range: [
      ['near | short | close | low', { value: 'near' }],
      ['medium | normal | middle', { value: 'medium' }],
      ['far | long | high', { value: 'far' }],
    ],
  },
} satisfies Grammar;
