import { defineRules, defineValueRules, matchAny } from '../patterns';
import { ASK, DETERMINER, SET } from '../vocabulary';
import {
  listDecreasePatterns,
  listIncreasePatterns,
  listSwitchPatterns,
  matchAssignment,
} from './settingPatterns';

const CANE = `${DETERMINER}(new |smart )?canes?`;
const STRENGTH = `${DETERMINER}${matchAny('(canes? )?vibrations?( strength| level| intensity)?, (canes? )?strength, cane')}`;
const SENSITIVITY = `${DETERMINER}(canes? )?${matchAny('(obstacle )?sensitivity, (obstacle|detection) (range|distance|detection), range')}`;

export const CANE_RULES = [
  ...defineRules('cane_status', [
    `${ASK}(how is )?(${CANE} |${DETERMINER})(battery|charge)( level| status| life)?( (of|on|in) ${CANE})?`,
    `${ASK}(${CANE} status|the status of ${CANE})|(how is|check) ${CANE}`,
    `how much (battery|charge|power)( is left| do i have( left)?| .*cane.*)?`,
    `is ${CANE} (still )?(connected|paired|charged|on|working|battery low)`,
  ]),
  ...defineRules('unpair_cane', [
    `(un ?pair|disconnect|forget|remove)( from)? ${CANE}|unpair`,
  ]),
  ...defineRules('pair_cane', [
    `(pair|pear|connect|reconnect|link|set up|find|(scan|search|look) for)( to| with)? ${CANE}`,
  ]),
  ...defineRules('test_vibration', [
    `(test|try) ${STRENGTH}|(vibrate|buzz) ${CANE}|make ${CANE} (vibrate|buzz)|vibration test`,
  ]),
  ...defineRules('set_cane_strength', [
    matchAssignment(STRENGTH, '(level |strength )?(?<value>\\d+)'),
  ]),
  ...defineValueRules('set_cane_strength', {
    increase: [
      ...listIncreasePatterns(STRENGTH, 'stronger|harder'),
      `(make ${CANE} )?vibrate (more|harder|stronger)`,
    ],
    decrease: [
      ...listDecreasePatterns(STRENGTH, 'weaker|softer|gentler'),
      `(make ${CANE} )?vibrate (less|softer)`,
    ],
    maximum: [
      matchAssignment(STRENGTH, 'max|maximum|full|high|highest|strongest'),
    ],
    minimum: [matchAssignment(STRENGTH, 'min|minimum|low|lowest|weakest')],
  }),
  ...defineValueRules('set_cane_sensitivity', {
    near: [matchAssignment(SENSITIVITY, 'near|short|close|low')],
    medium: [matchAssignment(SENSITIVITY, 'medium|normal|middle')],
    far: [matchAssignment(SENSITIVITY, 'far|long|high')],
    increase: [
      ...listIncreasePatterns(SENSITIVITY, 'longer'),
      `(${SET} ${CANE} )?more sensitive`,
    ],
    decrease: [
      ...listDecreasePatterns(SENSITIVITY, 'shorter'),
      `(${SET} ${CANE} )?less sensitive`,
    ],
  }),
  ...defineValueRules(
    'set_cane_standby',
    listSwitchPatterns(`${DETERMINER}(cane )?stand ?by( mode)?`)
  ),
];
